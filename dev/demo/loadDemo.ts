import type {Context} from '@sanh/server/platform/context';
import {transact} from '@sanh/server/platform/database/transaction';
import {deliveries} from '@sanh/server/platform/delivery/tables';
import {forgetDemoCodes, seedAccounts, seedExecutive} from './accounts';
import {seedBrands} from './brands';
import {seedDirectory} from './directory';
import {seedFees} from './fees';
import {seedLeases} from './leases';
import {seedNeighbours} from './neighbours';
import {readOldNotifications, seedNotices} from './notices';
import {seedMessages} from './messages';
import {seedRequests} from './requests';
import {createStage} from './stage';

/**
 * Fills an empty database, all or nothing. `directoryFolder` holds three CSVs
 * to load in place of the demo's own directory.
 */
export async function loadDemo(
  ctx: Context,
  directoryFolder?: string,
): Promise<void> {
  await transact(ctx, async tx => {
    const stage = createStage(tx);
    stage.daysAgo(1200);
    await seedExecutive(stage);
    await seedDirectory(stage, directoryFolder);
    await seedAccounts(stage);
    await seedLeases(stage);
    await seedFees(stage);
    await seedRequests(stage);
    await seedMessages(stage);
    await seedBrands(stage);
    await seedNotices(stage);
    if (!directoryFolder) await seedNeighbours(stage);

    await readOldNotifications(stage);
    await forgetDemoCodes(stage);
    // Mail about the demo's past would only bury the mail that matters now.
    await tx.db.delete(deliveries);
  });
}
