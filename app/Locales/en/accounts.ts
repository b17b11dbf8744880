export const accounts = {
  errors: {
    wrong_credentials: 'Email or password incorrect',
    account_locked:
      'Too many failed attempts. The account is locked until {{lockedUntil}}.',
    wrong_code: 'The code is incorrect.',
    code_expired: 'The code has expired. Ask for a new one.',
    code_already_used: 'That code was just used. Wait for the next one.',
  },
};
