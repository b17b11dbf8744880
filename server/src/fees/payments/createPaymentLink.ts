import {createHmac} from 'node:crypto';
import {API_ROOT} from '@sanh/common/api/endpoint';
import {amountOwed} from '@sanh/common/fees/balance';
import {paymentEndpoints} from '@sanh/common/fees/endpoints';
import type {PaymentLink} from '@sanh/common/fees/models';
import {MINUTE, SECOND} from '@sanh/common/rules/dates';
import type {UserContext} from '../../platform/context';
import {ApiError} from '../../platform/errors';
import {getInvoice} from '../invoices/getInvoice';

const LINK_LIFE = 15 * MINUTE;

/** In the order in which they are signed. */
const parameterNames = [
  'invoiceId',
  'number',
  'amount',
  'language',
  'returnUrl',
  'expires',
] as const;

export type LinkParameters = Record<(typeof parameterNames)[number], string>;

/** The first line is no timestamp, so this can never pass for a call's signature. */
export function linkSignature(key: string, parameters: LinkParameters): string {
  const lines = [
    'payment-link',
    ...parameterNames.map(name => parameters[name]),
  ];
  return createHmac('sha256', key).update(lines.join('\n')).digest('hex');
}

export async function createPaymentLink(
  ctx: UserContext,
  input: {id: string},
): Promise<PaymentLink> {
  const invoice = await getInvoice(ctx, input);
  if (invoice.status === 'void') throw new ApiError('invoice_void');
  if (invoice.status === 'paid') throw new ApiError('invoice_settled');

  const {PAYMENT_PAGE_URL, PAYMENT_ORIGINS, INTEGRATION_KEY, PUBLIC_URL} =
    ctx.settings;
  if (!PAYMENT_PAGE_URL || !INTEGRATION_KEY) {
    throw new ApiError('payment_page_not_set_up');
  }

  const parameters = {
    invoiceId: invoice.id,
    number: invoice.number,
    amount: String(amountOwed(invoice)),
    language: ctx.viewer.language,
    returnUrl: PUBLIC_URL + API_ROOT + paymentEndpoints.return.path,
    expires: String(
      Math.floor((ctx.clock.now().getTime() + LINK_LIFE) / SECOND),
    ),
  };
  const signature = linkSignature(INTEGRATION_KEY, parameters);
  const url = new URL(PAYMENT_PAGE_URL);
  for (const [name, value] of Object.entries({...parameters, signature})) {
    url.searchParams.set(name, value);
  }
  return {
    url: url.href,
    returnUrl: parameters.returnUrl,
    allowedOrigins: PAYMENT_ORIGINS.map(address => new URL(address).origin),
  };
}
