import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import {unitEndpoints} from '@sanh/common/directory/editingEndpoints';
import type {Unit} from '@sanh/common/directory/models';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {fieldError} from '../../platform/errors';
import {announce} from '../../platform/liveEvents';
import {requireOwnCenter} from '../centers/requireOwnCenter';
import {editDirectory} from '../editDirectory';
import {units} from '../tables';

export function createUnit(
  ctx: UserContext,
  {centerId, code}: CheckedInputOf<typeof unitEndpoints.create>,
): Promise<Unit> {
  return editDirectory(ctx, async tx => {
    await requireOwnCenter(tx, centerId);
    const {rowCount} = await tx.db
      .insert(units)
      .values({centerId, code})
      .onConflictDoNothing();
    if (!rowCount) throw fieldError('code', 'taken');
    await audit(tx, 'unit.created', centerId, {code});
    await announce(tx, 'directory', {centerId});
    return {centerId, code, storeId: null};
  });
}
