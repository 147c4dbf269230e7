import { z } from 'zod';
import type { BalanceChange, BillReview, Doubt, ScanQuery } from '../../../src/shared/contract/balance';
import type { List } from '../../../src/shared/contract/common';
import { fits, type Balance, type Standing } from '../../../src/utils/ledger/balance';
import { totalOf, type LedgerBill } from '../../../src/utils/ledger/ledger';
import { toDecimal } from '../../../src/utils/money';
import { findBill, selectDismissals, updateDismissal } from '../../storage/bills/bills.queries';
import { selectIntricateAccounts } from '../../storage/ledger/ledger.queries';
import { readCursor, writeCursor } from '../../utils/paging';
import { found } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import { readBooks, readBooksOf, type Books } from './ledger';
import { todayOf } from './today';

const ACCOUNTS_AT_ONCE = 200;
const BATCHES_PER_PAGE = 25;
const ENOUGH_FOR_A_PAGE = 50;

const DOUBTS: Record<Doubt, string> = {
  'unclear-payment':
    'The export may or may not include a payment that we know. The lower amount is asked for.',
  'repeated-payment': 'paidElsewhere rose by exactly a payment made in the app, so it makes no credit.',
  'paid-after-return':
    'A payment came back, and a later export still shows the bill as paid. It is not asked for.',
  'credit-applied':
    "The export's figure may hold the customer's credit, which is therefore not counted again.",
  'carried-balance':
    'The carried balance does not fit the earlier bills and their payments. The lower amount is asked for.',
};

/** Works through the accounts that can have something to list. A page may be empty and still have a `next`. */
async function scan<Item>(
  context: Context,
  { cursor }: ScanQuery,
  reach: 'all' | undefined,
  itemsOf: (accounts: (Books & { username: string })[]) => Item[] | Promise<Item[]>,
): Promise<List<Item>> {
  let afterId = readCursor(cursor, z.int()) ?? 0;
  const items: Item[] = [];
  for (let batch = 0; batch < BATCHES_PER_PAGE && items.length < ENOUGH_FOR_A_PAGE; batch++) {
    const accounts = await selectIntricateAccounts(context.db, afterId, ACCOUNTS_AT_ONCE);
    const books = await readBooksOf(
      context.db,
      accounts.map(({ id }) => ({ accountId: id })),
      todayOf(context),
      reach,
    );
    items.push(
      ...(await itemsOf(books.map((each, at) => ({ ...each, username: accounts[at]?.username ?? '' })))),
    );
    const last = accounts[ACCOUNTS_AT_ONCE - 1];
    if (!last) return { items };
    afterId = last.id;
  }
  return { items, next: writeCursor(afterId) };
}

function findingOn(standing: Standing, balance: Balance): Pick<BillReview, 'reason' | 'detail'> | undefined {
  const { bill, doubt, owed, paidInApp } = standing;
  const money = (minor: number): string => `${bill.currency} ${toDecimal(minor, bill.currency)}`;
  if (doubt) return { reason: doubt, detail: DOUBTS[doubt] };
  if (standing.balance < 0 && paidInApp > 0 && balance.credit > 0) {
    const detail = `Overpaid by ${money(-standing.balance)}, with ${money(paidInApp)} paid in the app. The account has ${money(balance.credit)} of credit.`;
    return { reason: 'overpaid', detail };
  }
  if (!bill.checkout || bill.checkout.isDebit || fits(standing, bill.checkout.amount)) return undefined;
  return {
    reason: 'outdated-checkout',
    detail: `A checkout for ${money(bill.checkout.amount)} is open, but ${money(owed)} is owed.`,
  };
}

function reviewsOf({ balances }: Books, username: string): BillReview[] {
  return balances.flatMap((balance) =>
    balance.bills.flatMap((standing) => {
      const finding = findingOn(standing, balance);
      const { id, number, total, currency } = standing.bill;
      const amounts = { amount: toDecimal(total, currency), owed: toDecimal(standing.owed, currency) };
      return finding ? { billId: String(id), bill: number, username, currency, ...amounts, ...finding } : [];
    }),
  );
}

const markOf = ({ reason, amount, owed }: BillReview): string => `${reason} ${amount} ${owed}`;

/** Bills whose amount due rests on a doubt, that are overpaid, or whose open checkout no longer fits. */
export function listBillReviews(context: Context, query: ScanQuery): Promise<List<BillReview>> {
  return scan(context, query, undefined, async (accounts) => {
    const reviews = accounts.flatMap((books) => reviewsOf(books, books.username));
    const dismissed = await selectDismissals(
      context.db,
      reviews.map(({ billId }) => Number(billId)),
    );
    return reviews.filter((review) => dismissed.get(Number(review.billId)) !== markOf(review));
  });
}

/** Takes a bill off the list until its finding or its amounts change. What is owed stays as it is. */
export async function dismissBillReview(context: Context, billId: number): Promise<void> {
  const { accountId } = found(await findBill(context.db, billId));
  const reviews = reviewsOf(await readBooks(context, context.db, accountId), '');
  await updateDismissal(
    context.db,
    billId,
    markOf(found(reviews.find((each) => each.billId === String(billId)))),
  );
}

function owedByOldRule({ total, paidElsewhere, entries }: LedgerBill): number {
  return Math.max(
    0,
    total - paidElsewhere - Math.max(0, totalOf(entries, 'payment', 'refund', 'chargeback')),
  );
}

/** The accounts that are asked for another amount than 1.0.0 would ask for, or have credit that it did not show. */
export function listBalanceChanges(context: Context, query: ScanQuery): Promise<List<BalanceChange>> {
  return scan(context, query, 'all', (accounts) =>
    accounts.flatMap(({ username, balances }) =>
      balances.flatMap(({ currency, due, credit, bills }) => {
        const before = bills.reduce((sum, { bill }) => sum + owedByOldRule(bill), 0);
        const money = (minor: number): string => toDecimal(minor, currency);
        if (before === due && credit === 0) return [];
        return { username, currency, before: money(before), due: money(due), credit: money(credit) };
      }),
    ),
  );
}
