import type {LeaseSummary} from '@sanh/common/leases/models';
import {chargeFor} from '@sanh/common/rules/money';
import {getTableColumns} from 'drizzle-orm';
import {tenants} from '../../accounts/tables';
import {centers} from '../../directory/tables';
import type {UserContext} from '../../platform/context';
import {leases, type LeaseRow} from '../tables';
import {contractNumber} from '../terms';

// The clauses can run to 100,000 characters, so lists leave them out.
const {clauses: _clauses, ...shortColumns} = getTableColumns(leases);

/** For a query on `leases` that joins `tenants` and `centers`. */
export const summaryColumns = {
  ...shortColumns,
  tenantName: tenants.legalName,
  centerName: centers.name,
};

type SummaryRow = Omit<LeaseRow, 'clauses'> &
  Pick<LeaseSummary, 'tenantName' | 'centerName'>;

export function presentSummary(
  ctx: UserContext,
  row: SummaryRow,
): LeaseSummary {
  const {id, role} = ctx.viewer;
  const areaM2 = row.areaHundredths / 100;
  return {
    ...row,
    number: contractNumber(ctx, row),
    areaM2,
    monthlyRent: chargeFor(areaM2, row.baseRentPerM2),
    monthlyServiceCharge: chargeFor(areaM2, row.serviceChargePerM2),
    awaitsMe:
      row.status === 'pending_signature' &&
      (row.nextSignerId ? row.nextSignerId === id : role === 'executive'),
    createdAt: row.createdAt.toISOString(),
  };
}
