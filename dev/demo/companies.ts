import type {LegalEntity} from '@sanh/common/accounts/tenantEndpoints';

type Row = [
  legalName: string,
  taxCode: string,
  address: string,
  representative: string,
  email: string,
];

function company([
  legalName,
  taxCode,
  address,
  representative,
  email,
]: Row): LegalEntity & {email: string} {
  return {
    legalName,
    taxCode,
    address,
    representative,
    representativeTitle: 'Giám đốc',
    phone: null,
    email,
  };
}

export const demoOperator = {
  ...company([
    'Công ty Cổ phần Trung tâm Thương mại Sen Hồng',
    '0199000001',
    '18 Lý Thường Kiệt, phường Cửa Nam, Hà Nội',
    'Phạm Thu Hà',
    'executive@sanh.example',
  ]),
  representativeTitle: 'Tổng giám đốc',
};

const firstTenants: Row[] = [
  [
    'Công ty TNHH Cà phê Lá Me',
    '0199000112',
    '45 Phan Đình Phùng, phường Ba Đình, Hà Nội',
    'Nguyễn Thị Đặng',
    'tenant@sanh.example',
  ],
  [
    'Công ty Cổ phần Thời trang Lụa Việt An',
    '0199000223',
    '102 Hàng Gai, phường Hoàn Kiếm, Hà Nội',
    'Đỗ Khánh Linh',
    'linh.do@luavietan.example',
  ],
  [
    'Công ty TNHH Đồng Hồ Hoà Bình',
    '0199000334',
    '7 Trần Nhân Tông, phường Hai Bà Trưng, Hà Nội',
    'Vũ Đức Thịnh',
    'thinh.vu@hoabinh.example',
  ],
  [
    'Hộ kinh doanh Phở Gánh Cô Tư',
    '001199000445',
    '23 Bát Đàn, phường Hoàn Kiếm, Hà Nội',
    'Bùi Thị Tư',
    'tu.bui@phoganh.example',
  ],
];

const secondTenants: Row[] = [
  [
    'Công ty TNHH Nhà sách Cánh Diều Xanh',
    '0399000556',
    '88 Nguyễn Thị Minh Khai, phường Xuân Hoà, TP. Hồ Chí Minh',
    'Trần Văn Bình',
    'tenant2@sanh.example',
  ],
  [
    'Công ty Cổ phần Mỹ phẩm Hương Bưởi',
    '0399000667',
    '210 Lê Văn Sỹ, phường Nhiêu Lộc, TP. Hồ Chí Minh',
    'Huỳnh Ngọc Mai',
    'mai.huynh@huongbuoi.example',
  ],
  [
    'Chi nhánh Công ty TNHH Điện máy Sao Khuê',
    '0399000778-002',
    '15 Cộng Hoà, phường Tân Sơn Nhất, TP. Hồ Chí Minh',
    'Lâm Quốc Huy',
    'huy.lam@saokhue.example',
  ],
];

/** Each half of the centers has its own manager and tenants. A tenant's user is its representative. */
export const demoRegions = [
  {
    staff: {email: 'staff@sanh.example', displayName: 'Lê Minh Quân'},
    tenants: firstTenants.map(company),
  },
  {
    staff: {email: 'staff2@sanh.example', displayName: 'Ngô Thanh Trúc'},
    tenants: secondTenants.map(company),
  },
];
