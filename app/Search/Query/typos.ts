import {countUsers} from '../Find/candidates';
import type {SearchIndex} from '../Format/layout';
import {visitSimilarWords, visitWordsBeside} from './nearWords';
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

/** In letters. A shorter word is one slip away from very many others. */
const LONG = 4;
/** In names. Beside a commoner word, looking up similar words is quicker. */
const RARE = 20;
const MOST_WHOLE_WORDS = 8;
const MOST_BEGUN_WORDS = 3;

/** Collects the indexed words that are one slip from a typed one. */
class Suggestions {
  private readonly seen: Uint8Array;
  private readonly found: {word: string; cost: number}[] = [];

  constructor(
    private readonly index: SearchIndex,
    private readonly typed: string,
    private readonly mayGoOn: boolean,
  ) {
    this.seen = new Uint8Array(index.words.length);
  }

  readonly consider = (position: number): void => {
    if (this.seen[position]) return;
    this.seen[position] = 1;
    const word = this.index.words.at(position);
    const slip = slipBetween(this.typed, word, this.mayGoOn);
    if (slip === Slip.none || word === this.typed) return;
    const inWhole = slipBetween(this.typed, word, false);
    const cost = inWhole === Slip.none ? Slip.none + slip : inWhole;
    this.found.push({word, cost});
  };

  isEmpty(): boolean {
    return this.found.length === 0;
  }

  /** Likelier slips first. Words only begun follow, if no whole one is likely. */
  best(): string[] {
    this.found.sort((a, b) => a.cost - b.cost || (a.word < b.word ? -1 : 1));
    const isPlain =
      this.typed.length > LONG && this.found[0]?.cost === Slip.likely;
    const mostBegun = isPlain ? 0 : MOST_BEGUN_WORDS;
    return this.found
      .filter(
        ({cost}, at) => at < (cost < Slip.none ? MOST_WHOLE_WORDS : mostBegun),
      )
      .map(({word}) => word);
  }
}

/** Looks in the names that have the query's other words, then everywhere. */
function suggest(
  index: SearchIndex,
  typed: Reading,
  suspect: Term,
  suggestions: Suggestions,
): void {
  const {terms, typing} = typed;
  const {letters} = suspect;
  const isLong = letters.length >= LONG;
  const isNarrow = (term: Term): boolean =>
    isLong ? countUsers(index.nameWords, term) <= RARE : isTelling(term);

  for (const context of [terms, typing]) {
    if (!suggestions.isEmpty() || !context.includes(suspect)) break;
    const others = context.filter(term => term !== suspect);
    if (others.length > 1 || others.some(isNarrow)) {
      visitWordsBeside(index, others, suggestions.consider);
    }
  }

  const standsAlone = isLong
    ? terms.length <= 2 || unknownTerms(typed).includes(suspect)
    : terms.length === 1 && letters.length === LONG - 1;
  if (standsAlone && suggestions.isEmpty()) {
    visitSimilarWords(index, letters, suggestions.consider);
  }
}

/** Readings that mend one slip in one word. */
export function readTypos(
  index: SearchIndex,
  typed: Reading,
  mayBeUnfinished: boolean,
): Reading[] {
  const {terms} = typed;
  const unknown = unknownTerms(typed);
  if (unknown.length > 1) return [];
  const shortestBegun = terms.length > 1 ? LONG - 1 : LONG;

  return (unknown.length > 0 ? unknown : terms).flatMap(suspect => {
    const {letters, accents} = suspect;
    if (letters.length === 1) return [];
    const mayGoOn =
      mayBeUnfinished &&
      suspect === terms[terms.length - 1] &&
      letters.length >= shortestBegun;
    const suggestions = new Suggestions(index, letters, mayGoOn);
    suggest(index, typed, suspect, suggestions);
    return suggestions.best().map(word => {
      const mended = asWhole(index, toWord(word, accents));
      return toReading(
        index,
        terms.map(term => (term === suspect ? mended : term)),
        'typo',
      );
    });
  });
}
