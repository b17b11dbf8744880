import {Accent} from '@sanh/common/rules/vietnamese';
import type {SearchIndex} from '../Format/layout';
import {startingWith} from '../Format/sortedTexts';
import {readTelex, telexToneKey} from './keyboards';
import {
  asWhole,
  isAccented,
  toReading,
  unknownTerms,
  type Reading,
  type Term,
} from './terms';
import {toWord} from './words';

const MOST_READINGS = 8;
const LONGEST_BY_ACCIDENT = 2;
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
  const toneKey = telexToneKey(term.accents);
  const whole: string[] = [];
  const begun: string[] = [];
  for (const beginning of possibleBeginnings(term)) {
    const {start, end} = startingWith(index.words, beginning);
    for (let word = start; word < end; word++) {
      const keys = index.words.at(word);
      if (keys.length < term.letters.length || keys === term.letters) continue;
      if (!keys.includes(toneKey)) continue;
      const {letters} = readTelex(keys);
      if (letters === left) whole.push(keys);
      else if (left.length >= SHORTEST_BEGINNING && letters.startsWith(left)) {
        begun.push(keys);
      }
    }
  }
  return (whole.length > 0 ? whole : begun)
    .sort((a, b) => a.length - b.length || (a < b ? -1 : 1))
    .slice(0, MOST_READINGS)
    .map(keys => asWhole(index, toWord(keys, 0)));
}

/** Reads foreign words typed with a Telex keyboard on: `sámung`, `bôk`. */
export function readMangled(index: SearchIndex, typed: Reading): Reading[] {
  const {terms, hasAccents} = typed;
  if (!hasAccents) return [];
  const unknown = unknownTerms(typed);
  // A long query of real words is Vietnamese, not an accident of the keyboard.
  if (unknown.length === 0 && terms.length > LONGEST_BY_ACCIDENT) return [];

  let choices: Term[][] = [[]];
  terms.forEach(term => {
    if (choices.length === 0) return;
    const isUnknown = unknown.includes(term);
    const options = isUnknown || isAccented(term) ? sourcesOf(index, term) : [];
    if (!isUnknown) options.push(term);
    choices = choices
      .flatMap(chosen => options.map(option => chosen.concat(option)))
      .slice(0, MOST_READINGS);
  });
  return choices
    .filter(chosen => chosen.some((term, at) => term !== terms[at]))
    .map(chosen => toReading(index, chosen, 'keyboard'));
}
