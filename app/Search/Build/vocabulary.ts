import {splitWords} from '../Query/words';
import {registry} from './postings';

export interface WordEntry {
  key: string;
  /** Its place among the sorted words, once all are known. */
  position: number;
  firstIn: number[];
  laterIn: number[];
  categories: number[];
  categoryAccents: number[];
}

/** A word as one name or keyword spells it. */
export interface Spelling {
  entry: WordEntry;
  letters: string;
  accents: number;
}

export interface Vocabulary {
  entries: WordEntry[];
  /** Splits a text into words, adding those that are new. */
  read: (text: string) => Spelling[];
}

export function createVocabulary(): Vocabulary {
  const entries = registry<WordEntry>(key => ({
    key,
    position: 0,
    firstIn: [],
    laterIn: [],
    categories: [],
    categoryAccents: [],
  }));
  // Names repeat the same few syllables, so each is taken apart only once.
  const chunks = registry(chunk =>
    splitWords(chunk).map(({key, letters, accents}) => ({
      entry: entries.get(key),
      letters,
      accents,
    })),
  );
  return {
    entries: entries.made,
    read: text => text.split(' ').flatMap(chunks.get),
  };
}
