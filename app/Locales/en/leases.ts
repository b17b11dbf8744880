export const leases = {
  errors: {
    lease_changed: 'This contract changed; reload',
    wrong_lease_status:
      'This lease has moved on, so that is no longer possible. Reload it.',
    unit_already_leased:
      'Another sent or signed lease holds this unit on some of these dates. Change the unit or the dates.',
    lease_tenant_fixed:
      'The tenant of a renewal, or of a lease that was once sent, cannot be changed. Draft a new lease.',
    operator_details_missing:
      'The contract needs the operator’s legal details. Ask an executive to enter them first.',
    contract_unprintable:
      'The contract cannot print the character {{detail}}. Correct that name or address first.',
    not_the_signer: 'Someone else is named to sign this lease.',
    not_your_turn:
      'It is not your turn to sign. The tenant signs first, then the executive.',
    signing_blocked:
      'Signing is blocked after three wrong codes. Ask the center’s management to unblock it.',
    cannot_unblock_self: 'Someone else must unblock your own signature.',
  },
};
