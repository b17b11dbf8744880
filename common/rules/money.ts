export function areaToHundredths(areaM2: number): number {
  return Math.round(areaM2 * 100);
}

export function vatToBasisPoints(vatRate: number): number {
  return Math.round(vatRate * 10_000);
}

/** `amount × parts ÷ whole` in integers, rounded once, half up. */
function share(amount: number, parts: number, whole: number): number {
  const product = BigInt(amount) * BigInt(parts);
  return Number((product + BigInt(whole / 2)) / BigInt(whole));
}

/** A month's rent or service charge, in whole VND. */
export function chargeFor(areaM2: number, pricePerM2: number): number {
  return share(pricePerM2, areaToHundredths(areaM2), 100);
}

export interface InvoiceSums {
  subtotal: number;
  vat: number;
  total: number;
}

export function invoiceSums(
  lines: readonly {amount: number}[],
  vatRate: number,
): InvoiceSums {
  const subtotal = lines.reduce((sum, line) => sum + line.amount, 0);
  const vat = share(subtotal, vatToBasisPoints(vatRate), 10_000);
  return {subtotal, vat, total: subtotal + vat};
}
