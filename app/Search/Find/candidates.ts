import type {WordTable} from '../Format/layout';
import {firstAbove} from '../Format/numbers';
import {NONE} from '../Format/texts';
import type {Term} from '../Query/terms';

/** How many names or phrases have a word that the term stands for. */
export function countUsers({users}: WordTable, {start, end}: Term): number {
  return start < end ? users.start(end) - users.start(start) : 0;
}

/** Whether a text has the term, apart from one use of a word that is taken. */
function hasWord(
  {words}: WordTable,
  text: number,
  {start, end}: Term,
  taken: number,
): boolean {
  const wordAt = words.values.at;
  const last = words.start(text + 1);
  for (let at = words.start(text); at < last; at++) {
    const word = wordAt(at);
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

  const {start, values} = table.users;
  const taken = rarest.isWhole ? rarest.start : NONE;
  const end = start(rarest.end);
  let at = start(rarest.start);
  if (from > 0) at = firstAbove(values, from - 1, at, end);
  for (; at < end; at++) {
    const text = values.at(at);
    if (nextRarest && !hasWord(table, text, nextRarest, taken)) continue;
    if (!visit(text)) return;
  }
}
