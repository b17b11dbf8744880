import {
  operatorEndpoints,
  tenantEndpoints,
} from '@sanh/common/accounts/tenantEndpoints';
import {listOf, mutationOf, queryOf, serverApi} from '../Redux/serverApi';

export const {
  useTenantsInfiniteQuery,
  useTenantQuery,
  useCreateTenantMutation,
  useUpdateTenantMutation,
  useOperatorQuery,
  useSaveOperatorMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    tenants: listOf(build, tenantEndpoints.list, ['tenants', 'accounts']),
    tenant: queryOf(build, tenantEndpoints.get, ['tenants', 'accounts']),
    createTenant: mutationOf(build, tenantEndpoints.create, ['tenants']),
    updateTenant: mutationOf(build, tenantEndpoints.update, ['tenants']),
    operator: queryOf(build, operatorEndpoints.get, ['tenants']),
    saveOperator: mutationOf(build, operatorEndpoints.save, ['tenants']),
  }),
});
