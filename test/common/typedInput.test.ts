import {formatArea, formatVnd} from '@sanh/common/rules/format';
import {
  parseArea,
  parseDate,
  parsePhone,
  parseTaxCode,
  parseTime,
  parseVnd,
} from '@sanh/common/rules/typedInput';
import fc from 'fast-check';
import {expect, test} from 'vitest';

test.each([
  [
    1_250_000,
    parseVnd,
    [
      '1.250.000',
      '1,250,000',
      '1 250 000',
      '1250000đ',
      '1\u00a0250\u00a0000 ₫',
    ],
  ],
  [850_000, parseVnd, ['850.000', '850,000 VNĐ']],
  [85.5, parseArea, ['85,5', '85.5', '85,50 m²', '85.5m2']],
  [1250.5, parseArea, ['1.250,5', '1,250.5', '1 250,5']],
  [
    '2027-02-01',
    parseDate,
    ['01/02/2027', '1-2-2027', '1.2.2027', '01022027', '2027-02-01'],
  ],
  ['09:30', parseTime, ['9:30', '9h30', '09.30', '930']],
  ['00:00', parseTime, ['24:00', '0h']],
  [
    '+84912345678',
    parsePhone,
    ['0912.345.678', '+84 912 345 678', '84912345678'],
  ],
  ['0101234567-001', parseTaxCode, ['0101234567-001', '0101234567 – 001']],
])('reads %s however it is typed', (value, parse, spellings) => {
  expect(spellings.map(parse)).toEqual(
    spellings.map(() => ({ok: true, value})),
  );
});

test.each([
  ['invalid_amount', parseVnd, ['1.25', '1.250,000', '-5', '1e6', '0.500']],
  ['ambiguous_number', parseArea, ['1.250', '1,250']],
  ['invalid_area', parseArea, ['1.250.5', '85,', 'rộng']],
  ['invalid_date', parseDate, ['30/02/2027', '02/13/2027', '1/2/27']],
  ['invalid_time', parseTime, ['24:30', '9:75']],
  ['invalid_phone', parsePhone, ['0912', 'không có']],
])('refuses with %s', (problem, parse, spellings) => {
  expect(spellings.map(parse)).toEqual(
    spellings.map(() => ({ok: false, problem})),
  );
});

test('a figure that the app shows is never misread when typed back', () => {
  const language = fc.constantFrom('vi', 'en');
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 100_000_000}),
      language,
      (whole, shownIn) => {
        expect(parseVnd(formatVnd(whole, shownIn))).toEqual({
          ok: true,
          value: whole,
        });
        expect([
          {ok: true, value: whole / 100},
          {ok: false, problem: 'ambiguous_number'},
        ]).toContainEqual(parseArea(formatArea(whole / 100, shownIn)));
      },
    ),
    {seed: 9},
  );
});
