import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import {centerEndpoints} from '@sanh/common/directory/editingEndpoints';
import type {Center} from '@sanh/common/directory/models';
import {eq} from 'drizzle-orm';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {requirePrintable} from '../../platform/printable';
import {editDirectory} from '../editDirectory';
import {publish} from '../publish';
import {asTaken} from '../refusals';
import {centers} from '../tables';
import {getCenter} from './readCenters';
import {requireOwnCenter} from './requireOwnCenter';

export function updateCenter(
  ctx: UserContext,
  {id, ...fields}: CheckedInputOf<typeof centerEndpoints.update>,
): Promise<Center> {
  return editDirectory(ctx, async tx => {
    await requireOwnCenter(tx, id);
    requirePrintable({name: fields.name, address: fields.address});
    await tx.db
      .update(centers)
      .set({...fields, updatedAt: tx.clock.now()})
      .where(eq(centers.id, id))
      .catch(asTaken('centers_code_unique', 'code'));
    await audit(tx, 'center.updated', id, {fields: Object.keys(fields)});
    await publish(tx, 'center', [{id}]);
    return getCenter(tx, {id});
  });
}
