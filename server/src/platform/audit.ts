import type {Transaction} from './database/transaction';
import {auditLog, type AuditDetails} from './tables';

export async function audit(
  tx: Transaction,
  action: `${string}.${string}`,
  entityId: string,
  details: AuditDetails = {},
): Promise<void> {
  await tx.db.insert(auditLog).values({
    userId: tx.viewer?.id,
    action,
    entityId,
    details,
    at: tx.clock.now(),
  });
}
