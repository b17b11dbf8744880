import type {leases as en} from '../en/leases';

export const leases: typeof en = {
  title: 'Hợp đồng thuê',
  numbered: 'Hợp đồng số {{number}}',
  yourTurn: 'Đến lượt bạn',
  aMonth: '{{amount}}/tháng',
  status: {
    draft: 'Bản nháp',
    pending_signature: 'Chờ ký',
    active: 'Đang hiệu lực',
    expiring: 'Sắp hết hạn',
    expired: 'Đã hết hạn',
    terminated: 'Đã chấm dứt',
  },
  terms: {
    tenantId: 'Khách thuê',
    centerId: 'Trung tâm',
    unitCode: 'Mặt bằng',
    startDate: 'Ngày bắt đầu',
    endDate: 'Ngày kết thúc',
    areaM2: 'Diện tích',
    baseRentPerM2: 'Giá thuê mỗi m²',
    serviceChargePerM2: 'Phí dịch vụ mỗi m²',
    depositVnd: 'Tiền đặt cọc',
    clauses: 'Điều khoản khác',
  },
  monthly: {
    title: 'Mỗi tháng, chưa gồm thuế GTGT',
    rent: 'Tiền thuê',
    serviceCharge: 'Phí dịch vụ',
    total: 'Tổng cộng',
  },
  list: {
    add: 'Hợp đồng mới',
    search: 'Khách thuê, mặt bằng, số HĐ',
    status: 'Trạng thái',
    history: 'Lịch sử',
    none: 'Chưa có hợp đồng nào',
    draftOne: 'Hãy nhập điều khoản rồi gửi hợp đồng cho các bên ký.',
    start: 'Soạn hợp đồng',
    waitForOne: 'Hợp đồng sẽ hiện ở đây khi ban quản lý gửi cho bạn.',
    noHistory: 'Chưa có hợp đồng cũ',
    noHistoryHint: 'Hợp đồng đã hết hạn hoặc chấm dứt được lưu ở đây.',
    noMatchHint: 'Hãy đổi bộ lọc, hoặc bật hay tắt Lịch sử.',
  },
  detail: {
    terms: 'Điều khoản chính',
    showLess: 'Thu gọn',
    renews: 'Hợp đồng trước đó',
    renewal: 'Hợp đồng gia hạn',
    earlierRound: 'Lượt gửi ký trước',
    manage: 'Quản lý',
  },
  documents: {
    title: 'Tài liệu',
    one: 'Tài liệu',
    contract: 'Hợp đồng',
    annex: 'Phụ lục',
    signed_copy: 'Bản đã ký',
    preview: 'Xem trước hợp đồng',
    generated: 'Bản song ngữ, tạo từ các điều khoản',
    useOwn: 'Dùng tệp PDF hợp đồng riêng',
    addAnnex: 'Thêm phụ lục',
    remove: 'Gỡ {{name}}',
    rename:
      'Hợp đồng không in được ký tự “{{character}}”. Hãy đổi tên tệp rồi thêm lại.',
    share: 'Lưu hoặc chia sẻ',
    unreadable: 'Không hiển thị được tài liệu',
  },
  editor: {
    title: 'Soạn hợp đồng',
    save: 'Lưu bản nháp',
    inclusive: 'Thời hạn thuê tính đến hết ngày này.',
    clausesHint: 'Được in nguyên văn vào hợp đồng.',
    detaches:
      'Khi sửa điều khoản, tệp PDF hợp đồng đã tải lên sẽ bị gỡ. Hãy tải lên bản mới sau khi lưu.',
    reloaded: 'Đã tải lại và giữ các thay đổi của bạn. Hãy kiểm tra rồi lưu.',
  },
  send: {
    title: 'Gửi ký',
    explanation:
      'Sau khi gửi, điều khoản và tài liệu sẽ được chốt. Muốn sửa, bạn phải thu hồi hợp đồng.',
    tenant: 'Người ký của bên thuê (ký trước)',
    executive: 'Ban điều hành ký duyệt (ký sau)',
    noSigners:
      'Khách thuê này chưa có người dùng. Hãy gửi lời mời trong mục Tài khoản.',
    done: 'Đã gửi ký',
  },
  withdraw: {
    title: 'Thu hồi hợp đồng',
    explanation:
      'Hợp đồng trở về bản nháp và các chữ ký đã có sẽ bị hủy. Người ký sẽ thấy lý do của bạn.',
    confirm: 'Thu hồi',
    done: 'Ban quản lý đã thu hồi',
  },
  unblock: {
    title: 'Mở khóa cho người ký',
    explanation:
      'Người ký sẽ có thêm ba lần nhập mã. Hãy xác minh trước rằng chính họ đã nhập sai.',
    confirm: 'Mở khóa',
  },
  paper: {
    title: 'Ghi nhận hợp đồng ký giấy',
    explanation:
      'Hợp đồng có hiệu lực trên Sảnh sau khi ban điều hành đối chiếu bản quét với các điều khoản.',
    scan: 'Bản quét có chữ ký của hai bên',
    choose: 'Chọn tệp PDF',
    signedOn: 'Ngày ký',
    confirm: 'Gửi xác nhận',
  },
  renewal: {
    endsIn_one: 'Hết hạn vào ngày mai, {{date}}',
    endsIn_other: 'Còn {{count}} ngày, hết hạn {{date}}',
    endsToday: 'Hết hạn hôm nay',
    askForIt: 'Để tiếp tục thuê, vui lòng liên hệ ban quản lý về việc gia hạn.',
    draftIt: 'Chưa có hợp đồng gia hạn.',
    underWay: 'Trạng thái hợp đồng gia hạn: {{status}}.',
    signed: 'Hợp đồng gia hạn đã được ký.',
    open: 'Xem hợp đồng gia hạn',
    renew: 'Gia hạn',
    question: 'Gia hạn hợp đồng này?',
    explanation:
      'Một bản nháp với cùng điều khoản, bắt đầu từ {{date}}, sẽ được tạo. Bạn có thể sửa trước khi gửi ký.',
    confirm: 'Tạo bản nháp gia hạn',
  },
  terminate: {
    title: 'Chấm dứt trước hạn',
    explanation:
      'Thao tác này không thể hoàn tác. Khách thuê sẽ được báo ngày và lý do. Các khoản phí còn nợ vẫn phải thanh toán.',
    lastDay: 'Ngày thuê cuối cùng',
    latest: 'Không muộn hơn {{date}}.',
    confirm: 'Chấm dứt hợp đồng',
    lastDayIs: 'Ngày thuê cuối cùng: {{date}}',
  },
  log: {
    title: 'Lịch sử hợp đồng',
    none: 'Chưa có hoạt động nào',
    automatic: 'Tự động',
    lease: {
      created: 'Tạo bản nháp',
      edited: 'Sửa điều khoản',
      attached: 'Thay đổi tài liệu',
      sent: 'Gửi ký',
      viewed: 'Mở xem hợp đồng',
      wrong_code: 'Nhập sai mã OTP',
      blocked: 'Bị khóa do nhập sai mã ba lần',
      unblocked: 'Mở khóa cho {{signerName}}',
      signed: 'Bên thuê đã ký',
      countersigned: 'Đã ký duyệt',
      declined: 'Từ chối ký',
      withdrawn: 'Thu hồi',
      paper_recorded: 'Ghi nhận đã ký giấy ngày {{date}}',
      paper_confirmed: 'Xác nhận hợp đồng ký giấy',
      expiring: 'Chuyển sang sắp hết hạn',
      expired: 'Hết hạn',
      terminated: 'Chấm dứt, thuê đến hết {{date}}',
    },
  },
  errors: {
    lease_changed: 'Hợp đồng này đã thay đổi; vui lòng tải lại',
    wrong_lease_status:
      'Hợp đồng đã chuyển sang trạng thái khác nên không thể thực hiện. Vui lòng tải lại.',
    unit_already_leased:
      'Mặt bằng đã có hợp đồng khác đang chờ ký hoặc đã ký trong thời gian này. Hãy đổi mặt bằng hoặc thời hạn.',
    lease_tenant_fixed:
      'Không thể đổi khách thuê của hợp đồng đã từng gửi ký. Hãy soạn hợp đồng mới.',
    operator_details_missing:
      'Hợp đồng cần thông tin pháp lý của đơn vị vận hành. Hãy đề nghị ban điều hành nhập trước.',
    contract_unprintable:
      'Hợp đồng không in được ký tự {{detail}}. Hãy sửa tên hoặc địa chỉ đó trước.',
    not_the_signer: 'Hợp đồng này được chỉ định cho người khác ký.',
    not_your_turn:
      'Chưa đến lượt bạn ký. Bên thuê ký trước, sau đó ban điều hành ký duyệt.',
    signing_blocked:
      'Việc ký đã bị khóa do nhập sai mã ba lần. Hãy liên hệ ban quản lý để được mở khóa.',
    cannot_unblock_self:
      'Bạn không thể tự mở khóa cho mình. Hãy nhờ người khác thực hiện.',
  },
};
