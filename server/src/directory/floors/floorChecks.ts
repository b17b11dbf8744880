import {MAX_FLOORS} from '@sanh/common/directory/inputs';
import type {Floor} from '@sanh/common/directory/models';
import {and, eq, ne} from 'drizzle-orm';
import type {UserContext} from '../../platform/context';
import {fieldError, found} from '../../platform/errors';
import {inScope} from '../../platform/scope';
import {floors} from '../tables';
import {floorKey} from './floorKey';

export async function ownFloor(
  {db, viewer}: UserContext,
  id: string,
): Promise<typeof floors.$inferSelect> {
  return found(
    await db
      .select()
      .from(floors)
      .where(and(eq(floors.id, id), inScope(viewer, floors))),
  );
}

export async function requireRoomForFloor(
  {db}: UserContext,
  {id, centerId, label}: Pick<Floor, 'id' | 'centerId' | 'label'>,
): Promise<void> {
  const others = await db
    .select({label: floors.label})
    .from(floors)
    .where(and(eq(floors.centerId, centerId), ne(floors.id, id)));
  if (others.some(other => floorKey(other.label) === floorKey(label))) {
    throw fieldError('label', 'taken');
  }
  if (others.length >= MAX_FLOORS) {
    throw fieldError('label', 'too_many', MAX_FLOORS);
  }
}
