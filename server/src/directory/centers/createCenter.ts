import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import {centerEndpoints} from '@sanh/common/directory/editingEndpoints';
import type {Center} from '@sanh/common/directory/models';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {newId} from '../../platform/database/columns';
import {requirePrintable} from '../../platform/printable';
import {editDirectory} from '../editDirectory';
import {publish} from '../publish';
import {asTaken} from '../refusals';
import {centers} from '../tables';
import {adoptCenters} from './adoptCenters';
import {getCenter} from './readCenters';

export function createCenter(
  ctx: UserContext,
  input: CheckedInputOf<typeof centerEndpoints.create>,
): Promise<Center> {
  return editDirectory(ctx, async tx => {
    requirePrintable({name: input.name, address: input.address});
    const id = newId();
    await tx.db
      .insert(centers)
      .values({...input, id, updatedAt: tx.clock.now()})
      .catch(asTaken('centers_code_unique', 'code'));
    await adoptCenters(tx, [id]);
    await audit(tx, 'center.created', id);
    await publish(tx, 'center', [{id}]);
    return getCenter(tx, {id});
  });
}
