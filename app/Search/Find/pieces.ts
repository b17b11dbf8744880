import type {Texts} from '../Format/texts';
import {asBeginning} from '../Query/terms';
import type {Attempt} from './attempt';
import {visitCandidates} from './candidates';
import {NO_MATCH, penaltyOf, Tier} from './ranks';
import {rankWords} from './rankWords';

const SHORTEST_PIECE = 3;
/** From here up, a single character is a syllable or a word. */
const FIRST_IDEOGRAPH = '\u2e80';

function holds(texts: Texts, piece: string): boolean {
  let isHeld = false;
  texts.visitHolding(piece, () => {
    isHeld = true;
    return false;
  });
  return isHeld;
}

/** `%` or `h&m` has too few letters, so it must be in the name as typed. */
function findAsTyped({index, text, reading, list}: Attempt): void {
  const {chunkTexts, keys, nameOf} = index;
  if (!text.split(' ').every(part => holds(chunkTexts, part))) return;
  const evidence = {reading, words: reading.words};
  function offer(row: number): boolean {
    if (nameOf(row).includes(text)) list.offer(row, Tier.insideName, evidence);
    return Tier.insideName < list.bar;
  }
  if (reading.joined) return keys.visitHolding(reading.joined, offer);
  for (let row = 0; row < keys.length; row++) if (!offer(row)) return;
}

function findLetters({index, reading, list}: Attempt): void {
  const evidence = {reading, words: reading.words};
  index.keys.visitHolding(reading.joined, row => {
    list.offer(row, Tier.insideName, evidence);
    return Tier.insideName < list.bar;
  });
}

/** `mart` for WinMart. */
export function findInsideNames(attempt: Attempt): void {
  if (Tier.insideName >= attempt.list.bar) return;
  const {joined} = attempt.reading;
  if (joined.length >= SHORTEST_PIECE || joined >= FIRST_IDEOGRAPH) {
    findLetters(attempt);
  } else if (!joined || attempt.text.length >= SHORTEST_PIECE) {
    findAsTyped(attempt);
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
