import { importRecords } from '../../server/cli/import-client';
import type { Bill } from '../../src/shared/contract/bills';
import type { List } from '../../src/shared/contract/common';
import type { Payment } from '../../src/shared/contract/payments';
import { addDays, addMonths, dayOf } from '../../src/utils/dates';
import { toDecimal } from '../../src/utils/money';
import { signInAs } from './as-customer';
import { DEMO_PASSWORD } from './people';
import { hasRecord, type Seed, type SeedTarget } from './seed';

const USERNAME = 'demo3';
const ENGINEERS_BILL = 'T-1-428903';
const MONTHS = 6;

async function payAndRefund({ admin, url, operator, mollie }: SeedTarget): Promise<void> {
  const call = await signInAs(url, USERNAME, DEMO_PASSWORD);
  const { items } = await call<List<Bill>>('GET', '/bills');
  const id = items.find(({ number }) => number === ENGINEERS_BILL)?.id;
  const { providerPaymentId } = await call<Payment>('POST', `/bills/${id}/payments`, {});
  await mollie.setStatus(providerPaymentId, 'paid');
  await call('GET', `/bills/${id}`);
  await call('DELETE', '/session');
  const refund = { amount: toDecimal(1000, operator.currency), reason: 'The engineer was late' };
  await admin.post(`/payments/${providerPaymentId}/refunds`, refund);
}

/** Monthly debits, a bill that was paid in the app and partly refunded, and a credit note that lowers the next debit. */
export const seedDirectDebit: Seed = async (target) => {
  const { admin, operator, now } = target;
  if (await hasRecord(admin, 'bills', ENGINEERS_BILL)) return;
  const today = dayOf(now.getTime(), operator.timeZone);
  const row = (bill: string, age: number, description: string, amount: number): object => ({
    bill,
    username: USERNAME,
    connection: 'NET-428903',
    period: addMonths(today, -1 - age),
    dueDate: age === 0 ? addDays(today, 6) : `${addMonths(today, -age)}-15`,
    description,
    amount: toDecimal(amount, operator.currency),
  });
  const monthly = Array.from({ length: MONTHS }, (_, age) => ({
    ...row(`R-${addMonths(today, -1 - age).replace('-', '')}-428903`, age, 'Fibre 1000', 5999),
    collection: 'debit',
  }));
  await importRecords(admin, 'bills', monthly);
  await importRecords(admin, 'bills', [
    { ...row(ENGINEERS_BILL, 0, 'Visit by an engineer', 4900), category: 'one-off' },
  ]);
  await payAndRefund(target);
  await importRecords(admin, 'bills', [
    { ...row('G-1-428903', 0, 'Credit for an outage', -750), category: 'credit' },
  ]);
};
