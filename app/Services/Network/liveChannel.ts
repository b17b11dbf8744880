import {
  LIVE_HEARTBEAT,
  LIVE_PATH,
  LIVE_UNAUTHENTICATED,
  liveEvent,
  topic,
  type Topic,
} from '@sanh/common/api/live';
import type {PersonalNotification} from '@sanh/common/inbox/notification';
import type {UserClient} from '../../Models/ApiClient';
import {CallFailed} from '../../Models/Failure';
import type {NotificationChannel} from '../../Models/NotificationChannel';
import {createSignal} from '../createSignal';
import {backoff} from './backoff';

/** A connection that has lost its signal does not close; it only goes quiet. */
const SILENCE_LIMIT = 2.5 * LIVE_HEARTBEAT;

/** The server's own WebSocket, reconnected for as long as it is registered. */
export function createLiveChannel(
  serverUrl: string,
  client: UserClient,
  openSocket = (url: string): WebSocket => new WebSocket(url),
): NotificationChannel {
  const notified = createSignal<PersonalNotification>();
  const stale = createSignal<readonly Topic[]>();
  let registered = false;
  let failures = 0;
  let hangUp: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setTimer(action: () => void, delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function hear(message: string): void {
    // An event that only a newer server knows is passed over.
    const event = liveEvent.safeParse(JSON.parse(message)).data;
    // A connection that drops right after its greeting has still failed.
    if (event?.type === 'ready') stale.emit(topic.options);
    else failures = 0;
    if (event?.type === 'changed') stale.emit([event.topic]);
    if (event?.type === 'notified') notified.emit(event.notification);
  }

  /** Rejects when the connection ends. */
  function listen(accessToken: string): Promise<void> {
    // The channel may have been left while its token was being renewed.
    if (!registered) return Promise.resolve();
    return new Promise((_, reject) => {
      const opened = openSocket(serverUrl.replace(/^http/, 'ws') + LIVE_PATH);
      const end = (closeCode?: number): void => {
        opened.onmessage = null;
        // Android ignores the closing of a socket that is still connecting.
        opened.onopen = () => opened.close();
        opened.close();
        reject(
          new CallFailed({
            code:
              closeCode === LIVE_UNAUTHENTICATED
                ? 'unauthenticated'
                : 'unreachable',
          }),
        );
      };
      hangUp = end;
      setTimer(end, SILENCE_LIMIT);
      opened.onopen = () => opened.send(accessToken);
      opened.onclose = ({code}) => end(code);
      opened.onmessage = ({data}) => {
        setTimer(end, SILENCE_LIMIT);
        hear(String(data));
      };
    });
  }

  function connect(): void {
    client.withToken(listen).catch(() => {
      if (registered) setTimer(connect, backoff(failures++));
    });
  }

  return {
    onNotification: notified.subscribe,
    onStale: stale.subscribe,
    // The access token already tells the server which phone this is.
    register() {
      registered = true;
      connect();
      return () => {
        registered = false;
        clearTimeout(timer);
        hangUp?.();
      };
    },
  };
}
