import {tenantEndpoints} from '@sanh/common/accounts/tenantEndpoints';
import {inboxEndpoints} from '@sanh/common/inbox/endpoints';
import {threadEndpoints as api} from '@sanh/common/messages/endpoints';
import {expect, test} from 'vitest';
import {notificationTitles} from '../../support/inbox';
import {listenAs} from '../../support/live';
import {addMall, jpeg} from '../../support/records';
import {
  addDirectMessage,
  addRequest,
  directMessage,
} from '../../support/requests';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
server.clock.set('2027-01-07T03:00:00Z');

test('parallel first messages, each sent twice, make one thread with each once', async () => {
  const mall = await addMall(server);
  const sent = await Promise.all(
    [...'abcabc'].map(localId => addDirectMessage(mall, {localId})),
  );

  expect((await mall.staff.call(api.list)).items).toMatchObject([
    {id: sent[0].threadId},
  ]);
  const {items} = await mall.staff.call(api.messages, {id: sent[0].threadId});
  expect(items.map(message => message.number)).toEqual([3, 2, 1]);
  expect(await notificationTitles(mall.staff)).toEqual([
    `New message from ${mall.tenant.legalName}`,
  ]);
});

test('a reply arrives live, and stays unread until its reader says otherwise', async () => {
  const mall = await addMall(server);
  const {tenantUser, staff} = mall;
  const phone = await listenAs(server, tenantUser);
  const {threadId: id, number} = await staff.call(
    api.start,
    directMessage(mall),
  );
  await addDirectMessage(mall);
  await expect.poll(phone.topics).toContain('messages');

  const readBy = async () =>
    (await tenantUser.call(api.messages, {id})).items.map(
      message => message.readBy,
    );
  expect(await readBy()).toEqual([[tenantUser.id], []]);
  expect(await tenantUser.call(inboxEndpoints.unread)).toMatchObject({
    threads: 1,
  });

  await tenantUser.call(api.markRead, {id, number});
  expect(await readBy()).toEqual([[tenantUser.id], [tenantUser.id]]);
  expect(await tenantUser.call(inboxEndpoints.unread)).toMatchObject({
    threads: 0,
  });
  expect(await staff.call(api.get, {id})).toMatchObject({unread: true});
});

test('a message needs words or a photo, which only the two sides can fetch', async () => {
  const [mall, other] = [await addMall(server), await addMall(server)];
  await expect(addDirectMessage(mall, {body: ' '})).rejects.toMatchObject({
    fields: {body: {code: 'required'}},
  });

  const {url} = await mall.tenantUser.upload('photo', await jpeg());
  await addDirectMessage(mall, {body: '', attachmentUrl: url});
  expect((await mall.staff.send(url)).status).toBe(200);
  expect((await other.tenantUser.send(url)).status).toBe(404);
});

test("a request's thread is not a direct one, and may reuse the request's localId", async () => {
  const mall = await addMall(server);
  const {id, threadId, localId} = await addRequest(mall);
  await mall.tenantUser.call(api.send, {
    id: threadId,
    localId,
    body: 'Khi nào có người tới?',
  });

  expect((await mall.staff.call(api.list)).items).toEqual([]);
  const {items} = await mall.staff.call(inboxEndpoints.notifications);
  expect(items[0]).toMatchObject({
    bodyEn: 'Khi nào có người tới?',
    link: {type: 'request', id},
  });
});

test('the thread between a tenant and a center is found by the two', async () => {
  const [mall, other] = [await addMall(server), await addMall(server)];
  const {threadId} = await addDirectMessage(mall);
  await addDirectMessage(other);
  const between = async (center, tenant) =>
    (
      await mall.executive.call(api.list, {
        centerId: center.id,
        tenantId: tenant.id,
      })
    ).items;

  expect(await between(mall.center, mall.tenant)).toMatchObject([
    {id: threadId},
  ]);
  expect(await between(mall.center, other.tenant)).toEqual([]);
});

test('a first message that arrived is not refused when it is retried after its tenant left', async () => {
  const mall = await addMall(server);
  const first = await addDirectMessage(mall, {localId: 'once'});
  await mall.executive.call(tenantEndpoints.update, {
    ...mall.tenant,
    centerIds: [],
  });
  expect(await addDirectMessage(mall, {localId: 'once'})).toEqual(first);
  await expect(addDirectMessage(mall)).rejects.toMatchObject({status: 404});
});
