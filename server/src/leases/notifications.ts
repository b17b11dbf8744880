import {formatDate} from '@sanh/common/rules/format';
import {eq} from 'drizzle-orm';
import {centers} from '../directory/tables';
import {notify, type NotificationText} from '../inbox/notifications/notify';
import type {Recipients} from '../inbox/notifications/recipients';
import type {Transaction} from '../platform/database/transaction';
import {found} from '../platform/errors';
import type {LeaseRow} from './tables';
import {contractNumber} from './terms';

/** Each body goes on from "Lease 0042/2027/HĐT (unit L1-05, Sen Hồng)". */
export const news = {
  pleaseSign: {
    vi: {
      title: 'Hợp đồng đang chờ bạn ký',
      body: 'đã sẵn sàng. Vui lòng đọc và ký điện tử.',
    },
    en: {
      title: 'A lease awaits your signature',
      body: 'is ready. Please read and sign it.',
    },
  },
  pleaseCountersign: {
    vi: {
      title: 'Hợp đồng đang chờ bạn ký duyệt',
      body: 'đã được bên thuê ký. Vui lòng đọc và ký duyệt.',
    },
    en: {
      title: 'A lease awaits your countersignature',
      body: 'was signed by the tenant. Please read and countersign it.',
    },
  },
  pleaseConfirm: {
    vi: {
      title: 'Hợp đồng ký giấy đang chờ xác nhận',
      body: 'đã được ký trên giấy. Vui lòng đối chiếu bản quét và xác nhận.',
    },
    en: {
      title: 'A paper lease awaits confirmation',
      body: 'was signed on paper. Please check its scan and confirm it.',
    },
  },
  completed: {
    vi: {
      title: 'Hợp đồng đã ký xong',
      body: 'đã được hai bên ký. Bạn có thể xem và lưu bản đã ký.',
    },
    en: {
      title: 'A lease is fully signed',
      body: 'is signed by both parties. You can open and save the signed copy.',
    },
  },
  unblocked: {
    vi: {
      title: 'Bạn có thể ký lại hợp đồng',
      body: 'đã được mở khóa để bạn ký.',
    },
    en: {title: 'You can sign again', body: 'was unblocked for you to sign.'},
  },
  blocked: (signer: string) => ({
    vi: {
      title: 'Người ký đã bị khóa',
      body: `cần được mở khóa: ${signer} đã nhập sai mã OTP ba lần.`,
    },
    en: {
      title: 'A signer is blocked',
      body: `needs unblocking: ${signer} entered a wrong code three times.`,
    },
  }),
  signerGone: (signer: string) => ({
    vi: {
      title: 'Hợp đồng cần người ký khác',
      body: `đang chờ ${signer}, người không còn quyền ký. Vui lòng thu hồi và gửi ký lại.`,
    },
    en: {
      title: 'A lease needs another signer',
      body: `awaits ${signer}, who can no longer sign. Please withdraw it and send it again.`,
    },
  }),
  declined: (reason: string) => ({
    vi: {
      title: 'Hợp đồng bị từ chối ký',
      body: `đã bị từ chối ký. Lý do: ${reason}`,
    },
    en: {
      title: 'A lease was declined',
      body: `was declined. Reason: ${reason}`,
    },
  }),
  withdrawn: (reason: string) => ({
    vi: {
      title: 'Hợp đồng đã được thu hồi',
      body: `đã được thu hồi. Lý do: ${reason}`,
    },
    en: {
      title: 'A lease was withdrawn',
      body: `was withdrawn. Reason: ${reason}`,
    },
  }),
  terminated: (date: string, reason: string) => ({
    vi: {
      title: 'Hợp đồng chấm dứt trước hạn',
      body: `có ngày thuê cuối cùng là ${formatDate(date)}. Lý do: ${reason}`,
    },
    en: {
      title: 'A lease was terminated',
      body: `has ${formatDate(date)} as its last day. Reason: ${reason}`,
    },
  }),
  renewalDue: (endDate: string, milestone: number) => ({
    vi: {
      title: `Nhắc gia hạn: hợp đồng hết hạn trong vòng ${milestone} ngày`,
      body: `hết hạn ngày ${formatDate(endDate)}. Đã đến lúc trao đổi về việc gia hạn.`,
    },
    en: {
      title: `Renewal reminder: a lease ends within ${milestone} days`,
      body: `ends on ${formatDate(endDate)}. It is time to discuss its renewal.`,
    },
  }),
};

export async function tell(
  tx: Transaction,
  lease: LeaseRow,
  audiences: Recipients[],
  {vi, en}: NotificationText,
  onceKey?: string,
): Promise<void> {
  const center = found(
    await tx.db
      .select({name: centers.name})
      .from(centers)
      .where(eq(centers.id, lease.centerId)),
  );
  const number = contractNumber(tx, lease);
  const place = `${lease.unitCode}, ${center.name}`;
  const text = {
    vi: {...vi, body: `Hợp đồng ${number} (mặt bằng ${place}) ${vi.body}`},
    en: {...en, body: `Lease ${number} (unit ${place}) ${en.body}`},
  };
  await notify(tx, audiences, {
    topic: 'leases',
    link: {type: 'lease', id: lease.id},
    text,
    onceKey,
  });
}

/** The tenant's users and the center's staff. */
export function bothSides({tenantId, centerId}: LeaseRow): Recipients[] {
  return [{usersOfTenant: tenantId}, {staffOfCenter: centerId}];
}
