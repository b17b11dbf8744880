import {inSlices, NUMBERS_PER_STEP, type Steps} from '../Build/steps';
import {BASE, writeNumbers, type Numbers} from './numbers';

const BLOCK_BITS = 3;

/**
 * Ascending numbers. When they outgrow one digit, each eighth is saved in full
 * and all as their distance from it, which halves the room that they take.
 */
export function* writeOffsets(offsets: ArrayLike<number>): Steps<string[]> {
  const {length} = offsets;
  if ((offsets[length - 1] ?? 0) < BASE) {
    return [yield* writeNumbers([]), yield* writeNumbers(offsets)];
  }
  const bases = new Int32Array((length >> BLOCK_BITS) + 1);
  const distances = new Int32Array(length);
  yield* inSlices(length, NUMBERS_PER_STEP, (start, end) => {
    for (let at = start; at < end; at++) {
      const block = at >> BLOCK_BITS;
      const base = offsets[block << BLOCK_BITS] ?? 0;
      bases[block] = base;
      distances[at] = (offsets[at] ?? 0) - base;
    }
  });
  return [yield* writeNumbers(bases), yield* writeNumbers(distances)];
}

export function readOffsets(bases: Numbers, distances: Numbers): Numbers {
  if (bases.length === 0) return distances;
  return {
    length: distances.length,
    at: position => bases.at(position >> BLOCK_BITS) + distances.at(position),
  };
}
