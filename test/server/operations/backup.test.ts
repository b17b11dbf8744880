import {execFile} from 'node:child_process';
import {mkdtemp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {findViewer} from '@sanh/server/accounts/sessions/viewers';
import {backUp} from '@sanh/server/backup/backUp';
import {restore} from '@sanh/server/backup/restore';
import {cursorAt, locateCursor} from '@sanh/server/platform/changes';
import {readFile as readStoredFile} from '@sanh/server/platform/files/fileStore';
import {openContext} from '@sanh/server/platform/openContext';
import {sha256} from '@sanh/server/platform/vault';
import {Client} from 'pg';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {createScratchDatabase} from '../../../dev/databases';
import {loadDemo} from '../../../dev/demo/loadDemo';
import {devSettings} from '../../../dev/devWorld';
import {addUser} from '../../support/actors';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
const {settings} = server.ctx;
const otherKey = Buffer.alloc(32, 7);
const folder = await mkdtemp(path.join(tmpdir(), 'sanh-backup-'));
afterAll(() => rm(folder, {recursive: true}));

function run(command, DATABASE_URL, file) {
  const env = {
    ...process.env,
    DATABASE_URL,
    ENCRYPTION_KEY: devSettings.ENCRYPTION_KEY,
  };
  return promisify(execFile)('npm', ['run', command, '--', file], {env});
}

async function emptyDatabase() {
  const {url, drop} = await createScratchDatabase();
  onTestFinished(drop);
  return url;
}

async function rowCounts(url) {
  const client = new Client(url);
  await client.connect();
  const counts = {};
  const {rows} = await client.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  for (const {tablename} of rows) {
    counts[tablename] = (
      await client.query(`select from "${tablename}"`)
    ).rowCount;
  }
  await client.end();
  return counts;
}

await loadDemo(server.ctx);
const {accessToken} = await (await addUser(server, 'executive')).session();
const backup = path.join(folder, 'whole.sanh');
await run('backup', settings.DATABASE_URL, backup);
const bytes = await readFile(backup);

test('a restore brings back every row and document, but no sign-in or cursor', async () => {
  const DATABASE_URL = await emptyDatabase();
  await run('restore', DATABASE_URL, backup);
  expect(await rowCounts(DATABASE_URL)).toEqual({
    ...(await rowCounts(settings.DATABASE_URL)),
    sign_ins: 0,
  });

  const restored = await openContext({
    ...server.ctx,
    settings: {...settings, DATABASE_URL},
  });
  onTestFinished(() => restored.pool.end());
  const {rows: files} = await server.ctx.pool.query(
    'select id, sha256 from files',
  );
  expect(files.length).toBeGreaterThan(10);
  for (const file of files) {
    expect(sha256((await readStoredFile(restored, file.id)).bytes)).toBe(
      file.sha256,
    );
  }

  expect(await findViewer(server.ctx, accessToken)).toBeDefined();
  expect(await findViewer(restored, accessToken)).toBeUndefined();
  const {head} = await locateCursor(server.ctx, 'directory');
  expect(
    (await locateCursor(restored, 'directory', cursorAt(head))).since,
  ).toBeNull();
});

test.each([
  ['is cut in half', bytes.subarray(0, bytes.length / 2), {}, 'cut short'],
  ['lacks only its closing frame', bytes.subarray(0, -36), {}, 'cut short'],
  ['has a changed byte', bytes.with(-40, bytes.at(-40) ^ 1), {}, 'damaged'],
  ['is something else', 'PGDMP and so on, and so on', {}, 'not a backup'],
  [
    'was made with another key',
    bytes,
    {ENCRYPTION_KEY: otherKey},
    'ENCRYPTION_KEY',
  ],
])(
  'a file that %s changes nothing',
  async (_, content, overrides, complaint) => {
    const DATABASE_URL = await emptyDatabase();
    const file = path.join(folder, 'bad.sanh');
    await writeFile(file, content);
    await expect(
      restore({...settings, DATABASE_URL, ...overrides}, file),
    ).rejects.toThrow(complaint);
    expect(await rowCounts(DATABASE_URL)).toEqual({});
  },
);

test('a database in use is left alone', async () => {
  const before = await rowCounts(settings.DATABASE_URL);
  await expect(
    run('restore', settings.DATABASE_URL, backup),
  ).rejects.toMatchObject({code: 1, stderr: expect.stringContaining('in use')});
  expect(await rowCounts(settings.DATABASE_URL)).toEqual(before);
});

test("a backup under a key that is not the database's is refused", async () => {
  const before = await readdir(folder);
  await expect(
    backUp({...settings, ENCRYPTION_KEY: otherKey}, path.join(folder, 'new')),
  ).rejects.toThrow('ENCRYPTION_KEY');
  expect(await readdir(folder)).toEqual(before);
});
