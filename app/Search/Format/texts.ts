import {inSlices, NUMBERS_PER_STEP, type Steps} from '../Build/steps';
import type {Section} from './envelope';
import {firstAbove, type Numbers} from './numbers';
import {readOffsets, writeOffsets} from './offsets';

export const NONE = -1;

const COMMONEST_FIRST = 'anhoietcugmrslbdpkyvfw';
const SHORTEST_ANCHOR = 3;

/** A column of texts, laid end to end. */
export interface Texts {
  length: number;
  at: (position: number) => string;
  /** The first position at or after `from` whose text holds `piece`. */
  nextWith: (piece: string, from: number) => number;
  /** In a sorted column: how many texts come before this one. */
  countBefore: (text: string) => number;
}

export function* writeTexts(texts: readonly string[]): Steps<string[]> {
  const starts = new Int32Array(texts.length + 1);
  yield* inSlices(texts.length, NUMBERS_PER_STEP, (start, end) => {
    for (let at = start, total = starts[start] || 0; at < end; at++) {
      starts[at + 1] = total += texts[at]?.length || 0;
    }
  });
  return [...(yield* writeOffsets(starts)), texts.join('')];
}

/** A scan halts at each use of its first letter, so a rare one is quicker. */
function rarestStart(piece: string): number {
  let rarest = 0;
  for (let at = 0, most = 0; at <= piece.length - SHORTEST_ANCHOR; at++) {
    const rarity = COMMONEST_FIRST.indexOf(piece.charAt(at));
    if (rarity === NONE) return at;
    if (rarity <= most) continue;
    most = rarity;
    rarest = at;
  }
  return rarest;
}

function offsetOf(piece: string, text: string, from: number): number {
  if (piece.length <= SHORTEST_ANCHOR) return text.indexOf(piece, from);
  const skipped = rarestStart(piece);
  const anchor = piece.slice(skipped);
  let found = text.indexOf(anchor, from + skipped);
  while (found !== NONE && !text.startsWith(piece, found - skipped)) {
    found = text.indexOf(anchor, found + 1);
  }
  return found === NONE ? NONE : found - skipped;
}

export function readTexts(
  bases: Numbers,
  distances: Numbers,
  {saved, start: first, end}: Section,
): Texts {
  const {length, start} = readOffsets(bases, distances, end - first);
  const known = new Array<string | undefined>(length);
  let joined: string | undefined;

  function read(position: number): string {
    return saved.slice(first + start(position), first + start(position + 1));
  }

  function nextWith(piece: string, from: number): number {
    joined ??= saved.slice(first, end);
    while (from < length) {
      const offset = start(from);
      const found = offsetOf(piece, joined, offset);
      if (found === NONE) break;
      // Texts are seldom empty, so a hit that is near narrows the search.
      const near = from + 1 + found - offset;
      const bound = near < length && start(near) > found ? near : length;
      from = firstAbove(start, found, from + 1, bound);
      if (found + piece.length <= start(from)) return from - 1;
    }
    return NONE;
  }

  function countBefore(text: string): number {
    let low = 0;
    for (let high = length; low < high;) {
      const middle = (low + high) >> 1;
      if ((known[middle] ??= read(middle)) < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  return {
    length,
    at: position => (known[position] ??= read(position)),
    nextWith,
    countBefore,
  };
}

export function positionOf(texts: Texts, text: string): number {
  let position = texts.nextWith(text, 0);
  while (position !== NONE && texts.at(position) !== text) {
    position = texts.nextWith(text, position + 1);
  }
  return position;
}
