import { randomUUID } from 'node:crypto';
import { isWaiting, planCollections, type Step } from '../../../src/utils/autopay/collections';
import { groupBy } from '../../../src/utils/group-by';
import {
  insertCollection,
  selectAccountsToPlan,
  selectCollections,
  selectOpenQuestions,
  updateCollection,
  type CollectionRow,
} from '../../storage/autopay/collections.queries';
import { selectValidMandates, type ValidMandate } from '../../storage/autopay/mandates.queries';
import { selectCharges } from '../../storage/bills/bill-news.queries';
import { findBill } from '../../storage/bills/bills.queries';
import type { Db } from '../../storage/database';
import { explainBill } from '../bills/comparison';
import { readBooksOf, withLockedLedger, type Books } from '../ledger/ledger';
import { todayOf } from '../ledger/today';
import { notify } from '../notifications/notify';
import type { Context } from '../plumbing/context';
import { autopayHeld, autopayNotice } from './autopay.notifications';

const ACCOUNTS_AT_ONCE = 200;

export interface Plan {
  mandate: ValidMandate;
  books: Books;
  steps: Step<CollectionRow>[];
}

/** For those of the accounts whose mandate may be charged. Only bills in the operator's currency are collected. */
async function readPlans(context: Context, db: Db, accountIds: readonly number[]): Promise<Plan[]> {
  const { currency, features, autopay } = context.operator;
  const valid = features.autopay ? await selectValidMandates(db, accountIds) : [];
  const mandates = valid.filter(({ isBacked }) => isBacked);
  if (mandates.length === 0) return [];
  const today = todayOf(context);
  const allBooks = await readBooksOf(
    db,
    mandates.map(({ accountId }) => ({ accountId })),
    today,
  );
  const openBillsOf = ({ balances }: Books): Books['balances'][number]['bills'] =>
    balances.find((each) => each.currency === currency)?.bills.filter(({ owed }) => owed > 0) ?? [];
  const billIds = allBooks.flatMap(openBillsOf).map(({ bill }) => bill.id);
  const collections = groupBy(await selectCollections(db, accountIds, billIds), ({ accountId }) => accountId);
  const earlier = new Map((await selectCharges(db, billIds)).map((each) => [each.id, each.earlier]));
  const questions = await selectOpenQuestions(db, accountIds);

  return mandates.flatMap((mandate, index) => {
    const books = allBooks[index];
    if (!books) return [];
    const terms = { today, noticeDays: autopay.noticeDays, limit: mandate.amountLimit };
    const own = collections.get(mandate.accountId) ?? [];
    const open = openBillsOf(books);
    const settled = own.filter(
      (each) => isWaiting(each) && !open.some(({ bill }) => bill.id === each.billId),
    );
    const steps = open.flatMap((standing) => {
      const { id, number } = standing.bill;
      const facts = { earlier: earlier.get(id) ?? [], questionedAt: questions.get(number) };
      return planCollections(
        standing,
        own.filter(({ billId }) => billId === id),
        facts,
        terms,
      );
    });
    const cancellations = settled.map((collection) => ({ action: 'cancel' as const, collection }));
    return { mandate, books, steps: [...cancellations, ...steps] };
  });
}

/** Gives the notice of a collection, or asks for its approval. Either names its amount, date and mandate. */
export async function announce(
  context: Context,
  trx: Db,
  { id, accountId, billId, period, amount, currency, collectOn, isRetry, state, holdReason }: CollectionRow,
  { reference, amountLimit: limit }: ValidMandate,
): Promise<void> {
  const cause = { to: { accountId }, key: randomUUID() };
  const data = { collectionId: id, billId, period, amount, currency, collectOn, reference, isRetry };
  if (state !== 'held' || !holdReason) return notify(context, trx, autopayNotice, { ...cause, data });
  const bill = holdReason === 'questioned' ? undefined : await findBill(trx, billId);
  const changes = bill ? (await explainBill(trx, bill)).changes : [];
  const largest = changes.find((change) => change.amount > 0 && !change.carried);
  const rise = largest && { description: largest.description, amount: largest.amount };
  await notify(context, trx, autopayHeld, { ...cause, data: { ...data, reason: holdReason, limit, rise } });
}

function write(trx: Db, { books }: Plan, step: Step<CollectionRow>): Promise<CollectionRow> | undefined {
  switch (step.action) {
    case 'add': {
      const bill = books.standings.get(step.planned.billId)?.bill;
      const state = step.planned.holdReason ? 'held' : 'announced';
      const row = { ...step.planned, state, accountId: books.accountId, attemptKey: randomUUID() } as const;
      return bill && insertCollection(trx, { ...row, period: bill.period, currency: bill.currency });
    }
    case 'cancel':
      return updateCollection(trx, step.collection.id, { state: 'cancelled' });
    case 'hold': {
      const { holdReason, amount } = step;
      return updateCollection(trx, step.collection.id, { state: 'held', holdReason, amount });
    }
    case 'release': {
      const { collectOn, amount } = step;
      return updateCollection(trx, step.collection.id, {
        state: 'announced',
        holdReason: null,
        collectOn,
        amount,
      });
    }
    case 'collect':
      return undefined;
  }
}

/** Announces, holds and cancels as the account now stands, and gives the plan. The ledger must be locked. */
export async function replan(context: Context, trx: Db, accountId: number): Promise<Plan | undefined> {
  const [plan] = await readPlans(context, trx, [accountId]);
  if (!plan) return undefined;
  for (const step of plan.steps) {
    const written = await write(trx, plan, step);
    if (written && isWaiting(written)) await announce(context, trx, written, plan.mandate);
  }
  return plan;
}

/** Reads accounts in bulk, and locks only those in which something must change. */
export async function planAll(context: Context): Promise<void> {
  for (let afterId: number | undefined = 0; afterId !== undefined;) {
    const ids: number[] = await selectAccountsToPlan(context.db, afterId, ACCOUNTS_AT_ONCE);
    for (const { books, steps } of await readPlans(context, context.db, ids)) {
      if (steps.every(({ action }) => action === 'collect')) continue;
      await withLockedLedger(context, books.accountId, (trx) => replan(context, trx, books.accountId));
    }
    afterId = ids[ACCOUNTS_AT_ONCE - 1];
  }
}
