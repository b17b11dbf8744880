import {dashboardEndpoints} from '@sanh/common/dashboard/endpoints';
import {queryOf, serverApi} from '../Redux/serverApi';

export const {useHomeQuery, useDashboardQuery} = serverApi.injectEndpoints({
  endpoints: build => ({
    home: queryOf(build, dashboardEndpoints.home, [
      'accounts',
      'invoices',
      'leases',
      'requests',
      'notices',
    ]),
    dashboard: queryOf(build, dashboardEndpoints.dashboard, [
      'directory',
      'invoices',
      'leases',
      'requests',
    ]),
  }),
});
