import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {SECOND} from '@sanh/common/rules/dates';
import {sql} from 'drizzle-orm';
import {
  Logger,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type {Context} from './context';

/**
 * Work on one record, done after commit and retried with backoff while it
 * throws. It may run twice. The queue holds only the record's id.
 */
export interface Job {
  name: string;
  run: (ctx: Context, recordId: string) => Promise<void>;
}

/** Brings stored state in line with the date; safe to run late, twice or at once. */
export type DailyStep = (ctx: Context) => Promise<void>;

/** Call it in the transaction that writes the record. Bulk work waits for all other. */
export async function enqueue(
  {db}: Context,
  {name}: Job,
  recordId: string,
  {bulk = false} = {},
): Promise<void> {
  await db.execute(
    sql`select graphile_worker.add_job(${name}, ${JSON.stringify(recordId)}::json, job_key => ${`${name}:${recordId}`}, priority => ${bulk ? 1 : 0})`,
  );
}

export function queueOptions({pool, log}: Context): RunnerOptions {
  const levels = {
    error: 'error',
    warning: 'warn',
    info: 'debug',
    debug: 'debug',
  } as const;
  return {
    pgPool: pool,
    logger: new Logger(() => (level, message) => log[levels[level]](message)),
  };
}

function startWorkers(
  ctx: Context,
  jobs: readonly Job[],
  daily: DailyStep,
): Promise<Runner> {
  const asTask = (job: Job): [string, Task] => [
    job.name,
    recordId =>
      job.run(ctx, String(recordId)).catch((err: unknown) => {
        // The queue logs and stores what is thrown, which could quote private data.
        ctx.log.warn({err, job: job.name}, 'A job failed');
        throw new Error('See the log');
      }),
  ];
  return run({
    ...queueOptions(ctx),
    concurrency: 4,
    noHandleSignals: true,
    // Unbatched, a job's outcome is written unawaited, and a failed write ends the process.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    crontab: `${ctx.settings.DAILY_JOB_CRON} daily ?max=3`,
    taskList: Object.fromEntries(
      [...jobs, {name: 'daily', run: daily}].map(asTask),
    ),
  });
}

/** Works through the queue until aborted. A database outage stops the workers, so they are started anew. */
export async function runJobs(
  ctx: Context,
  jobs: readonly Job[],
  daily: DailyStep,
  signal: AbortSignal,
): Promise<void> {
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const workers = await startWorkers(ctx, jobs, daily);
      if (await Promise.race([workers.promise, aborted])) {
        return await workers.stop();
      }
    } catch (err) {
      ctx.log.warn({err}, 'Cannot work on the job queue');
    }
    await sleep(SECOND);
  }
}
