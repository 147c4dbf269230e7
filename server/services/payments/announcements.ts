import { toDecimal } from '../../../src/utils/money';
import { readBillHolder } from '../../storage/bills/bills.queries';
import type { Db } from '../../storage/database';
import type { PaymentPart, PaymentRow } from '../../storage/payments/payments.queries';
import { emitEvent } from '../events/events';
import { readBooks } from '../ledger/ledger';
import { notify } from '../notifications/notify';
import { after, SECOND } from '../../utils/durations';
import type { Context } from '../plumbing/context';
import { balanceOfBills, netOf } from './payment-state';
import { paymentFailed, paymentReceived, paymentRefunded, paymentReturned } from './payments.notifications';
import { isCounted, type Reversal } from './reversal-state';
import type { PaymentsEvents } from './payments.events';

function eventsOf(before: PaymentRow, now: PaymentRow): (keyof PaymentsEvents)[] {
  const happened = {
    'payment.paid': now.status === 'paid' && before.status !== 'paid',
    'payment.refunded': now.refunded !== before.refunded,
    'payment.charged_back': now.chargedBack !== before.chargedBack,
    'payment.wrong_amount': now.wrongAmount !== null && now.wrongAmount !== before.wrongAmount,
  };
  return (Object.keys(happened) as (keyof PaymentsEvents)[]).filter((type) => happened[type]);
}

/** Tells the operator's systems what has become of a payment, in the transaction that records it. */
export async function announcePayment(
  context: Context,
  trx: Db,
  before: PaymentRow,
  payment: PaymentRow,
  parts: readonly PaymentPart[],
): Promise<void> {
  const types = eventsOf(before, payment);
  const [first] = parts;
  if (types.length === 0 || !first) return;
  const money = (minor: number): string => toDecimal(minor, payment.currency);
  const balance = balanceOfBills((await readBooks(context, trx, payment.accountId)).standings, parts);
  const { username } = await readBillHolder(trx, payment.accountId);
  for (const type of types) {
    await emitEvent(context, trx, type, {
      paymentId: String(payment.id),
      providerPaymentId: payment.providerPaymentId,
      billId: String(first.billId),
      bill: first.number,
      bills: parts.map(({ billId, number, amount }) => ({
        billId: String(billId),
        bill: number,
        amount: money(amount),
      })),
      username,
      amount: money(payment.amount),
      currency: payment.currency,
      method: payment.method,
      paidAt: payment.paidAt?.toISOString(),
      refunded: money(payment.refunded),
      chargedBack: money(payment.chargedBack),
      net: money(netOf(payment)),
      billBalance: money(balance),
      overpaid: balance < 0 && netOf(payment) > 0 ? money(Math.min(-balance, netOf(payment))) : undefined,
      taken: payment.wrongAmount ?? undefined,
    });
  }
}

/** Tells the customer. What Mollie dates before an upgrade or a restore, or days ago, is history and is not told. */
export async function tellOfPayment(
  context: Context,
  trx: Db,
  before: PaymentRow,
  payment: PaymentRow,
  reversalChanges: readonly Reversal[],
): Promise<void> {
  const { id: paymentId, accountId, amount, currency, status } = payment;
  const to = { accountId };
  // Mollie gives whole seconds.
  const latest = (instant: Date | null): Date => after(instant ?? context.now(), SECOND);
  const cause = { to, key: paymentId, data: { paymentId, amount, currency } };
  if (status === 'paid' && before.status !== 'paid')
    await notify(context, trx, paymentReceived, { ...cause, at: latest(payment.paidAt) });
  // Autopay tells of its own failures and returns, with the bank's reason.
  const told = reversalChanges.filter(
    (each) => isCounted(each) && (each.kind === 'refund' || !payment.isDebit),
  );
  if (status === 'failed' && !payment.isDebit && before.status === 'open' && !payment.wrongAmount)
    await notify(context, trx, paymentFailed, cause);
  for (const reversal of told) {
    const reference = reversal.providerId ?? '';
    await notify(context, trx, reversal.kind === 'refund' ? paymentRefunded : paymentReturned, {
      to,
      key: reference,
      data: { paymentId, amount: reversal.amount, currency, reference },
      at: latest(reversal.createdAt),
    });
  }
}
