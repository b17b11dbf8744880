import type {Server} from 'node:http';
import {
  LIVE_HEARTBEAT,
  LIVE_PATH,
  LIVE_UNAUTHENTICATED,
  type LiveEvent,
} from '@sanh/common/api/live';
import {WebSocketServer, type WebSocket} from 'ws';
import {findViewer, viewersOf} from '../accounts/sessions/viewers';
import type {Context} from '../platform/context';
import {listen, reaches, type Broadcast} from '../platform/liveEvents';

export interface LiveHub {
  stop(): Promise<void>;
}

/** Passes each broadcast on to those of this server's phones that may see it. */
export function startLiveHub(ctx: Context, server: Server): LiveHub {
  const sockets = new WebSocketServer({
    server,
    path: LIVE_PATH,
    maxPayload: 1024,
  });
  const signInIds = new Map<WebSocket, string>();
  const silent = new WeakSet<WebSocket>();
  const waiting: Broadcast[] = [];
  let delivering = Promise.resolve();

  /** A dropped phone reconnects and refetches, so it misses nothing. */
  function drop(dropped: Iterable<WebSocket>, err: unknown): void {
    ctx.log.warn({err}, 'Dropping live connections');
    for (const socket of dropped) socket.terminate();
  }

  async function greet(socket: WebSocket, accessToken: string): Promise<void> {
    const viewer = await findViewer(ctx, accessToken);
    if (!viewer) return socket.close(LIVE_UNAUTHENTICATED);
    if (socket.readyState !== socket.OPEN) return;
    signInIds.set(socket, viewer.signInId);
    silent.delete(socket);
    socket.send(JSON.stringify({type: 'ready'} satisfies LiveEvent));
  }

  /** Role and scope are read afresh, once for all that has piled up. */
  async function deliverWaiting(): Promise<void> {
    const batch = waiting.splice(0);
    const listeners = new Map(signInIds);
    if (batch.length === 0 || listeners.size === 0) return;
    const viewers = await viewersOf(ctx, [...listeners.values()]);

    for (const [socket, signInId] of listeners) {
      const viewer = viewers.get(signInId);
      if (!viewer) {
        socket.close(LIVE_UNAUTHENTICATED);
        continue;
      }
      const events = batch
        .filter(({audience}) => reaches(audience, viewer))
        .map(({event}) => JSON.stringify(event));
      for (const event of new Set(events)) socket.send(event);
    }
  }

  function deliver(message: Broadcast): void {
    waiting.push(message);
    delivering = delivering
      .then(deliverWaiting)
      .catch((err: unknown) => drop(signInIds.keys(), err));
  }

  sockets.on('connection', socket => {
    socket.on('error', err => drop([socket], err));
    socket.on('close', () => signInIds.delete(socket));
    socket.on('pong', () => signInIds.has(socket) && silent.delete(socket));
    socket.once('message', (token: Buffer) => {
      greet(socket, token.toString()).catch((err: unknown) =>
        drop([socket], err),
      );
    });
  });

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
    deliver({audience: 'everyone', event: {type: 'heartbeat'}});
  }, LIVE_HEARTBEAT);

  const stopping = new AbortController();
  const listening = listen(ctx, deliver, stopping.signal);

  return {
    async stop() {
      clearInterval(heartbeat);
      stopping.abort();
      sockets.close();
      for (const socket of sockets.clients) socket.terminate();
      await listening;
      await delivering;
    },
  };
}
