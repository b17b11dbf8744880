import type {ErrorCatalog} from '../api/errorCatalog';

export const accountErrors = {
  wrong_credentials: [401, 'Email or password incorrect'],
  account_locked: [423, 'Too many failed attempts; the account is locked'],
  wrong_code: [422, 'The code is incorrect'],
  code_expired: [422, 'The code has expired; ask for a new one'],
  code_already_used: [422, 'That code was just used; wait for the next code'],
} satisfies ErrorCatalog;
