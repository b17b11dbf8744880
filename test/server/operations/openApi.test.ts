import {allRoutes} from '@sanh/server/areas';
import {expect, test} from 'vitest';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();

test('the OpenAPI document describes every route from its schemas', async () => {
  const {paths} = await (await server.send('/api/v1/openapi.json')).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(
    allRoutes.length,
  );

  const {parameters, requestBody} = paths['/leases/{id}/sign'].post;
  expect(parameters).toMatchObject([{name: 'id', in: 'path'}]);
  expect(requestBody.content['application/json'].schema).toMatchObject({
    required: ['sha256', 'typedName', 'consent', 'code', 'deviceId'],
    properties: {typedName: {type: 'string', maxLength: 200}},
  });
});
