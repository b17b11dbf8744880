import {isKnown, type Term} from '../Query/terms';
import type {Attempt} from './attempt';
import {visitCandidates} from './candidates';
import {NO_MATCH, penaltyOf, Tier, tierOf} from './ranks';
import {rankWords} from './rankWords';

/** By the tier that a phrase would have if it were a store's name. */
const CATEGORY_TIERS: Record<number, number> = {
  [Tier.wholeName]: Tier.category,
  [Tier.hasWords]: Tier.inCategory,
  [Tier.reorderedName]: Tier.inCategory,
  [Tier.hasBeginning]: Tier.beginsCategory,
};

/** The stores of the categories whose name or keyword holds the whole query. */
export function findByCategory({index, reading, list}: Attempt): void {
  function find(terms: Term[], bestLeft: number): void {
    if (bestLeft >= list.bar || !terms.every(isKnown)) return;
    const offered = new Map<number, number>();
    visitCandidates(index.phraseWords, terms, phrase => {
      const fit = rankWords(
        index.phraseWords,
        phrase,
        terms,
        reading.hasAccents,
      );
      if (fit === NO_MATCH) return true;
      const category = index.phraseCategories.at(phrase);
      const tier = CATEGORY_TIERS[tierOf(fit)] ?? Tier.scatteredInCategory;
      const rank = tier + penaltyOf(fit);
      if (rank < (offered.get(category) ?? list.bar)) {
        offered.set(category, rank);
        list.offerAll(index.rowsByCategory.at(category), rank, {
          reading,
          words: [],
          category,
        });
      }
      // Phrases come shortest first, so past a longer one none equals the query.
      if (tierOf(fit) === Tier.hasWords) bestLeft = Tier.inCategory;
      return bestLeft < list.bar;
    });
  }

  find(reading.terms, Tier.category);
  find(reading.typing, Tier.beginsCategory);
}
