import type {SearchIndex} from '../Format/layout';
import {listHas} from '../Format/lists';
import {rarest, toReading, type Reading, type Term} from '../Query/terms';
import {categoryPenalty, matchCategories} from './categoryText';
import {forEachRowWith, rankName} from './nameWords';
import {NO_MATCH, Penalty, Tier} from './ranks';
import type {Shortlist} from './Shortlist';

/** The stores of the categories that the whole query describes. */
export function findByCategory(
  index: SearchIndex,
  reading: Reading,
  list: Shortlist,
): void {
  if (Tier.categoryName >= list.bar) return;
  const {terms, hasAccents} = reading;
  for (const {category, tier} of matchCategories(index, terms)) {
    if (tier >= list.bar) return;
    const rank = tier + categoryPenalty(index, category, terms, hasAccents);
    list.offerAll(index.rowsByCategory, category, rank, {
      reading,
      inName: [],
      category,
    });
  }
}

/** `giày nike` or `smyk toy store`: a category before or after a name's words. */
export function findByNameAndCategory(
  index: SearchIndex,
  reading: Reading,
  list: Shortlist,
): void {
  function trySplit(inName: Term[], inCategory: Term[]): void {
    const term = rarest(inName);
    if (term.rowCount === 0) return;
    const matches = matchCategories(index, inCategory);
    if (matches.length === 0) return;
    const namePart = toReading(inName);

    forEachRowWith(index, term, row => {
      const nameRank = rankName(index, row, namePart);
      if (nameRank === NO_MATCH) return;
      const match = matches.find(({category}) =>
        listHas(index.rowsByCategory, category, row),
      );
      if (!match) return;
      const {category, tier} = match;
      const nameTier = nameRank % Penalty.missingAccent;
      const isFirm = tier <= Tier.categoryKeyword && nameTier < Tier.unit;
      const rank =
        (isFirm ? Tier.nameAndCategory : Tier.nameAndPartOfCategory) +
        Math.max(
          nameRank - nameTier,
          categoryPenalty(index, category, inCategory, reading.hasAccents),
        ) +
        nameTier / Penalty.missingAccent;
      list.offer(row, rank, {reading, inName, category});
    });
  }

  const {terms} = reading;
  for (
    let cut = 1;
    cut < terms.length && Tier.nameAndCategory < list.bar;
    cut++
  ) {
    const head = terms.slice(0, cut);
    const tail = terms.slice(cut);
    trySplit(head, tail);
    trySplit(tail, head);
  }
}
