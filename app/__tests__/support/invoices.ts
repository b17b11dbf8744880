export function anInvoice(fields = {}) {
  return {
    id: crypto.randomUUID(),
    number: 'TB-000042',
    tenantName: 'Công ty TNHH Lá Me',
    centerName: 'Sen Hồng Plaza',
    unitCode: 'L1-05',
    period: '2027-01',
    lines: [
      {type: 'rent', amount: 10_000_000},
      {type: 'service', amount: 2_000_000},
    ],
    vatRate: 0.1,
    total: 13_200_000,
    dueDate: '2027-01-25',
    status: 'issued',
    paidAmount: 0,
    voidReason: null,
    ...fields,
  };
}
