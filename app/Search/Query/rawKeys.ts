import {isSyllable} from '@sanh/common/rules/vietnamese';
import type {SearchIndex} from '../Format/layout';
import {looksLikeTelex, looksLikeVni, readTelex, readVni} from './keyboards';
import {
  asBeginning,
  asWhole,
  isAccented,
  isKnown,
  toReading,
  type Reading,
} from './terms';

/** Reads keys that were typed with the Vietnamese keyboard switched off. */
export function readRawKeys(index: SearchIndex, {terms}: Reading): Reading[] {
  let kind: 'telex' | 'vni' | undefined;
  const converted = terms.map((term, at) => {
    if (isAccented(term) && isKnown(term)) return term;
    const isVni = looksLikeVni(term.letters);
    const word = isVni ? readVni(term.letters) : readTelex(term.letters);
    if (!isAccented(word)) return term;
    if (!isVni && !(isSyllable(word.letters) && looksLikeTelex(term.letters))) {
      return term;
    }
    const read = asWhole(index, word);
    const isLast = at === terms.length - 1;
    if (!isKnown(read) && !(isLast && isKnown(asBeginning(index, read)))) {
      return term;
    }
    read.accents |= term.accents;
    if (kind !== 'vni') kind = isVni ? 'vni' : 'telex';
    return read;
  });
  if (!kind) return [];

  // In `max thuyr`, Max may be just what it spells, or Mã.
  const changed = terms.filter((term, at) => term !== converted[at]);
  const choices = [converted];
  if (changed.some(isKnown) && !changed.every(isKnown)) {
    choices.unshift(
      terms.map((term, at) => (isKnown(term) ? term : (converted[at] ?? term))),
    );
  }
  return choices.map(chosen => toReading(index, chosen, kind));
}
