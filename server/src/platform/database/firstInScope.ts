import {sql, type Column, type SQL, type Table} from 'drizzle-orm';
import type {Viewer} from '../context';
import {inScope, type Ownership} from '../scope';
import type {Window} from './paging';

/**
 * The condition for a query that wants the viewer's rows in a window.
 * No index holds several centers' rows in one order, so for staff who manage
 * several it narrows the query to the first rows of each.
 */
export function firstInScope(
  viewer: Viewer,
  table: Table & Ownership<Column> & {id: Column},
  {after, order, limit}: Window,
): SQL {
  const scope = inScope(viewer, table);
  const spansCenters = viewer.role === 'staff' && viewer.centerIds.length > 1;
  if (!spansCenters || order.length === 0) return sql`${scope} and ${after}`;

  return sql`${scope} and ${table.id} = any(array(
    select early.id
    from unnest(${sql.param(viewer.centerIds)}::uuid[]) as managed (id),
    lateral (
      select ${table.id} from ${table}
      where ${table.centerId} = managed.id and ${after}
      order by ${sql.join(order, sql`, `)} limit ${limit}
    ) as early
  ))`;
}
