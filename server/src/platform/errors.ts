import {
  errorCatalog,
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
} from '@sanh/common/api/errors';
import type {Problem, ProblemCode} from '@sanh/common/api/problems';

/** A refusal that the caller is meant to see. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    const [status, message] = errorCatalog[code];
    super(message);
    this.status = status;
  }

  get body(): ErrorBody {
    return {code: this.code, message: this.message, ...this.details};
  }
}

/** Something that whoever runs the server must mend; the message says what. */
export class OperatorError extends Error {}

/** A refusal that a form shows beside one field. */
export function fieldError(
  path: string,
  code: ProblemCode,
  detail?: Problem['detail'],
): ApiError {
  return new ApiError('invalid_input', {fields: {[path]: {code, detail}}});
}

/** The first row. Missing and out of scope look the same: 404. */
export function found<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new ApiError('not_found');
  return row;
}
