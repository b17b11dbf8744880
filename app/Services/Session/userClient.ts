import {
  sessionEndpoints,
  type Tokens,
} from '@sanh/common/accounts/sessionEndpoints';
import type {ApiClient, UserClient} from '../../Models/ApiClient';
import {CallFailed, toFailure} from '../../Models/Failure';

export interface TokenHolder {
  /** Null once the sign-in has ended. */
  current(): Tokens | null;
  replace(tokens: Tokens): Promise<void>;
  /** The server no longer knows this sign-in. */
  refused(): void;
}

function isRefusedToken(error: unknown): boolean {
  return toFailure(error).code === 'unauthenticated';
}

export function createUserClient(
  client: ApiClient,
  holder: TokenHolder,
): UserClient {
  let refreshing: Promise<void> | undefined;

  function tokens(): Tokens {
    const current = holder.current();
    if (!current) throw new CallFailed({code: 'unauthenticated', status: 401});
    return current;
  }

  /** Only the server's own refusal ends the sign-in; an outage never does. */
  async function refresh({refreshToken}: Tokens): Promise<void> {
    try {
      await holder.replace(
        await client.call(sessionEndpoints.refresh, {refreshToken}),
      );
    } catch (error) {
      if (isRefusedToken(error)) holder.refused();
      throw error;
    } finally {
      refreshing = undefined;
    }
  }

  async function withToken<Result>(
    attempt: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const used = tokens();
    try {
      return await attempt(used.accessToken);
    } catch (error) {
      if (!isRefusedToken(error)) throw error;
    }
    if (tokens() === used) refreshing ??= refresh(used);
    await refreshing;
    return attempt(tokens().accessToken);
  }

  return {
    withToken,
    call: (endpoint, input) =>
      withToken(token => client.call(endpoint, input, token)),
    upload: (kind, file) =>
      withToken(token => client.upload(kind, file, token)),
    download: url => withToken(token => client.download(url, token)),
  };
}
