import {randomUUID} from 'node:crypto';
import {MINUTE} from '@sanh/common/rules/dates';
import {hashPassword} from '@sanh/server/accounts/passwords/hashing';
import {sealTotpKey} from '@sanh/server/accounts/secondFactor/totp';
import {startSignIn} from '@sanh/server/accounts/sessions/signIns';
import {users} from '@sanh/server/accounts/tables';
import {newId} from '@sanh/server/platform/database/columns';
import {Secret} from 'otpauth';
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

const password = 'mật khẩu thử nghiệm';
let passwordHash;

/** An enrolled user, whose `password` and `totpSecret` the test may read. */
export async function addUser(server, role, fields = {}) {
  const id = fields.id ?? newId();
  const totpSecret = new Secret().base32;
  passwordHash ??= hashPassword(password);
  const [user] = await server.ctx.db
    .insert(users)
    .values({
      id,
      role,
      displayName: 'Nguyễn Thị Đặng',
      email: `${role}.${randomUUID().slice(0, 8)}@sanh.example`,
      language: 'en',
      passwordHash: await passwordHash,
      codeMethod: 'totp',
      sealedTotpSecret: sealTotpKey(server.ctx, id, totpSecret),
      createdAt: server.clock.now(),
      ...fields,
    })
    .returning();
  return actAs(server, {...user, password, totpSecret});
}
