import type {Promotion} from '@sanh/common/brands/promotionEndpoints';
import {and, eq, isNotNull} from 'drizzle-orm';
import {audit} from '../../platform/audit';
import {today, type UserContext} from '../../platform/context';
import {isAnyOf} from '../../platform/database/columns';
import {transact} from '../../platform/database/transaction';
import {ApiError, fieldError} from '../../platform/errors';
import {announce} from '../../platform/liveEvents';
import {ownTenantId} from '../../platform/scope';
import {brands} from '../tables';
import {getPromotion} from './readPromotions';
import {promotionBrands} from './tables';

export function enrolBrands(
  ctx: UserContext,
  {id, brandIds}: {id: string; brandIds: string[]},
): Promise<Promotion> {
  return transact(ctx, async tx => {
    const {centerId, endDate} = await getPromotion(tx, id);
    if (endDate < today(tx)) throw new ApiError('promotion_over');

    const tenantId = ownTenantId(tx.viewer);
    // Locked, so that two colleagues who enrol at once take turns.
    const approved = await tx.db
      .select({id: brands.id})
      .from(brands)
      .where(and(eq(brands.tenantId, tenantId), isNotNull(brands.approved)))
      .orderBy(brands.id)
      .for('no key update');
    const approvedIds = approved.map(brand => brand.id);
    if (!brandIds.every(brandId => approvedIds.includes(brandId))) {
      throw fieldError('brandIds', 'unknown_record');
    }

    await tx.db
      .delete(promotionBrands)
      .where(
        and(
          eq(promotionBrands.promotionId, id),
          isAnyOf(promotionBrands.brandId, approvedIds),
        ),
      );
    for (const brandId of brandIds) {
      await tx.db.insert(promotionBrands).values({promotionId: id, brandId});
    }
    await audit(tx, 'promotion.enrolled', id, {brandIds});
    await announce(tx, 'promotions', {centerId, tenantId});
    return getPromotion(tx, id);
  });
}
