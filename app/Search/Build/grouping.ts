import type {FlatLists} from '../Format/lists';
import {inSlices, NUMBERS_PER_STEP, type Steps} from './steps';

/** A counting sort: each group lists the positions at which `keys` names it. */
export function* groupPositions(
  keys: Int32Array,
  groupCount: number,
): Steps<{starts: Int32Array; positions: Int32Array}> {
  const sizes = new Int32Array(groupCount + 1);
  yield* inSlices(keys.length, NUMBERS_PER_STEP, (start, end) => {
    for (let at = start; at < end; at++) {
      const key = keys[at] ?? 0;
      sizes[key] = (sizes[key] ?? 0) + 1;
    }
  });
  let total = 0;
  const starts = sizes.map(size => (total += size) - size);

  const free = starts.slice();
  const positions = new Int32Array(keys.length);
  yield* inSlices(keys.length, NUMBERS_PER_STEP, (start, end) => {
    for (let at = start; at < end; at++) {
      const key = keys[at] ?? 0;
      const slot = free[key] ?? 0;
      positions[slot] = at;
      free[key] = slot + 1;
    }
  });
  return {starts, positions};
}

export function* pick(
  values: Int32Array,
  positions: Int32Array,
): Steps<Int32Array> {
  const picked = new Int32Array(positions.length);
  yield* inSlices(positions.length, NUMBERS_PER_STEP, (start, end) => {
    for (let at = start; at < end; at++) {
      picked[at] = values[positions[at] ?? 0] ?? 0;
    }
  });
  return picked;
}

export function flatten(lists: number[][]): FlatLists {
  let total = 0;
  const starts = [0].concat(lists.map(list => (total += list.length)));
  const values = new Int32Array(total);
  lists.forEach((list, at) => values.set(list, starts[at]));
  return {starts, values};
}

/** By the number that an entry was given when first met: its place now. */
export function placesOf(sorted: {serial: number}[]): Int32Array {
  const places = new Int32Array(sorted.length);
  sorted.forEach(({serial}, place) => (places[serial] = place));
  return places;
}
