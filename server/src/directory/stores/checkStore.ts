import {and, arrayContains, eq, exists, or} from 'drizzle-orm';
import {tenants} from '../../accounts/tables';
import {leases} from '../../leases/tables';
import {isAnyOf} from '../../platform/database/columns';
import type {Transaction} from '../../platform/database/transaction';
import {fieldError} from '../../platform/errors';
import {categories, floors, stores} from '../tables';

type StoreFields = Partial<typeof stores.$inferSelect> & {centerId: string};

/** A tenant may be given a store where it is assigned or has a lease. */
async function tradesIn(
  {db}: Transaction,
  tenantId: string,
  centerId: string,
): Promise<boolean> {
  const leased = db
    .select({id: leases.id})
    .from(leases)
    .where(and(eq(leases.tenantId, tenantId), eq(leases.centerId, centerId)));
  const matches = await db.$count(
    tenants,
    and(
      eq(tenants.id, tenantId),
      or(arrayContains(tenants.centerIds, [centerId]), exists(leased)),
    ),
  );
  return matches > 0;
}

/** Checks what the given fields name. Those that are absent are left alone. */
export async function checkStore(
  tx: Transaction,
  {centerId, floorId, categoryIds, tenantId, pinX, pinY}: StoreFields,
): Promise<void> {
  if (typeof pinX !== typeof pinY) {
    throw fieldError(
      typeof pinX === 'number' || pinY === undefined ? 'pinY' : 'pinX',
      'required',
    );
  }
  if (
    floorId &&
    !(await tx.db.$count(
      floors,
      and(eq(floors.id, floorId), eq(floors.centerId, centerId)),
    ))
  ) {
    throw fieldError('floorId', 'unknown_record');
  }
  if (
    categoryIds &&
    (await tx.db.$count(categories, isAnyOf(categories.id, categoryIds))) <
      categoryIds.length
  ) {
    throw fieldError('categoryIds', 'unknown_record');
  }
  if (tenantId && !(await tradesIn(tx, tenantId, centerId))) {
    throw fieldError('tenantId', 'unknown_record');
  }
}
