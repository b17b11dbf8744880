import {fold} from '@sanh/common/rules/vietnamese';

/** For narrowing a short list: in any order, ignoring case and diacritics. */
export function hasEveryWord(text: string, search: string): boolean {
  const folded = fold(text);
  return fold(search)
    .split(/\s+/)
    .every(word => folded.includes(word));
}
