import {promotionEndpoints} from '@sanh/common/brands/promotionEndpoints';
import {listOf, mutationOf, serverApi} from '../Redux/serverApi';

export const {
  usePromotionsInfiniteQuery,
  useCreatePromotionMutation,
  useEnrolBrandsMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    promotions: listOf(build, promotionEndpoints.list, [
      'promotions',
      'brands',
    ]),
    createPromotion: mutationOf(build, promotionEndpoints.create, [
      'promotions',
    ]),
    enrolBrands: mutationOf(build, promotionEndpoints.enrol, ['promotions']),
  }),
});
