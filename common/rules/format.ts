import {formatIncompletePhoneNumber} from 'libphonenumber-js';
import type {Language} from '../accounts/models';
import {wallClock, type IsoDate} from './dates';
import {COUNT_LIMIT} from './limits';

const marks = {
  vi: {group: '.', decimal: ','},
  en: {group: ',', decimal: '.'},
} satisfies Record<Language, object>;

export function formatNumber(value: number, language: Language): string {
  const {group, decimal} = marks[language];
  const [whole = '', fraction] = String(value).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group);
  return fraction ? grouped + decimal + fraction : grouped;
}

export function formatCount(count: number): string {
  return count < COUNT_LIMIT ? String(count) : `${COUNT_LIMIT - 1}+`;
}

export function formatVnd(amount: number, language: Language): string {
  return `${formatNumber(amount, language)} VND`;
}

export function formatArea(areaM2: number, language: Language): string {
  return `${formatNumber(areaM2, language)} m²`;
}

/** `+84912345678` as `+84 912 345 678`. */
export function formatPhone(phone: string): string {
  return formatIncompletePhoneNumber(phone);
}

/** Day first, in both languages. Also turns `YYYY-MM` into `MM/YYYY`. */
export function formatDate(date: IsoDate): string {
  return date.split('-').reverse().join('/');
}

export function formatDateTime(instant: Date, timeZone: string): string {
  const {date, time} = wallClock(instant, timeZone);
  return `${formatDate(date)} ${time}`;
}

/** As evidence needs it: `01/02/2027 00:30 +07:00`. */
export function formatZonedDateTime(instant: Date, timeZone: string): string {
  const {offset} = wallClock(instant, timeZone);
  const distance = [Math.abs(offset) / 60, Math.abs(offset) % 60]
    .map(part => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
  return `${formatDateTime(instant, timeZone)} ${offset < 0 ? '-' : '+'}${distance}`;
}
