import {z} from 'zod';
import * as field from '../api/fields';
import {asProblem} from '../api/problems';
import {addDays, weekdayOf, type IsoDate, type WallClock} from '../rules/dates';
import {textLimits} from '../rules/limits';
import {parseTime} from '../rules/typedInput';
import type {Center, Store} from './models';

/** As a Vietnamese week is written: Monday first. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

export type Schedule = Pick<Center, 'hours' | 'specialHours'>;

/** `HH:mm`. A close at or before the open is on the next day. */
export interface Times {
  open: string;
  close: string;
}

export interface DayHours {
  /** Null on a day that is closed. */
  times: Times | null;
  /** Set, though perhaps empty, only on a special day. */
  note?: string;
}

export type OpenState =
  | {status: 'unknown'}
  /** `closesAt` is null when the next day's hours follow without a break. */
  | {status: 'open'; closesAt: string | null}
  /** `opens` is null when no opening is known within a month. */
  | {status: 'closed'; opens: {date: IsoDate; time: string} | null};

type Moment = Pick<WallClock, 'date' | 'time'>;

const DAYS_AHEAD = 31;

/** A store's own hours replace its center's week, but not the special days. */
export function storeSchedule(
  center: Schedule,
  {hours}: Pick<Store, 'hours'>,
): Schedule {
  return hours?.length ? {hours, specialHours: center.specialHours} : center;
}

/** Null when the hours are not known. */
export function hoursOn(schedule: Schedule, date: IsoDate): DayHours | null {
  const special = schedule.specialHours.find(day => day.date === date);
  if (special) {
    const {open, close, note} = special;
    return {times: open && close ? {open, close} : null, note};
  }
  if (schedule.hours.length === 0) return null;

  const weekday = weekdayOf(date);
  const usual = schedule.hours.find(day => day.weekday === weekday);
  return {times: usual ? {open: usual.open, close: usual.close} : null};
}

export function endsNextDay({open, close}: Times): boolean {
  return close <= open;
}

function openUntil(schedule: Schedule, date: IsoDate, times: Times): OpenState {
  const unbroken =
    endsNextDay(times) &&
    hoursOn(schedule, addDays(date, 1))?.times?.open === times.close;
  return {status: 'open', closesAt: unbroken ? null : times.close};
}

function nextOpening(schedule: Schedule, now: Moment): Moment | null {
  for (let days = 0; days <= DAYS_AHEAD; days++) {
    const date = addDays(now.date, days);
    const time = hoursOn(schedule, date)?.times?.open;
    if (time && (days > 0 || time > now.time)) return {date, time};
  }
  return null;
}

export function openState(schedule: Schedule, now: Moment): OpenState {
  const today = hoursOn(schedule, now.date);
  const times = today?.times;
  if (
    times &&
    now.time >= times.open &&
    (endsNextDay(times) || now.time < times.close)
  ) {
    return openUntil(schedule, now.date, times);
  }

  const yesterday = addDays(now.date, -1);
  const lastNight = hoursOn(schedule, yesterday)?.times;
  if (lastNight && endsNextDay(lastNight) && now.time < lastNight.close) {
    return openUntil(schedule, yesterday, lastNight);
  }
  return today
    ? {status: 'closed', opens: nextOpening(schedule, now)}
    : {status: 'unknown'};
}

const time = field.parsed(parseTime);

/** A weekday that is left out is closed; an empty week is not known yet. */
export const weeklyHoursInput = z
  .array(z.object({weekday: z.int().min(0).max(6), open: time, close: time}))
  .max(WEEKDAYS.length)
  .refine(
    days => new Set(days.map(day => day.weekday)).size === days.length,
    asProblem('repeated'),
  );

export const specialDayInput = z
  .object({
    date: field.date,
    open: time.optional(),
    close: time.optional(),
    note: field.line(textLimits.name, 0).default(''),
  })
  .refine(day => day.open || !day.close, {
    path: ['open'],
    ...asProblem('required'),
  })
  .refine(day => day.close || !day.open, {
    path: ['close'],
    ...asProblem('required'),
  });

export const specialHoursInput = z
  .array(specialDayInput)
  .max(366)
  .refine(
    days => new Set(days.map(day => day.date)).size === days.length,
    asProblem('repeated'),
  );
