import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Page} from '@sanh/common/api/paging';
import {unitEndpoints} from '@sanh/common/directory/editingEndpoints';
import type {Unit} from '@sanh/common/directory/models';
import {and, eq} from 'drizzle-orm';
import type {UserContext} from '../../platform/context';
import {readPage} from '../../platform/database/paging';
import {requireOwnCenter} from '../centers/requireOwnCenter';
import {stores, units} from '../tables';

export async function listUnits(
  ctx: UserContext,
  {centerId, ...request}: CheckedInputOf<typeof unitEndpoints.list>,
): Promise<Page<Unit>> {
  await requireOwnCenter(ctx, centerId);
  return readPage(request, {
    by: [units.code],
    ascending: true,
    select: ({after, order, limit}) =>
      ctx.db
        .select({
          centerId: units.centerId,
          code: units.code,
          storeId: stores.id,
        })
        .from(units)
        .leftJoin(
          stores,
          and(
            eq(stores.centerId, units.centerId),
            eq(stores.unitCode, units.code),
          ),
        )
        .where(and(eq(units.centerId, centerId), after))
        .orderBy(...order)
        .limit(limit),
    keyOf: row => [row.code],
  });
}
