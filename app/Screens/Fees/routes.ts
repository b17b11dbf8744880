import type {ScreenTable} from '../../Navigation/ScreenTable';
import {InvoiceDetailScreen} from './InvoiceDetailScreen';
import {PayInvoiceScreen} from './PayInvoiceScreen';

export type FeeRoutes = {
  InvoiceDetail: {id: string};
  NewInvoice: {leaseId?: string};
  PayInvoice: {id: string};
};

export const feeScreens: Partial<ScreenTable<FeeRoutes>> = {
  InvoiceDetail: {component: InvoiceDetailScreen, title: 'fees.invoice'},
  PayInvoice: {component: PayInvoiceScreen, title: 'fees.pay.title'},
};
