import type {Page, PageRequest} from '@sanh/common/api/paging';
import type {Promotion} from '@sanh/common/brands/promotionEndpoints';
import {and, eq, gte, sql} from 'drizzle-orm';
import {viewerCenterIds} from '../../accounts/tenantCenters';
import {centers} from '../../directory/tables';
import {today, type UserContext} from '../../platform/context';
import {isAnyOf} from '../../platform/database/columns';
import {
  narrow,
  only,
  readPage,
  type Window,
} from '../../platform/database/paging';
import {found} from '../../platform/errors';
import {inScope} from '../../platform/scope';
import {brands} from '../tables';
import {promotionBrands, promotions} from './tables';

async function selectPromotions(
  ctx: UserContext,
  {after, order, limit}: Window,
): Promise<Promotion[]> {
  const {db, viewer} = ctx;
  const {tenantId} = viewer;
  const isOffered = tenantId
    ? sql`${promotions.centerId} = any(${viewerCenterIds(ctx)})`
    : inScope(viewer, promotions);
  const rows = await db
    .select({promotion: promotions, centerName: centers.name})
    .from(promotions)
    .innerJoin(centers, eq(centers.id, promotions.centerId))
    .where(and(isOffered, after))
    .orderBy(...order)
    .limit(limit);

  const promotionIds = rows.map(row => row.promotion.id);
  const enrolments = await db
    .select({
      promotionId: promotionBrands.promotionId,
      id: brands.id,
      name: sql<string>`${brands.approved} ->> 'name'`,
    })
    .from(promotionBrands)
    .innerJoin(brands, eq(brands.id, promotionBrands.brandId))
    .where(
      and(
        isAnyOf(promotionBrands.promotionId, promotionIds),
        tenantId ? eq(brands.tenantId, tenantId) : undefined,
      ),
    )
    .orderBy(brands.id);

  return rows.map(({promotion, centerName}) => {
    const enrolled = enrolments.filter(
      brand => brand.promotionId === promotion.id,
    );
    return {
      ...promotion,
      centerName,
      enrolledBrandIds: enrolled.map(brand => brand.id),
      enrolledBrandNames: enrolled.map(brand => brand.name),
    };
  });
}

export function listPromotions(
  ctx: UserContext,
  page: PageRequest,
): Promise<Page<Promotion>> {
  return readPage(page, {
    by: [promotions.startDate, promotions.id],
    ascending: true,
    select: window =>
      selectPromotions(
        ctx,
        narrow(window, gte(promotions.endDate, today(ctx))),
      ),
    keyOf: promotion => [promotion.startDate, promotion.id],
  });
}

export async function getPromotion(
  ctx: UserContext,
  id: string,
): Promise<Promotion> {
  return found(await selectPromotions(ctx, only(eq(promotions.id, id))));
}
