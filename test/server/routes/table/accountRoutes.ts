import {randomUUID} from 'node:crypto';
import {
  freshCode,
  invite,
  legalDetails,
  linkIn,
  takeMessage,
} from '../../../support/accounts';
import {actAs, addUser} from '../../../support/actors';
import {
  anyone,
  executives,
  management,
  ownManagement,
  ownParties,
  signedIn,
} from './access';
import {nothing} from './inputs';

const namingOwnCenters = {
  ...management,
  otherStaff: 400,
  staffWithoutCenters: 400,
};

const newcomer = ({server, tenant}) =>
  addUser(server, 'tenant', {tenantId: tenant.id});
const anAccount = async scene => ({id: (await newcomer(scene)).id});
const anInvitation = async ({server, executive}) => ({
  token: (await invite(server, executive)).token,
});

export const accountRoutes = {
  'POST /auth/sign-in': [
    anyone,
    async scene => {
      const {email, password} = await newcomer(scene);
      return {email, password};
    },
  ],
  'POST /auth/code': [
    anyone,
    async scene => {
      const user = await newcomer(scene);
      const {email, password} = user;
      const {challengeId} = await scene.ask(
        scene.server,
        'POST /auth/sign-in',
        {email, password},
      );
      return {challengeId, code: freshCode(scene.server, user)};
    },
  ],
  'POST /auth/refresh': [
    anyone,
    async scene => {
      const {refreshToken} = await (await newcomer(scene)).session();
      return {refreshToken};
    },
  ],
  'POST /auth/activity': [signedIn, () => ({idleMs: 10})],
  'POST /auth/sign-out': [
    signedIn,
    ({server, caller}) => ({sender: actAs(server, caller)}),
  ],
  'POST /auth/forgot-password': [
    anyone,
    async scene => ({email: (await newcomer(scene)).email}),
  ],
  'POST /auth/reset-password': [
    anyone,
    async scene => {
      const {email, password} = await newcomer(scene);
      await scene.ask(scene.server, 'POST /auth/forgot-password', {email});
      return {
        token: linkIn(await takeMessage(scene.server.mail, email)),
        password,
      };
    },
  ],
  'POST /auth/invitation': [anyone, anInvitation],
  'POST /auth/invitation/enrol': [
    anyone,
    async scene => ({...(await anInvitation(scene)), method: 'totp'}),
  ],
  'POST /auth/invitation/accept': [
    anyone,
    async scene => {
      const {server, ask, staff} = scene;
      const {token} = await anInvitation(scene);
      const {totp} = await ask(server, 'POST /auth/invitation/enrol', {
        token,
        method: 'totp',
      });
      return {
        token,
        password: staff.password,
        code: freshCode(server, {totpSecret: totp.key}),
      };
    },
  ],
  'GET /me': [signedIn, nothing],
  'PATCH /me': [signedIn, () => ({language: 'en', mutedTopics: ['brands']})],
  'POST /me/password': [
    signedIn,
    ({caller: {password}}) => ({currentPassword: password, password}),
  ],
  'GET /me/second-factor': [signedIn, nothing],
  'POST /me/second-factor': [
    signedIn,
    ({caller}) => ({method: 'totp', currentPassword: caller.password}),
  ],
  'POST /me/second-factor/confirm': [
    signedIn,
    async ({server, ask, caller}) => {
      const {totp} = await ask(caller, 'POST /me/second-factor', {
        method: 'totp',
        currentPassword: caller.password,
      });
      return {code: freshCode(server, {totpSecret: totp.key})};
    },
  ],
  'GET /accounts': [management, nothing],
  'GET /accounts/:id': [ownManagement, anAccount],
  'POST /accounts': [
    namingOwnCenters,
    ({tenant}) => ({
      role: 'tenant',
      tenantId: tenant.id,
      displayName: 'Đinh Gia Hân',
      email: `${randomUUID()}@sanh.example`,
    }),
  ],
  'POST /accounts/:id/invitation': [
    ownManagement,
    async ({server, staff, tenant}) => ({
      id: (await invite(server, staff, {role: 'tenant', tenantId: tenant.id}))
        .id,
    }),
  ],
  'PUT /accounts/:id': [
    executives,
    async scene => ({
      ...(await anAccount(scene)),
      displayName: 'Đinh Gia Hân',
      role: 'staff',
      centerIds: [scene.center.id],
    }),
  ],
  'POST /accounts/:id/unlock': [executives, anAccount],
  'POST /accounts/:id/disable': [executives, anAccount],
  'POST /accounts/:id/enable': [executives, anAccount],
  'POST /accounts/:id/reset-second-factor': [
    executives,
    async scene => ({...(await anAccount(scene)), reason: 'Mất điện thoại'}),
  ],
  'GET /tenants': [management, nothing],
  'GET /tenants/:id': [ownParties, ({tenant}) => ({id: tenant.id})],
  'POST /tenants': [
    namingOwnCenters,
    ({center}) => legalDetails({centerIds: [center.id]}),
  ],
  'PUT /tenants/:id': [
    ownManagement,
    ({tenant, center}) => legalDetails({id: tenant.id, centerIds: [center.id]}),
  ],
  'GET /operator': [management, nothing],
  'PUT /operator': [executives, () => legalDetails()],
  'GET /deliveries/:id': [
    anyone,
    async ({server, executive}) => {
      await invite(server, executive);
      return (await server.ctx.pool.query('select id from deliveries limit 1'))
        .rows[0];
    },
  ],
};
