import {compareVietnamese} from '@sanh/common/rules/vietnamese';
import {restoreIndex, writeIndex, type SearchIndex} from '../Format/layout';
import type {IndexSource} from '../models';
import {lineagesOf, readPhrases} from './categories';
import {listByInitial} from './initials';
import {flatten} from './lists';
import {buildLocations, listRows} from './locations';
import {sortByKey} from './sortByKey';
import {finish, type Steps} from './steps';
import {readStores} from './stores';
import {buildWordTable, createVocabulary, listChunkWords} from './vocabulary';

function numbered<Item extends {place: number}>(sorted: Item[]): Item[] {
  let place = 0;
  for (const item of sorted) item.place = place++;
  return sorted;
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
  const stores = yield* readStores(
    source.stores,
    floorIds,
    categoryIds,
    vocabulary,
  );
  const chunkTexts = vocabulary.chunks.map(chunk => chunk.text);
  const phrases = yield* readPhrases(categories, vocabulary);
  const categoriesByProfile = stores.profiles.map(
    profile => profile.categories,
  );
  const listingsByProfile = categoriesByProfile.map(own =>
    Array.from(new Set(own.flatMap(category => lineages[category] ?? []))),
  );

  const rows = yield* sortByKey(stores.rows, (a, b) =>
    compareVietnamese(a.name, b.name),
  );
  const units = numbered(
    yield* sortByKey(stores.units, (a, b) => compareVietnamese(a.code, b.code)),
  );
  const words = numbered(yield* sortByKey(vocabulary.words));
  const locations = yield* buildLocations({...stores, rows});
  const nameWords = yield* buildWordTable(rows, words);
  const phraseWords = yield* buildWordTable(phrases, words);

  const saved = yield* writeIndex({
    ...locations,
    ...(yield* listRows(
      locations,
      units,
      listingsByProfile,
      categories.length,
    )),
    wordsByChunk: yield* listChunkWords(vocabulary),
    chunkAccents: new Int32Array(vocabulary.accents),
    chunkTexts,
    words: words.map(word => word.key),
    keys: rows.map(row => row.key),
    chunksByRow: nameWords.chunks,
    rowsByWord: nameWords.users,
    rowsByInitial: yield* listByInitial(rows),
    unitKeys: units.map(unit => unit.key),
    unitCodes: units.map(unit => unit.code),
    categoriesByProfile: flatten(categoriesByProfile),
    listingsByProfile: flatten(listingsByProfile),
    profileTraits: Int32Array.from(stores.profiles, ({traits}) => traits),
    chunksByPhrase: phraseWords.chunks,
    phrasesByWord: phraseWords.users,
    phraseCategories: Int32Array.from(phrases, ({category}) => category),
    categoryIds,
    centerIds: centers.map(center => center.id),
    floorIds,
    floorCenters: new Int32Array(
      centers.flatMap(({floors}, at) => floors.map(() => at)),
    ),
  });
  const index = restoreIndex(saved);
  if (!index) throw new Error('The search index does not match its layout.');
  return index;
}

export function buildIndex(source: IndexSource): SearchIndex {
  return finish(buildIndexInSteps(source));
}
