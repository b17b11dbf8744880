import type {User} from '@sanh/common/accounts/models';
import type {Lease, Signature} from '@sanh/common/leases/models';

/** The user's own signature on a lease, unless its round was voided. */
export function standingSignature(
  {signatures}: Lease,
  user: User,
): Signature | undefined {
  return signatures.find(
    ({signerUserId, voided}) => signerUserId === user.id && !voided,
  );
}
