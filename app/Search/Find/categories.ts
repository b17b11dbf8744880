import type {Term} from '../Query/terms';
import type {Attempt} from './attempt';
import {penaltyOf, Tier, tierOf} from './ranks';
import {visitMatches} from './wordMatches';

/** By the tier that a phrase would have if it were a store's name. */
const CATEGORY_TIERS: Record<number, number> = {
  [Tier.wholeName]: Tier.category,
  [Tier.hasWords]: Tier.inCategory,
  [Tier.reorderedName]: Tier.inCategory,
  [Tier.hasBeginning]: Tier.beginsCategory,
};

/** The stores of the categories whose name or keyword holds the whole query. */
export function findByCategory({index, reading, typing, list}: Attempt): void {
  function find(terms: Term[], bestLeft: number): void {
    if (bestLeft >= list.bar) return;
    visitMatches(
      index.phraseWords,
      terms,
      reading.hasAccents,
      (phrase, fit) => {
        const category = index.phraseCategories.at(phrase);
        const tier = CATEGORY_TIERS[tierOf(fit)] ?? Tier.scatteredInCategory;
        list.offerAll(index.rowsByCategory, category, tier + penaltyOf(fit), {
          reading,
          inName: [],
          category,
        });
        // Phrases come shortest first: after one longer than the query, none equals it.
        if (tierOf(fit) === Tier.hasWords) bestLeft = Tier.inCategory;
        return bestLeft < list.bar;
      },
    );
  }

  find(reading.terms, Tier.category);
  find(typing, Tier.beginsCategory);
}
