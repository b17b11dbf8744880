import {randomUUID} from 'node:crypto';
import {invoiceEndpoints, paymentEndpoints} from '@sanh/common/fees/endpoints';
import {addDays} from '@sanh/common/rules/dates';
import {devSettings} from '../../dev/devWorld';
import {signedHeaders} from '../../dev/standIns/finance/signedHeaders';
import {addLease} from './records';
import {callsTo} from './testServer';

/** 13,200,000 VND, due in a month. */
export function invoiceTerms(server, leaseId, fields = {}) {
  return {
    leaseId,
    period: server.today().slice(0, 7),
    lines: [
      {type: 'rent', amount: 10_000_000},
      {type: 'service', amount: 2_000_000},
    ],
    vatRate: 0.1,
    dueDate: addDays(server.today(), 30),
    ...fields,
  };
}

/** Issued by the mall's staff, on a new lease unless `leaseId` names one. */
export async function addInvoice(server, mall, fields = {}) {
  const leaseId = fields.leaseId ?? (await addLease(server, mall)).id;
  return mall.staff.call(
    invoiceEndpoints.issue,
    invoiceTerms(server, leaseId, fields),
  );
}

/** Half of the usual invoice. */
export function paymentReport(server, invoice, fields = {}) {
  return {
    id: invoice.id,
    amount: 6_600_000,
    method: 'bank_transfer',
    externalRef: `FT${randomUUID().slice(0, 8)}`,
    paidAt: server.clock.now().toISOString(),
    status: 'confirmed',
    ...fields,
  };
}

export function addPayment(server, {staff}, invoice, fields = {}) {
  return staff.call(
    paymentEndpoints.record,
    paymentReport(server, invoice, fields),
  );
}

/** One of the operator's systems, which signs each of its calls. */
export function centralSystem(server, key = devSettings.INTEGRATION_KEY) {
  return callsTo(server.url, call =>
    signedHeaders(key, server.clock.now(), call),
  );
}
