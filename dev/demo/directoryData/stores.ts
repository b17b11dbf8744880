import Papa from 'papaparse';
import {pinOf, ringLayout} from './layouts';

/** By floor and then category. Every name is invented. */
const shops: Record<string, Record<string, string[]>> = {
  B1: {
    supermarket: [
      'Siêu thị Chợ Phiên',
      'XanhMart',
      'Rau Sạch Đà Lạt',
      'Đặc Sản Ba Miền',
    ],
    pharmacy: ['Nhà thuốc An Tâm', 'Dược Phẩm Bách Thảo'],
    homeware: [
      'Gốm Nhà Mộc',
      'Chăn Ga Mây Trắng',
      'Bếp & Nhà',
      'Nội Thất Tre Ngà',
    ],
    'fast-food': ['Bánh Mì Ông Bảy', 'Gà Rán Giòn Tan', 'Xôi Lá Sen'],
    electronics: ['Điện máy Sao Khuê', 'PhoneBox'],
  },
  L1: {
    cafe: ['Cà phê Lá Me', 'Phin & Co.', 'Mộc Miên Coffee'],
    jewellery: [
      'Đồng Hồ Hoà Bình',
      'Vàng Bạc Kim Ngân',
      'Ngọc Trai Biển Đông',
      "L'Atelier Bạc",
    ],
    cosmetics: [
      'Mỹ phẩm Hương Bưởi',
      'Nước Hoa Dạ Lan',
      'Glow Lab',
      'Son Môi Đỏ',
    ],
    clothes: ['Lụa Việt An', 'Áo Dài Quỳnh Hương'],
    optician: ['Mắt Kính Ánh Dương', 'Kính Mắt Âu Lạc'],
  },
  L2: {
    clothes: [
      'Urban Nón Lá',
      'Sơ Mi Quý Ông',
      'Denim 1986',
      'M&N Boutique',
      'Đầm Xinh',
    ],
    shoes: [
      'Giày Da Thăng Long',
      'Túi Xách Cói Xanh',
      'Bước Nhỏ',
      'Sneaker Phố',
    ],
    sports: ['Thể Thao Phù Đổng', 'RunViet'],
    books: ['Nhà sách Cánh Diều Xanh', 'Tiệm Giấy Dó'],
    toys: ['Đồ Chơi Tò He', 'Mẹ Bống & Bé Na'],
  },
  L3: {
    vietnamese: [
      'Phở Gánh Cô Tư',
      'Bún Chả Ngõ Nhỏ',
      'Cơm Tấm Sà Bì',
      'Ăn Vặt Cổng Trường',
    ],
    grill: ['Lẩu Nấm Sương Mai', 'Nướng Than Hồng', 'Seoul Bếp Lửa'],
    'bubble-tea': ['Trà Sữa Mây Bay', 'Boba Đường Đen'],
    dessert: ['Kem Bờ Hồ Xưa', 'Tiệm Bánh Trăng Non'],
    'fast-food': ['Pizza Lò Củi'],
    cinema: ['Rạp Sao Băng'],
    playground: ['Xứ Sở Dế Mèn'],
    gym: ['Yết Kiêu Fitness'],
  },
};

type Listing = [name: string, category: string];

const everyFloor: Listing[] = [
  ['Nhà vệ sinh', 'toilets'],
  ['Thang máy', 'elevator'],
];

const services: Record<string, Listing[]> = {
  B1: [
    ['Bãi giữ xe', 'parking'],
    ['ATM Ngân hàng Sông Hồng', 'atm'],
  ],
  L1: [
    ['Quầy thông tin', 'information'],
    ['ATM Ngân hàng Cửu Long', 'atm'],
  ],
  L2: [
    ['Phòng mẹ và bé', 'nursing'],
    ['Quầy gói quà', 'information'],
  ],
  L3: [
    ['Phòng mẹ và bé', 'nursing'],
    ['ATM Ngân hàng Sông Hồng', 'atm'],
  ],
};

/** The flagship has every shop. Each other center lacks a different few. */
function rowsOf(center: string, centerIndex: number, floor: string): object[] {
  const {units} = ringLayout;
  const shopUnits = units.filter(unit => !unit.isService);
  const serviceUnits = units.filter(unit => unit.isService);
  const listed = Object.entries(shops[floor] ?? {}).flatMap(
    ([category, names]) => names.map((name): Listing => [name, category]),
  );
  const placed = [
    ...listed
      .map((listing, index) => ({
        listing,
        unit: shopUnits[(index + 4 * centerIndex) % shopUnits.length],
      }))
      .filter(
        (_, index) => centerIndex === 0 || (index + centerIndex) % 6 !== 5,
      ),
    ...[...everyFloor, ...(services[floor] ?? [])].map((listing, index) => ({
      listing,
      unit: serviceUnits[index],
    })),
  ];

  return placed.flatMap(({listing: [name, categories], unit}) => {
    if (!unit) return [];
    const {x, y} = pinOf(unit);
    const code = `${floor}-${String(units.indexOf(unit) + 1).padStart(2, '0')}`;
    return {
      center,
      floor,
      unit: code,
      name,
      categories,
      is_service: unit.isService,
      pin_x: x,
      pin_y: y,
    };
  });
}

export function demoStoresCsv(centerCodes: string[]): string {
  return Papa.unparse(
    centerCodes.flatMap((code, index) =>
      Object.keys(shops).flatMap(floor => rowsOf(code, index, floor)),
    ),
  );
}
