import {setTimeout as sleep} from 'node:timers/promises';
import {invoiceEndpoints, paymentEndpoints} from '@sanh/common/fees/endpoints';
import {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import {requestEndpoints} from '@sanh/common/requests/endpoints';
import {sha256} from '@sanh/server/platform/vault';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {totpCode} from '../../../dev/standIns/authenticator';
import {startCluster} from '../../support/cluster';
import {addInvoice, paymentReport} from '../../support/fees';
import {reread, sentLease, signWith} from '../../support/leases';
import {addMall, jpeg} from '../../support/records';
import {requestFields} from '../../support/requests';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 4);

async function readyToSign(signer, lease) {
  await signer.call(signingEndpoints.requestCode, {id: lease.id});
  return totpCode(signer.totpSecret, new Date());
}

/** Three things that a phone does, each of which keeps what was acknowledged and retries the rest. */
async function prepareErrands(cluster, mall) {
  const lease = await sentLease(cluster, mall);
  await signWith(
    mall.tenantUser,
    lease,
    await readyToSign(mall.tenantUser, lease),
  );
  const code = await readyToSign(mall.executive, lease);
  const invoice = await addInvoice(cluster, mall);
  const [report, request, photo] = [
    paymentReport(cluster, invoice),
    requestFields(mall),
    await jpeg(1600, 1200),
  ];
  const acknowledged = {};

  const errands = [
    async ({executive}) =>
      (acknowledged.receipt ??= await signWith(executive, lease, code)),
    async ({staff}) =>
      (acknowledged.payment ??= await staff.call(
        paymentEndpoints.record,
        report,
      )),
    async ({tenantUser}) => {
      const first = (acknowledged.firstPhoto ??= await tenantUser.upload(
        'photo',
        photo,
      ));
      const second = (acknowledged.secondPhoto ??= await tenantUser.upload(
        'photo',
        photo,
      ));
      acknowledged.request ??= await tenantUser.call(requestEndpoints.submit, {
        ...request,
        photoUrls: [first.url, second.url],
      });
    },
  ];

  async function expectEachOnce({staff}) {
    const signed = await reread(staff, lease);
    expect(signed.status).toBe('active');
    expect(signed.documents.map(document => document.kind)).toEqual([
      'contract',
      'signed_copy',
    ]);
    expect(signed.signatures[1]).toMatchObject({
      id: acknowledged.receipt.id,
      state: 'signed',
    });

    expect((await staff.call(paymentEndpoints.list)).items).toMatchObject([
      {id: acknowledged.payment.id},
    ]);
    expect(
      await staff.call(invoiceEndpoints.get, {id: invoice.id}),
    ).toMatchObject({paidAmount: report.amount});

    const photos = [acknowledged.firstPhoto, acknowledged.secondPhoto];
    expect((await staff.call(requestEndpoints.list)).items).toMatchObject([
      {id: acknowledged.request.id, photoUrls: photos.map(({url}) => url)},
    ]);
    for (const file of photos) {
      expect(
        sha256(Buffer.from(await (await staff.send(file.url)).arrayBuffer())),
      ).toBe(file.sha256);
    }
  }
  return {errands, expectEachOnce};
}

test(
  `a server killed in ${ROUNDS} rounds of countersigning, paying and uploading loses and doubles nothing`,
  {timeout: ROUNDS * 60_000},
  async () => {
    const cluster = await startCluster();
    let node = cluster.first;
    const through = mall => ({
      ...mall,
      tenantUser: cluster.through(node, mall.tenantUser),
      staff: cluster.through(node, mall.staff),
      executive: cluster.through(node, mall.executive),
    });
    const KILL_AT = 200;
    // Squared, so that the errands that take a few milliseconds are often cut too.
    const headStart = fc
      .noBias(fc.nat(100))
      .map(percent => KILL_AT * (percent / 100) ** 2);
    const cut = [0, 0, 0];

    for (const headStarts of fc.sample(
      fc.tuple(headStart, headStart, headStart),
      {seed: 6, numRuns: ROUNDS},
    )) {
      const mall = through(await addMall(cluster));
      const {errands, expectEachOnce} = await prepareErrands(cluster, mall);

      const attempts = Promise.allSettled(
        errands.map((errand, index) =>
          sleep(KILL_AT - headStarts[index]).then(() => errand(mall)),
        ),
      );
      await sleep(KILL_AT);
      await node.signal('SIGKILL');
      (await attempts).forEach(
        ({status}, index) => (cut[index] += Number(status === 'rejected')),
      );

      node = await cluster.start();
      const reconnected = through(mall);
      await Promise.all(errands.map(errand => errand(reconnected)));
      await expectEachOnce(reconnected);
    }
    console.info(
      `Cut short: ${cut[0]} countersignatures, ${cut[1]} payments, ${cut[2]} requests with photos`,
    );
  },
);
