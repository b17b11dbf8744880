/** How far a lease gets. One that is signed then ages with the calendar. */
export type Fate =
  | 'drafted'
  | 'sent'
  | 'declined'
  | 'tenantSigned'
  | 'signed'
  | 'renewed'
  | 'terminated'
  | 'onPaper';

/** The first and last day are counted from today. */
export type LeasePlan = [fate: Fate, firstDay: number, lastDay: number];

/** For the tenants of a region, in their order. The first is its test login. */
export const leasePlans: LeasePlan[][][] = [
  [
    [
      ['renewed', -790, -61],
      ['signed', -400, 695],
      ['signed', -674, 55],
      ['terminated', -560, 170],
      ['sent', 25, 755],
      ['tenantSigned', 18, 1113],
      ['drafted', 28, 758],
    ],
    [
      ['signed', -310, 785],
      ['onPaper', -1010, 84],
      ['tenantSigned', 21, 751],
    ],
    [
      ['signed', -220, 510],
      ['onPaper', -900, 925],
      ['declined', 15, 745],
    ],
    [
      ['onPaper', -705, 25],
      ['signed', -130, 600],
    ],
  ],
  [
    [
      ['signed', -365, 730],
      ['onPaper', -650, 80],
      ['sent', 24, 754],
    ],
    [
      ['signed', -180, 550],
      ['onPaper', -820, 1005],
    ],
    [
      ['onPaper', -500, 1325],
      ['onPaper', -260, 835],
    ],
  ],
];

export const demoClauses = [
  '1. Bên B chỉ kinh doanh đúng ngành hàng đã đăng ký và mở cửa theo giờ hoạt động của trung tâm.',
  '2. Tiền điện, nước được tính theo đồng hồ riêng và thanh toán cùng kỳ với tiền thuê.',
  '3. Mọi việc sửa chữa, lắp đặt bảng hiệu phải được Bên A chấp thuận trước bằng văn bản.',
  '4. Bên B không được cho thuê lại hoặc chuyển nhượng mặt bằng.',
  '5. Tiền đặt cọc được hoàn trả trong 30 ngày kể từ ngày bàn giao lại mặt bằng, sau khi trừ các khoản còn nợ.',
  '6. Bên muốn chấm dứt hợp đồng trước hạn phải báo cho bên kia trước ít nhất 60 ngày.',
].join('\n');
