import type {ErrorCatalog} from '../api/errorCatalog';

export const feeErrors = {
  lease_not_billable: [409, 'Invoices are issued only on signed leases'],
  invoice_differs: [409, 'An invoice with this reference exists and differs'],
  invoice_void: [409, 'The invoice is void'],
  invoice_settled: [409, 'The invoice is already paid'],
  invoice_has_payments: [
    409,
    'Void the confirmed payments of the invoice first',
  ],
  payment_differs: [409, 'A payment with this reference exists and differs'],
  payment_voided: [409, 'The payment with this reference was voided'],
  payment_page_not_set_up: [409, 'Online payment is not set up'],
  feed_restarted: [
    409,
    'The cursor is not known; read the feed from its start',
  ],
} satisfies ErrorCatalog;
