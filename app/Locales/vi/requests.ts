import type {requests as en} from '../en/requests';

export const requests: typeof en = {
  request: 'Yêu cầu',
  new: 'Yêu cầu mới',
  queue: 'Yêu cầu cần xử lý',
  send: 'Gửi yêu cầu',
  sent: 'Đã gửi yêu cầu',
  details: 'Chi tiết',
  thread: 'Trao đổi',
  progress: 'Tiến độ',
  center: 'Trung tâm',
  allCenters: 'Tất cả trung tâm',
  unit: 'Mặt bằng',
  yourUnits: 'Mặt bằng của bạn',
  category: 'Loại yêu cầu',
  priority: 'Mức ưu tiên',
  description: 'Mô tả',
  descriptionHint: 'Sự cố gì, ở vị trí nào, từ khi nào?',
  photos: 'Ảnh (tối đa {{limit}})',
  assignee: 'Người phụ trách',
  assignedTo: 'Đã giao cho {{name}}',
  reason: 'Lý do: {{reason}}',
  statusFilter: 'Trạng thái',
  categories: {
    technical: 'Kỹ thuật',
    repair: 'Sửa chữa',
    cleaning: 'Vệ sinh',
    other: 'Khác',
  },
  priorities: {low: 'Thấp', normal: 'Bình thường', urgent: 'Khẩn cấp'},
  status: {
    open: 'Đang mở',
    submitted: 'Đã gửi',
    assigned: 'Đã phân công',
    in_progress: 'Đang xử lý',
    resolved: 'Đã xử lý xong',
    closed: 'Đã đóng',
    rejected: 'Bị từ chối',
    reopened: 'Đã mở lại',
  },
  assign: {
    action: 'Phân công',
    again: 'Giao cho người khác',
    question: 'Ai phụ trách yêu cầu này?',
    self: '{{name}} (bạn)',
  },
  advance: {
    in_progress: {action: 'Bắt đầu xử lý'},
    resolved: {
      action: 'Báo đã xử lý xong',
      question: 'Công việc đã hoàn tất?',
      consequence:
        'Khách thuê sẽ nhận thông báo và có thể mở lại yêu cầu trong 7 ngày.',
    },
    closed: {
      action: 'Đóng yêu cầu',
      question: 'Đóng yêu cầu này?',
      consequence: 'Khách thuê sẽ không mở lại được yêu cầu này nữa.',
    },
  },
  reject: {
    action: 'Từ chối yêu cầu',
    question: 'Từ chối yêu cầu này?',
    consequence: 'Khách thuê sẽ đọc được lý do. Không thể hoàn tác.',
  },
  reopen: {
    offer: 'Chưa khắc phục xong? Bạn có thể mở lại đến {{time}}.',
    action: 'Mở lại yêu cầu',
    question: 'Mở lại yêu cầu này?',
    consequence: 'Vui lòng cho ban quản lý biết vấn đề còn tồn tại.',
  },
  empty: {
    title: 'Chưa có yêu cầu nào',
    tenantHint:
      'Gửi yêu cầu sửa chữa, vệ sinh hoặc hỗ trợ kỹ thuật tới ban quản lý.',
    action: 'Tạo yêu cầu',
    queue: 'Không có yêu cầu đang mở',
    staffHint: 'Yêu cầu mới của khách thuê sẽ hiện ngay tại đây.',
    filtered: 'Không có yêu cầu nào',
    filteredHint: 'Hãy thử bộ lọc khác.',
  },
  errors: {
    wrong_request_status:
      'Yêu cầu này đã chuyển trạng thái. Vui lòng kiểm tra lại.',
    reopen_period_over: 'Đã quá 7 ngày. Vui lòng gửi yêu cầu mới.',
  },
};
