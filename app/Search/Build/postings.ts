import type {FlatLists} from '../Format/layout';
import {forEach, type Steps} from './steps';

/** Rows arrive in order, so a repeat can only be the last one added. */
export function addOnce(rows: number[], row: number): void {
  const {length} = rows;
  if (length === 0 || rows[length - 1] !== row) rows.push(row);
}

export function* flatten<Owner>(
  owners: readonly Owner[],
  listOf: (owner: Owner) => readonly number[],
): Steps<FlatLists> {
  const starts = [0];
  const values: number[] = [];
  yield* forEach(owners, owner => {
    const list = listOf(owner);
    for (let at = 0; at < list.length; at++) values.push(list[at] ?? 0);
    starts.push(values.length);
  });
  return {starts, values};
}

/** Makes each key's value on first use. `made` lists them in that order. */
export function registry<Value>(
  make: (key: string, position: number) => Value,
): {
  made: Value[];
  get: (key: string) => Value;
} {
  const byKey = new Map<string, Value>();
  const made: Value[] = [];
  function get(key: string): Value {
    let value = byKey.get(key);
    if (value === undefined) {
      value = make(key, made.length);
      byKey.set(key, value);
      made.push(value);
    }
    return value;
  }
  return {made, get};
}
