import {once} from 'node:events';
import {LIVE_PATH} from '@sanh/common/api/live';
import {onTestFinished} from 'vitest';
import {WebSocket} from 'ws';

/** Opens a user's live connection, and gathers its events until the test ends. */
export async function listenAs({url}, actor) {
  const {accessToken} = await actor.session();
  const socket = new WebSocket(url.replace('http', 'ws') + LIVE_PATH);
  onTestFinished(() => socket.terminate());
  const events = [];
  socket.on('message', data => events.push(JSON.parse(data)));
  const closed = new Promise(resolve => socket.on('close', resolve));

  await once(socket, 'open');
  socket.send(accessToken);
  await Promise.race([once(socket, 'message'), closed]);
  return {
    events,
    closed,
    topics: () => events.flatMap(event => event.topic ?? []),
  };
}
