/** Work that pauses every few milliseconds: call `next()` until it is done. */
export type Steps<Result> = Generator<void, Result, void>;

export const ITEMS_PER_STEP = 400;
export const NUMBERS_PER_STEP = 8192;

export function finish<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Covers `0..length` in slices of `size`, pausing after each. */
export function* inSlices(
  length: number,
  size: number,
  work: (start: number, end: number) => void,
): Steps<void> {
  for (let start = 0; start < length; start += size) {
    work(start, Math.min(start + size, length));
    yield;
  }
}

export function forEach<Item>(
  items: readonly Item[],
  visit: (item: Item, position: number) => void,
): Steps<void> {
  return inSlices(items.length, ITEMS_PER_STEP, (start, end) => {
    for (let position = start; position < end; position++) {
      const item = items[position];
      if (item !== undefined) visit(item, position);
    }
  });
}
