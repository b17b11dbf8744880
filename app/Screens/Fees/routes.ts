import type {ScreenTable} from '../../Navigation/ScreenTable';

export type FeeRoutes = {
  InvoiceDetail: {id: string};
  NewInvoice: {leaseId?: string};
};

export const feeScreens: Partial<ScreenTable<FeeRoutes>> = {};
