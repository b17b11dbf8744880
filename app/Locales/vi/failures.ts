import type {failures as en} from '../en/failures';

export const failures: typeof en = {
  unreachable:
    'Không kết nối được máy chủ. Vui lòng kiểm tra mạng rồi thử lại.',
  timeout: 'Máy chủ phản hồi quá lâu. Vui lòng thử lại.',
  invalid_input: 'Một số thông tin chưa hợp lệ. Vui lòng kiểm tra lại.',
  unauthenticated: 'Phiên làm việc đã kết thúc. Vui lòng đăng nhập lại.',
  forbidden: 'Tài khoản của bạn không có quyền thực hiện thao tác này.',
  not_found: 'Nội dung này không còn tồn tại hoặc bạn không có quyền xem.',
  too_large: 'Nội dung quá lớn nên không gửi được.',
  rate_limited: 'Bạn đã thao tác quá nhiều lần. Vui lòng thử lại sau ít phút.',
  internal: 'Đã có lỗi xảy ra. Vui lòng thử lại.',
  unavailable: 'Hệ thống đang tạm gián đoạn. Vui lòng thử lại sau ít phút.',
  file_too_large: 'Tệp quá lớn. Dung lượng tối đa là {{detail}} MB.',
  image_too_large: 'Ảnh vượt quá 40 megapixel. Vui lòng chọn ảnh nhỏ hơn.',
  not_an_image:
    'Không đọc được ảnh này. Vui lòng chọn ảnh JPEG, PNG hoặc WebP.',
  not_a_pdf: 'Tệp này không phải là PDF.',
  pdf_protected:
    'Tệp PDF có mật khẩu. Vui lòng tải lên bản không đặt mật khẩu.',
  pdf_broken: 'Tệp PDF bị lỗi. Vui lòng xuất lại rồi tải lên bản mới.',
  file_unavailable: 'Một tệp đính kèm không còn nữa. Vui lòng đính kèm lại.',
};
