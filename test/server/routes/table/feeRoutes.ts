import {randomUUID} from 'node:crypto';
import {invoiceTerms, paymentReport} from '../../../support/fees';
import {addLease} from '../../../support/records';
import {
  anyone,
  executives,
  ownManagement,
  ownParties,
  ownTenant,
  parties,
  signedIn,
  systems,
} from './access';
import {listOf, made, nothing, reason} from './inputs';

const invoice = async scene =>
  invoiceTerms(scene.server, (await addLease(scene.server, scene)).id);
const payment = async ({server, make}) =>
  paymentReport(server, await make('POST /invoices'));

export const feeRoutes = {
  'GET /invoices': [parties, listOf('POST /invoices')],
  'GET /invoices/:id': [ownParties, made('POST /invoices')],
  'POST /invoices': [ownManagement, invoice],
  'POST /invoices/:id/void': [ownManagement, made('POST /invoices', {reason})],
  'GET /payments': [parties, listOf('POST /invoices/:id/payments')],
  'POST /invoices/:id/payments': [ownManagement, payment],
  'POST /payments/:id/void': [
    ownManagement,
    made('POST /invoices/:id/payments', {reason}),
  ],
  'POST /invoices/:id/payment-link': [ownTenant, made('POST /invoices')],
  'GET /payment-return': [anyone, nothing],
  'GET /home': [signedIn, listOf('POST /invoices')],
  'GET /dashboard': [executives, nothing],
  'POST /integration/invoices': [
    systems,
    async scene => ({...(await invoice(scene)), externalRef: randomUUID()}),
  ],
  'POST /integration/invoices/:id/void': [
    systems,
    made('POST /invoices', {reason}),
  ],
  'POST /integration/invoices/:id/payments': [systems, payment],
  'GET /integration/changes': [systems, listOf('POST /invoices')],
};
