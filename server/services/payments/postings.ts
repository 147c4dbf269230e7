import { UNDATED_REFERENCE } from '../../../src/utils/ledger/statement';
import type { Db } from '../../storage/database';
import {
  insertEntries,
  selectPaymentEntries,
  type EntryRow,
  type NewEntry,
} from '../../storage/ledger/postings.queries';
import type { PaymentRow } from '../../storage/payments/payments.queries';
import { insertReversal, updateReversal } from '../../storage/payments/reversals.queries';
import { isCounted, type Reversal } from './reversal-state';

type Share = Pick<NewEntry, 'billId' | 'amount'>;

const sumOf = (entries: readonly Share[]): number => entries.reduce((sum, { amount }) => sum + amount, 0);

function entryOf(
  { id, accountId, currency }: PaymentRow,
  recordedAt: Date,
): Omit<NewEntry, 'kind' | 'amount' | 'at' | 'reference' | 'step'> {
  return { accountId, currency, paymentId: id, source: 'mollie', recordedAt };
}

/** Enters a payment that has just become paid. The part for a bill that has left the account is credit. */
export async function postPayment(
  trx: Db,
  payment: PaymentRow,
  parts: readonly { heldBillId: number | null; amount: number; position: number }[],
  now: Date,
): Promise<void> {
  // Mollie gives whole seconds, and may so date a payment before its own checkout.
  const at = payment.paidAt && payment.paidAt > payment.createdAt ? payment.paidAt : payment.createdAt;
  const entry = {
    ...entryOf(payment, now),
    kind: 'payment',
    at,
    reference: payment.providerPaymentId ?? '',
  } as const;
  const inOrder = parts.toSorted((one, other) => one.position - other.position);
  await insertEntries(
    trx,
    inOrder.map(({ heldBillId, amount }, step) => ({ ...entry, billId: heldBillId, amount, step })),
  );
}

/** Takes the amount off the payment's newest bill first, and never more off a bill than was paid on it. */
function sharesOf({ kind, amount }: Reversal, entries: readonly EntryRow[]): Share[] {
  const billIds = [...new Set(entries.map(({ billId }) => billId))].reverse();
  let left = amount;
  return billIds.flatMap((billId, index) => {
    const room = sumOf(
      entries.filter((each) => each.billId === billId && (each.kind === 'payment' || each.kind === kind)),
    );
    const taken = index === billIds.length - 1 ? left : Math.max(0, Math.min(left, room));
    left -= taken;
    return taken > 0 ? { billId, amount: -taken } : [];
  });
}

/** Stores a reversal's new state, and enters it in the ledger or takes it out again, as that state asks. */
export async function postReversal(
  trx: Db,
  payment: PaymentRow,
  reversal: Reversal,
  now: Date,
): Promise<void> {
  const { id, endedAt, ...state } = reversal;
  const entries = await selectPaymentEntries(trx, payment.id);
  const reference = reversal.providerId ?? UNDATED_REFERENCE;
  const isOwn = reversal.providerId !== null || reversal.status === 'replaced';
  const posted = entries.filter(
    (each) => isOwn && each.kind === reversal.kind && each.reference === reference,
  );
  // A chargeback that we first hear of after its reversal still happened.
  const enters =
    sumOf(posted) === 0 && (isCounted(reversal) || (reversal.status === 'reversed' && posted.length === 0));
  const entering = enters ? sharesOf(reversal, entries) : [];
  const standing = [...posted, ...entering];
  const leaving = isCounted(reversal)
    ? []
    : [...new Set(standing.map(({ billId }) => billId))]
        .map((billId) => ({ billId, amount: -sumOf(standing.filter((each) => each.billId === billId)) }))
        .filter(({ amount }) => amount !== 0);
  const paidAt = entries[0]?.at ?? now;
  const countedAt = reversal.createdAt > paidAt ? reversal.createdAt : paidAt;
  const undoneAt = endedAt && endedAt > countedAt ? endedAt : endedAt ? countedAt : now;
  const entry = { ...entryOf(payment, now), kind: reversal.kind, reference };
  const dated = [
    ...entering.map((share) => ({ ...share, at: countedAt })),
    ...leaving.map((share) => ({ ...share, at: undoneAt })),
  ];
  // 1.0.0's sums share one reference, so there the payment keeps their steps apart.
  const firstStep = reversal.status === 'replaced' ? -payment.id : posted.length;
  await insertEntries(
    trx,
    dated.map((share, index) => ({ ...entry, ...share, step: firstStep + index })),
  );

  const row = {
    ...state,
    ...(enters && { countedAt, undoneAt: null }),
    ...(leaving.length > 0 && { undoneAt }),
  };
  if (id === undefined) await insertReversal(trx, { ...row, paymentId: payment.id });
  else await updateReversal(trx, id, row);
}
