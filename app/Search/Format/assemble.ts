import type {Columns} from './layout';
import type {Lists} from './lists';
import {remembered} from './remembered';

/** A word as one name or phrase writes it. */
export interface WrittenWord {
  word: number;
  accents: number;
}

/** The words of many names or phrases, readable in both directions. */
export interface WordTable {
  wordsOf: (text: number) => readonly WrittenWord[];
  /** By word: the names or phrases that have it, in ascending order. */
  users: Columns['rowsByWord'];
}

/** What is put together from several columns, entry by entry on first use. */
export interface Assembled {
  nameOf: (row: number) => string;
  nameWords: WordTable;
  phraseWords: WordTable;
  /** The categories of a row's stores, and those above them. */
  listingsOf: (row: number) => readonly number[];
}

function wordTable(
  {wordsByChunk, chunkAccents}: Columns,
  {length, start, values}: Lists,
  users: WordTable['users'],
): WordTable {
  const wordsOf = remembered(length, text => {
    const words: WrittenWord[] = [];
    for (let at = start(text), end = start(text + 1); at < end; at++) {
      const chunk = values.at(at);
      const last = wordsByChunk.start(chunk + 1);
      for (let use = wordsByChunk.start(chunk); use < last; use++) {
        words.push({
          word: wordsByChunk.values.at(use),
          accents: chunkAccents.at(use),
        });
      }
    }
    return words;
  });
  return {wordsOf, users};
}

function listingsOf(
  {floorsByRow: {start}, locationProfiles, listingsByProfile}: Columns,
  row: number,
): readonly number[] {
  let listings: readonly number[] | undefined;
  for (let at = start(row), end = start(row + 1); at < end; at++) {
    const own = listingsByProfile.at(locationProfiles.at(at));
    listings ??= own;
    if (own === listings) continue;
    for (const category of own) {
      if (!listings.includes(category)) listings = listings.concat(category);
    }
  }
  return listings ?? [];
}

export function assemble(columns: Columns): Assembled {
  const {chunksByRow, chunksByPhrase, chunkTexts} = columns;
  const {length, start, values} = chunksByRow;
  return {
    nameOf: remembered(length, row => {
      let name = '';
      for (let at = start(row), end = start(row + 1); at < end; at++) {
        name += ' ' + chunkTexts.at(values.at(at));
      }
      return name.slice(1);
    }),
    nameWords: wordTable(columns, chunksByRow, columns.rowsByWord),
    phraseWords: wordTable(columns, chunksByPhrase, columns.phrasesByWord),
    listingsOf: remembered(length, row => listingsOf(columns, row)),
  };
}
