import {randomUUID} from 'node:crypto';
import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {LIVE_UNAUTHENTICATED} from '@sanh/common/api/live';
import {notify} from '@sanh/server/inbox/notifications/notify';
import {transact} from '@sanh/server/platform/database/transaction';
import {announce} from '@sanh/server/platform/liveEvents';
import {expect, test} from 'vitest';
import {addUser} from '../../support/actors';
import {listenAs} from '../../support/live';
import {addMall} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
const mall = await addMall(server);
const other = await addMall(server);

/** Events arrive in order, so once this one has, nothing earlier is on its way. */
async function settle(...listeners) {
  await announce(server.ctx, 'directory', 'everyone');
  for (const {topics} of listeners) {
    await expect.poll(topics).toContain('directory');
  }
}

test.each([
  ['its tenant', mall.tenantUser, true],
  ["its center's staff", mall.staff, true],
  ['an executive', other.executive, true],
  ['a stakeholder', mall.stakeholder, false],
  ['another tenant', other.tenantUser, false],
  ["another center's staff", other.staff, false],
  ['staff with no centers', await addUser(server, 'staff'), false],
])(
  'whether %s hears of a change to a private record',
  async (_, actor, hears) => {
    const listener = await listenAs(server, actor);
    await announce(server.ctx, 'leases', {
      centerId: mall.center.id,
      tenantId: mall.tenant.id,
    });
    await settle(listener);
    expect(listener.topics().includes('leases')).toBe(hears);
  },
);

test('a connection whose sign-in has ended is closed, and hears no more', async () => {
  const actor = await addUser(server, 'executive');
  const listener = await listenAs(server, actor);
  await actor.call(sessionEndpoints.signOut);
  await announce(server.ctx, 'directory', 'everyone');
  expect(await listener.closed).toBe(LIVE_UNAUTHENTICATED);
  expect(listener.topics()).toEqual([]);
});

test("a notification goes out once, in the reader's language, unless muted", async () => {
  const {tenant, tenantUser} = await addMall(server);
  const muted = await addUser(server, 'tenant', {
    tenantId: tenant.id,
    mutedTopics: ['fees'],
  });
  const [loud, quiet] = [
    await listenAs(server, tenantUser),
    await listenAs(server, muted),
  ];
  const notification = {
    topic: 'fees',
    link: {type: 'invoice', id: randomUUID()},
    onceKey: 'due',
    text: {
      vi: {title: 'Đến hạn', body: 'ệ'.repeat(4000)},
      en: {title: 'Due', body: 'Pay soon'},
    },
  };
  await Promise.all(
    [1, 2, 3].map(() =>
      transact(server.ctx, tx =>
        notify(tx, {usersOfTenant: tenant.id}, notification),
      ),
    ),
  );
  await settle(loud, quiet);

  const alerts = ({events}) =>
    events.filter(event => event.type === 'notified');
  expect(alerts(loud)).toMatchObject([
    {notification: {titleEn: 'Due', link: notification.link}},
  ]);
  expect(alerts(quiet)).toEqual([]);
  expect(quiet.topics()).toContain('notifications');
  await expect
    .poll(() => server.mail.caught)
    .toMatchObject([{to: tenantUser.email, subject: 'Due'}]);
});
