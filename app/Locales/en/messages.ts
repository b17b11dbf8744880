export const messages = {
  title: 'Messages',
  new: 'New message',
  message: 'Message',
  placeholder: 'Write a message',
  management: 'Management office',
  today: 'Today',
  yesterday: 'Yesterday',
  empty: {
    title: 'No messages yet',
    tenantHint: 'Write to your center’s management office here.',
    staffHint: 'Tenants’ messages appear here. You can also write first.',
    threadHint: 'Ask a question or add a detail below.',
  },
};
