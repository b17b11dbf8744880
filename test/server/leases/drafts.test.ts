import {randomUUID} from 'node:crypto';
import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import {changes} from '@sanh/server/platform/tables';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {
  change,
  draftLease,
  pdf,
  reread,
  send,
  sentLease,
} from '../../support/leases';
import {download, pagesOf} from '../../support/readPdf';
import {addLease, addMall, addTenant} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
const mall = await addMall(server);
const {staff, executive} = mall;
const {update, attach} = leaseEndpoints;

test('rent is worked out in integers', async () => {
  expect(await draftLease(server, mall)).toMatchObject({
    status: 'draft',
    version: 1,
    areaM2: 32.05,
    monthlyRent: 14_424_103,
  });
  expect(
    await draftLease(server, mall, {areaM2: 1500, baseRentPerM2: 1_500_000}),
  ).toMatchObject({monthlyRent: 2_250_000_000});
});

test.each([
  [{startDate: '2027-02-30'}, 'startDate', {code: 'invalid_date'}],
  [
    {startDate: '2027-03-02', endDate: '2027-03-01'},
    'endDate',
    {code: 'before_start'},
  ],
  [{areaM2: 1.005}, 'areaM2', {code: 'invalid_area'}],
  [
    {areaM2: 1000, baseRentPerM2: 10 ** 11},
    'baseRentPerM2',
    {code: 'too_large', detail: 10 ** 10},
  ],
  [{tenantId: randomUUID()}, 'tenantId', {code: 'unknown_record'}],
  [{tenantId: '7'}, 'tenantId', {code: 'invalid'}],
  [{clauses: 'a\0b'}, 'clauses', {code: 'invalid'}],
  [{clauses: 'a'.repeat(100_001)}, 'clauses', {code: 'too_long'}],
  [
    {clauses: 'Bảng hiệu 롯데'},
    'clauses',
    {code: 'unsupported_character', detail: '롯'},
  ],
  [
    {unitCode: '店1'},
    'unitCode',
    {code: 'unsupported_character', detail: '店'},
  ],
])(
  'bad terms are refused beside their field: %#',
  async (terms, field, problem) => {
    const refusal = {status: 400, fields: {[field]: problem}};
    await expect(draftLease(server, mall, terms)).rejects.toMatchObject(
      refusal,
    );
    await expect(
      change(staff, update, await draftLease(server, mall), terms),
    ).rejects.toMatchObject(refusal);
  },
);

test('only an executive can bring in a tenant from other centers', async () => {
  const tenant = await addTenant(server);
  await expect(draftLease(server, {...mall, tenant})).rejects.toMatchObject({
    fields: {tenantId: {code: 'unknown_record'}},
  });
  const draft = await draftLease(server, {...mall, tenant, staff: executive});
  expect(await change(staff, update, draft, {depositVnd: 1})).toMatchObject({
    tenantId: tenant.id,
  });
});

test('a center that does not exist is refused', async () => {
  await expect(
    draftLease(server, {...mall, staff: executive}, {centerId: randomUUID()}),
  ).rejects.toMatchObject({fields: {centerId: {code: 'unknown_record'}}});
});

test('an edit keeps the other terms and bumps the version, and a stale one gets 409', async () => {
  const draft = await draftLease(server, mall, {
    clauses: ' Hỏng điện '.normalize('NFD'),
  });
  expect(await change(staff, update, draft, {depositVnd: 1})).toEqual({
    ...draft,
    clauses: 'Hỏng điện',
    depositVnd: 1,
    version: 2,
  });
  await expect(
    change(staff, update, draft, {depositVnd: 2}),
  ).rejects.toMatchObject({
    status: 409,
    body: {code: 'lease_changed', message: 'This contract changed; reload'},
  });
});

test('only a draft can be edited', async () => {
  await expect(
    change(staff, update, await sentLease(server, mall), {depositVnd: 1}),
  ).rejects.toMatchObject({status: 409, code: 'wrong_lease_status'});
});

test('when an edit races with sending, the frozen PDF states the stored terms', async () => {
  for (let race = 0; race < 20; race++) {
    const draft = await draftLease(server, mall, {depositVnd: 111_000});
    const calls = [
      () => send(mall, draft),
      () => change(executive, update, draft, {depositVnd: 222_000}),
    ];
    const results = await Promise.allSettled(
      (race % 2 ? calls : calls.toReversed()).map(call => call()),
    );
    expect(results.map(result => result.reason?.code).sort()).toEqual([
      'lease_changed',
      undefined,
    ]);

    const after = await reread(staff, draft);
    const lease = after.status === 'draft' ? await send(mall, after) : after;
    const pages = await pagesOf(
      await download(staff, lease.documents[0].fileUrl),
    );
    expect(pages.join(' ')).toContain(`${lease.depositVnd / 1000}.000 VND`);
  }
});

test('a unit is leased once on any day', async () => {
  const on = (startDate, endDate) =>
    sentLease(server, mall, {unitCode: 'g-01', startDate, endDate});
  await on('2027-01-01', '2027-12-31');
  await expect(on('2027-12-31', '2028-12-31')).rejects.toMatchObject({
    status: 409,
    code: 'unit_already_leased',
  });
  expect(await on('2028-01-01', '2028-12-31')).toMatchObject({
    unitCode: 'G-01',
    status: 'pending_signature',
  });
});

test('of ten drafts sent at once for one unit, one gets it', async () => {
  const drafts = await Promise.all(
    Array.from({length: 10}, () =>
      draftLease(server, mall, {unitCode: 'G-02'}),
    ),
  );
  const results = await Promise.allSettled(
    drafts.map(draft => send(mall, draft)),
  );
  expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(
    Array(9).fill('unit_already_leased'),
  );
});

test('a terminated lease holds its unit only up to its last day', async () => {
  const unit = {unitCode: 'G-03', endDate: '2030-12-31'};
  const lease = await addLease(server, mall, {
    ...unit,
    startDate: '2027-01-01',
  });
  await change(staff, leaseEndpoints.terminate, lease, {
    date: '2027-06-30',
    reason: 'Trả mặt bằng',
  });
  await expect(
    sentLease(server, mall, {...unit, startDate: '2027-06-30'}),
  ).rejects.toMatchObject({code: 'unit_already_leased'});
  await sentLease(server, mall, {...unit, startDate: '2027-07-01'});
});

test('changing the terms detaches an uploaded contract and keeps the annexes', async () => {
  const [own, annex] = [
    await staff.upload('pdf', await pdf(), 'Hợp đồng.pdf'),
    await staff.upload('pdf', await pdf(), 'Sơ đồ.pdf'),
  ];
  const attached = await change(staff, attach, await draftLease(server, mall), {
    contractUrl: own.url,
    annexUrls: [annex.url, annex.url],
  });
  const unchanged = await change(staff, update, attached, {
    areaM2: attached.areaM2,
  });
  expect(unchanged.attachments).toEqual({contract: own, annexes: [annex]});
  expect(
    (await change(staff, update, unchanged, {areaM2: 40})).attachments,
  ).toEqual({contract: null, annexes: [annex]});
});

test('an annex whose name cannot be printed is refused', async () => {
  const {url} = await staff.upload('pdf', await pdf(), '부록.pdf');
  await expect(
    change(staff, attach, await draftLease(server, mall), {
      contractUrl: null,
      annexUrls: [url],
    }),
  ).rejects.toMatchObject({
    fields: {annexUrls: {code: 'unsupported_character', detail: '부'}},
  });
});

test("one tenant's annexes do not go with the draft to another", async () => {
  const {id: tenantId} = await addTenant(server, {centerIds: [mall.center.id]});
  const {url} = await staff.upload('pdf', await pdf());
  const draft = await change(staff, attach, await draftLease(server, mall), {
    contractUrl: null,
    annexUrls: [url],
  });
  const {attachments} = await change(staff, update, draft, {tenantId});
  expect(attachments.annexes).toEqual([]);
});

test('a lease that was once sent keeps its tenant', async () => {
  const {id: tenantId} = await addTenant(server, {centerIds: [mall.center.id]});
  expect(
    await change(staff, update, await draftLease(server, mall), {tenantId}),
  ).toMatchObject({tenantId});
  const withdrawn = await change(
    staff,
    signingEndpoints.withdraw,
    await sentLease(server, mall),
    {reason: 'Sai bên thuê'},
  );
  await expect(
    change(staff, update, withdrawn, {tenantId}),
  ).rejects.toMatchObject({code: 'lease_tenant_fixed'});
});

test('each change moves the lease on in the change feed', async () => {
  const position = async ({id}) =>
    (
      await server.ctx.db.select().from(changes).where(eq(changes.recordId, id))
    )[0].position;
  const draft = await draftLease(server, mall);
  const first = await position(draft);
  expect(await position(await send(mall, draft))).toBe(first + 1);
});
