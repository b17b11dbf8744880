import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import {floorEndpoints} from '@sanh/common/directory/editingEndpoints';
import type {Floor} from '@sanh/common/directory/models';
import {eq} from 'drizzle-orm';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {presentFloor} from '../centers/readCenters';
import {touchCenters} from '../centers/touchCenters';
import {editDirectory} from '../editDirectory';
import {floors} from '../tables';
import {ownFloor, requireRoomForFloor} from './floorChecks';
import {attachPlan, discardPlans} from './plans';

export function updateFloor(
  ctx: UserContext,
  {id, label, planImageUrl}: CheckedInputOf<typeof floorEndpoints.update>,
): Promise<Floor> {
  return editDirectory(ctx, async tx => {
    const before = await ownFloor(tx, id);
    const after = {
      ...before,
      label: label ?? before.label,
      ...(planImageUrl !== undefined &&
        (await attachPlan(tx, id, planImageUrl))),
    };
    if (label) await requireRoomForFloor(tx, after);

    await tx.db.update(floors).set(after).where(eq(floors.id, id));
    if (after.planFileId !== before.planFileId) {
      await discardPlans(tx, [before]);
    }
    await audit(tx, 'floor.updated', id, {label: after.label});
    await touchCenters(tx, [after.centerId]);
    return presentFloor(after);
  });
}
