import {DrizzleQueryError} from 'drizzle-orm';
import {pino, type DestinationStream, type Logger} from 'pino';
import type {Settings} from './settings';

/** Keeps a query's parameters, and the rows that PostgreSQL quotes, out of logs. */
export function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return {query: error.query, ...describeError(error.cause)};
  }
  if (!(error instanceof Error)) return {message: String(error)};
  const code = 'code' in error ? error.code : undefined;
  return {type: error.name, code, message: error.message, stack: error.stack};
}

export function createLog(
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: describeError}}, destination);
}
