import { z } from 'zod';
import type { Finding, ReconciliationRequest } from '../../../src/shared/contract/bills';
import type { List } from '../../../src/shared/contract/common';
import { overpaidOn, owedOn } from '../../../src/utils/bill-balance';
import { toDecimal } from '../../../src/utils/money';
import { selectBillsToReview } from '../../storage/bills/bills.queries';
import {
  notePayments,
  selectPaymentsBy,
  selectUnlistedPayments,
  type PaymentRow,
} from '../../storage/payments/payments.queries';
import { CursorTime, readCursor, writeCursor } from '../../utils/paging';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import { fetchFromMollie, listMolliePayments, MollieError, type MolliePayment } from './mollie';
import { differences, isFinal } from './payment-state';
import { instantsOf } from './payments';
import { recordChange, settlePayment, withLockedPayment } from './settle';

const LOOKUPS_PER_STEP = 25;
const BILLS_PER_STEP = 500;

/** A reconciliation goes in short steps: through Mollie's list, then our payments that it lacked, then bills. */
const Position = z.object({
  phase: z.enum(['mollie', 'payments', 'bills']),
  startedAt: CursorTime,
  from: z.string().optional(),
  afterId: z.int().default(0),
});
type Position = z.infer<typeof Position>;

interface Run {
  from: Date;
  before: Date;
  fix: boolean;
  position: Position;
}

interface Step {
  findings: Finding[];
  next?: Partial<Position>;
}

const money = (minor: number, currency: string): string => `${currency} ${toDecimal(minor, currency)}`;

function describe({ status, amount, refunded, chargedBack, currency }: PaymentRow): string {
  const parts = [`${status}, ${money(amount, currency)}`];
  if (refunded) parts.push(`${money(refunded, currency)} refunded`);
  if (chargedBack) parts.push(`${money(chargedBack, currency)} charged back`);
  return parts.join(', ');
}

async function compare(
  context: Context,
  ours: PaymentRow,
  remote: MolliePayment,
  fix: boolean,
): Promise<Finding[]> {
  const subject = { bill: ours.request.metadata.bill, providerPaymentId: remote.id };
  const changes = differences(ours, remote, context.now());
  const theirs = { ...ours, ...changes };
  if (changes && fix) await settlePayment(context, ours, remote.id);
  if (theirs.wrongAmount) {
    const detail = `Mollie took ${theirs.wrongAmount} in place of ${money(ours.amount, ours.currency)}. It is not counted.`;
    return [{ ...subject, kind: 'wrong-amount', detail }];
  }
  if (ours.status === 'paid' && remote.status !== 'paid') {
    return [{ ...subject, kind: 'differs', detail: `Here: ${describe(ours)}. At Mollie: ${remote.status}.` }];
  }
  // A checkout that nobody was sent and nobody paid is no mismatch, whether or not we saw it expire.
  const unsent = ours.status === 'starting' || ours.status === 'abandoned';
  if (describe(ours) === describe(theirs) || (unsent && theirs.status !== 'paid')) return [];
  const detail = `Here: ${describe(ours)}. At Mollie: ${describe(theirs)}.`;
  return [{ ...subject, kind: 'differs', detail, fixed: fix }];
}

async function throughMollie(context: Context, { from, before, fix, position }: Run): Promise<Step> {
  const page = await listMolliePayments(context, position.from);
  const inRange = page.items.filter(({ createdAt }) => createdAt >= from && createdAt < before);
  const keys = inRange.flatMap(({ metadata }) => metadata?.attempt ?? []);
  const attempts = await selectPaymentsBy(context.db, 'attemptKey', keys);
  const byKey = new Map(attempts.map((attempt) => [attempt.attemptKey, attempt]));
  const findings: Finding[] = [];
  const seen: number[] = [];
  for (const remote of inRange) {
    const ours = byKey.get(remote.metadata?.attempt ?? '');
    if (ours && (ours.providerPaymentId ?? remote.id) === remote.id) {
      seen.push(ours.id);
      findings.push(...(await compare(context, ours, remote, fix)));
    } else if (remote.status === 'paid') {
      const detail = `Mollie took ${remote.amount.currency} ${remote.amount.value}, and we have no such payment.`;
      findings.push({
        kind: 'missing-here',
        bill: remote.metadata?.bill,
        providerPaymentId: remote.id,
        detail,
      });
    }
  }
  await notePayments(context.db, seen, { listedAt: context.now() });
  const more = page.next && page.items.every(({ createdAt }) => createdAt >= from);
  return { findings, next: more ? { from: page.next } : { phase: 'payments' } };
}

async function lookUp(context: Context, ours: PaymentRow, fix: boolean): Promise<Finding[]> {
  const providerPaymentId = ours.providerPaymentId ?? '';
  try {
    return await compare(context, ours, await fetchFromMollie(context, providerPaymentId), fix);
  } catch (error) {
    if (!(error instanceof MollieError) || error.status !== 404) throw error;
  }
  // Such as one made with a test key before going live. Left open, it would block its bill for good.
  const fixed = fix && !isFinal(ours.status);
  if (fixed) {
    await withLockedPayment(context, ours, async (trx, current) => {
      if (!isFinal(current.status))
        await recordChange(context, trx, current, { status: 'failed', checkoutUrl: null });
    });
  } else if (isFinal(ours.status) && ours.status !== 'paid') return [];
  const detail = `Here: ${describe(ours)}. Mollie does not know it.`;
  return [{ kind: 'missing-at-mollie', bill: ours.request.metadata.bill, providerPaymentId, detail, fixed }];
}

async function throughPayments(context: Context, { from, before, fix, position }: Run): Promise<Step> {
  const range = { from, before, listedSince: position.startedAt, afterId: position.afterId };
  const unlisted = await selectUnlistedPayments(context.db, range, LOOKUPS_PER_STEP);
  const findings: Finding[] = [];
  for (const ours of unlisted) findings.push(...(await lookUp(context, ours, fix)));
  const last = unlisted[LOOKUPS_PER_STEP - 1];
  return { findings, next: last ? { afterId: last.id } : { phase: 'bills', afterId: 0 } };
}

async function throughBills(context: Context, { position }: Run): Promise<Step> {
  const bills = await selectBillsToReview(context.db, position.afterId, BILLS_PER_STEP);
  const findings = bills.flatMap((bill): Finding[] => {
    const sum = (minor: number): string => money(minor, bill.currency);
    if (overpaidOn(bill) > 0) {
      const detail = `Overpaid by ${sum(overpaidOn(bill))}: ${sum(bill.total)} billed, ${sum(bill.paidElsewhere)} paid elsewhere, ${sum(bill.paidInApp)} paid in the app.`;
      return [{ kind: 'overpaid', bill: bill.number, detail }];
    }
    if (bill.openAmount === null || bill.openAmount === owedOn(bill)) return [];
    const detail = `A checkout for ${sum(bill.openAmount)} is open, but ${sum(owedOn(bill))} is owed.`;
    return [{ kind: 'outdated-checkout', bill: bill.number, detail }];
  });
  const last = bills[BILLS_PER_STEP - 1];
  return last ? { findings, next: { afterId: last.id } } : { findings };
}

const PHASES = { mollie: throughMollie, payments: throughPayments, bills: throughBills };

export async function reconcile(context: Context, request: ReconciliationRequest): Promise<List<Finding>> {
  const position = readCursor(request.cursor, Position) ?? {
    phase: 'mollie',
    startedAt: context.now(),
    afterId: 0,
  };
  const run = { ...instantsOf(context, request), fix: request.fix, position };
  try {
    const { findings, next } = await PHASES[position.phase](context, run);
    return next ? { items: findings, next: writeCursor({ ...position, ...next }) } : { items: findings };
  } catch (cause) {
    if (!(cause instanceof MollieError)) throw cause;
    throw new Refusal('unavailable', 'provider-unreachable', cause.message, { retryAfterSeconds: 5, cause });
  }
}
