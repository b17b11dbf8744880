import type {IsoDate} from '../rules/dates';

/** The `YYYY-MM` of a day, or of the month that many months from it. */
export function periodOf(day: IsoDate, monthsLater = 0): string {
  const first = new Date(day);
  first.setUTCMonth(first.getUTCMonth() + monthsLater, 1);
  return first.toISOString().slice(0, 7);
}
