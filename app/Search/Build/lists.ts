import type {FlatLists} from '../Format/lists';

/** What a list belongs to. It is counted first, so that nothing has to grow. */
export interface Owner {
  /** How many numbers it has; after `allot`, where the next one goes. */
  next: number;
  last: number;
}

/** Makes room for each owner's list. */
export function allot(owners: Owner[]): FlatLists {
  const starts = new Int32Array(owners.length + 1);
  let total = 0;
  let count = 0;
  for (const owner of owners) {
    const size = owner.next;
    owner.next = total;
    starts[++count] = total += size;
  }
  return {starts, values: new Int32Array(total)};
}

/** Adds to a sorted list, which is saved as the gaps between its numbers. */
export function append(lists: FlatLists, owner: Owner, value: number): void {
  lists.values[owner.next++] = value - owner.last;
  owner.last = value;
}

export function flatten(lists: number[][]): FlatLists {
  const starts = new Int32Array(lists.length + 1);
  let total = 0;
  lists.forEach((list, at) => (starts[at + 1] = total += list.length));
  const values = new Int32Array(total);
  lists.forEach((list, at) => values.set(list, starts[at]));
  return {starts, values};
}

/** A sorted list of distinct numbers, whose size is not known beforehand. */
export interface Growing {
  gaps: number[];
  last: number;
}

export function grow(list: Growing, value: number): void {
  const {gaps, last} = list;
  // Here and across the build, assigning costs Hermes half as much as `push`.
  if (value > last || gaps.length === 0) gaps[gaps.length] = value - last;
  list.last = value;
}

export function flattenGaps(lists: Growing[]): FlatLists {
  return flatten(lists.map(({gaps}) => gaps));
}
