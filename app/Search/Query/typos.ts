import {visitMatches} from '../Find/wordMatches';
import type {SearchIndex} from '../Format/layout';
import {listAt} from '../Format/lists';
import {NONE, startingWith, type Texts} from '../Format/texts';
import {Slip, slipBetween} from './slips';
import {
  asWhole,
  makesSense,
  toReading,
  unfinished,
  type Reading,
  type Term,
} from './terms';
import {toWord} from './words';

/** In letters. Shorter words are one slip away from too many others. */
const SHORTEST_ALONE = 3;
const SHORTEST_UNFINISHED = 4;
const MOST_READINGS = 8;

type Visit = (word: number) => void;

function swap(text: string, at: number): string {
  return (
    text.slice(0, at) +
    text.charAt(at + 1) +
    text.charAt(at) +
    text.slice(at + 2)
  );
}

/** Wherever the slip is, the rest of the word is intact and can be looked up. */
function visitSimilarWords(words: Texts, typed: string, visit: Visit): void {
  function beginning(text: string): void {
    const {start, end} = startingWith(words, text);
    for (let word = start; word < end; word++) visit(word);
  }
  function holding(piece: string, start: number, end: number): void {
    let word = words.nextWith(piece, start);
    for (
      ;
      word !== NONE && word < end;
      word = words.nextWith(piece, word + 1)
    ) {
      visit(word);
    }
  }

  const middle = (typed.length + 1) >> 1;
  const sameInitial = startingWith(words, typed.charAt(0));
  beginning(typed.slice(0, middle));
  beginning(swap(typed, middle - 1));
  holding(typed.slice(middle), sameInitial.start, sameInitial.end);
  beginning(swap(typed, 0));
  holding(typed.slice(1), 0, words.length);
}

/** The words of the names that have all the other terms. */
function visitWordsBeside(
  {nameWords}: SearchIndex,
  others: Term[],
  visit: Visit,
): void {
  visitMatches(nameWords, others, false, row => {
    listAt(nameWords.words, row).forEach(visit);
    return true;
  });
}

/** The words that may have been meant, the likeliest first. */
function wordsMeant(
  index: SearchIndex,
  terms: Term[],
  suspect: Term,
  isUnknown: boolean,
): string[] {
  const typed = suspect.letters;
  const isLast = suspect === terms[terms.length - 1];
  const mayGoOn = isLast && typed.length >= SHORTEST_UNFINISHED;
  const costs = new Map<string, number>();

  function consider(position: number): void {
    const word = index.words.at(position);
    const slip = slipBetween(typed, word, mayGoOn);
    if (slip === Slip.none || word === typed) return;
    const inWhole = slipBetween(typed, word, false);
    costs.set(word, inWhole === Slip.none ? Slip.none + slip : inWhole);
  }

  const others = terms.filter(term => term !== suspect);
  visitWordsBeside(index, others, consider);
  if (!isLast) visitWordsBeside(index, unfinished(index, others), consider);
  if (costs.size === 0 && isUnknown && typed.length >= SHORTEST_ALONE) {
    visitSimilarWords(index.words, typed, consider);
  }
  return Array.from(costs)
    .sort((a, b) => a[1] - b[1] || (a[0] < b[0] ? -1 : 1))
    .slice(0, MOST_READINGS)
    .map(entry => entry[0]);
}

/** Readings that mend one slip in one word. */
export function readTypos(index: SearchIndex, {terms}: Reading): Reading[] {
  const unknown = terms.filter(
    (term, at) => !makesSense(index, term, at === terms.length - 1),
  );
  if (unknown.length > 1) return [];
  return (unknown.length > 0 ? unknown : terms)
    .filter(suspect => suspect.letters.length > 1)
    .flatMap(suspect =>
      wordsMeant(index, terms, suspect, unknown.length > 0).map(word => {
        const mended = asWhole(index, toWord(word, suspect.accents));
        return toReading(
          terms.map(term => (term === suspect ? mended : term)),
          'typo',
        );
      }),
    );
}
