import {z} from 'zod';
import {defineEndpoints} from '../api/endpoint';
import {pageInput} from '../api/paging';
import {
  externalRef,
  invoiceTerms,
  paymentReport,
  voiding,
} from '../fees/inputs';
import {invoice, payment} from '../fees/models';
import {ledgerPage} from './models';

/** For the operator's own systems. Every call is safe to repeat. */
export const integrationEndpoints = defineEndpoints({
  issueInvoice: {
    method: 'POST',
    path: '/integration/invoices',
    summary: 'Issue an invoice under your own reference',
    access: 'system',
    input: invoiceTerms.extend({externalRef}),
    output: invoice,
  },
  voidInvoice: {
    method: 'POST',
    path: '/integration/invoices/:id/void',
    summary: 'Void an invoice that holds no confirmed payment',
    access: 'system',
    input: voiding,
    output: invoice,
  },
  reportPayment: {
    method: 'POST',
    path: '/integration/invoices/:id/payments',
    summary: 'Report a payment as pending, failed or confirmed',
    access: 'system',
    input: paymentReport,
    output: payment,
  },
  readChanges: {
    method: 'GET',
    path: '/integration/changes',
    summary:
      'Read the leases, invoices and payments that changed, oldest first',
    access: 'system',
    input: z.object(pageInput),
    output: ledgerPage,
  },
});
