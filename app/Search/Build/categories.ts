import type {Category} from '@sanh/common/directory/models';
import type {Steps} from './steps';
import type {Chunk, Vocabulary} from './vocabulary';

interface Phrase {
  chunks: Chunk[];
  category: number;
}

/** By category: its own position, then its parent's, and so on up. */
export function lineagesOf(categories: Category[]): number[][] {
  const positions = new Map(categories.map(({id}, at) => [id, at]));
  return categories.map((_, category) => {
    const lineage: number[] = [];
    let next: number | undefined = category;
    while (next !== undefined && !lineage.includes(next)) {
      lineage.push(next);
      next = positions.get(categories[next]?.parentId ?? '');
    }
    return lineage;
  });
}

/** From the shortest, which is the closest to any query that it holds. */
export function* readPhrases(
  categories: Category[],
  vocabulary: Vocabulary,
): Steps<Phrase[]> {
  const names = categories.map(({nameVi, nameEn}) => [nameVi, nameEn]);
  const keywords = categories.map(({keywordsVi, keywordsEn}) =>
    keywordsVi.concat(keywordsEn),
  );
  const byLength: Phrase[][] = [];
  function add(texts: string[], category: number): void {
    texts.forEach(text => {
      const chunks = vocabulary.read(text);
      let wordCount = 0;
      for (const {words} of chunks) wordCount += words.length;
      (byLength[wordCount] ??= []).push({category, chunks});
    });
  }
  names.forEach(add);
  for (let category = 0; category < keywords.length; category++) {
    add(keywords[category] ?? [], category);
    yield;
  }
  return byLength.flat();
}
