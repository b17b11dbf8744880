import {arrayContains, eq, sql} from 'drizzle-orm';
import {brands} from '../../brands/tables';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import type {Transaction} from '../../platform/database/transaction';
import {ApiError, found} from '../../platform/errors';
import {editDirectory} from '../editDirectory';
import {publish} from '../publish';
import {asInUse} from '../refusals';
import {categories, stores} from '../tables';

async function isListedUnder({db}: Transaction, id: string): Promise<boolean> {
  const naming = JSON.stringify({categoryIds: [id]});
  const uses =
    (await db.$count(stores, arrayContains(stores.categoryIds, [id]))) +
    (await db.$count(
      brands,
      sql`${brands.approved} @> ${naming} or ${brands.proposed} @> ${naming}`,
    ));
  return uses > 0;
}

export function removeCategory(
  ctx: UserContext,
  {id}: {id: string},
): Promise<void> {
  return editDirectory(ctx, async tx => {
    const {code} = found(
      await tx.db
        .delete(categories)
        .where(eq(categories.id, id))
        .returning()
        .catch(asInUse('category_in_use')),
    );
    if (await isListedUnder(tx, id)) throw new ApiError('category_in_use');
    await audit(tx, 'category.removed', id, {code});
    await publish(tx, 'category', [{id}]);
  });
}
