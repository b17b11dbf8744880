import type {SearchIndex} from '../Format/layout';
import {startingWith} from '../Format/texts';
import type {Span} from '../models';
import {isKnown, type Reading} from '../Query/terms';
import type {Attempt} from './attempt';
import {beginningPenalty, NO_MATCH, penaltyOf, Tier, tierOf} from './ranks';
import {rankWords, visitMatches} from './wordMatches';

/** Where the spaces differ, only the accents of the whole can be compared. */
function respacedPenalty(
  {nameWords}: SearchIndex,
  row: number,
  reading: Reading,
): number {
  if (!reading.hasAccents) return 0;
  const {start} = nameWords.words;
  let written = 0;
  for (let at = start(row), end = start(row + 1); at < end; at++) {
    written |= nameWords.accents.at(at);
  }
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
    if (index.names.at(row) === text) rank = Tier.nameAsTyped;
    else if (rank === NO_MATCH) {
      rank = Tier.respacedName + respacedPenalty(index, row, reading);
    }
    list.offer(row, rank, {reading, inName: terms});
  }
}

function findWholeWords({index, reading, list}: Attempt, begun: Span): void {
  const {terms, hasAccents} = reading;
  if (!terms.every(isKnown)) return;
  const evidence = {reading, inName: terms};

  function offerBegun(row: number, rank: number): boolean {
    if (row >= begun.end) return false;
    const inRun = tierOf(rank) === Tier.hasWords;
    list.offer(
      row,
      inRun ? Tier.startsWithWords + penaltyOf(rank) : rank,
      evidence,
    );
    return Tier.startsWithWords < list.bar;
  }

  if (begun.start < begun.end) {
    visitMatches(index.nameWords, terms, hasAccents, offerBegun, begun.start);
  }
  if (Tier.hasWords >= list.bar) return;
  visitMatches(index.nameWords, terms, hasAccents, (row, rank) => {
    list.offer(row, rank < Tier.hasWords ? Tier.hasWords : rank, evidence);
    return Tier.hasWords < list.bar;
  });
}

/** `pizza h` for Pizza Hut and, more loosely, `pizzah`. */
function findBeginnings(
  {index, reading, typing, list}: Attempt,
  begun: Span,
): void {
  const {terms, hasAccents} = reading;
  const evidence = {reading, inName: terms};
  for (
    let row = begun.start;
    row < begun.end && Tier.startsWithBeginning < list.bar;
    row++
  ) {
    const rank = rankWords(index.nameWords, row, typing, hasAccents);
    if (tierOf(rank) === Tier.hasBeginning) {
      list.offer(row, Tier.startsWithBeginning + penaltyOf(rank), evidence);
    } else if (Tier.respacedBeginning < list.bar && !reading.correction) {
      list.offer(
        row,
        Tier.respacedBeginning + respacedPenalty(index, row, reading),
        evidence,
      );
    }
  }
  if (Tier.hasBeginning >= list.bar) return;
  visitMatches(index.nameWords, typing, hasAccents, (row, rank) => {
    list.offer(row, rank, evidence);
    return Tier.hasBeginning < list.bar;
  });
}

export function findByName(attempt: Attempt): void {
  // Rows are sorted by their letters, so those that begin alike are together.
  const begun = startingWith(attempt.index.keys, attempt.reading.joined);
  findWholeNames(attempt, begun);
  findWholeWords(attempt, begun);
  findBeginnings(attempt, begun);
}
