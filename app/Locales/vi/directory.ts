import type {directory as en} from '../en/directory';

export const directory: typeof en = {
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
