import type {ScreenTable} from '../../Navigation/ScreenTable';

export type BrandRoutes = {
  Brands: undefined;
  BrandDetail: {id: string};
  BrandReview: undefined;
  Promotions: undefined;
};

export const brandScreens: Partial<ScreenTable<BrandRoutes>> = {};
