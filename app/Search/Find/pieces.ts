import {NONE} from '../Format/texts';
import {asBeginning} from '../Query/terms';
import type {Attempt} from './attempt';
import {visitCandidates} from './candidates';
import {NO_MATCH, penaltyOf, Tier} from './ranks';
import {rankWords} from './rankWords';

const SHORTEST_PIECE = 3;
/** From here up, a single character is a syllable or a word. */
const FIRST_IDEOGRAPH = '\u2e80';

/** `mart` for WinMart. Punctuation, such as `%`, is sought as is. */
export function findInsideNames({index, text, reading, list}: Attempt): void {
  const {joined} = reading;
  const byLetters =
    joined.length >= SHORTEST_PIECE || joined >= FIRST_IDEOGRAPH;
  if (!byLetters && joined && text.length < SHORTEST_PIECE) return;
  const {nextWith} = byLetters ? index.keys : index.names;
  const evidence = {reading, words: reading.words};
  for (let row = 0; Tier.insideName < list.bar; row++) {
    row = nextWith(byLetters ? joined : text, row);
    if (row === NONE) return;
    list.offer(row, Tier.insideName, evidence);
  }
}

/** `high cof` for Highlands Coffee: any word may be cut short. */
export function findAbbreviated({index, reading, list}: Attempt): void {
  const {terms, hasAccents} = reading;
  if (terms.length < 2) return;
  const cutShort = terms.map(whole => {
    const term = asBeginning(index, whole);
    if (whole.end === term.start) term.start = whole.start;
    return term;
  });
  const evidence = {reading, words: reading.words};
  visitCandidates(index.nameWords, cutShort, row => {
    const rank = rankWords(index.nameWords, row, cutShort, hasAccents);
    if (rank === NO_MATCH) return true;
    list.offer(row, Tier.abbreviated + penaltyOf(rank), evidence);
    return Tier.abbreviated < list.bar;
  });
}
