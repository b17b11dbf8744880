import type {ErrorCatalog} from '../api/errorCatalog';

export const leaseErrors = {
  lease_changed: [409, 'This contract changed; reload'],
  wrong_lease_status: [409, "The lease's status does not allow this"],
  unit_already_leased: [409, 'Another lease holds the unit on those dates'],
  lease_tenant_fixed: [409, 'A lease that was once sent keeps its tenant'],
  operator_details_missing: [
    409,
    "An executive must enter the operator's legal details first",
  ],
  contract_unprintable: [
    422,
    "A name or address has a character that the contract's font lacks",
  ],
  not_the_signer: [403, 'Someone else is named to sign this lease'],
  not_your_turn: [409, 'It is not your turn to sign'],
  signing_blocked: [423, 'Signing is blocked after three wrong codes'],
  cannot_unblock_self: [403, 'Someone else must unblock your signature'],
} satisfies ErrorCatalog;
