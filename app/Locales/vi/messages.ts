import type {messages as en} from '../en/messages';

export const messages: typeof en = {
  title: 'Tin nhắn',
  new: 'Tin nhắn mới',
  message: 'Nội dung',
  edit: 'Sửa tin nhắn',
  whichCenter: 'Chọn trung tâm',
  whichTenant: 'Chọn khách thuê',
  noCenter: 'Tài khoản của bạn chưa gắn với trung tâm nào.',
  placeholder: 'Nhập tin nhắn',
  management: 'Ban quản lý',
  today: 'Hôm nay',
  yesterday: 'Hôm qua',
  empty: {
    title: 'Chưa có tin nhắn',
    tenantHint: 'Bạn có thể nhắn cho ban quản lý trung tâm tại đây.',
    staffHint:
      'Tin nhắn của khách thuê sẽ hiện ở đây. Bạn cũng có thể nhắn trước.',
    threadHint: 'Hãy gửi tin nhắn đầu tiên ở bên dưới.',
  },
};
