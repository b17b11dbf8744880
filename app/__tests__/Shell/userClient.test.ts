import {sessionEndpoints as api} from '@sanh/common/accounts/sessionEndpoints';
import {createUserClient} from '../../Services/Session/userClient';
import {createMemoryClient, refusal} from '../support/memoryClient';

function withExpiredToken(answerRefresh) {
  const server = createMemoryClient();
  server.on(api.refresh, answerRefresh);
  server.on(api.me, (_, token) =>
    token === 'new' ? 'me' : Promise.reject(refusal('unauthenticated')),
  );
  const held = {tokens: {accessToken: 'old', refreshToken: 'first'}};
  const client = createUserClient(server, {
    current: () => held.tokens,
    replace: async tokens => void (held.tokens = tokens),
    refused: () => (held.tokens = null),
  });
  return {server, held, me: () => client.call(api.me, {})};
}

test('calls that meet an expired token share one refresh', async () => {
  const {server, me} = withExpiredToken({
    accessToken: 'new',
    refreshToken: 'second',
  });
  expect(await Promise.all([me(), me(), me()])).toEqual(['me', 'me', 'me']);
  expect(server.inputsOf(api.refresh)).toEqual([{refreshToken: 'first'}]);
});

test.each([
  ['internal', true],
  ['unavailable', true],
  ['rate_limited', true],
  ['unauthenticated', false],
])(
  'after a refresh fails as %s, being signed in is %s',
  async (code, signedIn) => {
    const {held, me} = withExpiredToken(() => Promise.reject(refusal(code)));
    await expect(me()).rejects.toMatchObject({failure: {code}});
    expect(held.tokens !== null).toBe(signedIn);
  },
);
