import type {Endpoint, OutputOf} from '@sanh/common/api/endpoint';
import {errorBody} from '@sanh/common/api/errors';
import {wireRequest} from '@sanh/common/api/request';
import {fileEndpoints} from '@sanh/common/files/endpoints';
import {SECOND} from '@sanh/common/rules/dates';
import {byteLimits, inMegabytes} from '@sanh/common/rules/limits';
import type {ApiClient} from '../../Models/ApiClient';
import type {FileShelf} from '../../Models/Device';
import {CallFailed, toFailure} from '../../Models/Failure';

const CALL_TIMEOUT = 15 * SECOND;

/** An upload also gets the time that its bytes take on a poor connection. */
const SLOWEST_BYTES_PER_SECOND = 50_000;

/** What is not JSON came from a proxy or a Wi-Fi login page, not from the server. */
function parseAnswer(body: string, status: number): unknown {
  try {
    return JSON.parse(body);
  } catch {
    throw new CallFailed({
      code: status === 413 ? 'too_large' : 'unreachable',
      status,
    });
  }
}

function refusal(body: string, status: number): CallFailed {
  return new CallFailed({
    ...toFailure(errorBody.safeParse(parseAnswer(body, status)).data),
    status,
  });
}

export function createHttpClient(
  serverUrl: string,
  files: FileShelf,
  send: typeof fetch = fetch,
): ApiClient {
  async function exchange(
    path: string,
    request: RequestInit,
    timeout: number,
  ): Promise<[Response, string]> {
    const aborter = new AbortController();
    const timer = setTimeout(() => aborter.abort(), timeout);
    try {
      const response = await send(serverUrl + path, {
        ...request,
        signal: aborter.signal,
      });
      return [response, await response.text()];
    } catch {
      throw new CallFailed({
        code: aborter.signal.aborted ? 'timeout' : 'unreachable',
      });
    } finally {
      clearTimeout(timer);
    }
  }

  async function ask<E extends Endpoint>(
    {method}: E,
    path: string,
    request: RequestInit,
    timeout = CALL_TIMEOUT,
  ): Promise<OutputOf<E>> {
    const [{ok, status}, body] = await exchange(
      path,
      {...request, method},
      timeout,
    );
    if (!ok) throw refusal(body, status);
    return (
      status === 204 ? undefined : parseAnswer(body, status)
    ) as OutputOf<E>;
  }

  function bearer(accessToken?: string): Record<string, string> {
    return accessToken ? {authorization: `Bearer ${accessToken}`} : {};
  }

  return {
    call(endpoint, input, accessToken) {
      const {path, body} = wireRequest(endpoint, input);
      return ask(endpoint, path, {
        body,
        headers: {'content-type': 'application/json', ...bearer(accessToken)},
      });
    },

    async upload(kind, file, accessToken) {
      if (file.size > byteLimits[kind]) {
        throw new CallFailed({
          code: 'file_too_large',
          status: 413,
          detail: inMegabytes(byteLimits[kind]),
        });
      }
      const body = new FormData();
      await files.appendTo(body, file);
      const {path} = wireRequest(fileEndpoints.upload, {kind});
      const timeout =
        CALL_TIMEOUT + (file.size / SLOWEST_BYTES_PER_SECOND) * SECOND;
      return ask(
        fileEndpoints.upload,
        path,
        {body, headers: bearer(accessToken)},
        timeout,
      );
    },

    async download(url, accessToken) {
      const result = await files
        .download(serverUrl + url, bearer(accessToken))
        .catch(() => {
          throw new CallFailed({code: 'unreachable'});
        });
      if (!result.ok) throw refusal(result.body, result.status);
      return result.file;
    },
  };
}
