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
    const cut = [0, 0, 0];

    // Each errand starts so that the kill falls at a random point of it, or just after it.
    const trial = through(await addMall(cluster));
    const durations = await Promise.all(
      (await prepareErrands(cluster, trial)).errands.map(async errand => {
        const start = performance.now();
        await errand(trial);
        return performance.now() - start;
      }),
    );
    const percent = fc.noBias(fc.nat(130));

    for (const percents of fc.sample(fc.tuple(percent, percent, percent), {
      seed: 6,
      numRuns: ROUNDS,
    })) {
      const headStarts = durations.map(
        (duration, index) => (duration * percents[index]) / 100,
      );
      const killAt = Math.max(...headStarts);
      const mall = through(await addMall(cluster));
      const {errands, expectEachOnce} = await prepareErrands(cluster, mall);

      const attempts = Promise.allSettled(
        errands.map((errand, index) =>
          sleep(killAt - headStarts[index]).then(() => errand(mall)),
        ),
      );
      await sleep(killAt);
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
