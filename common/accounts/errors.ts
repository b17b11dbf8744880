import type {ErrorCatalog} from '../api/errorCatalog';

export const accountErrors = {
  wrong_credentials: [401, 'Email or password incorrect'],
  account_locked: [423, 'Too many failed attempts; the account is locked'],
  wrong_code: [422, 'The code is incorrect'],
  code_expired: [422, 'The code has expired; ask for a new one'],
  code_already_used: [422, 'That code was just used; wait for the next code'],
  wrong_password: [422, 'The current password is incorrect'],
  enrolment_required: [403, 'Enrol a second factor through your invitation'],
  code_method_unavailable: [409, 'This server does not send codes that way'],
  too_many_messages: [429, 'Too many messages were asked for; wait 15 minutes'],
  link_expired: [410, 'The mailed code is wrong, used or out of date'],
  email_taken: [409, 'An account already has this e-mail address'],
  tax_code_taken: [409, 'A tenant already has this tax code'],
  tenant_shared: [403, 'The tenant is also in centers that you do not manage'],
  last_executive: [409, 'The last executive cannot be disabled or demoted'],
  account_changed: [409, 'The state of the account does not allow this'],
} satisfies ErrorCatalog;
