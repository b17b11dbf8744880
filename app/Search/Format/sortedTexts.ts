import type {Span} from '../models';
import {NONE, type Texts} from './texts';

/** Searches pass the same texts on their way, so every other is kept once read. */
const SIGNPOST_GAP = 2;

export interface SortedTexts extends Texts {
  /** How many texts sort before this one. */
  countBefore: (text: string) => number;
}

export function asSorted({length, at, nextWith}: Texts): SortedTexts {
  const signposts = new Array<string | undefined>(
    Math.ceil(length / SIGNPOST_GAP) + 1,
  );
  const longestStride = (2 ** Math.floor(Math.log2(length))) | 0;

  function countBefore(text: string): number {
    let count = 0;
    for (let stride = longestStride; stride > 0; stride >>= 1) {
      const next = count + stride;
      if (next > length) continue;
      const passed =
        stride < SIGNPOST_GAP
          ? at(next - 1)
          : (signposts[next / SIGNPOST_GAP] ??= at(next - 1));
      if (passed < text) count = next;
    }
    return count;
  }

  return {length, at, nextWith, countBefore};
}

export function sortedPositionOf(texts: SortedTexts, text: string): number {
  const position = texts.countBefore(text);
  return position < texts.length && texts.at(position) === text
    ? position
    : NONE;
}

/** Where the texts that begin with `prefix` end. */
export function endOf(texts: SortedTexts, prefix: string): number {
  return texts.countBefore(prefix + '\uffff');
}

export function startingWith(texts: SortedTexts, prefix: string): Span {
  const start = texts.countBefore(prefix);
  const isEmpty = start === texts.length || !texts.at(start).startsWith(prefix);
  return {start, end: isEmpty ? start : endOf(texts, prefix)};
}
