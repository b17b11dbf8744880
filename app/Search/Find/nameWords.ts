import type {SearchIndex} from '../Format/layout';
import type {Lists} from '../Format/lists';
import {NONE} from '../Format/texts';
import {rarest, type Reading, type Term} from '../Query/terms';
import {beginningPenalty, NO_MATCH, Tier, wordPenalty} from './ranks';
import type {Shortlist} from './Shortlist';

/** One bit marks each word that a term has taken. Later words are not read. */
export const MOST_WORDS = 31;

/** Worse than a whole word's spelling, better than a missing accent. */
const UNFINISHED = 2;

/** Ranks a name in which every term finds a word of its own. */
export function rankName(
  index: SearchIndex,
  row: number,
  reading: Reading,
): number {
  const {start, values} = index.wordsByRow;
  const wordAt = values.at;
  const accentsAt = index.wordAccents.at;
  const {terms, hasAccents} = reading;
  const first = start(row);
  const count = start(row + 1) - first;
  let taken = 0;
  let penalty = 0;
  let allWhole = true;
  let leads = false;

  for (const term of terms) {
    let bestCost = NO_MATCH;
    let bestPlace = 0;
    let isWhole = false;
    for (
      let place = 0;
      place < count && place < MOST_WORDS && bestCost > 0;
      place++
    ) {
      if (taken & (1 << place)) continue;
      const word = wordAt(first + place);
      let cost;
      if (word === term.whole) {
        cost = wordPenalty(term.accents, accentsAt(first + place), hasAccents);
      } else if (word >= term.start && word < term.end) {
        cost =
          UNFINISHED + beginningPenalty(term.accents, accentsAt(first + place));
      } else continue;
      if (cost >= bestCost) continue;
      bestCost = cost;
      bestPlace = place;
      isWhole = word === term.whole;
    }
    if (bestCost === NO_MATCH) return NO_MATCH;
    if (taken === 0) leads = bestPlace === 0;
    taken |= 1 << bestPlace;
    allWhole &&= isWhole;
    const termPenalty = isWhole ? bestCost : bestCost - UNFINISHED;
    if (termPenalty > penalty) penalty = termPenalty;
  }
  return penalty + tierOf(allWhole, leads, count === terms.length);
}

function tierOf(allWhole: boolean, leads: boolean, noneLeft: boolean): number {
  if (!allWhole) return leads ? Tier.startsWithBeginnings : Tier.hasBeginnings;
  if (noneLeft) return Tier.sameWords;
  return leads ? Tier.startsWithWords : Tier.hasWords;
}

/** Visits the rows with a word that the term equals or begins. */
export function forEachRowWith(
  index: SearchIndex,
  term: Term,
  visit: (row: number) => void,
): void {
  function walk({start, values}: Lists, from: number, to: number): void {
    for (let at = start(from), end = start(to); at < end; at++) {
      visit(values.at(at));
    }
  }
  for (const rows of [index.rowsByFirstWord, index.rowsByLaterWord]) {
    if (term.whole !== NONE) walk(rows, term.whole, term.whole + 1);
    walk(rows, term.start, term.end);
  }
}

/** Tries the rows of the rarest term, the most promising lists first. */
export function findByWords(
  index: SearchIndex,
  reading: Reading,
  list: Shortlist,
): void {
  const {terms} = reading;
  const term = rarest(terms);
  if (term.rowCount === 0) return;
  const evidence = {reading, inName: terms};

  function walk(
    {start, values}: Lists,
    from: number,
    to: number,
    best: number,
  ): void {
    for (
      let at = start(from), end = start(to);
      at < end && best < list.bar;
      at++
    ) {
      const row = values.at(at);
      const rank = rankName(index, row, reading);
      if (rank < list.bar) list.offer(row, rank, evidence);
    }
  }

  const {rowsByFirstWord: first, rowsByLaterWord: later} = index;
  const {whole, start, end} = term;
  const several = terms.length > 1;
  if (whole !== NONE) {
    walk(first, whole, whole + 1, tierOf(true, true, several));
    walk(later, whole, whole + 1, tierOf(true, several, several));
  }
  if (start < end) {
    walk(first, start, end, tierOf(false, true, several));
    walk(later, start, end, tierOf(false, several, several));
  }
}
