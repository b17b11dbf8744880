import {NONE} from '../Format/texts';
import {asBeginning} from '../Query/terms';
import type {Attempt} from './attempt';
import {penaltyOf, Tier} from './ranks';
import {visitMatches} from './wordMatches';

const SHORTEST_PIECE = 3;
/** From here up, a single character is a syllable or a word. */
const FIRST_IDEOGRAPH = '\u2e80';

/** `mart` for WinMart. A query with no letters, such as `%`, is sought as is. */
export function findInsideNames({index, text, reading, list}: Attempt): void {
  const {joined, terms} = reading;
  if (joined && joined.length < SHORTEST_PIECE && joined < FIRST_IDEOGRAPH) {
    return;
  }
  const {nextWith} = joined ? index.keys : index.names;
  const evidence = {reading, inName: terms};
  for (let row = 0; Tier.insideName < list.bar; row++) {
    row = nextWith(joined || text, row);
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
  const evidence = {reading, inName: terms};
  visitMatches(index.nameWords, cutShort, hasAccents, (row, rank) => {
    list.offer(row, Tier.abbreviated + penaltyOf(rank), evidence);
    return Tier.abbreviated < list.bar;
  });
}
