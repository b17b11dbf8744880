import {
  WEEKDAYS,
  weeklyHoursInput,
  type Times,
} from '@sanh/common/directory/hours';
import type {WeeklyHours} from '@sanh/common/directory/models';

export type WeekMode = 'unset' | 'same' | 'byDay';

export interface TypedDay extends WeeklyHours {
  isOpen: boolean;
}

/** A week as it stands in the form. Changing the mode forgets nothing typed. */
export interface TypedWeek {
  mode: WeekMode;
  everyDay: Times;
  /** Only the days that differ from `everyDay`. */
  exceptions: TypedDay[];
}

export function toTypedWeek(hours: readonly WeeklyHours[]): TypedWeek {
  const {open = '', close = ''} = hours[0] ?? {};
  const everyDay = {open, close};
  if (hours.length === 0) return {mode: 'unset', everyDay, exceptions: []};

  const exceptions = WEEKDAYS.map(weekday => {
    const day = hours.find(other => other.weekday === weekday);
    return {weekday, ...everyDay, ...day, isOpen: !!day};
  }).filter(day => !day.isOpen || day.open !== open || day.close !== close);
  return {mode: exceptions.length > 0 ? 'byDay' : 'same', everyDay, exceptions};
}

export function daysOf({mode, everyDay, exceptions}: TypedWeek): TypedDay[] {
  return WEEKDAYS.map(weekday => ({
    weekday,
    isOpen: mode !== 'unset',
    ...everyDay,
    ...(mode === 'byDay' && exceptions.find(day => day.weekday === weekday)),
  }));
}

export function withDay(week: TypedWeek, day: TypedDay): TypedWeek {
  const others = week.exceptions.filter(other => other.weekday !== day.weekday);
  return {...week, exceptions: [...others, day]};
}

/** `hours` leaves out the days whose times cannot be read. */
export function readWeek(week: TypedWeek): {
  hours: WeeklyHours[];
  isReadable: boolean;
} {
  const openDays = daysOf(week).filter(day => day.isOpen);
  const hours = openDays.flatMap(
    day => weeklyHoursInput.element.safeParse(day).data ?? [],
  );
  return {hours, isReadable: hours.length === openDays.length};
}
