import {expect, test} from 'vitest';
import {freshCode} from '../../support/accounts';
import {addInvoice} from '../../support/fees';
import {addMall} from '../../support/records';
import {serverForFile} from '../../support/testServer';

// Other programs make these calls, so they are spelled out and not taken from common/.
const server = await serverForFile();
server.clock.set('2027-01-07T03:00:00Z');
const mall = await addMall(server);
const {center, tenant, staff, tenantUser, executive} = mall;

async function call(caller, line, body) {
  const [method, path] = line.split(' ');
  const response = await caller.send(`/api/v1${path}`, {
    method,
    body: body && JSON.stringify(body),
    headers: {'content-type': 'application/json'},
  });
  const text = await response.text();
  expect(response.status, text).toBe(200);
  return JSON.parse(text);
}

test('a lease is drafted, signed, billed and paid', async () => {
  const draft = await call(staff, 'POST /leases', {
    tenantId: tenant.id,
    centerId: center.id,
    unitCode: 'l1-05',
    startDate: '2027-02-01',
    endDate: '2029-01-31',
    areaM2: 32.05,
    baseRentPerM2: 450_050,
    serviceChargePerM2: 0,
    depositVnd: 0,
    clauses: '',
    status: 'active',
    documentIds: [],
    version: 7,
  });
  expect(draft).toMatchObject({unitCode: 'L1-05', status: 'draft', version: 1});
  const path = `/leases/${draft.id}`;
  const {version} = await call(staff, `PATCH ${path}`, {
    version: 1,
    depositVnd: 45_000_000,
  });
  const {
    documents: [{sha256}],
  } = await call(staff, `POST ${path}/send`, {
    version,
    tenantSignerId: tenantUser.id,
    executiveSignerId: executive.id,
  });
  for (const [index, signer] of [tenantUser, executive].entries()) {
    await call(signer, `POST ${path}/signing-code`);
    const stated = {sha256, typedName: signer.displayName, deviceId: 'desk-1'};
    const receipt = await call(signer, `POST ${path}/sign`, {
      ...stated,
      consent: true,
      code: freshCode(server, signer),
    });
    expect(receipt).toMatchObject({
      ...stated,
      signerUserId: signer.id,
      order: index + 1,
      state: 'signed',
      otpVerified: true,
      signedAt: expect.stringMatching(/^2027-01-07T/),
    });
  }
  expect(await call(tenantUser, `GET ${path}`)).toMatchObject({
    status: 'active',
    documents: [{kind: 'contract'}, {kind: 'signed_copy'}],
    signatures: [{state: 'signed'}, {state: 'signed'}],
  });

  const {id} = await call(staff, 'POST /invoices', {
    leaseId: draft.id,
    period: '2027-02',
    lines: [{type: 'rent', amount: 12_000_000}],
    vatRate: 0.1,
    dueDate: '2027-02-05',
    total: 1,
    paidAmount: 1,
  });
  const paid = {
    amount: 13_200_000,
    method: 'Ủy nhiệm chi',
    externalRef: 'UNC 17',
  };
  expect(
    await call(staff, `POST /invoices/${id}/payments`, {
      ...paid,
      paidAt: '2027-01-06T03:00:00Z',
    }),
  ).toMatchObject({...paid, invoiceId: id, status: 'confirmed'});
  expect(await call(tenantUser, `GET /invoices/${id}`)).toMatchObject({
    total: 13_200_000,
    paidAmount: 13_200_000,
    status: 'paid',
  });
});

test.each([
  '2027-01-06T05:00:00.000Z',
  '2027-01-06T05:00:00.000000+00:00',
  '2027-01-06T12:00:00+07:00',
  '2027-01-06T12:00+07:00',
  '2027-01-06',
])('a payment made at %s was made at noon in Hà Nội', async paidAt => {
  const {id} = await addInvoice(server, mall);
  expect(
    await call(staff, `POST /invoices/${id}/payments`, {
      amount: 1,
      method: 'cash',
      externalRef: '1',
      paidAt,
    }),
  ).toMatchObject({paidAt: '2027-01-06T05:00:00.000Z'});
});

test("a request is its sender's tenant's, whatever it says", async () => {
  const other = await addMall(server);
  const stated = {
    centerId: center.id,
    unitCode: 'L1-05',
    category: 'repair',
    priority: 'urgent',
    description: 'Hỏng điện ở quầy',
    photoUrls: [],
    localId: '1',
  };
  await call(tenantUser, 'POST /requests', {
    ...stated,
    tenantId: other.tenant.id,
    status: 'closed',
  });
  expect(await call(staff, 'GET /requests')).toMatchObject({
    items: [{...stated, tenantId: tenant.id, status: 'submitted'}],
    nextCursor: null,
  });
});

test('a notice is listed as it was posted', async () => {
  const stated = {
    type: 'policy',
    titleVi: 'Nội quy',
    titleEn: 'Rules',
    bodyVi: 'Cấm hút thuốc',
    bodyEn: 'No smoking',
    audience: {roles: ['tenant'], centerIds: [center.id]},
    readBy: [],
  };
  await call(staff, 'POST /notices', stated);
  expect(await call(tenantUser, 'GET /notices')).toMatchObject({
    items: [stated],
    nextCursor: null,
  });
});
