import type {Steps} from '../Build/steps';
import {assemble, type Assembled} from './assemble';
import {seal, unseal, type Section} from './envelope';
import {readLists, writeLists, type FlatLists, type Lists} from './lists';
import {readNumbers, writeNumbers, type Numbers} from './numbers';
import {readTexts, writeTexts, type Texts} from './texts';

/**
 * Every column of the index, in the order saved. A row is a distinct name, a
 * location is one store of a row, a profile is a set of categories and traits
 * that many stores share, a phrase is a category's name or keyword, and a
 * chunk is what lies between two spaces of a name or phrase. A sorted list is
 * saved as the gaps between its numbers, which take less room.
 */
const LAYOUT = {
  /** The folded words of all names and categories, sorted. */
  words: 'texts',

  /** By chunk: its words and, alongside, their accents. */
  wordsByChunk: 'lists',
  chunkAccents: 'numbers',
  /** As written. The chunks of names come first, and only they are here. */
  chunkTexts: 'texts',

  /** By row: the folded name without spaces. Rows are sorted by it. */
  keys: 'texts',
  chunksByRow: 'lists',
  rowsByWord: 'sortedLists',
  /** By first letter, in alphabetical order. */
  rowsByInitial: 'sortedLists',

  /** By row: each location's floor and, alongside, its unit and profile. */
  floorsByRow: 'sortedLists',
  locationUnits: 'numbers',
  locationProfiles: 'numbers',

  /** By unit: the folded code without punctuation. Units are sorted by it. */
  unitKeys: 'texts',
  unitCodes: 'texts',
  rowsByUnit: 'sortedLists',

  /** By profile: its own categories, and those with all that are above them. */
  categoriesByProfile: 'lists',
  listingsByProfile: 'lists',
  profileTraits: 'numbers',

  /** By phrase, from the shortest; a name goes before a keyword as long. */
  chunksByPhrase: 'lists',
  phraseCategories: 'numbers',
  phrasesByWord: 'sortedLists',

  categoryIds: 'texts',
  /** By category: its rows and those of the categories below it. */
  rowsByCategory: 'sortedLists',

  centerIds: 'texts',
  floorIds: 'texts',
  floorCenters: 'numbers',
} as const;

export const Trait = {service: 1, ownHours: 2} as const;

type Layout = typeof LAYOUT;
type ColumnName = keyof Layout;
type InForms<Forms extends Record<Layout[ColumnName], unknown>> = {
  [Name in keyof Layout]: Forms[Layout[Name]];
};

/** The columns as the build makes them. */
export type IndexData = InForms<{
  numbers: Int32Array;
  lists: FlatLists;
  sortedLists: FlatLists;
  texts: string[];
}>;

/** The columns as views of the saved string. */
export type Columns = InForms<{
  numbers: Numbers;
  lists: Lists;
  sortedLists: Omit<Lists, 'values'>;
  texts: Texts;
}>;

export type SearchIndex = {readonly saved: string} & Columns & Assembled;

const COLUMN_NAMES = Object.keys(LAYOUT) as ColumnName[];

function* writeColumn(column: IndexData[ColumnName]): Steps<string[]> {
  if (Array.isArray(column)) return yield* writeTexts(column);
  if ('starts' in column) return yield* writeLists(column);
  return [yield* writeNumbers(column)];
}

export function* writeIndex(data: IndexData): Steps<string> {
  const columns: string[][] = [];
  for (const name of COLUMN_NAMES) {
    columns.push(yield* writeColumn(data[name]));
  }
  return yield* seal(columns.flat());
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
  const missing = {saved, codeAt: () => NaN, start: 0, end: 0};
  let taken = 0;
  const next = (): Section => sections[taken++] ?? missing;
  const numbers = (): Numbers => readNumbers(next());
  const read = {
    numbers,
    lists: () => readLists(numbers(), numbers(), numbers(), 'values'),
    sortedLists: () => readLists(numbers(), numbers(), numbers(), 'gaps'),
    texts: () => readTexts(numbers(), numbers(), next()),
  };

  const views: Record<string, unknown> = {};
  for (const name of COLUMN_NAMES) views[name] = read[LAYOUT[name]]();
  if (taken !== sections.length) return undefined;
  const columns = views as Columns;
  return {saved, ...columns, ...assemble(columns)};
}
