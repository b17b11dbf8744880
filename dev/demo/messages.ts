import {randomUUID} from 'node:crypto';
import type {LeaseSummary} from '@sanh/common/leases/models';
import type {NewMessage} from '@sanh/common/messages/endpoints';
import {listLeases} from '@sanh/server/leases/reading/listLeases';
import {startThread} from '@sanh/server/messages/startThread';
import type {UserContext} from '@sanh/server/platform/context';
import {found} from '@sanh/server/platform/errors';
import {demoRegions} from './companies';
import {uploadPhoto, type Scene} from './photos';
import type {Stage} from './stage';

export type Remark = [by: 'tenant' | 'staff', body: string, photo?: Scene];

export interface Speakers {
  tenant: UserContext;
  staff: UserContext;
  /** The tenant's current ones. */
  leases: LeaseSummary[];
}

const DAYS_BETWEEN_REMARKS = 0.004;

/** For each region's tenants, in their order. */
const directThreads: [daysAgo: number, remarks: Remark[]][][] = [
  [
    [
      0.1,
      [
        [
          'tenant',
          'Chào ban quản lý, tối thứ Bảy bên em muốn thay bảng hiệu phía trên cửa cuốn. Cần đăng ký thế nào ạ?',
          'shutter',
        ],
        [
          'staff',
          'Chào chị. Chị gửi giúp em danh sách thợ và bản vẽ trước 17:00 thứ Sáu nhé.',
        ],
        ['tenant', 'Bên em có 3 thợ, dự kiến làm từ 22:30 đến 01:00.'],
        [
          'staff',
          'Em đã báo đội an ninh. Thợ vào bằng cổng nhập hàng, mang theo căn cước ạ.',
        ],
      ],
    ],
    [
      1.2,
      [
        [
          'tenant',
          'Anh ơi, bên em muốn đăng ký thêm 2 thẻ gửi xe tháng cho nhân viên mới.',
        ],
      ],
    ],
  ],
  [
    [
      2,
      [
        [
          'staff',
          'Chào anh Bình, 9:00 sáng mai kỹ thuật sẽ qua chốt chỉ số điện nhé.',
        ],
        ['tenant', 'Vâng, giờ đó cửa hàng có người. Cảm ơn chị.'],
      ],
    ],
  ],
];

/** Plays each plan with its tenant. `plans` has a list for each region. */
export async function forEachTenant<Plan>(
  stage: Stage,
  plans: Plan[][],
  play: (speakers: Speakers, plan: Plan) => Promise<void>,
): Promise<void> {
  for (const [region, {staff, tenants}] of demoRegions.entries()) {
    for (const [place, {email}] of tenants.entries()) {
      const plan = plans[region]?.[place];
      if (!plan) continue;
      stage.daysAgo(0);
      const tenant = await stage.as(email);
      const {items: leases} = await listLeases(tenant, {
        view: 'current',
        limit: 10,
      });
      if (leases.length === 0) continue;
      await play({tenant, staff: await stage.as(staff.email), leases}, plan);
    }
  }
}

export async function converse(
  stage: Stage,
  speakers: Speakers,
  [daysAgo, remarks]: [number, Remark[]],
  send: (speaker: UserContext, message: NewMessage) => Promise<unknown>,
): Promise<void> {
  for (const [turn, [by, body, photo]] of remarks.entries()) {
    stage.daysAgo(daysAgo - turn * DAYS_BETWEEN_REMARKS);
    const attachmentUrl = photo && (await uploadPhoto(speakers[by], photo));
    await send(speakers[by], {localId: randomUUID(), body, attachmentUrl});
  }
}

export function seedMessages(stage: Stage): Promise<void> {
  return forEachTenant(stage, directThreads, (speakers, thread) => {
    const {centerId, tenantId} = found(speakers.leases);
    return converse(stage, speakers, thread, (speaker, message) =>
      startThread(speaker, {...message, centerId, tenantId}),
    );
  });
}
