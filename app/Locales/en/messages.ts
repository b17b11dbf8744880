export const messages = {
  title: 'Messages',
  new: 'New message',
  message: 'Message',
  edit: 'Edit message',
  whichCenter: 'Choose a center',
  whichTenant: 'Choose a tenant',
  noCenter: 'Your account is not linked to a center yet.',
  placeholder: 'Write a message',
  management: 'Management office',
  today: 'Today',
  yesterday: 'Yesterday',
  empty: {
    title: 'No messages yet',
    tenantHint: 'Write to your center’s management office here.',
    staffHint: 'Tenants’ messages appear here. You can also write first.',
    threadHint: 'Write the first one below.',
  },
};
