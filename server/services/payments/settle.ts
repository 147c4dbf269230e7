import type { Db } from '../../storage/database';
import { lockBillsOfPayment } from '../../storage/ledger/ledger.queries';
import { dropImportedDoubles, restateBillsOfPayment } from '../../storage/ledger/postings.queries';
import {
  notePayments,
  readPayment,
  revisePayment,
  updatePaymentParts,
  type PaymentChanges,
  type PaymentRow,
} from '../../storage/payments/payments.queries';
import { selectReversals } from '../../storage/payments/reversals.queries';
import { followDebit } from '../autopay/outcomes';
import type { Context } from '../plumbing/context';
import { announcePayment, tellOfPayment } from './announcements';
import { fetchFromMollie, fetchMollieReversals, MollieError, type MolliePayment } from './mollie';
import { differences, isLive, nextCheckOf } from './payment-state';
import { postPayment, postReversal } from './postings';
import {
  nextReversalCheckOf,
  reversalDifferences,
  sumReversed,
  withChanges,
  type RemoteReversals,
  type Reversal,
} from './reversal-state';

const MAX_ROUNDS = 5;

/**
 * The only writer of a payment's state. Its ledger entries, its bills and its events change with it.
 * The account's ledger must be locked.
 */
export async function recordChange(
  context: Context,
  trx: Db,
  before: PaymentRow,
  changes: PaymentChanges,
  reversalChanges: readonly Reversal[] = [],
): Promise<PaymentRow> {
  const now = context.now();
  const status = changes.status ?? before.status;
  const reversals = withChanges(
    before.status === 'paid' ? await selectReversals(trx, before.id) : [],
    reversalChanges,
  );
  const payment = await revisePayment(trx, before.id, {
    checkedAt: now,
    nextCheckAt: nextCheckOf({ ...before, status }, now) ?? nextReversalCheckOf(reversals, now),
    refunded: sumReversed(reversals, 'refund'),
    chargedBack: sumReversed(reversals, 'chargeback'),
    ...changes,
  });
  const isHeld = isLive(status) || status === 'paid' || payment.wrongAmount !== null;
  const parts = await updatePaymentParts(trx, payment, { isLive: isLive(status), isHeld });
  const isNowPaid = status === 'paid' && before.status !== 'paid';
  if (isNowPaid) await postPayment(trx, payment, parts, now);
  for (const reversal of reversalChanges) await postReversal(trx, payment, reversal, now);
  const providerIds = [
    isNowPaid ? payment.providerPaymentId : null,
    ...reversalChanges.map(({ providerId }) => providerId),
  ];
  await dropImportedDoubles(
    trx,
    providerIds.flatMap((id) => id ?? []),
    now,
  );
  await restateBillsOfPayment(trx, payment.id);
  await announcePayment(
    context,
    trx,
    before,
    payment,
    parts.toSorted((one, other) => one.position - other.position),
  );
  await tellOfPayment(context, trx, before, payment, reversalChanges);
  if (payment.isDebit) await followDebit(context, trx, payment, reversals);
  return payment;
}

/** Runs `work` on the payment as it stands once its account's ledger is locked. */
export function withLockedPayment<T>(
  context: Context,
  { id, accountId }: Pick<PaymentRow, 'id' | 'accountId'>,
  work: (trx: Db, current: PaymentRow) => Promise<T>,
): Promise<T> {
  return context.db.transaction().execute(async (trx) => {
    await lockBillsOfPayment(trx, accountId, id);
    return work(trx, await readPayment(trx, id));
  });
}

export interface Answer {
  remote: MolliePayment;
  reversals: RemoteReversals;
}

/** A payment's sums at Mollie lag or are missing, so its refunds and chargebacks are read one by one. */
export async function askMollie(context: Context, ours: PaymentRow, providerId: string): Promise<Answer> {
  const remote = await fetchFromMollie(context, providerId);
  const hasAny =
    Number(remote.amountRefunded?.value) > 0 ||
    Boolean(remote.amountChargedBack ?? remote._links.refunds ?? remote._links.chargebacks);
  if (remote.status !== 'paid' || (ours.status !== 'paid' && !hasAny)) return { remote, reversals: {} };
  const [refund, chargeback] = await Promise.all([
    fetchMollieReversals(context, 'refund', providerId),
    fetchMollieReversals(context, 'chargeback', providerId),
  ]);
  return { remote, reversals: { refund, chargeback } };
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
  let asked = payment;
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const answer = await askMollie(context, asked, providerId);
    const overtakenBy = await withLockedPayment(context, payment, async (trx, current) => {
      const now = context.now();
      const changes = differences(current, answer.remote, now);
      const isPaid = (changes?.status ?? current.status) === 'paid';
      const ours = isPaid ? await selectReversals(trx, current.id) : [];
      const reversalChanges = isPaid ? reversalDifferences(ours, answer.reversals, now) : [];
      if (!changes && reversalChanges.length === 0) {
        const nextCheckAt = nextCheckOf(current, now) ?? nextReversalCheckOf(ours, now);
        await notePayments(trx, [current.id], { checkedAt: now, nextCheckAt });
      } else if (current.revision === asked.revision)
        await recordChange(context, trx, current, changes ?? {}, reversalChanges);
      else return current;
      return undefined;
    });
    if (!overtakenBy) return;
    asked = overtakenBy;
  }
  throw new MollieError(`Payment ${providerId} kept changing`);
}
