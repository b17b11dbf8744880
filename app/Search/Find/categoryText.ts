import type {SearchIndex} from '../Format/layout';
import {NONE} from '../Format/texts';
import {countFor, type Term} from '../Query/terms';
import {beginningPenalty, NO_MATCH, Penalty, Tier, wordPenalty} from './ranks';

export interface CategoryMatch {
  category: number;
  tier: number;
}

/** The categories that use the rarest of the terms. */
function candidates(index: SearchIndex, terms: Term[]): number[] {
  const {start, values} = index.categoriesByWord;
  let rarest: Term | undefined;
  let fewest = Infinity;
  for (const term of terms) {
    const count = countFor(index.categoriesByWord, term);
    if (count === 0) return [];
    if (count >= fewest) continue;
    fewest = count;
    rarest = term;
  }
  if (!rarest) return [];

  const found = new Set<number>();
  function add(from: number, to: number): void {
    for (let at = start(from), end = start(to); at < end; at++) {
      found.add(values.at(at));
    }
  }
  if (rarest.whole !== NONE) add(rarest.whole, rarest.whole + 1);
  add(rarest.start, rarest.end);
  return Array.from(found);
}

/** The categories whose names or keywords have all the terms, closest first. */
export function matchCategories(
  index: SearchIndex,
  terms: Term[],
): CategoryMatch[] {
  const categories = candidates(index, terms);
  if (categories.length === 0) return [];
  const last = terms.length - 1;
  const pieces = terms.map((term, at) =>
    at < last ? ` ${term.key} ` : ` ${term.key}`,
  );
  const begun = ` ${terms.map(term => term.key).join(' ')}`;
  const words = `${begun} `;
  const phrase = `|${words}|`;

  function tierOf(category: number): number {
    const names = index.categoryNames.at(category);
    const keywords = index.categoryKeywords.at(category);
    const inNames = names.includes(begun);
    const inKeywords = keywords.includes(begun);
    if (inNames && names.includes(phrase)) return Tier.categoryName;
    if (inKeywords && keywords.includes(phrase)) return Tier.categoryKeyword;
    if (inNames && names.includes(words)) return Tier.inCategoryName;
    if (inKeywords && keywords.includes(words)) return Tier.inCategoryKeyword;
    if (inNames) return Tier.beginsCategoryName;
    if (inKeywords) return Tier.beginsCategoryKeyword;
    return pieces.every(
      piece => keywords.includes(piece) || names.includes(piece),
    )
      ? Tier.scatteredInCategory
      : NO_MATCH;
  }

  return categories
    .map(category => ({category, tier: tierOf(category)}))
    .filter(match => match.tier !== NO_MATCH)
    .sort((a, b) => a.tier - b.tier || a.category - b.category);
}

/** How far the typed accents are from those the category uses. */
export function categoryPenalty(
  index: SearchIndex,
  category: number,
  terms: Term[],
  hasAccents: boolean,
): number {
  if (!hasAccents) return 0;
  const {start, values} = index.categoriesByWord;

  function least(
    term: Term,
    from: number,
    to: number,
    penaltyOf: typeof wordPenalty,
  ): number {
    let best = NO_MATCH;
    for (let at = start(from), end = start(to); at < end && best > 0; at++) {
      if (values.at(at) !== category) continue;
      best = Math.min(
        best,
        penaltyOf(term.accents, index.categoryAccents.at(at), true),
      );
    }
    return best;
  }

  return terms.reduce((worst, term) => {
    let penalty =
      term.whole === NONE
        ? NO_MATCH
        : least(term, term.whole, term.whole + 1, wordPenalty);
    if (penalty === NO_MATCH) {
      penalty =
        term.accents && least(term, term.start, term.end, beginningPenalty);
    }
    return Math.max(worst, Math.min(penalty, Penalty.otherAccent));
  }, 0);
}
