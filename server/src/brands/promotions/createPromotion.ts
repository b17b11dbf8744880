import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {
  Promotion,
  promotionEndpoints,
} from '@sanh/common/brands/promotionEndpoints';
import {requireOwnCenter} from '../../directory/centers/requireOwnCenter';
import {announceToAudience} from '../../inbox/notices/audience';
import {audit} from '../../platform/audit';
import {today, type UserContext} from '../../platform/context';
import {transact} from '../../platform/database/transaction';
import {ApiError, found} from '../../platform/errors';
import {getPromotion} from './readPromotions';
import {promotions} from './tables';

export function createPromotion(
  ctx: UserContext,
  input: CheckedInputOf<typeof promotionEndpoints.create>,
): Promise<Promotion> {
  return transact(ctx, async tx => {
    await requireOwnCenter(tx, input.centerId);
    if (input.endDate < today(tx)) throw new ApiError('promotion_over');

    const {id} = found(
      await tx.db.insert(promotions).values(input).returning(),
    );
    await audit(tx, 'promotion.created', id);
    await announceToAudience(tx, 'promotions', {
      roles: ['tenant', 'staff'],
      centerIds: [input.centerId],
    });
    return getPromotion(tx, id);
  });
}
