import type {Category} from '@sanh/common/directory/models';
import type {Steps} from './steps';
import type {Spelling, Vocabulary} from './vocabulary';

export interface CategoryEntry {
  id: string;
  names: string;
  keywords: string;
  /** Its own position, then its parent's, and so on up. */
  lineage: number[];
  rows: number[];
}

function noteUse({entry, accents}: Spelling, category: number): void {
  const {categories, categoryAccents} = entry;
  for (let at = categories.length - 1; at >= 0; at--) {
    if (categories[at] !== category) break;
    if (categoryAccents[at] === accents) return;
  }
  categories.push(category);
  categoryAccents.push(accents);
}

export function* readCategories(
  source: readonly Category[],
  vocabulary: Vocabulary,
): Steps<CategoryEntry[]> {
  const categories = source.slice().sort((a, b) => (a.code < b.code ? -1 : 1));
  const positions = new Map(categories.map(({id}, at) => [id, at]));

  function lineageOf(category: number): number[] {
    const lineage: number[] = [];
    let next: number | undefined = category;
    while (next !== undefined && !lineage.includes(next)) {
      lineage.push(next);
      next = positions.get(categories[next]?.parentId ?? '');
    }
    return lineage;
  }

  function foldPhrases(phrases: string[], category: number): string {
    const parts = ['|'];
    phrases.forEach(phrase => {
      vocabulary.read(phrase).forEach(spelling => {
        noteUse(spelling, category);
        parts.push(spelling.entry.key);
      });
      parts.push('|');
    });
    return parts.join(' ');
  }

  const entries: CategoryEntry[] = [];
  for (const {id, nameVi, nameEn, keywordsVi, keywordsEn} of categories) {
    const position = entries.length;
    entries.push({
      id,
      names: foldPhrases([nameVi, nameEn], position),
      keywords: foldPhrases(keywordsVi.concat(keywordsEn), position),
      lineage: lineageOf(position),
      rows: [],
    });
    yield;
  }
  return entries;
}
