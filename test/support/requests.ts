import {randomUUID} from 'node:crypto';
import {threadEndpoints} from '@sanh/common/messages/endpoints';
import {requestEndpoints} from '@sanh/common/requests/endpoints';

export function requestFields({center}, fields = {}) {
  return {
    localId: randomUUID(),
    centerId: center.id,
    unitCode: 'L1-05',
    category: 'repair',
    priority: 'normal',
    description: 'Điều hoà chảy nước xuống quầy.',
    ...fields,
  };
}

export function addRequest(mall, fields) {
  return mall.tenantUser.call(
    requestEndpoints.submit,
    requestFields(mall, fields),
  );
}

/** A request that staff have taken through these statuses after assigning it. */
export async function handledRequest(mall, ...statuses) {
  const {id} = await addRequest(mall);
  let request = await mall.staff.call(requestEndpoints.assign, {
    id,
    assigneeId: mall.staff.id,
  });
  for (const status of statuses) {
    request = await mall.staff.call(requestEndpoints.advance, {id, status});
  }
  return request;
}

export function directMessage({center, tenant}, fields = {}) {
  return {
    localId: randomUUID(),
    centerId: center.id,
    tenantId: tenant.id,
    body: 'Chào ban quản lý',
    ...fields,
  };
}

export function addDirectMessage(mall, fields) {
  return mall.tenantUser.call(
    threadEndpoints.start,
    directMessage(mall, fields),
  );
}
