import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {createGatewaySender} from '@sanh/server/platform/delivery/smsSender';
import {expect, onTestFinished, test} from 'vitest';

const sms = {to: '+84912345678', text: 'Mã: 005924'};

async function gatewayAnswering(status) {
  const received = [];
  const gateway = createServer(async (request, response) => {
    received.push({
      authorization: request.headers.authorization,
      body: await json(request),
    });
    response.writeHead(status).end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => gateway.close());
  return {
    received,
    ...createGatewaySender(`http://127.0.0.1:${gateway.address().port}`, 'key'),
  };
}

test('an SMS is posted to the gateway with its token', async () => {
  const {send, received} = await gatewayAnswering(202);
  await send(sms);
  expect(received).toEqual([{authorization: 'Bearer key', body: sms}]);
});

test('an SMS that the gateway refuses is a failure', async () => {
  const {send} = await gatewayAnswering(402);
  await expect(send(sms)).rejects.toThrow('402');
});
