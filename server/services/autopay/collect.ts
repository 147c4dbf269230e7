import { toDecimal } from '../../../src/utils/money';
import {
  findCollectionByKey,
  selectAccountsToCollect,
  updateCollection,
} from '../../storage/autopay/collections.queries';
import {
  lockAgainstErasure,
  selectValidMandates,
  type ValidMandate,
} from '../../storage/autopay/mandates.queries';
import { hasAnyMandate, hasStray, readScan, selectLostDebits } from '../../storage/autopay/strays.queries';
import type { Db } from '../../storage/database';
import { restateBillsOfPayment } from '../../storage/ledger/postings.queries';
import { insertPayment, selectLivePayments, type PaymentRow } from '../../storage/payments/payments.queries';
import { after, HOUR, MINUTE, SECOND } from '../../utils/durations';
import { withLockedLedger } from '../ledger/ledger';
import { todayOf } from '../ledger/today';
import { webhookOf } from '../payments/checkout-request';
import { createAtMollie, isMollieBusy, MollieError } from '../payments/mollie';
import { withLockedPayment } from '../payments/settle';
import type { Context } from '../plumbing/context';
import { catchUpWithMollie } from './catch-up';
import { recordDebit, takeBackAttempt } from './debits';
import { fetchMandate } from './mollie-mandates';
import { endDeadMandate, failCollection } from './outcomes';
import { replan } from './planning';

const TIMEOUT_MS = 8 * SECOND;
/** Far longer than a request can be under way, so that one which Mollie's list lacks by then was never made. */
const LEASE_MS = 2 * MINUTE;
const RUN_TIME_MS = 10 * MINUTE;
const ACCOUNTS_AT_ONCE = 500;
/** Under half of the database's connections, so that customers always find one. */
const WORKERS = 4;
/** After so many errors in a row, Mollie is taken to be down until the next run. */
const MOST_ERRORS = 20;

/** Decides on the account's debits under its lock, and stores each attempt before Mollie hears of it. */
async function claim(context: Context, trx: Db, { id, accountId }: ValidMandate): Promise<PaymentRow[]> {
  await lockAgainstErasure(trx, accountId);
  const plan = await replan(context, trx, accountId);
  if (plan?.mandate.id !== id || (await hasStray(trx, accountId))) return [];
  const live = (await selectLivePayments(trx, accountId)).flatMap(({ parts }) => parts);
  const attempts: PaymentRow[] = [];
  for (const step of plan.steps) {
    if (step.action !== 'collect') continue;
    const { amount, collection } = step;
    const { billId, period, currency, attemptKey, dueDate, isRetry } = collection;
    const number = plan.books.standings.get(billId)?.bill.number;
    if (!number || live.some((part) => part.billId === billId)) continue;
    const request = {
      amount: { currency, value: toDecimal(amount, currency) },
      description: `${number} ${context.operator.name} ${period}`,
      ...webhookOf(context),
      sequenceType: 'recurring',
      customerId: plan.mandate.customerId,
      mandateId: plan.mandate.providerId,
      metadata: { attempt: attemptKey, bill: number, due: dueDate, retry: isRetry },
    } as const;
    const now = context.now();
    const attempt = await insertPayment(
      trx,
      {
        ...{ accountId, amount, currency, attemptKey, request, isDebit: true, isPending: true },
        ...{ status: 'starting', createdAt: now, leasedUntil: after(now, LEASE_MS) },
      },
      [{ billId, number, period, amount }],
    );
    await restateBillsOfPayment(trx, attempt.id);
    await updateCollection(trx, collection.id, { state: 'on-its-way', mandateId: id, amount });
    attempts.push(attempt);
  }
  return attempts;
}

async function send(context: Context, attempt: PaymentRow): Promise<void> {
  // A process that stood still must not send what another may since have given up.
  if (after(attempt.createdAt, LEASE_MS / 2) < context.now()) return;
  try {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    await recordDebit(
      context,
      attempt,
      await createAtMollie(context, attempt.request, attempt.attemptKey, signal),
    );
  } catch (error) {
    // After any other error Mollie may have made it, and only its list can tell.
    if (!(error instanceof MollieError) || (error.status !== 422 && error.status !== 429)) throw error;
    await withLockedPayment(context, attempt, async (trx, current) => {
      if (current.status !== 'starting') return;
      await takeBackAttempt(context, trx, current);
      const refused = error.status === 422 && (await findCollectionByKey(trx, attempt.attemptKey));
      if (refused) await failCollection(context, trx, refused, attempt.amount, 'refused');
      else await replan(context, trx, attempt.accountId);
    });
    context.log.warn({ err: error, accountId: attempt.accountId }, 'Mollie refused a debit');
  }
}

async function collectFrom(context: Context, mandate: ValidMandate): Promise<void> {
  const { id, accountId, customerId, providerId } = mandate;
  // Mollie sends no word when a mandate dies.
  const status = (await fetchMandate(context, customerId, providerId))?.status ?? 'invalid';
  if (status === 'invalid' || !mandate.isBacked) {
    const failure =
      mandate.expiresOn && mandate.expiresOn < todayOf(context) ? 'card-unusable' : 'no-mandate';
    return withLockedLedger(context, accountId, (trx) => endDeadMandate(context, trx, id, failure));
  }
  if (status !== 'valid') return;
  for (const attempt of await withLockedLedger(context, accountId, (trx) => claim(context, trx, mandate)))
    await send(context, attempt);
}

async function hasWork({ db, now }: Context, today: string): Promise<boolean> {
  if (!(await hasAnyMandate(db))) return false;
  const { scannedAt } = await readScan(db);
  return (
    !scannedAt ||
    after(scannedAt, HOUR) <= now() ||
    (await selectAccountsToCollect(db, today, 0, 1)).length > 0 ||
    (await selectLostDebits(db, now(), 1)).length > 0
  );
}

/** Makes the debits that are due. It stops at a 429, and the next run goes on from there. */
export async function collectDue(context: Context): Promise<void> {
  const today = todayOf(context);
  if (isMollieBusy(context) || !(await hasWork(context, today))) return;
  const deadline = AbortSignal.timeout(RUN_TIME_MS);
  await catchUpWithMollie(context);

  let errors = 0;
  const mustStop = (): boolean => deadline.aborted || isMollieBusy(context) || errors >= MOST_ERRORS;
  async function work(queue: Iterable<ValidMandate>): Promise<void> {
    for (const mandate of queue) {
      if (mustStop()) return;
      try {
        await collectFrom(context, mandate);
        errors = 0;
      } catch (err) {
        errors++;
        context.log.warn({ err, accountId: mandate.accountId }, 'could not collect');
      }
    }
  }
  for (let afterId: number | undefined = 0; afterId !== undefined && !mustStop();) {
    const ids: number[] = await selectAccountsToCollect(context.db, today, afterId, ACCOUNTS_AT_ONCE);
    const queue = (await selectValidMandates(context.db, ids)).values();
    await Promise.all(Array.from({ length: WORKERS }, () => work(queue)));
    afterId = ids[ACCOUNTS_AT_ONCE - 1];
  }
}
