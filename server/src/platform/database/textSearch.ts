import {sql, type Column, type SQL} from 'drizzle-orm';

/** Ignores case and diacritics, and takes `%` and `_` as plain characters. */
export function containsText(column: Column, text: string): SQL {
  return sql`strpos(lower(unaccent(${column})), (select lower(unaccent(${text})))) > 0`;
}
