import type {fees as en} from '../en/fees';

export const fees: typeof en = {
  errors: {
    lease_not_billable: 'Chỉ lập được thông báo phí cho hợp đồng đã ký.',
    invoice_differs:
      'Thông báo phí này đã được phát hành theo nội dung bạn gửi lần đầu. Hãy xem lại trong mục Phí.',
    invoice_void: 'Thông báo phí này đã bị hủy.',
    invoice_settled: 'Thông báo phí này đã được thanh toán đủ.',
    invoice_has_payments:
      'Thông báo phí này đã có khoản thanh toán được xác nhận. Hãy hủy các khoản đó trước.',
    payment_differs:
      'Thông báo phí này đã có một khoản thanh toán khác cùng mã giao dịch.',
    payment_voided: 'Khoản thanh toán có mã này đã bị hủy. Hãy dùng mã khác.',
    payment_page_not_set_up:
      'Chưa hỗ trợ thanh toán trực tuyến. Vui lòng liên hệ ban quản lý để được hướng dẫn.',
    feed_restarted: 'Dữ liệu vừa được khôi phục từ bản sao lưu. Hãy tải lại.',
  },
};
