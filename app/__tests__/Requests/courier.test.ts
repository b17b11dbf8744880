import {MINUTE, SECOND} from '@sanh/common/rules/dates';
import {CallFailed} from '../../Models/Failure';
import {Courier} from '../../Services/Outbox/Courier';
import {openPrivateStore} from '../../Services/Session/privateStore';
import {refusal} from '../support/memoryClient';
import {aPhoto, aRequest, createSendingPhone} from '../support/outbox';
import {aUser, wait} from '../support/phone';

const user = aUser('tenant');
const parties = {
  centerId: 'c1',
  centerName: 'Sen Hồng',
  tenantId: 't1',
  tenantName: 'Lá Me',
};

let phone;
beforeEach(() => {
  phone = createSendingPhone();
});
afterEach(() => jest.clearAllTimers());

async function startSending() {
  const outbox = await phone.outboxOf(user);
  const courier = new Courier(outbox, phone.client);
  courier.start({onArrival() {}, onOutage() {}});
  await wait(0);
  return outbox;
}

const fail = error => () => {
  throw error;
};
const bodies = () => phone.server.messages.map(({body}) => body);

test.each([
  ['unreachable', undefined],
  ['timeout', undefined],
  ['unauthenticated', 401],
  ['internal', 408],
  ['rate_limited', 429],
  ['internal', 500],
  ['unavailable', 503],
])(
  'after %s %s an item stays queued, and is tried ever less often',
  async (code, status) => {
    const outbox = await startSending();
    phone.server.before.mockImplementation(
      fail(new CallFailed({code, status})),
    );
    await outbox.add(aRequest(), []);

    await wait(7.25 * SECOND);
    expect(phone.server.before).toHaveBeenCalledTimes(4);
    expect(outbox.list()[0].failure).toBeUndefined();

    phone.server.before.mockReset();
    await wait(MINUTE);
    expect(phone.server.requests).toHaveLength(1);
  },
);

test('a refused message holds up its own thread only, and keeps its place when edited', async () => {
  const outbox = await startSending();
  phone.server.before.mockImplementationOnce(fail(refusal('invalid_input')));
  await outbox.add(
    {kind: 'message', to: {threadId: null, parties}, body: 'một'},
    [],
  );
  await outbox.add(
    {kind: 'message', to: {threadId: 'a', parties}, body: 'hai'},
    [],
  );
  await outbox.add({kind: 'message', to: {threadId: 'b'}, body: 'khác'}, []);
  await outbox.add(aRequest(), []);
  await wait(MINUTE);
  expect(bodies()).toEqual(['khác']);
  expect(phone.server.requests).toHaveLength(1);

  const [failed] = (await phone.outboxOf(user)).list();
  expect(failed.failure).toMatchObject({code: 'invalid_input'});
  await outbox.add({...failed.content, body: 'một!'}, [], failed);
  await wait(0);
  expect(bodies()).toEqual(['khác', 'một!', 'hai']);
});

test('photos that the server no longer has are uploaded again', async () => {
  const outbox = await startSending();
  phone.server.before.mockImplementationOnce(fail(refusal('file_unavailable')));
  await outbox.add(aRequest(), [aPhoto('1.jpg')]);
  await wait(0);

  const {url} = await phone.client.upload.mock.results[1].value;
  expect(phone.server.requests).toMatchObject([{photoUrls: [url]}]);
  expect(phone.kept.size).toBe(0);
});

test('entries of format 1 are sent in their order, and one of a later format is left alone', async () => {
  const store = await openPrivateStore(phone, user.id);
  await store.set('outbox/m2', {
    version: 1,
    localId: 'm2',
    position: 3,
    queuedAt: '2027-01-07T03:02:00.000Z',
    content: {kind: 'message', to: {threadId: 'a'}, body: 'Cảm ơn'},
    photos: [],
  });
  await store.set('outbox/m1', {
    version: 1,
    localId: 'm1',
    position: 2,
    queuedAt: '2027-01-07T03:01:00.000Z',
    content: {
      kind: 'message',
      to: {
        threadId: null,
        parties: {
          centerId: 'c1',
          centerName: 'Sen Hồng',
          tenantId: 't1',
          tenantName: 'Lá Me',
        },
      },
      body: 'Xin chào',
    },
    photos: [],
  });
  await store.set('outbox/r1', {
    version: 1,
    localId: 'r1',
    position: 1,
    queuedAt: '2027-01-07T03:00:00.000Z',
    content: {
      kind: 'request',
      centerId: 'c1',
      unitCode: 'L1-05',
      category: 'repair',
      priority: 'urgent',
      description: 'Hỏng điện ở quầy',
    },
    photos: [
      {
        file: {
          uri: '~/Documents/1.jpg',
          name: '1.jpg',
          mimeType: 'image/jpeg',
          size: 9,
        },
        url: '/api/v1/files/1',
      },
    ],
  });
  await store.set('outbox/later', {version: 2});
  await startSending();

  expect(phone.server.before.mock.calls.flat()).toEqual([
    {
      localId: 'r1',
      centerId: 'c1',
      unitCode: 'L1-05',
      category: 'repair',
      priority: 'urgent',
      description: 'Hỏng điện ở quầy',
      photoUrls: ['/api/v1/files/1'],
    },
    {localId: 'm1', centerId: 'c1', tenantId: 't1', body: 'Xin chào'},
    {localId: 'm2', id: 'a', body: 'Cảm ơn'},
  ]);
  expect(await store.names('outbox/')).toEqual(['outbox/later']);
});
