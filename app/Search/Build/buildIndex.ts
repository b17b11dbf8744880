import {compareVietnamese} from '@sanh/common/rules/vietnamese';
import {restoreIndex, writeIndex, type SearchIndex} from '../Format/layout';
import type {IndexSource} from '../models';
import {readCategories} from './categories';
import {flatten} from './postings';
import {alphabeticalOrder, byName, linkLocations, linkWords} from './rows';
import {finish, forEach, sortByKey, type Steps} from './steps';
import {groupStores} from './stores';
import {createVocabulary} from './vocabulary';

function notePositions(sorted: {position: number}[]): Steps<void> {
  return forEach(sorted, (entry, position) => (entry.position = position));
}

/** The order of the source's records makes no difference to any answer. */
export function* buildIndexInSteps(source: IndexSource): Steps<SearchIndex> {
  const centers = source.centers.slice().sort((a, b) => (a.id < b.id ? -1 : 1));
  const floorIds = centers.flatMap(({floors}) => floors.map(({id}) => id));
  const vocabulary = createVocabulary();
  const categories = yield* readCategories(source.categories, vocabulary);
  const grouped = yield* groupStores(
    source.stores,
    floorIds,
    categories,
    vocabulary,
  );

  const rows = yield* sortByKey(grouped.rows, byName);
  const words = yield* sortByKey(vocabulary.entries);
  const units = yield* sortByKey(grouped.units, (a, b) =>
    compareVietnamese(a.code, b.code),
  );
  yield* notePositions(words);
  yield* notePositions(units);
  const rowWords = yield* linkWords(rows);
  const rowLocations = yield* linkLocations(rows);

  const saved = yield* writeIndex({
    words: {texts: words.map(word => word.key)},
    rowsByFirstWord: yield* flatten(words, word => word.firstIn),
    rowsByLaterWord: yield* flatten(words, word => word.laterIn),
    categoriesByWord: yield* flatten(words, word => word.categories),
    categoryAccents: words.flatMap(word => word.categoryAccents),
    keys: {texts: rows.map(row => row.key)},
    names: {texts: rows.map(row => row.name)},
    alphabetical: yield* alphabeticalOrder(rows),
    ...rowWords,
    ...rowLocations,
    unitKeys: {texts: units.map(unit => unit.key)},
    unitCodes: {texts: units.map(unit => unit.code)},
    rowsByUnit: yield* flatten(units, unit => unit.rows),
    categoriesByProfile: yield* flatten(
      grouped.profiles,
      profile => profile.categories,
    ),
    profileTraits: grouped.profiles.map(profile => profile.traits),
    categoryIds: {texts: categories.map(category => category.id)},
    categoryNames: {texts: categories.map(category => category.names)},
    categoryKeywords: {texts: categories.map(category => category.keywords)},
    lineages: yield* flatten(categories, category => category.lineage),
    rowsByCategory: yield* flatten(categories, category => category.rows),
    centerIds: {texts: centers.map(center => center.id)},
    floorIds: {texts: floorIds},
    floorCenters: centers.flatMap(({floors}, at) => floors.map(() => at)),
  });
  const index = restoreIndex(saved);
  if (!index) throw new Error('The search index does not match its layout.');
  return index;
}

export function buildIndex(source: IndexSource): SearchIndex {
  return finish(buildIndexInSteps(source));
}
