import {wireRequest} from '@sanh/common/api/request';
import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import type {Lease} from '@sanh/common/leases/models';
import {listOf, mutationOf, queryOf, serverApi} from '../Redux/serverApi';

export const {
  useLeasesInfiniteQuery,
  useLeaseQuery,
  useLeaseHistoryInfiniteQuery,
  useCreateLeaseMutation,
  useUpdateLeaseMutation,
  useAttachToLeaseMutation,
  useRenewLeaseMutation,
  useTerminateLeaseMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    leases: listOf(build, leaseEndpoints.list, ['leases', 'tenants']),
    lease: queryOf(build, leaseEndpoints.get, ['leases', 'tenants']),
    leaseHistory: listOf(build, leaseEndpoints.history, ['leases']),
    createLease: mutationOf(build, leaseEndpoints.create, ['leases']),
    updateLease: mutationOf(build, leaseEndpoints.update, ['leases']),
    attachToLease: mutationOf(build, leaseEndpoints.attach, ['leases']),
    renewLease: mutationOf(build, leaseEndpoints.renew, ['leases']),
    terminateLease: mutationOf(build, leaseEndpoints.terminate, ['leases']),
  }),
});

/** Files are cached by address, so each version of a draft gets its own. */
export function previewUrl({id, version}: Lease): string {
  return wireRequest(leaseEndpoints.preview, {id, version}).path;
}
