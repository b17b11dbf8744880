import {and, eq, inArray} from 'drizzle-orm';
import {tenants} from '../../accounts/tables';
import {tenantIdsIn} from '../../accounts/tenants/tenantScope';
import type {Transaction} from '../../platform/database/transaction';
import {fieldError} from '../../platform/errors';
import {requireCategories} from '../categories/requireCategories';
import {floors, stores} from '../tables';

type StoreFields = Partial<typeof stores.$inferSelect> & {centerId: string};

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
  if (categoryIds) await requireCategories(tx, categoryIds);
  if (
    tenantId &&
    !(await tx.db.$count(
      tenants,
      and(
        eq(tenants.id, tenantId),
        inArray(tenants.id, tenantIdsIn(tx, [centerId])),
      ),
    ))
  ) {
    throw fieldError('tenantId', 'unknown_record');
  }
}
