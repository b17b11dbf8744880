import {integrationEndpoints} from '@sanh/common/integration/endpoints';
import {issueInvoice} from '../fees/invoices/issueInvoice';
import {voidInvoice} from '../fees/invoices/voidInvoice';
import {recordPayment} from '../fees/payments/recordPayment';
import {routes, type Area} from '../platform/area';
import {readChanges} from './readChanges';

export const integrationArea: Area = {
  routes: routes(integrationEndpoints, {
    issueInvoice,
    voidInvoice,
    reportPayment: recordPayment,
    readChanges,
  }),
};
