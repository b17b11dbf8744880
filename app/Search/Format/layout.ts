import {forEach, type Steps} from '../Build/steps';
import {seal, unseal, type Section} from './envelope';
import {readLists, type Lists} from './lists';
import {readNumbers, writeNumbers, type Numbers} from './numbers';
import {readTexts, type Texts} from './texts';

/**
 * Every column of the index, in the order saved. A row is a distinct name, a
 * location is one store of a row, and a profile is a set of categories and
 * traits that many stores share.
 */
const LAYOUT = {
  /** The folded words of all names and categories, sorted. */
  words: 'texts',
  /** By word: the rows that begin with it, and those that have it later. */
  rowsByFirstWord: 'lists',
  rowsByLaterWord: 'lists',
  /** By word: the categories that use it and, alongside, with what accents. */
  categoriesByWord: 'lists',
  categoryAccents: 'numbers',

  /** By row: the folded name without spaces. Rows are sorted by it. */
  keys: 'texts',
  names: 'texts',
  /** By row: its words and, alongside, their accents. */
  wordsByRow: 'lists',
  wordAccents: 'numbers',
  /** The rows in Vietnamese alphabetical order. */
  alphabetical: 'numbers',

  /** By row: each location's floor and, alongside, its unit and profile. */
  floorsByRow: 'lists',
  locationUnits: 'numbers',
  locationProfiles: 'numbers',

  /** By unit: the folded code without punctuation. Units are sorted by it. */
  unitKeys: 'texts',
  unitCodes: 'texts',
  rowsByUnit: 'lists',

  categoriesByProfile: 'lists',
  profileTraits: 'numbers',

  categoryIds: 'texts',
  /** By category: folded phrases, as in `| tiem giay | shoe store |`. */
  categoryNames: 'texts',
  categoryKeywords: 'texts',
  /** By category: itself and those above it. */
  lineages: 'lists',
  /** By category: its rows and those of the categories below it. */
  rowsByCategory: 'lists',

  centerIds: 'texts',
  floorIds: 'texts',
  floorCenters: 'numbers',
} as const;

export const Trait = {service: 1, ownHours: 2} as const;

export interface FlatLists {
  starts: readonly number[];
  values: readonly number[];
}

type Layout = typeof LAYOUT;
type ColumnName = keyof Layout;
type Columns<Forms extends Record<Layout[ColumnName], unknown>> = {
  [Name in keyof Layout]: Forms[Layout[Name]];
};

/** The columns as the build makes them. */
export type IndexData = Columns<{
  numbers: readonly number[];
  lists: FlatLists;
  texts: {texts: readonly string[]};
}>;

/** The columns as views of the saved string. */
export type SearchIndex = {readonly saved: string} & Columns<{
  numbers: Numbers;
  lists: Lists;
  texts: Texts;
}>;

const COLUMN_NAMES = Object.keys(LAYOUT) as ColumnName[];

export function* writeIndex(data: IndexData): Steps<string> {
  const sections: string[] = [];
  for (const name of COLUMN_NAMES) {
    const column = data[name];
    if ('texts' in column) {
      const starts = [0];
      let end = 0;
      yield* forEach(column.texts, text => starts.push((end += text.length)));
      sections.push(yield* writeNumbers(starts), column.texts.join(''));
    } else if ('starts' in column) {
      sections.push(yield* writeNumbers(column.starts));
      sections.push(yield* writeNumbers(column.values));
    } else {
      sections.push(yield* writeNumbers(column));
    }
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
  const read = {
    numbers,
    lists: (): Lists => readLists(numbers(), numbers()),
    texts: (): Texts => readTexts(numbers(), next()),
  };

  const index: Record<string, unknown> = {saved};
  for (const name of COLUMN_NAMES) index[name] = read[LAYOUT[name]]();
  return taken === sections.length ? (index as SearchIndex) : undefined;
}
