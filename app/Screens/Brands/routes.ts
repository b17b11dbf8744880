import type {ScreenTable} from '../../Navigation/ScreenTable';
import {AddBrandScreen} from './AddBrandScreen';
import {BrandDetailScreen} from './BrandDetailScreen';
import {BrandReviewScreen} from './BrandReviewScreen';
import {BrandsScreen} from './BrandsScreen';
import {EditBrandScreen} from './EditBrandScreen';
import {NewPromotionScreen} from './Promotions/NewPromotionScreen';
import {PromotionsScreen} from './Promotions/PromotionsScreen';

export type BrandRoutes = {
  Brands: undefined;
  BrandDetail: {id: string};
  AddBrand: undefined;
  EditBrand: {id: string; revision: number};
  BrandReview: undefined;
  Promotions: undefined;
  NewPromotion: undefined;
};

export const brandScreens: ScreenTable<BrandRoutes> = {
  Brands: {component: BrandsScreen, title: 'brands.title'},
  BrandDetail: {component: BrandDetailScreen, title: 'brands.brand'},
  AddBrand: {component: AddBrandScreen, title: 'brands.add'},
  EditBrand: {component: EditBrandScreen, title: 'brands.edit'},
  BrandReview: {component: BrandReviewScreen, title: 'brands.review.title'},
  Promotions: {component: PromotionsScreen, title: 'brands.promotions.title'},
  NewPromotion: {component: NewPromotionScreen, title: 'brands.promotions.add'},
};
