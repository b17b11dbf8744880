import {deliveryEndpoints} from '@sanh/common/api/deliveryEndpoints';
import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import {addDays} from '@sanh/common/rules/dates';
import {expect, test} from 'vitest';
import {startCluster} from '../../support/cluster';
import {draftLease, reread, sentLease} from '../../support/leases';
import {listenAs} from '../../support/live';
import {addLease, addMall} from '../../support/records';

const rowsOf = async ({ctx}, query) => (await ctx.pool.query(query)).rows;

const mailTo = ({mail}, {email}) => mail.caught.filter(({to}) => to === email);

test('an edit on one server reaches a phone on the other', async () => {
  const cluster = await startCluster();
  const second = await cluster.start();
  const mall = await addMall(cluster);
  const phone = await listenAs(second, mall.executive);

  const lease = await draftLease(cluster, mall);
  await expect.poll(phone.topics).toContain('leases');
  expect(
    await reread(cluster.through(second, mall.executive), lease),
  ).toMatchObject({id: lease.id});
});

test('two servers that both run the daily job send a reminder once', async () => {
  const cluster = await startCluster();
  await cluster.start();
  const mall = await addMall(cluster);
  await addLease(cluster, mall, {endDate: addDays(cluster.today(), 89)});

  await rowsOf(
    cluster,
    `select graphile_worker.add_job('daily') from generate_series(1, 16)`,
  );
  await expect
    .poll(() =>
      rowsOf(cluster, 'select task_identifier from graphile_worker.jobs'),
    )
    .toEqual([]);
  expect(mailTo(cluster, mall.tenantUser)).toHaveLength(1);
});

test('after losing every database connection and SMTP, the server recovers and the mail arrives', async () => {
  const cluster = await startCluster();
  const mall = await addMall(cluster);
  const phone = await listenAs(cluster, mall.tenantUser);
  const others =
    'from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()';
  const listeners = () =>
    rowsOf(cluster, `select pid ${others} and query = 'listen sanh_live'`);
  await expect.poll(listeners).toHaveLength(1);
  const [dropped] = await listeners();

  await cluster.mail.stop();
  await rowsOf(
    cluster,
    `select pg_terminate_backend(pid, 5000) ${others} and backend_type = 'client backend'`,
  );
  await expect.poll(listeners).toEqual([expect.not.objectContaining(dropped)]);
  await expect
    .poll(() => mall.staff.call(leaseEndpoints.list))
    .toMatchObject({items: []});

  await sentLease(cluster, mall);
  await expect.poll(phone.topics).toContain('leases');
  const [delivery] = await rowsOf(cluster, 'select id from deliveries');
  await expect
    .poll(() => mall.staff.call(deliveryEndpoints.get, delivery))
    .toEqual({status: 'retrying'});

  await cluster.mail.restart();
  await expect
    .poll(() => mailTo(cluster, mall.tenantUser), {timeout: 40_000})
    .toHaveLength(1);
});
