import {eq, sql, type Column, type SQL} from 'drizzle-orm';
import {NIL} from 'uuid';
import type {Context, Viewer} from './context';
import {isAnyOf} from './database/columns';
import {ApiError, found} from './errors';

/** Whose a private record is. Without a tenant it is for management alone. */
export interface Ownership<Id = string> {
  centerId: Id;
  tenantId?: Id | null;
}

/** For a record that is in no center: of management, only executives see it. */
export const NO_CENTER = NIL;

type Scoped = Pick<Viewer, 'role' | 'tenantId' | 'centerIds'>;

type Scope = 'everything' | {by: keyof Ownership; ids: readonly string[]};

/** The one statement of who sees which private records. */
function scopeOf({role, tenantId, centerIds}: Scoped): Scope {
  switch (role) {
    case 'executive':
      return 'everything';
    case 'staff':
      return {by: 'centerId', ids: centerIds};
    case 'tenant':
      return {by: 'tenantId', ids: tenantId ? [tenantId] : []};
    case 'stakeholder':
      return {by: 'centerId', ids: []};
  }
}

/** For a query: `where(inScope(viewer, leases))`. Never undefined. */
export function inScope(viewer: Scoped, table: Ownership<Column>): SQL {
  const scope = scopeOf(viewer);
  if (scope === 'everything') return sql`true`;
  const column = table[scope.by];
  if (!column || scope.ids.length === 0) return sql`false`;
  // Only equality lets PostgreSQL read a page in index order.
  return scope.ids.length === 1
    ? eq(column, scope.ids[0])
    : isAnyOf(column, scope.ids);
}

export function canSee(viewer: Scoped, record: Ownership): boolean {
  const scope = scopeOf(viewer);
  return (
    scope === 'everything' || scope.ids.some(id => id === record[scope.by])
  );
}

export function requireScope(viewer: Scoped, record: Ownership): void {
  if (!canSee(viewer, record)) throw new ApiError('not_found');
}

/** The first row, if the caller may see it. The operator's systems see all. */
export function foundInScope<Row extends Ownership>(
  {viewer}: Context,
  rows: readonly Row[],
): Row {
  const row = found(rows);
  if (viewer) requireScope(viewer, row);
  return row;
}

/** For use cases that only tenants may call. */
export function ownTenantId({tenantId}: Scoped): string {
  if (!tenantId) throw new ApiError('forbidden');
  return tenantId;
}
