import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import {storeEndpoints} from '@sanh/common/directory/editingEndpoints';
import type {Store} from '@sanh/common/directory/models';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {newId} from '../../platform/database/columns';
import {requireOwnCenter} from '../centers/requireOwnCenter';
import {editDirectory} from '../editDirectory';
import {publish} from '../publish';
import {asTaken} from '../refusals';
import {stores} from '../tables';
import {ensureUnit} from '../units/ensureUnit';
import {checkStore} from './checkStore';
import {getStore} from './readStores';

export function createStore(
  ctx: UserContext,
  input: CheckedInputOf<typeof storeEndpoints.create>,
): Promise<Store> {
  return editDirectory(ctx, async tx => {
    await requireOwnCenter(tx, input.centerId);
    await checkStore(tx, input);
    await ensureUnit(tx, input.centerId, input.unitCode);

    const id = newId();
    await tx.db
      .insert(stores)
      .values({...input, id})
      .catch(asTaken('stores_unit', 'unitCode'));
    await audit(tx, 'store.created', id);
    await publish(tx, 'store', [{id}]);
    return getStore(tx, {id});
  });
}
