import {DrizzleQueryError} from 'drizzle-orm';
import {DatabaseError} from 'pg';
import type {ApiError} from '../errors';

function driverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function hasState(error: unknown, states: RegExp): boolean {
  const cause = driverError(error);
  return cause instanceof DatabaseError && states.test(cause.code ?? '');
}

/** For a write's `catch`: answers a broken constraint with its refusal. */
export function onViolation(
  constraint: string,
  refusal: ApiError,
): (error: unknown) => never {
  return error => {
    const cause = driverError(error);
    throw cause instanceof DatabaseError && cause.constraint === constraint
      ? refusal
      : error;
  };
}

/** A value that its column's type cannot hold. */
export function isBadValue(error: unknown): boolean {
  return hasState(error, /^22/);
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

/** A write names a row that is gone, or a delete takes one that is still named. */
export function breaksReference(error: unknown): boolean {
  return hasState(error, /^23503$/);
}

export function isDeadlock(error: unknown): boolean {
  return hasState(error, /^40P01$/);
}
