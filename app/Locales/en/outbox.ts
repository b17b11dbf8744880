export const outbox = {
  queued: 'Queued',
  failed: 'Failed',
  waiting: 'It will be sent when you are back online.',
  sendAgain: 'Send again',
  notSaved:
    'This could not be saved on your phone, so it was not sent. Free some space, or add its photos again, and retry.',
  outOfReach: 'You can no longer send to this center or conversation.',
  discard: {
    request: 'Discard this request?',
    message: 'Discard this message?',
    consequence: 'It has not been sent, and will be deleted from this phone.',
    action: 'Discard',
  },
};
