import {isSyllable} from '@sanh/common/rules/vietnamese';
import type {SearchIndex} from '../Format/layout';
import {asWhole, isKnown, toReading, type Reading, type Term} from './terms';
import {toWord} from './words';

// Other ways to write the same words. They are not shown as corrections.

const SHORTEST_WORD = 2;
const LONGEST_SYLLABLE = 7;

function isAmpersand({letters}: Term): boolean {
  return letters === 'and' || letters === 'va';
}

/** Names lose their `&` with other punctuation, but people spell it out. */
export function withoutAmpersands(
  index: SearchIndex,
  {terms, correction}: Reading,
): Reading | undefined {
  if (!terms.some(isAmpersand) || terms.every(isAmpersand)) return undefined;
  const others = terms.filter(term => !isAmpersand(term));
  return toReading(index, others, correction);
}

/** `shoes` for Shoe Store. After a Vietnamese syllable, an s is a Telex tone. */
export function readSingular(index: SearchIndex, {terms}: Reading): Reading[] {
  const last = terms[terms.length - 1];
  if (!last?.letters.endsWith('s')) return [];
  const singular = asWhole(
    index,
    toWord(last.letters.slice(0, -1), last.accents),
  );
  if (!isKnown(singular) || isSyllable(singular.letters)) return [];
  return [toReading(index, terms.slice(0, -1).concat(singular))];
}

/** `quanao` for Quần áo: two indexed words typed as one. */
export function readUnjoined(
  index: SearchIndex,
  {terms, joined}: Reading,
): Reading[] {
  const readings: Reading[] = [];
  if (terms.length > 1) return readings;
  const lastCut = Math.min(LONGEST_SYLLABLE, joined.length - SHORTEST_WORD);
  for (let cut = SHORTEST_WORD; cut <= lastCut; cut++) {
    const head = asWhole(index, toWord(joined.slice(0, cut), 0));
    if (!isKnown(head)) continue;
    const tail = asWhole(index, toWord(joined.slice(cut), 0));
    if (isKnown(tail)) readings.push(toReading(index, [head, tail]));
  }
  return readings;
}
