import {OperatorError} from '../platform/errors';
import {describeError} from '../platform/log';

/** Runs a program's body; what the operator can mend is said without a stack trace. */
export async function runCommand(body: () => Promise<void>): Promise<void> {
  try {
    await body();
  } catch (error) {
    console.error(
      error instanceof OperatorError ? error.message : describeError(error),
    );
    process.exit(1);
  }
}

/** Resolves on the first SIGTERM or SIGINT. */
export function stopRequested(): Promise<unknown> {
  return new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
}
