import type {leases as en} from '../en/leases';

export const leases: typeof en = {
  errors: {
    lease_changed: 'Hợp đồng này đã thay đổi; vui lòng tải lại',
    wrong_lease_status:
      'Hợp đồng đã chuyển sang trạng thái khác nên không thể thực hiện. Vui lòng tải lại.',
    unit_already_leased:
      'Gian hàng đã có hợp đồng khác đang chờ ký hoặc đã ký trong thời gian này. Hãy đổi gian hàng hoặc thời hạn.',
    lease_tenant_fixed:
      'Không thể đổi khách thuê của hợp đồng gia hạn hoặc đã từng gửi ký. Hãy soạn hợp đồng mới.',
    operator_details_missing:
      'Hợp đồng cần thông tin pháp lý của đơn vị vận hành. Hãy đề nghị ban lãnh đạo nhập trước.',
    contract_unprintable:
      'Hợp đồng không in được ký tự {{detail}}. Hãy sửa tên hoặc địa chỉ đó trước.',
    not_the_signer: 'Hợp đồng này được chỉ định cho người khác ký.',
    not_your_turn:
      'Chưa đến lượt bạn ký. Bên thuê ký trước, sau đó ban lãnh đạo ký duyệt.',
    signing_blocked:
      'Việc ký đã bị khóa do nhập sai mã ba lần. Hãy liên hệ ban quản lý để được mở khóa.',
    cannot_unblock_self:
      'Bạn không thể tự mở khóa cho mình. Hãy nhờ người khác thực hiện.',
  },
};
