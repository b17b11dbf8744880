import {inSlices, NUMBERS_PER_STEP, type Steps} from '../Build/steps';
import type {Span} from '../models';
import type {Section} from './envelope';
import {firstAbove, type Numbers} from './numbers';
import {readOffsets, writeOffsets} from './offsets';
import {scanner} from './scanner';

export const NONE = -1;

/** A column of texts, laid end to end. */
export interface Texts {
  length: number;
  at: (position: number) => string;
  /** Visits the texts that hold `piece`, for as long as `visit` returns true. */
  visitHolding: (
    piece: string,
    visit: (position: number) => boolean,
    among?: Span,
  ) => void;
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

  function visitHolding(
    piece: string,
    visit: (position: number) => boolean,
    among?: Span,
  ): void {
    let next = among?.start ?? 0;
    const last = among?.end ?? length;
    const origin = start(next);
    const offsetFrom = scanner(
      among
        ? saved.slice(first + origin, first + start(last))
        : (joined ??= saved.slice(first, end)),
      piece,
    );
    while (next < last) {
      const offset = start(next);
      const found = origin + offsetFrom(offset - origin);
      if (found < offset) return;
      // Texts are seldom empty, so a hit that is near narrows the search.
      const near = next + 1 + found - offset;
      const bound = near < last && start(near) > found ? near : last;
      next = firstAbove(start, found, next + 1, bound);
      if (found + piece.length <= start(next) && !visit(next - 1)) return;
    }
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
    visitHolding,
    countBefore,
  };
}

export function positionOf(texts: Texts, text: string): number {
  let found = NONE;
  texts.visitHolding(text, position => {
    if (texts.at(position) === text) found = position;
    return found === NONE;
  });
  return found;
}
