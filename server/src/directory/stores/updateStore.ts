import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import {storeEndpoints} from '@sanh/common/directory/editingEndpoints';
import type {Store} from '@sanh/common/directory/models';
import {and, eq} from 'drizzle-orm';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {found} from '../../platform/errors';
import {inScope} from '../../platform/scope';
import {editDirectory} from '../editDirectory';
import {publish} from '../publish';
import {asTaken} from '../refusals';
import {stores} from '../tables';
import {ensureUnit} from '../units/ensureUnit';
import {checkStore} from './checkStore';
import {getStore} from './readStores';

export function updateStore(
  ctx: UserContext,
  {id, tenantId, ...fields}: CheckedInputOf<typeof storeEndpoints.update>,
): Promise<Store> {
  return editDirectory(ctx, async tx => {
    const {centerId, ...before} = found(
      await tx.db
        .select()
        .from(stores)
        .where(and(eq(stores.id, id), inScope(tx.viewer, stores)))
        .for('update'),
    );
    const changesHands = tenantId !== undefined && tenantId !== before.tenantId;
    // A brand belongs to its tenant, and leaves with it.
    const edit = {
      ...fields,
      centerId,
      ...(changesHands && {tenantId, brandId: null}),
    };
    await checkStore(tx, edit);
    if (edit.unitCode) await ensureUnit(tx, centerId, edit.unitCode);

    await tx.db
      .update(stores)
      .set(edit)
      .where(eq(stores.id, id))
      .catch(asTaken('stores_unit', 'unitCode'));
    await audit(tx, 'store.updated', id, changesHands ? {tenantId} : {});
    await publish(tx, 'store', [{id}]);
    return getStore(tx, {id});
  });
}
