import type {requests as en} from '../en/requests';

export const requests: typeof en = {
  errors: {
    wrong_request_status:
      'Yêu cầu này đã chuyển trạng thái. Vui lòng kiểm tra lại.',
    reopen_period_over: 'Đã quá 7 ngày. Vui lòng gửi yêu cầu mới.',
  },
};
