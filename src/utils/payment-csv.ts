import type { ExportedPayment } from '../shared/contract/payments';
import { csvLine } from './csv';

const TEXTS = [
  'id',
  'providerPaymentId',
  'billNumber',
  'period',
  'username',
  'description',
  'status',
  'method',
  'createdAt',
  'paidAt',
  'currency',
] as const;
const AMOUNTS = ['amount', 'refunded', 'chargedBack', 'net', 'billBalance'] as const;
/** After the others, which scripts may count on. */
const ADDED = ['type', 'date', 'reference', 'bills'] as const;

export const PAYMENT_CSV_HEADER = csvLine([...TEXTS, ...AMOUNTS, ...ADDED]);

export function paymentCsvLine(payment: ExportedPayment): string {
  const bills = payment.bills.map(({ number, amount }) => `${number}: ${amount}`).join('; ');
  return csvLine([
    ...TEXTS.map((name) => payment[name]),
    ...AMOUNTS.map((name) => ({ amount: payment[name] })),
    ...ADDED.map((name) => (name === 'bills' ? bills : payment[name])),
  ]);
}
