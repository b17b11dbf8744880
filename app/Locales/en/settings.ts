export const settings = {
  title: 'Settings',
  language: 'Language',
  notifications: 'Notifications',
  notificationsHint:
    'Emails and alerts in the app. Inbox lists everything either way.',
  topics: {
    leases: 'Leases and signing',
    fees: 'Fees and payments',
    requests: 'Requests',
    brands: 'Brands',
    messages: 'Messages',
  },
  security: 'Security',
  password: {
    title: 'Change password',
    intro: 'This signs you out on your other devices.',
    done: 'Password changed',
  },
  factor: {
    title: 'MFA device',
    intro:
      'Move your one-time codes to a new phone or method. The present one works until you confirm the new one, which signs you out on your other devices.',
    done: 'MFA device changed',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Anything still queued stays on this phone, and is sent when you next sign in.',
  },
};
