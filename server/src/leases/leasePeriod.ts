import {signedStatuses} from '@sanh/common/leases/status';
import type {IsoDate} from '@sanh/common/rules/dates';
import {inArray, sql, type SQL} from 'drizzle-orm';
import {leases} from './tables';

export const isSigned = inArray(leases.status, [...signedStatuses]);

/** Signed and not over on that day, though it may not have started. */
export function isCurrent(day: IsoDate): SQL {
  return sql`(${isSigned} and coalesce(${leases.terminatedOn}, ${leases.endDate}) >= ${day})`;
}

export function occupiesOn(day: IsoDate): SQL {
  return sql`(${isCurrent(day)} and ${leases.startDate} <= ${day})`;
}
