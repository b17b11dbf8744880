export const accounts = {
  title: 'Accounts',
  account: 'Account',
  edit: 'Edit account',
  search: 'Name or email',
  empty: 'No accounts here yet',
  emptyHint: 'Invite someone, and they set up their account from the email.',
  name: 'Full name',
  role: 'Role',
  centers: 'Centers',
  allCenters: 'All centers',
  noCenters: 'Not assigned',
  secondFactor: 'One-time codes',
  roles: {
    tenant: 'Tenant',
    staff: 'Staff',
    executive: 'Executive',
    stakeholder: 'Stakeholder',
  },
  roleHints: {
    tenant:
      'Sees and signs their company’s leases, pays its fees and raises requests.',
    staff: 'Manages the leases, fees, requests and notices of their centers.',
    executive: 'Sees every center, countersigns leases and manages accounts.',
    stakeholder: 'Only reads center information and notices.',
  },
  statuses: {
    invited: 'Invited',
    active: 'Active',
    locked: 'Locked',
    disabled: 'Disabled',
  },
  invitation: {
    title: 'Invite a user',
    language: 'Language of the invitation',
    emailHint: 'The invitation goes here. It cannot be changed later.',
    send: 'Send invitation',
    validUntil: 'Invitation valid until',
    lapsed: 'There is no valid invitation. Send a new one.',
    again: 'Send a new invitation',
    againTitle: 'Send a new invitation?',
    againMessage: 'The earlier one to {{email}} will stop working.',
  },
  unlock: {action: 'Unlock', done: 'Account unlocked'},
  enable: {action: 'Enable account', done: 'Account enabled'},
  disable: {
    action: 'Disable account',
    title: 'Disable this account?',
    message:
      '{{name}} will be signed out at once, and cannot sign in until the account is enabled again.',
    done: 'Account disabled',
  },
  reset: {
    action: 'Reset MFA device',
    hint: 'For a lost phone',
    message:
      'Be sure that {{name}} really asked for this. They will be signed out, and must set up again from an invitation mailed to {{email}}.',
    confirm: 'Reset and invite',
  },
  errors: {
    wrong_credentials: 'Email or password incorrect',
    account_locked:
      'Too many failed attempts. The account is locked until {{lockedUntil}}.',
    wrong_code: 'The code is incorrect.',
    code_expired: 'The code has expired. Ask for a new one.',
    code_already_used: 'That code was just used. Wait for the next one.',
    wrong_password: 'The current password is incorrect.',
    enrolment_required:
      'Two-step verification is not set up yet. Open the invitation in your email.',
    code_method_unavailable:
      'Codes cannot be sent that way at present. Please contact management.',
    too_many_messages:
      'Too many messages were asked for. Try again in 15 minutes.',
    link_expired:
      'This code is wrong, used or out of date. Check the latest email, or ask for a new one.',
    email_taken: 'An account already uses this email address.',
    tax_code_taken:
      'A tenant already has this tax code. If it is not in your list, ask an executive to assign it to your center.',
    tenant_shared:
      'This tenant is also in centers that you do not manage. Ask an executive.',
    last_executive:
      'At least one executive must be able to sign in. Add another one first.',
    account_changed: 'This account has changed. Reload it and try again.',
  },
};
