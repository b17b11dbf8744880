import type {SearchIndex} from '../Format/layout';
import {looksLikeVni, readTelex, readVni} from './keyboards';
import {isKnown, lookUp, toReading, type Reading} from './terms';

/** A folded Vietnamese syllable, or the beginning of one. */
const SYLLABLE =
  /^(d|([bdghlmrsvx]|[cgkpt]h?|n(gh?|h)?|tr|q)?[aeiouy]{1,3}([mpt]|ch?|n[gh]?)?)$/;

/** Reads keys that were typed with the Vietnamese keyboard switched off. */
export function readRawKeys(
  index: SearchIndex,
  typed: Reading,
): Reading | undefined {
  let kind: 'telex' | 'vni' | undefined;
  const terms = typed.terms.map(term => {
    const isVni = looksLikeVni(term.letters);
    const word = isVni ? readVni(term.letters) : readTelex(term.letters);
    if (word.letters === term.letters || !SYLLABLE.test(word.letters)) {
      return term;
    }
    const read = lookUp(index, word);
    if (!isKnown(read)) return term;
    read.accents |= term.accents;
    kind = isVni ? 'vni' : 'telex';
    return read;
  });
  return kind && toReading(terms, kind);
}
