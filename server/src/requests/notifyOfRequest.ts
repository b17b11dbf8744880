import type {Bilingual} from '@sanh/common/accounts/models';
import type {RequestEvent, TenantRequest} from '@sanh/common/requests/models';
import {excerpt} from '@sanh/common/rules/text';
import {notify} from '../inbox/notifications/notify';
import type {Recipients} from '../inbox/notifications/recipients';
import type {Transaction} from '../platform/database/transaction';

/** What each side is told of an event. */
const headlines: Record<
  RequestEvent['event'],
  {tenant?: Bilingual; handlers?: Bilingual}
> = {
  submitted: {handlers: {vi: 'Yêu cầu mới', en: 'New request'}},
  assigned: {
    tenant: {vi: 'Yêu cầu đã được phân công', en: 'Request assigned'},
    handlers: {vi: 'Bạn được giao một yêu cầu', en: 'Request assigned to you'},
  },
  in_progress: {
    tenant: {vi: 'Yêu cầu đang được xử lý', en: 'Request in progress'},
  },
  resolved: {
    tenant: {vi: 'Yêu cầu đã được xử lý xong', en: 'Request resolved'},
  },
  closed: {tenant: {vi: 'Yêu cầu đã đóng', en: 'Request closed'}},
  rejected: {tenant: {vi: 'Yêu cầu bị từ chối', en: 'Request rejected'}},
  reopened: {handlers: {vi: 'Yêu cầu được mở lại', en: 'Request reopened'}},
};

export async function notifyOfRequest(
  tx: Transaction,
  request: TenantRequest,
  event: RequestEvent['event'],
  reason?: string,
): Promise<void> {
  const place = `${request.unitCode}, ${request.centerName}`;
  const body = reason ?? excerpt(request.description, 200);

  async function tell(to: Recipients, headline?: Bilingual): Promise<void> {
    if (!headline) return;
    await notify(tx, to, {
      topic: 'requests',
      link: {type: 'request', id: request.id},
      text: {
        vi: {title: `${headline.vi}: ${place}`, body},
        en: {title: `${headline.en}: ${place}`, body},
      },
    });
  }
  await tell({usersOfTenant: request.tenantId}, headlines[event].tenant);
  await tell(
    {staffOfCenter: request.centerId, inCharge: request.assigneeId},
    headlines[event].handlers,
  );
}
