import type {ScreenTable} from '../../Navigation/ScreenTable';
import {AddTenantScreen} from './AddTenantScreen';
import {EditTenantScreen} from './EditTenantScreen';
import {OperatorDetailsScreen} from './OperatorDetailsScreen';
import {TenantDetailScreen} from './TenantDetailScreen';
import {TenantsScreen} from './TenantsScreen';

export type TenantRoutes = {
  Tenants: undefined;
  TenantDetail: {id: string};
  AddTenant: undefined;
  EditTenant: {id: string};
  OperatorDetails: undefined;
};

export const tenantScreens: ScreenTable<TenantRoutes> = {
  Tenants: {component: TenantsScreen, title: 'tenants.title'},
  TenantDetail: {component: TenantDetailScreen, title: 'tenants.tenant'},
  AddTenant: {component: AddTenantScreen, title: 'tenants.add'},
  EditTenant: {component: EditTenantScreen, title: 'tenants.edit'},
  OperatorDetails: {
    component: OperatorDetailsScreen,
    title: 'tenants.operator',
  },
};
