import {SECOND} from '@sanh/common/rules/dates';

const LONGEST_WAIT = 30 * SECOND;

/** Doubles with each failure, and varies so that phones do not all return at once. */
export function backoff(failures: number): number {
  return (
    Math.min(SECOND * 2 ** failures, LONGEST_WAIT) * (0.5 + Math.random() / 2)
  );
}
