import {password} from '@sanh/common/accounts/fields';
import * as field from '@sanh/common/api/fields';
import {checkInput} from '@sanh/common/api/problems';
import {DEFAULT_TIME_ZONE, wallClock} from '@sanh/common/rules/dates';
import {formatZonedDateTime} from '@sanh/common/rules/format';
import {chargeFor, invoiceSums} from '@sanh/common/rules/money';
import {describe, expect, test} from 'vitest';

describe('money', () => {
  test('a charge is rounded once, half up, where floats would fall short', () => {
    expect(chargeFor(32.05, 450_050)).toBe(14_424_103);
    expect(chargeFor(1_500, 1_500_000)).toBe(2_250_000_000);
  });

  test.each([
    [[10_000_000, 2_000_000], 0.1, 13_200_000],
    [[10_000_005, 2_000_005], 0.1, 13_200_011],
    [[280_000_000], 0.08, 302_400_000],
  ])('lines of %j at VAT %d total %d', (amounts, vatRate, total) => {
    expect(
      invoiceSums(
        amounts.map(amount => ({amount})),
        vatRate,
      ).total,
    ).toBe(total);
  });
});

describe('time', () => {
  test("the day turns at midnight in the operator's zone", () => {
    const at = instant => wallClock(new Date(instant), DEFAULT_TIME_ZONE);
    expect(at('2027-01-07T16:59:59Z')).toEqual({
      date: '2027-01-07',
      time: '23:59',
      offset: 420,
    });
    expect(at('2027-01-07T17:00:00Z')).toEqual({
      date: '2027-01-08',
      time: '00:00',
      offset: 420,
    });
  });

  test.each([
    [DEFAULT_TIME_ZONE, '01/02/2027 00:30 +07:00'],
    ['America/St_Johns', '31/01/2027 14:00 -03:30'],
  ])('evidence in %s reads %s', (zone, text) => {
    expect(formatZonedDateTime(new Date('2027-01-31T17:30:00Z'), zone)).toBe(
      text,
    );
  });
});

describe('fields', () => {
  test('text is composed and trimmed before its characters are counted', () => {
    expect(checkInput(field.text(9), ' Hỏng điện '.normalize('NFD'))).toEqual({
      ok: true,
      value: 'Hỏng điện',
    });
    expect(checkInput(field.text(2), '🏬🏬').ok).toBe(true);
  });

  test.each([
    ['too_short', field.text(2000, 10), 'Hỏng điện'.normalize('NFD')],
    ['too_long', field.name, 'a'.repeat(201)],
    ['required', field.name, '  '],
    ['required', field.vnd, undefined],
    ['invalid', field.name, 'a\0b'],
    ['invalid', field.name, 'a\ud83c'],
    ['invalid_date', field.date, '2027-02-30'],
    ['invalid_area', field.area, 85.555],
    ['invalid_amount', field.vnd, 1.25],
    ['too_large', field.vnd, 10 ** 13 + 1],
    ['invalid_email', field.email, 'lan@'],
    ['invalid_tax_code', field.taxCode, '12345'],
  ])('reports %s (case %#)', (code, schema, input) => {
    expect(checkInput(schema, input)).toMatchObject({problems: {'': {code}}});
  });
});

test.each([
  ['a name', field.name],
  ['an address', field.email],
  ['a password', password],
])(
  'a megabyte of accents in %s is refused before it is composed',
  (_, schema) => {
    const pile = `a${'\u0301\u0323'.repeat(250_000)}`;
    expect(checkInput(schema, pile).problems).toEqual({'': {code: 'invalid'}});
  },
);
