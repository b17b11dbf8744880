import type {problems as en} from '../en/problems';

export const problems: typeof en = {
  required: 'Thông tin này là bắt buộc',
  invalid: 'Thông tin chưa hợp lệ',
  too_short: 'Nhập ít nhất {{detail}} ký tự',
  too_long: 'Nhập tối đa {{detail}} ký tự',
  too_small: 'Giá trị tối thiểu là {{detail}}',
  too_large: 'Giá trị tối đa là {{detail}}',
  too_many: 'Chỉ được tối đa {{detail}} mục',
  repeated: 'Thông tin này bị trùng',
  taken: 'Thông tin này đã được sử dụng',
  unknown_record: 'Mục này không khả dụng. Vui lòng chọn mục khác',
  unsupported_character: 'Không dùng được ký tự “{{detail}}”',
  ambiguous_number:
    'Chưa rõ là hàng nghìn hay số thập phân. Hãy viết như 1250 hoặc 1,25',
  invalid_amount: 'Nhập số tiền VND không có phần lẻ, ví dụ 1.250.000',
  invalid_area: 'Nhập diện tích với tối đa hai số lẻ, ví dụ 85,5',
  invalid_code: 'Nhập mã gồm 6 chữ số',
  invalid_date: 'Nhập theo ngày/tháng/năm, ví dụ 31/01/2027',
  invalid_email: 'Nhập địa chỉ email, ví dụ ten@congty.vn',
  invalid_phone: 'Nhập số điện thoại, ví dụ 0912 345 678',
  invalid_tax_code:
    'Mã số thuế gồm 10 hoặc 12 chữ số, hoặc có dạng 0123456789-001',
  invalid_time: 'Nhập giờ theo dạng 24 giờ, ví dụ 09:30',
  before_start: 'Không được trước thời điểm bắt đầu',
  after_end: 'Không được sau thời điểm kết thúc',
  in_future: 'Không được sau thời điểm hiện tại',
};
