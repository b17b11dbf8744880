import {getTableColumns, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgTable} from 'drizzle-orm/pg-core';
import type {Transaction} from '../../../platform/database/transaction';
import type {categories, centers, floors, stores, units} from '../../tables';

type Table =
  | typeof categories
  | typeof centers
  | typeof floors
  | typeof stores
  | typeof units;

/**
 * Inserts whole rows, replacing those with the same id. They travel as one JSON
 * parameter, since building a parameter for each cell costs more than the write.
 */
export async function saveRows<Into extends Table>(
  {db}: Transaction,
  table: Into,
  rows: Into['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns<PgTable>(table));
  const names = columns.map(([key]) => sql.identifier(toSnakeCase(key)));
  const given = columns.map(
    ([key, column]) =>
      sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const onConflict =
    'id' in table
      ? sql`(id) do update set ${names} = ${names.map(name => sql`excluded.${name}`)}`
      : sql`do nothing`;

  await db.execute(sql`
    insert into ${table} ${names}
    select * from json_to_recordset(${JSON.stringify(rows)}) as given ${given}
    on conflict ${onConflict}
  `);
}
