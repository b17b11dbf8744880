import {DrizzleQueryError} from 'drizzle-orm';
import {DatabaseError} from 'pg';

function driverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function violates(error: unknown, constraint: string): boolean {
  const cause = driverError(error);
  return cause instanceof DatabaseError && cause.constraint === constraint;
}

/** A value that its column's type cannot hold. */
export function isBadValue(error: unknown): boolean {
  const cause = driverError(error);
  return cause instanceof DatabaseError && /^22/.test(cause.code ?? '');
}

const LOST_STATES = /^(08|53300|57P)/;
// The driver gives its own connection errors no code.
const LOST_MESSAGES =
  /ECONN|EPIPE|Connection terminated|connection error|timeout exceeded when trying to connect/;

export function isConnectionLoss(error: unknown): boolean {
  const cause = driverError(error);
  if (cause instanceof DatabaseError) return LOST_STATES.test(cause.code ?? '');
  if (cause instanceof AggregateError) {
    return cause.errors.some(isConnectionLoss);
  }
  return cause instanceof Error && LOST_MESSAGES.test(cause.message);
}

/** A delete that a foreign key refused. */
export function isStillReferenced(error: unknown): boolean {
  const cause = driverError(error);
  return cause instanceof DatabaseError && cause.code === '23503';
}
