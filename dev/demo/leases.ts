import type {LeaseTerms} from '@sanh/common/leases/terms';
import {addDays} from '@sanh/common/rules/dates';
import {chargeFor} from '@sanh/common/rules/money';
import {fold} from '@sanh/common/rules/vietnamese';
import {tenants} from '@sanh/server/accounts/tables';
import {stores} from '@sanh/server/directory/tables';
import {createLease} from '@sanh/server/leases/drafts/createLease';
import {ageLeases, remindOfRenewals} from '@sanh/server/leases/lifetime/daily';
import {leases} from '@sanh/server/leases/tables';
import {today} from '@sanh/server/platform/context';
import {folded} from '@sanh/server/platform/database/textSearch';
import {found} from '@sanh/server/platform/errors';
import {and, desc, eq, isNull, not, sql} from 'drizzle-orm';
import {demoOperator, demoRegions} from './companies';
import {playOut, type Cast} from './leaseFates';
import {demoClauses, leasePlans, type LeasePlan} from './leasePlans';
import type {Stage} from './stage';

/** A lease is drafted this many days before it starts. */
const LEAD_DAYS = 30;

/** A store's unit that no lease names yet: the tenant's namesake, if there is one. */
async function freeUnit(
  {ctx}: Stage,
  centerId: string,
  legalName: string,
): Promise<string | undefined> {
  const [store] = await ctx.db
    .select({unitCode: stores.unitCode})
    .from(stores)
    .leftJoin(
      leases,
      and(
        eq(leases.centerId, stores.centerId),
        eq(leases.unitCode, stores.unitCode),
      ),
    )
    .where(
      and(
        eq(stores.centerId, centerId),
        not(stores.isService),
        isNull(leases.id),
      ),
    )
    .orderBy(
      desc(
        sql`strpos(${fold(legalName)}, ${folded(stores.name.getSQL())}) > 0`,
      ),
      stores.unitCode,
    )
    .limit(1);
  return store?.unitCode;
}

export function pricesOf(
  serial: number,
): Pick<
  LeaseTerms,
  'areaM2' | 'baseRentPerM2' | 'serviceChargePerM2' | 'depositVnd'
> {
  const areaM2 = 48 + ((serial * 75) % 170) / 2;
  const baseRentPerM2 = 450_000 + ((serial * 7) % 9) * 40_000;
  return {
    areaM2,
    baseRentPerM2,
    serviceChargePerM2: 90_000,
    depositVnd: 3 * chargeFor(areaM2, baseRentPerM2),
  };
}

async function seedTenant(
  stage: Stage,
  cast: Cast,
  plans: LeasePlan[],
): Promise<void> {
  const {db} = stage.ctx;
  const staff = await stage.as(cast.staff);
  const {
    id: tenantId,
    legalName,
    centerIds,
  } = found(
    await db.select().from(tenants).where(eq(tenants.email, cast.tenant)),
  );
  stage.daysAgo(0);
  const present = today(stage.ctx);

  for (const [place, [fate, firstDay, lastDay]] of plans.entries()) {
    const centerId = centerIds[place % centerIds.length];
    if (!centerId) return;
    const serial = await db.$count(leases);
    const age = LEAD_DAYS - firstDay;
    stage.daysAgo(age);
    const draft = await createLease(staff, {
      tenantId,
      centerId,
      unitCode:
        (await freeUnit(stage, centerId, legalName)) ?? `K-${serial + 1}`,
      startDate: addDays(present, firstDay),
      endDate: addDays(present, lastDay),
      clauses: demoClauses,
      ...pricesOf(serial),
    });
    await playOut(stage, cast, draft, fate, age);
  }
}

export async function seedLeases(stage: Stage): Promise<void> {
  for (const [region, {staff, tenants: companies}] of demoRegions.entries()) {
    for (const [place, {email}] of companies.entries()) {
      const cast = {
        staff: staff.email,
        tenant: email,
        executive: demoOperator.email,
      };
      await seedTenant(stage, cast, leasePlans[region]?.[place] ?? []);
    }
  }
  for (const days of [151, 60, 35, 5, 0]) {
    stage.daysAgo(days);
    await ageLeases(stage.ctx);
    await remindOfRenewals(stage.ctx);
  }
}
