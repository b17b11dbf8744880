import {SECOND} from '@sanh/common/rules/dates';
import {
  SIGNATURE_HEADER,
  signatureOf,
  TIMESTAMP_HEADER,
} from '@sanh/server/http/signedCalls';

/** The headers with which one of the operator's systems signs a call. */
export function signedHeaders(
  key: string,
  now: Date,
  call: {method: string; path: string; body?: string},
): Record<string, string> {
  const timestamp = String(Math.floor(now.getTime() / SECOND));
  return {
    [TIMESTAMP_HEADER]: timestamp,
    [SIGNATURE_HEADER]: signatureOf(key, {...call, timestamp}),
  };
}
