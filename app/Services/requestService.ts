import {requestEndpoints} from '@sanh/common/requests/endpoints';
import {listOf, mutationOf, queryOf, serverApi} from '../Redux/serverApi';

/** New requests are sent by the outbox. */
export const {
  useRequestsInfiniteQuery,
  useRequestQuery,
  useAssigneesQuery,
  useAssignRequestMutation,
  useAdvanceRequestMutation,
  useRejectRequestMutation,
  useReopenRequestMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    requests: listOf(build, requestEndpoints.list, ['requests']),
    request: queryOf(build, requestEndpoints.get, ['requests']),
    assignees: queryOf(build, requestEndpoints.assignees, ['accounts']),
    assignRequest: mutationOf(build, requestEndpoints.assign, ['requests']),
    advanceRequest: mutationOf(build, requestEndpoints.advance, ['requests']),
    rejectRequest: mutationOf(build, requestEndpoints.reject, ['requests']),
    reopenRequest: mutationOf(build, requestEndpoints.reopen, ['requests']),
  }),
});
