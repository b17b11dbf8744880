import {listHas} from '../Format/lists';
import {isKnown, type Term} from '../Query/terms';
import type {Attempt} from './attempt';
import {Penalty, penaltyOf, Tier, tierOf} from './ranks';
import {useCount, visitMatches} from './wordMatches';

interface CategoryFit {
  category: number;
  fit: number;
}

function tierFor(nameFit: number, categoryFit: number): number {
  const name = tierOf(nameFit);
  const phrase = tierOf(categoryFit);
  if (name > Tier.reorderedName || phrase > Tier.reorderedName) {
    return Tier.beginningAndCategory;
  }
  if (phrase !== Tier.wholeName) return Tier.wordsAndPartOfCategory;
  return name === Tier.wholeName
    ? Tier.wholeNameAndCategory
    : Tier.wordsAndCategory;
}

function categoriesFor(
  {index, reading}: Attempt,
  terms: Term[],
  loosely: boolean,
): CategoryFit[] {
  const fits: CategoryFit[] = [];
  const bestFits = new Map<number, number>();
  visitMatches(index.phraseWords, terms, reading.hasAccents, (phrase, fit) => {
    if (!loosely && tierOf(fit) !== Tier.wholeName) {
      return tierOf(fit) === Tier.reorderedName;
    }
    const category = index.phraseCategories.at(phrase);
    if (fit < (bestFits.get(category) ?? Infinity)) {
      bestFits.set(category, fit);
      fits.push({category, fit});
    }
    return true;
  });
  return fits;
}

function trySplit(
  attempt: Attempt,
  inName: Term[],
  inCategory: Term[],
  loosely: boolean,
): void {
  const {index, reading, list} = attempt;
  // Whole phrases are quick to rule out. Loose ones wait for a name to match.
  let fits = loosely ? undefined : categoriesFor(attempt, inCategory, false);
  if (fits?.length === 0) return;
  const bestPossible = loosely
    ? Tier.wordsAndPartOfCategory
    : Tier.wholeNameAndCategory;
  visitMatches(index.nameWords, inName, reading.hasAccents, (row, nameFit) => {
    fits ??= categoriesFor(attempt, inCategory, true);
    fits.forEach(({category, fit}) => {
      if (!listHas(index.rowsByCategory, category, row)) return;
      const penalty = Math.max(penaltyOf(nameFit), penaltyOf(fit));
      list.offer(row, tierFor(nameFit, fit) + penalty, {
        reading,
        inName,
        category,
      });
    });
    return fits.length > 0 && bestPossible < list.bar;
  });
}

function trySplits(attempt: Attempt, terms: Term[], loosely: boolean): void {
  if (terms.length < 2 || !terms.every(isKnown)) return;
  const onlyInNames = terms.map(
    term => useCount(attempt.index.phraseWords, term) === 0,
  );
  const first = onlyInNames.indexOf(true);
  const last = onlyInNames.lastIndexOf(true);
  for (let cut = 1; cut < terms.length; cut++) {
    const head = terms.slice(0, cut);
    const tail = terms.slice(cut);
    if (first < 0 || cut <= first) trySplit(attempt, tail, head, loosely);
    if (cut > last) trySplit(attempt, head, tail, loosely);
  }
}

/** `giày nike` or `smyk toy store`: a category before or after a name's words. */
export function findByNameAndCategory(attempt: Attempt): void {
  const {reading, typing, list} = attempt;
  if (Tier.wholeNameAndCategory >= list.bar) return;
  trySplits(attempt, reading.terms, false);
  if (
    list.best < Penalty.otherAccent ||
    Tier.wordsAndPartOfCategory >= list.bar
  )
    return;
  trySplits(attempt, reading.terms, true);
  trySplits(attempt, typing, true);
}
