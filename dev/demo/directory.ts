import {fileURLToPath} from 'node:url';
import {systemClock} from '@sanh/common/rules/dates';
import {updateCenter} from '@sanh/server/directory/centers/updateCenter';
import {updateFloor} from '@sanh/server/directory/floors/updateFloor';
import {filesAt} from '@sanh/server/directory/import/filesAt';
import {importDirectory} from '@sanh/server/directory/import/importDirectory';
import {centers, stores} from '@sanh/server/directory/tables';
import {today, type UserContext} from '@sanh/server/platform/context';
import {saveFile} from '@sanh/server/platform/files/fileStore';
import {isNotNull, sql} from 'drizzle-orm';
import {demoOperator} from './companies';
import {drawPlan} from './directoryData/drawPlan';
import {demoSchedule} from './directoryData/hours';
import {
  layoutAround,
  PLAN,
  ringLayout,
  type Layout,
  type Point,
} from './directoryData/layouts';
import {demoStoresCsv} from './directoryData/stores';
import type {Stage} from './stage';

const OWN_FOLDER = fileURLToPath(new URL('directoryData/', import.meta.url));

function allCenters({db}: UserContext): Promise<{id: string; code: string}[]> {
  return db.select().from(centers).orderBy(centers.code);
}

async function importOwnStores(ctx: UserContext): Promise<void> {
  const codes = (await allCenters(ctx)).map(center => center.code);
  await importDirectory(ctx, [
    {name: 'stores.csv', bytes: Buffer.from(demoStoresCsv(codes))},
  ]);
}

async function addPlans(
  ctx: UserContext,
  layoutFor: (pins: Point[]) => Layout,
): Promise<void> {
  const floors = await ctx.db
    .select({
      id: stores.floorId,
      pins: sql<
        Point[]
      >`json_agg(json_build_object('x', ${stores.pinX}, 'y', ${stores.pinY}))`,
    })
    .from(stores)
    .where(isNotNull(stores.pinX))
    .groupBy(stores.floorId);

  const drawings = new Map<string, Promise<Buffer>>();
  const plans = await Promise.all(
    floors.map(async ({id, pins}) => {
      const layout = layoutFor(pins);
      const key = JSON.stringify(layout);
      const drawing = drawings.get(key) ?? drawPlan(layout);
      drawings.set(key, drawing);
      return {id, bytes: await drawing};
    }),
  );
  for (const {id, bytes} of plans) {
    const {url} = await saveFile(ctx, {
      kind: 'plan',
      name: 'plan.png',
      mimeType: 'image/png',
      bytes,
      ...PLAN,
    });
    await updateFloor(ctx, {id, planImageUrl: url});
  }
}

export async function seedDirectory(
  stage: Stage,
  directoryFolder?: string,
): Promise<void> {
  const executive = await stage.as(demoOperator.email);
  await importDirectory(
    executive,
    await filesAt(directoryFolder ?? OWN_FOLDER),
  );
  if (!directoryFolder) await importOwnStores(executive);
  await addPlans(executive, directoryFolder ? layoutAround : () => ringLayout);

  const realToday = today({...executive, clock: systemClock});
  for (const [index, {id}] of (await allCenters(executive)).entries()) {
    await updateCenter(executive, {id, ...demoSchedule(index, realToday)});
  }
}
