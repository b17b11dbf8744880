import type {SearchIndex} from '../Format/layout';
import {readMangled} from '../Query/mangled';
import {readRawKeys} from '../Query/rawKeys';
import {
  asWhole,
  isKnown,
  isTelling,
  toReading,
  type Reading,
} from '../Query/terms';
import {readTypos} from '../Query/typos';
import {readSingular, readUnjoined, withoutAmpersands} from '../Query/variants';
import {splitWords} from '../Query/words';
import type {Attempt} from './attempt';
import {findByCategory} from './categories';
import {findByName} from './names';
import {findByNameAndCategory} from './namesInCategories';
import {findAbbreviated, findInsideNames} from './pieces';
import {isFirm, isWholeWords, NO_MATCH, Penalty, Tier, tierOf} from './ranks';
import type {Shortlist} from './Shortlist';
import {findByUnit} from './units';

/** A query of more words is pasted text, and is only looked for as a name. */
const MOST_TYPED_WORDS = 16;
const MOST_DROPPED_WORDS = 2;

function retry({index, list, text}: Attempt, reading: Reading): Attempt {
  return {index, list, text, reading};
}

function findNames(attempt: Attempt): void {
  findByName(attempt);
  const shorter = withoutAmpersands(attempt.index, attempt.reading);
  if (shorter) findByName(retry(attempt, shorter));
}

function findCategories(attempt: Attempt): void {
  findByCategory(attempt);
  findByNameAndCategory(attempt);
}

/** Once anything has been found, a correction counts only if it beats `rank`. */
function findCorrected(
  attempt: Attempt,
  readings: Reading[],
  rank: number,
): void {
  if (readings.length === 0) return;
  const {list} = attempt;
  const attempts = readings.map(reading => retry(attempt, reading));
  list.withCorrection(list.best === NO_MATCH ? NO_MATCH : rank, () => {
    attempts.forEach(findNames);
    // Only the likeliest reading adds a category's many stores to what is found.
    attempts.forEach((each, at) => {
      if (at === 0 || !isFirm(list.best)) findCategories(each);
    });
  });
}

/** One word may be many things: `traf` begins Trafic and is Telex for trà. */
function isSettled({list, reading}: Attempt): boolean {
  return reading.terms.length > 1
    ? isFirm(list.best)
    : isWholeWords(list.best) || list.bar <= Penalty.corrected;
}

/** The first letter of a new word is too little to guess from, or to fail on. */
function isJustBegun({typing}: Reading): boolean {
  return typing.length > 1 && !typing.every(isTelling);
}

/** Each guess is made only if all before it left the query unsettled. */
function findByGuesses(attempt: Attempt): void {
  const {index, list, reading} = attempt;
  const asTyped = tierOf(list.best);

  const raw = readRawKeys(index, reading);
  findCorrected(attempt, raw, Penalty.otherAccent);
  // A Telex key may be a slip of the finger, but a digit in a word is meant.
  if (raw[0]?.correction === 'vni' && isFirm(list.best)) return;
  if (isSettled(attempt) || asTyped === Tier.beginningAndCategory) return;

  if (!isFirm(list.best)) {
    findCorrected(
      attempt,
      readMangled(index, reading),
      Tier.startsWithBeginning,
    );
  }
  if (isSettled(attempt) || asTyped <= Tier.respacedBeginning) return;

  if (asTyped > Tier.abbreviated) findAbbreviated(attempt);
  if (isJustBegun(reading)) return;
  const typos = readTypos(index, reading, list.best === NO_MATCH);
  findCorrected(attempt, typos, Tier.startsWithWords);
  if (isFirm(list.best)) return;

  findCorrected(attempt, readUnjoined(index, reading), Penalty.otherAccent);
}

function findSingularCategories(attempt: Attempt): void {
  const {index, list, reading} = attempt;
  for (const singular of readSingular(index, reading)) {
    list.withCorrection(Tier.beginningAndCategory, () =>
      findCategories(retry(attempt, singular)),
    );
  }
}

function findEveryWay(attempt: Attempt): void {
  const isTyped = attempt.reading.terms.length <= MOST_TYPED_WORDS;
  findNames(attempt);
  findByUnit(attempt);
  if (isTyped) findCategories(attempt);
  findInsideNames(attempt);
  if (!isTyped) return;
  if (!isSettled(attempt)) findByGuesses(attempt);
  findSingularCategories(attempt);
}

/** `kfc tầng 3` or `wc ở đâu`: a name or a category, and then something else. */
function findShortened(attempt: Attempt): void {
  const {index, list, reading} = attempt;
  for (let dropped = 1; dropped <= MOST_DROPPED_WORDS; dropped++) {
    const terms = reading.terms.slice(0, -dropped);
    if (list.best !== NO_MATCH || terms.length === 0) return;
    if (!terms.every(isKnown)) continue;
    const shorter = retry(attempt, toReading(index, terms, 'shortened'));
    list.withCorrection(Tier.reorderedName, () => findByName(shorter));
    list.withCorrection(Tier.startsWithBeginning, () =>
      findByCategory(shorter),
    );
  }
}

export function findMatches(
  index: SearchIndex,
  text: string,
  list: Shortlist,
): void {
  const terms = splitWords(text).map(word => asWhole(index, word));
  const attempt = {index, list, text, reading: toReading(index, terms)};
  if (terms.length === 0) return findInsideNames(attempt);
  findEveryWay(attempt);

  if (list.best === NO_MATCH && isJustBegun(attempt.reading)) {
    findEveryWay(retry(attempt, toReading(index, terms.slice(0, -1))));
  }
  if (list.best === NO_MATCH) findShortened(attempt);
}
