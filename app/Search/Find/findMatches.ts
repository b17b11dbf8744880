import type {SearchIndex} from '../Format/layout';
import {startingWith} from '../Format/texts';
import {readMangled} from '../Query/mangled';
import {readRawKeys} from '../Query/rawKeys';
import {isKnown, lookUp, toReading, type Reading} from '../Query/terms';
import {readTypos} from '../Query/typos';
import {splitWords} from '../Query/words';
import {findByCategory, findByNameAndCategory} from './categories';
import {
  findInsideNames,
  findRespacedBeginnings,
  findWholeNames,
} from './nameLetters';
import {findByWords, MOST_WORDS} from './nameWords';
import {NO_MATCH, Penalty, Tier} from './ranks';
import type {Shortlist} from './Shortlist';
import {findByUnit} from './units';

/** How `&`, which names lose with their other punctuation, is spelled out. */
const AMPERSANDS = ['and', 'va'];

/** Tries the query as typed, and corrects it only if that finds nothing firm. */
export function findMatches(
  index: SearchIndex,
  text: string,
  list: Shortlist,
): void {
  function find(reading: Reading): void {
    const {terms, joined, correction} = reading;
    const rowsBegun = startingWith(index.keys, joined);
    findWholeNames(index, reading, list, rowsBegun, text);
    if (terms.length <= MOST_WORDS && terms.every(isKnown)) {
      findByWords(index, reading, list);
      findByCategory(index, reading, list);
      findByNameAndCategory(index, reading, list);
    }
    if (!correction) findRespacedBeginnings(index, reading, list, rowsBegun);

    const others = terms.filter(term => !AMPERSANDS.includes(term.letters));
    if (others.length > 0 && others.length < terms.length) {
      find(toReading(others, correction));
    }
  }

  /** To go before what was found as typed, a correction must beat `tier`. */
  function correct(readings: Reading[], tier: number): void {
    list.withCorrection(list.best === NO_MATCH ? NO_MATCH : tier, () =>
      readings.forEach(find),
    );
  }

  const typed = toReading(splitWords(text).map(word => lookUp(index, word)));
  if (typed.joined) {
    find(typed);
    findByUnit(index, typed, list);
  }
  findInsideNames(index, typed, list, text);
  if (list.best < Penalty.corrected || typed.terms.length > MOST_WORDS) return;

  const raw = readRawKeys(index, typed);
  if (raw) correct([raw], Penalty.otherAccent);
  if (list.best >= Penalty.otherAccent) {
    correct(readMangled(index, typed), Tier.startsWithBeginnings);
  }
  if (list.best >= Tier.nameAndPartOfCategory) {
    correct(readTypos(index, typed), Tier.startsWithWords);
  }
}
