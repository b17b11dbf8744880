import type {accounts as en} from '../en/accounts';

export const accounts: typeof en = {
  errors: {
    wrong_credentials: 'Email hoặc mật khẩu không đúng',
    account_locked:
      'Bạn đã nhập sai quá nhiều lần. Tài khoản tạm khóa đến {{lockedUntil}}.',
    wrong_code: 'Mã xác thực không đúng.',
    code_expired: 'Mã xác thực đã hết hạn. Vui lòng lấy mã mới.',
    code_already_used: 'Mã này vừa được sử dụng. Vui lòng chờ mã tiếp theo.',
  },
};
