import {eq} from 'drizzle-orm';
import type {UserContext} from '../../platform/context';
import {found} from '../../platform/errors';
import {requireScope} from '../../platform/scope';
import {centers} from '../tables';

export async function requireOwnCenter(
  {db, viewer}: UserContext,
  id: string,
): Promise<void> {
  requireScope(viewer, {centerId: id});
  found(
    await db.select({id: centers.id}).from(centers).where(eq(centers.id, id)),
  );
}
