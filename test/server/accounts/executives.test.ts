import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {accountEndpoints as api} from '@sanh/common/accounts/accountEndpoints';
import {users} from '@sanh/server/accounts/tables';
import {and, eq, isNull} from 'drizzle-orm';
import {beforeEach, describe, expect, test} from 'vitest';
import {devSettings} from '../../../dev/devWorld';
import {
  acceptInvitation,
  invite,
  linkIn,
  signInAs,
  takeMessage,
} from '../../support/accounts';
import {addUser} from '../../support/actors';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();

describe('the last executive', () => {
  const disable = (actor, {id}) => actor.call(api.disable, {id});
  const demote = (actor, {id, displayName}) =>
    actor.call(api.update, {id, displayName, role: 'staff'});

  beforeEach(async () => {
    await server.ctx.db.update(users).set({disabledAt: server.clock.now()});
  });

  test('is neither disabled nor demoted, even with another one invited', async () => {
    const last = await addUser(server, 'executive');
    await invite(server, last, {role: 'executive'});
    for (const remove of [disable, demote]) {
      await expect(remove(last, last)).rejects.toMatchObject({
        status: 409,
        code: 'last_executive',
      });
    }
  });

  test('survives when all of them remove each other at once', async () => {
    const all = await Promise.all(
      Array.from({length: 6}, () => addUser(server, 'executive')),
    );
    await Promise.all(all.map(actor => actor.session()));
    await Promise.allSettled(
      all.flatMap((actor, at) => [
        disable(actor, all.at(at - 1)),
        demote(actor, actor),
      ]),
    );
    expect(
      await server.ctx.db.$count(
        users,
        and(eq(users.role, 'executive'), isNull(users.disabledAt)),
      ),
    ).toBeGreaterThanOrEqual(1);
  });
});

describe('the executive command', {timeout: 90_000}, () => {
  const run = (...args) =>
    promisify(execFile)(
      'npm',
      ['run', '--silent', 'executive', '--', ...args],
      {
        env: {
          ...process.env,
          ...devSettings,
          DATABASE_URL: server.ctx.settings.DATABASE_URL,
          SMTP_URL: server.mail.url,
        },
      },
    );

  test('prints and mails an invitation, and resets an executive who is locked out', async () => {
    const email = 'ha.pham@sanh.example';
    async function inviteAndAccept() {
      const token = linkIn({text: (await run(email, 'Phạm Thu Hà')).stdout});
      expect(linkIn(await takeMessage(server.mail, email))).toBe(token);
      return acceptInvitation(server, {token});
    }

    const first = await inviteAndAccept();
    expect(first).toMatchObject({
      role: 'executive',
      displayName: 'Phạm Thu Hà',
    });
    await Promise.allSettled(
      [1, 2, 3, 4, 5].map(() => signInAs(server, {email, password: 'a guess'})),
    );
    expect((await signInAs(server, await inviteAndAccept())).user.id).toBe(
      first.id,
    );
  });

  test('does not take over an account of another role', async () => {
    const staff = await addUser(server, 'staff');
    await expect(run(staff.email, 'Ai Đó')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('is a staff account'),
    });
    expect((await signInAs(server, staff)).user.displayName).toBe(
      staff.displayName,
    );
  });
});
