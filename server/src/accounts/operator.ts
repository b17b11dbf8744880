import type {
  LegalEntity,
  OperatorDetails,
} from '@sanh/common/accounts/tenantEndpoints';
import {audit} from '../platform/audit';
import type {Context, UserContext} from '../platform/context';
import {transact} from '../platform/database/transaction';
import {found} from '../platform/errors';
import {announceAcross} from '../platform/liveEvents';
import {requirePrintable} from '../platform/printable';
import {operator} from './tables';

export async function getOperator({db}: Context): Promise<OperatorDetails> {
  const [details] = await db.select().from(operator);
  return {operator: details ?? null};
}

export function saveOperator(
  ctx: UserContext,
  details: LegalEntity,
): Promise<OperatorDetails> {
  return transact(ctx, async tx => {
    requirePrintable(details);
    await tx.db.insert(operator).values(details).onConflictDoNothing();
    const saved = found(await tx.db.update(operator).set(details).returning());
    await audit(tx, 'operator.updated', saved.id, details);
    await announceAcross(tx, 'tenants', []);
    return {operator: saved};
  });
}
