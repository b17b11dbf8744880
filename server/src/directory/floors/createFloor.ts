import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import {floorEndpoints} from '@sanh/common/directory/editingEndpoints';
import type {Floor} from '@sanh/common/directory/models';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {newId} from '../../platform/database/columns';
import {presentFloor} from '../centers/readCenters';
import {requireOwnCenter} from '../centers/requireOwnCenter';
import {touchCenters} from '../centers/touchCenters';
import {editDirectory} from '../editDirectory';
import {floors} from '../tables';
import {requireRoomForFloor} from './floorChecks';
import {attachPlan} from './plans';

export function createFloor(
  ctx: UserContext,
  {
    centerId,
    label,
    planImageUrl = null,
  }: CheckedInputOf<typeof floorEndpoints.create>,
): Promise<Floor> {
  return editDirectory(ctx, async tx => {
    const id = newId();
    await requireOwnCenter(tx, centerId);
    await requireRoomForFloor(tx, {id, centerId, label});

    const row = {
      id,
      centerId,
      label,
      ...(await attachPlan(tx, id, planImageUrl)),
    };
    await tx.db.insert(floors).values(row);
    await audit(tx, 'floor.created', id, {centerId, label});
    await touchCenters(tx, [centerId]);
    return presentFloor(row);
  });
}
