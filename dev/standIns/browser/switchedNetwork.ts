import {SECOND} from '@sanh/common/rules/dates';
import {switches} from '../switches';

const SLOW_DELAY = 3 * SECOND;

function waitUnlessAborted(signal?: AbortSignal | null): Promise<unknown> {
  return new Promise(resolve => {
    setTimeout(resolve, signal?.aborted ? 0 : SLOW_DELAY);
    signal?.addEventListener('abort', resolve, {once: true});
  });
}

/** `fetch`, as the dev panel's offline and slow switches leave it. */
export const switchedFetch: typeof fetch = async (input, init) => {
  if (switches.get().slow) await waitUnlessAborted(init?.signal);
  init?.signal?.throwIfAborted();
  if (switches.get().offline) throw new TypeError('Network request failed');
  return fetch(input, init);
};

/** A WebSocket that the dev panel's offline switch closes. */
export function openSwitchedSocket(url: string): WebSocket {
  const socket = new WebSocket(url);
  const closeIfOffline = (): void => {
    if (switches.get().offline) socket.close();
  };
  socket.addEventListener('close', switches.subscribe(closeIfOffline));
  closeIfOffline();
  return socket;
}
