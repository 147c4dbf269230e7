import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Payment } from '../../../src/shared/contract/payments';
import { isPayable } from '../../../src/utils/ledger/balance';
import type { Db } from '../../storage/database';
import {
  countAttemptsSince,
  insertPayment,
  notePayments,
  readPayment,
  selectLivePayments,
  type PaymentPart,
  type PaymentRow,
  type PaymentWithParts,
} from '../../storage/payments/payments.queries';
import { after, HOUR, SECOND } from '../../utils/durations';
import { ownBill } from '../bills/bills';
import { readBooks, withLockedLedger } from '../ledger/ledger';
import type { Context } from '../plumbing/context';
import * as refuse from './checkout-refusals';
import { debtOf, requestFor, requireShownAmount, returnUrl, type PayOrder } from './checkout-request';
import { createAtMollie, MollieError, redirectAtMollie, requireMollie } from './mollie';
import { ATTEMPT_LIFE_MS, differences } from './payment-state';
import { readOwnPayment } from './payments';
import { checkOnPayment } from './polls';
import { recordChange, withLockedPayment } from './settle';

const DEADLINE_MS = 8 * SECOND;
const LEASE_MS = DEADLINE_MS + 2 * SECOND;
const WAIT_STEP_MS = 100;
const MAX_ATTEMPTS_PER_HOUR = 30;

function isSame(parts: readonly PaymentPart[], others: readonly PaymentPart[]): boolean {
  const isAmong = ({ billId, amount }: PaymentPart): boolean =>
    others.some((other) => other.billId === billId && other.amount === amount);
  return parts.length === others.length && parts.every(isAmong);
}

/** The debt's open payment, or an attempt that is now this request's to create, or nothing yet. */
async function takeTurn(context: Context, trx: Db, order: PayOrder): Promise<PaymentRow | undefined> {
  const books = await readBooks(context, trx, order.accountId);
  const debt = debtOf(books, order);
  const overlaps = ({ parts }: PaymentWithParts): boolean =>
    parts.some(({ billId }) => debt.parts.some((part) => part.billId === billId));
  const live = (await selectLivePayments(trx, order.accountId)).filter(overlaps);
  if (live.some(({ isDebit }) => isDebit)) throw refuse.debitOnItsWay();
  const same = live.find(({ parts }) => isSame(parts, debt.parts));
  const other = live.find((each) => each !== same && each.status === 'open');
  if (other) {
    const stillFits = isPayable(books.balances, other.id);
    throw stillFits ? refuse.otherCheckout(other.id) : refuse.checkoutOutdated();
  }
  requireShownAmount(order, debt);
  if (same?.status === 'open') return same;

  const now = context.now();
  const leasedUntil = after(now, LEASE_MS);
  if (live.some((each) => each.leasedUntil && each.leasedUntil > now)) return undefined;
  if (same && after(same.createdAt, ATTEMPT_LIFE_MS) > now) {
    await notePayments(trx, [same.id], { leasedUntil });
    return same;
  }
  for (const attempt of live)
    await recordChange(context, trx, attempt, { status: 'abandoned', nextCheckAt: now });
  if ((await countAttemptsSince(trx, debt.parts[0].billId, after(now, -HOUR))) >= MAX_ATTEMPTS_PER_HOUR) {
    throw refuse.tooManyAttempts();
  }
  const attemptKey = randomUUID();
  const attempt = {
    accountId: order.accountId,
    status: 'starting',
    amount: debt.amount,
    currency: debt.currency,
    attemptKey,
    request: requestFor(context, order, debt, attemptKey),
    createdAt: now,
    leasedUntil,
    nextCheckAt: after(now, ATTEMPT_LIFE_MS),
  } as const;
  return insertPayment(trx, attempt, debt.parts);
}

async function createCheckout(context: Context, attempt: PaymentRow, signal: AbortSignal): Promise<void> {
  try {
    const remote = await createAtMollie(context, attempt.request, attempt.attemptKey, signal);
    await withLockedPayment(context, attempt, async (trx, current) => {
      if (current.status !== 'starting') return;
      const changes = differences(current, remote, context.now());
      await recordChange(context, trx, current, { status: 'open', leasedUntil: null, ...changes });
    });
  } catch (error) {
    if (!(error instanceof MollieError)) throw error;
    if (!error.isFinal) {
      // Mollie may have made the checkout. The attempt stays, so that a retry repeats its key and gets that one.
      await notePayments(context.db, [attempt.id], { leasedUntil: null });
      throw refuse.providerUnreachable(error);
    }
    await withLockedPayment(context, attempt, async (trx, current) => {
      if (current.status === 'starting') await recordChange(context, trx, current, { status: 'abandoned' });
    });
    throw refuse.providerRefused(error);
  }
}

/** A checkout begun on a phone and continued in a browser should end in the browser, and the other way round. */
async function redirect(
  context: Context,
  payment: PaymentRow,
  redirectUrl: string,
  signal: AbortSignal,
): Promise<void> {
  if (payment.request.redirectUrl === redirectUrl || !payment.providerPaymentId) return;
  try {
    await redirectAtMollie(context, payment.providerPaymentId, redirectUrl, signal);
    await notePayments(context.db, [payment.id], { request: { ...payment.request, redirectUrl } });
  } catch (err) {
    context.log.warn({ err }, 'could not change where a checkout returns');
  }
}

/**
 * The one live payment for a bill, or for all that is due, made if there is none. The attempt is stored
 * before Mollie is called, and no lock is held during the call. What is owed is checked again afterwards.
 */
export async function startPayment(context: Context, order: PayOrder): Promise<Payment> {
  if (order.billId !== undefined) await ownBill(context, order.accountId, order.billId);
  requireMollie(context);
  const deadline = AbortSignal.timeout(DEADLINE_MS);
  const live = await selectLivePayments(context.db, order.accountId);
  await Promise.all(live.map(({ id }) => checkOnPayment(context, id)));
  for (;;) {
    const payment = await withLockedLedger(context, order.accountId, (trx) => takeTurn(context, trx, order));
    if (payment?.status === 'open') {
      await redirect(context, payment, returnUrl(context, order), deadline);
      return readOwnPayment(context, order.accountId, payment.id);
    }
    if (payment) await createCheckout(context, payment, deadline);
    else if (deadline.aborted) throw refuse.providerUnreachable();
    else await sleep(WAIT_STEP_MS);
  }
}

/** An open checkout as it is, whatever has become due beside it, set to end on the device that asks. */
export async function continuePayment(context: Context, order: PayOrder, id: number): Promise<Payment> {
  const payment = await readOwnPayment(context, order.accountId, id);
  if (payment.status !== 'open') return payment;
  if (!payment.checkoutUrl && payment.checkout === 'unfinished') throw refuse.checkoutOutdated();
  const billId = payment.bills.length === 1 ? Number(payment.billId) : undefined;
  const row = await readPayment(context.db, id);
  await redirect(context, row, returnUrl(context, { ...order, billId }), AbortSignal.timeout(DEADLINE_MS));
  return payment;
}
