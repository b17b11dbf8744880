import {forEachRowWith, rankName} from '../Find/nameWords';
import {NO_MATCH} from '../Find/ranks';
import type {SearchIndex} from '../Format/layout';
import {listAt} from '../Format/lists';
import {NONE, startingWith} from '../Format/texts';
import {
  isKnown,
  lookUp,
  rarest,
  toReading,
  type Reading,
  type Term,
} from './terms';
import {toWord} from './words';

/** In letters. Shorter words are one slip away from too many others. */
const SHORTEST_ALONE = 3;
const SHORTEST_UNFINISHED = 4;
const MOST_READINGS = 12;

/** One letter wrong, missing, extra or swapped, in `word` or its beginning. */
function isOneSlipFrom(
  typed: string,
  word: string,
  unfinished: boolean,
): boolean {
  const extra = typed.length - word.length;
  if (extra > 1 || (extra < -1 && !unfinished)) return false;
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  return (
    restAgrees(typed, at + 1, word, at + 1, unfinished) ||
    restAgrees(typed, at, word, at + 1, unfinished) ||
    restAgrees(typed, at + 1, word, at, unfinished) ||
    (typed[at] === word[at + 1] &&
      typed[at + 1] === word[at] &&
      restAgrees(typed, at + 2, word, at + 2, unfinished))
  );
}

function restAgrees(
  typed: string,
  from: number,
  word: string,
  at: number,
  unfinished: boolean,
): boolean {
  const spare = word.length - at - (typed.length - from);
  if (spare < 0 || (spare > 0 && !unfinished)) return false;
  while (from < typed.length) {
    if (typed[from++] !== word[at++]) return false;
  }
  return true;
}

/** One slip leaves a half of the word intact, or swaps across the middle. */
function wordsSharingHalf({words}: SearchIndex, typed: string): number[] {
  const middle = (typed.length - 1) >> 1;
  const head = typed.slice(0, middle);
  const tail = typed.slice(middle);
  const swapped =
    head.slice(0, -1) + tail.charAt(0) + head.slice(-1) + tail.slice(1);
  const found: number[] = [];
  for (const beginning of [head, swapped]) {
    const {start, end} = startingWith(words, beginning);
    for (let word = start; word < end; word++) found.push(word);
  }
  let word = words.nextWith(tail, 0);
  for (; word !== NONE; word = words.nextWith(tail, word + 1)) found.push(word);
  return found;
}

/** The words of the names that have all the other terms. */
function wordsBeside(index: SearchIndex, others: Term[]): number[] {
  const found: number[] = [];
  if (others.length === 0) return found;
  const reading = toReading(others);
  forEachRowWith(index, rarest(others), row => {
    if (rankName(index, row, reading) === NO_MATCH) return;
    found.push(...listAt(index.wordsByRow, row));
  });
  return found;
}

/** Readings that mend one slip in one word. */
export function readTypos(index: SearchIndex, {terms}: Reading): Reading[] {
  const unknown = terms.filter(term => !isKnown(term));
  if (unknown.length > 1) return [];

  return (unknown.length > 0 ? unknown : terms).flatMap(suspect => {
    const typed = suspect.letters;
    const unfinished =
      suspect === terms[terms.length - 1] &&
      typed.length >= SHORTEST_UNFINISHED;
    const near = (words: number[]): string[] =>
      words
        .map(index.words.at)
        .filter(word => isOneSlipFrom(typed, word, unfinished));

    const others = terms.filter(term => term !== suspect);
    let meant = typed.length > 1 ? near(wordsBeside(index, others)) : [];
    if (
      meant.length === 0 &&
      unknown.length > 0 &&
      typed.length >= SHORTEST_ALONE
    ) {
      meant = near(wordsSharingHalf(index, typed));
    }
    return Array.from(new Set(meant))
      .sort((a, b) => a.length - b.length || (a < b ? -1 : 1))
      .slice(0, MOST_READINGS)
      .map(word => {
        const mended = lookUp(index, toWord(word, suspect.accents));
        return toReading(
          terms.map(term => (term === suspect ? mended : term)),
          'typo',
        );
      });
  });
}
