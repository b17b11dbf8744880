import {createHmac, timingSafeEqual} from 'node:crypto';
import {MINUTE, SECOND} from '@sanh/common/rules/dates';
import type {Request} from 'express';
import type {Context} from '../platform/context';
import {ApiError} from '../platform/errors';

export const TIMESTAMP_HEADER = 'x-sanh-timestamp';
export const SIGNATURE_HEADER = 'x-sanh-signature';

const CLOCK_TOLERANCE = 5 * MINUTE;

interface Call {
  /** Seconds since 1970. */
  timestamp: string;
  method: string;
  /** With its query string. */
  path: string;
  body?: Buffer | string;
}

export function signatureOf(
  key: string,
  {timestamp, method, path, body = ''}: Call,
): string {
  return createHmac('sha256', key)
    .update(`${timestamp}\n${method}\n${path}\n`)
    .update(body)
    .digest('hex');
}

/** Lets in only a recent call that was signed with the operator's key. */
export function requireSignature(
  {settings, clock}: Context,
  request: Request,
  body?: Buffer,
): void {
  const key = settings.INTEGRATION_KEY;
  const timestamp = request.get(TIMESTAMP_HEADER) ?? '';
  const recent =
    Math.abs(clock.now().getTime() - Number(timestamp) * SECOND) <=
    CLOCK_TOLERANCE;
  if (!key || !recent) throw new ApiError('unauthenticated');

  const expected = Buffer.from(
    signatureOf(key, {
      timestamp,
      method: request.method,
      path: request.originalUrl,
      body,
    }),
    'hex',
  );
  const given = Buffer.from(request.get(SIGNATURE_HEADER) ?? '', 'hex');
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
    throw new ApiError('unauthenticated');
  }
}
