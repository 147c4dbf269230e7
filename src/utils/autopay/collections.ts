import type { CollectionState, DebitFailure, HoldReason } from '../../shared/contract/autopay';
import { addDays } from '../dates';
import type { Standing } from '../ledger/balance';
import { chargeOf, sumBy, totalOf, type Part } from '../ledger/ledger';
import { isFarAboveUsual } from '../usual-bill';

/** A later instalment is announced this much before its notice must be out, in case the server is down. */
const SPARE_DAYS = 3;

export interface KnownCollection {
  billId: number;
  agreementId: number | null;
  /** Of the bill or the instalment. */
  dueDate: string;
  collectOn: string;
  amount: number;
  state: CollectionState | 'cancelled';
  isRetry: boolean;
  failure: DebitFailure | null;
  holdReason: HoldReason | null;
  approvedAt: Date | null;
}

export interface Terms {
  today: string;
  noticeDays: number;
  limit: number | null;
}

export interface BillFacts {
  /** The charges of the bills before it. */
  earlier: readonly number[];
  /** When a line was last questioned, if that is still open. */
  questionedAt?: Date | undefined;
}

export type Planned = Pick<
  KnownCollection,
  'billId' | 'agreementId' | 'dueDate' | 'collectOn' | 'amount' | 'isRetry' | 'holdReason'
>;

export type Step<Known> =
  | { action: 'add'; planned: Planned }
  | { action: 'cancel'; collection: Known }
  | { action: 'hold'; collection: Known; holdReason: HoldReason; amount: number }
  | { action: 'release'; collection: Known; collectOn: string; amount: number }
  | { action: 'collect'; collection: Known; amount: number };

export function isWaiting({ state }: Pick<KnownCollection, 'state'>): boolean {
  return state === 'held' || state === 'announced';
}

/** The due date, unless the notice needs longer. */
function collectionDay(dueDate: string, { today, noticeDays }: Terms): string {
  const earliest = addDays(today, noticeDays);
  return dueDate > earliest ? dueDate : earliest;
}

/** `amount` includes what was already collected for the same date, so that a raised bill cannot slip by in two. */
function holdReasonOf(
  { bill }: Standing,
  amount: number,
  { earlier, questionedAt }: BillFacts,
  { limit }: Terms,
  approvedAt: Date | null,
): HoldReason | null {
  if (questionedAt && (!approvedAt || questionedAt > approvedAt)) return 'questioned';
  if (approvedAt) return null;
  if (limit !== null && amount > limit) return 'over-limit';
  // Whoever agreed on more time has seen the amount.
  return !bill.agreement && isFarAboveUsual(chargeOf(bill), earlier, bill.currency) ? 'unusual' : null;
}

/** Money that went back is asked for by hand, except once after a lack of funds. */
function isLeftToCustomer({ bill }: Standing, history: readonly KnownCollection[]): boolean {
  const failed = history.filter(({ state }) => state === 'failed');
  if (bill.collected || failed.some(({ failure, isRetry }) => isRetry || failure !== 'no-funds')) return true;
  return !bill.agreement && failed.length === 0 && totalOf(bill.entries, 'chargeback', 'return') < 0;
}

/**
 * What to do about one bill today, given all its collections so far. Every announcement, hold and
 * debit is decided here, and a debit only under the account's lock, just before it is made.
 */
export function planCollections<Known extends KnownCollection>(
  standing: Standing,
  all: readonly Known[],
  facts: BillFacts,
  terms: Terms,
): Step<Known>[] {
  const { bill, parts } = standing;
  const agreementId = bill.agreement?.id ?? null;
  // An agreement is a fresh start.
  const history = all.filter(
    (each) => each.state !== 'cancelled' && (!agreementId || each.agreementId === agreementId),
  );
  const unmatched = new Set(all.filter(isWaiting));
  const steps: Step<Known>[] = [];
  let isRetryOwed =
    history.filter(({ state }) => state === 'failed').length >
    history.filter(({ isRetry }) => isRetry).length;

  /** False if autopay will not take this part. Money pays the earliest part first, so later ones wait too. */
  function plan({ dueDate, amount: owed }: Part, isFirst: boolean): boolean {
    const own = history.filter((each) => !agreementId || each.dueDate === dueDate);
    const collected = own.filter(({ state }) => state === 'collected');
    if (own.some(({ state }) => state === 'skipped' || state === 'on-its-way')) return false;
    const collection = own.find(
      (each) => isWaiting(each) && each.dueDate === dueDate && each.agreementId === agreementId,
    );
    const before = sumBy(collected, ({ amount }) => amount);
    const collectOn = collectionDay(dueDate, terms);

    if (!collection) {
      if (agreementId && collected.length > 0 && !isRetryOwed) return false;
      if (!isFirst && dueDate > addDays(terms.today, terms.noticeDays + SPARE_DAYS)) return false;
      const holdReason = holdReasonOf(standing, owed + before, facts, terms, null);
      const planned = { billId: bill.id, agreementId, dueDate, collectOn, amount: owed, holdReason };
      const isRetry = isRetryOwed || own.some((each) => isWaiting(each) && each.isRetry);
      steps.push({ action: 'add', planned: { ...planned, isRetry } });
      isRetryOwed = false;
      return !holdReason;
    }

    unmatched.delete(collection);
    const amount = Math.min(owed, collection.amount);
    const holdReason = holdReasonOf(standing, amount + before, facts, terms, collection.approvedAt);
    if (holdReason) {
      if (holdReason !== collection.holdReason)
        steps.push({ action: 'hold', collection, holdReason, amount });
    } else if (collection.state === 'held') steps.push({ action: 'release', collection, collectOn, amount });
    else if (isFirst && collection.collectOn <= terms.today && !bill.checkout)
      steps.push({ action: 'collect', collection, amount });
    return !holdReason;
  }

  if (!isLeftToCustomer(standing, history)) parts.every((part, index) => plan(part, index === 0));
  return [...[...unmatched].map((collection) => ({ action: 'cancel' as const, collection })), ...steps];
}
