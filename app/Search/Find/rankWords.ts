import type {WordTable} from '../Format/layout';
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

  for (const term of terms) {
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
  {words, accents}: WordTable,
  text: number,
  terms: Term[],
  hasAccents: boolean,
): number {
  let at = words.start(text);
  if (words.start(text + 1) - at < terms.length) return NO_MATCH;
  let penalty = 0;
  for (const term of terms) {
    const word = words.values.at(at);
    if (word < term.start || word >= term.end) return NO_MATCH;
    const penaltyFor = term.isWhole ? wordPenalty : beginningPenalty;
    const cost = penaltyFor(term.accents, accents.at(at++), hasAccents);
    if (cost > penalty) penalty = cost;
  }
  return penalty;
}
