import type {LeaseTerms} from '@sanh/common/leases/terms';
import {eq} from 'drizzle-orm';
import {findTenant} from '../../accounts/tenants/readTenants';
import {centers} from '../../directory/tables';
import {ensureUnit} from '../../directory/units/ensureUnit';
import {fieldError} from '../../platform/errors';
import {requirePrintable} from '../../platform/printable';
import {requireScope} from '../../platform/scope';
import type {LeaseTransaction} from '../changeLease';

/** Checks what a schema cannot know, and makes the unit that the terms name. */
export async function admitTerms(
  tx: LeaseTransaction,
  {centerId, tenantId, unitCode, clauses}: LeaseTerms,
): Promise<void> {
  requireScope(tx.viewer, {centerId});
  requirePrintable({unitCode, clauses});
  if (!(await tx.db.$count(centers, eq(centers.id, centerId)))) {
    throw fieldError('centerId', 'unknown_record');
  }
  if (!(await findTenant(tx, tenantId))) {
    throw fieldError('tenantId', 'unknown_record');
  }
  await ensureUnit(tx, centerId, unitCode);
}
