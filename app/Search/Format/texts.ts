import {forEach, type Steps} from '../Build/steps';
import type {Section} from './envelope';
import {firstAbove, type Numbers} from './numbers';
import {writeOffsets} from './offsets';

export const NONE = -1;

/** A column of texts, laid end to end. */
export interface Texts {
  length: number;
  at: (position: number) => string;
  /** The first position at or after `from` whose text holds `piece`. */
  nextWith: (piece: string, from: number) => number;
}

export function* writeTexts(texts: readonly string[]): Steps<string[]> {
  const starts = new Int32Array(texts.length + 1);
  let end = 0;
  yield* forEach(texts, (text, at) => (starts[at + 1] = end += text.length));
  return [...(yield* writeOffsets(starts)), texts.join('')];
}

export function readTexts(starts: Numbers, section: Section): Texts {
  const {saved, start, end} = section;
  const slice = saved.slice.bind(saved);
  const startOf = starts.at;
  const length = starts.length - 1;
  let joined: string | undefined;

  function nextWith(piece: string, from: number): number {
    joined ??= slice(start, end);
    while (from < length) {
      const offset = startOf(from);
      const found = joined.indexOf(piece, offset);
      if (found < 0) break;
      // Texts are seldom empty, so a hit that is near narrows the search.
      const near = from + 1 + found - offset;
      const bound = near < length && startOf(near) > found ? near : length;
      from = firstAbove(starts, found, from + 1, bound);
      if (found + piece.length <= startOf(from)) return from - 1;
    }
    return NONE;
  }

  return {
    length,
    at: position =>
      slice(start + startOf(position), start + startOf(position + 1)),
    nextWith,
  };
}

export function positionOf(texts: Texts, text: string): number {
  let position = texts.nextWith(text, 0);
  while (position !== NONE && texts.at(position) !== text) {
    position = texts.nextWith(text, position + 1);
  }
  return position;
}
