/** Work that pauses every few milliseconds: call `next()` until it is done. */
export type Steps<Result> = Generator<void, Result, void>;

const ITEMS_PER_STEP = 400;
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

/** One long sort cannot pause, so this deals into piles and sorts each pile. */
export function* sortByKey<Item extends {key: string}>(
  items: readonly Item[],
  breakTie: (a: Item, b: Item) => number = () => 0,
): Steps<Item[]> {
  const piles = new Map<string, Item[]>();
  yield* forEach(items, item => {
    const label = item.key.slice(0, 2);
    const pile = piles.get(label);
    if (pile) pile.push(item);
    else piles.set(label, [item]);
  });

  function compare(a: Item, b: Item): number {
    if (a.key < b.key) return -1;
    return a.key === b.key ? breakTie(a, b) : 1;
  }

  const sorted = Array.from(piles.keys())
    .sort()
    .map(label => piles.get(label) ?? []);
  let sincePause = 0;
  for (const pile of sorted) {
    sincePause += pile.sort(compare).length;
    if (sincePause < ITEMS_PER_STEP) continue;
    sincePause = 0;
    yield;
  }
  return sorted.flat();
}
