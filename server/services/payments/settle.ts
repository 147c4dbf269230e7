import { balanceOf, overpaidOn } from '../../../src/utils/bill-balance';
import { toDecimal } from '../../../src/utils/money';
import { lockBill, readBillHolder, restatePayments } from '../../storage/bills/bills.queries';
import {
  notePayments,
  readPayment,
  revisePayment,
  type PaymentChanges,
  type PaymentRow,
} from '../../storage/payments/payments.queries';
import type { Db } from '../../storage/database';
import type { Context } from '../plumbing/context';
import { emitEvent } from '../events/events';
import { fetchFromMollie, MollieError } from './mollie';
import { differences, netOf, nextCheckOf } from './payment-state';
import type { PaymentsEvents } from './payments.events';

const MAX_ROUNDS = 5;

function eventsOf(before: PaymentRow, now: PaymentRow): (keyof PaymentsEvents)[] {
  const happened = {
    'payment.paid': now.status === 'paid' && before.status !== 'paid',
    'payment.refunded': now.refunded !== before.refunded,
    'payment.charged_back': now.chargedBack !== before.chargedBack,
    'payment.wrong_amount': now.wrongAmount !== null && now.wrongAmount !== before.wrongAmount,
  };
  return (Object.keys(happened) as (keyof PaymentsEvents)[]).filter((type) => happened[type]);
}

/** The only writer of a payment's state. Its bill, which must be locked, and its events change with it. */
export async function recordChange(
  context: Context,
  trx: Db,
  before: PaymentRow,
  changes: PaymentChanges,
): Promise<PaymentRow> {
  const checkedAt = context.now();
  const nextCheckAt = nextCheckOf({ ...before, status: changes.status ?? before.status }, checkedAt);
  const payment = await revisePayment(trx, before.id, { checkedAt, nextCheckAt, ...changes });
  const bill = await restatePayments(trx, payment.billId);
  const money = (minor: number): string => toDecimal(minor, payment.currency);
  for (const type of eventsOf(before, payment)) {
    await emitEvent(context, trx, type, {
      paymentId: String(payment.id),
      providerPaymentId: payment.providerPaymentId,
      billId: String(bill.id),
      bill: bill.number,
      username: (await readBillHolder(trx, payment.accountId)).username,
      amount: money(payment.amount),
      currency: payment.currency,
      method: payment.method,
      paidAt: payment.paidAt?.toISOString(),
      refunded: money(payment.refunded),
      chargedBack: money(payment.chargedBack),
      net: money(netOf(payment)),
      billBalance: money(balanceOf(bill)),
      overpaid: overpaidOn(bill) > 0 ? money(overpaidOn(bill)) : undefined,
      taken: payment.wrongAmount ?? undefined,
    });
  }
  return payment;
}

/** Runs `work` on the payment as it stands once its bill is locked. */
export function withLockedPayment<T>(
  context: Context,
  { id, billId }: PaymentRow,
  work: (trx: Db, current: PaymentRow) => Promise<T>,
): Promise<T> {
  return context.db.transaction().execute(async (trx) => {
    await lockBill(trx, billId);
    return work(trx, await readPayment(trx, id));
  });
}

/**
 * Asks Mollie about a payment and records the answer, whatever prompted the question: a webhook, a
 * poll, the sweep or a reconciliation. An answer counts only if the record has not changed since
 * before it was asked for; otherwise it may be the older news, and Mollie is asked again.
 */
export async function settlePayment(
  context: Context,
  payment: PaymentRow,
  providerId: string,
): Promise<void> {
  let revision = payment.revision;
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const remote = await fetchFromMollie(context, providerId);
    const overtakenBy = await withLockedPayment(context, payment, async (trx, current) => {
      const now = context.now();
      const changes = differences(current, remote, now);
      if (changes && current.revision !== revision) return current.revision;
      if (changes) await recordChange(context, trx, current, changes);
      else await notePayments(trx, [current.id], { checkedAt: now, nextCheckAt: nextCheckOf(current, now) });
      return undefined;
    });
    if (overtakenBy === undefined) return;
    revision = overtakenBy;
  }
  throw new MollieError(`Payment ${providerId} kept changing`);
}
