import {invoiceEndpoints, paymentEndpoints} from '@sanh/common/fees/endpoints';
import {routes, type Area} from '../platform/area';
import {getInvoice} from './invoices/getInvoice';
import {issueInvoice} from './invoices/issueInvoice';
import {listInvoices} from './invoices/listInvoices';
import {sendFeeReminders} from './invoices/sendFeeReminders';
import {voidInvoice} from './invoices/voidInvoice';
import {createPaymentLink} from './payments/createPaymentLink';
import {listPayments} from './payments/listPayments';
import {recordPayment} from './payments/recordPayment';
import {voidPayment} from './payments/voidPayment';

export const feesArea: Area = {
  routes: [
    ...routes(invoiceEndpoints, {
      list: listInvoices,
      get: getInvoice,
      issue: issueInvoice,
      void: voidInvoice,
    }),
    ...routes(paymentEndpoints, {
      list: listPayments,
      record: recordPayment,
      void: voidPayment,
      createLink: createPaymentLink,
      return: () => Promise.resolve({}),
    }),
  ],
  daily: [sendFeeReminders],
};
