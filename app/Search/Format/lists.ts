import type {Steps} from '../Build/steps';
import {writeNumbers, type Numbers} from './numbers';
import {readOffsets, writeOffsets, type Offsets} from './offsets';
import {remembered} from './remembered';

/** Lists of numbers, laid end to end in one column. */
export interface Lists extends Offsets {
  at: (list: number) => readonly number[];
  /** The numbers as saved, for reading a list without keeping it. */
  values: Numbers;
}

export interface FlatLists {
  starts: Int32Array;
  values: Int32Array;
}

export function* writeLists({starts, values}: FlatLists): Steps<string[]> {
  return [...(yield* writeOffsets(starts)), yield* writeNumbers(values)];
}

export function readLists(
  bases: Numbers,
  distances: Numbers,
  values: Numbers,
  savedAs: 'values' | 'gaps',
): Lists {
  const {length, start} = readOffsets(bases, distances, values.length);
  const areGaps = savedAs === 'gaps';
  const at = remembered(length, list => {
    const first = start(list);
    const count = start(list + 1) - first;
    const items: number[] = [];
    for (let item = 0, value = 0; item < count; item++) {
      items[item] = value = values.at(first + item) + (areGaps ? value : 0);
    }
    return items;
  });
  return {length, start, at, values};
}
