import type {ErrorCode} from '@sanh/common/api/errors';
import {breaksReference, onViolation} from '../platform/database/sqlErrors';
import {ApiError, fieldError} from '../platform/errors';

/** For a write's `catch`: blames a broken unique constraint on a field. */
export function asTaken(
  constraint: string,
  field: string,
): (error: unknown) => never {
  return onViolation(constraint, fieldError(field, 'taken'));
}

/** For a delete's `catch`: says that other records still name this one. */
export function asInUse(code: ErrorCode): (error: unknown) => never {
  return error => {
    throw breaksReference(error) ? new ApiError(code) : error;
  };
}
