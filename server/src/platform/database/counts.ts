import {COUNT_LIMIT} from '@sanh/common/rules/limits';
import {and, sql, type SQL, type Table} from 'drizzle-orm';
import {found} from '../errors';
import type {Database} from './connection';

/** A badge shows "99+", so counting stops there however many rows match. */
export function limitedCount(
  table: Table,
  ...conditions: [SQL, ...SQL[]]
): SQL<number> {
  return sql`(select count(*) from (select from ${table} where ${and(...conditions)} limit ${COUNT_LIMIT}) as counted)`.mapWith(
    Number,
  );
}

/** Reads several figures in one query. */
export async function readFigures<Name extends string>(
  db: Database,
  figures: Record<Name, SQL<number>>,
): Promise<Record<Name, number>> {
  const fields: Record<string, SQL<number>> = figures;
  return found(
    await db.select(fields).from(sql`(select) as one_row`),
  ) as Record<Name, number>;
}
