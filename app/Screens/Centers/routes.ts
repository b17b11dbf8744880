import type {Store} from '@sanh/common/directory/models';
import type {ScreenTable} from '../../Navigation/ScreenTable';
import {CenterDetailScreen} from './center/CenterDetailScreen';
import {FloorPlanScreen} from './plan/FloorPlanScreen';
import {StoreDetailScreen} from './store/StoreDetailScreen';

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

export const centerScreens: ScreenTable<CenterRoutes> = {
  CenterDetail: {component: CenterDetailScreen, title: 'search.center'},
  FloorPlan: {component: FloorPlanScreen, title: 'search.plan.title'},
  StoreDetail: {component: StoreDetailScreen, title: 'search.store'},
};
