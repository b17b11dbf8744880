import {isSyllable} from '@sanh/common/rules/vietnamese';
import type {SearchIndex} from '../Format/layout';
import {looksLikeVni, readTelex, readVni} from './keyboards';
import {asWhole, isKnown, makesSense, toReading, type Reading} from './terms';

/** Reads keys that were typed with the Vietnamese keyboard switched off. */
export function readRawKeys(index: SearchIndex, typed: Reading): Reading[] {
  let kind: 'telex' | 'vni' | undefined;
  const converted = typed.terms.map((term, at) => {
    const isVni = looksLikeVni(term.letters);
    const word = isVni ? readVni(term.letters) : readTelex(term.letters);
    if (!word.accents || word.letters === term.letters) return term;
    if (!isVni && !isSyllable(word.letters)) return term;
    const read = asWhole(index, word);
    if (!makesSense(index, read, at === typed.terms.length - 1)) return term;
    read.accents |= term.accents;
    if (kind !== 'vni') kind = isVni ? 'vni' : 'telex';
    return read;
  });
  if (!kind) return [];

  // In `max thuyr`, Max may be just what it spells, or Mã.
  const all = toReading(converted, kind);
  const some = toReading(
    typed.terms.map((term, at) =>
      isKnown(term) ? term : (converted[at] ?? term),
    ),
    kind,
  );
  return some.joined === all.joined || some.joined === typed.joined
    ? [all]
    : [some, all];
}
