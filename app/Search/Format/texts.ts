import {forEach, type Steps} from '../Build/steps';
import type {Span} from '../models';
import type {Section} from './envelope';
import {firstAbove, writeNumbers, type Numbers} from './numbers';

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
  return [yield* writeNumbers(starts), texts.join('')];
}

export function readTexts(starts: Numbers, section: Section): Texts {
  const {saved, start, end} = section;
  const startOf = starts.at;
  const length = starts.length - 1;
  let joined: string | undefined;

  function nextWith(piece: string, from: number): number {
    joined ??= saved.slice(start, end);
    while (from < length) {
      const found = joined.indexOf(piece, startOf(from));
      if (found < 0) break;
      from = firstAbove(starts, found, from + 1, length);
      if (found + piece.length <= startOf(from)) return from - 1;
    }
    return NONE;
  }

  return {
    length,
    at: position =>
      saved.slice(start + startOf(position), start + startOf(position + 1)),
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

function firstFrom(
  {at}: Texts,
  text: string,
  start: number,
  end: number,
): number {
  while (start < end) {
    const middle = (start + end) >> 1;
    if (at(middle) < text) start = middle + 1;
    else end = middle;
  }
  return start;
}

export function sortedPositionOf(texts: Texts, text: string): number {
  const first = firstFrom(texts, text, 0, texts.length);
  return first < texts.length && texts.at(first) === text ? first : NONE;
}

/** In a sorted column, the texts that begin with `prefix`. */
export function startingWith(texts: Texts, prefix: string): Span {
  const {at, length} = texts;
  const start = firstFrom(texts, prefix, 0, length);
  // Most spans are short, so the end is sought in doubling strides.
  const beyond = prefix + '\uffff';
  let inside = start;
  let probe = start;
  while (probe < length && at(probe) < beyond) {
    inside = probe + 1;
    probe += inside - start;
  }
  const end = firstFrom(texts, beyond, inside, probe < length ? probe : length);
  return {start, end};
}
