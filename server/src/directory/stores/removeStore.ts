import {and, eq} from 'drizzle-orm';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {found} from '../../platform/errors';
import {inScope} from '../../platform/scope';
import {editDirectory} from '../editDirectory';
import {publish} from '../publish';
import {stores} from '../tables';

export function removeStore(
  ctx: UserContext,
  {id}: {id: string},
): Promise<void> {
  return editDirectory(ctx, async tx => {
    const {centerId, unitCode, name} = found(
      await tx.db
        .delete(stores)
        .where(and(eq(stores.id, id), inScope(tx.viewer, stores)))
        .returning(),
    );
    await audit(tx, 'store.removed', id, {centerId, unitCode, name});
    await publish(tx, 'store', [{id}]);
  });
}
