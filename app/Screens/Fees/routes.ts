import type {ScreenTable} from '../../Navigation/ScreenTable';
import {InvoiceDetailScreen} from './InvoiceDetailScreen';
import {NewInvoiceScreen} from './NewInvoiceScreen';
import {PayInvoiceScreen} from './PayInvoiceScreen';

export type FeeRoutes = {
  InvoiceDetail: {id: string};
  NewInvoice: {leaseId?: string};
  PayInvoice: {id: string};
};

export const feeScreens: ScreenTable<FeeRoutes> = {
  InvoiceDetail: {component: InvoiceDetailScreen, title: 'fees.invoice'},
  NewInvoice: {component: NewInvoiceScreen, title: 'fees.issue.title'},
  PayInvoice: {component: PayInvoiceScreen, title: 'fees.pay.title'},
};
