import {randomUUID} from 'node:crypto';
import {MINUTE} from '@sanh/common/rules/dates';
import {startSignIn} from '@sanh/server/accounts/sessions/signIns';
import {users} from '@sanh/server/accounts/tables';
import {callsTo} from './testServer';

/** A user who can call the API, and signs in again whenever the clock has jumped. */
export function actAs(server, user) {
  let signIn;
  function session() {
    const now = server.clock.now();
    if (!signIn || Math.abs(now - signIn.at) > 10 * MINUTE) {
      signIn = {at: now, session: startSignIn(server.ctx, user)};
    }
    return signIn.session;
  }
  const headers = async () => ({
    authorization: `Bearer ${(await session()).accessToken}`,
  });
  return {...user, session, ...callsTo(server.url, headers)};
}

export async function addUser(server, role, fields = {}) {
  const [user] = await server.ctx.db
    .insert(users)
    .values({
      role,
      displayName: 'Nguyễn Thị Đặng',
      email: `${role}.${randomUUID().slice(0, 8)}@sanh.example`,
      language: 'en',
      codeMethod: 'totp',
      createdAt: server.clock.now(),
      ...fields,
    })
    .returning();
  return actAs(server, user);
}
