import type {Brand} from '@sanh/common/brands/endpoints';
import {centersOfTenant} from '../accounts/tenantCenters';
import {audit} from '../platform/audit';
import type {UserContext} from '../platform/context';
import type {Transaction} from '../platform/database/transaction';
import {ApiError} from '../platform/errors';
import {announceAcross} from '../platform/liveEvents';
import type {AuditDetails} from '../platform/tables';
import {getBrand} from './readBrands';

export interface Revision {
  id: string;
  revision: number;
}

/** Call it inside `editDirectory`, whose lock keeps the revision as it was read. */
export async function requireRevision(
  tx: Transaction<UserContext>,
  {id, revision}: Revision,
): Promise<Brand> {
  const brand = await getBrand(tx, {id});
  if (brand.revision !== revision) throw new ApiError('brand_changed');
  return brand;
}

export async function brandChanged(
  tx: Transaction<UserContext>,
  id: string,
  event: string,
  details?: AuditDetails,
): Promise<Brand> {
  const brand = await getBrand(tx, {id});
  const {tenantId, revision} = brand;
  await audit(tx, `brand.${event}`, id, {revision, ...details});
  await announceAcross(
    tx,
    'brands',
    await centersOfTenant(tx, tenantId),
    tenantId,
  );
  return brand;
}
