import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import {unitEndpoints} from '@sanh/common/directory/editingEndpoints';
import {and, eq} from 'drizzle-orm';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {found} from '../../platform/errors';
import {announce} from '../../platform/liveEvents';
import {requireScope} from '../../platform/scope';
import {editDirectory} from '../editDirectory';
import {asInUse} from '../refusals';
import {units} from '../tables';

export function removeUnit(
  ctx: UserContext,
  {centerId, code}: CheckedInputOf<typeof unitEndpoints.remove>,
): Promise<void> {
  return editDirectory(ctx, async tx => {
    requireScope(tx.viewer, {centerId});
    found(
      await tx.db
        .delete(units)
        .where(and(eq(units.centerId, centerId), eq(units.code, code)))
        .returning()
        .catch(asInUse('unit_in_use')),
    );
    await audit(tx, 'unit.removed', centerId, {code});
    await announce(tx, 'directory', {centerId});
  });
}
