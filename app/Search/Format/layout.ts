import type {Steps} from '../Build/steps';
import {seal, unseal, type Section} from './envelope';
import {readLists, writeLists, type FlatLists, type Lists} from './lists';
import {readNumbers, writeNumbers, type Numbers} from './numbers';
import {readOffsets} from './offsets';
import {asSorted, type SortedTexts} from './sortedTexts';
import {readTexts, writeTexts, type Texts} from './texts';

/**
 * Every column of the index, in the order saved. A row is a distinct name, a
 * location is one store of a row, a profile is a set of categories and traits
 * that many stores share, and a phrase is a category's name or keyword.
 */
const LAYOUT = {
  /** The folded words of all names and categories, sorted. */
  words: 'sortedTexts',

  /** By row: the folded name without spaces. Rows are sorted by it. */
  keys: 'sortedTexts',
  names: 'texts',
  nameWords: 'wordTable',
  /** The rows in Vietnamese alphabetical order. */
  alphabetical: 'numbers',

  /** By row: each location's floor and, alongside, its unit and profile. */
  floorsByRow: 'lists',
  locationUnits: 'numbers',
  locationProfiles: 'numbers',

  /** By unit: the folded code without punctuation. Units are sorted by it. */
  unitKeys: 'sortedTexts',
  unitCodes: 'texts',
  /** By unit: its rows, each as the gap from the last, which takes less room. */
  rowGapsByUnit: 'lists',

  /** By profile: its own categories, and those with all that are above them. */
  categoriesByProfile: 'lists',
  listingsByProfile: 'lists',
  profileTraits: 'numbers',

  /** By phrase, from the shortest; a name goes before a keyword as long. */
  phraseWords: 'wordTable',
  phraseCategories: 'numbers',

  categoryIds: 'texts',
  /** By category: its rows and those of the categories below it, as gaps. */
  rowGapsByCategory: 'lists',

  centerIds: 'texts',
  floorIds: 'texts',
  floorCenters: 'numbers',
} as const;

export const Trait = {service: 1, ownHours: 2} as const;

/** The words of many names or phrases, readable in both directions. */
export interface WordTable<ListsForm = Lists, NumbersForm = Numbers> {
  /** By name or phrase: its words and, alongside, their accents. */
  words: ListsForm;
  accents: NumbersForm;
  /** By word: the names or phrases that have it, in ascending order. */
  users: ListsForm;
}

type Layout = typeof LAYOUT;
type ColumnName = keyof Layout;
type Columns<Forms extends Record<Layout[ColumnName], unknown>> = {
  [Name in keyof Layout]: Forms[Layout[Name]];
};

/** The columns as the build makes them. */
export type IndexData = Columns<{
  numbers: ArrayLike<number>;
  wordTable: WordTable<FlatLists, Int32Array>;
  lists: FlatLists;
  texts: {texts: readonly string[]};
  sortedTexts: {texts: readonly string[]};
}>;

/** The columns as views of the saved string. */
export type SearchIndex = {readonly saved: string} & Columns<{
  numbers: Numbers;
  wordTable: WordTable;
  lists: Lists;
  texts: Texts;
  sortedTexts: SortedTexts;
}>;

const COLUMN_NAMES = Object.keys(LAYOUT) as ColumnName[];

function* writeColumn(column: IndexData[ColumnName]): Steps<string[]> {
  if ('texts' in column) return yield* writeTexts(column.texts);
  if ('starts' in column) return yield* writeLists(column);
  if ('length' in column) return [yield* writeNumbers(column)];
  return [
    ...(yield* writeLists(column.words)),
    yield* writeNumbers(column.accents),
    ...(yield* writeLists(column.users)),
  ];
}

export function* writeIndex(data: IndexData): Steps<string> {
  const sections: string[] = [];
  for (const name of COLUMN_NAMES) {
    sections.push(...(yield* writeColumn(data[name])));
  }
  return yield* seal(sections);
}

export function saveIndex(index: SearchIndex): string {
  return index.saved;
}

/**
 * Reads only the header. Gives nothing for a string that is cut short or of
 * another format version; `isIntact` finds any other damage.
 */
export function restoreIndex(saved: string): SearchIndex | undefined {
  const sections = unseal(saved);
  if (!sections) return undefined;
  let taken = 0;
  const next = (): Section => sections[taken++] ?? {saved, start: 0, end: 0};
  const numbers = (): Numbers => readNumbers(next());
  const offsets = (): Numbers => readOffsets(numbers(), numbers());
  const lists = (): Lists => readLists(offsets(), numbers());
  const texts = (): Texts => readTexts(offsets(), next());
  const wordTable = (): WordTable => ({
    words: lists(),
    accents: numbers(),
    users: lists(),
  });
  const sortedTexts = (): SortedTexts => asSorted(texts());
  const read = {numbers, lists, texts, sortedTexts, wordTable};

  const index: Record<string, unknown> = {saved};
  for (const name of COLUMN_NAMES) index[name] = read[LAYOUT[name]]();
  return taken === sections.length ? (index as SearchIndex) : undefined;
}
