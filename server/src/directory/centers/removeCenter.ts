import {arrayContains, eq, sql} from 'drizzle-orm';
import {tenants, users} from '../../accounts/tables';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {requireScope} from '../../platform/scope';
import {editDirectory} from '../editDirectory';
import {discardPlans} from '../floors/plans';
import {publish} from '../publish';
import {asInUse} from '../refusals';
import {centers, floors, stores, units} from '../tables';
import {getCenter} from './readCenters';

export function removeCenter(
  ctx: UserContext,
  {id}: {id: string},
): Promise<void> {
  return editDirectory(ctx, async tx => {
    requireScope(tx.viewer, {centerId: id});
    const {code, name} = await getCenter(tx, {id});

    const removedStores = await tx.db
      .delete(stores)
      .where(eq(stores.centerId, id))
      .returning({id: stores.id});
    const removedFloors = await tx.db
      .delete(floors)
      .where(eq(floors.centerId, id))
      .returning();
    await discardPlans(tx, removedFloors);
    await tx.db
      .delete(units)
      .where(eq(units.centerId, id))
      .catch(asInUse('center_in_use'));
    await tx.db
      .delete(centers)
      .where(eq(centers.id, id))
      .catch(asInUse('center_in_use'));

    for (const assigned of [users, tenants]) {
      await tx.db
        .update(assigned)
        .set({centerIds: sql`array_remove(${assigned.centerIds}, ${id})`})
        .where(arrayContains(assigned.centerIds, [id]));
    }
    await audit(tx, 'center.removed', id, {
      code,
      name,
      stores: removedStores.length,
    });
    await publish(tx, 'store', removedStores);
    await publish(tx, 'center', [{id}]);
  });
}
