/** A calendar day as `YYYY-MM-DD`. Such strings sort and compare as dates. */
export type IsoDate = string;

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = {now: () => new Date()};

export const DEFAULT_TIME_ZONE = 'Asia/Ho_Chi_Minh';

export const SECOND = 1_000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function later(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return later(new Date(date), days * DAY)
    .toISOString()
    .slice(0, 10);
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** 0 is Sunday. */
export function weekdayOf(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export interface WallClock {
  date: IsoDate;
  /** `HH:mm`. */
  time: string;
  /** Minutes ahead of UTC. */
  offset: number;
}

const zoneFormats = new Map<string, Intl.DateTimeFormat>();

function zoneFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    zoneFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  zoneFormats.set(timeZone, format);
  return format;
}

/** What a calendar and a clock in that zone show, whatever the device's zone. */
export function wallClock(instant: Date, timeZone: string): WallClock {
  // Hermes on iOS does not split a date reliably with formatToParts.
  const [month, day, year, hour, minute] =
    zoneFormat(timeZone).format(instant).match(/\d+/g) ?? [];
  const date = `${year}-${month}-${day}`;
  const time = `${hour === '24' ? '00' : hour}:${minute}`;
  const offset =
    Date.parse(`${date}T${time}Z`) / MINUTE -
    Math.floor(instant.getTime() / MINUTE);
  return {date, time, offset};
}
