import {invoiceEndpoints} from '@sanh/common/fees/endpoints';
import {listOf, mutationOf, queryOf, serverApi} from '../Redux/serverApi';

export const {
  useInvoicesInfiniteQuery,
  useInvoiceQuery,
  useIssueInvoiceMutation,
  useVoidInvoiceMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    invoices: listOf(build, invoiceEndpoints.list, ['invoices']),
    invoice: queryOf(build, invoiceEndpoints.get, ['invoices']),
    issueInvoice: mutationOf(build, invoiceEndpoints.issue, ['invoices']),
    voidInvoice: mutationOf(build, invoiceEndpoints.void, ['invoices']),
  }),
});
