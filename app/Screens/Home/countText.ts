import {formatCount} from '@sanh/common/rules/format';

/** A dash until the count is known. */
export function countText(count?: number): string {
  return count === undefined ? '–' : formatCount(count);
}
