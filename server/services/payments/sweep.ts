import { notePayments, selectDuePayments, type PaymentRow } from '../../storage/payments/payments.queries';
import { readLastScan, updateLastScan } from '../../storage/payments/reversals.queries';
import { after, DAY, MINUTE, SECOND } from '../../utils/durations';
import type { Context } from '../plumbing/context';
import {
  isMollieBusy,
  listMolliePayments,
  listMollieReversals,
  MollieError,
  type MolliePage,
} from './mollie';
import { ATTEMPT_LIFE_MS, nextCheckOf } from './payment-state';
import { paymentsBehind } from './reversal-state';
import { recordChange, settlePayment, withLockedPayment } from './settle';

const PAYMENTS_PER_SWEEP = 1200;
const AT_ONCE = 5;
const SWEEP_TIME_MS = 50 * SECOND;
const MAX_LIST_PAGES = 200;
/** How far Mollie's clock may be from ours. */
const CLOCK_MARGIN_MS = 5 * MINUTE;
const REVERSALS_OVERLAP_MS = 3 * DAY;

async function* pagesSince<T extends { createdAt: Date }>(
  since: Date,
  list: (from?: string) => Promise<MolliePage<T>>,
): AsyncGenerator<T[]> {
  let from: string | undefined;
  for (let count = 0; count < MAX_LIST_PAGES; count++) {
    const { items, next } = await list(from);
    const recent = items.filter(({ createdAt }) => createdAt >= since);
    yield recent;
    if (!next || recent.length < items.length) return;
    from = next;
  }
}

/**
 * Closes attempts whose answer from Mollie never arrived. Where Mollie did make a checkout, nobody has
 * its address; we take note of its id all the same, and follow it until it expires.
 */
async function closeLostAttempts(context: Context): Promise<void> {
  const now = context.now();
  const due = await selectDuePayments(context.db, now, false, PAYMENTS_PER_SWEEP);
  if (due.length === 0) return;
  const oldest = Math.min(...due.map(({ createdAt }) => createdAt.getTime()));
  const since = new Date(oldest - CLOCK_MARGIN_MS);
  const providerIds = new Map<string | undefined, string>();
  for await (const page of pagesSince(since, (from) => listMolliePayments(context, from))) {
    for (const { id, metadata } of page) providerIds.set(metadata?.attempt, id);
  }
  for (const attempt of due) {
    await withLockedPayment(context, attempt, async (trx, current) => {
      if (current.providerPaymentId || (current.leasedUntil && current.leasedUntil > now)) return;
      const providerPaymentId = providerIds.get(current.attemptKey) ?? null;
      // A last retry may have reached Mollie after the list was read, so look once more later.
      const lastLook = after(current.createdAt, 2 * ATTEMPT_LIFE_MS);
      const nextCheckAt = providerPaymentId ? now : lastLook > now ? lastLook : null;
      await recordChange(context, trx, current, { status: 'abandoned', providerPaymentId, nextCheckAt });
    });
  }
}

async function recheck(context: Context, payment: PaymentRow): Promise<void> {
  try {
    await settlePayment(context, payment, payment.providerPaymentId ?? '');
  } catch (err) {
    context.log.warn({ err, paymentId: payment.id }, 'could not sweep a payment');
    // To the back of the queue, so that one that always fails holds up no other.
    const now = context.now();
    const lasting = err instanceof MollieError && err.isFinal;
    await notePayments(context.db, [payment.id], {
      nextCheckAt: lasting ? (nextCheckOf(payment, now) ?? after(now, DAY)) : now,
    });
  }
}

/** Asks Mollie about each payment that is due a look, so that none depends on a webhook or on its customer. */
export async function sweepPayments(context: Context): Promise<void> {
  if (!context.settings.MOLLIE_API_KEY) return;
  const deadline = AbortSignal.timeout(SWEEP_TIME_MS);
  await closeLostAttempts(context).catch((err: unknown) =>
    context.log.warn({ err }, 'could not close lost attempts'),
  );
  const due = (await selectDuePayments(context.db, context.now(), true, PAYMENTS_PER_SWEEP)).values();
  async function work(): Promise<void> {
    for (const payment of due) {
      if (deadline.aborted || isMollieBusy(context)) return;
      await recheck(context, payment);
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
}

/**
 * A paid payment is swept only while it has a refund or chargeback that can change. One that we have
 * not heard of, because its webhook was lost, is found in Mollie's lists, however old its payment is.
 */
export async function queueReversedPayments(context: Context): Promise<void> {
  if (!context.settings.MOLLIE_API_KEY) return;
  const now = context.now();
  const lastScan = await readLastScan(context.db);
  const since = lastScan ? after(lastScan < now ? lastScan : now, -REVERSALS_OVERLAP_MS) : new Date(0);
  for (const kind of ['refund', 'chargeback'] as const) {
    for await (const page of pagesSince(since, (from) => listMollieReversals(context, kind, from))) {
      const behind = await paymentsBehind(context.db, kind, page);
      await notePayments(
        context.db,
        behind.map(({ id }) => id),
        { nextCheckAt: now },
      );
    }
  }
  await updateLastScan(context.db, now);
}
