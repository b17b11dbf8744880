import type {SearchIndex} from '../Format/layout';
import {readMangled} from '../Query/mangled';
import {readRawKeys} from '../Query/rawKeys';
import {
  asWhole,
  isTelling,
  toReading,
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
import {isFirm, isWholeWords, NO_MATCH, Penalty, Tier, tierOf} from './ranks';
import type {Shortlist} from './Shortlist';
import {findByUnit} from './units';

/** A query of more words is pasted text, and is only looked for as a name. */
const MOST_TYPED_WORDS = 16;

/** Names lose their `&` with other punctuation, but people spell it out. */
function isAmpersand({letters}: Term): boolean {
  return letters === 'and' || letters === 'va';
}

function retry({index, list, text}: Attempt, reading: Reading): Attempt {
  return {index, list, text, reading};
}

function findByWords(attempt: Attempt): void {
  findByName(attempt);
  const {terms, correction} = attempt.reading;
  if (terms.length > MOST_TYPED_WORDS) return;
  if (terms.some(isAmpersand) && !terms.every(isAmpersand)) {
    const others = terms.filter(term => !isAmpersand(term));
    findByName(retry(attempt, toReading(attempt.index, others, correction)));
  }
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
  list.withCorrection(list.best === NO_MATCH ? NO_MATCH : rank, () =>
    readings.forEach(reading => findByWords(retry(attempt, reading))),
  );
}

/** Each guess is made only if all before it found nothing as good. */
function findByGuesses(attempt: Attempt): void {
  const {index, list, reading} = attempt;
  const asTyped = tierOf(list.best);
  const isUnderWay = asTyped === Tier.beginningAndCategory;

  findCorrected(attempt, readRawKeys(index, reading), Penalty.otherAccent);
  if (isUnderWay) return;
  if (!isFirm(list.best)) {
    findCorrected(
      attempt,
      readMangled(index, reading),
      Tier.startsWithBeginning,
    );
  }
  if (asTyped <= Tier.respacedBeginning || isWholeWords(list.best)) return;
  // One word may be both: `mext` is Telex for `mẽt…`, and a slip for Next.
  if (isFirm(list.best) && reading.terms.length > 1) return;
  if (asTyped > Tier.abbreviated) findAbbreviated(attempt);
  const typos = readTypos(index, reading, list.best === NO_MATCH);
  findCorrected(attempt, typos, Tier.startsWithWords);
}

function findEveryWay(attempt: Attempt): void {
  const {list, reading} = attempt;
  findByWords(attempt);
  findByUnit(attempt);
  findInsideNames(attempt);
  if (isWholeWords(list.best) || list.bar <= Penalty.corrected) return;
  if (reading.terms.length <= MOST_TYPED_WORDS) findByGuesses(attempt);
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

  // The first letter of a new word says too little to empty the list.
  const isJustBegun =
    terms.length > 1 && !attempt.reading.typing.every(isTelling);
  if (list.best === NO_MATCH && isJustBegun) {
    findEveryWay(retry(attempt, toReading(index, terms.slice(0, -1))));
  }
}
