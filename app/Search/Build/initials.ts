import {alphabetKey} from '@sanh/common/rules/vietnamese';
import type {FlatLists} from '../Format/lists';
import {flattenGaps, grow, type Growing} from './lists';
import {registry} from './registry';
import {sortByKey} from './sortByKey';
import {forEach, type Steps} from './steps';
import type {Row} from './stores';

/** The sorted rows, listed under the first letters of their names. */
export function* listByInitial(rows: Row[]): Steps<FlatLists> {
  const initials = registry((key): Growing & {key: string} => ({
    gaps: [],
    last: 0,
    key,
  }));
  const byCharacter = registry(character =>
    initials.get(alphabetKey(character).charAt(0)),
  );
  yield* forEach(rows, ({name}, row) =>
    grow(byCharacter.get(name[0] ?? ''), row),
  );
  return flattenGaps(yield* sortByKey(initials.made));
}
