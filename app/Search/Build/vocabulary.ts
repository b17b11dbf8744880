import type {FlatLists} from '../Format/lists';
import {joinLetters, splitWords, type Word} from '../Query/words';
import {allot, append, type Owner} from './lists';
import {registry} from './registry';
import {forEach, type Steps} from './steps';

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
  function enter(word: Word): IndexedWord {
    accents[accents.length] = word.accents;
    return known.get(word.key);
  }
  // Names repeat the same few syllables, so each is taken apart only once.
  const seen = registry((text, serial): Chunk => {
    const words = splitWords(text);
    const only = words.length === 1 && words[0];
    return only
      ? {serial, text, words: [enter(only)], letters: only.letters}
      : {serial, text, words: words.map(enter), letters: joinLetters(words)};
  });
  return {
    words: known.made,
    chunks: seen.made,
    accents,
    read: text => text.split(' ').map(seen.get),
  };
}

function forEachWord({words}: Chunk, visit: (word: IndexedWord) => void): void {
  for (let at = 0, {length} = words; at < length; at++) {
    const word = words[at];
    if (word) visit(word);
  }
}

export function* listChunkWords({
  chunks,
  accents,
}: Vocabulary): Steps<FlatLists> {
  const starts = new Int32Array(chunks.length + 1);
  const values = new Int32Array(accents.length);
  let next = 0;
  const note = (word: IndexedWord): number => (values[next++] = word.place);
  yield* forEach(chunks, chunk => {
    forEachWord(chunk, note);
    starts[chunk.serial + 1] = next;
  });
  return {starts, values};
}

/** Each text's chunks, and each of the sorted words' texts. */
export function* buildWordTable(
  texts: {chunks: Chunk[]}[],
  words: IndexedWord[],
): Steps<{chunks: FlatLists; users: FlatLists}> {
  for (const word of words) word.next = word.last = 0;
  const starts = new Int32Array(texts.length + 1);
  const count = (word: IndexedWord): number => word.next++;
  let total = 0;
  yield* forEach(texts, ({chunks}, text) => {
    starts[text + 1] = total += chunks.length;
    for (let at = 0, {length} = chunks; at < length; at++) {
      const chunk = chunks[at];
      if (chunk) forEachWord(chunk, count);
    }
  });

  const users = allot(words);
  const values = new Int32Array(total);
  let user = 0;
  let next = 0;
  const addUser = (word: IndexedWord): void => append(users, word, user);
  yield* forEach(texts, ({chunks}, text) => {
    user = text;
    for (let at = 0, {length} = chunks; at < length; at++) {
      const chunk = chunks[at];
      if (!chunk) continue;
      values[next++] = chunk.serial;
      forEachWord(chunk, addUser);
    }
  });
  return {chunks: {starts, values}, users};
}
