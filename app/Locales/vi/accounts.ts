import type {accounts as en} from '../en/accounts';

export const accounts: typeof en = {
  title: 'Tài khoản',
  account: 'Tài khoản',
  edit: 'Sửa tài khoản',
  search: 'Tên hoặc email',
  empty: 'Chưa có tài khoản nào',
  emptyHint: 'Hãy gửi lời mời; người nhận sẽ tự thiết lập tài khoản qua email.',
  name: 'Họ và tên',
  role: 'Vai trò',
  centers: 'Trung tâm',
  allCenters: 'Tất cả trung tâm',
  noCenters: 'Chưa gán',
  secondFactor: 'Nhận mã OTP qua',
  roles: {
    tenant: 'Khách thuê',
    staff: 'Nhân viên',
    executive: 'Ban điều hành',
    stakeholder: 'Đối tác',
  },
  roleHints: {
    tenant:
      'Xem và ký hợp đồng, thanh toán phí và gửi yêu cầu cho công ty mình.',
    staff:
      'Quản lý hợp đồng, phí, yêu cầu và thông báo của trung tâm được giao.',
    executive: 'Xem mọi trung tâm, ký duyệt hợp đồng và quản lý tài khoản.',
    stakeholder: 'Chỉ xem thông tin trung tâm và thông báo.',
  },
  statuses: {
    invited: 'Chờ kích hoạt',
    active: 'Đang hoạt động',
    locked: 'Tạm khóa',
    disabled: 'Đã vô hiệu hóa',
  },
  invitation: {
    title: 'Mời người dùng',
    language: 'Ngôn ngữ của thư mời',
    emailHint: 'Thư mời gửi đến địa chỉ này. Không thể đổi về sau.',
    send: 'Gửi lời mời',
    validUntil: 'Lời mời có hiệu lực đến',
    lapsed: 'Không còn lời mời nào có hiệu lực. Hãy gửi lời mời mới.',
    again: 'Gửi lời mời mới',
    againTitle: 'Gửi lời mời mới?',
    againMessage: 'Lời mời trước đó gửi đến {{email}} sẽ hết hiệu lực.',
  },
  unlock: {action: 'Mở khóa', done: 'Đã mở khóa tài khoản'},
  enable: {action: 'Kích hoạt lại', done: 'Đã kích hoạt lại tài khoản'},
  disable: {
    action: 'Vô hiệu hóa',
    title: 'Vô hiệu hóa tài khoản này?',
    message:
      '{{name}} sẽ bị đăng xuất ngay và không thể đăng nhập cho đến khi được kích hoạt lại.',
    done: 'Đã vô hiệu hóa tài khoản',
  },
  reset: {
    action: 'Đặt lại thiết bị xác thực',
    hint: 'Dùng khi mất điện thoại',
    message:
      'Hãy chắc chắn chính {{name}} đã yêu cầu. Người này sẽ bị đăng xuất và phải thiết lập lại bằng lời mời gửi đến {{email}}.',
    confirm: 'Đặt lại và gửi lời mời',
  },
  errors: {
    wrong_credentials: 'Email hoặc mật khẩu không đúng',
    account_locked:
      'Nhập sai quá nhiều lần. Tài khoản tạm khóa đến {{lockedUntil}}.',
    wrong_code: 'Mã OTP không đúng.',
    code_expired: 'Mã OTP đã hết hạn. Vui lòng lấy mã mới.',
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
