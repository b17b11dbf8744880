import type {SearchIndex} from '../Format/layout';
import {NONE, sortedPositionOf, startingWith} from '../Format/texts';
import type {Correction} from '../models';
import {joinLetters, SPELLED_WITH_Y, type Word} from './words';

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

export function asBeginning(
  {words}: SearchIndex,
  {letters, key, accents}: Word,
): Term {
  const {start: first, end} = startingWith(words, letters);
  const start = first < end && words.at(first) === letters ? first + 1 : first;
  return {letters, key, accents, start, end, isWhole: false};
}

/** The same terms, but for the last, which is still being typed. */
export function unfinished(index: SearchIndex, terms: Term[]): Term[] {
  return terms.map((term, at) =>
    at === terms.length - 1 ? asBeginning(index, term) : term,
  );
}

export function isKnown(term: Term): boolean {
  return term.start < term.end;
}

/** Whether a term is an indexed word or, being the last, begins one. */
export function makesSense(
  index: SearchIndex,
  term: Term,
  isLast: boolean,
): boolean {
  return isKnown(term) || (isLast && isKnown(asBeginning(index, term)));
}

function isAccented({accents}: Term): boolean {
  return (accents & ~SPELLED_WITH_Y) !== 0;
}

export function toReading(
  terms: Term[],
  correction?: Correction['kind'],
): Reading {
  return {
    terms,
    joined: joinLetters(terms),
    hasAccents: terms.some(isAccented),
    correction,
  };
}
