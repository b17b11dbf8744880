import {expect, test} from 'vitest';
import {serverForFile} from '../../support/testServer';

const {pool} = (await serverForFile()).ctx;

test.each([
  'audit_log',
  'invoices',
  'payments',
  'leases',
  'signing_rounds',
  'signatures',
  'lease_documents',
])('nothing can be deleted from %s', async table => {
  await expect(pool.query(`delete from ${table}`)).rejects.toThrow(
    `DELETE is not allowed on ${table}`,
  );
  await expect(pool.query(`truncate ${table} cascade`)).rejects.toThrow(
    `TRUNCATE is not allowed on ${table}`,
  );
});

test.each(['audit_log', 'lease_documents'])(
  'nothing can be changed in %s',
  async table => {
    await expect(pool.query(`update ${table} set id = id`)).rejects.toThrow(
      `UPDATE is not allowed on ${table}`,
    );
  },
);
