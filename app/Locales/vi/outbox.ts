import type {outbox as en} from '../en/outbox';

export const outbox: typeof en = {
  queued: 'Chờ gửi',
  failed: 'Gửi không thành công',
  waiting: 'Sẽ tự động gửi khi có mạng trở lại.',
  sendAgain: 'Gửi lại',
  notSaved:
    'Không lưu được vào điện thoại nên chưa gửi. Vui lòng giải phóng dung lượng hoặc thêm lại ảnh rồi thử lại.',
  outOfReach: 'Bạn không còn gửi được tới trung tâm hoặc cuộc trao đổi này.',
  discard: {
    request: 'Xóa yêu cầu này?',
    message: 'Xóa tin nhắn này?',
    consequence: 'Nội dung chưa được gửi và sẽ bị xóa khỏi điện thoại.',
    action: 'Xóa',
  },
};
