import type {SearchIndex} from '../Format/layout';
import {NONE, type Texts} from '../Format/texts';
import type {Span} from '../models';
import type {Reading} from '../Query/terms';
import {rankName} from './nameWords';
import {beginningPenalty, NO_MATCH, Tier} from './ranks';
import type {Shortlist} from './Shortlist';

const SHORTEST_PIECE = 3;
/** From here up, a single character is a syllable or a word. */
const FIRST_IDEOGRAPH = '\u2e80';

/** Where the spaces differ, only the accents of the whole can be compared. */
function respacedPenalty(
  index: SearchIndex,
  row: number,
  reading: Reading,
): number {
  if (!reading.hasAccents) return 0;
  const {start} = index.wordsByRow;
  let written = 0;
  for (let at = start(row), end = start(row + 1); at < end; at++) {
    written |= index.wordAccents.at(at);
  }
  const typed = reading.terms.reduce((all, term) => all | term.accents, 0);
  return beginningPenalty(typed, written);
}

/** Names with just the query's letters. They lead the rows that begin so. */
export function findWholeNames(
  index: SearchIndex,
  reading: Reading,
  list: Shortlist,
  {start, end}: Span,
  text: string,
): void {
  for (
    let row = start;
    row < end && index.keys.at(row) === reading.joined;
    row++
  ) {
    const byWords = rankName(index, row, reading);
    let rank = byWords - Tier.sameWords + Tier.wholeName;
    if (index.names.at(row) === text) rank = Tier.nameAsTyped;
    else if (byWords === NO_MATCH) {
      rank = Tier.respacedName + respacedPenalty(index, row, reading);
    }
    list.offer(row, rank, {reading, inName: reading.terms});
  }
}

/** `pizzah` for Pizza Hut, and `star bu` for Starbucks. */
export function findRespacedBeginnings(
  index: SearchIndex,
  reading: Reading,
  list: Shortlist,
  {start, end}: Span,
): void {
  const evidence = {reading, inName: reading.terms};
  for (let row = start; row < end && Tier.respacedBeginning < list.bar; row++) {
    const penalty = respacedPenalty(index, row, reading);
    list.offer(row, Tier.respacedBeginning + penalty, evidence);
  }
}

function findPiece(
  texts: Texts,
  piece: string,
  reading: Reading,
  list: Shortlist,
): void {
  const evidence = {reading, inName: reading.terms};
  for (let row = 0; Tier.insideName < list.bar; row++) {
    row = texts.nextWith(piece, row);
    if (row === NONE) return;
    list.offer(row, Tier.insideName, evidence);
  }
}

/** `mart` for WinMart. */
export function findInsideNames(
  index: SearchIndex,
  reading: Reading,
  list: Shortlist,
  text: string,
): void {
  const {joined} = reading;
  if (joined.length >= SHORTEST_PIECE || joined >= FIRST_IDEOGRAPH) {
    findPiece(index.keys, joined, reading, list);
  } else if (!joined) {
    findPiece(index.names, text, reading, list);
  }
}
