import type {WordTable} from '../Format/assemble';
import {isKnown, isTelling, type Term} from '../Query/terms';
import type {Attempt} from './attempt';
import {countUsers, visitCandidates} from './candidates';
import {isFirm, NO_MATCH, penaltyOf, Tier, tierOf} from './ranks';
import {rankWords} from './rankWords';

const FEW_NAMES = 30;

interface Split {
  inName: Term[];
  inCategory: Term[];
  /** Whether a part of a category's name or keyword will do. */
  isLoose: boolean;
}

function isInName(rank: number): boolean {
  const tier = tierOf(rank);
  return (
    isFirm(rank) && (tier <= Tier.hasWords || tier === Tier.startsWithBeginning)
  );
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

/** When few names have the words, only their categories need to be ranked. */
function categoriesOfFew(
  {index}: Attempt,
  inName: Term[],
): Uint8Array | undefined {
  const {nameWords, listingsOf, categoryIds} = index;
  if (inName.every(term => countUsers(nameWords, term) > FEW_NAMES)) {
    return undefined;
  }
  const isListed = new Uint8Array(categoryIds.length);
  visitCandidates(nameWords, inName, row => {
    for (const category of listingsOf(row)) isListed[category] = 1;
    return true;
  });
  return isListed;
}

/** By category: the rank of its phrase that fits best, or else zero. */
function rankCategories(
  {index, reading}: Attempt,
  {inCategory, isLoose}: Split,
  isWanted?: Uint8Array,
): Int16Array | undefined {
  const {phraseWords, phraseCategories, categoryIds} = index;
  let ranks: Int16Array | undefined;
  visitCandidates(phraseWords, inCategory, phrase => {
    // Phrases come shortest first, so past a longer one none is matched whole.
    if (!isLoose && phraseWords.wordsOf(phrase).length > inCategory.length) {
      return false;
    }
    const category = phraseCategories.at(phrase);
    if (isWanted && !isWanted[category]) return true;
    const earlier = ranks?.[category] || NO_MATCH;
    if (isLoose && isFirm(earlier)) return true;
    const rank = rankWords(phraseWords, phrase, inCategory, reading.hasAccents);
    if (rank < earlier && (isLoose || tierOf(rank) === Tier.wholeName)) {
      (ranks ??= new Int16Array(categoryIds.length))[category] = rank;
    }
    return true;
  });
  return ranks;
}

function trySplit(attempt: Attempt, split: Split): void {
  const {index, reading, list} = attempt;
  const {inName, isLoose} = split;
  // Whole phrases are quick to rule out. Loose ones wait for a name to match.
  let ranks = isLoose ? undefined : rankCategories(attempt, split);
  if (!isLoose && !ranks) return;
  const best = isLoose
    ? Tier.wordsAndPartOfCategory
    : Tier.wholeNameAndCategory;
  const words = inName.map(term => term.letters);
  const rankName = (row: number): number =>
    rankWords(index.nameWords, row, inName, reading.hasAccents);

  visitCandidates(index.nameWords, inName, row => {
    if (!ranks && rankName(row) === NO_MATCH) return true;
    ranks ??= rankCategories(attempt, split, categoriesOfFew(attempt, inName));
    if (!ranks) return false;
    const listings = index.listingsOf(row);
    for (let at = 0, {length} = listings; at < length; at++) {
      const category = listings[at] ?? 0;
      const phraseRank = ranks[category];
      if (!phraseRank) continue;
      const nameRank = rankName(row);
      if (nameRank === NO_MATCH) break;
      const rank = combine(nameRank, phraseRank);
      list.offer(row, rank, {reading, words, category});
    }
    return best < list.bar;
  });
}

function trySplits(attempt: Attempt, terms: Term[], isLoose: boolean): void {
  if (!terms.every(isKnown)) return;
  const {nameWords, phraseWords} = attempt.index;

  /** The cuts that leave on each side only words which that side can have. */
  function forEachCut(
    before: WordTable,
    after: WordTable,
    visit: (head: Term[], tail: Term[]) => void,
  ): void {
    const has = (table: WordTable, term?: Term): boolean =>
      !!term && countUsers(table, term) > 0;
    let last = 0;
    while (last < terms.length - 1 && has(before, terms[last])) last++;
    let cut = terms.length;
    while (last > 0 && cut > 1 && has(after, terms[cut - 1])) cut--;
    for (; cut <= last; cut++) visit(terms.slice(0, cut), terms.slice(cut));
  }

  forEachCut(phraseWords, nameWords, (inCategory, inName) =>
    trySplit(attempt, {inName, inCategory, isLoose}),
  );
  forEachCut(nameWords, phraseWords, (inName, inCategory) =>
    trySplit(attempt, {inName, inCategory, isLoose}),
  );
}

/** `giày nike` or `smyk toy store`: a category before or after a name's words. */
export function findByNameAndCategory(attempt: Attempt): void {
  const {list} = attempt;
  const {terms, typing} = attempt.reading;
  if (terms.length < 2 || Tier.wholeNameAndCategory >= list.bar) return;
  // Three words found together in a name are that name, whatever else they mean.
  if (terms.length > 2 && isInName(list.best)) return;
  trySplits(attempt, terms, false);
  if (isFirm(list.best) || Tier.wordsAndPartOfCategory >= list.bar) return;
  trySplits(attempt, terms, true);
  if (tierOf(list.best) === Tier.wordsAndPartOfCategory) return;
  if (typing.every(isTelling)) trySplits(attempt, typing, true);
}
