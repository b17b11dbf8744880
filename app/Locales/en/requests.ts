export const requests = {
  errors: {
    wrong_request_status: 'This request has moved on. Check its status.',
    reopen_period_over:
      'More than 7 days have passed. Please send a new request.',
  },
};
