import { z } from 'zod';
import type { List } from '../../../src/shared/contract/common';
import type { Finding, ReconciliationRequest } from '../../../src/shared/contract/payments';
import { toDecimal } from '../../../src/utils/money';
import {
  notePayments,
  selectPaymentsBy,
  selectUnlistedPayments,
  type PaymentRow,
} from '../../storage/payments/payments.queries';
import { selectReversals } from '../../storage/payments/reversals.queries';
import { after, DAY } from '../../utils/durations';
import { CursorTime, readCursor, writeCursor } from '../../utils/paging';
import { Refusal } from '../../utils/refusal';
import { listBillReviews } from '../ledger/reviews';
import type { Context } from '../plumbing/context';
import { instantsOf } from './export';
import { listMolliePayments, listMollieReversals, MollieError, type ReversalKind } from './mollie';
import { differences, isFinal } from './payment-state';
import { paymentsBehind, reversalDifferences, sumReversed, withChanges } from './reversal-state';
import { askMollie, recordChange, settlePayment, withLockedPayment, type Answer } from './settle';

const LOOKUPS_PER_STEP = 25;
/** A bank transfer is paid up to two weeks after it began, and a refund can fail a month after. */
const PAID_WITHIN_MS = 15 * DAY;
const FAILS_WITHIN_MS = 35 * DAY;

/** A reconciliation goes in short steps: through Mollie's three lists, our payments that they lacked, and bills. */
const Position = z.object({
  phase: z.enum(['mollie', 'refund', 'chargeback', 'payments', 'bills']),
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
  { remote, reversals }: Answer,
  fix: boolean,
): Promise<Finding[]> {
  const subject = { bill: ours.request.metadata.bill, providerPaymentId: remote.id };
  const changes = differences(ours, remote, context.now());
  const theirs = { ...ours, ...changes };
  const known = reversals.refund ? await selectReversals(context.db, ours.id) : [];
  const reversalChanges = reversalDifferences(known, reversals, context.now());
  if (reversalChanges.length > 0) {
    const all = withChanges(known, reversalChanges);
    Object.assign(theirs, {
      refunded: sumReversed(all, 'refund'),
      chargedBack: sumReversed(all, 'chargeback'),
    });
  }
  if ((changes ?? reversalChanges[0]) && fix) await settlePayment(context, ours, remote.id);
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
  const inRange = page.items.filter(({ createdAt, paidAt }) =>
    [createdAt, paidAt].some((at) => at && at >= from && at < before),
  );
  const keys = inRange.flatMap(({ metadata }) => metadata?.attempt ?? []);
  const attempts = await selectPaymentsBy(context.db, 'attemptKey', keys);
  const byKey = new Map(attempts.map((attempt) => [attempt.attemptKey, attempt]));
  const findings: Finding[] = [];
  const seen: number[] = [];
  for (const remote of inRange) {
    const ours = byKey.get(remote.metadata?.attempt ?? '');
    if (ours && (ours.providerPaymentId ?? remote.id) === remote.id) {
      seen.push(ours.id);
      findings.push(...(await compare(context, ours, { remote, reversals: {} }, fix)));
    } else if (remote.status === 'paid' && remote.metadata?.bill !== '') {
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
  const more = page.next && page.items.every(({ createdAt }) => createdAt >= after(from, -PAID_WITHIN_MS));
  return { findings, next: more ? { from: page.next } : { phase: 'refund', from: undefined } };
}

/** Whatever went back or was undone in the range, however old its payment. Chargebacks are few, so all are read. */
async function throughReversals(
  context: Context,
  { from, before, fix, position }: Run,
  kind: ReversalKind,
): Promise<Step> {
  const page = await listMollieReversals(context, kind, position.from);
  const since = kind === 'refund' ? after(from, -FAILS_WITHIN_MS) : from;
  const moved = page.items.filter(({ createdAt, reversedAt }) =>
    [createdAt, reversedAt].some((at) => at && at >= since && at < before),
  );
  const findings: Finding[] = [];
  for (const ours of await paymentsBehind(context.db, kind, moved))
    findings.push(...(await lookUp(context, ours, fix)));
  const more =
    page.next && (kind === 'chargeback' || page.items.every(({ createdAt }) => createdAt >= since));
  return {
    findings,
    next: more
      ? { from: page.next }
      : { phase: kind === 'refund' ? 'chargeback' : 'payments', from: undefined },
  };
}

async function lookUp(context: Context, ours: PaymentRow, fix: boolean): Promise<Finding[]> {
  const providerPaymentId = ours.providerPaymentId ?? '';
  try {
    return await compare(context, ours, await askMollie(context, ours, providerPaymentId), fix);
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
  const { items, next } = await listBillReviews(context, { cursor: position.from });
  const findings = items.map(({ reason, bill, detail }): Finding => {
    const kind = reason === 'overpaid' || reason === 'outdated-checkout' ? reason : 'review';
    return { kind, bill, detail };
  });
  return next ? { findings, next: { from: next } } : { findings };
}

const PHASES: Record<Position['phase'], (context: Context, run: Run) => Promise<Step>> = {
  mollie: throughMollie,
  refund: (context, run) => throughReversals(context, run, 'refund'),
  chargeback: (context, run) => throughReversals(context, run, 'chargeback'),
  payments: throughPayments,
  bills: throughBills,
};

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
