import {randomUUID} from 'node:crypto';
import {addDays} from '@sanh/common/rules/dates';
import {noticeFields} from '../../../support/inbox';
import {
  directMessage,
  handledRequest,
  requestFields,
} from '../../../support/requests';
import {
  ownCenter,
  ownManagement,
  ownParties,
  ownTenant,
  parties,
  signedIn,
} from './access';
import {listOf, made, nothing, reason} from './inputs';

const inThread =
  (fields = nothing) =>
  async ({make}) => ({id: (await make('POST /threads')).threadId, ...fields()});

const brand = async ({make}) => ({
  name: 'Cà Phê Lá Me',
  categoryIds: [(await make('POST /categories')).id],
  hours: [{weekday: 5, open: '09:00', close: '02:00'}],
});

async function brandWithStore({make, ask, staff, tenant}) {
  const store = await make('POST /stores');
  await ask(staff, 'PATCH /stores/:id', {id: store.id, tenantId: tenant.id});
  return {id: (await make('POST /brands')).id, storeIds: [store.id]};
}

async function notifyEveryone(scene) {
  const {id} = await scene.make('POST /requests');
  await scene.ask(scene.staff, 'POST /requests/:id/assign', {
    id,
    assigneeId: scene.executive.id,
  });
  return {};
}

export const tenantRoutes = {
  'GET /requests': [parties, listOf('POST /requests')],
  'GET /requests/:id': [ownParties, made('POST /requests')],
  'POST /requests': [ownTenant, requestFields],
  'GET /requests/:id/assignees': [ownManagement, made('POST /requests')],
  'POST /requests/:id/assign': [
    ownManagement,
    scene => made('POST /requests', {assigneeId: scene.staff.id})(scene),
  ],
  'POST /requests/:id/status': [
    ownManagement,
    async scene => ({
      id: (await handledRequest(scene)).id,
      status: 'in_progress',
    }),
  ],
  'POST /requests/:id/reject': [
    ownManagement,
    made('POST /requests', {reason}),
  ],
  'POST /requests/:id/reopen': [
    ownTenant,
    async scene => ({
      id: (await handledRequest(scene, 'in_progress', 'resolved')).id,
      reason,
    }),
  ],

  'GET /threads': [parties, listOf('POST /threads')],
  'GET /threads/:id': [ownParties, inThread()],
  'POST /threads': [ownParties, directMessage],
  'GET /threads/:id/messages': [ownParties, inThread()],
  'POST /threads/:id/messages': [
    ownParties,
    inThread(() => ({localId: randomUUID(), body: 'Cảm ơn anh chị'})),
  ],
  'POST /threads/:id/read': [ownParties, inThread(() => ({number: 1}))],

  'GET /brands': [parties, listOf('POST /brands')],
  'GET /brands/:id': [ownParties, made('POST /brands')],
  'POST /brands': [
    {
      ...parties,
      staff: 403,
      otherStaff: 403,
      staffWithoutCenters: 403,
      executive: 403,
    },
    brand,
  ],
  'PUT /brands/:id': [
    ownTenant,
    async scene =>
      made('POST /brands', {revision: 1, ...(await brand(scene))})(scene),
  ],
  'POST /brands/:id/approve': [
    ownManagement,
    made('POST /brands', {revision: 1}),
  ],
  'POST /brands/:id/reject': [
    ownManagement,
    made('POST /brands', {revision: 1, note: reason}),
  ],
  'GET /brands/:id/stores': [ownParties, brandWithStore],
  'PUT /brands/:id/stores': [ownManagement, brandWithStore],
  'GET /promotions': [parties, listOf('POST /promotions')],
  'POST /promotions': [
    ownManagement,
    ({server, center}) => ({
      centerId: center.id,
      title: 'Tết sum vầy',
      startDate: server.today(),
      endDate: addDays(server.today(), 9),
    }),
  ],
  'PUT /promotions/:id/brands': [
    ownTenant,
    async scene =>
      made('POST /promotions', {
        brandIds: [(await scene.make('POST /brands/:id/approve')).id],
      })(scene),
  ],

  'GET /notices': [signedIn, listOf('POST /notices')],
  'GET /notices/:id': [ownCenter, made('POST /notices')],
  'POST /notices': [
    ownManagement,
    ({center}) => noticeFields({centerIds: [center.id]}),
  ],
  'POST /notices/:id/read': [ownCenter, made('POST /notices')],
  'GET /notifications': [signedIn, notifyEveryone],
  'POST /notifications/read': [signedIn, notifyEveryone],
  'GET /inbox/unread': [signedIn, nothing],
};
