import type {signIn as en} from '../en/signIn';

export const signIn: typeof en = {
  tagline: 'Kết nối khách thuê và ban quản lý',
  action: 'Đăng nhập',
  email: 'Email',
  password: 'Mật khẩu',
  passwords: {current: 'Mật khẩu hiện tại', new: 'Mật khẩu mới'},
  passwordRule: 'Tối thiểu {{least}} ký tự',
  mailedCode: 'Mã trong email',
  mailedCodeHint: 'Bạn cũng có thể dán liên kết.',
  searchDirectory: 'Tra cứu cửa hàng đã lưu',
  locks: {
    idle: 'Ứng dụng đã khóa sau {{minutes}} phút không sử dụng. Hãy đăng nhập lại; bản nháp vẫn được giữ.',
    refused: 'Phiên đăng nhập đã kết thúc. Hãy đăng nhập lại để tiếp tục.',
  },
  methods: {totp: 'Ứng dụng xác thực', sms: 'SMS', email: 'Email'},
  code: {
    title: 'Xác thực hai bước',
    label: 'Mã OTP',
    renew: 'Gửi mã mới',
    prompts: {
      totp: 'Nhập mã 6 số của Sảnh trong ứng dụng xác thực của bạn.',
      sms: 'Nhập mã 6 số trong tin nhắn SMS. Mã có hiệu lực trong 5 phút.',
      email: 'Nhập mã 6 số trong email. Mã có hiệu lực trong 5 phút.',
    },
  },
  forgot: {
    title: 'Quên mật khẩu',
    intro:
      'Nhập email của tài khoản để nhận mã đặt lại mật khẩu. Khi đăng nhập, bạn vẫn cần mã OTP.',
    action: 'Nhận mã đặt lại',
    haveCode: 'Tôi đã có mã',
  },
  reset: {
    title: 'Đặt lại mật khẩu',
    asked:
      'Nếu {{email}} có tài khoản, mã sẽ đến hộp thư này trong vài phút. Nếu không thấy, hãy xem mục thư rác hoặc liên hệ ban quản lý.',
    action: 'Đặt mật khẩu',
    done: 'Đã đổi mật khẩu. Hãy đăng nhập bằng mật khẩu mới.',
  },
  invitation: {
    title: 'Thiết lập tài khoản',
    have: 'Tôi có lời mời',
    intro:
      'Tài khoản do ban quản lý cấp. Hãy nhập mã trong email mời để thiết lập tài khoản của bạn.',
    welcome: 'Chào mừng {{name}}',
    steps: 'Bạn sẽ đăng nhập bằng email {{email}}, mật khẩu và mã OTP.',
  },
  enrol: {
    method: 'Nhận mã OTP qua',
    phone: 'Số di động',
    startOver: 'Thiết lập lại từ đầu',
    hints: {
      totp: 'Ví dụ Google Authenticator hoặc Microsoft Authenticator. Dùng được cả khi mất sóng.',
      sms: 'Chúng tôi sẽ nhắn một mã để xác minh số điện thoại.',
      email:
        'Với cách này, nếu quên mật khẩu bạn phải nhờ ban quản lý đặt lại.',
    },
  },
  authenticator: {
    intro:
      'Thêm Sảnh vào ứng dụng xác thực: mở ứng dụng, quét mã QR hoặc sao chép khóa.',
    open: 'Mở ứng dụng xác thực',
    missing: 'Máy chưa có ứng dụng xác thực. Hãy cài đặt, hoặc sao chép khóa.',
    qr: 'Mã QR cho ứng dụng xác thực',
    key: 'Khóa thiết lập',
    copy: 'Sao chép khóa',
    copied: 'Đã sao chép khóa',
  },
};
