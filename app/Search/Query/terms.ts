import type {SearchIndex} from '../Format/layout';
import type {Lists} from '../Format/lists';
import {NONE, startingWith} from '../Format/texts';
import type {Correction} from '../models';
import {SPELLED_WITH_Y, type Word} from './words';

/** A word of the query, looked up in the index's sorted words. */
export interface Term extends Word {
  /** The indexed word that it equals, if any. */
  whole: number;
  /** The longer words that it begins. */
  start: number;
  end: number;
  /** How many rows have one of those words. */
  rowCount: number;
}

/** One way to read the query: as typed, or corrected. */
export interface Reading {
  terms: Term[];
  /** All its letters, without spaces. */
  joined: string;
  hasAccents: boolean;
  correction: Correction['kind'] | undefined;
}

/** How many entries a by-word column has for the words that a term matches. */
export function countFor({start}: Lists, term: Term): number {
  const longer =
    term.start < term.end ? start(term.end) - start(term.start) : 0;
  return term.whole === NONE
    ? longer
    : longer + start(term.whole + 1) - start(term.whole);
}

export function lookUp(index: SearchIndex, word: Word): Term {
  const {words} = index;
  const {letters, key, accents} = word;
  const {start, end} = startingWith(words, letters);
  const first = key === letters ? start : startingWith(words, key).start;
  const whole = first < words.length && words.at(first) === key ? first : NONE;
  const term = {
    letters,
    key,
    accents,
    whole,
    start: whole === start ? start + 1 : start,
    end,
    rowCount: 0,
  };
  term.rowCount =
    countFor(index.rowsByFirstWord, term) +
    countFor(index.rowsByLaterWord, term);
  return term;
}

export function isKnown(term: Term): boolean {
  return term.whole !== NONE || term.start < term.end;
}

/** Takes at least one term. */
export function rarest(terms: Term[]): Term {
  return terms.reduce((a, b) => (b.rowCount < a.rowCount ? b : a));
}

export function toReading(
  terms: Term[],
  correction?: Correction['kind'],
): Reading {
  let joined = '';
  let accents = 0;
  for (const term of terms) {
    joined += term.letters;
    accents |= term.accents;
  }
  const hasAccents = (accents & ~SPELLED_WITH_Y) !== 0;
  return {terms, joined, hasAccents, correction};
}
