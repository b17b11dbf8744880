import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import {categoryEndpoints} from '@sanh/common/directory/editingEndpoints';
import type {Category} from '@sanh/common/directory/models';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {newId} from '../../platform/database/columns';
import {found} from '../../platform/errors';
import {editDirectory} from '../editDirectory';
import {publish} from '../publish';
import {asTaken} from '../refusals';
import {categories} from '../tables';
import {checkParent} from './checkParent';

export function createCategory(
  ctx: UserContext,
  input: CheckedInputOf<typeof categoryEndpoints.create>,
): Promise<Category> {
  return editDirectory(ctx, async tx => {
    const id = newId();
    await checkParent(tx, id, input.parentId);
    const rows = await tx.db
      .insert(categories)
      .values({...input, id})
      .returning()
      .catch(asTaken('categories_code_unique', 'code'));
    await audit(tx, 'category.created', id);
    await publish(tx, 'category', rows);
    return found(rows);
  });
}
