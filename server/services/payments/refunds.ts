import {
  RefundStatus,
  type NewRefund,
  type Refund,
  type StaffPayment,
} from '../../../src/shared/contract/payments';
import { parseMinor, toDecimal } from '../../../src/utils/money';
import { readBillHolder } from '../../storage/bills/bills.queries';
import type { Db } from '../../storage/database';
import {
  notePayments,
  selectShownPayments,
  type PaymentRow,
  type ShownPaymentRow,
} from '../../storage/payments/payments.queries';
import {
  findReversalByKey,
  insertReversal,
  selectReversals,
  updateReversal,
  type ReversalRow,
} from '../../storage/payments/reversals.queries';
import { after, MINUTE, SECOND } from '../../utils/durations';
import { rowId } from '../../utils/ids';
import { found, Refusal } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import { requireWithinCeiling } from '../staff/refund-ceilings';
import { MollieError, refundAtMollie, requireMollie } from './mollie';
import { netOf } from './payment-state';
import { toPayment } from './payments';
import { asMollieHasIt } from './reversal-state';
import { recordChange, settlePayment, withLockedPayment } from './settle';

const LEASE_MS = 10 * SECOND;

export interface RefundOrder extends NewRefund {
  /** Ours, or Mollie's. */
  paymentId: string;
  by: string;
  /** The most that they may refund of one payment, if there is a limit. */
  ceiling?: string | undefined;
  /** The same for every retry of this order. */
  writeId: string;
}

async function findPayment(db: Db, id: string): Promise<ShownPaymentRow> {
  const [row] = await selectShownPayments(
    db,
    id.startsWith('tr_') ? { providerId: id } : { ids: [rowId(id)] },
    1,
  );
  return found(row);
}

/** Those whose answer is outstanding may have been made, and so count. */
function refundableOf(payment: PaymentRow, reversals: readonly ReversalRow[]): number {
  const asked = reversals.reduce(
    (sum, { status, amount }) => (status === 'starting' ? sum + amount : sum),
    0,
  );
  return Math.max(0, netOf(payment) - asked);
}

function toRefunds(reversals: readonly ReversalRow[], currency: string): Refund[] {
  return reversals.flatMap((row) => {
    const { data: status } = RefundStatus.safeParse(row.status === 'undated' ? 'refunded' : row.status);
    if (row.kind !== 'refund' || !status) return [];
    return {
      id: String(row.id),
      paymentId: String(row.paymentId),
      providerRefundId: row.providerId ?? undefined,
      status,
      amount: toDecimal(row.amount, currency),
      currency,
      reason: row.reason ?? undefined,
      by: row.requestedBy ?? undefined,
      createdAt: row.createdAt.toISOString(),
    };
  });
}

export async function readStaffPayment(context: Context, id: string): Promise<StaffPayment> {
  const row = await findPayment(context.db, id);
  const reversals = await selectReversals(context.db, row.id);
  return {
    ...toPayment(row),
    username: (await readBillHolder(context.db, row.accountId)).username,
    refundable: toDecimal(refundableOf(row, reversals), row.currency),
    refunds: toRefunds(reversals, row.currency),
  };
}

function unanswered(cause?: unknown): Refusal {
  const text =
    'Mollie has not said whether it made the refund. Send the same refund again: it is made only once.';
  return new Refusal('unavailable', 'provider-unreachable', text, { retryAfterSeconds: 10, cause });
}

/** Stores the attempt, or takes over an unanswered one for the same amount, and leases it to this request. */
async function takeTurn(
  context: Context,
  trx: Db,
  payment: PaymentRow,
  order: RefundOrder,
  amount: number,
): Promise<ReversalRow> {
  const now = context.now();
  const reversals = await selectReversals(trx, payment.id);
  const repeated = await findReversalByKey(trx, order.writeId);
  if (repeated && (repeated.paymentId !== payment.id || repeated.amount !== amount)) {
    throw new Refusal('conflict', 'key-reused', 'This Idempotency-Key was used for another refund.');
  }
  if (repeated?.providerId) return repeated;
  const waiting = reversals.find((each) => each.status === 'starting' && each.amount === amount);
  if (waiting?.leasedUntil && waiting.leasedUntil > now) throw unanswered();
  const refundable = refundableOf(
    payment,
    reversals.filter((each) => each !== waiting),
  );
  if (amount > refundable) {
    const most = toDecimal(refundable, payment.currency);
    throw new Refusal(
      'conflict',
      'refund-too-large',
      `At most ${payment.currency} ${most} of this payment can still be refunded.`,
      {
        field: 'amount',
        extra: { refundable: most },
      },
    );
  }
  const earlierRefunds = payment.refunded + netOf(payment) - refundable;
  requireWithinCeiling(context, order.ceiling, earlierRefunds + amount, payment.currency);
  // The sweep finds the refund at Mollie, should this process die before it has the answer.
  await notePayments(trx, [payment.id], { nextCheckAt: after(now, MINUTE / 2) });
  const lease = { status: 'starting', leasedUntil: after(now, LEASE_MS) } as const;
  const earlier = waiting ?? repeated;
  if (earlier) return updateReversal(trx, earlier.id, { ...lease, createdAt: now });
  const { reason, by: requestedBy, writeId: attemptKey } = order;
  return insertReversal(trx, {
    ...lease,
    paymentId: payment.id,
    kind: 'refund',
    amount,
    reason,
    requestedBy,
    attemptKey,
    createdAt: now,
  });
}

async function sendRefund(context: Context, payment: ShownPaymentRow, attempt: ReversalRow): Promise<void> {
  const { currency, providerPaymentId, parts } = payment;
  const record = (state: (current: ReversalRow) => Parameters<typeof recordChange>[4]): Promise<void> =>
    withLockedPayment(context, payment, async (trx, locked) => {
      const current = found(await findReversalByKey(trx, attempt.attemptKey ?? ''));
      if (!current.providerId)
        await recordChange(context, trx, locked, {}, state({ ...current, leasedUntil: null }));
    });
  try {
    const remote = await refundAtMollie(context, providerPaymentId, {
      amount: { currency, value: toDecimal(attempt.amount, currency) },
      // The customer may see this on their bank statement, so staff's reason stays here.
      description: `${parts[0].number} ${context.operator.name}`.slice(0, 255),
      metadata: { attempt: attempt.attemptKey ?? '' },
    });
    await record((current) => [asMollieHasIt('refund', remote, current)]);
  } catch (cause) {
    if (!(cause instanceof MollieError)) throw cause;
    const isDuplicate = cause.status === 409 && (await isRecentTwin(context, attempt));
    if (!cause.isFinal && !isDuplicate) {
      await updateReversal(context.db, attempt.id, { leasedUntil: context.now() });
      throw unanswered(cause);
    }
    await record((current) => [{ ...current, status: 'abandoned' }]);
    const text =
      'The same amount was refunded on this payment within the last hour, and Mollie takes it for a repeat.';
    throw new Refusal(
      'conflict',
      isDuplicate ? 'duplicate-refund' : 'provider-refused',
      isDuplicate ? text : cause.message,
      { cause },
    );
  }
}

/** Mollie answers 409 both to a repeat of a request that it is still working on, and to a second, like refund. */
async function isRecentTwin(context: Context, attempt: ReversalRow): Promise<boolean> {
  const since = after(context.now(), -65 * MINUTE);
  const reversals = await selectReversals(context.db, attempt.paymentId);
  return reversals.some(
    ({ id, kind, amount, providerId, createdAt }) =>
      id !== attempt.id && kind === 'refund' && providerId && amount === attempt.amount && createdAt > since,
  );
}

/**
 * Pays money back, exactly once. The attempt is stored before Mollie is called, under a key that is also
 * its mark at Mollie. Mollie forgets keys after an hour, so its list of refunds is read first.
 */
export async function refundPayment(context: Context, order: RefundOrder): Promise<Refund> {
  const payment = await findPayment(context.db, order.paymentId);
  requireMollie(context);
  const amount = parseMinor(order.amount, payment.currency);
  if (amount === undefined || amount <= 0) {
    throw new Refusal('invalid', 'bad-amount', `Give an amount above zero in ${payment.currency}.`, {
      field: 'amount',
    });
  }
  if (payment.status !== 'paid')
    throw new Refusal(
      'conflict',
      'not-paid',
      `This payment is ${payment.status}, so nothing can be refunded.`,
    );
  const unconfirmed = (await selectReversals(context.db, payment.id)).find(
    (each) => each.status === 'starting' && each.amount === amount,
  );
  await settlePayment(context, payment, payment.providerPaymentId).catch((cause: unknown) => {
    if (!(cause instanceof MollieError)) throw cause;
    throw new Refusal('unavailable', 'provider-unreachable', `No new refund was made. ${cause.message}`, {
      retryAfterSeconds: 5,
      cause,
    });
  });
  // An unanswered refund of this amount that turns out to have been made is the one that is asked for.
  const made = unconfirmed && (await findReversalByKey(context.db, unconfirmed.attemptKey ?? ''));
  const attempt = made?.providerId
    ? made
    : await withLockedPayment(context, payment, (trx, current) =>
        takeTurn(context, trx, current, order, amount),
      );
  if (!attempt.providerId) await sendRefund(context, payment, attempt);
  const reversals = await selectReversals(context.db, payment.id);
  return found(
    toRefunds(
      reversals.filter(({ id }) => id === attempt.id),
      payment.currency,
    )[0],
  );
}
