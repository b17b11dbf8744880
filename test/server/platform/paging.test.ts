import {tenants} from '@sanh/server/accounts/tables';
import {readPage} from '@sanh/server/platform/database/paging';
import {expect, test} from 'vitest';
import {addTenant} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();

const page = cursor =>
  readPage(
    {cursor, limit: 2},
    {
      by: [tenants.createdAt, tenants.id],
      select: ({after, order, limit}) =>
        server.ctx.db
          .select()
          .from(tenants)
          .where(after)
          .orderBy(...order)
          .limit(limit),
      keyOf: row => [row.createdAt, row.id],
    },
  );

test('rows made at the same instant are each listed once, newest first', async () => {
  server.clock.set('2027-01-07T03:00:00Z');
  for (const legalName of 'ABCD') await addTenant(server, {legalName});

  const first = await page();
  const second = await page(first.nextCursor);
  expect([...first.items, ...second.items].map(row => row.legalName)).toEqual([
    ...'DCBA',
  ]);
  expect(second.nextCursor).toBeNull();
});

test.each(['x', 'eA.eA', 'AA.AA'])('the cursor %s is refused', async cursor => {
  await expect(page(cursor)).rejects.toMatchObject({status: 400});
});
