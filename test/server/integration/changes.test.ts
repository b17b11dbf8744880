import {randomUUID} from 'node:crypto';
import {integrationEndpoints} from '@sanh/common/integration/endpoints';
import {markChanged} from '@sanh/server/platform/changes';
import {transact} from '@sanh/server/platform/database/transaction';
import {feeds} from '@sanh/server/platform/tables';
import {expect, test} from 'vitest';
import {addInvoice, addPayment, centralSystem} from '../../support/fees';
import {addLease, addMall} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
const mall = await addMall(server);
const system = centralSystem(server);

async function readToEnd(cursor) {
  const page = await system.call(integrationEndpoints.readChanges, {
    cursor,
    limit: 2,
  });
  if (!page.hasMore) return page;
  const rest = await readToEnd(page.nextCursor);
  return {...rest, items: [...page.items, ...rest.items]};
}

test('the feed gives each changed record once, as it is now', async () => {
  const start = await readToEnd();
  const lease = await addLease(server, mall, {areaHundredths: 3205});
  await transact(server.ctx, async tx => markChanged(tx, 'lease', [lease.id]));
  const invoice = await addInvoice(server, mall, {leaseId: lease.id});
  const payment = await addPayment(server, mall, invoice);

  const {items, nextCursor} = await readToEnd(start.nextCursor);
  expect(items).toHaveLength(3);
  expect(
    Object.fromEntries(items.map(({kind, record}) => [kind, record])),
  ).toMatchObject({
    lease: {
      id: lease.id,
      areaM2: 32.05,
      tenantTaxCode: mall.tenant.taxCode,
      centerCode: mall.center.code,
    },
    invoice: {id: invoice.id, paidAmount: 6_600_000},
    payment,
  });
  expect(await readToEnd(nextCursor)).toEqual({
    items: [],
    nextCursor,
    hasMore: false,
  });
});

test('a reader misses none of the invoices that are issued while it reads', async () => {
  const {id: leaseId} = await addLease(server, mall);
  let {nextCursor} = await readToEnd();
  const seen = [];
  async function catchUp() {
    const page = await readToEnd(nextCursor);
    seen.push(...page.items.map(({record}) => record.id));
    nextCursor = page.nextCursor;
  }

  let writing = true;
  const writes = Promise.all(
    Array.from({length: 40}, () => addInvoice(server, mall, {leaseId})),
  ).finally(() => (writing = false));
  while (writing) await catchUp();
  await catchUp();
  expect(seen.sort()).toEqual((await writes).map(({id}) => id).sort());
});

test('a cursor from before a restore is refused, and the feed reads from its start', async () => {
  await addInvoice(server, mall);
  const before = await readToEnd();
  await server.ctx.db.update(feeds).set({epoch: randomUUID()});
  await expect(readToEnd(before.nextCursor)).rejects.toMatchObject({
    status: 409,
    code: 'feed_restarted',
  });
  expect((await readToEnd()).items).toEqual(before.items);
});
