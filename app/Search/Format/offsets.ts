import {inSlices, NUMBERS_PER_STEP, type Steps} from '../Build/steps';
import {writeNumbers, type Numbers} from './numbers';

const BLOCK_BITS = 3;

/** Where the entries of a column lie, when they are laid end to end. */
export interface Offsets {
  /** How many entries there are. */
  length: number;
  /** Where an entry starts, and so where the one before it ends. */
  start: (position: number) => number;
}

/** Each eighth is saved in full, and all as their short distance from it. */
export function* writeOffsets(starts: Int32Array): Steps<string[]> {
  const {length} = starts;
  const bases = new Int32Array((length >> BLOCK_BITS) + 1);
  const distances = new Int32Array(length);
  yield* inSlices(length, NUMBERS_PER_STEP, (from, end) => {
    for (let at = from, block = -1, base = 0; at < end; at++) {
      const start = starts[at] || 0;
      if (at >> BLOCK_BITS > block) {
        block = at >> BLOCK_BITS;
        bases[block] = base = start;
      }
      distances[at] = start - base;
    }
  });
  return [yield* writeNumbers(bases), yield* writeNumbers(distances)];
}

/** Kept within `total`, so that no damage can make a loop endless. */
export function readOffsets(
  bases: Numbers,
  distances: Numbers,
  total: number,
): Offsets {
  const known = new Int32Array(distances.length);
  function read(position: number): number {
    const start = bases.at(position >> BLOCK_BITS) + distances.at(position);
    return start >= 0 && start < total ? start : total;
  }
  return {
    length: Math.max(0, known.length - 1),
    start: position => (known[position] ||= read(position)),
  };
}
