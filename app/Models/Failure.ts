import {
  errorCatalog,
  type ErrorCode,
  type ErrorDetails,
} from '@sanh/common/api/errors';

/** Why a call did not succeed, as plain data that Redux can hold. */
export interface Failure extends ErrorDetails {
  code: ErrorCode | 'unreachable' | 'timeout';
  /** Absent when no answer came. */
  status?: number;
}

/** What the client throws. */
export class CallFailed extends Error {
  constructor(readonly failure: Failure) {
    super(failure.code);
  }
}

function isFailure(value: unknown): value is Failure {
  if (typeof value !== 'object' || !value || !('code' in value)) return false;
  const code = String(value.code);
  return code in errorCatalog || code === 'unreachable' || code === 'timeout';
}

export function toFailure(error: unknown): Failure {
  if (error instanceof CallFailed) return error.failure;
  return isFailure(error) ? error : {code: 'internal'};
}

const GATEWAY_STATUSES = [502, 503, 504];

/** True when the server, or its database, could not be reached. */
export function isOutage({code, status = 0}: Failure): boolean {
  return (
    code === 'unreachable' ||
    code === 'timeout' ||
    GATEWAY_STATUSES.includes(status)
  );
}

/** True when the record is gone, or is no longer this user's to see. */
export function isWithheld({code}: Failure): boolean {
  return code === 'not_found' || code === 'forbidden';
}
