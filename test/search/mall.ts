import {buildIndex, search} from '../../app/Search';

function category(
  id,
  parentId,
  nameVi,
  nameEn,
  keywordsVi = [],
  keywordsEn = [],
) {
  return {id, code: id, parentId, nameVi, nameEn, keywordsVi, keywordsEn};
}

export const categories = [
  category('fashion', null, 'Thời trang', 'Fashion'),
  category(
    'shoes',
    'fashion',
    'Tiệm Giày',
    'Shoe Store',
    ['dép'],
    ['sneakers'],
  ),
  category('clothes', 'fashion', 'Tiệm Quần áo', 'Clothing Store'),
  category('dining', null, 'Ẩm thực', 'Dining'),
  category('coffee', 'dining', 'Quán Cà phê', 'Coffeehouse', [], ['coffee']),
  category('tea', 'coffee', 'Quán Trà sữa', 'Bubble Tea', ['trà sữa']),
  category('noodles', 'dining', 'Quán Phở', 'Noodle Restaurant'),
  category('other', null, 'Tạp hóa', 'Variety Store'),
  category('toilets', null, 'Phòng Vệ sinh', 'Restroom', ['nvs'], ['wc']),
];

export const centers = ['north', 'south', 'west'].map(id => ({
  id,
  floors: ['B1', 'L1', 'L2'].map(label => ({id: `${id}-${label}`})),
}));

export function store(
  name,
  categoryId = 'other',
  centerId = 'north',
  unitCode = 'L1-01',
  more = {},
) {
  return {
    id: `${centerId} ${unitCode} ${name}`,
    name,
    centerId,
    floorId: `${centerId}-${unitCode.slice(0, 2)}`,
    unitCode,
    categoryIds: [categoryId],
    isService: categoryId === 'toilets',
    ...more,
  };
}

const storesOf = (categoryId, names) =>
  names.split('|').map(name => store(name, categoryId));

export const stores = [
  store('Starbucks', 'coffee', 'south', 'L2-03'),
  store('Starbucks', 'coffee', 'north', 'L2-07'),
  store('Starbucks', 'coffee', 'north', 'B1-02', {
    hours: [{weekday: 1, open: '07:00', close: '23:00'}],
  }),
  store('Nike', 'shoes', 'west', 'L2-03'),
  store('Nhà vệ sinh nữ', 'toilets', 'south', 'B1-09'),
  ...storesOf('shoes', 'Giày Kim Diễm|Adidas'),
  ...storesOf('clothes', 'H&M|Marks and Spencer|Áo Dài Mỹ Quý|Mike'),
  ...storesOf('coffee', 'Highlands Coffee|The Coffee House|% Arabica'),
  ...storesOf('tea', 'Gong Cha'),
  ...storesOf('noodles', 'Phở Ông Thuỷ|海底捞|본죽 비빔밥|Теремок'),
  ...storesOf(
    'dining',
    "Pizza Hut|Pizza Hut Express|McDonald's|Burger King|Mr Noodles|Ăn Vặt Cô Ba|Bánh Mì Út Lý",
  ),
  ...storesOf(
    'other',
    'Giấy Kim Diễm|Phố Ông Thủy|Đồng Hồ Hoà Bình|Hoa Hoà Bình|Họa Hoà Bình|Mẹ & Bé|WinMart|Martin|Samsung|Watsons|Book City|Tóc Phú Quốc|Tóc Quốc Vân|Bơ Dì Đông|Bơi Lội Xanh',
  ),
];

export const index = buildIndex({centers, categories, stores});

export function namesFor(query, filter = undefined, limit = 10) {
  return search(index, query, limit, filter).hits.map(hit => hit.name);
}
