import type {Page} from '@sanh/common/api/paging';
import type {BrandStore} from '@sanh/common/brands/endpoints';
import {and, eq, inArray, isNull} from 'drizzle-orm';
import {editDirectory} from '../directory/editDirectory';
import {publish} from '../directory/publish';
import {centers, stores} from '../directory/tables';
import {isCurrent} from '../leases/leasePeriod';
import {leases} from '../leases/tables';
import {today, type UserContext} from '../platform/context';
import {fieldError} from '../platform/errors';
import {canSee} from '../platform/scope';
import {brandChanged} from './changeBrand';
import {getBrand} from './readBrands';

/** A tenant's stores: those given to it, and those of nobody's on units that it leases. */
export async function listBrandStores(
  ctx: UserContext,
  {id}: {id: string},
): Promise<Page<BrandStore>> {
  const {db, viewer} = ctx;
  const {tenantId} = await getBrand(ctx, {id});
  const given = db
    .select({id: stores.id})
    .from(stores)
    .where(eq(stores.tenantId, tenantId));
  const leased = db
    .select({id: stores.id})
    .from(leases)
    .innerJoin(
      stores,
      and(
        eq(stores.centerId, leases.centerId),
        eq(stores.unitCode, leases.unitCode),
      ),
    )
    .where(
      and(
        eq(leases.tenantId, tenantId),
        isCurrent(today(ctx)),
        isNull(stores.tenantId),
      ),
    );

  const rows = await db
    .select({store: stores, centerName: centers.name})
    .from(stores)
    .innerJoin(centers, eq(centers.id, stores.centerId))
    .where(inArray(stores.id, given.unionAll(leased)))
    .orderBy(centers.name, stores.unitCode);
  const items = rows
    .map(({store, centerName}) => ({
      ...store,
      centerName,
      linked: store.brandId === id,
    }))
    .filter(({centerId}) => canSee(viewer, {centerId, tenantId}));
  return {items, nextCursor: null};
}

/** Stores outside the caller's centers stay as they are. */
export function linkBrandStores(
  ctx: UserContext,
  {id, storeIds}: {id: string; storeIds: string[]},
): Promise<Page<BrandStore>> {
  return editDirectory(ctx, async tx => {
    const {items} = await listBrandStores(tx, {id});
    if (!storeIds.every(storeId => items.some(store => store.id === storeId))) {
      throw fieldError('storeIds', 'unknown_record');
    }
    const {tenantId} = await brandChanged(tx, id, 'linked', {storeIds});

    const flipped = items.filter(
      store => store.linked !== storeIds.includes(store.id),
    );
    for (const store of flipped) {
      await tx.db
        .update(stores)
        .set({tenantId, brandId: store.linked ? null : id})
        .where(eq(stores.id, store.id));
    }
    await publish(tx, 'store', flipped);
    return listBrandStores(tx, {id});
  });
}
