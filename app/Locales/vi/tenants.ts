import type {tenants as en} from '../en/tenants';

export const tenants: typeof en = {
  title: 'Khách thuê',
  tenant: 'Khách thuê',
  add: 'Thêm khách thuê',
  edit: 'Sửa khách thuê',
  search: 'Tên hoặc mã số thuế',
  empty: 'Chưa có khách thuê',
  emptyHint: 'Hãy thêm khách thuê, sau đó mời người dùng và soạn hợp đồng.',
  noneToPick:
    'Vào mục Khách thuê ở Trang chủ để thêm mới hoặc gán khách thuê vào trung tâm này.',
  legalName: 'Tên pháp nhân',
  taxCode: 'Mã số thuế',
  taxCodeLine: 'MST {{taxCode}}',
  address: 'Địa chỉ trụ sở',
  representative: 'Người đại diện',
  representativeTitle: 'Chức vụ',
  phone: 'Điện thoại',
  email: 'Email',
  printed:
    'Thông tin này được in nguyên văn trên hợp đồng. Hợp đồng đã gửi ký không thay đổi.',
  centersHint:
    'Khách thuê nhận thông báo và do nhân viên của các trung tâm này phụ trách.',
  shared:
    'Khách thuê này còn thuê tại trung tâm bạn không phụ trách, nên chỉ ban điều hành mới có thể sửa hoặc mời người dùng.',
  users: 'Người dùng',
  invite: 'Mời',
  noUsers: 'Chưa có người dùng',
  noUsersHint: 'Khách thuê cần có người dùng để ký hợp đồng.',
  operator: 'Thông tin đơn vị vận hành',
};
