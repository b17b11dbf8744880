import {addDays} from '@sanh/common/rules/dates';
import {createTenant} from '@sanh/server/accounts/tenants/saveTenant';
import {centers, stores} from '@sanh/server/directory/tables';
import {createLease} from '@sanh/server/leases/drafts/createLease';
import {leases} from '@sanh/server/leases/tables';
import {today} from '@sanh/server/platform/context';
import {and, eq, not, notExists} from 'drizzle-orm';
import {demoOperator} from './companies';
import {paperScan, recordOnPaper} from './leaseFates';
import {demoClauses} from './leasePlans';
import {pricesOf} from './leases';
import type {Stage} from './stage';

/**
 * Lets most other stores of the demo's own directory on long paper leases, to
 * tenants who do not use the app yet, so that the centers are believably full.
 */
export async function seedNeighbours(stage: Stage): Promise<void> {
  stage.daysAgo(1250);
  const executive = await stage.as(demoOperator.email);
  const {db} = executive;
  const scan = await paperScan(demoClauses);
  const itsLease = db
    .select()
    .from(leases)
    .where(
      and(
        eq(leases.centerId, stores.centerId),
        eq(leases.unitCode, stores.unitCode),
      ),
    );
  const rows = await db
    .select({
      name: stores.name,
      centerId: stores.centerId,
      unitCode: stores.unitCode,
      address: centers.address,
      vacant: notExists(itsLease),
    })
    .from(stores)
    .innerJoin(centers, eq(centers.id, stores.centerId))
    .where(not(stores.isService))
    .orderBy(stores.name, centers.code);

  for (const [serial, name] of [
    ...new Set(rows.map(row => row.name)),
  ].entries()) {
    const chain = rows.filter(row => row.name === name);
    if (!chain.every(row => row.vacant)) continue;
    const {id: tenantId} = await createTenant(executive, {
      legalName: `Công ty TNHH ${name}`,
      taxCode: `0199${String(100_000 + serial)}`,
      address: chain[0]?.address ?? demoOperator.address,
      representative:
        ['Ngô Hải Yến', 'Lý Quốc Bảo', 'Mai Anh Tuấn'][serial % 3] ?? '',
      representativeTitle: 'Giám đốc',
      phone: null,
      email: null,
      centerIds: [...new Set(chain.map(row => row.centerId))],
    });
    for (const {centerId, unitCode} of chain) {
      const startDate = today(executive);
      const draft = await createLease(executive, {
        tenantId,
        centerId,
        unitCode,
        startDate,
        endDate: addDays(startDate, 1825),
        clauses: demoClauses,
        ...pricesOf(serial),
      });
      await recordOnPaper(executive, executive, draft, scan);
    }
  }
}
