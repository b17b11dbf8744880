import type {Role} from '@sanh/common/accounts/models';
import type {NoticeType} from '@sanh/common/inbox/endpoints';
import {DAY, later} from '@sanh/common/rules/dates';
import {publishNotice} from '@sanh/server/inbox/notices/publishNotice';
import {notifications} from '@sanh/server/inbox/notifications/tables';
import {lt} from 'drizzle-orm';
import type {Stage} from './stage';

interface DemoNotice {
  daysAgo: number;
  /** Staff address their own centers, and the executive all of them. */
  author: string;
  type: NoticeType;
  roles: Role[];
  vi: [title: string, body: string];
  en: [title: string, body: string];
}

const demoNotices: DemoNotice[] = [
  {
    daysAgo: 21.3,
    author: 'executive',
    type: 'news',
    roles: [],
    vi: [
      'Lượng khách quý vừa qua tăng 12%',
      'Toàn hệ thống đón nhiều khách hơn 12% so với cùng kỳ, dẫn đầu là ngành ẩm thực. Xin cảm ơn sự đồng hành của quý đối tác.',
    ],
    en: [
      'Footfall rose 12% last quarter',
      'Our centers welcomed 12% more visitors than a year ago, led by dining. Thank you to all our partners.',
    ],
  },
  {
    daysAgo: 9.1,
    author: 'executive',
    type: 'policy',
    roles: ['tenant', 'staff'],
    vi: [
      'Khung giờ giao nhận hàng mới',
      'Từ đầu tháng tới, hàng hoá chỉ được giao nhận từ 06:00 đến 09:00 và sau 22:00, qua thang hàng ở tầng hầm.\n\nHàng cồng kềnh cần đăng ký với ban quản lý trước một ngày.',
    ],
    en: [
      'New delivery hours',
      'From next month, goods may be delivered only from 06:00 to 09:00 and after 22:00, by the basement goods lift.\n\nPlease book bulky deliveries with management a day ahead.',
    ],
  },
  {
    daysAgo: 4.2,
    author: 'staff2',
    type: 'announcement',
    roles: [],
    vi: [
      'Bảo trì thang cuốn khu sảnh chính',
      'Thang cuốn khu sảnh chính sẽ được bảo trì sau giờ đóng cửa trong suốt tuần tới.',
    ],
    en: [
      'Escalator maintenance in the atrium',
      'The atrium escalators will be serviced after closing time all next week.',
    ],
  },
  {
    daysAgo: 3.4,
    author: 'staff',
    type: 'event',
    roles: [],
    vi: [
      'Chợ phiên thủ công cuối tuần',
      'Thứ Bảy và Chủ nhật tới, sảnh chính có 20 gian hàng thủ công và biểu diễn nhạc dân tộc lúc 19:00. Dự kiến lượng khách tăng cao.',
    ],
    en: [
      'Weekend craft market',
      'This Saturday and Sunday the atrium hosts 20 craft stalls, with folk music at 19:00. Expect a busy weekend.',
    ],
  },
  {
    daysAgo: 0.3,
    author: 'staff',
    type: 'announcement',
    roles: ['tenant'],
    vi: [
      'Diễn tập phòng cháy chữa cháy',
      'Trung tâm diễn tập lúc 08:00 thứ Năm tuần sau. Mỗi gian hàng vui lòng cử ít nhất một nhân viên tham gia.',
    ],
    en: [
      'Fire drill',
      'The center holds a fire drill next Thursday at 08:00. Please send at least one person from each store.',
    ],
  },
];

export async function seedNotices(stage: Stage): Promise<void> {
  for (const {daysAgo, author, type, roles, vi, en} of demoNotices) {
    stage.daysAgo(daysAgo);
    const ctx = await stage.as(`${author}@sanh.example`);
    await publishNotice(ctx, {
      type,
      titleVi: vi[0],
      bodyVi: vi[1],
      titleEn: en[0],
      bodyEn: en[1],
      audience: {roles, centerIds: ctx.viewer.centerIds},
    });
  }
}

/** The demo's users have kept up with all but the last few days. */
export async function readOldNotifications(stage: Stage): Promise<void> {
  stage.daysAgo(0);
  const {db, clock} = stage.ctx;
  await db
    .update(notifications)
    .set({read: true})
    .where(lt(notifications.createdAt, later(clock.now(), -4 * DAY)));
}
