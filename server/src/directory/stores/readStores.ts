import type {Page, PageRequest} from '@sanh/common/api/paging';
import type {BrandCopy} from '@sanh/common/brands/endpoints';
import type {Store} from '@sanh/common/directory/models';
import {eq, getTableColumns} from 'drizzle-orm';
import {brands} from '../../brands/tables';
import type {Context, UserContext} from '../../platform/context';
import {
  mapPage,
  narrow,
  only,
  readPage,
  type Window,
} from '../../platform/database/paging';
import {found} from '../../platform/errors';
import {canSee} from '../../platform/scope';
import {stores} from '../tables';

type BrandedStore = typeof stores.$inferSelect & {brand: BrandCopy | null};

export function selectStores(
  {db}: Context,
  {after, order, limit}: Window,
): Promise<BrandedStore[]> {
  return db
    .select({...getTableColumns(stores), brand: brands.approved})
    .from(stores)
    .leftJoin(brands, eq(brands.id, stores.brandId))
    .where(after)
    .orderBy(...order)
    .limit(limit);
}

/** What everyone sees: no tenant, and of a brand only its approved copy. */
export function listingOf(row: BrandedStore): Store {
  const {brand, brandId, tenantId, ...store} = row;
  if (!brand || !brandId) return store;
  return {
    ...store,
    brandId,
    name: brand.name,
    categoryIds: brand.categoryIds,
    logoUrl: brand.logoUrl ?? undefined,
    description: brand.description || undefined,
    hours: brand.hours.length > 0 ? brand.hours : undefined,
  };
}

export async function getStore(
  ctx: UserContext,
  {id}: {id: string},
): Promise<Store> {
  const row = found(await selectStores(ctx, only(eq(stores.id, id))));
  return row.tenantId && canSee(ctx.viewer, row)
    ? {...listingOf(row), tenantId: row.tenantId}
    : listingOf(row);
}

export async function listStores(
  ctx: Context,
  {centerId, ...request}: PageRequest & {centerId?: string},
): Promise<Page<Store>> {
  const inCenter = centerId ? eq(stores.centerId, centerId) : undefined;
  const page = await readPage(request, {
    by: [stores.id],
    select: window => selectStores(ctx, narrow(window, inCenter)),
    keyOf: row => [row.id],
  });
  return mapPage(page, listingOf);
}
