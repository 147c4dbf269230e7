import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { NewPayment, Payment } from '../../../src/shared/contract/bills';
import type { Language } from '../../../src/shared/contract/common';
import { owedOn } from '../../../src/utils/bill-balance';
import { parseMinor, toDecimal } from '../../../src/utils/money';
import type { CheckoutRequest } from '../../storage/bills/bills.tables';
import { lockBill, type BillSummaryRow } from '../../storage/bills/bills.queries';
import {
  countAttemptsSince,
  findLivePayment,
  insertPayment,
  notePayments,
  type PaymentRow,
} from '../../storage/payments/payments.queries';
import type { Db } from '../../storage/database';
import { after, HOUR, MINUTE, SECOND } from '../../utils/durations';
import { isLoopback } from '../../utils/loopback';
import { notFound } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import { ownBill } from '../bills/bills';
import * as refuse from './checkout-refusals';
import { createAtMollie, MollieError, redirectAtMollie, requireMollie } from './mollie';
import { differences } from './payment-state';
import { readOwnPayment } from './payments';
import { checkOnPayment } from './prompts';
import { recordChange, withLockedPayment } from './settle';

export const WEBHOOK_PATH = '/v1/webhooks/mollie';
/** Well within both the hour for which Mollie remembers a key and its shortest expiry, of 15 minutes. */
export const ATTEMPT_LIFE_MS = 5 * MINUTE;
const DEADLINE_MS = 8 * SECOND;
const LEASE_MS = DEADLINE_MS + 2 * SECOND;
const WAIT_STEP_MS = 100;
const MAX_ATTEMPTS_PER_HOUR = 30;
const MOLLIE_LOCALES: Record<Language, string> = { en: 'en_US', de: 'de_DE' };

export interface PayOrder extends NewPayment {
  accountId: number;
  billId: number;
  language: Language;
}

function returnUrl(context: Context, { billId, returnTo }: PayOrder): string {
  const base = returnTo === 'app' ? `${context.operator.app.urlScheme}://app` : context.publicUrl();
  return `${base}/account/bills/${billId}`;
}

function requestFor(
  context: Context,
  order: PayOrder,
  bill: BillSummaryRow,
  attempt: string,
): CheckoutRequest {
  const webhookUrl = context.publicUrl() + WEBHOOK_PATH;
  // Mollie refuses a webhook that it cannot reach. Polls and the sweep then do its work.
  const reachable = !isLoopback(webhookUrl) || isLoopback(context.settings.MOLLIE_API_URL);
  return {
    amount: { currency: bill.currency, value: toDecimal(owedOn(bill), bill.currency) },
    // Bank statements cut this short, so the number comes first.
    description: `${bill.number} ${context.operator.name} ${bill.period}`,
    redirectUrl: returnUrl(context, order),
    ...(reachable && { webhookUrl }),
    method: context.operator.payments.methods,
    locale: MOLLIE_LOCALES[order.language],
    metadata: { attempt, bill: bill.number },
  };
}

/** The bill's open payment, or an attempt that is now this request's to create, or nothing yet. */
async function takeTurn(context: Context, trx: Db, order: PayOrder): Promise<PaymentRow | undefined> {
  const bill = await lockBill(trx, order.billId);
  if (bill?.accountId !== order.accountId) throw notFound();
  const owed = owedOn(bill);
  if (owed === 0) throw refuse.nothingOwed();
  const live = await findLivePayment(trx, bill.id);
  if (live?.status === 'open' && live.amount !== owed) throw refuse.checkoutOutdated();
  if (order.amount !== undefined && parseMinor(order.amount, bill.currency) !== owed) {
    throw refuse.amountChanged(toDecimal(owed, bill.currency));
  }
  if (live?.status === 'open') return live;

  const now = context.now();
  const leasedUntil = after(now, LEASE_MS);
  if (live?.leasedUntil && live.leasedUntil > now) return undefined;
  if (live?.amount === owed && after(live.createdAt, ATTEMPT_LIFE_MS) > now) {
    await notePayments(trx, [live.id], { leasedUntil });
    return live;
  }
  if (live) await recordChange(context, trx, live, { status: 'abandoned', nextCheckAt: now });
  if ((await countAttemptsSince(trx, bill.id, after(now, -HOUR))) >= MAX_ATTEMPTS_PER_HOUR) {
    throw refuse.tooManyAttempts();
  }
  const attemptKey = randomUUID();
  return insertPayment(trx, {
    billId: bill.id,
    accountId: bill.accountId,
    status: 'starting',
    amount: owed,
    currency: bill.currency,
    attemptKey,
    request: requestFor(context, order, bill, attemptKey),
    createdAt: now,
    leasedUntil,
    nextCheckAt: after(now, ATTEMPT_LIFE_MS),
  });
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
 * The bill's one live payment, made if there is none. The attempt is stored before Mollie is called,
 * and no lock is held during the call. What is owed is checked again afterwards, in the next turn.
 */
export async function startPayment(context: Context, order: PayOrder): Promise<Payment> {
  const bill = await ownBill(context, order.accountId, order.billId);
  requireMollie(context);
  const deadline = AbortSignal.timeout(DEADLINE_MS);
  if (bill.processing) await checkOnPayment(context, bill.id);
  for (;;) {
    const payment = await context.db.transaction().execute((trx) => takeTurn(context, trx, order));
    if (payment?.status === 'open') {
      await redirect(context, payment, returnUrl(context, order), deadline);
      return readOwnPayment(context, order.accountId, payment.id);
    }
    if (payment) await createCheckout(context, payment, deadline);
    else if (deadline.aborted) throw refuse.providerUnreachable();
    else await sleep(WAIT_STEP_MS);
  }
}
