import type {Signer, SigningParty} from '@sanh/common/leases/models';
import {compareVietnamese} from '@sanh/common/rules/vietnamese';
import {and, eq, isNull, or} from 'drizzle-orm';
import {users} from '../../accounts/tables';
import type {UserContext} from '../../platform/context';
import {found} from '../../platform/errors';
import {isVisibleTo} from '../conditions';
import {leases} from '../tables';

export async function listSigners(
  {db, viewer}: UserContext,
  lease: {id: string},
): Promise<Record<SigningParty, Signer[]>> {
  const {tenantId} = found(
    await db
      .select({tenantId: leases.tenantId})
      .from(leases)
      .where(and(eq(leases.id, lease.id), isVisibleTo(viewer))),
  );
  const {id, role, displayName, email} = users;
  const people = await db
    .select({id, role, displayName, email})
    .from(users)
    .where(
      and(
        isNull(users.disabledAt),
        or(eq(users.tenantId, tenantId), eq(role, 'executive')),
      ),
    );
  people.sort((a, b) => compareVietnamese(a.displayName, b.displayName));
  return {
    tenant: people.filter(person => person.role === 'tenant'),
    executive: people.filter(person => person.role === 'executive'),
  };
}
