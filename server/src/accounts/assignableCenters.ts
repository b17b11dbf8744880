import {and} from 'drizzle-orm';
import {centers} from '../directory/tables';
import type {UserContext} from '../platform/context';
import {isAnyOf} from '../platform/database/columns';
import {fieldError} from '../platform/errors';
import {inScope} from '../platform/scope';

/** Staff name only their own centers, and at least one, or they would lose the record. */
export async function requireAssignable(
  {db, viewer}: UserContext,
  centerIds: readonly string[],
): Promise<void> {
  if (viewer.role !== 'executive' && centerIds.length === 0) {
    throw fieldError('centerIds', 'required');
  }

  const known = await db.$count(
    centers,
    and(
      isAnyOf(centers.id, centerIds),
      inScope(viewer, {centerId: centers.id}),
    ),
  );
  if (known < centerIds.length) throw fieldError('centerIds', 'unknown_record');
}
