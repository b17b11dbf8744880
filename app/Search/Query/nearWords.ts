import {visitCandidates} from '../Find/candidates';
import type {SearchIndex} from '../Format/layout';
import {startingWith} from '../Format/sortedTexts';
import type {Span} from '../models';
import type {Term} from './terms';

// Two ways to list the few indexed words that a mistyped one may stand for.

type Visit = (word: number) => void;

function swap(text: string, at: number): string {
  const pair = text.charAt(at + 1) + text.charAt(at);
  return text.slice(0, at) + pair + text.slice(at + 2);
}

/** Wherever the slip is, the rest of the word is intact and can be looked up. */
export function visitSimilarWords(
  {words}: SearchIndex,
  typed: string,
  visit: Visit,
): void {
  function beginning(text: string): void {
    const {start, end} = startingWith(words, text);
    for (let word = start; word < end; word++) visit(word);
  }
  function holding(piece: string, among?: Span): void {
    words.visitHolding(
      piece,
      word => {
        visit(word);
        return true;
      },
      among,
    );
  }

  // From a slip in the second half back to one in the first letter.
  const middle = (typed.length + 1) >> 1;
  beginning(typed.slice(0, middle));
  beginning(swap(typed, middle - 1));
  holding(typed.slice(middle), startingWith(words, typed.charAt(0)));
  beginning(swap(typed, 0));
  holding(typed.slice(1));
}

/** The words of the names that are likely to have the other terms. */
export function visitWordsBeside(
  {nameWords}: SearchIndex,
  others: Term[],
  visit: Visit,
): void {
  visitCandidates(nameWords, others, row => {
    for (const {word} of nameWords.wordsOf(row)) visit(word);
    return true;
  });
}
