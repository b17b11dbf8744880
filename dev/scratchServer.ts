import type {Context} from '@sanh/server/platform/context';
import {openContext} from '@sanh/server/platform/openContext';
import type {Environment} from '@sanh/server/platform/settings';
import {serve} from '@sanh/server/serve';
import {createScratchDatabase} from './databases';
import {startDevWorld} from './devWorld';

/** Runs `work` against the real server, on an empty database that is dropped afterwards. */
export async function withScratchServer<Result>(
  settings: Environment,
  work: (ctx: Context, url: string) => Promise<Result>,
): Promise<Result> {
  const database = await createScratchDatabase();
  const world = await startDevWorld({
    ...settings,
    DATABASE_URL: database.url,
    PORT: '0',
  });
  const ctx = await openContext(world);
  const server = await serve(ctx);
  try {
    return await work(ctx, `http://127.0.0.1:${server.port}`);
  } finally {
    await server.stop();
    await world.mail.stop();
    await database.drop();
  }
}
