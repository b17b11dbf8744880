import {z} from 'zod';

export const lineType = z.enum([
  'rent',
  'service',
  'maintenance',
  'utility',
  'other',
]);
export type LineType = z.infer<typeof lineType>;

const invoiceLine = z.object({type: lineType, amount: z.int()});
export type InvoiceLine = z.infer<typeof invoiceLine>;

export const invoiceStatus = z.enum([
  'overdue',
  'issued',
  'partially_paid',
  'paid',
  'void',
]);
export type InvoiceStatus = z.infer<typeof invoiceStatus>;

export const invoice = z.object({
  id: z.uuid(),
  number: z.string().describe('What people quote, such as TB-000042.'),
  externalRef: z
    .string()
    .nullable()
    .describe('Set when the finance system issued it.'),
  leaseId: z.uuid(),
  tenantId: z.uuid(),
  tenantName: z.string(),
  centerId: z.uuid(),
  centerName: z.string(),
  unitCode: z.string(),
  period: z.string().describe('YYYY-MM'),
  lines: z.array(invoiceLine),
  vatRate: z.number(),
  total: z.int(),
  dueDate: z.iso.date(),
  status: invoiceStatus,
  paidAmount: z.int().describe('May exceed the total.'),
  voidReason: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type Invoice = z.infer<typeof invoice>;

/** A payment only ever moves forward through these. */
export const paymentStatus = z.enum(['pending', 'failed', 'confirmed']);
export type PaymentStatus = z.infer<typeof paymentStatus>;

export const payment = z.object({
  id: z.uuid(),
  invoiceId: z.uuid(),
  invoiceNumber: z.string(),
  tenantName: z.string(),
  amount: z.int(),
  method: z.string(),
  externalRef: z.string(),
  paidAt: z.iso.datetime(),
  status: paymentStatus,
  voidReason: z
    .string()
    .nullable()
    .describe('Set when staff voided it, which also makes it failed.'),
});
export type Payment = z.infer<typeof payment>;

export const paymentLink = z.object({
  url: z.string(),
  returnUrl: z.string(),
  allowedOrigins: z
    .array(z.string())
    .describe('Where the page may lead, such as to a bank.'),
});
export type PaymentLink = z.infer<typeof paymentLink>;
