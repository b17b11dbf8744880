import * as field from '@sanh/common/api/fields';
import {
  parseCoordinate,
  parseYesOrNo,
  splitList,
} from '@sanh/common/directory/cells';
import type {SheetKind} from '@sanh/common/directory/importEndpoints';
import type {ImportProblemCode} from '@sanh/common/directory/importProblems';
import {
  categoryInput,
  centerInput,
  floorInput,
  MAX_STORE_CATEGORIES,
  pinOffset,
  storeInput,
  typedKeywords,
} from '@sanh/common/directory/inputs';
import {z} from 'zod';

export interface Format<
  Row extends z.ZodObject = z.ZodObject<Record<string, z.ZodType>>,
> {
  kind: SheetKind;
  /** A field is optional when its whole column may be left out. */
  row: Row;
  /** The headers of each field. Case, accents and punctuation do not matter. */
  headers: Record<keyof Row['shape'], string[]>;
  /** What to say of a cell that its parser refuses. */
  unreadable: Partial<Record<string, ImportProblemCode>>;
}

function defineFormat<Row extends z.ZodObject>(
  format: Format<Row>,
): Format<Row> {
  return format;
}

const coordinate = field.parsed(parseCoordinate);
const list = z.string().transform(splitList);
const blankAsNull = z.string().transform(cell => cell.trim() || null);
const pin = blankAsNull.pipe(coordinate.pipe(pinOffset).nullable()).optional();
const categoryCode = categoryInput.shape.code;
const keywords = typedKeywords.optional();

export const centerFormat = defineFormat({
  kind: 'centers',
  row: centerInput.pick({code: true, name: true, address: true}).extend({
    lat: coordinate.pipe(centerInput.shape.lat),
    lng: coordinate.pipe(centerInput.shape.lng),
  }),
  headers: {
    code: ['code', 'Mã', 'center code', 'Mã trung tâm'],
    name: ['name', 'Tên', 'center name', 'Tên trung tâm'],
    address: ['address', 'Địa chỉ'],
    lat: ['lat', 'Vĩ độ', 'latitude'],
    lng: ['lng', 'Kinh độ', 'longitude', 'lon', 'long'],
  },
  unreadable: {lat: 'not_a_number', lng: 'not_a_number'},
});

export const categoryFormat = defineFormat({
  kind: 'categories',
  row: categoryInput.pick({code: true, nameVi: true, nameEn: true}).extend({
    parentCode: blankAsNull.pipe(categoryCode.nullable()).optional(),
    keywordsVi: keywords,
    keywordsEn: keywords,
  }),
  headers: {
    code: ['code', 'Mã', 'category code', 'Mã ngành hàng', 'Mã danh mục'],
    parentCode: [
      'parent_code',
      'Mã cha',
      'parent',
      'Ngành hàng cha',
      'Mã ngành hàng cha',
      'Danh mục cha',
      'Mã danh mục cha',
    ],
    nameVi: ['name_vi', 'Tên tiếng Việt', 'Vietnamese name', 'Tên VI'],
    nameEn: ['name_en', 'Tên tiếng Anh', 'English name', 'Tên EN'],
    keywordsVi: [
      'keywords_vi',
      'Từ khóa tiếng Việt',
      'Vietnamese keywords',
      'Từ khóa VI',
    ],
    keywordsEn: [
      'keywords_en',
      'Từ khóa tiếng Anh',
      'English keywords',
      'Từ khóa EN',
    ],
  },
  unreadable: {},
});

export const storeFormat = defineFormat({
  kind: 'stores',
  row: storeInput.pick({unitCode: true, name: true}).extend({
    center: centerInput.shape.code,
    floor: floorInput.shape.label,
    categories: list
      .pipe(z.array(categoryCode).max(MAX_STORE_CATEGORIES))
      .optional(),
    isService: blankAsNull
      .pipe(field.parsed(parseYesOrNo).nullable())
      .transform(Boolean)
      .optional(),
    pinX: pin,
    pinY: pin,
  }),
  headers: {
    center: ['center', 'Trung tâm', 'centre', 'center code', 'Mã trung tâm'],
    floor: ['floor', 'Tầng', 'level', 'Lầu'],
    unitCode: [
      'unit',
      'Mặt bằng',
      'Mã lô',
      'unit code',
      'Lô',
      'Mã mặt bằng',
      'Gian',
      'Mã gian',
      'Gian hàng',
      'Mã gian hàng',
    ],
    name: [
      'name',
      'Tên',
      'store',
      'store name',
      'Tên gian hàng',
      'Cửa hàng',
      'Tên cửa hàng',
    ],
    categories: [
      'categories',
      'Ngành hàng',
      'category',
      'Mã ngành hàng',
      'Danh mục',
    ],
    isService: ['is_service', 'Dịch vụ', 'service', 'Là dịch vụ', 'Tiện ích'],
    pinX: ['pin_x', 'Tọa độ X', 'x', 'Ghim X', 'Vị trí X'],
    pinY: ['pin_y', 'Tọa độ Y', 'y', 'Ghim Y', 'Vị trí Y'],
  },
  unreadable: {
    isService: 'not_yes_or_no',
    pinX: 'not_a_number',
    pinY: 'not_a_number',
  },
});

export const formats: Format[] = [centerFormat, categoryFormat, storeFormat];
