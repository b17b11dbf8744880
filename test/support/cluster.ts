import {today} from '@sanh/server/platform/context';
import {openContext} from '@sanh/server/platform/openContext';
import {onTestFinished} from 'vitest';
import {createScratchDatabase} from '../../dev/databases';
import {devSettings, NEVER, startDevWorld} from '../../dev/devWorld';
import {startServerProcess} from '../../dev/serverProcess';
import {actAs} from './actors';

/** An empty database on which a test starts real server processes. */
export async function emptyDeployment() {
  const database = await createScratchDatabase();
  const world = await startDevWorld({
    DATABASE_URL: database.url,
    LOG_LEVEL: 'silent',
  });
  const settings = {
    ...devSettings,
    DATABASE_URL: database.url,
    SMTP_URL: world.mail.url,
    DAILY_JOB_CRON: NEVER,
  };
  const started = [];
  onTestFinished(async () => {
    await Promise.all(started.map(node => node.signal('SIGKILL')));
    await world.mail.stop();
    await database.drop();
  });

  async function start(overrides) {
    const node = await startServerProcess({...settings, ...overrides});
    started.push(node);
    return node;
  }
  return {world, start};
}

/**
 * A deployment with its first process running. It can stand wherever a test
 * server does, except that its clock is the real one.
 */
export async function startCluster() {
  const {world, start} = await emptyDeployment();
  const first = await start();
  const ctx = await openContext(world);
  onTestFinished(() => ctx.pool.end());

  const cluster = {
    ...world,
    ctx,
    first,
    start,
    url: first.url,
    today: () => today(ctx),
  };
  return {...cluster, through: ({url}, user) => actAs({...cluster, url}, user)};
}
