import type { Balance } from '../shared/contract/balance';
import type { Payment } from '../shared/contract/payments';

/** Autopay's debit is none: nobody finishes it, or waits for it. */
export function openPaymentOf({ payments }: { payments: readonly Payment[] }): Payment | undefined {
  return payments.find(({ status, autopay }) => status === 'open' && !autopay);
}

/** What a customer can start to pay now: everything at once, or one bill while a checkout holds the others. */
export function payableOf({ bills, checkouts }: Balance): 'all' | Balance['bills'][number] | undefined {
  if (checkouts.length === 0 && bills.length > 1) return 'all';
  return bills.find(({ id }) => !checkouts.some(({ billIds }) => billIds.includes(id)));
}
