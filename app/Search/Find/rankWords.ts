import type {WordTable, WrittenWord} from '../Format/assemble';
import type {Term} from '../Query/terms';
import {beginningPenalty, NO_MATCH, Tier, wordPenalty} from './ranks';

/** One bit marks each word that a term has taken. Later words are not read. */
const MOST_WORDS = 31;

/** A lone term has no order to keep and no word to leave for another. */
function rankAlone(
  words: readonly WrittenWord[],
  {start, end, accents, isWhole}: Term,
  hasAccents: boolean,
): number {
  const penaltyFor = isWhole ? wordPenalty : beginningPenalty;
  let least = NO_MATCH;
  for (let at = 0, {length} = words; at < length; at++) {
    const written = words[at];
    if (!written || written.word < start || written.word >= end) continue;
    const cost = penaltyFor(accents, written.accents, hasAccents);
    if (cost < least) least = cost;
  }
  return least === NO_MATCH
    ? least
    : least + tierFor(true, isWhole, words.length === 1);
}

/** Ranks a name or phrase in which every term finds a word of its own. */
export function rankWords(
  table: WordTable,
  text: number,
  terms: Term[],
  hasAccents: boolean,
): number {
  const words = table.wordsOf(text);
  const termCount = terms.length;
  const lone = termCount === 1 && terms[0];
  if (lone) return rankAlone(words, lone, hasAccents);
  const {length} = words;
  if (length < termCount) return NO_MATCH;
  const count = length < MOST_WORDS ? length : MOST_WORDS;
  let taken = 0;
  let previous = -1;
  let penalty = 0;
  let inRun = true;
  let allWhole = true;

  for (let at = 0; at < termCount; at++) {
    const term = terms[at];
    if (!term) continue;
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
  return penalty + tierFor(inRun, allWhole, length === termCount);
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
  let penalty = 0;
  for (let at = 0; at < terms.length; at++) {
    const term = terms[at];
    const written = words[at];
    if (!term || !written) return NO_MATCH;
    if (written.word < term.start || written.word >= term.end) return NO_MATCH;
    const penaltyFor = term.isWhole ? wordPenalty : beginningPenalty;
    const cost = penaltyFor(term.accents, written.accents, hasAccents);
    if (cost > penalty) penalty = cost;
  }
  return penalty;
}
