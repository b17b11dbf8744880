import type {accounts as en} from '../en/accounts';

export const accounts: typeof en = {
  errors: {
    wrong_credentials: 'Email hoặc mật khẩu không đúng',
    account_locked:
      'Bạn đã nhập sai quá nhiều lần. Tài khoản tạm khóa đến {{lockedUntil}}.',
    wrong_code: 'Mã xác thực không đúng.',
    code_expired: 'Mã xác thực đã hết hạn. Vui lòng lấy mã mới.',
    code_already_used: 'Mã này vừa được sử dụng. Vui lòng chờ mã tiếp theo.',
    wrong_password: 'Mật khẩu hiện tại không đúng.',
    enrolment_required:
      'Tài khoản chưa bật xác thực hai bước. Hãy mở lời mời trong email của bạn.',
    code_method_unavailable:
      'Hiện không thể gửi mã theo cách này. Vui lòng liên hệ ban quản lý.',
    too_many_messages: 'Đã yêu cầu gửi quá nhiều lần. Hãy thử lại sau 15 phút.',
    link_expired:
      'Mã này không đúng, đã dùng hoặc đã hết hạn. Hãy xem email mới nhất hoặc yêu cầu mã mới.',
    email_taken: 'Email này đã được dùng cho một tài khoản khác.',
    tax_code_taken:
      'Đã có khách thuê dùng mã số thuế này. Nếu không thấy trong danh sách, hãy đề nghị ban điều hành gán khách thuê đó vào trung tâm của bạn.',
    tenant_shared:
      'Khách thuê này còn thuê tại trung tâm bạn không phụ trách. Hãy liên hệ ban điều hành.',
    last_executive:
      'Phải còn ít nhất một tài khoản ban điều hành đăng nhập được. Hãy thêm người khác trước.',
    account_changed: 'Tài khoản này vừa thay đổi. Hãy tải lại rồi thử lại.',
  },
};
