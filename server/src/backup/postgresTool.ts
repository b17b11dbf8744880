import {spawn} from 'node:child_process';
import {once} from 'node:events';
import type {Readable, Writable} from 'node:stream';
import {text} from 'node:stream/consumers';
import {OperatorError} from '../platform/errors';

type Pipe = (streams: {stdin: Writable; stdout: Readable}) => Promise<void>;

/** Runs one of PostgreSQL's programs on a database, while `pipe` feeds or reads it. */
export async function runPostgresTool(
  program: string,
  options: string[],
  databaseUrl: string,
  pipe: Pipe,
): Promise<void> {
  // Any user of the machine can read a program's arguments.
  const address = new URL(databaseUrl);
  const password = address.password && {
    PGPASSWORD: decodeURIComponent(address.password),
  };
  address.password = '';

  const child = spawn(
    program,
    [...options, '--no-password', `--dbname=${address.href}`],
    {env: {...process.env, ...password}},
  );
  await once(child, 'spawn').catch((cause: unknown) => {
    throw new OperatorError(
      `${program} is not on PATH: install PostgreSQL's client programs.`,
      {cause},
    );
  });

  const complaints = text(child.stderr);
  const [piped] = await Promise.allSettled([pipe(child), once(child, 'close')]);
  const failure: unknown = piped.status === 'rejected' && piped.reason;
  // When one side fails the other sees only a broken pipe, so the cause comes first.
  if (failure instanceof OperatorError) throw failure;
  if (child.exitCode !== 0 || failure) {
    const reasons = [
      (await complaints).trim(),
      failure instanceof Error && failure.message,
    ];
    throw new OperatorError(
      `${program} did not finish: ${reasons.filter(Boolean).join('\n')}`,
    );
  }
}
