import {centersOfTenant} from '@sanh/server/accounts/tenantCenters';
import {expect, test} from 'vitest';
import {seedAccounts, seedExecutive} from '../../../dev/demo/accounts';
import {createStage} from '../../../dev/demo/stage';
import logins from '../../../dev/logins.json';
import {signInAs} from '../../support/accounts';
import {addCenter} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();

test('every test login signs in, and the two tenants share no center', async () => {
  const second = await addCenter(server, {code: 'B'});
  const first = await addCenter(server, {code: 'A'});
  const stage = createStage(server.ctx);
  await seedExecutive(stage);
  await seedAccounts(stage);

  const users = [];
  for (const login of logins) users.push((await signInAs(server, login)).user);
  expect(users.map(({role}) => role)).toEqual(logins.map(({role}) => role));

  const inRole = role => users.filter(user => user.role === role);
  const centersOf = ({tenantId}) => centersOfTenant(server.ctx, tenantId);
  expect(await Promise.all(inRole('tenant').map(centersOf))).toEqual([
    [first.id],
    [second.id],
  ]);
  expect(inRole('staff')[0].centerIds).toEqual([first.id]);
});
