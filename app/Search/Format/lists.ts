import type {Steps} from '../Build/steps';
import {writeNumbers, type Numbers} from './numbers';
import {writeOffsets} from './offsets';

/** Lists of numbers, laid end to end in one column. */
export interface Lists {
  values: Numbers;
  /** Where a list starts in `values`, and so where the one before it ends. */
  start: (list: number) => number;
}

export interface FlatLists {
  starts: ArrayLike<number>;
  values: ArrayLike<number>;
}

export function* writeLists({starts, values}: FlatLists): Steps<string[]> {
  return [...(yield* writeOffsets(starts)), yield* writeNumbers(values)];
}

export function readLists({at}: Numbers, values: Numbers): Lists {
  const {length} = values;
  return {
    values,
    // Kept within the column, so that no damage can make a loop endless.
    start: list => {
      const start = at(list);
      return start >= 0 && start < length ? start : length;
    },
  };
}

export function listAt({start, values}: Lists, list: number): number[] {
  const items = [];
  for (let at = start(list), end = start(list + 1); at < end; at++) {
    items.push(values.at(at));
  }
  return items;
}
