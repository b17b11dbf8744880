import type {UserContext} from '../../platform/context';
import {isAnyOf} from '../../platform/database/columns';
import type {Transaction} from '../../platform/database/transaction';
import {attachFile} from '../../platform/files/fileStore';
import {files} from '../../platform/files/tables';
import {BLANK_PLAN, floors} from '../tables';

type Plan = Pick<typeof floors.$inferSelect, keyof typeof BLANK_PLAN>;

export async function attachPlan(
  tx: Transaction<UserContext>,
  floorId: string,
  url: string | null,
): Promise<Plan> {
  if (!url) return BLANK_PLAN;
  const {id, width, height} = await attachFile(tx, url, 'plan', {
    ownerType: 'floor',
    ownerId: floorId,
  });
  return {
    planFileId: id,
    width: width ?? BLANK_PLAN.width,
    height: height ?? BLANK_PLAN.height,
  };
}

export async function discardPlans(
  {db}: Transaction,
  plans: Plan[],
): Promise<void> {
  await db.delete(files).where(
    isAnyOf(
      files.id,
      plans.flatMap(plan => plan.planFileId ?? []),
    ),
  );
}
