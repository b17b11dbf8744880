import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {wireRequest} from '@sanh/common/api/request';
import type {PaymentReport} from '@sanh/common/fees/inputs';
import {integrationEndpoints} from '@sanh/common/integration/endpoints';
import {SECOND, type Clock} from '@sanh/common/rules/dates';
import {
  linkSignature,
  type LinkParameters,
} from '@sanh/server/fees/payments/createPaymentLink';
import express, {type Request, type Response} from 'express';
import {z} from 'zod';
import {devSettings} from '../../devWorld';
import {paymentPage} from './paymentPage';
import {signedHeaders} from './signedHeaders';

interface Sanh {
  url: string;
  clock: Clock;
}

export interface FinanceSystem {
  /** For the server's `PAYMENT_PAGE_URL`. */
  pageUrl: string;
  /** The server to report payments to. While it has none, the page is down. */
  sanh: Sanh | null;
  stop(): Promise<void>;
}

type SignedLink = LinkParameters & {signature: string};

const KEY = devSettings.INTEGRATION_KEY;

const payersChoice = z.object({
  method: z.string(),
  outcome: z.enum(['confirmed', 'failed', 'cancelled']),
});

async function report(
  {url, clock}: Sanh,
  payment: PaymentReport,
): Promise<void> {
  const {path, body} = wireRequest(integrationEndpoints.reportPayment, payment);
  const answer = await fetch(url + path, {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      ...signedHeaders(KEY, clock.now(), {method: 'POST', path, body}),
    },
  });
  const text = await answer.text();
  if (!answer.ok) throw new Error(`Sảnh refused the payment: ${text}`);
}

async function servePage(
  sanh: Sanh,
  request: Request,
  response: Response,
): Promise<unknown> {
  const link = request.query as SignedLink;
  const now = sanh.clock.now();
  if (
    link.signature !== linkSignature(KEY, link) ||
    Number(link.expires) * SECOND < now.getTime()
  ) {
    return response.sendStatus(403);
  }
  if (request.method !== 'POST') return response.send(paymentPage(link));

  const {method, outcome} = payersChoice.parse(request.body);
  if (outcome !== 'cancelled') {
    await report(sanh, {
      id: link.invoiceId,
      amount: Number(link.amount),
      method,
      // One reference for each link, so that a second click pays nothing more.
      externalRef: `GD${link.signature.slice(0, 10).toUpperCase()}`,
      paidAt: now.toISOString(),
      status: outcome,
    });
  }
  return response.redirect(303, link.returnUrl);
}

/** A payment page on loopback that confirms by the same signed call as a real one. */
export async function startFinanceSystem(): Promise<FinanceSystem> {
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const finance: FinanceSystem = {
    pageUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/pay`,
    sanh: null,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };

  app.all('/pay', express.urlencoded(), async (request, response) => {
    // The preview tries the page with a fetch before it frames it.
    response.set('access-control-allow-origin', '*');
    if (finance.sanh) await servePage(finance.sanh, request, response);
    else response.sendStatus(503);
  });
  return finance;
}
