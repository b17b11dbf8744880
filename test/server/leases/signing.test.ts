import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import {consentText} from '@sanh/common/leases/rules';
import {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import {addDays, MINUTE} from '@sanh/common/rules/dates';
import {idOfFile} from '@sanh/common/files/endpoints';
import {files} from '@sanh/server/platform/files/tables';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {freshCode, wrongCode} from '../../support/accounts';
import {addUser} from '../../support/actors';
import {
  change,
  draftLease,
  pdf,
  reread,
  send,
  sentLease,
  sign,
  signedLease,
  signWith,
  titlesFor,
} from '../../support/leases';
import {download} from '../../support/readPdf';
import {addMall} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
const mall = await addMall(server);
const {tenantUser, staff, executive} = mall;
const {requestCode, decline, withdraw, unblock} = signingEndpoints;

const states = async lease =>
  (await reread(staff, lease)).signatures.map(signature => signature.state);
const kinds = lease => lease.documents.map(document => document.kind);

async function guess(actor, lease) {
  await actor.call(requestCode, {id: lease.id});
  return signWith(actor, lease, wrongCode(server, actor)).catch(error => error);
}

test('sending tells the named signer alone, in the Inbox and by e-mail', async () => {
  const colleague = await addUser(server, 'tenant', {tenantId: mall.tenant.id});
  const lease = await sentLease(server, mall);
  expect(lease).toMatchObject({
    status: 'pending_signature',
    signatures: [
      {
        order: 1,
        signerUserId: tenantUser.id,
        sha256: lease.documents[0].sha256,
      },
      {order: 2, signerUserId: executive.id, documentId: lease.documentIds[0]},
    ],
  });
  expect(await titlesFor(server, tenantUser, lease)).toEqual([
    'A lease awaits your signature',
  ]);
  expect(await titlesFor(server, colleague, lease)).toEqual([]);
  await expect
    .poll(() => JSON.stringify(server.mail.caught))
    .toContain(lease.number);
});

test('the signers must be a user of the tenant and an executive, both enabled', async () => {
  const draft = await draftLease(server, mall);
  const disabled = await addUser(server, 'executive', {
    disabledAt: server.clock.now(),
  });
  for (const [people, field] of [
    [{tenantUser: (await addMall(server)).tenantUser}, 'tenantSignerId'],
    [{executive: staff}, 'executiveSignerId'],
    [{executive: disabled}, 'executiveSignerId'],
  ]) {
    await expect(send({...mall, ...people}, draft)).rejects.toMatchObject({
      fields: {[field]: {code: 'unknown_record'}},
    });
  }
});

test('the last signature makes the lease active, even with under 90 days left', async () => {
  const lease = await signedLease(server, mall, {
    endDate: addDays(server.today(), 20),
  });
  expect(lease.status).toBe('active');
  expect(kinds(lease)).toEqual(['contract', 'signed_copy']);
  expect(lease.signatures[0]).toMatchObject({
    state: 'signed',
    typedName: 'Nguyễn Thị Đặng',
    otpVerified: true,
    codeMethod: 'totp',
    deviceId: 'phone-1',
    ip: '127.0.0.1',
    consentText: `${consentText.vi}\n${consentText.en}`,
  });
  expect(await titlesFor(server, executive, lease)).toEqual([
    'A lease awaits your countersignature',
  ]);
  expect(await titlesFor(server, staff, lease)).toEqual([
    'A lease is fully signed',
  ]);
});

test('the executive cannot go first, and a colleague cannot sign', async () => {
  const lease = await sentLease(server, mall);
  const colleague = await addUser(server, 'tenant', {tenantId: mall.tenant.id});
  for (const [actor, code] of [
    [executive, 'not_your_turn'],
    [colleague, 'not_the_signer'],
  ]) {
    await expect(actor.call(requestCode, {id: lease.id})).rejects.toMatchObject(
      {code},
    );
    await expect(
      signWith(actor, lease, freshCode(server, actor)),
    ).rejects.toMatchObject({code});
  }
  await expect(
    change(colleague, decline, lease, {reason: 'x'}),
  ).rejects.toMatchObject({code: 'not_the_signer'});
  expect(await states(lease)).toEqual(['pending', 'pending']);
});

test('a signature needs consent, a printable name and the frozen hash', async () => {
  const lease = await sentLease(server, mall);
  await tenantUser.call(requestCode, {id: lease.id});
  const code = freshCode(server, tenantUser);
  for (const [input, refusal] of [
    [{consent: false}, {fields: {consent: {code: 'required'}}}],
    [{typedName: '김민수'}, {fields: {typedName: {detail: '김'}}}],
    [{sha256: '0'.repeat(64)}, {status: 409, code: 'lease_changed'}],
  ]) {
    await expect(
      signWith(tenantUser, lease, code, input),
    ).rejects.toMatchObject(refusal);
  }
  expect(await signWith(tenantUser, lease, code)).toMatchObject({
    state: 'signed',
  });
});

test('three wrong codes block the signature, whatever codes were asked for between', async () => {
  const lease = await sentLease(server, mall);
  await download(staff, lease.documents[0].fileUrl);
  await download(tenantUser, lease.documents[0].fileUrl);
  expect(await states(lease)).toEqual(['viewed', 'pending']);

  for (const attemptsLeft of [2, 1, 0]) {
    expect(await guess(tenantUser, lease)).toMatchObject({
      status: 422,
      code: 'wrong_code',
      attemptsLeft,
    });
  }
  await expect(
    signWith(tenantUser, lease, freshCode(server, tenantUser)),
  ).rejects.toMatchObject({code: 'signing_blocked'});
  await download(tenantUser, lease.documents[0].fileUrl);
  expect((await reread(tenantUser, lease)).signatures[0]).toMatchObject({
    state: 'pending',
    blocked: true,
  });
  expect(await titlesFor(server, staff, lease)).toEqual([
    'A signer is blocked',
  ]);

  await change(staff, unblock, lease, {reason: 'Đã gọi điện xác minh'});
  const {items} = await staff.call(leaseEndpoints.history, {id: lease.id});
  expect(items[0]).toMatchObject({
    action: 'lease.unblocked',
    actorName: 'Lê Minh Quân',
    reason: 'Đã gọi điện xác minh',
  });
  expect(await sign(server, tenantUser, lease)).toMatchObject({
    state: 'signed',
  });
});

test('of twenty parallel guesses three are evaluated', async () => {
  const lease = await sentLease(server, mall);
  await tenantUser.call(requestCode, {id: lease.id});
  const results = await Promise.allSettled(
    Array.from({length: 20}, () =>
      signWith(tenantUser, lease, wrongCode(server, tenantUser)),
    ),
  );
  expect(results.map(result => result.reason.code).sort()).toEqual([
    ...Array(17).fill('signing_blocked'),
    ...Array(3).fill('wrong_code'),
  ]);
});

test('executives cannot unblock themselves', async () => {
  const sent = await sentLease(server, mall);
  await sign(server, tenantUser, sent);
  for (let count = 0; count < 3; count++) await guess(executive, sent);
  await expect(
    change(executive, unblock, await reread(staff, sent), {reason: 'x'}),
  ).rejects.toMatchObject({code: 'cannot_unblock_self'});
});

test('a just-used or late code costs no attempt', async () => {
  const [first, second] = [
    await sentLease(server, mall),
    await sentLease(server, mall),
  ];
  for (const {id} of [first, second]) await tenantUser.call(requestCode, {id});
  const code = freshCode(server, tenantUser);
  await signWith(tenantUser, first, code);
  for (let count = 0; count < 3; count++) {
    await expect(signWith(tenantUser, second, code)).rejects.toMatchObject({
      status: 422,
      code: 'code_already_used',
    });
  }
  server.clock.advance(5 * MINUTE);
  await expect(
    signWith(tenantUser, second, freshCode(server, tenantUser)),
  ).rejects.toMatchObject({code: 'code_expired'});
  expect(await guess(tenantUser, second)).toMatchObject({attemptsLeft: 2});
});

test('an SMS code signs only the lease that it was sent for', async () => {
  const signer = await addUser(server, 'tenant', {
    tenantId: mall.tenant.id,
    codeMethod: 'sms',
    phone: '+84912345678',
  });
  const people = {...mall, tenantUser: signer};
  const [first, second] = [
    await sentLease(server, people),
    await sentLease(server, people),
  ];
  await signer.call(requestCode, {id: first.id});
  await expect.poll(() => server.sms.caught).toHaveLength(1);
  const [code] = server.sms.caught[0].text.match(/\d{6}/);
  await expect(signWith(signer, second, code)).rejects.toMatchObject({
    status: 422,
  });
  expect(await signWith(signer, first, code)).toMatchObject({
    codeMethod: 'sms',
  });
});

test('ten parallel countersigns give one copy and the same receipt', async () => {
  const lease = await sentLease(server, mall);
  const receipt = await sign(server, tenantUser, lease);
  await executive.call(requestCode, {id: lease.id});
  const code = freshCode(server, executive);
  const receipts = await Promise.all(
    Array.from({length: 10}, () => signWith(executive, lease, code)),
  );
  expect(receipts).toEqual(Array(10).fill(receipts[0]));
  expect(kinds(await reread(staff, lease))).toEqual([
    'contract',
    'signed_copy',
  ]);
  expect(await signWith(tenantUser, lease, '000000')).toEqual(receipt);
});

test('a PDF failure at countersign leaves it retryable with the same code', async () => {
  const lease = await sentLease(server, mall);
  await sign(server, tenantUser, lease);
  const isContract = eq(files.id, idOfFile(lease.documents[0].fileUrl));
  const [intact] = await server.ctx.db.select().from(files).where(isContract);
  const store = sealedContent =>
    server.ctx.db.update(files).set({sealedContent}).where(isContract);

  await store(intact.sealedContent.subarray(0, 100));
  await executive.call(requestCode, {id: lease.id});
  const code = freshCode(server, executive);
  await expect(signWith(executive, lease, code)).rejects.toMatchObject({
    status: 500,
  });
  expect(await reread(staff, lease)).toMatchObject({
    status: 'pending_signature',
    signatures: [{state: 'signed'}, {state: 'pending'}],
  });

  await store(intact.sealedContent);
  await signWith(executive, lease, code);
  expect((await reread(staff, lease)).status).toBe('active');
});

test("the executive's decline voids the tenant's signature too", async () => {
  const sent = await sentLease(server, mall);
  await sign(server, tenantUser, sent);
  const declined = await change(
    executive,
    decline,
    await reread(executive, sent),
    {reason: 'Sai diện tích'},
  );
  expect(declined).toMatchObject({
    status: 'draft',
    signatures: [
      {state: 'signed', voided: true},
      {state: 'declined', voided: true},
    ],
  });
  expect(await titlesFor(server, staff, sent)).toEqual([
    'A lease was declined',
  ]);
  expect(await titlesFor(server, tenantUser, sent)).toContain(
    'A lease was declined',
  );
  expect(await states(await send(mall, declined))).toEqual([
    'pending',
    'pending',
  ]);
});

test('what was read in a withdrawn round cannot be signed, even if its hash is sent again', async () => {
  const {url} = await staff.upload('pdf', await pdf());
  const draft = await change(
    staff,
    leaseEndpoints.attach,
    await draftLease(server, mall),
    {contractUrl: url, annexUrls: []},
  );
  const read = await send(mall, draft);
  const withdrawn = await change(staff, withdraw, read, {
    reason: 'Bổ sung phụ lục',
  });
  await expect(sign(server, tenantUser, read)).rejects.toMatchObject({
    code: 'lease_changed',
  });
  expect(await titlesFor(server, executive, read)).toEqual([]);

  await send(mall, withdrawn);
  await tenantUser.call(requestCode, {id: read.id});
  await expect(
    signWith(tenantUser, read, freshCode(server, tenantUser), {
      version: read.version,
    }),
  ).rejects.toMatchObject({code: 'lease_changed'});
});

test('when a withdrawal races with the countersignature, exactly one wins', async () => {
  for (let race = 0; race < 6; race++) {
    const sent = await sentLease(server, mall);
    await sign(server, tenantUser, sent);
    await executive.call(requestCode, {id: sent.id});
    const [lease, code] = [
      await reread(staff, sent),
      freshCode(server, executive),
    ];
    const calls = [
      () => signWith(executive, lease, code),
      () => change(staff, withdraw, lease, {reason: 'x'}),
    ];
    const results = await Promise.allSettled(
      (race % 2 ? calls : calls.toReversed()).map(call => call()),
    );
    expect(results.flatMap(result => result.reason?.code ?? [])).toEqual([
      'lease_changed',
    ]);
    const after = await reread(staff, lease);
    expect(after.status).toBe(
      kinds(after).includes('signed_copy') ? 'active' : 'draft',
    );
  }
});
