import { toMinor } from '../../../src/utils/money';
import {
  findCollectionByKey,
  insertCollection,
  updateCollection,
} from '../../storage/autopay/collections.queries';
import {
  deleteStray,
  insertStrays,
  readScan,
  saveScan,
  selectLostDebits,
  selectStrays,
  type Stray,
} from '../../storage/autopay/strays.queries';
import type { Db } from '../../storage/database';
import { restateBillsOfPayment } from '../../storage/ledger/postings.queries';
import {
  insertPayment,
  selectLivePayments,
  selectPaymentsBy,
  type PaymentRow,
} from '../../storage/payments/payments.queries';
import { after, DAY, MINUTE } from '../../utils/durations';
import { withLockedLedger } from '../ledger/ledger';
import { todayOf } from '../ledger/today';
import { fetchFromMollie, listMolliePayments, type MolliePayment } from '../payments/mollie';
import { settlePayment } from '../payments/settle';
import type { Context } from '../plumbing/context';
import { recordDebit, takeBackAttempt } from './debits';
import { replan } from './planning';

/** A payment may enter Mollie's list this much later than a newer one. */
const OVERLAP_MS = 5 * MINUTE;
const FIRST_SCAN_MS = 60 * DAY;
const MOST_AT_ONCE = 10_000;

/** A checkout that ended unpaid changes nothing. A failed debit does, since it may not be repeated. */
function matters({ status, metadata }: MolliePayment): boolean {
  return metadata?.due !== undefined || !['failed', 'canceled', 'expired'].includes(status);
}

async function takeNote(context: Context, page: readonly MolliePayment[]): Promise<void> {
  const keys = page.flatMap(({ metadata }) => metadata?.attempt ?? []);
  const known = new Map(
    (await selectPaymentsBy(context.db, 'attemptKey', keys)).map((row) => [row.attemptKey, row]),
  );
  const strays = [];
  for (const remote of page) {
    if (!remote.metadata?.bill) continue;
    const ours = known.get(remote.metadata.attempt);
    if (ours?.isDebit && ours.status === 'starting') await recordDebit(context, ours, remote);
    else if (matters(remote) && (!ours || (!ours.providerPaymentId && remote.status !== 'open')))
      strays.push({ providerId: remote.id, billNumber: remote.metadata.bill });
  }
  await insertStrays(context.db, strays);
}

/** Reads Mollie's list back to where the database last had it. A restore moves that mark back too. */
async function scan(context: Context): Promise<void> {
  const scannedAt = context.now();
  const last = await readScan(context.db);
  const since = last.newestAt ? after(last.newestAt, -OVERLAP_MS) : after(scannedAt, -FIRST_SCAN_MS);
  let newestAt: Date | undefined;
  let from: string | undefined;
  do {
    const { items, next } = await listMolliePayments(context, from);
    const recent = items.filter(({ createdAt }) => createdAt >= since);
    newestAt ??= items[0]?.createdAt;
    await takeNote(context, recent);
    from = recent.length === items.length ? next : undefined;
  } while (from);
  await saveScan(context.db, { newestAt: newestAt ?? last.newestAt, scannedAt });
}

/** Gives a stray its record back, on the bill that it names. What that bill does not need is credit for the others. */
async function restore(
  context: Context,
  trx: Db,
  { accountId, billId, number, period, currency }: Stray,
  { id, amount: taken, createdAt, metadata }: MolliePayment,
): Promise<PaymentRow | undefined> {
  const attemptKey = metadata?.attempt ?? '';
  const [known] = await selectPaymentsBy(trx, 'attemptKey', [attemptKey]);
  if (known) return known;
  const live = await selectLivePayments(trx, accountId);
  if (live.some(({ parts }) => parts.some((part) => part.billId === billId))) return undefined;

  const amount = toMinor(taken.value, taken.currency);
  const isDebit = metadata?.due !== undefined;
  const request = { amount: taken, description: number, metadata: { attempt: attemptKey, bill: number } };
  const payment = await insertPayment(
    trx,
    {
      ...{ accountId, amount, currency, attemptKey, request, createdAt, isDebit, isPending: isDebit },
      ...{ status: 'open', providerPaymentId: id, nextCheckAt: context.now() },
    },
    [{ billId, number, period, amount }],
  );
  await restateBillsOfPayment(trx, payment.id);
  if (metadata?.due) {
    const made = { state: 'on-its-way', amount, isRetry: metadata.retry ?? false } as const;
    const collection = await findCollectionByKey(trx, attemptKey);
    const about = { accountId, billId, period, currency, attemptKey, dueDate: metadata.due };
    if (collection) await updateCollection(trx, collection.id, made);
    else await insertCollection(trx, { ...about, ...made, collectOn: todayOf(context) });
  }
  return payment;
}

async function adopt(context: Context, stray: Stray): Promise<void> {
  const remote = await fetchFromMollie(context, stray.providerId);
  const payment = await withLockedLedger(context, stray.accountId, (trx) =>
    restore(context, trx, stray, remote),
  );
  if (!payment) return;
  if ((payment.providerPaymentId ?? remote.id) === remote.id)
    await settlePayment(context, payment, remote.id);
  await deleteStray(context.db, stray.providerId);
}

/**
 * Learns of every payment that Mollie has and we lack, whether a timeout, a kill or a restore lost it.
 * No debit is made unless this has just run to its end. One list for everyone costs a call for each
 * 250 payments, and also shows what was paid by hand.
 */
export async function catchUpWithMollie(context: Context): Promise<void> {
  // Only an attempt that had ended before the list was read can be known to be missing from it.
  const lost = await selectLostDebits(context.db, context.now(), MOST_AT_ONCE);
  await scan(context);
  for (const attempt of lost) {
    await withLockedLedger(context, attempt.accountId, async (trx) => {
      const [current] = await selectPaymentsBy(trx, 'attemptKey', [attempt.attemptKey]);
      if (current?.id !== attempt.id || current.status !== 'starting' || current.providerPaymentId) return;
      await takeBackAttempt(context, trx, current);
      await replan(context, trx, attempt.accountId);
    });
  }
  // One that stays only keeps its own account from being charged.
  for (const stray of await selectStrays(context.db, MOST_AT_ONCE)) {
    await adopt(context, stray).catch((err: unknown) =>
      context.log.warn({ err, providerId: stray.providerId }, 'could not record a payment found at Mollie'),
    );
  }
}
