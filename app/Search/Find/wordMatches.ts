import type {WordTable} from '../Format/layout';
import {firstAbove} from '../Format/numbers';
import type {Term} from '../Query/terms';
import {beginningPenalty, NO_MATCH, Tier, wordPenalty} from './ranks';

/** One bit marks each word that a term has taken. Later words are not read. */
export const MOST_WORDS = 31;

/** Ranks a name or phrase in which every term finds a word of its own. */
export function rankWords(
  table: WordTable,
  text: number,
  terms: Term[],
  hasAccents: boolean,
): number {
  const {start, values} = table.words;
  const first = start(text);
  const length = start(text + 1) - first;
  if (length < terms.length) return NO_MATCH;
  const count = length < MOST_WORDS ? length : MOST_WORDS;
  let taken = 0;
  let previous = -1;
  let penalty = 0;
  let inRun = true;
  let allWhole = true;

  for (let at = 0, term = terms[0]; term; term = terms[++at]) {
    const penaltyFor = term.isWhole ? wordPenalty : beginningPenalty;
    let least = NO_MATCH;
    let chosen = 0;
    // Starting after the previous term's word keeps a run together.
    for (let step = 1; step <= count && least > 0; step++) {
      const place = (previous + step) % count;
      if (taken & (1 << place)) continue;
      const word = values.at(first + place);
      if (word < term.start || word >= term.end) continue;
      const cost = penaltyFor(
        term.accents,
        table.accents.at(first + place),
        hasAccents,
      );
      if (cost >= least) continue;
      least = cost;
      chosen = place;
    }
    if (least === NO_MATCH) return NO_MATCH;
    if (least > penalty) penalty = least;
    inRun &&= at === 0 || chosen === previous + 1;
    allWhole &&= term.isWhole;
    taken |= 1 << chosen;
    previous = chosen;
  }
  return penalty + tierFor(inRun, allWhole, length === terms.length);
}

function tierFor(inRun: boolean, allWhole: boolean, noneLeft: boolean): number {
  if (!allWhole) return inRun ? Tier.hasBeginning : Tier.scatteredBeginning;
  if (noneLeft) return inRun ? Tier.wholeName : Tier.reorderedName;
  return inRun ? Tier.hasWords : Tier.scatteredWords;
}

function hasWord(
  {words}: WordTable,
  text: number,
  {start, end}: Term,
): boolean {
  const wordAt = words.values.at;
  for (
    let at = words.start(text), last = words.start(text + 1);
    at < last;
    at++
  ) {
    const word = wordAt(at);
    if (word >= start && word < end) return true;
  }
  return false;
}

export function useCount({users}: WordTable, {start, end}: Term): number {
  return start < end ? users.start(end) - users.start(start) : 0;
}

/**
 * Visits the names or phrases that have all the terms, for as long as `visit`
 * returns true. Only the users of the rarest term are read, and the next rarest
 * term weeds them out. With whole terms, the visit can begin at `from`.
 */
export function visitMatches(
  table: WordTable,
  terms: Term[],
  hasAccents: boolean,
  visit: (text: number, rank: number) => boolean,
  from = 0,
): void {
  let rarest: Term | undefined;
  let nextRarest: Term | undefined;
  let fewest = Infinity;
  let nextFewest = Infinity;
  for (let at = 0, term = terms[0]; term; term = terms[++at]) {
    const count = useCount(table, term);
    if (count === 0) return;
    if (count < fewest) {
      nextRarest = rarest;
      nextFewest = fewest;
      rarest = term;
      fewest = count;
    } else if (count < nextFewest) {
      nextRarest = term;
      nextFewest = count;
    }
  }
  if (!rarest) return;

  const {start, values} = table.users;
  const end = start(rarest.end);
  let at = start(rarest.start);
  if (from > 0) at = firstAbove(values, from - 1, at, end);
  for (; at < end; at++) {
    const text = values.at(at);
    if (nextRarest && !hasWord(table, text, nextRarest)) continue;
    const rank = rankWords(table, text, terms, hasAccents);
    if (rank !== NO_MATCH && !visit(text, rank)) return;
  }
}
