import {alphabetKey} from '@sanh/common/rules/vietnamese';
import type {IndexData} from '../Format/layout';
import {joinLetters, splitWords} from '../Query/words';
import {groupPositions, pick} from './grouping';
import {registry} from './registry';
import {forEach, type Steps} from './steps';

/** What lies between two spaces of a name or phrase: most often, one word. */
interface Chunk {
  words: {serial: number; accents: number}[];
  letters: string;
  alphabetKey: string;
}

export interface SplitText {
  chunks: Chunk[];
  wordCount: number;
}

export interface Vocabulary {
  words: {key: string; serial: number}[];
  /** Splits a text, and adds the words that are new. */
  read: (text: string) => SplitText;
}

export function createVocabulary(): Vocabulary {
  const known = registry((key, serial) => ({key, serial}));
  // Names repeat the same few syllables, so each is taken apart only once.
  const seen = registry((text): Chunk => {
    const words = splitWords(text);
    return {
      words: words.map(({key, accents}) => ({
        serial: known.get(key).serial,
        accents,
      })),
      letters: joinLetters(words),
      alphabetKey: alphabetKey(text),
    };
  });

  function read(text: string): SplitText {
    const chunks = text.split(' ').map(seen.get);
    let wordCount = 0;
    for (const chunk of chunks) wordCount += chunk.words.length;
    return {chunks, wordCount};
  }

  return {words: known.made, read};
}

export function* buildWordTable(
  texts: SplitText[],
  wordPlaces: Int32Array,
): Steps<IndexData['nameWords']> {
  const total = texts.reduce((sum, text) => sum + text.wordCount, 0);
  const starts = new Int32Array(texts.length + 1);
  const words = new Int32Array(total);
  const accents = new Int32Array(total);
  const owners = new Int32Array(total);
  let next = 0;
  yield* forEach(texts, ({chunks}, owner) => {
    for (const chunk of chunks) {
      for (const word of chunk.words) {
        words[next] = wordPlaces[word.serial] ?? 0;
        accents[next] = word.accents;
        owners[next++] = owner;
      }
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
