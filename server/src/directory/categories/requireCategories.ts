import type {Context} from '../../platform/context';
import {isAnyOf} from '../../platform/database/columns';
import {fieldError} from '../../platform/errors';
import {categories} from '../tables';

export async function requireCategories(
  {db}: Context,
  categoryIds: readonly string[],
): Promise<void> {
  const known = await db.$count(
    categories,
    isAnyOf(categories.id, categoryIds),
  );
  if (known < categoryIds.length) {
    throw fieldError('categoryIds', 'unknown_record');
  }
}
