import type {FlatLists} from '../Format/lists';
import {splitWords} from '../Query/words';
import {allot, append, type Owner} from './lists';
import {registry} from './registry';
import {inBatches, type Steps} from './steps';

export interface IndexedWord extends Owner {
  key: string;
  /** Its number, once the words are sorted. */
  place: number;
}

/** What lies between two spaces of a name or phrase: most often, one word. */
export interface Chunk {
  serial: number;
  text: string;
  words: IndexedWord[];
  letters: string;
}

export interface Vocabulary {
  words: IndexedWord[];
  chunks: Chunk[];
  /** Of each word of each chunk, in order. */
  accents: number[];
  /** Splits a text, and adds the chunks and words that are new. */
  read: (text: string) => Chunk[];
}

export function createVocabulary(): Vocabulary {
  const accents: number[] = [];
  const known = registry(key => ({key, place: 0, next: 0, last: 0}));
  // Names repeat the same few syllables, so each is taken apart only once.
  const seen = registry((text, serial): Chunk => {
    let words: IndexedWord[] | undefined;
    let letters = '';
    for (const word of splitWords(text)) {
      const indexed = known.get(word.key);
      words = words ? [...words, indexed] : [indexed];
      accents[accents.length] = word.accents;
      letters += word.letters;
    }
    return {serial, text, words: words ?? [], letters};
  });
  return {
    words: known.made,
    chunks: seen.made,
    accents,
    read: text => text.split(' ').map(seen.get),
  };
}

export function* listChunkWords({
  chunks,
  accents,
}: Vocabulary): Steps<FlatLists> {
  const starts = new Int32Array(chunks.length + 1);
  const values = new Int32Array(accents.length);
  let next = 0;
  yield* inBatches(chunks, batch => {
    for (const {serial, words} of batch) {
      for (const word of words) values[next++] = word.place;
      starts[serial + 1] = next;
    }
  });
  return {starts, values};
}

/** Each text's chunks, and each of the sorted words' texts. */
export function* buildWordTable(
  texts: {chunks: Chunk[]}[],
  words: IndexedWord[],
): Steps<{chunks: FlatLists; users: FlatLists}> {
  for (const word of words) word.next = word.last = 0;
  let total = 0;
  yield* inBatches(texts, batch => {
    for (const {chunks} of batch) {
      total += chunks.length;
      for (const chunk of chunks) for (const word of chunk.words) word.next++;
    }
  });

  const users = allot(words);
  const starts = new Int32Array(texts.length + 1);
  const values = new Int32Array(total);
  let text = 0;
  let next = 0;
  yield* inBatches(texts, batch => {
    for (const {chunks} of batch) {
      for (const chunk of chunks) {
        values[next++] = chunk.serial;
        for (const word of chunk.words) append(users, word, text);
      }
      starts[++text] = next;
    }
  });
  return {chunks: {starts, values}, users};
}
