import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Page} from '@sanh/common/api/paging';
import type {Brand, brandEndpoints} from '@sanh/common/brands/endpoints';
import {urlOfFile} from '@sanh/common/files/endpoints';
import {and, eq} from 'drizzle-orm';
import {tenants} from '../accounts/tables';
import {tenantInScope} from '../accounts/tenants/tenantScope';
import {isCurrent} from '../leases/leasePeriod';
import {today, type UserContext} from '../platform/context';
import {narrow, only, readPage, type Window} from '../platform/database/paging';
import {found} from '../platform/errors';
import type {FileGuard} from '../platform/files/downloadFile';
import {brands} from './tables';

async function selectBrands(
  ctx: UserContext,
  {after, order, limit}: Window,
): Promise<Brand[]> {
  const rows = await ctx.db
    .select({brand: brands, tenantName: tenants.legalName})
    .from(brands)
    .innerJoin(tenants, eq(tenants.id, brands.tenantId))
    // A center that the tenant has left has no say in its listing elsewhere.
    .where(and(tenantInScope(ctx, isCurrent(today(ctx))), after))
    .orderBy(...order)
    .limit(limit);
  return rows.map(({brand: {proposed, updatedAt, ...brand}, tenantName}) => ({
    ...brand,
    ...proposed,
    tenantName,
    updatedAt: updatedAt.toISOString(),
  }));
}

export function listBrands(
  ctx: UserContext,
  {reviewStatus, ...page}: CheckedInputOf<typeof brandEndpoints.list>,
): Promise<Page<Brand>> {
  const filter = reviewStatus && eq(brands.reviewStatus, reviewStatus);
  return readPage(page, {
    by: [brands.updatedAt, brands.id],
    select: window => selectBrands(ctx, narrow(window, filter)),
    keyOf: brand => [brand.updatedAt, brand.id],
  });
}

export async function getBrand(
  ctx: UserContext,
  {id}: {id: string},
): Promise<Brand> {
  return found(await selectBrands(ctx, only(eq(brands.id, id))));
}

/** The approved logo is in the directory; any other is as private as its brand. */
export const maySeeLogo: FileGuard = async (ctx, {ownerId, fileId}) => {
  const isOwner = eq(brands.id, ownerId);
  const {approved} = found(await ctx.db.select().from(brands).where(isOwner));
  return (
    approved?.logoUrl === urlOfFile(fileId) ||
    (await selectBrands(ctx, only(isOwner))).length > 0
  );
};
