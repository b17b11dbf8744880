import type {shell as en} from '../en/shell';

export const shell: typeof en = {
  tabs: {
    home: 'Trang chủ',
    centers: 'Trung tâm',
    leases: 'Hợp đồng',
    fees: 'Phí',
    requests: 'Yêu cầu',
    inbox: 'Hộp thư',
  },
  offline: 'Ngoại tuyến',
  offlineSince: 'Ngoại tuyến – đang hiển thị dữ liệu đã lưu lúc {{time}}',
  open: 'Xem',
  pickLanguage: 'Chọn ngôn ngữ',
  pickLanguageHint: 'Bạn có thể đổi lại trong Cài đặt.',
  languages: {vi: 'Tiếng Việt', en: 'English'},
  imageUnavailable: 'Không tải được ảnh',
  delivery: {
    queued: 'Đang gửi tới {{to}}…',
    sent: 'Đã gửi tới {{to}}.',
    retrying: 'Chưa gửi được tới {{to}}. Đang thử lại…',
    failed: 'Không gửi được tới {{to}}.',
  },
  crash: {
    title: 'Màn hình này gặp sự cố',
    message: 'Hãy thử lại. Nếu lỗi vẫn còn, vui lòng báo ban quản lý.',
  },
};
