import type {LeaseTerms} from '@sanh/common/leases/terms';
import {wallClock} from '@sanh/common/rules/dates';
import {areaToHundredths} from '@sanh/common/rules/money';
import type {World} from '../platform/context';
import type {LeaseRow} from './tables';

type TermColumns = Omit<LeaseTerms, 'areaM2'> & {areaHundredths: number};

export function termsOf(row: LeaseRow): LeaseTerms {
  return {
    tenantId: row.tenantId,
    centerId: row.centerId,
    unitCode: row.unitCode,
    startDate: row.startDate,
    endDate: row.endDate,
    areaM2: row.areaHundredths / 100,
    baseRentPerM2: row.baseRentPerM2,
    serviceChargePerM2: row.serviceChargePerM2,
    depositVnd: row.depositVnd,
    clauses: row.clauses,
  };
}

export function columnsOf({areaM2, ...terms}: LeaseTerms): TermColumns {
  return {...terms, areaHundredths: areaToHundredths(areaM2)};
}

/** Numbered the Vietnamese way: `0042/2027/HĐT`, for "hợp đồng thuê". */
export function contractNumber(
  {settings}: World,
  {serial, createdAt}: Pick<LeaseRow, 'serial' | 'createdAt'>,
): string {
  const year = wallClock(createdAt, settings.TIME_ZONE).date.slice(0, 4);
  return `${String(serial).padStart(4, '0')}/${year}/HĐT`;
}
