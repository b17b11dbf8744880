import {isKnown, type Term} from '../Query/terms';
import type {Attempt} from './attempt';
import {visitCandidates} from './candidates';
import {Tier, tierOf} from './ranks';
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
  const {phraseWords, phraseCategories, rowsByCategory} = index;

  function find(terms: Term[], bestLeft: number): void {
    if (bestLeft >= list.bar || !terms.every(isKnown)) return;
    const offered = new Map<number, number>();
    visitCandidates(phraseWords, terms, phrase => {
      const fit = rankWords(phraseWords, phrase, terms, reading.hasAccents);
      // A category never ranks better than a name with the same words would.
      if (fit >= list.bar) return true;
      const tier = tierOf(fit);
      const rank =
        fit - tier + (CATEGORY_TIERS[tier] ?? Tier.scatteredInCategory);
      const category = phraseCategories.at(phrase);
      if (rank < (offered.get(category) ?? list.bar)) {
        offered.set(category, rank);
        const evidence = {reading, words: [], category};
        list.offerAll(rowsByCategory.at(category), rank, evidence);
      }
      // Phrases come shortest first, so past a longer one none equals the query.
      if (tier === Tier.hasWords) bestLeft = Tier.inCategory;
      return bestLeft < list.bar;
    });
  }

  find(reading.terms, Tier.category);
  find(reading.typing, Tier.beginsCategory);
}
