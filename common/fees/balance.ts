import type {Invoice, InvoiceStatus} from './models';

type Sums = Pick<Invoice, 'total' | 'paidAmount'>;

export function amountOwed({total, paidAmount}: Sums): number {
  return Math.max(total - paidAmount, 0);
}

export function amountOverpaid({total, paidAmount}: Sums): number {
  return Math.max(paidAmount - total, 0);
}

export function isPayable(status: InvoiceStatus): boolean {
  return status !== 'paid' && status !== 'void';
}
