import {and, like, sql, type Column, type SQL} from 'drizzle-orm';

/** Lower case without diacritics, in a form that a generated column accepts. */
export function folded(text: SQL): SQL {
  return sql`lower(regexp_replace(normalize(translate(${text}, 'ĐđÐð', 'dddd'), nfd), '[\\u0300-\\u036f]', '', 'g'))`;
}

/** Whether a folded column holds every word of the query. */
export function hasWords(column: Column, query = ''): SQL | undefined {
  return and(
    ...(query.match(/\S+/g) ?? []).map(word => {
      const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
      return like(column, folded(sql`${pattern}`));
    }),
  );
}
