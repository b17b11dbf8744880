import type {Brand} from '@sanh/common/brands/endpoints';
import {WEEKDAYS} from '@sanh/common/directory/hours';
import {addDays} from '@sanh/common/rules/dates';
import {
  linkBrandStores,
  listBrandStores,
} from '@sanh/server/brands/brandStores';
import {createPromotion} from '@sanh/server/brands/promotions/createPromotion';
import {enrolBrands} from '@sanh/server/brands/promotions/enrolBrands';
import {createBrand, updateBrand} from '@sanh/server/brands/proposeBrand';
import {approveBrand, rejectBrand} from '@sanh/server/brands/reviewBrand';
import {categories} from '@sanh/server/directory/tables';
import {today, type UserContext} from '@sanh/server/platform/context';
import {uploadFile} from '@sanh/server/platform/files/uploadFile';
import {eq} from 'drizzle-orm';
import sharp from 'sharp';
import type {Stage} from './stage';

const LEAF =
  'M26 70C22 40 44 24 72 24c2 30-14 50-42 46 6-14 16-24 28-32-16 6-26 18-32 32z';
const DIAMOND = 'M48 16l24 28-24 36-24-36z';

interface BrandIdea {
  name: string;
  category: string;
  description: string;
  logo: [color: string, shape: string];
}

const ideas = {
  coffee: {
    name: 'Cà phê Lá Me',
    category: 'cafe',
    description: 'Cà phê phin rang mộc từ Cầu Đất, bánh ngọt làm trong ngày.',
    logo: ['#2F6B3C', LEAF],
  },
  tea: {
    name: 'Trà Lá Me',
    category: 'cafe',
    description: 'Trà ngon nhất Việt Nam.',
    logo: ['#B4681B', LEAF],
  },
  silk: {
    name: 'Lụa Việt An',
    category: 'clothes',
    description: 'Áo dài, khăn và váy lụa tơ tằm dệt thủ công.',
    logo: ['#8E2451', DIAMOND],
  },
  books: {
    name: 'Nhà sách Cánh Diều Xanh',
    category: 'books',
    description: 'Sách thiếu nhi, văn học và văn phòng phẩm.',
    logo: ['#1763B8', DIAMOND],
  },
} satisfies Record<string, BrandIdea>;

async function propose(
  tenant: UserContext,
  {category, logo: [color, shape], ...words}: BrandIdea,
): Promise<Brand> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="384" height="384" viewBox="0 0 96 96"><rect width="96" height="96" fill="${color}"/><path d="${shape}" fill="#fff"/></svg>`;
  const logo = await uploadFile(tenant, {kind: 'photo'}, async () => ({
    name: 'logo.png',
    bytes: await sharp(Buffer.from(svg)).png().toBuffer(),
  }));
  const matches = await tenant.db
    .select()
    .from(categories)
    .where(eq(categories.code, category));
  return createBrand(tenant, {
    ...words,
    logoUrl: logo.url,
    categoryIds: matches.map(({id}) => id),
    hours: [],
  });
}

/** Links only stores of the brand's own name, so that a loaded directory keeps its names. */
async function approve(staff: UserContext, brand: Brand): Promise<Brand> {
  const {items} = await listBrandStores(staff, brand);
  const storeIds = items
    .filter(({name}) => name === brand.name)
    .map(({id}) => id);
  await linkBrandStores(staff, {id: brand.id, storeIds});
  return approveBrand(staff, brand);
}

async function promote(
  staff: UserContext,
  tenant: UserContext,
  brand: Brand,
): Promise<void> {
  const [centerId] = staff.viewer.centerIds;
  if (!centerId) return;
  const lasting = (
    first: number,
    last: number,
  ): {startDate: string; endDate: string} => ({
    startDate: addDays(today(staff), first),
    endDate: addDays(today(staff), last),
  });
  const {id} = await createPromotion(staff, {
    centerId,
    title: 'Tuần lễ hàng Việt: giảm đến 30%',
    ...lasting(1, 20),
  });
  await createPromotion(staff, {
    centerId,
    title: 'Đêm mua sắm cuối tháng',
    ...lasting(27, 29),
  });
  await enrolBrands(tenant, {id, brandIds: [brand.id]});
}

export async function seedBrands(stage: Stage): Promise<void> {
  const tenant = await stage.as('tenant@sanh.example');
  const staff = await stage.as('staff@sanh.example');
  const secondTenant = await stage.as('tenant2@sanh.example');
  const secondStaff = await stage.as('staff2@sanh.example');

  stage.daysAgo(90);
  const coffee = await approve(staff, await propose(tenant, ideas.coffee));
  const books = await approve(
    secondStaff,
    await propose(secondTenant, ideas.books),
  );

  stage.daysAgo(6);
  await promote(staff, tenant, coffee);
  await promote(secondStaff, secondTenant, books);
  await rejectBrand(staff, {
    ...(await propose(tenant, ideas.tea)),
    note: 'Vui lòng bỏ cụm “ngon nhất Việt Nam” và mô tả rõ các sản phẩm chính.',
  });

  stage.daysAgo(1.2);
  await propose(await stage.as('linh.do@luavietan.example'), ideas.silk);
  const {id, revision, name, logoUrl, categoryIds, description} = coffee;
  await updateBrand(tenant, {
    id,
    revision,
    name,
    logoUrl,
    categoryIds,
    description: `${description} Nay có thêm bữa sáng từ 7 giờ.`,
    hours: WEEKDAYS.map(weekday => ({weekday, open: '07:00', close: '22:00'})),
  });
}
