import {sql, type SQL} from 'drizzle-orm';
import type {Viewer} from '../platform/context';
import {inScope} from '../platform/scope';
import type {invoices, payments} from './tables';

interface Window {
  where: SQL;
  order: SQL[];
  limit: number;
}

/**
 * The condition for a query that wants the viewer's first rows in some order.
 * No index holds several centers' rows in one order, so for staff who manage
 * several it narrows the query to the first rows of each.
 */
export function firstInScope(
  viewer: Viewer,
  table: typeof invoices | typeof payments,
  {where, order, limit}: Window,
): SQL {
  const scope = inScope(viewer, table);
  if (viewer.role !== 'staff' || viewer.centerIds.length < 2) {
    return sql`${scope} and ${where}`;
  }
  return sql`${scope} and ${table.id} = any(array(
    select early.id
    from unnest(${sql.param(viewer.centerIds)}::uuid[]) as managed (id), lateral (
      select ${table.id} from ${table}
      where ${table.centerId} = managed.id and ${where}
      order by ${sql.join(order, sql`, `)} limit ${limit}
    ) as early
  ))`;
}
