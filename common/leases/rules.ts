import type {Bilingual} from '../accounts/models';
import {addDays, daysBetween, type IsoDate} from '../rules/dates';

export const MAX_ANNEXES = 10;

export const MAX_WRONG_CODES = 3;

/** A lease is expiring when this many days are left, or fewer. */
export const EXPIRING_DAYS = 90;

/** In days before the end date, the most urgent first. */
export const renewalMilestones = [30, 60, EXPIRING_DAYS] as const;

/** The most urgent milestone reached, while the lease has not run out. */
export function milestoneReached(
  daysLeft: number,
): (typeof renewalMilestones)[number] | undefined {
  return renewalMilestones.find(days => daysLeft >= 0 && daysLeft <= days);
}

/** What a signer ticks. Each signature stores it in both languages. */
export const consentText: Bilingual = {
  vi: 'Tôi đã đọc, hiểu và đồng ý với toàn bộ hợp đồng cùng các phụ lục, có thẩm quyền ký, và chấp thuận xác nhận điện tử bằng mã OTP.',
  en: 'I have read, understood and agree to the whole contract and its annexes, am authorised to sign it, and accept electronic confirmation by one-time code.',
};

interface Period {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** As long again, from the day after. Whole months stay whole months. */
export function followingPeriod({startDate, endDate}: Period): Period {
  const next = addDays(endDate, 1);
  const [from, to] = [new Date(startDate), new Date(next)];
  if (from.getUTCDate() !== to.getUTCDate()) {
    const days = daysBetween(startDate, endDate);
    return {startDate: next, endDate: addDays(next, days)};
  }
  const year = 2 * to.getUTCFullYear() - from.getUTCFullYear();
  const month = 2 * to.getUTCMonth() - from.getUTCMonth();
  const end = Math.min(
    Date.UTC(year, month, to.getUTCDate() - 1),
    Date.UTC(year, month + 1, 0),
  );
  return {startDate: next, endDate: new Date(end).toISOString().slice(0, 10)};
}
