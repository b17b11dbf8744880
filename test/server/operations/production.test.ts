import {readFile} from 'node:fs/promises';
import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {expect, test} from 'vitest';
import {addUser} from '../../support/actors';
import {emptyDeployment, startCluster} from '../../support/cluster';

test('the build holds nothing from dev/ or test/', async () => {
  const {sources} = JSON.parse(await readFile('server/dist/main.js.map'));
  expect(sources).toContain('../src/main.ts');
  expect(sources.filter(source => /^[./]+(dev|test)\//.test(source))).toEqual(
    [],
  );
});

test('each missing or bad setting is named, and its value is not shown', async () => {
  const {start} = await emptyDeployment();
  const {message} = await start({
    ENCRYPTION_KEY: '',
    SMTP_URL: 'hunter2',
    PUBLIC_URL: 'http://sanh.example',
    TIME_ZONE: 'Hanoi',
  }).catch(error => error);
  expect(message.split('\n')).toEqual([
    'exit 1: ENCRYPTION_KEY is not set',
    'PUBLIC_URL must use https, unless it is on this machine',
    'SMTP_URL must be an address such as smtps://user:password@host',
    'TIME_ZONE must be a zone such as Asia/Ho_Chi_Minh',
  ]);
});

test('two servers that start at once both migrate, and a third with another key is refused', async () => {
  const {start} = await emptyDeployment();
  for (const {url} of await Promise.all([start(), start()])) {
    expect((await fetch(`${url}/health`)).status).toBe(200);
  }
  await expect(
    start({ENCRYPTION_KEY: Buffer.alloc(32).toString('base64')}),
  ).rejects.toThrow('ENCRYPTION_KEY is not the key');
});

test('a new system has no account', async () => {
  const {ctx} = await startCluster();
  expect((await ctx.pool.query('select from users')).rowCount).toBe(0);
});

test('on SIGTERM a request in hand is answered before the server exits', async () => {
  const cluster = await startCluster();
  const user = await addUser(cluster, 'executive');
  await user.session();
  const blocker = await cluster.ctx.pool.connect();
  await blocker.query('begin; select from users for update');

  const answer = user.call(sessionEndpoints.setPreferences, {language: 'vi'});
  const blocked = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(async () => (await cluster.ctx.pool.query(blocked)).rowCount)
    .toBe(1);
  const exited = cluster.first.signal('SIGTERM');
  await expect
    .poll(() => fetch(`${cluster.url}/health`).catch(() => 'refused'))
    .toBe('refused');
  blocker.release(true);

  expect(await answer).toMatchObject({language: 'vi'});
  expect(await exited).toBe(0);
});

test.each([
  ['', [404, 404, 429]],
  ['127.0.0.1', [404, 404, 404]],
])(
  'with TRUSTED_PROXIES="%s", three forwarded addresses get %j',
  async (TRUSTED_PROXIES, expected) => {
    const {start} = await emptyDeployment();
    const {url} = await start({TRUSTED_PROXIES, REQUESTS_PER_MINUTE: '2'});
    const statuses = [];
    for (const host of [1, 2, 3]) {
      const response = await fetch(
        `${url}/api/v1/deliveries/${crypto.randomUUID()}`,
        {headers: {'x-forwarded-for': `203.0.113.${host}`}},
      );
      statuses.push(response.status);
    }
    expect(statuses).toEqual(expected);
  },
);
