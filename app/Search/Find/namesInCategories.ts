import {listAt} from '../Format/lists';
import {isKnown, isTelling, type Term} from '../Query/terms';
import type {Attempt} from './attempt';
import {countUsers, visitCandidates} from './candidates';
import {isFirm, NO_MATCH, penaltyOf, Tier, tierOf} from './ranks';
import {rankWords} from './rankWords';

interface Split {
  inName: Term[];
  inCategory: Term[];
  /** Whether a part of a category's name or keyword will do. */
  isLoose: boolean;
}

function combine(nameRank: number, phraseRank: number): number {
  const name = tierOf(nameRank);
  const phrase = tierOf(phraseRank);
  const penalty = Math.max(penaltyOf(nameRank), penaltyOf(phraseRank));
  if (name > Tier.hasWords || phrase > Tier.hasWords) {
    return penalty + Tier.beginningAndCategory;
  }
  if (phrase !== Tier.wholeName) return penalty + Tier.wordsAndPartOfCategory;
  if (name !== Tier.wholeName) return penalty + Tier.wordsAndCategory;
  return penalty + Tier.wholeNameAndCategory;
}

/** By category: the rank of its phrase that fits best. */
function rankCategories(
  {index, reading}: Attempt,
  {inCategory, isLoose}: Split,
): Map<number, number> {
  const ranks = new Map<number, number>();
  visitCandidates(index.phraseWords, inCategory, phrase => {
    const category = index.phraseCategories.at(phrase);
    const earlier = ranks.get(category) ?? NO_MATCH;
    if (isLoose && isFirm(earlier)) return true;
    const rank = rankWords(
      index.phraseWords,
      phrase,
      inCategory,
      reading.hasAccents,
    );
    const tier = tierOf(rank);
    if (rank < earlier && (isLoose || tier === Tier.wholeName)) {
      ranks.set(category, rank);
    }
    return isLoose || tier !== Tier.hasWords;
  });
  return ranks;
}

function trySplit(attempt: Attempt, split: Split): void {
  const {index, reading, list} = attempt;
  const {inName, isLoose} = split;
  // Whole phrases are quick to rule out. Loose ones wait for a likely name.
  let ranks = isLoose ? undefined : rankCategories(attempt, split);
  if (ranks?.size === 0) return;
  const best = isLoose
    ? Tier.wordsAndPartOfCategory
    : Tier.wholeNameAndCategory;
  const fittingByProfile = new Map<number, number[]>();

  function offerIfIn(
    row: number,
    profile: number,
    fitting: Map<number, number>,
  ): void {
    let categories = fittingByProfile.get(profile);
    if (!categories) {
      categories = listAt(index.listingsByProfile, profile).filter(category =>
        fitting.has(category),
      );
      fittingByProfile.set(profile, categories);
    }
    for (const category of categories) {
      const nameRank = rankWords(
        index.nameWords,
        row,
        inName,
        reading.hasAccents,
      );
      if (nameRank === NO_MATCH) return;
      const rank = combine(nameRank, fitting.get(category) ?? NO_MATCH);
      list.offer(row, rank, {
        reading,
        words: inName.map(term => term.letters),
        category,
      });
    }
  }

  const {start} = index.floorsByRow;
  visitCandidates(index.nameWords, inName, row => {
    ranks ??= rankCategories(attempt, split);
    let previous = -1;
    for (let at = start(row), end = start(row + 1); at < end; at++) {
      const profile = index.locationProfiles.at(at);
      if (profile !== previous) offerIfIn(row, profile, ranks);
      previous = profile;
    }
    return ranks.size > 0 && best < list.bar;
  });
}

function trySplits(attempt: Attempt, terms: Term[], isLoose: boolean): void {
  if (!terms.every(isKnown)) return;
  const {nameWords, phraseWords} = attempt.index;
  const inNames = terms.map(term => countUsers(nameWords, term) > 0);
  const inPhrases = terms.map(term => countUsers(phraseWords, term) > 0);

  /** The cuts that leave on each side only words which that side can have. */
  function forEachCut(
    before: boolean[],
    after: boolean[],
    visit: (head: Term[], tail: Term[]) => void,
  ): void {
    const stop = before.indexOf(false);
    const lastCut = stop < 0 ? terms.length - 1 : stop;
    for (let cut = after.lastIndexOf(false) + 1 || 1; cut <= lastCut; cut++) {
      visit(terms.slice(0, cut), terms.slice(cut));
    }
  }

  forEachCut(inPhrases, inNames, (inCategory, inName) =>
    trySplit(attempt, {inName, inCategory, isLoose}),
  );
  forEachCut(inNames, inPhrases, (inName, inCategory) =>
    trySplit(attempt, {inName, inCategory, isLoose}),
  );
}

/** `giày nike` or `smyk toy store`: a category before or after a name's words. */
export function findByNameAndCategory(attempt: Attempt): void {
  const {list} = attempt;
  const {terms, typing} = attempt.reading;
  if (terms.length < 2 || Tier.wholeNameAndCategory >= list.bar) return;
  trySplits(attempt, terms, false);
  if (isFirm(list.best) || Tier.wordsAndPartOfCategory >= list.bar) return;
  trySplits(attempt, terms, true);
  if (typing.every(isTelling)) trySplits(attempt, typing, true);
}
