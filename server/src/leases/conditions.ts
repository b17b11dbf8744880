import {eq, isNull, ne, sql, type SQL} from 'drizzle-orm';
import type {Viewer} from '../platform/context';
import {inScope} from '../platform/scope';
import {leases} from './tables';

export const isPendingSignature = eq(leases.status, 'pending_signature');

/** In the viewer's scope, and no draft if the viewer is a tenant. */
export function isVisibleTo(viewer: Viewer): SQL {
  const scope = inScope(viewer, leases);
  return viewer.role === 'tenant'
    ? sql`(${scope} and ${ne(leases.status, 'draft')})`
    : scope;
}

/** It is the viewer's turn to sign the lease, or to confirm a paper one. */
export function awaitsSignatureOf({id, role}: Viewer): SQL {
  const confirms =
    role === 'executive' ? isNull(leases.nextSignerId) : sql`false`;
  return sql`(${isPendingSignature} and (${eq(leases.nextSignerId, id)} or ${confirms}))`;
}
