export const signIn = {
  tagline: 'Where tenants and management meet',
  action: 'Sign in',
  email: 'Email',
  password: 'Password',
  passwords: {current: 'Current password', new: 'New password'},
  passwordRule: 'At least {{least}} characters',
  mailedCode: 'Code from the email',
  mailedCodeHint: 'You can also paste the link.',
  searchDirectory: 'Search the saved directory',
  locks: {
    idle: 'Locked after {{minutes}} minutes without use. Sign in again; your drafts are kept.',
    refused: 'Your sign-in has ended. Sign in again to continue.',
  },
  methods: {totp: 'Authenticator app', sms: 'SMS', email: 'Email'},
  code: {
    title: 'Two-step verification',
    label: 'One-time code',
    renew: 'Send a new code',
    prompts: {
      totp: 'Enter the 6-digit code that your authenticator app shows for Sảnh.',
      sms: 'Enter the 6-digit code from the SMS. It is valid for 5 minutes.',
      email:
        'Enter the 6-digit code from the email. It is valid for 5 minutes.',
    },
  },
  forgot: {
    title: 'Forgot password',
    intro:
      'Enter your account’s email to get a reset code. You will still need your one-time code to sign in.',
    action: 'Get a reset code',
    haveCode: 'I have a code',
  },
  reset: {
    title: 'Reset password',
    asked:
      'If {{email}} has an account, a code should arrive there in a few minutes. If none does, check your spam folder or contact management.',
    action: 'Set password',
    done: 'Password changed. Sign in with the new one.',
  },
  invitation: {
    title: 'Set up your account',
    have: 'I have an invitation',
    intro:
      'Management issues every account. Enter the code from your invitation email to set up yours.',
    welcome: 'Welcome, {{name}}',
    steps:
      'You will sign in as {{email}}, with a password and a one-time code.',
  },
  enrol: {
    method: 'Get one-time codes by',
    phone: 'Mobile number',
    startOver: 'Start over',
    hints: {
      totp: 'Such as Google Authenticator or Microsoft Authenticator. Works without signal.',
      sms: 'We will text a code to check that the number is yours.',
      email:
        'With this choice, only management can reset a forgotten password.',
    },
  },
  authenticator: {
    intro:
      'Add Sảnh to your authenticator: open it here, scan the QR code or copy the key.',
    open: 'Open authenticator app',
    missing: 'No authenticator app was found. Install one, or copy the key.',
    qr: 'QR code for an authenticator app',
    key: 'Setup key',
    copy: 'Copy key',
    copied: 'Key copied',
  },
};
