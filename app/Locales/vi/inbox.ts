import type {inbox as en} from '../en/inbox';

export const inbox: typeof en = {
  tabs: {notices: 'Bảng tin', notifications: 'Của bạn', threads: 'Tin nhắn'},
  types: {
    announcement: 'Thông báo',
    policy: 'Quy định',
    event: 'Sự kiện',
    news: 'Tin tức',
  },
  type: 'Loại tin',
  notice: 'Thông báo',
  noNotices: 'Chưa có thông báo',
  noNoticesHint: 'Thông báo từ ban quản lý sẽ hiện ở đây.',
  noNotifications: 'Chưa có gì mới',
  noNotificationsHint: 'Lời nhắc và cập nhật dành riêng cho bạn sẽ hiện ở đây.',
  markAllRead: 'Đánh dấu tất cả đã đọc',
  audience: 'Người nhận',
  roles: 'Vai trò',
  allRoles: 'Mọi vai trò',
  centers: 'Trung tâm',
  allCenters: 'Tất cả trung tâm',
  editor: {
    title: 'Soạn thông báo',
    titleVi: 'Tiêu đề tiếng Việt',
    bodyVi: 'Nội dung tiếng Việt',
    titleEn: 'Tiêu đề tiếng Anh',
    bodyEn: 'Nội dung tiếng Anh',
    rolesHint: 'Nếu không chọn, mọi vai trò đều nhận được.',
    publish: 'Đăng',
    question: 'Đăng thông báo này?',
    summary:
      'Gửi tới: {{roles}}\nTại: {{centers}}\n\nSau khi đăng sẽ không sửa được.',
    published: 'Đã đăng thông báo',
  },
};
