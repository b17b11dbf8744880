import type {WordTable} from '../Format/assemble';
import type {Term} from '../Query/terms';
import {beginningPenalty, NO_MATCH, Tier, wordPenalty} from './ranks';

/** One bit marks each word that a term has taken. Later words are not read. */
const MOST_WORDS = 31;

/** Ranks a name or phrase in which every term finds a word of its own. */
export function rankWords(
  table: WordTable,
  text: number,
  terms: Term[],
  hasAccents: boolean,
): number {
  const words = table.wordsOf(text);
  const {length} = words;
  if (length < terms.length) return NO_MATCH;
  const count = length < MOST_WORDS ? length : MOST_WORDS;
  let taken = 0;
  let previous = -1;
  let penalty = 0;
  let inRun = true;
  let allWhole = true;

  for (const term of terms) {
    const penaltyFor = term.isWhole ? wordPenalty : beginningPenalty;
    const {start, end} = term;
    let least = NO_MATCH;
    let chosen = 0;
    // Starting after the previous term's word keeps a run together.
    for (let left = count, place = previous; left > 0 && least > 0; left--) {
      if (++place === count) place = 0;
      const written = words[place];
      if (!written || written.word < start || written.word >= end) continue;
      if (taken & (1 << place)) continue;
      const cost = penaltyFor(term.accents, written.accents, hasAccents);
      if (cost >= least) continue;
      least = cost;
      chosen = place;
    }
    if (least === NO_MATCH) return NO_MATCH;
    if (least > penalty) penalty = least;
    inRun &&= taken === 0 || chosen === previous + 1;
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

/** The penalty, if the terms are a name's first words. */
export function leadingPenalty(
  table: WordTable,
  text: number,
  terms: Term[],
  hasAccents: boolean,
): number {
  const words = table.wordsOf(text);
  if (words.length < terms.length) return NO_MATCH;
  let place = 0;
  let penalty = 0;
  for (const term of terms) {
    const written = words[place++];
    if (!written || written.word < term.start || written.word >= term.end)
      return NO_MATCH;
    const penaltyFor = term.isWhole ? wordPenalty : beginningPenalty;
    const cost = penaltyFor(term.accents, written.accents, hasAccents);
    if (cost > penalty) penalty = cost;
  }
  return penalty;
}
