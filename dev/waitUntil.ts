import {setTimeout as sleep} from 'node:timers/promises';
import {MINUTE} from '@sanh/common/rules/dates';

/** Polls until `look` gives something, for at most a minute. */
export async function waitUntil<Value>(
  look: () => Value | Promise<Value>,
): Promise<Value> {
  const deadline = Date.now() + MINUTE;
  while (Date.now() < deadline) {
    const value = await look();
    if (value) return value;
    await sleep(20);
  }
  throw new Error(`Gave up waiting for ${String(look)}`);
}
