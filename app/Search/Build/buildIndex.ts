import {compareVietnamese} from '@sanh/common/rules/vietnamese';
import {restoreIndex, writeIndex, type SearchIndex} from '../Format/layout';
import type {IndexSource} from '../models';
import {lineagesOf, readPhrases} from './categories';
import {flatten, placesOf} from './grouping';
import {buildLocations} from './locations';
import {finish, forEach, sortByKey, type Steps} from './steps';
import {readStores, type Row} from './stores';
import {buildWordTable, createVocabulary} from './vocabulary';

function byName(a: {name: string}, b: {name: string}): number {
  return compareVietnamese(a.name, b.name);
}

function* alphabeticalOrder(rows: Row[]): Steps<number[]> {
  const keyed: {key: string; name: string; row: number}[] = [];
  yield* forEach(rows, ({alphabetKey: key, name}, row) =>
    keyed.push({key, name, row}),
  );
  return (yield* sortByKey(keyed, byName)).map(({row}) => row);
}

/** The order of the source's records makes no difference to any answer. */
export function* buildIndexInSteps(source: IndexSource): Steps<SearchIndex> {
  const centers = source.centers.slice().sort((a, b) => (a.id < b.id ? -1 : 1));
  const categories = source.categories
    .slice()
    .sort((a, b) => (a.code < b.code ? -1 : 1));
  const floorIds = centers.flatMap(({floors}) => floors.map(({id}) => id));
  const categoryIds = categories.map(({id}) => id);
  const lineages = lineagesOf(categories);

  const vocabulary = createVocabulary();
  const phrases = yield* readPhrases(categories, vocabulary);
  const stores = yield* readStores(
    source.stores,
    floorIds,
    categoryIds,
    vocabulary,
  );
  const categoriesByProfile = stores.profiles.map(
    profile => profile.categories,
  );
  const listingsByProfile = categoriesByProfile.map(own =>
    Array.from(new Set(own.flatMap(category => lineages[category] ?? []))),
  );

  const rows = yield* sortByKey(stores.rows, byName);
  const units = yield* sortByKey(stores.units, byName);
  const words = yield* sortByKey(vocabulary.words);
  const wordPlaces = placesOf(words);
  const locations = yield* buildLocations(stores.columns, {
    rowPlaces: placesOf(rows),
    unitPlaces: placesOf(units),
    listingsByProfile,
    categoryCount: categories.length,
  });

  const saved = yield* writeIndex({
    ...locations,
    words: {texts: words.map(word => word.key)},
    keys: {texts: rows.map(row => row.key)},
    names: {texts: rows.map(row => row.name)},
    nameWords: yield* buildWordTable(rows, wordPlaces),
    alphabetical: yield* alphabeticalOrder(rows),
    unitKeys: {texts: units.map(unit => unit.key)},
    unitCodes: {texts: units.map(unit => unit.name)},
    categoriesByProfile: flatten(categoriesByProfile),
    listingsByProfile: flatten(listingsByProfile),
    profileTraits: stores.profiles.map(profile => profile.traits),
    phraseWords: yield* buildWordTable(phrases, wordPlaces),
    phraseCategories: phrases.map(phrase => phrase.category),
    categoryIds: {texts: categoryIds},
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
