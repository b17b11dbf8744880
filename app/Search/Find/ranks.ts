import {Accent} from '@sanh/common/rules/vietnamese';
import {SPELLED_WITH_Y} from '../Query/words';

/** A match's rank is its tier plus its penalties. The lowest comes first. */
export const Tier = {
  nameAsTyped: 0,
  wholeName: 2,
  respacedName: 4,
  startsWithWords: 6,
  reorderedName: 8,
  hasWords: 10,
  unit: 12,
  category: 14,
  startsWithBeginning: 16,
  hasBeginning: 18,
  scatteredWords: 20,
  inCategory: 22,
  wholeNameAndCategory: 24,
  wordsAndCategory: 26,
  scatteredBeginning: 28,
  beginsCategory: 30,
  unitBeginning: 32,

  // Loose matches follow all of the above, whatever their penalties.
  respacedBeginning: 1040,
  wordsAndPartOfCategory: 2042,
  beginningAndCategory: 2044,
  abbreviated: 2046,
  scatteredInCategory: 2048,
  insideName: 3050,
} as const;

export const Penalty = {
  /** A bare word among accented ones, d for đ, or i for y. */
  spelling: 1,
  /** The word has the typed accents and more: `phô` for `phố`. */
  missingAccent: 100,
  corrected: 200,
  /** The word lacks a typed accent: `giày` for `giấy`. */
  otherAccent: 400,
} as const;

export const NO_MATCH = 10_000;

/** Penalties take a rank's hundreds and its lowest bit; tiers take the rest. */
export function penaltyOf(rank: number): number {
  return (rank % 1000) - (rank % 100) + (rank & 1);
}

export function tierOf(rank: number): number {
  return rank - penaltyOf(rank);
}

/** Not loose, and with no accent contradicted. */
export function isFirm(rank: number): boolean {
  return rank < Penalty.otherAccent;
}

export function isWholeWords(rank: number): boolean {
  return isFirm(rank) && tierOf(rank) < Tier.startsWithBeginning;
}

const SPELLING = Accent.stroke | SPELLED_WITH_Y;

/** For a term that is only the beginning of a word. */
export function beginningPenalty(typed: number, written: number): number {
  return typed & ~written & ~SPELLED_WITH_Y ? Penalty.otherAccent : 0;
}

export function wordPenalty(
  typed: number,
  written: number,
  queryHasAccents: boolean,
): number {
  const differing = typed ^ written;
  if (differing === 0) return 0;
  // A bare `mi` more often begins Minh than it spells Mỹ.
  if (typed === 0 && written & SPELLED_WITH_Y) return Penalty.missingAccent;
  if (!queryHasAccents && !(differing & SPELLED_WITH_Y)) return 0;
  return (
    beginningPenalty(typed, written) ||
    (typed & ~SPELLING && differing & ~SPELLING
      ? Penalty.missingAccent
      : Penalty.spelling)
  );
}
