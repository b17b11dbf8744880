import type {Store} from '@sanh/common/directory/models';
import type {ScreenTable} from '../../Navigation/ScreenTable';

export type CenterRoutes = {
  CenterDetail: {id: string};
  /** `store` is the one to highlight, named as the search index knows it. */
  FloorPlan: {
    centerId: string;
    floorId: string;
    store?: Pick<Store, 'unitCode' | 'name'>;
  };
  StoreDetail: {centerId: string; id: string};
};

export const centerScreens: Partial<ScreenTable<CenterRoutes>> = {};
