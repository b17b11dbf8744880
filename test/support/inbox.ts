import {inboxEndpoints} from '@sanh/common/inbox/endpoints';

export function noticeFields(audience, fields = {}) {
  return {
    type: 'announcement',
    titleVi: 'Bảo trì thang máy',
    titleEn: 'Lift maintenance',
    bodyVi: 'Thang số 2 tạm dừng sáng thứ Hai.',
    bodyEn: 'Lift 2 is out of service on Monday morning.',
    audience: {roles: [], centerIds: [], ...audience},
    ...fields,
  };
}

/** The English titles of a user's notifications, oldest first. */
export async function notificationTitles(actor) {
  const {items} = await actor.call(inboxEndpoints.notifications);
  return items.map(item => item.titleEn).reverse();
}
