import type {ScreenTable} from '../../Navigation/ScreenTable';

export type CenterRoutes = {
  CenterDetail: {id: string};
  StoreDetail: {centerId: string; id: string};
};

export const centerScreens: Partial<ScreenTable<CenterRoutes>> = {};
