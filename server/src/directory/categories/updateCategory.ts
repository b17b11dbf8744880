import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import {categoryEndpoints} from '@sanh/common/directory/editingEndpoints';
import type {Category} from '@sanh/common/directory/models';
import {eq} from 'drizzle-orm';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {found} from '../../platform/errors';
import {editDirectory} from '../editDirectory';
import {publish} from '../publish';
import {asTaken} from '../refusals';
import {categories} from '../tables';
import {checkParent} from './checkParent';

export function updateCategory(
  ctx: UserContext,
  input: CheckedInputOf<typeof categoryEndpoints.update>,
): Promise<Category> {
  return editDirectory(ctx, async tx => {
    await checkParent(tx, input.id, input.parentId);
    const row = found(
      await tx.db
        .update(categories)
        .set(input)
        .where(eq(categories.id, input.id))
        .returning()
        .catch(asTaken('categories_code_unique', 'code')),
    );
    await audit(tx, 'category.updated', row.id);
    await publish(tx, 'category', [row]);
    return row;
  });
}
