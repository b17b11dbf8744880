import type {SearchIndex} from '../Format/layout';
import {readMangled} from '../Query/mangled';
import {readRawKeys} from '../Query/rawKeys';
import {
  asWhole,
  toReading,
  unfinished,
  type Reading,
  type Term,
} from '../Query/terms';
import {readTypos} from '../Query/typos';
import {splitWords} from '../Query/words';
import type {Attempt} from './attempt';
import {findByCategory} from './categories';
import {findByName} from './names';
import {findByNameAndCategory} from './namesInCategories';
import {findAbbreviated, findInsideNames} from './pieces';
import {NO_MATCH, Penalty, Tier, tierOf} from './ranks';
import type {Shortlist} from './Shortlist';
import {findByUnit} from './units';

/** Names lose their `&` with other punctuation, but people spell it out. */
function isAmpersand({letters}: Term): boolean {
  return letters === 'and' || letters === 'va';
}

/** Tries the query as typed, then the corrections that the outcome calls for. */
export function findMatches(
  index: SearchIndex,
  text: string,
  list: Shortlist,
): void {
  function attemptFor(reading: Reading): Attempt {
    return {
      index,
      list,
      text,
      reading,
      typing: unfinished(index, reading.terms),
    };
  }

  function find(attempt: Attempt): void {
    findByName(attempt);
    const {terms, correction} = attempt.reading;
    if (terms.some(isAmpersand) && !terms.every(isAmpersand)) {
      const others = terms.filter(term => !isAmpersand(term));
      findByName(attemptFor(toReading(others, correction)));
    }
    findByCategory(attempt);
    findByNameAndCategory(attempt);
  }

  /** Once anything has been found, a correction counts only if it beats `tier`. */
  function correct(readings: Reading[], tier: number): void {
    if (readings.length === 0) return;
    list.withCorrection(list.best === NO_MATCH ? NO_MATCH : tier, () =>
      readings.forEach(reading => find(attemptFor(reading))),
    );
  }

  const typed = toReading(splitWords(text).map(word => asWhole(index, word)));
  const asTyped = attemptFor(typed);
  if (typed.joined) {
    find(asTyped);
    findByUnit(asTyped);
  }

  const foundAsTyped = list.best < Tier.wordsAndPartOfCategory;
  if (list.best >= Tier.startsWithBeginning && Penalty.corrected < list.bar) {
    correct(readRawKeys(index, typed), Penalty.otherAccent);
  }
  if (list.best >= Penalty.otherAccent) {
    correct(readMangled(index, typed), Tier.startsWithBeginning);
  }
  const isFirm = list.best < Penalty.otherAccent;
  if (!foundAsTyped && !isFirm) findAbbreviated(asTyped);
  findInsideNames(asTyped);
  // `gatz` is Telex for the beginning of many names, but a slip for all of Fatz.
  if (
    !foundAsTyped &&
    !(
      isFirm &&
      (tierOf(list.best) < Tier.startsWithBeginning || typed.terms.length > 1)
    )
  ) {
    correct(readTypos(index, typed), Tier.startsWithWords);
  }
}
