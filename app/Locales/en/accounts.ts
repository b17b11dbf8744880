export const accounts = {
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
