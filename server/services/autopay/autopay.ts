import type { Autopay, Collection } from '../../../src/shared/contract/autopay';
import type { Language } from '../../../src/shared/contract/common';
import { isWaiting } from '../../../src/utils/autopay/collections';
import { parseMinor, toDecimal } from '../../../src/utils/money';
import {
  cancelWaitingCollections,
  findCollection,
  selectShownCollections,
  updateCollection,
  type CollectionRow,
} from '../../storage/autopay/collections.queries';
import {
  findAutopay,
  saveAutopay,
  selectValidMandates,
  selectWantedMandates,
  withdrawMandates,
  type MandateRow,
} from '../../storage/autopay/mandates.queries';
import { SECOND } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import { AUTOPAY_TEXTS } from '../../utils/texts/autopay.texts';
import { loadBooks, withLockedLedger, type Books } from '../ledger/ledger';
import { todayOf } from '../ledger/today';
import { isMollieBusy, requireMollie } from '../payments/mollie';
import type { Context } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';
import { followMandate } from './mandates';
import { announceEnd } from './outcomes';
import { announce, replan } from './planning';
import { beginSetUp, methodKindsOf, termsOf, type SetUpOrder } from './set-up';

const PAST_SHOWN = 12;
const LOOKUPS: Throttle = { name: 'mandate-lookup', limit: 5, windowMs: 10 * SECOND };

/** One that waits is shown as the bill stands now, although the job may not have caught up yet. */
function toCollection(row: CollectionRow, { standings }: Books): Collection[] {
  const { id, billId, period, state, currency, collectOn, isRetry } = row;
  const owed = standings.get(billId)?.parts.find(({ dueDate }) => dueDate === row.dueDate)?.amount ?? 0;
  const amount = isWaiting(row) ? Math.min(row.amount, owed) : row.amount;
  if (state === 'cancelled' || amount === 0) return [];
  return [
    {
      ...{ id: String(id), billId: String(billId), period, state, currency, collectOn, isRetry },
      amount: toDecimal(amount, currency),
      holdReason: state === 'held' ? (row.holdReason ?? undefined) : undefined,
      failure: row.failure ?? undefined,
    },
  ];
}

function toMandate(row: MandateRow): Autopay['mandate'] {
  return {
    reference: row.reference ?? '',
    method: row.method ?? '',
    lastDigits: row.lastDigits ?? undefined,
    expiresOn: row.expiresOn ?? undefined,
    acceptedAt: row.acceptedAt.toISOString(),
    acceptedTerms: row.acceptedTerms,
  };
}

export async function readAutopay(context: Context, accountId: number, language: Language): Promise<Autopay> {
  const { currency, autopay: policy } = context.operator;
  const [row, mandates, collections, books] = await Promise.all([
    findAutopay(context.db, accountId),
    selectWantedMandates(context.db, accountId),
    selectShownCollections(context.db, accountId, PAST_SHOWN),
    loadBooks(context, { accountId }),
  ]);
  const valid = mandates.find(({ state }) => state === 'valid');
  const begun = mandates.find(({ state }) => state === 'unfinished' || state === 'confirming');
  const state = valid ? 'on' : begun ? 'pending' : row?.failure ? 'failed' : 'off';
  return {
    state,
    checkoutUrl: begun?.checkoutUrl ?? undefined,
    setUp: begun && (begun.state === 'unfinished' ? 'unfinished' : 'confirming'),
    failure: state === 'failed' ? (row?.failure ?? undefined) : undefined,
    limit: row?.amountLimit ? toDecimal(row.amountLimit, currency) : undefined,
    currency,
    noticeDays: policy.noticeDays,
    terms: termsOf(context, language),
    methodKinds: methodKindsOf(context),
    mandate: valid && toMandate(valid),
    collections: collections.flatMap((each) => toCollection(each, books)),
  };
}

/** Covers for a late or lost webhook, within a budget. */
async function checkOnSetUp(context: Context, accountId: number): Promise<void> {
  const begun = (await selectWantedMandates(context.db, accountId)).find(({ state }) => state !== 'valid');
  if (!begun || isMollieBusy(context)) return;
  try {
    await spend(context, LOOKUPS, accountId);
  } catch (error) {
    if (error instanceof Refusal) return;
    throw error;
  }
  await followMandate(context, begun);
}

export async function pollAutopay(context: Context, accountId: number, language: Language): Promise<Autopay> {
  await checkOnSetUp(context, accountId);
  return readAutopay(context, accountId, language);
}

async function setLimit(context: Context, accountId: number, limit: string | null): Promise<void> {
  const amountLimit = limit === null ? null : (parseMinor(limit, context.operator.currency) ?? 0);
  if (amountLimit !== null && amountLimit <= 0)
    throw new Refusal('invalid', 'bad-limit', AUTOPAY_TEXTS.badLimit, { field: 'limit' });
  await withLockedLedger(context, accountId, async (trx) => {
    await saveAutopay(trx, accountId, { amountLimit });
    await replan(context, trx, accountId);
  });
}

export async function changeAutopay(context: Context, order: SetUpOrder): Promise<Autopay> {
  const { accountId, limit, newMethod, language } = order;
  requireMollie(context);
  if (limit !== undefined) await setLimit(context, accountId, limit);
  await checkOnSetUp(context, accountId);
  const { state, setUp } = await readAutopay(context, accountId, language);
  if (!setUp && (state !== 'on' || newMethod)) await beginSetUp(context, order);
  return readAutopay(context, accountId, language);
}

/** It is off once this commits, whether or not Mollie can be reached to revoke the mandate. */
export async function turnAutopayOff(
  context: Context,
  accountId: number,
  language: Language,
): Promise<Autopay> {
  const withdrawn = await withLockedLedger(context, accountId, async (trx) => {
    const mandates = await withdrawMandates(trx, accountId, 'all', context.now());
    await cancelWaitingCollections(trx, accountId);
    if (await findAutopay(trx, accountId)) await saveAutopay(trx, accountId, { failure: null });
    if (mandates.some(({ state }) => state === 'valid')) await announceEnd(context, trx, accountId);
    return mandates;
  });
  for (const mandate of withdrawn) await followMandate(context, mandate);
  return readAutopay(context, accountId, language);
}

/** Approving covers the amount that was named, and no more. Either answer can be repeated. */
export function answerCollection(
  context: Context,
  accountId: number,
  id: number,
  answer: 'approve' | 'skip',
): Promise<void> {
  return withLockedLedger(context, accountId, async (trx) => {
    const collection = found(await findCollection(trx, accountId, id));
    const { state, approvedAt, collectOn } = collection;
    if (
      answer === 'skip'
        ? state === 'skipped'
        : state === 'announced' || (approvedAt && !isWaiting(collection))
    )
      return;
    const [mandate] = await selectValidMandates(trx, [accountId]);
    if (!isWaiting(collection) || !mandate) throw new Refusal('conflict', 'too-late', AUTOPAY_TEXTS.tooLate);
    if (answer === 'skip') await updateCollection(trx, id, { state: 'skipped' });
    else {
      const today = todayOf(context);
      const approved = await updateCollection(trx, id, {
        ...{ state: 'announced', holdReason: null, approvedAt: context.now() },
        collectOn: collectOn > today ? collectOn : today,
      });
      await announce(context, trx, approved, mandate);
    }
    await replan(context, trx, accountId);
  });
}
