import { toMinor } from '../../../src/utils/money';
import type { Db } from '../../storage/database';
import { selectPaymentsBy, type PaymentRow } from '../../storage/payments/payments.queries';
import type { ReversalStatus } from '../../storage/payments/payments.tables';
import {
  selectReversalsByProviderId,
  type NewReversal,
  type ReversalRow,
} from '../../storage/payments/reversals.queries';
import { after, DAY, HOUR, MINUTE } from '../../utils/durations';
import type { MollieReversal, ReversalKind } from './mollie';
import { ATTEMPT_LIFE_MS } from './payment-state';

const REFUND_STATUSES = ['queued', 'pending', 'processing', 'refunded', 'failed', 'canceled'] as const;
/** A refund counts as soon as Mollie has accepted it, so that its credit cannot be used a second time. */
const COUNTED: readonly ReversalStatus[] = [
  'queued',
  'pending',
  'processing',
  'refunded',
  'charged-back',
  'undated',
];
/** A bank can still send a refund back, and a dispute can last over a year. */
const FOLLOWED_FOR: Partial<Record<ReversalStatus, number>> = {
  refunded: 30 * DAY,
  'charged-back': 540 * DAY,
};
const UNDER_WAY: readonly ReversalStatus[] = ['starting', 'queued', 'pending', 'processing', 'undated'];

/** Mollie's whole list of a payment's refunds or chargebacks, where it was read. */
export type RemoteReversals = Partial<Record<ReversalKind, MollieReversal[]>>;

/** A reversal as it should be recorded: a new one, or with an `id`, the new state of a known one. */
export type Reversal = Omit<NewReversal, 'paymentId'> & { endedAt?: Date | null | undefined };

export function isCounted({ status }: Pick<Reversal, 'status'>): boolean {
  return COUNTED.includes(status);
}

export function sumReversed(reversals: readonly Reversal[], kind: ReversalKind): number {
  return reversals.reduce(
    (sum, each) => (each.kind === kind && isCounted(each) ? sum + each.amount : sum),
    0,
  );
}

function statusOf(kind: ReversalKind, remote: MollieReversal): ReversalStatus {
  if (kind === 'chargeback') return remote.reversedAt ? 'reversed' : 'charged-back';
  return REFUND_STATUSES.find((each) => each === remote.status) ?? 'pending';
}

export function asMollieHasIt(kind: ReversalKind, remote: MollieReversal, ours?: ReversalRow): Reversal {
  return {
    ...ours,
    kind,
    providerId: remote.id,
    status: statusOf(kind, remote),
    amount: Math.abs(toMinor(remote.amount.value, remote.amount.currency)),
    reason: ours?.reason ?? remote.reason?.code ?? null,
    createdAt: ours?.createdAt ?? remote.createdAt,
    endedAt: remote.reversedAt,
  };
}

/** What becomes of one that Mollie's list lacks. A refund that has been paid out is never erased that way. */
function statusIfUnlisted({ status, createdAt, leasedUntil }: ReversalRow, now: Date): ReversalStatus {
  if (status === 'undated') return 'replaced';
  if (status === 'queued' || status === 'pending') return 'canceled';
  const isGivenUp =
    after(createdAt, ATTEMPT_LIFE_MS) <= now && (!leasedUntil || after(leasedUntil, MINUTE) <= now);
  return status === 'starting' && isGivenUp ? 'abandoned' : status;
}

/** The reversals that must be added or changed to match Mollie's, each told by its own id and state. */
export function reversalDifferences(
  ours: readonly ReversalRow[],
  remote: RemoteReversals,
  now: Date,
): Reversal[] {
  return (['refund', 'chargeback'] as const).flatMap((kind) => {
    const listed = remote[kind];
    if (!listed) return [];
    const unlisted = new Set(ours.filter((each) => each.kind === kind));
    const changed = listed.flatMap((theirs) => {
      const own = [...unlisted].find(({ providerId, attemptKey }) =>
        providerId
          ? providerId === theirs.id
          : attemptKey !== null && attemptKey === theirs.metadata?.attempt,
      );
      if (own) unlisted.delete(own);
      return own?.status === statusOf(kind, theirs) ? [] : asMollieHasIt(kind, theirs, own);
    });
    const gone = [...unlisted].flatMap((own) => {
      const status = statusIfUnlisted(own, now);
      return status === own.status ? [] : { ...own, status };
    });
    return [...gone, ...changed];
  });
}

/** A payment's reversals, once the changes are made. */
export function withChanges(ours: readonly ReversalRow[], changes: readonly Reversal[]): Reversal[] {
  return [...ours.filter(({ id }) => !changes.some((change) => change.id === id)), ...changes];
}

/** When the sweep should next ask about a paid payment: for as long as one of its reversals can change. */
export function nextReversalCheckOf(reversals: readonly Reversal[], now: Date): Date | null {
  const waits = reversals.flatMap(({ status, createdAt }) => {
    const age = now.getTime() - createdAt.getTime();
    const isUnderWay = UNDER_WAY.includes(status);
    if (!isUnderWay && age >= (FOLLOWED_FOR[status] ?? -Infinity)) return [];
    return Math.min(Math.max(age / 4, MINUTE / 2), isUnderWay ? HOUR : DAY);
  });
  return waits.length > 0 ? after(now, Math.min(...waits)) : null;
}

/** Our payments for which one of these is unknown to us, or is in another state. */
export async function paymentsBehind(
  db: Db,
  kind: ReversalKind,
  listed: readonly MollieReversal[],
): Promise<PaymentRow[]> {
  const known = await selectReversalsByProviderId(
    db,
    listed.map(({ id }) => id),
  );
  const statuses = new Map(known.map(({ providerId, status }) => [providerId, status]));
  const news = listed.filter((each) => statuses.get(each.id) !== statusOf(kind, each));
  return selectPaymentsBy(db, 'providerPaymentId', [...new Set(news.map(({ paymentId }) => paymentId))]);
}
