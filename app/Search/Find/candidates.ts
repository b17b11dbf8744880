import type {WordTable} from '../Format/assemble';
import {NONE} from '../Format/texts';
import type {Span} from '../models';
import type {Term} from '../Query/terms';

const NOWHERE: Span = {start: 0, end: 0};

/** How many names or phrases have a word that the term stands for. */
export function countUsers({users}: WordTable, {start, end}: Term): number {
  return start < end ? users.start(end) - users.start(start) : 0;
}

/** Whether a text has the term, apart from one use of a word that is taken. */
function hasWord(
  {wordsOf}: WordTable,
  text: number,
  {start, end}: Term,
  taken: number,
): boolean {
  const words = wordsOf(text);
  for (let at = 0, {length} = words; at < length; at++) {
    const word = words[at]?.word ?? NONE;
    if (word < start || word >= end) continue;
    if (word !== taken) return true;
    taken = NONE;
  }
  return false;
}

/**
 * Visits the names or phrases that have the two rarest terms, for as long as
 * `visit` returns true. With whole terms they come in ascending order.
 */
export function visitCandidates(
  table: WordTable,
  terms: Term[],
  visit: (text: number) => boolean,
  skipped = NOWHERE,
): void {
  let rarest: Term | undefined;
  let nextRarest: Term | undefined;
  let fewest = Infinity;
  let nextFewest = Infinity;
  for (const term of terms) {
    const count = countUsers(table, term);
    if (count === 0) return;
    if (count < fewest) {
      nextRarest = rarest;
      nextFewest = fewest;
      rarest = term;
      fewest = count;
    } else if (count < nextFewest) {
      nextRarest = term;
      nextFewest = count;
    }
  }
  if (!rarest) return;

  const taken = rarest.isWhole ? rarest.start : NONE;
  for (let word = rarest.start; word < rarest.end; word++) {
    const texts = table.users.at(word);
    for (let at = 0, {length} = texts; at < length; at++) {
      const text = texts[at] ?? 0;
      if (text < skipped.end && text >= skipped.start) continue;
      if (nextRarest && !hasWord(table, text, nextRarest, taken)) continue;
      if (!visit(text)) return;
    }
  }
}
