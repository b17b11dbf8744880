import type {directory as en} from '../en/directory';

export const directory: typeof en = {
  plan: {
    label: 'Sơ đồ tầng',
    zoomIn: 'Phóng to',
    zoomOut: 'Thu nhỏ',
  },
  hours: {
    unset: 'Chưa có giờ',
    same: 'Mọi ngày như nhau',
    byDay: 'Theo từng ngày',
    everyDay: 'Hằng ngày',
    open: 'Mở',
    close: 'Đóng',
    closed: 'Đóng cửa',
    allDay: 'Mở cửa 24 giờ',
    overnight: '{{open}} – {{close}} hôm sau',
    monday: 'Thứ Hai',
    tuesday: 'Thứ Ba',
    wednesday: 'Thứ Tư',
    thursday: 'Thứ Năm',
    friday: 'Thứ Sáu',
    saturday: 'Thứ Bảy',
    sunday: 'Chủ nhật',
  },
  errors: {
    center_in_use:
      'Trung tâm này đã có hợp đồng, yêu cầu hoặc hồ sơ khác nên không thể xóa.',
    floor_in_use: 'Hãy chuyển hoặc xóa các gian hàng ở tầng này trước.',
    unit_in_use:
      'Lô này đang gắn với gian hàng, hợp đồng hoặc yêu cầu nên không thể xóa.',
    category_in_use:
      'Vẫn còn gian hàng, thương hiệu hoặc ngành hàng con thuộc ngành hàng này.',
    import_not_ready: 'Các tệp này chưa qua bước kiểm tra. Hãy chọn lại tệp.',
  },
};
