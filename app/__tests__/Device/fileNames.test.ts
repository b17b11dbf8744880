import {describeDownload} from '../../Services/Device/downloadHeaders';
import {asSafeName} from '../../Services/Device/fileNames';

test.each([
  [
    `attachment; filename="H?p.pdf"; filename*=UTF-8''H%E1%BB%A3p.pdf`,
    'Hợp.pdf',
  ],
  ['attachment; filename="a \\"b\\"; c.pdf"', 'a "b"; c.pdf'],
  ['attachment; filename=lease.pdf', 'lease.pdf'],
  [undefined, 'sanh'],
])('a download sent with %s is named %s', (disposition, name) => {
  const headers = {
    'content-disposition': disposition,
    'content-type': 'application/pdf; charset=binary',
  };
  expect(describeDownload(key => headers[key])).toEqual({
    name,
    mimeType: 'application/pdf',
  });
});

test.each([
  ['Hợp đồng 12/2027.pdf', 'Hợp đồng 12-2027.pdf'],
  ['Giảm 50% #1?.pdf', 'Giảm 50- -1-.pdf'],
  ['../lease.pdf', '-lease.pdf'],
  ['..', 'sanh'],
])('%s is saved as %s', (name, saved) => {
  expect(asSafeName(name)).toBe(saved);
});

test('a long name is cut between characters, and keeps its extension', () => {
  expect(asSafeName(`a${'🏬'.repeat(199)}.pdf`)).toBe(
    `a${'🏬'.repeat(59)}.pdf`,
  );
});
