import {z} from 'zod';
import type {Bilingual, Language} from '../accounts/models';
import {formatNumber} from '../rules/format';

export const importProblemCode = z.enum([
  'not_utf8',
  'old_workbook',
  'broken_workbook',
  'huge_workbook',
  'too_many_rows',
  'no_header',
  'no_rows',
  'missing_column',
  'repeated_column',
  'stray_quote',
  'extra_cells',
  'date_cell',
  'required',
  'invalid',
  'not_a_number',
  'not_yes_or_no',
  'too_long',
  'too_many',
  'too_small',
  'too_large',
  'repeated',
  'unknown_center',
  'foreign_center',
  'unknown_category',
  'category_cycle',
  'half_pin',
  'unprintable',
]);
export type ImportProblemCode = z.infer<typeof importProblemCode>;

export const importProblem = z.object({
  file: z.string(),
  row: z.int().optional().describe('As a spreadsheet numbers it.'),
  column: z.string().optional().describe('As the file names it.'),
  code: importProblemCode,
  detail: z.union([z.string(), z.number()]).optional(),
});
export type ImportProblem = z.infer<typeof importProblem>;

// Worded here because both the app and the server's import command show them.
const wording: Record<ImportProblemCode, Bilingual> = {
  not_utf8: {
    en: 'This is neither an .xlsx workbook nor UTF-8 text. In Excel, use Save As and choose “CSV UTF-8” or “Excel Workbook”.',
    vi: 'Tệp không phải .xlsx hay văn bản UTF-8. Trong Excel, hãy chọn Save As rồi chọn “CSV UTF-8” hoặc “Excel Workbook”.',
  },
  old_workbook: {
    en: 'This is an old .xls workbook, or has a password. Save it as “Excel Workbook (.xlsx)” without a password.',
    vi: 'Đây là tệp .xls cũ hoặc có mật khẩu. Hãy lưu lại dạng “Excel Workbook (.xlsx)” và không đặt mật khẩu.',
  },
  broken_workbook: {
    en: 'This workbook cannot be read. Open it and save it again as .xlsx or “CSV UTF-8”.',
    vi: 'Không đọc được bảng tính này. Hãy mở và lưu lại dạng .xlsx hoặc “CSV UTF-8”.',
  },
  huge_workbook: {
    en: 'This workbook holds too much. Copy just the table into a new one, or save it as “CSV UTF-8”.',
    vi: 'Bảng tính chứa quá nhiều dữ liệu. Hãy chép riêng bảng cần nhập sang tệp mới hoặc lưu dạng “CSV UTF-8”.',
  },
  too_many_rows: {
    en: 'An import takes at most {detail} rows. Split the file.',
    vi: 'Mỗi lần chỉ nhập được tối đa {detail} dòng. Hãy chia nhỏ tệp.',
  },
  no_header: {
    en: 'No row names the columns of centers, categories or stores.',
    vi: 'Không tìm thấy dòng tiêu đề của bảng trung tâm, ngành hàng hay cửa hàng.',
  },
  no_rows: {
    en: 'There are no rows under the header.',
    vi: 'Không có dòng nào dưới dòng tiêu đề.',
  },
  missing_column: {
    en: 'The column “{detail}” is missing.',
    vi: 'Thiếu cột “{detail}”.',
  },
  repeated_column: {
    en: 'Another column has the same meaning. Keep only one.',
    vi: 'Có một cột khác cùng ý nghĩa. Hãy chỉ giữ lại một cột.',
  },
  stray_quote: {
    en: 'A quotation mark (") is misplaced or never closed.',
    vi: 'Có dấu ngoặc kép (") đặt sai chỗ hoặc chưa đóng.',
  },
  extra_cells: {
    en: 'This row has more cells than the header. Put quotation marks around a value that holds the separator.',
    vi: 'Dòng này có nhiều ô hơn dòng tiêu đề. Hãy đặt giá trị có chứa dấu phân cách trong ngoặc kép.',
  },
  date_cell: {
    en: 'The spreadsheet turned this into a date. Format the column as Text and type it again.',
    vi: 'Bảng tính đã đổi ô này thành ngày tháng. Hãy định dạng cột là Text rồi nhập lại.',
  },
  required: {
    en: 'This cell must be filled in.',
    vi: 'Ô này không được để trống.',
  },
  invalid: {
    en: '“{detail}” holds a character that is not allowed.',
    vi: '“{detail}” có ký tự không hợp lệ.',
  },
  not_a_number: {
    en: '“{detail}” is not a number.',
    vi: '“{detail}” không phải là số.',
  },
  not_yes_or_no: {
    en: 'Write yes or no instead of “{detail}”.',
    vi: 'Hãy ghi có hoặc không thay cho “{detail}”.',
  },
  too_long: {
    en: 'Use at most {detail} characters.',
    vi: 'Tối đa {detail} ký tự.',
  },
  too_many: {
    en: 'There can be at most {detail}.',
    vi: 'Chỉ được có tối đa {detail} mục.',
  },
  too_small: {
    en: 'Must be at least {detail}.',
    vi: 'Không được nhỏ hơn {detail}.',
  },
  too_large: {
    en: 'Must be at most {detail}.',
    vi: 'Không được lớn hơn {detail}.',
  },
  repeated: {
    en: 'Row {detail} has this code already.',
    vi: 'Mã này đã có ở dòng {detail}.',
  },
  unknown_center: {
    en: 'No center has the code “{detail}”. Import the centers file too, or add the center first.',
    vi: 'Không có trung tâm nào mang mã “{detail}”. Hãy nhập kèm tệp trung tâm hoặc thêm trung tâm trước.',
  },
  foreign_center: {
    en: 'You do not manage the center “{detail}”.',
    vi: 'Bạn không phụ trách trung tâm “{detail}”.',
  },
  unknown_category: {
    en: 'No category has the code “{detail}”. Import the categories file too, or add the category first.',
    vi: 'Không có ngành hàng nào mang mã “{detail}”. Hãy nhập kèm tệp ngành hàng hoặc thêm ngành hàng trước.',
  },
  category_cycle: {
    en: 'This would put the category under itself.',
    vi: 'Ngành hàng không thể nằm dưới chính nó.',
  },
  unprintable: {
    en: 'Contracts cannot print “{detail}”. Write it in Latin letters.',
    vi: 'Hợp đồng không in được ký tự “{detail}”. Hãy viết bằng chữ Latinh.',
  },
  half_pin: {
    en: 'A pin needs both its X and its Y, or neither.',
    vi: 'Hãy điền cả tọa độ X và Y, hoặc để trống cả hai.',
  },
};

export function importProblemText(
  {code, detail = ''}: ImportProblem,
  language: Language,
): string {
  return wording[code][language].replace('{detail}', () =>
    typeof detail === 'number' ? formatNumber(detail, language) : detail,
  );
}
