import {countUsers, visitCandidates} from '../Find/candidates';
import type {SearchIndex} from '../Format/layout';
import {startingWith, type SortedTexts} from '../Format/sortedTexts';
import {NONE} from '../Format/texts';
import {Slip, slipBetween} from './slips';
import {
  asWhole,
  isTelling,
  toReading,
  unknownTerms,
  type Reading,
  type Term,
} from './terms';
import {toWord} from './words';

/** In letters. Shorter words are one slip away from too many others. */
const SHORTEST_ALONE = 3;
const SHORTEST_UNFINISHED = 4;
const MOST_READINGS = 8;
/** Words that the typed one would only begin are tried up to this many. */
const ENOUGH_READINGS = 3;
/** In names. Beside a commoner word, looking up similar words is quicker. */
const RARE = 20;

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
function visitSimilarWords(
  words: SortedTexts,
  typed: string,
  visit: Visit,
): void {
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

/** The words of the names that are likely to have the other terms. */
function visitWordsBeside(
  {nameWords}: SearchIndex,
  others: Term[],
  visit: Visit,
): void {
  const {start, values} = nameWords.words;
  visitCandidates(nameWords, others, row => {
    for (let at = start(row), end = start(row + 1); at < end; at++) {
      visit(values.at(at));
    }
    return true;
  });
}

/** The words that may have been meant, the likeliest first. */
function wordsMeant(
  index: SearchIndex,
  {terms, typing}: Reading,
  suspect: Term,
  {isUnknown, mayBeUnfinished}: {isUnknown: boolean; mayBeUnfinished: boolean},
): string[] {
  const typed = suspect.letters;
  const isLast = suspect === terms[terms.length - 1];
  const isLong = typed.length >= SHORTEST_UNFINISHED;
  const mayGoOn =
    mayBeUnfinished &&
    isLast &&
    typed.length + terms.length > SHORTEST_UNFINISHED;
  const seen = new Set<number>();
  const found: {word: string; cost: number}[] = [];

  function consider(position: number): void {
    if (seen.has(position)) return;
    seen.add(position);
    const word = index.words.at(position);
    const slip = slipBetween(typed, word, mayGoOn);
    if (slip === Slip.none || word === typed) return;
    const inWhole = slipBetween(typed, word, false);
    found.push({
      word,
      cost: inWhole === Slip.none ? Slip.none + slip : inWhole,
    });
  }

  function lookBeside(all: Term[]): void {
    const others = all.filter(term => term !== suspect);
    const isNarrow = (term: Term): boolean =>
      isLong ? countUsers(index.nameWords, term) <= RARE : isTelling(term);
    if (others.length > 1 || others.some(isNarrow)) {
      visitWordsBeside(index, others, consider);
    }
  }

  lookBeside(terms);
  if (found.length === 0 && !isLast) lookBeside(typing);
  const isWorthSeeking = isLong
    ? isUnknown || terms.length === 2
    : typed.length === SHORTEST_ALONE && terms.length === 1;
  if (found.length === 0 && isWorthSeeking) {
    visitSimilarWords(index.words, typed, consider);
  }
  return found
    .sort((a, b) => a.cost - b.cost || (a.word < b.word ? -1 : 1))
    .filter(
      ({cost}, at) => at < (cost < Slip.none ? MOST_READINGS : ENOUGH_READINGS),
    )
    .map(({word}) => word);
}

/** Readings that mend one slip in one word. */
export function readTypos(
  index: SearchIndex,
  typed: Reading,
  mayBeUnfinished: boolean,
): Reading[] {
  const unknown = unknownTerms(typed);
  if (unknown.length > 1) return [];
  return (unknown.length > 0 ? unknown : typed.terms)
    .filter(suspect => suspect.letters.length > 1)
    .flatMap(suspect =>
      wordsMeant(index, typed, suspect, {
        isUnknown: unknown.length > 0,
        mayBeUnfinished,
      }).map(word => {
        const mended = asWhole(index, toWord(word, suspect.accents));
        const terms = typed.terms.map(term =>
          term === suspect ? mended : term,
        );
        return toReading(index, terms, 'typo');
      }),
    );
}
