import {and, like, sql, type Column, type SQL} from 'drizzle-orm';

/** Lower case without diacritics, in a form that a generated column accepts. */
export function folded(text: SQL): SQL {
  return sql`lower(regexp_replace(normalize(translate(${text}, 'ĐđÐð', 'dddd'), nfd), '[\\u0300-\\u036f]', '', 'g'))`;
}

/** A LIKE pattern in which the text stays text. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Whether a folded column holds every word of the query. */
export function hasWords(column: Column, query = ''): SQL | undefined {
  return and(
    ...(query.match(/\S+/g) ?? []).map(word =>
      like(column, folded(sql`${containing(word)}`)),
    ),
  );
}
