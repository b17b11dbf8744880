import type {brands as en} from '../en/brands';

export const brands: typeof en = {
  title: 'Thương hiệu',
  brand: 'Thương hiệu',
  add: 'Thêm thương hiệu',
  edit: 'Sửa thương hiệu',
  empty: 'Chưa có thương hiệu',
  emptyHint:
    'Hãy thêm thương hiệu của bạn. Thương hiệu sẽ hiện trong danh bạ sau khi ban quản lý duyệt.',
  emptyStaffHint: 'Thương hiệu do khách thuê đăng ký sẽ hiện ở đây.',
  status: {pending: 'Chờ duyệt', approved: 'Đã duyệt', rejected: 'Bị từ chối'},
  fields: {
    name: 'Tên thương hiệu',
    logoUrl: 'Logo',
    categoryIds: 'Ngành hàng',
    description: 'Giới thiệu cửa hàng',
    hours: 'Giờ mở cửa',
  },
  centerHours: 'Theo giờ trung tâm',
  chooseLogo: 'Chọn logo',
  submit: 'Gửi duyệt',
  awaitingFirst: 'Thương hiệu sẽ hiện trong danh bạ sau khi được duyệt.',
  awaitingChange:
    'Danh bạ vẫn hiển thị thông tin cũ cho đến khi thay đổi này được duyệt.',
  rejectionNote: 'Lý do từ chối',
  review: {
    title: 'Duyệt thương hiệu',
    empty: 'Không có gì chờ duyệt',
    emptyHint: 'Thương hiệu mới và thay đổi từ khách thuê sẽ hiện ở đây.',
    current: 'Đang hiển thị',
    proposed: 'Đề xuất',
    approve: 'Duyệt',
    approveQuestion: 'Duyệt {{name}}?',
    approveHint: 'Các cửa hàng đã liên kết sẽ hiển thị ngay thông tin này.',
    approved: 'Đã duyệt thương hiệu',
    reject: 'Từ chối',
    rejectTitle: 'Từ chối thay đổi này',
    note: 'Ghi chú cho khách thuê',
    readAgain: 'Tôi đã xem lại',
  },
  stores: {
    title: 'Cửa hàng',
    hint: 'Cửa hàng được liên kết sẽ mang thông tin của thương hiệu này sau khi duyệt.',
    noneLinked: 'Ban quản lý chưa liên kết cửa hàng nào với thương hiệu này.',
    noneToLink:
      'Khách thuê này chưa có cửa hàng tại trung tâm của bạn. Hãy gán cửa hàng trong danh bạ.',
  },
  promotions: {
    title: 'Khuyến mãi',
    add: 'Chương trình mới',
    empty: 'Chưa có chương trình nào',
    emptyHint:
      'Các chương trình đang và sắp diễn ra tại trung tâm của bạn sẽ hiện ở đây.',
    active: 'Đang diễn ra',
    upcoming: 'Sắp diễn ra',
    enrolled: 'Đã đăng ký',
    takingPart: 'Tham gia: {{names}}',
    nobody: 'Chưa có thương hiệu nào đăng ký',
    name: 'Tên chương trình',
    startDate: 'Ngày bắt đầu',
    endDate: 'Ngày kết thúc',
    create: 'Tạo chương trình',
    createQuestion: 'Tạo chương trình này?',
    createHint:
      'Khách thuê của trung tâm sẽ thấy ngay. Sau khi tạo sẽ không sửa được.',
    brands: 'Thương hiệu tham gia',
    noApprovedBrand:
      'Chỉ thương hiệu đã được duyệt mới có thể tham gia. Hãy thêm trong mục Thương hiệu.',
  },
  errors: {
    brand_changed: 'Thương hiệu này vừa được thay đổi. Vui lòng xem lại.',
    promotion_over: 'Ngày kết thúc của chương trình đã qua.',
  },
};
