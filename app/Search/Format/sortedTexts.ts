import type {Span} from '../models';
import {NONE, type Texts} from './texts';

export function sortedPositionOf(texts: Texts, text: string): number {
  const position = texts.countBefore(text);
  return position < texts.length && texts.at(position) === text
    ? position
    : NONE;
}

/** Where the texts from `start` on that begin with `prefix` end. */
export function endOf(texts: Texts, prefix: string, start: number): number {
  // Most often there are none or one, which a look or two settles.
  for (let end = start; end < start + 2; end++) {
    if (end >= texts.length || !texts.at(end).startsWith(prefix)) return end;
  }
  return texts.countBefore(prefix + '\uffff');
}

export function startingWith(texts: Texts, prefix: string): Span {
  const start = texts.countBefore(prefix);
  return {start, end: endOf(texts, prefix, start)};
}
