import {accountsArea} from './accounts/area';
import {brandsArea} from './brands/area';
import {dashboardArea} from './dashboard/area';
import {directoryArea} from './directory/area';
import {feesArea} from './fees/area';
import {inboxArea} from './inbox/area';
import {integrationArea} from './integration/area';
import {leasesArea} from './leases/area';
import {messagesArea} from './messages/area';
import type {Context} from './platform/context';
import {platformArea} from './platform/platformArea';
import {requestsArea} from './requests/area';

const productAreas = [
  accountsArea,
  directoryArea,
  leasesArea,
  feesArea,
  requestsArea,
  messagesArea,
  brandsArea,
  inboxArea,
  dashboardArea,
  integrationArea,
];

const fileGuards = productAreas.reduce(
  (all, area) => ({...all, ...area.fileGuards}),
  {},
);
const areas = [...productAreas, platformArea(fileGuards)];

export const allRoutes = areas.flatMap(area => area.routes);

export const allJobs = areas.flatMap(area => area.jobs ?? []);

/** A step that fails does not keep the others from running. */
export async function runDailyJob(ctx: Context): Promise<void> {
  const failed: string[] = [];
  for (const step of areas.flatMap(area => area.daily ?? [])) {
    await step(ctx).catch((err: unknown) => {
      ctx.log.error({err, step: step.name}, 'A step of the daily job failed');
      failed.push(step.name);
    });
  }
  if (failed.length > 0) throw new Error(`Failed: ${failed.join(', ')}`);
}
