import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {z} from 'zod';
import type {ProblemCode} from '../api/problems';
import type {IsoDate} from './dates';

export type Parsed<Value> =
  {ok: true; value: Value} | {ok: false; problem: ProblemCode};

function accept<Value>(value: Value): Parsed<Value> {
  return {ok: true, value};
}

function refuse(problem: ProblemCode): Parsed<never> {
  return {ok: false, problem};
}

/** Folds full-width digits, `²` and the odd spaces that pasted text brings. */
function plain(typed: string): string {
  return typed.normalize('NFKC').replace(/\s+/g, ' ').trim();
}

const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([., ])\d{3}(\2\d{3})*)$/;

/** `1.250.000`, `1,250,000`, `1 250 000` or `1250000đ`. VND has no fractions. */
export function parseVnd(typed: string): Parsed<number> {
  const figure = plain(typed).replace(/ ?(vn[dđ]|đồng|dong|[dđ₫])$/i, '');
  return WHOLE_NUMBER.test(figure)
    ? accept(Number(figure.replace(/\D/g, '')))
    : refuse('invalid_amount');
}

/** `85,5`, `85.5` or `1.250,5 m²`. A bare `1.250` could be either. */
export function parseArea(typed: string): Parsed<number> {
  const figure = plain(typed).replace(/ ?m2$/i, '');
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(figure)) return refuse('ambiguous_number');

  const [, whole = figure, mark, fraction = '0'] =
    /^(.*)([.,])(\d{1,2})$/.exec(figure) ?? [];
  return WHOLE_NUMBER.test(whole) && !(mark && whole.includes(mark))
    ? accept(Number(`${whole.replace(/\D/g, '')}.${fraction}`))
    : refuse('invalid_area');
}

const DAY_FIRST = /^(\d{1,2}) ?[/.\- ] ?(\d{1,2}) ?[/.\- ] ?(\d{4})$/;
const DAY_FIRST_DIGITS = /^(\d{2})(\d{2})(\d{4})$/;

/** Day first: `7/1/2027`, `07-01-2027`, `07.01.2027` or `07012027`. Or ISO. */
export function parseDate(typed: string): Parsed<IsoDate> {
  const text = plain(typed);
  const parts = DAY_FIRST.exec(text) ?? DAY_FIRST_DIGITS.exec(text);
  const date =
    parts
      ?.slice(1)
      .reverse()
      .map(part => part.padStart(2, '0'))
      .join('-') ?? text;
  return z.regexes.date.test(date) ? accept(date) : refuse('invalid_date');
}

/** `9:30`, `9h30`, `9.30`, `0930`, `9h` or `9`, as `HH:mm`. 24:00 is 00:00. */
export function parseTime(typed: string): Parsed<string> {
  const [, hour, minute = '00'] =
    /^([01]?\d|2[0-4]) ?[:.hg]? ?([0-5]\d)?$/i.exec(plain(typed)) ?? [];
  if (!hour || (hour === '24' && minute !== '00')) {
    return refuse('invalid_time');
  }
  return accept(`${String(Number(hour) % 24).padStart(2, '0')}:${minute}`);
}

/** As E.164. A number without a country code is Vietnamese. */
export function parsePhone(typed: string): Parsed<string> {
  const phone = parsePhoneNumberFromString(plain(typed), {
    defaultCountry: 'VN',
  });
  return phone?.isValid() ? accept(phone.number) : refuse('invalid_phone');
}

/** 10 digits, 10 + `-` + 3 for a branch, or 12. Leading zeros matter. */
export function parseTaxCode(typed: string): Parsed<string> {
  const code = plain(typed).replace(/[ .]/g, '').replace(/[–—]/, '-');
  return /^(\d{10}(-\d{3})?|\d{12})$/.test(code)
    ? accept(code)
    : refuse('invalid_tax_code');
}
