import {skipToken} from '@reduxjs/toolkit/query';
import type {Tenant} from '@sanh/common/accounts/tenantEndpoints';
import type {Center} from '@sanh/common/directory/models';
import {useEffect} from 'react';
import {itemsOf} from '../Components/lists/PagedList';
import {useLeasesInfiniteQuery} from '../Services/leaseService';
import {useTenantQuery} from '../Services/tenantService';
import {useCenters} from './Directory/useCenters';
import {useUser} from './useSession';

interface Tenancy {
  tenant?: Tenant;
  /** Where it has a current lease or is assigned. */
  centers: Center[];
  unitsIn: (centerId?: string) => string[];
}

/** Where the user's tenant is. For other roles, nowhere. */
export function useTenancy(): Tenancy {
  const {tenantId} = useUser();
  const {currentData: tenant} = useTenantQuery(
    tenantId ? {id: tenantId} : skipToken,
  );
  const {currentData, hasNextPage, isFetching, isError, fetchNextPage} =
    useLeasesInfiniteQuery(tenantId ? {view: 'current'} : skipToken);

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage, currentData]);

  const leases = itemsOf({currentData});
  const centerIds = new Set([
    ...leases.map(lease => lease.centerId),
    ...(tenant?.centerIds ?? []),
  ]);

  return {
    tenant,
    centers: useCenters().filter(({id}) => centerIds.has(id)),
    unitsIn(centerId) {
      const here = leases.filter(lease => lease.centerId === centerId);
      return Array.from(new Set(here.map(lease => lease.unitCode))).sort();
    },
  };
}
