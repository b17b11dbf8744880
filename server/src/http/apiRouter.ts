import {createGunzip} from 'node:zlib';
import {hasBody, type Endpoint} from '@sanh/common/api/endpoint';
import {Router, type Response} from 'express';
import type {Route} from '../platform/area';
import type {Context} from '../platform/context';
import type {FileContent} from '../platform/files/fileStore';
import {PackedJson} from '../platform/packedJson';
import {createAdmit} from './admit';
import {readJson, readUpload, type JsonBody} from './bodies';
import {requireSignature} from './signedCalls';

const verbs = {
  GET: 'get',
  POST: 'post',
  PUT: 'put',
  PATCH: 'patch',
  DELETE: 'delete',
} as const;

function sendPacked(response: Response, {gzipped}: PackedJson): void {
  response.type('json');
  if (response.req.acceptsEncodings('gzip')) {
    response.set('content-encoding', 'gzip').send(gzipped);
  } else {
    createGunzip().end(gzipped).pipe(response);
  }
}

function send(response: Response, {carries}: Endpoint, output: unknown): void {
  if (carries === 'download') {
    const {name, mimeType, bytes} = output as FileContent;
    response.attachment(name).type(mimeType).send(bytes);
  } else if (output instanceof PackedJson) {
    sendPacked(response, output);
  } else if (output === undefined) {
    response.status(204).end();
  } else {
    response.json(output);
  }
}

export function apiRouter(root: Context, routes: readonly Route[]): Router {
  const router = Router();
  const admit = createAdmit(root);

  for (const {endpoint, answer} of routes) {
    const takesJson = hasBody(endpoint) && endpoint.carries !== 'upload';

    router[verbs[endpoint.method]](endpoint.path, async (request, response) => {
      response.set('cache-control', 'no-store');
      const ctx = await admit(endpoint, request);
      const {fields, raw}: JsonBody = takesJson
        ? await readJson(request, response)
        : {fields: request.query};
      if (endpoint.access === 'system') requireSignature(ctx, request, raw);

      const output = await answer(
        ctx,
        {...fields, ...request.params},
        maxBytes => readUpload(request, response, maxBytes),
      );
      send(response, endpoint, output);
    });
  }
  return router;
}
