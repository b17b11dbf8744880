import {once} from 'node:events';
import {createServer} from 'node:net';
import {deliveryEndpoints} from '@sanh/common/api/deliveryEndpoints';
import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import {addDays} from '@sanh/common/rules/dates';
import {expect, onTestFinished, test} from 'vitest';
import {administer} from '../../../dev/databases';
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

test('a database that goes down in the middle of a job stops neither the server nor later jobs', async () => {
  const cluster = await startCluster();
  const [mall, later] = [await addMall(cluster), await addMall(cluster)];
  const allowConnections = allowed =>
    administer(cluster.settings.DATABASE_URL, async (pool, database) => {
      await pool.query(
        `alter database ${database} allow_connections ${allowed}`,
      );
      if (allowed) return;
      await pool.query(
        'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1 and usename = current_user',
        [database],
      );
    });
  const health = async () => (await fetch(`${cluster.url}/health`)).status;

  await cluster.mail.stop();
  const silentSmtp = createServer().listen(
    new URL(cluster.mail.url).port,
    '127.0.0.1',
  );
  onTestFinished(() => silentSmtp.close());
  const [[sending]] = await Promise.all([
    once(silentSmtp, 'connection'),
    sentLease(cluster, mall),
  ]);
  await allowConnections(false);
  sending.end('421 Going down\r\n');
  await once(silentSmtp.close(), 'close');
  for (let probe = 0; probe < 20; probe++) {
    expect(await health()).toBeGreaterThanOrEqual(500);
  }

  await Promise.all([allowConnections(true), cluster.mail.restart()]);
  await expect.poll(health).toBe(200);
  await sentLease(cluster, later);
  await expect
    .poll(() => mailTo(cluster, later.tenantUser), {timeout: 40_000})
    .toHaveLength(1);
});
