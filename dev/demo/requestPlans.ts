import type {RequestSummary} from '@sanh/common/requests/models';
import type {Remark} from './messages';
import type {Scene} from './photos';

export interface RequestPlan extends Pick<
  RequestSummary,
  'status' | 'category' | 'priority' | 'description'
> {
  daysAgo: number;
  photos?: Scene[];
  remarks?: Remark[];
}

/** For the tenants of a region, in their order. The first is its test login. */
export const requestPlans: RequestPlan[][][] = [
  [
    [
      {
        daysAgo: 26,
        status: 'closed',
        category: 'cleaning',
        priority: 'low',
        description:
          'Nhờ vệ sinh mặt kính phía hành lang trước đợt khuyến mãi.',
      },
      {
        daysAgo: 15,
        status: 'rejected',
        category: 'other',
        priority: 'low',
        description: 'Xin kê thêm 4 bộ bàn ghế ngoài hành lang vào cuối tuần.',
      },
      {
        daysAgo: 4,
        status: 'resolved',
        category: 'repair',
        priority: 'normal',
        description: 'Cửa cuốn bị lệch ray, chỉ hạ được một nửa.',
        photos: ['shutter'],
        remarks: [
          [
            'staff',
            'Bên em đã chỉnh lại ray và thay con lăn. Chị kiểm tra giúp nhé.',
          ],
        ],
      },
      {
        daysAgo: 1.3,
        status: 'assigned',
        category: 'technical',
        priority: 'normal',
        description:
          'Mạng ở quầy thu ngân chập chờn, máy POS hay mất kết nối vào buổi tối.',
      },
      {
        daysAgo: 0.3,
        status: 'in_progress',
        category: 'repair',
        priority: 'urgent',
        description: 'Điều hòa chảy nước xuống quầy pha chế, sàn rất trơn.',
        photos: ['leak'],
        remarks: [
          [
            'staff',
            'Chị tắt tạm điều hòa giúp em. Kỹ thuật sẽ lên trong 15 phút.',
          ],
          ['tenant', 'Em tắt rồi, đang hứng tạm bằng xô.'],
          [
            'staff',
            'Ống thoát nước ngưng bị tắc. Bên em đang thông, xong sẽ báo chị ngay.',
          ],
        ],
      },
      {
        daysAgo: 0.05,
        status: 'submitted',
        category: 'technical',
        priority: 'normal',
        description: 'Hai bóng đèn trước cửa nhấp nháy từ sáng nay.',
      },
    ],
    [
      {
        daysAgo: 0.02,
        status: 'submitted',
        category: 'technical',
        priority: 'urgent',
        description: 'Aptomat tổng nhảy liên tục, cửa hàng đang mất điện.',
      },
    ],
    [
      {
        daysAgo: 2,
        status: 'in_progress',
        category: 'repair',
        priority: 'low',
        description: 'Gạch lát ở lối vào bị nứt hai viên.',
      },
    ],
  ],
  [
    [
      {
        daysAgo: 1,
        status: 'assigned',
        category: 'repair',
        priority: 'urgent',
        description: 'Máy lạnh nhỏ nước gần kệ sách thiếu nhi.',
        photos: ['leak'],
      },
    ],
    [
      {
        daysAgo: 0.4,
        status: 'submitted',
        category: 'cleaning',
        priority: 'normal',
        description: 'Nhờ thu gom thùng các-tông sau đợt nhập hàng.',
      },
    ],
  ],
];
