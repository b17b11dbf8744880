export const shell = {
  tabs: {
    home: 'Home',
    centers: 'Centers',
    leases: 'Leases',
    fees: 'Fees',
    requests: 'Requests',
    inbox: 'Inbox',
  },
  offline: 'Offline',
  offlineSince: 'Offline – showing saved data from {{time}}',
  open: 'Open',
  pickLanguage: 'Choose your language',
  pickLanguageHint: 'You can change it later in Settings.',
  languages: {vi: 'Tiếng Việt', en: 'English'},
  imageUnavailable: 'Image unavailable',
  delivery: {
    queued: 'Sending to {{to}}…',
    sent: 'Sent to {{to}}.',
    retrying: 'Sending to {{to}} has failed so far. Trying again…',
    failed: 'Sending to {{to}} failed.',
  },
  crash: {
    title: 'This screen ran into a problem',
    message: 'Try again. If it keeps happening, tell the management office.',
  },
};
