import type {WordTable} from '../Format/assemble';
import {NONE} from '../Format/texts';
import type {Term} from '../Query/terms';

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
  for (const {word} of wordsOf(text)) {
    if (word < start || word >= end) continue;
    if (word !== taken) return true;
    taken = NONE;
  }
  return false;
}

/**
 * Visits the names or phrases that have the two rarest terms, for as long as
 * `visit` returns true. With whole terms they come in ascending order, and the
 * visit can begin at `from`.
 */
export function visitCandidates(
  table: WordTable,
  terms: Term[],
  visit: (text: number) => boolean,
  from = 0,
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
    for (const text of table.users.at(word)) {
      if (text < from) continue;
      if (nextRarest && !hasWord(table, text, nextRarest, taken)) continue;
      if (!visit(text)) return;
    }
  }
}
