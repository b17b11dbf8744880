import {zipSync} from 'fflate';
import {expect, test} from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import {addUser} from '../../support/actors';
import {checkImport, runImport, sampleCsvs} from '../../support/directory';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
const staff = await addUser(server, 'staff');
await runImport(staff, sampleCsvs());

const clean = sampleCsvs()['stores.csv'];
const [header] = clean.split('\n');
const reportOn = async content =>
  (await checkImport(staff, {'bảng.csv': content})).report;

test.each(
  Object.entries({
    'semicolons and decimal commas': clean
      .replaceAll(',', ';')
      .replaceAll('.', ','),
    tabs: clean.replaceAll(',', '\t'),
    'a BOM and Windows line ends': `\ufeff${clean.replaceAll('\n', '\r\n')}`,
    'headers in capitals': clean.replace(
      header,
      header.toUpperCase().replaceAll('_', ' '),
    ),
    'Vietnamese headers': clean.replace(
      header,
      'Trung tâm,Tầng,Mặt bằng,Tên cửa hàng,Ngành hàng,Dịch vụ,Toạ độ X,Tọa độ Y',
    ),
    'a title and blank rows': `Danh sách, tháng 1\n\n${clean.replaceAll('\n', '\n,,,\n\n')}`,
    'decomposed text and padding': clean
      .normalize('NFD')
      .replaceAll(',', ' , '),
    'x and blank for yes and no': clean
      .replace('true', 'x')
      .replaceAll('false', ''),
    'có and không': clean.replace('true', 'Có').replaceAll('false', 'KHÔNG'),
  }),
)('a file with %s reads as the clean one', async (_, content) => {
  expect(await reportOn(content)).toMatchObject({
    problems: [],
    ignored: [],
    tallies: {stores: {unchanged: 3}},
  });
});

test('a workbook is told by its content, and each sheet by its headers', async () => {
  const workbook = await writeExcelFile([
    {sheet: 'Hướng dẫn', data: [['Điền vào các trang sau']]},
    {
      sheet: 'A',
      data: [
        header.split(','),
        ['HN01', 'B1', 'B1-01', 'Nhà vệ sinh', 'toilets', true, 0, 1],
      ],
    },
    {
      sheet: 'B',
      data: [
        ['Mã', 'Tên', 'Địa chỉ', 'Vĩ độ', 'Kinh độ'],
        [
          'HN01',
          'Sen Hồng Plaza',
          '18 Lý Thường Kiệt, Hà Nội',
          21.023,
          105.854,
        ],
      ],
    },
  ]).toBuffer();
  expect(await reportOn(workbook)).toMatchObject({
    problems: [],
    ignored: ['bảng.csv › Hướng dẫn'],
    tallies: {centers: {unchanged: 1}, stores: {unchanged: 1}},
  });
});

test('a unit code that Excel turned into a date is refused on its own row', async () => {
  const date = {value: new Date('2027-01-05'), format: 'd-mm'};
  const workbook = await writeExcelFile([
    ['Tháng 1'],
    [],
    header.split(','),
    [],
    ['HN01', 'L1', date, 'Phở'],
  ]).toBuffer();
  expect((await reportOn(workbook)).problems).toMatchObject([
    {row: 5, column: 'unit', code: 'date_cell'},
  ]);
});

test('each problem names its row and column as the spreadsheet shows them', async () => {
  const {problems} = await reportOn(
    [
      'Tháng 1',
      header,
      'HN01,G,G-1,"Hai\ndòng",,,,',
      ...Array(1500).fill(''),
      'HN01,G,g-1,Trùng,,,,',
      'HN01,G,G-2,,,maybe,abc,2',
      'HN01,G,G-3,Phở,pho,,,',
      'HN01,G,G-4,Phở,,,0.5,',
      'HN01,G,G-5,Phở,,,0,5,0,5',
      'HN01,G,G-6,"Phở,,,,',
    ].join('\n'),
  );
  expect(problems.map(({row, column, code}) => [row, column, code])).toEqual([
    [1504, 'unit', 'repeated'],
    [1505, 'name', 'required'],
    [1505, 'is_service', 'not_yes_or_no'],
    [1505, 'pin_x', 'not_a_number'],
    [1505, 'pin_y', 'too_large'],
    [1506, 'categories', 'unknown_category'],
    [1507, undefined, 'half_pin'],
    [1508, undefined, 'extra_cells'],
    [1509, undefined, 'stray_quote'],
  ]);
});

test.each([
  ['not_utf8', () => Buffer.from(clean, 'latin1')],
  ['not_utf8', () => Buffer.from(header, 'utf16le')],
  ['old_workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['broken_workbook', () => zipSync({'notes.xml': new Uint8Array(9)})],
  [
    'huge_workbook',
    () =>
      zipSync(
        {'xl/sharedStrings.xml': new Uint8Array(130_000_000)},
        {level: 1},
      ),
  ],
  ['no_header', () => ''],
  ['no_rows', () => header],
  ['missing_column', () => 'center,floor,name\nHN01,G,Phở'],
  ['repeated_column', () => 'center,floor,unit,name,Tên\nHN01,G,G-1,Phở,Bún'],
  [
    'category_cycle',
    () => 'code,parent_code,name_vi,name_en\ndining,cafe,Ẩm thực,Dining',
  ],
  [
    'too_many',
    () =>
      [
        'code,name_vi,name_en',
        ...Array.from({length: 3000}, (_, n) => `${n},Phở,Pho`),
      ].join('\n'),
  ],
  ['too_many_rows', () => header + '\nHN01,G,G-1,Phở'.repeat(200_001)],
])('a file is refused as %s', async (code, content) => {
  expect((await reportOn(content())).problems).toMatchObject([
    {file: 'bảng.csv', code},
  ]);
});

test('a character that a contract cannot print is named, with its cell', async () => {
  const {problems} = await reportOn(
    'code,name,address,lat,lng\nK1,Plaza,서울,21,105\n',
  );
  expect(problems).toMatchObject([
    {row: 2, column: 'address', code: 'unprintable', detail: '서'},
  ]);
});
