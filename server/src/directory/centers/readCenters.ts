import type {Page, PageRequest} from '@sanh/common/api/paging';
import {compareFloors} from '@sanh/common/directory/floorOrder';
import type {Center, Floor} from '@sanh/common/directory/models';
import {urlOfFile} from '@sanh/common/files/endpoints';
import {eq} from 'drizzle-orm';
import type {Context} from '../../platform/context';
import {isAnyOf} from '../../platform/database/columns';
import {readPage} from '../../platform/database/paging';
import {found} from '../../platform/errors';
import {centers, floors} from '../tables';

export function presentFloor(row: typeof floors.$inferSelect): Floor {
  return {...row, planImageUrl: row.planFileId && urlOfFile(row.planFileId)};
}

export async function presentCenters(
  {db}: Context,
  rows: (typeof centers.$inferSelect)[],
): Promise<Center[]> {
  const floorsOf = new Map<string, Floor[]>(rows.map(row => [row.id, []]));
  const floorRows = await db
    .select()
    .from(floors)
    .where(isAnyOf(floors.centerId, [...floorsOf.keys()]));
  for (const row of floorRows) {
    floorsOf.get(row.centerId)?.push(presentFloor(row));
  }
  return rows.map(row => ({
    ...row,
    floors: floorsOf.get(row.id)?.sort(compareFloors) ?? [],
    updatedAt: row.updatedAt.toISOString(),
  }));
}

export async function getCenter(
  ctx: Context,
  {id}: {id: string},
): Promise<Center> {
  const rows = await ctx.db.select().from(centers).where(eq(centers.id, id));
  return found(await presentCenters(ctx, rows));
}

export async function listCenters(
  ctx: Context,
  request: PageRequest,
): Promise<Page<Center>> {
  const page = await readPage(request, {
    by: [centers.id],
    select: ({after, order, limit}) =>
      ctx.db
        .select()
        .from(centers)
        .where(after)
        .orderBy(...order)
        .limit(limit),
    keyOf: row => [row.id],
  });
  return {...page, items: await presentCenters(ctx, page.items)};
}
