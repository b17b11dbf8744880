import type {LeaseSummary} from '@sanh/common/leases/models';
import {formatDate} from '@sanh/common/rules/format';

export function premisesOf({unitCode, centerName}: LeaseSummary): string {
  return `${unitCode} · ${centerName}`;
}

/** Up to its last day, which is earlier if it was terminated after its start. */
export function periodOf({
  startDate,
  endDate,
  terminatedOn,
}: LeaseSummary): string {
  const cutShort = terminatedOn && terminatedOn >= startDate;
  return `${formatDate(startDate)} – ${formatDate(cutShort ? terminatedOn : endDate)}`;
}
