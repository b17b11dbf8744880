import type {settings as en} from '../en/settings';

export const settings: typeof en = {
  title: 'Cài đặt',
  language: 'Ngôn ngữ',
  notifications: 'Thông báo',
  notificationsHint:
    'Áp dụng cho email và thông báo nổi. Hộp thư luôn lưu đầy đủ.',
  topics: {
    leases: 'Hợp đồng và ký kết',
    fees: 'Phí và thanh toán',
    requests: 'Yêu cầu hỗ trợ',
    brands: 'Thương hiệu',
    messages: 'Tin nhắn',
  },
  security: 'Bảo mật',
  password: {
    title: 'Đổi mật khẩu',
    intro: 'Sau khi đổi, bạn sẽ được đăng xuất khỏi các thiết bị khác.',
    done: 'Đã đổi mật khẩu',
  },
  factor: {
    title: 'Thiết bị xác thực',
    intro:
      'Chuyển sang điện thoại hoặc cách nhận mã OTP khác. Cách hiện tại vẫn dùng được đến khi bạn xác nhận cách mới; sau đó các thiết bị khác sẽ bị đăng xuất.',
    done: 'Đã đổi thiết bị xác thực',
  },
  signOut: {
    action: 'Đăng xuất',
    title: 'Đăng xuất?',
    message:
      'Nội dung đang chờ gửi vẫn được giữ trên máy và sẽ gửi khi bạn đăng nhập lại.',
  },
};
