import type {LeaseSummary} from '@sanh/common/leases/models';
import {formatDate} from '@sanh/common/rules/format';

export function premisesOf({unitCode, centerName}: LeaseSummary): string {
  return `${unitCode} · ${centerName}`;
}

/** Up to its last day, which is earlier if it was terminated. */
export function periodOf({
  startDate,
  endDate,
  terminatedOn,
}: LeaseSummary): string {
  return `${formatDate(startDate)} – ${formatDate(terminatedOn ?? endDate)}`;
}
