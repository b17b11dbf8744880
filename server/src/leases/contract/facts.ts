import type {SigningParty} from '@sanh/common/leases/models';
import type {LeaseTerms} from '@sanh/common/leases/terms';
import type {IsoDate} from '@sanh/common/rules/dates';
import {excerpt} from '@sanh/common/rules/text';
import {eq} from 'drizzle-orm';
import {operator, tenants} from '../../accounts/tables';
import {centers} from '../../directory/tables';
import {today, type Context} from '../../platform/context';
import {ApiError, found} from '../../platform/errors';
import {unprintableIn} from '../../platform/printable';
import type {LeaseRow} from '../tables';
import {contractNumber, termsOf} from '../terms';

export type Party = typeof operator.$inferSelect;

interface Sending {
  annexes: {name: string; sha256: string}[];
  /** Null in the preview of a draft. */
  signerNames: Record<SigningParty, string> | null;
}

/** All that a contract states. */
export interface ContractFacts extends LeaseTerms, Sending {
  number: string;
  date: IsoDate;
  lessor: Party;
  lessee: Party;
  center: {name: string; address: string};
}

/** Each was checked at entry, but a record may come from an import or a command. */
function requirePrintableFacts({
  lessor,
  lessee,
  center,
  signerNames,
}: ContractFacts): void {
  const texts = [
    ...[lessor, lessee].flatMap(party => [
      party.legalName,
      party.address,
      party.representative,
      party.representativeTitle,
    ]),
    center.name,
    center.address,
    ...Object.values(signerNames ?? {}),
  ];
  for (const text of texts) {
    const character = unprintableIn(text);
    if (character) {
      throw new ApiError('contract_unprintable', {
        detail: `“${character}” (${excerpt(text, 60)})`,
      });
    }
  }
}

export async function gatherFacts(
  ctx: Context,
  lease: LeaseRow,
  sending: Sending,
): Promise<ContractFacts> {
  const {db} = ctx;
  const [lessor] = await db.select().from(operator);
  if (!lessor) throw new ApiError('operator_details_missing');

  const facts = {
    ...termsOf(lease),
    ...sending,
    number: contractNumber(ctx, lease),
    date: today(ctx),
    lessor,
    lessee: found(
      await db.select().from(tenants).where(eq(tenants.id, lease.tenantId)),
    ),
    center: found(
      await db.select().from(centers).where(eq(centers.id, lease.centerId)),
    ),
  };
  requirePrintableFacts(facts);
  return facts;
}
