import {
  inboxEndpoints,
  noticeEndpoints as api,
} from '@sanh/common/inbox/endpoints';
import {announce} from '@sanh/server/platform/liveEvents';
import {expect, test} from 'vitest';
import {noticeFields} from '../../support/inbox';
import {listenAs} from '../../support/live';
import {addLease, addMall} from '../../support/records';
import {addRequest} from '../../support/requests';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
const [here, there, visiting] = [
  await addMall(server),
  await addMall(server),
  await addMall(server),
];
await addLease(server, {center: here.center, tenant: visiting.tenant});
const centerIds = [here.center.id];

const readers = {
  tenant: here.tenantUser,
  lessee: visiting.tenantUser,
  staff: here.staff,
  stakeholder: here.stakeholder,
  otherTenant: there.tenantUser,
  otherStaff: there.staff,
  executive: there.executive,
};

test.each([
  ['everyone', {}, Object.keys(readers)],
  [
    'one center',
    {centerIds},
    ['tenant', 'lessee', 'staff', 'stakeholder', 'executive'],
  ],
  ['all staff', {roles: ['staff']}, ['staff', 'otherStaff', 'executive']],
  [
    "one center's tenants",
    {roles: ['tenant'], centerIds},
    ['tenant', 'lessee', 'executive'],
  ],
])(
  'a notice to %s is listed for, and announced to, just them',
  async (_, audience, expected) => {
    const phones = {};
    for (const [name, reader] of Object.entries(readers)) {
      phones[name] = await listenAs(server, reader);
    }
    const {id} = await here.executive.call(api.publish, noticeFields(audience));
    await announce(server.ctx, 'directory', 'everyone');

    for (const [name, reader] of Object.entries(readers)) {
      const {items} = await reader.call(api.list);
      await expect.poll(phones[name].topics).toContain('directory');
      expect(
        items.some(notice => notice.id === id),
        name,
      ).toBe(expected.includes(name));
      expect(phones[name].topics().includes('notices'), name).toBe(
        expected.includes(name),
      );
    }
  },
);

test.each([
  [
    'no center',
    noticeFields({}),
    {fields: {'audience.centerIds': {code: 'required'}}},
  ],
  [
    "another's center",
    noticeFields({centerIds: [there.center.id]}),
    {status: 404},
  ],
  [
    'one language',
    noticeFields({centerIds}, {bodyEn: ''}),
    {fields: {bodyEn: {code: 'required'}}},
  ],
])('staff cannot publish with %s', async (_, fields, refusal) => {
  await expect(here.staff.call(api.publish, fields)).rejects.toMatchObject(
    refusal,
  );
});

test('readBy names only the caller', async () => {
  const {id} = await here.staff.call(
    api.publish,
    noticeFields({roles: ['tenant'], centerIds}),
  );
  const before = await here.tenantUser.call(inboxEndpoints.unread);
  await here.tenantUser.call(api.markRead, {id});

  expect((await here.tenantUser.call(inboxEndpoints.unread)).notices).toBe(
    before.notices - 1,
  );
  expect((await here.tenantUser.call(api.get, {id})).readBy).toEqual([
    here.tenantUser.id,
  ]);
  expect((await visiting.tenantUser.call(api.get, {id})).readBy).toEqual([]);
});

test('notifications are marked read one at a time or all at once, by their owner alone', async () => {
  const mall = await addMall(server);
  await Promise.all([1, 2, 3].map(() => addRequest(mall)));
  const {
    items: [{id}],
  } = await mall.staff.call(inboxEndpoints.notifications);
  async function unreadAfter(actor, input) {
    await actor.call(inboxEndpoints.markRead, input);
    return (await mall.staff.call(inboxEndpoints.unread)).notifications;
  }
  expect(await unreadAfter(mall.executive, {id})).toBe(3);
  expect(await unreadAfter(mall.staff, {id})).toBe(2);
  expect(await unreadAfter(mall.staff, {})).toBe(0);
});
