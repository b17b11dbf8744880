import type {SearchIndex} from '../Format/layout';
import {endOf, sortedPositionOf, startingWith} from '../Format/sortedTexts';
import {NONE} from '../Format/texts';
import type {Correction} from '../models';
import {SPELLED_WITH_Y, type Word} from './words';

/** A word of the query, with the span of the sorted words that it stands for. */
export interface Term extends Word {
  start: number;
  end: number;
  /** Whether it stands for the word it equals, or the longer ones it begins. */
  isWhole: boolean;
}

/** One way to read the query: as typed, or corrected. */
export interface Reading {
  /** Each as a whole word. */
  terms: Term[];
  /** The same, but with the last as the beginning of a word. */
  typing: Term[];
  words: string[];
  /** All its letters, without spaces. */
  joined: string;
  hasAccents: boolean;
  correction: Correction['kind'] | undefined;
}

export function asWhole(
  {words}: SearchIndex,
  {letters, key, accents}: Word,
): Term {
  const start = sortedPositionOf(words, key);
  const end = start === NONE ? start : start + 1;
  return {letters, key, accents, start, end, isWhole: true};
}

export function asBeginning({words}: SearchIndex, whole: Term): Term {
  const {letters, key, accents} = whole;
  const {start, end} =
    isKnown(whole) && key === letters
      ? {start: whole.end, end: endOf(words, letters, whole.end)}
      : startingWith(words, letters);
  return {letters, key, accents, start, end, isWhole: false};
}

export function isKnown(term: Term): boolean {
  return term.start < term.end;
}

/** A single letter begins too many words to base a guess on. */
export function isTelling(term: Term): boolean {
  return term.isWhole || term.letters.length > 1;
}

export function isAccented({accents}: Word): boolean {
  return (accents & ~SPELLED_WITH_Y) !== 0;
}

export function toReading(
  index: SearchIndex,
  terms: Term[],
  correction?: Correction['kind'],
): Reading {
  const last = terms.length - 1;
  const words = terms.map(term => term.letters);
  return {
    terms,
    typing: terms.map((term, at) =>
      at === last ? asBeginning(index, term) : term,
    ),
    words,
    joined: words.join(''),
    hasAccents: terms.some(isAccented),
    correction,
  };
}

/** The terms that are not an indexed word nor, if last, the beginning of one. */
export function unknownTerms({terms, typing}: Reading): Term[] {
  return terms.filter(
    (term, at) => !isKnown(term) && !isKnown(typing[at] ?? term),
  );
}
