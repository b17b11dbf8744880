import {randomUUID} from 'node:crypto';
import type {TenantRequest} from '@sanh/common/requests/models';
import {nextStatus} from '@sanh/common/requests/status';
import {sendMessage} from '@sanh/server/messages/sendMessage';
import type {UserContext} from '@sanh/server/platform/context';
import {found} from '@sanh/server/platform/errors';
import {
  advanceRequest,
  assignRequest,
  rejectRequest,
} from '@sanh/server/requests/moveRequest';
import {submitRequest} from '@sanh/server/requests/submitRequest';
import {converse, forEachTenant, type Speakers} from './messages';
import {uploadPhoto} from './photos';
import {requestPlans, type RequestPlan} from './requestPlans';
import type {Stage} from './stage';

/** Each step is this much as long ago as the one before, so none is in the future. */
const PACE = 0.85;

function stepTowards(
  staff: UserContext,
  {id, status}: TenantRequest,
  goal: RequestPlan['status'],
): Promise<TenantRequest> {
  if (goal === 'rejected') {
    return rejectRequest(staff, {
      id,
      reason: 'Hành lang là lối thoát hiểm nên không được đặt vật cản.',
    });
  }
  const next = nextStatus[status];
  return next
    ? advanceRequest(staff, {id, status: next})
    : assignRequest(staff, {id, assigneeId: staff.viewer.id});
}

async function play(
  stage: Stage,
  speakers: Speakers,
  {daysAgo, status, photos = [], remarks = [], ...fields}: RequestPlan,
): Promise<void> {
  const {tenant, staff, leases} = speakers;
  const {centerId, unitCode} = found(leases);
  stage.daysAgo(daysAgo);
  const photoUrls = [];
  for (const scene of photos) photoUrls.push(await uploadPhoto(tenant, scene));
  let request = await submitRequest(tenant, {
    ...fields,
    localId: randomUUID(),
    centerId,
    unitCode,
    photoUrls,
  });

  for (let age = daysAgo * PACE; request.status !== status; age *= PACE) {
    stage.daysAgo(age);
    request = await stepTowards(staff, request, status);
  }
  await converse(
    stage,
    speakers,
    [daysAgo * PACE, remarks],
    (speaker, message) =>
      sendMessage(speaker, {...message, id: request.threadId}),
  );
}

export function seedRequests(stage: Stage): Promise<void> {
  return forEachTenant(stage, requestPlans, async (speakers, plans) => {
    for (const plan of plans) await play(stage, speakers, plan);
  });
}
