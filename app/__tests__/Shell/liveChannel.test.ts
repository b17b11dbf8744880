import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {
  LIVE_HEARTBEAT,
  LIVE_UNAUTHENTICATED,
  topic,
} from '@sanh/common/api/live';
import {MINUTE, SECOND} from '@sanh/common/rules/dates';
import {createLiveChannel} from '../../Services/Network/liveChannel';
import {createUserClient} from '../../Services/Session/userClient';
import {createMemoryClient} from '../support/memoryClient';

jest.useFakeTimers();
const wait = milliseconds => jest.advanceTimersByTimeAsync(milliseconds);

/** Like Android's, it cannot be closed while it is connecting. */
class FakeSocket {
  isOpen = false;
  sent = [];

  constructor(url) {
    this.url = url;
  }
  send(message) {
    this.sent.push(message);
  }
  close(code = 1000) {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.onclose({code});
  }
  accept() {
    this.isOpen = true;
    this.onopen();
    this.say({type: 'ready'});
  }
  say(event) {
    this.onmessage?.({data: JSON.stringify(event)});
  }
}

let server, sockets, heard, leave;
beforeEach(() => {
  server = createMemoryClient();
  server.on(sessionEndpoints.refresh, {accessToken: 'new'});
  let tokens = {accessToken: 'old'};
  const client = createUserClient(server, {
    current: () => tokens,
    replace: async renewed => void (tokens = renewed),
  });
  sockets = [];
  heard = [];
  const channel = createLiveChannel('https://sanh.example', client, url => {
    sockets.push(new FakeSocket(url));
    return sockets.at(-1);
  });
  channel.onStale(topics => heard.push(topics));
  leave = channel.register('phone');
});
afterEach(() => leave());

test('it sends its token, reports what went stale, and passes over unknown events', () => {
  sockets[0].accept();
  sockets[0].say({type: 'from_a_newer_server'});
  sockets[0].say({type: 'changed', topic: 'leases'});
  expect(sockets).toMatchObject([
    {url: 'wss://sanh.example/api/v1/live', sent: ['old']},
  ]);
  expect(heard).toEqual([topic.options, ['leases']]);
});

test('a refused token is renewed, and it connects again at once', async () => {
  sockets[0].accept();
  sockets[0].close(LIVE_UNAUTHENTICATED);
  await wait(0);
  sockets[1].accept();
  expect(sockets[1].sent).toEqual(['new']);
});

test('heartbeats keep a connection, and silence replaces it', async () => {
  sockets[0].accept();
  await wait(2 * LIVE_HEARTBEAT);
  sockets[0].say({type: 'heartbeat'});
  await wait(2 * LIVE_HEARTBEAT);
  expect(sockets).toMatchObject([{isOpen: true}]);
  await wait(LIVE_HEARTBEAT);
  sockets[1].accept();
  expect(sockets).toMatchObject([{isOpen: false}, {isOpen: true}]);
});

test('a server that greets and then drops is tried less and less often', async () => {
  for (let second = 0; second < 60; second++) {
    const latest = sockets.at(-1);
    if (latest.sent.length === 0) latest.accept();
    latest.close();
    await wait(SECOND);
  }
  expect(sockets.length).toBeGreaterThan(4);
  expect(sockets.length).toBeLessThan(10);
});

test('left while connecting, it closes the socket as soon as that opens', async () => {
  leave();
  sockets[0].accept();
  expect(sockets).toMatchObject([{isOpen: false, sent: []}]);
  await wait(5 * MINUTE);
  expect(sockets).toHaveLength(1);
});

test('left while its token is being renewed, it does not connect again', async () => {
  server.switches.latency = SECOND;
  sockets[0].accept();
  sockets[0].close(LIVE_UNAUTHENTICATED);
  await wait(0);
  leave();
  await wait(5 * MINUTE);
  expect(sockets).toHaveLength(1);
});
