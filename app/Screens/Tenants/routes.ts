import type {ScreenTable} from '../../Navigation/ScreenTable';

export type TenantRoutes = {Tenants: undefined; OperatorDetails: undefined};

export const tenantScreens: Partial<ScreenTable<TenantRoutes>> = {};
