import type { Balance, Balances, CheckoutState } from '../../../src/shared/contract/balance';
import type { Balance as Sums, Standing } from '../../../src/utils/ledger/balance';
import { nextInstalmentOf } from '../../../src/utils/instalments';
import { groupBy } from '../../../src/utils/group-by';
import { toDecimal } from '../../../src/utils/money';
import type { Context } from '../plumbing/context';
import { loadBooks } from './ledger';

export function checkoutStateOf({ isPending }: { isPending: boolean }): CheckoutState {
  return isPending ? 'confirming' : 'unfinished';
}

/** None for a debit that is on its way. */
function collectionDayOf({ bill, collecting, awaitsCollection }: Standing): string[] {
  if (awaitsCollection) return bill.announced?.map(({ collectOn }) => collectOn) ?? [];
  return collecting > 0 && !bill.checkout?.isDebit ? [bill.dueDate] : [];
}

function toBalance({ currency, due, overdue, credit, collecting, bills }: Omit<Sums, 'goodwill'>): Balance {
  const money = (minor: number): string => toDecimal(minor, currency);
  const parts = bills.flatMap(({ bill: { id, checkout } }) =>
    checkout && !checkout.isDebit ? { ...checkout, billId: String(id) } : [],
  );
  const instalment = nextInstalmentOf(bills);
  return {
    currency,
    due: money(due),
    overdue: money(overdue),
    credit: money(credit),
    collecting: money(collecting),
    collectOn: bills.flatMap(collectionDayOf).sort()[0],
    bills: bills
      .filter(({ owed, awaitsCollection }) => owed > 0 && !awaitsCollection)
      .toSorted((one, other) => one.dueDate.localeCompare(other.dueDate))
      .map(({ bill: { id, period }, dueDate, owed }) => ({
        id: String(id),
        period,
        dueDate,
        owed: money(owed),
      })),
    autopay: bills.some(({ awaitsCollection }) => awaitsCollection) ? true : undefined,
    instalment: instalment && { dueDate: instalment.dueDate, amount: money(instalment.amount) },
    checkouts: [...groupBy(parts, ({ paymentId }) => paymentId)].map(([paymentId, own]) => ({
      paymentId: String(paymentId),
      state: checkoutStateOf({ isPending: own.some(({ isPending }) => isPending) }),
      amount: money(own.reduce((sum, { amount }) => sum + amount, 0)),
      billIds: own.map(({ billId }) => billId),
    })),
  };
}

/** One item for each currency in which anything is open, or a zero in the operator's. */
export async function readBalance(context: Context, accountId: number): Promise<Balances> {
  const { currency } = context.operator;
  const { balances } = await loadBooks(context, { accountId });
  const open = balances
    .filter(
      ({ due, credit, collecting, bills }) =>
        due + credit + collecting > 0 || bills.some(({ bill }) => bill.checkout),
    )
    .sort((one, other) => Number(other.currency === currency) - Number(one.currency === currency));
  const nothing = { currency, due: 0, overdue: 0, credit: 0, collecting: 0, bills: [] };
  return { items: open.length > 0 ? open.map(toBalance) : [toBalance(nothing)] };
}
