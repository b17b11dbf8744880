import {readFile} from 'node:fs/promises';
import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import {operator} from '@sanh/server/accounts/tables';
import {amountInWords} from '@sanh/server/leases/contract/amountInWords';
import {sha256} from '@sanh/server/platform/vault';
import {expect, onTestFinished, test} from 'vitest';
import {addUser} from '../../support/actors';
import {
  change,
  draftLease,
  pdf,
  reread,
  send,
  sentLease,
  signByBoth,
  signedLease,
} from '../../support/leases';
import {download, pagesOf} from '../../support/readPdf';
import {addMall, addTenant} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
server.clock.set('2027-01-31T17:29:30Z');
const mall = await addMall(server);
const {staff, tenantUser, executive} = mall;

const sample = name =>
  readFile(new URL(`samples/${name}.pdf`, import.meta.url));
const textAt = async url =>
  (await pagesOf(await download(staff, url))).join(' ');

test('the signed copy is the frozen contract and one page of evidence', async () => {
  const {documents} = await signedLease(server, mall);
  const [original, copy] = await Promise.all(
    documents.map(({fileUrl}) => download(tenantUser, fileUrl)),
  );
  expect([original, copy].map(sha256)).toEqual(
    documents.map(document => document.sha256),
  );
  expect(copy.subarray(0, original.length).equals(original)).toBe(true);

  const pages = await pagesOf(copy);
  expect(pages.slice(0, -1)).toEqual(await pagesOf(original));
  for (const fact of [
    documents[0].sha256,
    'Nguyễn Thị Đặng',
    'Phạm Thu Hà',
    tenantUser.email,
    executive.email,
    'TOTP',
    'phone-1',
    '127.0.0.1',
    '01/02/2027 00:30 +07:00',
  ]) {
    expect(pages.at(-1)).toContain(fact);
  }
  expect(pages.join(' ')).not.toMatch(/chữ ký số/i);
});

test('the contract states the terms in both languages, in figures and words', async () => {
  const lease = await sentLease(server, mall, {
    startDate: '2027-03-01',
    endDate: '2029-02-28',
  });
  const text = await textAt(lease.documents[0].fileUrl);
  expect(lease.number).toMatch(/^\d{4}\/2027\/HĐT$/);
  for (const fact of [
    'CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM',
    lease.number,
    'Công ty Cổ phần Sen Hồng',
    mall.tenant.legalName,
    mall.tenant.taxCode,
    `mặt bằng ${lease.unitCode} tại ${mall.center.name}`,
    '32,05 m²',
    'từ ngày 01/03/2027 đến hết ngày 28/02/2029',
    '14.424.103 VND (bằng chữ: Mười bốn triệu bốn trăm hai mươi bốn nghìn một trăm lẻ ba đồng)',
    '14,424,103 VND (in words: Fourteen million',
    'xác nhận điện tử bằng mã OTP',
    lease.clauses,
  ]) {
    expect(text).toContain(fact);
  }
});

test.each([
  [0, 'Không đồng', 'Zero Vietnamese dong'],
  [
    1_000_015,
    'Một triệu không trăm mười lăm đồng',
    'One million fifteen Vietnamese dong',
  ],
  [
    2_250_000_000,
    'Hai tỷ hai trăm năm mươi triệu đồng',
    'Two billion two hundred fifty million Vietnamese dong',
  ],
  [10 ** 13, 'Mười nghìn tỷ đồng', 'Ten trillion Vietnamese dong'],
])('%i is spelled out', (amount, vi, en) => {
  expect([amountInWords(amount, 'vi'), amountInWords(amount, 'en')]).toEqual([
    vi,
    en,
  ]);
});

test.each([
  ['words', 'ẵẵẵẵ '.repeat(20_000), 80_000],
  ['tabs', `ẵ${'\t'.repeat(99_998)}ẵ`, 2],
  ['one word', 'ẵ'.repeat(100_000), 100_000],
])(
  '100,000 characters of clauses as %s are all printed',
  async (_, clauses, count) => {
    const lease = await sentLease(server, mall, {clauses});
    expect((await textAt(lease.documents[0].fileUrl)).match(/ẵ/g)).toHaveLength(
      count,
    );
  },
);

test('a preview is marked as a draft and freezes nothing', async () => {
  const draft = await draftLease(server, mall);
  expect(await textAt(`/api/v1/leases/${draft.id}/preview`)).toContain(
    'DỰ THẢO',
  );
  expect(await reread(staff, draft)).toEqual(draft);
});

test.each([
  ['plain', () => pdf(['Page one', 'Page two'])],
  ['linearized', () => sample('linearized')],
  ['compressed into object streams', () => sample('object-streams')],
])(
  "the operator's own PDF, %s, is frozen and signed with its annex",
  async (_, make) => {
    const own = await staff.upload('pdf', await make(), 'Hợp đồng.pdf');
    const annex = await staff.upload('pdf', await pdf(['Plan']), 'Sơ đồ.pdf');
    const draft = await change(
      staff,
      leaseEndpoints.attach,
      await draftLease(server, mall),
      {contractUrl: own.url, annexUrls: [annex.url]},
    );
    const {documents} = await signByBoth(server, mall, await send(mall, draft));
    expect(documents).toMatchObject([
      {kind: 'contract', sha256: own.sha256},
      {kind: 'annex', sha256: annex.sha256},
      {kind: 'signed_copy'},
    ]);
    expect(
      await pagesOf(await download(tenantUser, documents[2].fileUrl)),
    ).toEqual([
      'Page one',
      'Page two',
      expect.stringMatching(
        `${own.sha256}.*Sơ đồ.pdf.*${annex.sha256}.*Nguyễn Thị Đặng`,
      ),
    ]);
  },
);

const whole = await pdf(['Page one', 'Page two']);
const edited = (from, to) =>
  Buffer.from(whole.toString('latin1').replace(from, to), 'latin1');

test.each([
  [
    'a password',
    await pdf(undefined, {userPassword: 'secret'}),
    'pdf_protected',
  ],
  [
    'an AES-256 password',
    await pdf(undefined, {userPassword: 'secret', pdfVersion: '1.7ext3'}),
    'pdf_protected',
  ],
  [
    'a password against changes',
    await pdf(undefined, {ownerPassword: 'secret'}),
    'pdf_protected',
  ],
  [
    'its second half missing',
    whole.subarray(0, whole.length / 2),
    'pdf_broken',
  ],
  [
    'its table of objects missing',
    whole.subarray(0, whole.indexOf('xref')),
    'pdf_broken',
  ],
  ['a page missing', edited('/Type /Page\n', '/Type /Pxge\n'), 'pdf_broken'],
  [
    'a page whose content is missing',
    edited(/\/Contents \d+ 0 R/, '/Contents 0 0 R'),
    'pdf_broken',
  ],
  ['nothing but a header', '%PDF-1.7\n', 'pdf_broken'],
  ['no pages', await pdf([]), 'pdf_broken'],
])('a PDF with %s is refused on arrival', async (_, bytes, code) => {
  await expect(staff.upload('pdf', bytes)).rejects.toMatchObject({
    status: 422,
    code,
  });
});

test('a name that the font lacks stops the sending, and is named', async () => {
  const tenant = await addTenant(server, {
    legalName: '롯데 Mart',
    centerIds: [mall.center.id],
  });
  const draft = await draftLease(server, {...mall, tenant});
  const signer = await addUser(server, 'tenant', {tenantId: tenant.id});
  await expect(
    send({...mall, tenantUser: signer}, draft),
  ).rejects.toMatchObject({
    code: 'contract_unprintable',
    detail: '“롯” (롯데 Mart)',
  });
});

test("sending needs the operator's details", async () => {
  const rows = await server.ctx.db.delete(operator).returning();
  onTestFinished(() => server.ctx.db.insert(operator).values(rows).execute());
  await expect(sentLease(server, mall)).rejects.toMatchObject({
    status: 409,
    code: 'operator_details_missing',
  });
});
