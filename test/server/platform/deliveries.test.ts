import {deliveryEndpoints} from '@sanh/common/api/deliveryEndpoints';
import {later, MINUTE} from '@sanh/common/rules/dates';
import {transact} from '@sanh/server/platform/database/transaction';
import {queueDelivery} from '@sanh/server/platform/delivery/deliveries';
import {expect, test} from 'vitest';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
const sms = text => ({channel: 'sms', to: '+84912345678', text});
const soon = () => later(server.clock.now(), 5 * MINUTE);

test('a code does not wait behind a day of reminders', async () => {
  await transact(server.ctx, async tx => {
    for (let count = 0; count < 100; count++) {
      await queueDelivery(tx, sms('reminder'));
    }
    await queueDelivery(tx, sms('code'), soon());
  });
  await expect.poll(() => server.sms.caught).toHaveLength(101);
  expect(server.sms.caught.findIndex(({text}) => text === 'code')).toBeLessThan(
    50,
  );
});

test('a code that cannot be sent in time is reported as failed', async () => {
  server.sms.failing = true;
  const id = await transact(server.ctx, tx =>
    queueDelivery(tx, sms('code'), soon()),
  );
  const status = async () =>
    (await server.call(deliveryEndpoints.get, {id})).status;

  await expect.poll(status).toBe('retrying');
  server.clock.advance(5 * MINUTE);
  expect(await status()).toBe('failed');
});
