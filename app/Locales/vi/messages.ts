import type {messages as en} from '../en/messages';

export const messages: typeof en = {
  title: 'Tin nhắn',
  new: 'Tin nhắn mới',
  message: 'Nội dung',
  placeholder: 'Nhập tin nhắn',
  management: 'Ban quản lý',
  today: 'Hôm nay',
  yesterday: 'Hôm qua',
  empty: {
    title: 'Chưa có tin nhắn',
    tenantHint: 'Bạn có thể nhắn cho ban quản lý trung tâm tại đây.',
    staffHint:
      'Tin nhắn của khách thuê sẽ hiện ở đây. Bạn cũng có thể nhắn trước.',
    threadHint: 'Đặt câu hỏi hoặc bổ sung thông tin ở bên dưới.',
  },
};
