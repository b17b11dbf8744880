import {sessionEndpoints as api} from '@sanh/common/accounts/sessionEndpoints';
import {MINUTE} from '@sanh/common/rules/dates';
import {signIns} from '@sanh/server/accounts/sessions/tables';
import {expect, test} from 'vitest';
import {addUser} from '../../support/actors';
import {callsTo, serverForFile} from '../../support/testServer';

const server = await serverForFile();
const signedOut = {status: 401, code: 'unauthenticated'};

const signIn = async () => (await addUser(server, 'executive')).session();
const using = ({accessToken}) =>
  callsTo(server.url, () => ({authorization: `Bearer ${accessToken}`}));
const refresh = ({refreshToken}) => server.call(api.refresh, {refreshToken});

test('tokens are neither stored nor logged', async () => {
  const tokens = await refresh(await signIn());
  await using(tokens).call(api.me);
  const kept = JSON.stringify([
    await server.ctx.db.select().from(signIns),
    server.logLines,
  ]);
  expect(kept).toContain('/api/v1/me');
  expect(kept).not.toContain(tokens.accessToken);
  expect(kept).not.toContain(tokens.refreshToken);
});

test('an access token lasts 15 minutes', async () => {
  const first = await signIn();
  server.clock.advance(15 * MINUTE);
  await expect(using(first).call(api.me)).rejects.toMatchObject(signedOut);
  expect(await using(await refresh(first)).call(api.me)).toEqual(first.user);
});

test('a refresh whose answer was lost can be retried', async () => {
  const first = await signIn();
  await refresh(first);
  expect(await using(await refresh(first)).call(api.me)).toEqual(first.user);
});

test('reusing a refresh token after its successor ends the sign-in', async () => {
  const first = await signIn();
  const second = await refresh(first);
  await using(second).call(api.me);
  await expect(refresh(first)).rejects.toMatchObject(signedOut);
  await expect(using(second).call(api.me)).rejects.toMatchObject(signedOut);
});

test('reads and refreshes do not keep an idle sign-in alive', async () => {
  const first = await signIn();
  server.clock.advance(29 * MINUTE);
  const second = await refresh(first);
  await using(second).call(api.me);
  server.clock.advance(MINUTE);
  await expect(using(second).call(api.me)).rejects.toMatchObject(signedOut);
  await expect(refresh(second)).rejects.toMatchObject(signedOut);
});

test('a reported touch counts from when it happened', async () => {
  const first = await signIn();
  server.clock.advance(14 * MINUTE);
  await using(first).call(api.reportActivity, {idleMs: 4 * MINUTE});
  server.clock.advance(25 * MINUTE);
  const second = await refresh(first);
  server.clock.advance(MINUTE);
  await expect(refresh(second)).rejects.toMatchObject(signedOut);
});

test('signing out ends both tokens', async () => {
  const tokens = await signIn();
  await using(tokens).call(api.signOut);
  await expect(using(tokens).call(api.me)).rejects.toMatchObject(signedOut);
  await expect(refresh(tokens)).rejects.toMatchObject(signedOut);
});
