export const tenants = {
  title: 'Tenants',
  tenant: 'Tenant',
  add: 'Add tenant',
  edit: 'Edit tenant',
  search: 'Name or tax code',
  empty: 'No tenants yet',
  emptyHint: 'Add a tenant, then invite its users and draft its lease.',
  noneToPick:
    'Add the tenant, or assign it to this center, under Tenants on Home.',
  legalName: 'Legal name',
  taxCode: 'Tax code',
  taxCodeLine: 'Tax code {{taxCode}}',
  address: 'Registered address',
  representative: 'Representative',
  representativeTitle: 'Job title',
  phone: 'Phone',
  email: 'Email',
  printed:
    'Contracts print these details as written. Those already sent do not change.',
  centersHint: 'Its users get these centers’ notices, and their staff see it.',
  shared:
    'This tenant is also in centers that you do not manage, so only an executive can edit it or invite its users.',
  users: 'Users',
  invite: 'Invite',
  noUsers: 'No users yet',
  noUsersHint: 'A tenant needs a user to sign its leases.',
  operator: 'Operator details',
};
