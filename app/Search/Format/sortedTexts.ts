import type {Span} from '../models';
import {NONE, type Texts} from './texts';

export function sortedPositionOf(texts: Texts, text: string): number {
  const position = texts.countBefore(text);
  return position < texts.length && texts.at(position) === text
    ? position
    : NONE;
}

/** Where the texts that begin with `prefix` end. */
export function endOf(texts: Texts, prefix: string): number {
  return texts.countBefore(prefix + '\uffff');
}

export function startingWith(texts: Texts, prefix: string): Span {
  const start = texts.countBefore(prefix);
  const isEmpty = start === texts.length || !texts.at(start).startsWith(prefix);
  return {start, end: isEmpty ? start : endOf(texts, prefix)};
}
