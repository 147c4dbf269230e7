import { z } from 'zod';
import type { StatementRow } from '../../../src/shared/contract/balance';
import type { List, PageQuery } from '../../../src/shared/contract/common';
import { statementOf } from '../../../src/utils/ledger/statement';
import { toDecimal } from '../../../src/utils/money';
import { selectPaymentMethods } from '../../storage/ledger/ledger.queries';
import { readCursor, toPage } from '../../utils/paging';
import type { Context } from '../plumbing/context';
import { readBooks, type Books } from './ledger';
import { todayOf } from './today';

/** Newest first, each with the balance of its own currency. `books` must hold the whole history. */
export async function statementRowsOf(context: Context, books: Books): Promise<StatementRow[]> {
  const methods = await selectPaymentMethods(context.db, books.accountId);
  const rows = books.balances.flatMap((balance) => {
    const { currency } = balance;
    const loose = books.loose.filter((entry) => entry.currency === currency);
    let sum = 0;
    return statementOf(balance, loose, context.operator.timeZone, todayOf(context)).map(
      ({ id, day, kind, amount, bill, paymentId, reference }): StatementRow => ({
        id: `${currency} ${id}`,
        date: day,
        kind,
        amount: toDecimal(amount, currency),
        balance: toDecimal((sum += amount), currency),
        currency,
        bill:
          bill && bill.state !== 'draft'
            ? { id: String(bill.id), number: bill.number, period: bill.period }
            : undefined,
        paymentId: paymentId?.toString(),
        reference,
        method: methods.get(paymentId ?? reference ?? ''),
      }),
    );
  });
  return rows.sort((one, other) => one.date.localeCompare(other.date)).reverse();
}

export async function listStatement(
  context: Context,
  accountId: number,
  page: PageQuery,
): Promise<List<StatementRow>> {
  const position = readCursor(page.cursor, z.tuple([z.string(), z.string()]));
  const rows = await statementRowsOf(context, await readBooks(context, context.db, accountId, 'all'));
  // The row at the cursor may have gone since, as when an export corrects its figure.
  const last = rows.findIndex(({ id }) => id === position?.[1]);
  const rest = !position || last >= 0 ? rows.slice(last + 1) : rows.filter(({ date }) => date < position[0]);
  return toPage(
    rest,
    page.limit,
    ({ date, id }) => [date, id],
    (row) => row,
  );
}
