import {COUNT_LIMIT} from '@sanh/common/dashboard/models';

/** A dash until the count is known. */
export function countText(count?: number): string {
  if (count === undefined) return '–';
  return count < COUNT_LIMIT ? String(count) : `${COUNT_LIMIT - 1}+`;
}
