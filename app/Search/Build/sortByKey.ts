import {forEach, type Steps} from './steps';

interface Link<Item> {
  key: string;
  item: Item;
  next: Link<Item> | undefined;
}

/**
 * A merge sort of linked lists. Unlike `Array.sort` it can pause, and it
 * calls a function only to break a tie.
 */
export function* sortByKey<Item extends {key: string}>(
  items: readonly Item[],
  breakTie: (a: Item, b: Item) => number = () => 0,
): Steps<Item[]> {
  type Run = Link<Item> | undefined;

  function merge(a: Run, b: Run): Run {
    let head: Run;
    let tail: Run;
    while (a && b) {
      let least = a;
      if (a.key < b.key || (a.key === b.key && breakTie(a.item, b.item) <= 0)) {
        a = a.next;
      } else {
        least = b;
        b = b.next;
      }
      if (tail) tail.next = least;
      else head = least;
      tail = least;
    }
    if (!tail) return a ?? b;
    tail.next = a ?? b;
    return head;
  }

  // The run at each level is twice as long as the one below it.
  const levels: Run[] = [];
  yield* forEach(items, item => {
    let run: Run = {key: item.key, item, next: undefined};
    let level = 0;
    for (; levels[level]; level++) {
      run = merge(levels[level], run);
      levels[level] = undefined;
    }
    levels[level] = run;
  });

  let whole: Run;
  for (const run of levels) {
    whole = merge(run, whole);
    yield;
  }
  const sorted: Item[] = [];
  for (; whole; whole = whole.next) sorted[sorted.length] = whole.item;
  return sorted;
}
