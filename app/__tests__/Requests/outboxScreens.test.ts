import {threadEndpoints} from '@sanh/common/messages/endpoints';
import {requestEndpoints} from '@sanh/common/requests/endpoints';
import {MINUTE} from '@sanh/common/rules/dates';
import {fireEvent, screen} from '@testing-library/react-native';
import {CallFailed} from '../../Models/Failure';
import {press, type} from '../support/gestures';
import {refusal} from '../support/memoryClient';
import {aPhoto, aRequest, createSendingPhone} from '../support/outbox';
import {aUser, wait} from '../support/phone';

const tenant = aUser('tenant');
const request = aRequest();

let phone;
beforeEach(() => {
  phone = createSendingPhone();
});

async function queue(content, photos = []) {
  await (await phone.outboxOf(tenant)).add(content, photos);
}

async function openTab(name) {
  fireEvent.press(screen.getAllByText(name).at(-1));
  await wait(100);
}

async function openRequestsAs(user) {
  await phone.launchAs(user);
  await openTab('Requests');
}

function refuseOnce(code) {
  phone.server.before.mockImplementationOnce(() => {
    throw refusal(code);
  });
}

const timesShown = text => screen.queryAllByText(text).length;

test('A queues a request; B sees and sends nothing of it; A returns and it is sent once', async () => {
  await queue(request);
  phone.client.switches.offline = true;
  await openRequestsAs(tenant);
  expect(timesShown('Queued')).toBe(1);
  jest.setSystemTime(Date.now() + 31 * MINUTE);
  await wait(MINUTE);
  await phone.setOffline(false);
  await wait(MINUTE);
  screen.unmount();

  await openRequestsAs(aUser('tenant'));
  await wait(MINUTE);
  expect(timesShown('No requests yet')).toBe(1);
  expect(phone.server.requests).toEqual([]);
  screen.unmount();

  await openRequestsAs(tenant);
  await wait(MINUTE);
  expect(phone.client.inputsOf(requestEndpoints.submit)).toHaveLength(1);
  expect(phone.server.requests).toMatchObject([{token: `access ${tenant.id}`}]);
  expect(timesShown(request.description)).toBe(1);
});

test('killed after photo 1, and with the answer to its creation lost: one request, two photos', async () => {
  await queue(request, [aPhoto('1.jpg'), aPhoto('2.jpg')]);
  phone.client.upload
    .mockResolvedValueOnce({url: 'first'})
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValueOnce({url: 'second'});
  phone.server.after.mockImplementationOnce(() => {
    throw new CallFailed({code: 'timeout'});
  });
  await phone.launchAs(tenant);
  expect(phone.server.requests).toEqual([]);

  await phone.restart();
  await wait(MINUTE);
  expect(phone.client.upload.mock.calls.map(([, file]) => file.name)).toEqual([
    '1.jpg',
    '2.jpg',
    '2.jpg',
  ]);
  expect(phone.client.inputsOf(requestEndpoints.submit)).toHaveLength(2);
  expect(phone.server.requests).toMatchObject([
    {photoUrls: ['first', 'second']},
  ]);
  expect(phone.kept.size).toBe(0);
  expect((await phone.outboxOf(tenant)).list()).toEqual([]);
});

test('on reconnecting a request goes at once, and shows before the list has it', async () => {
  await queue(request);
  phone.client.on(requestEndpoints.list, {items: [], nextCursor: null});
  phone.client.switches.offline = true;
  await openRequestsAs(tenant);
  await wait(2 * MINUTE);

  await phone.setOffline(false);
  await wait(100);
  expect(phone.server.requests).toHaveLength(1);
  expect(timesShown(request.description)).toBe(1);
  expect(timesShown('Submitted')).toBe(1);
});

test('a request that the list has before its answer comes shows once', async () => {
  await queue(request);
  phone.server.after.mockImplementation(() => {
    throw refusal('internal');
  });
  await openRequestsAs(tenant);
  expect(timesShown(request.description)).toBe(1);
  expect(timesShown('Queued')).toBe(0);
});

test('a refused request is edited, and a failed write leaves the form filled', async () => {
  const description = 'Điều hòa vẫn chảy nước.';
  await queue(request, [aPhoto('1.jpg')]);
  refuseOnce('not_found');
  await openRequestsAs(tenant);
  expect(timesShown('Failed')).toBe(1);
  await press('Edit');
  await type('Description', description);

  const write = jest
    .spyOn(phone.device.storage, 'set')
    .mockRejectedValue(new Error('Disk full'));
  await press('Send again');
  expect(timesShown(/could not be saved on your phone/)).toBe(1);
  expect(screen.getByDisplayValue(description)).toBeVisible();
  expect(phone.server.requests).toEqual([]);
  expect(phone.kept.size).toBe(1);

  write.mockRestore();
  await press('Send again');
  expect(phone.server.requests).toMatchObject([
    {description, photoUrls: [expect.any(String)]},
  ]);
  expect(timesShown('Submitted')).toBe(1);
  expect(phone.kept.size).toBe(0);
});

test('a refused request is discarded with its photos, after a question', async () => {
  await queue(request, [aPhoto('1.jpg')]);
  refuseOnce('forbidden');
  await openRequestsAs(tenant);
  await press('Discard');
  expect(phone.kept.size).toBe(1);

  fireEvent.press(screen.getAllByRole('button', {name: 'Discard'}).at(-1));
  await wait(100);
  expect(timesShown('No requests yet')).toBe(1);
  expect(phone.kept.size).toBe(0);
  expect((await phone.outboxOf(tenant)).list()).toEqual([]);
});

describe('a refused message, with another behind it', () => {
  const parties = {
    centerId: 'c1',
    centerName: 'Sen Hồng',
    tenantId: 't1',
    tenantName: 'Lá Me',
  };
  const bodies = () => phone.server.messages.map(({body}) => body);

  async function openThread() {
    await phone.launchAs(tenant);
    await openTab('Inbox');
    await press('Messages', 'tab');
    await press(/Sen Hồng/);
    await wait(100);
  }

  beforeEach(async () => {
    for (const body of ['Một', 'Hai']) {
      await queue({kind: 'message', to: {threadId: 'a', parties}, body});
    }
    refuseOnce('not_found');
  });

  test('is edited in its thread, and both are sent', async () => {
    await openThread();
    await press('Edit');
    fireEvent.changeText(screen.getByDisplayValue('Một'), 'Một!');
    await press('Send again');
    expect(bodies()).toEqual(['Một!', 'Hai']);
  });

  test('gives way if the thread shows that it had arrived before', async () => {
    const [{localId, queuedAt: sentAt}] = (await phone.outboxOf(tenant)).list();
    phone.client.on(threadEndpoints.messages, {
      items: [
        {
          localId,
          sentAt,
          body: 'Một',
          senderId: tenant.id,
          readBy: [tenant.id],
        },
      ],
      nextCursor: null,
    });
    await openThread();
    expect(bodies()).toEqual(['Hai']);
    expect(timesShown('Một')).toBe(1);
  });
});
