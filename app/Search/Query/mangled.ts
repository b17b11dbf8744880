import {Accent, TONES} from '@sanh/common/rules/vietnamese';
import type {SearchIndex} from '../Format/layout';
import {startingWith} from '../Format/texts';
import {readTelex} from './keyboards';
import {isKnown, lookUp, toReading, type Reading, type Term} from './terms';
import {toWord} from './words';

const MOST_READINGS = 4;
const SHORTEST_BEGINNING = 4;
const UP_TO_FIRST_VOWEL = /^[^aeiouy]*[aeiouy]/;

/** Telex leaves a word alone up to its first vowel, but for w, which is ư. */
function possibleBeginnings({letters, accents}: Term): string[] {
  const beginning = UP_TO_FIRST_VOWEL.exec(letters)?.[0];
  if (!beginning) return [];
  return accents & Accent.horn && beginning.endsWith('u')
    ? [beginning, `${beginning.slice(0, -1)}w`]
    : [beginning];
}

/** The indexed words that a Telex keyboard would turn into this term. */
function sourcesOf(index: SearchIndex, term: Term): Term[] {
  const left = readTelex(term.letters).letters;
  const whole: string[] = [];
  const begun: string[] = [];
  for (const beginning of possibleBeginnings(term)) {
    const {start, end} = startingWith(index.words, beginning);
    for (let word = start; word < end; word++) {
      const keys = index.words.at(word);
      if (keys.length < term.letters.length || keys === term.letters) continue;
      const {letters, accents} = readTelex(keys);
      if (term.accents & TONES && !(accents & TONES)) continue;
      if (letters === left) whole.push(keys);
      else if (left.length >= SHORTEST_BEGINNING && letters.startsWith(left)) {
        begun.push(keys);
      }
    }
  }
  return (whole.length > 0 ? whole : begun)
    .map(keys => lookUp(index, toWord(keys, 0)))
    .sort((a, b) => b.rowCount - a.rowCount || a.whole - b.whole)
    .slice(0, MOST_READINGS);
}

/** Reads foreign words typed with a Telex keyboard on: `sámung`, `bôk`. */
export function readMangled(index: SearchIndex, typed: Reading): Reading[] {
  if (!typed.hasAccents) return [];
  let choices: Term[][] = [[]];
  for (const term of typed.terms) {
    const known = isKnown(term);
    const sources = known && !term.accents ? [] : sourcesOf(index, term);
    const options = known ? [term, ...sources] : sources;
    choices = choices
      .flatMap(terms => options.map(option => [...terms, option]))
      .slice(0, 2 * MOST_READINGS);
    if (choices.length === 0) break;
  }
  return choices
    .map(terms => toReading(terms, 'keyboard'))
    .filter(reading => reading.joined !== typed.joined);
}
