import {brandEndpoints} from '@sanh/common/brands/endpoints';
import {promotionEndpoints} from '@sanh/common/brands/promotionEndpoints';
import {routes, type Area} from '../platform/area';
import {linkBrandStores, listBrandStores} from './brandStores';
import {createPromotion} from './promotions/createPromotion';
import {enrolBrands} from './promotions/enrolBrands';
import {listPromotions} from './promotions/readPromotions';
import {createBrand, updateBrand} from './proposeBrand';
import {getBrand, listBrands, maySeeLogo} from './readBrands';
import {approveBrand, rejectBrand} from './reviewBrand';

export const brandsArea: Area = {
  routes: [
    ...routes(brandEndpoints, {
      list: listBrands,
      get: getBrand,
      create: createBrand,
      update: updateBrand,
      approve: approveBrand,
      reject: rejectBrand,
      stores: listBrandStores,
      linkStores: linkBrandStores,
    }),
    ...routes(promotionEndpoints, {
      list: listPromotions,
      create: createPromotion,
      enrol: enrolBrands,
    }),
  ],
  fileGuards: {brand: maySeeLogo},
};
