import type {Dashboard, Figures} from '@sanh/common/dashboard/models';
import {compareVietnamese} from '@sanh/common/rules/vietnamese';
import {
  and,
  count,
  eq,
  notExists,
  sql,
  sum,
  type Column,
  type SQL,
} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import {centers, stores, units} from '../directory/tables';
import {hasStatusOn} from '../fees/invoices/status';
import {invoices} from '../fees/tables';
import {isPendingSignature} from '../leases/conditions';
import {occupiesOn} from '../leases/leasePeriod';
import {leases} from '../leases/tables';
import {today, type Context} from '../platform/context';
import {isOpen, requests} from '../requests/tables';

/** Gives one center's figure or, without a center, the sum of all. */
type Tally = (centerId?: string) => number;

async function tally(
  {db}: Context,
  table: PgTable & {centerId: PgColumn},
  where: SQL | undefined,
  figure: SQL = count(),
): Promise<Tally> {
  const rows = await db
    .select({centerId: table.centerId, figure: figure.mapWith(Number)})
    .from(table)
    .where(where)
    .groupBy(sql`rollup(${table.centerId})`);
  const byCenter = new Map(rows.map(row => [row.centerId, row.figure]));
  return centerId => byCenter.get(centerId ?? null) ?? 0;
}

function isLettable({db}: Context, centerId: Column, unitCode: Column): SQL {
  return notExists(
    db
      .select()
      .from(stores)
      .where(
        and(
          eq(stores.centerId, centerId),
          eq(stores.unitCode, unitCode),
          eq(stores.isService, true),
        ),
      ),
  );
}

export async function getDashboard(ctx: Context): Promise<Dashboard> {
  const day = today(ctx);
  const owed = sum(sql`${invoices.total} - ${invoices.paidAmount}`);
  const [named, occupied, lettable, overdue, open, unsigned] =
    await Promise.all([
      ctx.db.select({id: centers.id, name: centers.name}).from(centers),
      tally(
        ctx,
        leases,
        and(occupiesOn(day), isLettable(ctx, leases.centerId, leases.unitCode)),
      ),
      tally(ctx, units, isLettable(ctx, units.centerId, units.code)),
      tally(ctx, invoices, hasStatusOn(day, 'overdue'), owed),
      tally(ctx, requests, isOpen(requests.status)),
      tally(ctx, leases, isPendingSignature),
    ]);

  const figuresOf = (centerId?: string): Figures => ({
    occupiedUnits: occupied(centerId),
    lettableUnits: lettable(centerId),
    overdueAmount: overdue(centerId),
    openRequests: open(centerId),
    pendingSignatures: unsigned(centerId),
  });
  return {
    total: figuresOf(),
    centers: named
      .sort((a, b) => compareVietnamese(a.name, b.name))
      .map(center => ({...center, ...figuresOf(center.id)})),
  };
}
