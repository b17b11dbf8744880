import type {IndexData} from '../Format/layout';
import {splitWords} from '../Query/words';
import {groupPositions, pick} from './grouping';
import {registry} from './registry';
import {forEach, type Steps} from './steps';

/** A word as one name or phrase spells it. */
export interface Spelling {
  serial: number;
  letters: string;
  accents: number;
}

export interface Vocabulary {
  words: {key: string; serial: number}[];
  /** Splits a text into words, adding those that are new. */
  read: (text: string) => Spelling[];
}

export function createVocabulary(): Vocabulary {
  const words = registry((key, serial) => ({key, serial}));
  // Names repeat the same few syllables, so each is taken apart only once.
  const chunks = registry(chunk =>
    splitWords(chunk).map(({key, letters, accents}) => ({
      serial: words.get(key).serial,
      letters,
      accents,
    })),
  );
  return {words: words.made, read: text => text.split(' ').flatMap(chunks.get)};
}

export function* buildWordTable(
  texts: {spellings: Spelling[]}[],
  wordPlaces: Int32Array,
): Steps<IndexData['nameWords']> {
  const total = texts.reduce((sum, text) => sum + text.spellings.length, 0);
  const starts = new Int32Array(texts.length + 1);
  const words = new Int32Array(total);
  const accents = new Int32Array(total);
  const owners = new Int32Array(total);
  let next = 0;
  yield* forEach(texts, ({spellings}, owner) => {
    for (let place = 0; place < spellings.length; place++, next++) {
      const spelling = spellings[place];
      if (!spelling) continue;
      words[next] = wordPlaces[spelling.serial] ?? 0;
      accents[next] = spelling.accents;
      owners[next] = owner;
    }
    starts[owner + 1] = next;
  });
  const uses = yield* groupPositions(words, wordPlaces.length);
  return {
    words: {starts, values: words},
    accents,
    users: {starts: uses.starts, values: yield* pick(owners, uses.positions)},
  };
}
