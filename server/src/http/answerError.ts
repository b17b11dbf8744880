import type {ErrorRequestHandler} from 'express';
import {
  breaksReference,
  isConnectionLoss,
  isDeadlock,
} from '../platform/database/sqlErrors';
import {ApiError} from '../platform/errors';

function asApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  // Express and its body parser mark the requests that they refuse.
  const status =
    error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError('too_large');
  if (status < 500) return new ApiError('invalid_input');

  // A record that the call had checked was removed before the call wrote.
  if (breaksReference(error)) return new ApiError('not_found');
  const willPass = isConnectionLoss(error) || isDeadlock(error);
  return new ApiError(willPass ? 'unavailable' : 'internal');
}

export const answerError: ErrorRequestHandler = (
  err: unknown,
  request,
  response,
  _next,
) => {
  const {status, body} = asApiError(err);
  if (status >= 500) request.log.error({err}, 'A request failed');
  if (status === 429) response.set('retry-after', '60');
  response.status(status).json(body);
};
