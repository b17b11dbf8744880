import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {SECOND} from '@sanh/common/rules/dates';
import {allJobs, allRoutes, runDailyJob} from './areas';
import {createHttpApp} from './http/createHttpApp';
import {startLiveHub} from './http/liveHub';
import type {Context} from './platform/context';
import {OperatorError} from './platform/errors';
import {runJobs} from './platform/jobs';

const DRAIN_LIMIT = 20 * SECOND;

export interface RunningServer {
  port: number;
  /** Finishes the requests and jobs in hand, then closes the database. */
  stop(): Promise<void>;
}

async function drain(server: Server): Promise<void> {
  // A kept-alive connection stays open after its last answer unless it is closed.
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const limit = setTimeout(() => server.closeAllConnections(), DRAIN_LIMIT);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(limit);
}

/** Starts the API, the live connection and the job queue. */
export async function serve(ctx: Context): Promise<RunningServer> {
  const {HOST, PORT} = ctx.settings;
  // Longer than a proxy's usual minute, so that the proxy is the one to hang up.
  const server = createServer(
    {keepAliveTimeout: 65 * SECOND},
    createHttpApp(ctx, allRoutes),
  );
  await once(server.listen(PORT, HOST), 'listening').catch((cause: Error) => {
    throw new OperatorError(
      `Cannot listen (${cause.message}): check HOST and PORT.`,
      {cause},
    );
  });
  const live = startLiveHub(ctx, server);
  const stopping = new AbortController();
  const working = runJobs(ctx, allJobs, runDailyJob, stopping.signal);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      stopping.abort();
      await Promise.all([drain(server), live.stop(), working]);
      await ctx.pool.end();
    },
  };
}
