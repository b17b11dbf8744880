import {accountEndpoints} from '@sanh/common/accounts/accountEndpoints';
import type {InputOf} from '@sanh/common/api/endpoint';
import {changeCredentials} from '@sanh/server/accounts/credentials';
import {inviteExecutive} from '@sanh/server/accounts/invitations/inviteExecutive';
import {inviteUser} from '@sanh/server/accounts/invitations/inviteUser';
import {saveOperator} from '@sanh/server/accounts/operator';
import {hashPassword} from '@sanh/server/accounts/passwords/hashing';
import {
  newTotp,
  openTotpKey,
  sealTotpKey,
} from '@sanh/server/accounts/secondFactor/totp';
import {users} from '@sanh/server/accounts/tables';
import {createTenant} from '@sanh/server/accounts/tenants/saveTenant';
import {centers} from '@sanh/server/directory/tables';
import {transact} from '@sanh/server/platform/database/transaction';
import {found} from '@sanh/server/platform/errors';
import {eq} from 'drizzle-orm';
import logins from '../logins.json' with {type: 'json'};
import {totpCode} from '../standIns/authenticator';
import {demoOperator, demoRegions} from './companies';
import type {Stage} from './stage';

/** Accepts an invitation with the test login's secrets. Other users get no password. */
async function enrol(stage: Stage, email: string): Promise<void> {
  const {id} = (await stage.as(email)).viewer;
  const login = logins.find(candidate => candidate.email === email);
  const key = login?.totpSecret ?? newTotp(email).key;
  const passwordHash = login ? await hashPassword(login.password) : null;
  await transact(stage.ctx, tx =>
    changeCredentials(tx, id, {
      passwordHash,
      codeMethod: 'totp',
      sealedTotpSecret: sealTotpKey(tx, id, key),
    }),
  );
}

async function addUser(
  stage: Stage,
  invitation: InputOf<typeof accountEndpoints.invite>,
): Promise<void> {
  await inviteUser(
    await stage.as(demoOperator.email),
    accountEndpoints.invite.input.parse(invitation),
  );
  await enrol(stage, invitation.email);
}

export async function seedExecutive(stage: Stage): Promise<void> {
  const {email, representative: displayName} = demoOperator;
  await inviteExecutive(stage.ctx, {email, displayName});
  await enrol(stage, email);
  await saveOperator(await stage.as(email), demoOperator);
}

export async function seedAccounts(stage: Stage): Promise<void> {
  const executive = await stage.as(demoOperator.email);
  const rows = await stage.ctx.db
    .select({id: centers.id})
    .from(centers)
    .orderBy(centers.code);
  const allCenterIds = rows.map(({id}) => id);
  const share = Math.ceil(allCenterIds.length / demoRegions.length);

  for (const [region, {staff, tenants}] of demoRegions.entries()) {
    const own = allCenterIds.slice(region * share, (region + 1) * share);
    const centerIds = own.length > 0 ? own : allCenterIds;
    await addUser(stage, {...staff, role: 'staff', centerIds});

    for (const details of tenants) {
      const tenant = await createTenant(executive, {
        ...details,
        centerIds: centerIds.slice(0, 2),
      });
      await addUser(stage, {
        role: 'tenant',
        tenantId: tenant.id,
        email: details.email,
        displayName: details.representative,
      });
    }
  }

  await addUser(stage, {
    role: 'stakeholder',
    email: 'stakeholder@sanh.example',
    displayName: 'Võ Hoài Nam',
    centerIds: allCenterIds.slice(0, 1),
  });
}

/** A code that the user can spend at the stage's time, in whatever order the demo visits its past. */
export async function demoCode({ctx}: Stage, email: string): Promise<string> {
  const {id, sealedTotpSecret} = found(
    await ctx.db
      .update(users)
      .set({lastTotpStep: 0})
      .where(eq(users.email, email))
      .returning(),
  );
  if (!sealedTotpSecret) throw new Error(`${email} has no authenticator`);
  return totpCode(openTotpKey(ctx, id, sealedTotpSecret), ctx.clock.now());
}

/** So that no login has to wait for its next code once the demo is loaded. */
export async function forgetDemoCodes({ctx}: Stage): Promise<void> {
  await ctx.db.update(users).set({lastTotpStep: 0});
}
