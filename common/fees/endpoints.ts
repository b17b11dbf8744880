import {z} from 'zod';
import {
  byId,
  defineEndpoints,
  leaseParties,
  management,
  noInput,
  tenantsOnly,
} from '../api/endpoint';
import * as field from '../api/fields';
import {pageInput, pageOf} from '../api/paging';
import {textLimits} from '../rules/limits';
import {invoiceTerms, paymentReport, voiding} from './inputs';
import {invoice, invoiceStatus, payment, paymentLink} from './models';

export const invoiceEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/invoices',
    summary: 'List invoices, the latest month first',
    access: leaseParties,
    input: z.object({...pageInput, status: invoiceStatus.optional()}),
    output: pageOf(invoice),
  },
  get: {
    method: 'GET',
    path: '/invoices/:id',
    summary: 'Read an invoice',
    access: leaseParties,
    input: byId,
    output: invoice,
  },
  issue: {
    method: 'POST',
    path: '/invoices',
    summary: 'Issue an invoice on a signed lease',
    access: management,
    input: invoiceTerms.extend({
      localId: field
        .line(textLimits.code)
        .optional()
        .describe('Makes the call safe to repeat.'),
    }),
    output: invoice,
  },
  void: {
    method: 'POST',
    path: '/invoices/:id/void',
    summary: 'Void an invoice that holds no confirmed payment',
    access: management,
    input: voiding,
    output: invoice,
  },
});

export const paymentEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/payments',
    summary: 'List payments, the latest first',
    access: leaseParties,
    input: z.object({...pageInput, invoiceId: field.id.optional()}),
    output: pageOf(payment),
  },
  record: {
    method: 'POST',
    path: '/invoices/:id/payments',
    summary: 'Record money received for an invoice',
    access: management,
    input: paymentReport.extend({
      status: z.literal('confirmed').default('confirmed'),
    }),
    output: payment,
  },
  void: {
    method: 'POST',
    path: '/payments/:id/void',
    summary: 'Void a payment',
    access: management,
    input: voiding,
    output: payment,
  },
  createLink: {
    method: 'POST',
    path: '/invoices/:id/payment-link',
    summary: "Get a short-lived link to the finance system's payment page",
    access: tenantsOnly,
    input: byId,
    output: paymentLink,
  },
  return: {
    method: 'GET',
    path: '/payment-return',
    summary: 'Where the payment page sends the payer back; it confirms nothing',
    access: 'public',
    input: noInput,
    output: z.object({}),
  },
});
