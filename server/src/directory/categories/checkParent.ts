import {isWithin, parentsOf} from '@sanh/common/directory/categoryTree';
import type {Transaction} from '../../platform/database/transaction';
import {fieldError} from '../../platform/errors';
import {categories} from '../tables';

/** The parent must exist, and be neither the category nor anything under it. */
export async function checkParent(
  {db}: Transaction,
  id: string,
  parentId: string | null | undefined,
): Promise<void> {
  if (!parentId) return;
  const parentOf = parentsOf(
    await db
      .select({id: categories.id, parentId: categories.parentId})
      .from(categories),
  );
  if (!parentOf.has(parentId)) throw fieldError('parentId', 'unknown_record');
  if (isWithin(parentId, id, parentOf)) throw fieldError('parentId', 'invalid');
}
