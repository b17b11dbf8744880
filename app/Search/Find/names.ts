import type {SearchIndex} from '../Format/layout';
import {startingWith} from '../Format/sortedTexts';
import type {Span} from '../models';
import {isKnown, type Reading} from '../Query/terms';
import type {Attempt} from './attempt';
import {visitCandidates} from './candidates';
import {beginningPenalty, NO_MATCH, Tier} from './ranks';
import {leadingPenalty, rankWords} from './rankWords';

/** Where the spaces differ, only the accents of the whole can be compared. */
function respacedPenalty(
  {nameWords}: SearchIndex,
  row: number,
  reading: Reading,
): number {
  if (!reading.hasAccents) return 0;
  let written = 0;
  for (const {accents} of nameWords.wordsOf(row)) written |= accents;
  const typed = reading.terms.reduce((all, term) => all | term.accents, 0);
  return beginningPenalty(typed, written);
}

/** Names with just the query's letters: `pizza hut`, `pizzahut`, `hm`. */
function findWholeNames(
  {index, text, reading, list}: Attempt,
  begun: Span,
): void {
  const {terms, joined, hasAccents} = reading;
  for (
    let row = begun.start;
    row < begun.end && index.keys.at(row) === joined;
    row++
  ) {
    let rank = rankWords(index.nameWords, row, terms, hasAccents);
    if (index.nameOf(row) === text) rank = Tier.nameAsTyped;
    else if (rank === NO_MATCH) {
      rank = Tier.respacedName + respacedPenalty(index, row, reading);
    }
    list.offer(row, rank, {reading, words: reading.words});
  }
}

function findWholeWords({index, reading, list}: Attempt, begun: Span): void {
  const {terms, hasAccents} = reading;
  if (!terms.every(isKnown)) return;
  const evidence = {reading, words: reading.words};
  const bestOther = terms.length > 1 ? Tier.reorderedName : Tier.hasWords;

  function offerAnywhere(row: number): void {
    const rank = rankWords(index.nameWords, row, terms, hasAccents);
    list.offer(row, rank < bestOther ? bestOther : rank, evidence);
  }

  function offerBegun(row: number): boolean {
    if (row >= begun.end) return false;
    if (!list.wants(row, Tier.startsWithWords)) return true;
    const penalty = leadingPenalty(index.nameWords, row, terms, hasAccents);
    if (penalty === NO_MATCH) offerAnywhere(row);
    else list.offer(row, Tier.startsWithWords + penalty, evidence);
    return Tier.startsWithWords < list.bar;
  }

  function offerOther(row: number): boolean {
    if (!list.wants(row, bestOther)) return true;
    offerAnywhere(row);
    return bestOther < list.bar;
  }

  if (begun.start < begun.end) {
    visitCandidates(index.nameWords, terms, offerBegun, {
      start: 0,
      end: begun.start,
    });
  }
  if (bestOther < list.bar) {
    visitCandidates(index.nameWords, terms, offerOther, begun);
  }
}

/** `pizza h` for Pizza Hut and, more loosely, `pizzah`. */
function findBeginnings({index, reading, list}: Attempt, begun: Span): void {
  const {typing, hasAccents, correction} = reading;
  const evidence = {reading, words: reading.words};
  const best = typing.every(isKnown)
    ? Tier.startsWithBeginning
    : Tier.respacedBeginning;
  for (let row = begun.start; row < begun.end; row++) {
    if (best >= list.bar) return;
    if (!list.wants(row, best)) continue;
    const penalty = leadingPenalty(index.nameWords, row, typing, hasAccents);
    if (penalty !== NO_MATCH) {
      list.offer(row, Tier.startsWithBeginning + penalty, evidence);
    } else if (Tier.respacedBeginning < list.bar && !correction) {
      list.offer(
        row,
        Tier.respacedBeginning + respacedPenalty(index, row, reading),
        evidence,
      );
    }
  }

  function offerOther(row: number): boolean {
    if (!list.wants(row, Tier.hasBeginning)) return true;
    const rank = rankWords(index.nameWords, row, typing, hasAccents);
    list.offer(row, rank, evidence);
    return Tier.hasBeginning < list.bar;
  }
  if (Tier.hasBeginning < list.bar) {
    visitCandidates(index.nameWords, typing, offerOther, begun);
  }
}

export function findByName(attempt: Attempt): void {
  // Rows are sorted by their letters, so those that begin alike are together.
  const begun = startingWith(attempt.index.keys, attempt.reading.joined);
  findWholeNames(attempt, begun);
  if (Tier.startsWithWords >= attempt.list.bar) return;
  findWholeWords(attempt, begun);
  findBeginnings(attempt, begun);
}
