import {eq} from 'drizzle-orm';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {touchCenters} from '../centers/touchCenters';
import {editDirectory} from '../editDirectory';
import {asInUse} from '../refusals';
import {floors} from '../tables';
import {ownFloor} from './floorChecks';
import {discardPlans} from './plans';

export function removeFloor(
  ctx: UserContext,
  {id}: {id: string},
): Promise<void> {
  return editDirectory(ctx, async tx => {
    const row = await ownFloor(tx, id);
    await tx.db
      .delete(floors)
      .where(eq(floors.id, id))
      .catch(asInUse('floor_in_use'));
    await discardPlans(tx, [row]);
    await audit(tx, 'floor.removed', id, {
      centerId: row.centerId,
      label: row.label,
    });
    await touchCenters(tx, [row.centerId]);
  });
}
