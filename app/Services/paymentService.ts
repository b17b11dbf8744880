import {paymentEndpoints} from '@sanh/common/fees/endpoints';
import {listOf, mutationOf, serverApi} from '../Redux/serverApi';

export const {
  usePaymentsInfiniteQuery,
  useRecordPaymentMutation,
  useVoidPaymentMutation,
  useCreatePaymentLinkMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    payments: listOf(build, paymentEndpoints.list, ['invoices']),
    recordPayment: mutationOf(build, paymentEndpoints.record, ['invoices']),
    voidPayment: mutationOf(build, paymentEndpoints.void, ['invoices']),
    createPaymentLink: mutationOf(build, paymentEndpoints.createLink, []),
  }),
});
