import {role, type Role} from './models';

export function invitableRoles(inviter: Role): readonly Role[] {
  if (inviter === 'executive') return role.options;
  return inviter === 'staff' ? ['tenant', 'stakeholder'] : [];
}

/** A tenant's users follow their tenant, and executives have every center. */
export function hasCenters(assigned: Role): boolean {
  return assigned === 'staff' || assigned === 'stakeholder';
}
