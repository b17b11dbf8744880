import {freshCode} from '../../../support/accounts';
import {
  draftLease,
  pdf,
  sentLease,
  sign,
  termsFor,
} from '../../../support/leases';
import {addLease, jpeg} from '../../../support/records';
import {
  executives,
  ownManagement,
  ownParties,
  ownSigners,
  parties,
} from './access';
import {nothing, reason} from './inputs';

/** The lease that `prepare` gives, at its version, with more fields. */
function on(prepare, fields = nothing) {
  return async scene => {
    const lease = await prepare(scene.server, scene);
    return {
      id: lease.id,
      version: lease.version,
      ...(await fields(scene, lease)),
    };
  };
}

async function awaitingCaller(server, scene) {
  const lease = await sentLease(server, scene);
  if (scene.caller.role === 'executive') {
    await sign(server, scene.tenantUser, lease);
  }
  return scene.ask(scene.staff, 'GET /leases/:id', {id: lease.id});
}

async function blocked(server, scene) {
  const lease = await sentLease(server, scene);
  await server.ctx.pool.query(
    'update signatures set wrong_codes = 3 where signer_user_id = $1',
    [scene.tenantUser.id],
  );
  return lease;
}

async function signature({server, ask, caller}, {id, documents}) {
  await ask(caller, 'POST /leases/:id/signing-code', {id});
  return {
    sha256: documents[0].sha256,
    typedName: caller.displayName,
    consent: true,
    code: freshCode(server, caller),
    deviceId: 'phone-1',
  };
}

const pdfUrl = async ({caller}) =>
  (await caller.upload('pdf', await pdf())).url;

export const leaseRoutes = {
  'GET /leases': [
    parties,
    scene => addLease(scene.server, scene).then(nothing),
  ],
  'GET /leases/:id': [ownParties, on(sentLease)],
  'GET /leases/:id/history': [ownParties, on(sentLease)],
  'POST /leases': [ownManagement, scene => termsFor(scene.server, scene)],
  'PATCH /leases/:id': [ownManagement, on(draftLease, () => ({areaM2: 85.5}))],
  'PUT /leases/:id/attachments': [
    ownManagement,
    on(draftLease, async scene => ({
      contractUrl: await pdfUrl(scene),
      annexUrls: [await pdfUrl(scene)],
    })),
  ],
  'GET /leases/:id/preview': [ownManagement, on(draftLease)],
  'POST /leases/:id/renew': [ownManagement, on(addLease)],
  'POST /leases/:id/terminate': [
    ownManagement,
    on(addLease, ({server}) => ({date: server.today(), reason})),
  ],
  'GET /leases/:id/signers': [ownManagement, on(draftLease)],
  'POST /leases/:id/send': [
    ownManagement,
    on(draftLease, ({tenantUser, executive}) => ({
      tenantSignerId: tenantUser.id,
      executiveSignerId: executive.id,
    })),
  ],
  'POST /leases/:id/signing-code': [ownSigners, on(awaitingCaller)],
  'POST /leases/:id/sign': [ownSigners, on(awaitingCaller, signature)],
  'POST /leases/:id/decline': [
    ownSigners,
    on(awaitingCaller, () => ({reason})),
  ],
  'POST /leases/:id/withdraw': [ownManagement, on(sentLease, () => ({reason}))],
  'POST /leases/:id/unblock': [ownManagement, on(blocked, () => ({reason}))],
  'POST /leases/:id/paper': [
    ownManagement,
    on(draftLease, async scene => ({
      scanUrl: await pdfUrl(scene),
      signedOn: scene.server.today(),
    })),
  ],
  'POST /leases/:id/confirm': [
    executives,
    on((_, {make}) => make('POST /leases/:id/paper')),
  ],
  'POST /uploads/:kind': [
    parties,
    async () => ({kind: 'photo', file: await jpeg()}),
  ],
  'GET /files/:id': [
    {...ownParties, stakeholder: 404},
    async scene => {
      const {documents} = await sentLease(scene.server, scene);
      return {id: documents[0].fileUrl.split('/').pop()};
    },
  ],
};
