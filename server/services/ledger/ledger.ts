import {
  balancesOf,
  reachOf,
  type Balance,
  type Reach,
  type Standing,
} from '../../../src/utils/ledger/balance';
import type { Db } from '../../storage/database';
import {
  lockOpenBills,
  selectLedgers,
  type AccountLedger,
  type LedgerRequest,
} from '../../storage/ledger/ledger.queries';
import { batched } from '../plumbing/batching';
import { perServer, type Context } from '../plumbing/context';
import { todayOf } from './today';

/** An account's ledger with what follows from it. It may leave out bills that are settled. */
export interface Books extends AccountLedger {
  accountId: number;
  balances: Balance[];
  standings: Map<number, Standing>;
}

/** Reads as much of each account's history as its balance depends on, or all of it. */
export async function readBooksOf(
  db: Db,
  requests: readonly LedgerRequest[],
  today: string,
  reach: Reach = 'unsettled',
): Promise<Books[]> {
  const ledgers = await selectLedgers(db, requests, reach, today);
  const reaches = ledgers.map((ledger) => (reach === 'unsettled' ? reachOf(ledger) : 'unsettled'));
  for (const wider of ['booked', 'all'] as const) {
    const needy = requests.filter((_, index) => reaches[index] === wider);
    const read = needy.length > 0 ? await selectLedgers(db, needy, wider, today) : [];
    for (const [index, each] of reaches.entries()) {
      if (each === wider) ledgers.splice(index, 1, ...read.splice(0, 1));
    }
  }
  return ledgers.map((ledger, index) => {
    const balances = balancesOf(ledger, today);
    const standings = new Map(
      balances.flatMap(({ bills }) => bills.map((each) => [each.bill.id, each] as const)),
    );
    return { ...ledger, accountId: requests[index]?.accountId ?? 0, balances, standings };
  });
}

/** For use in a transaction, or to read a whole history. Whatever asks a customer for money starts here. */
export async function readBooks(context: Context, db: Db, accountId: number, reach?: Reach): Promise<Books> {
  const [books] = await readBooksOf(db, [{ accountId }], todayOf(context), reach);
  if (!books) throw new Error(`No ledger came back for account ${accountId}`);
  return books;
}

/** Runs `work` in a transaction in which nothing else can change the account's open bills or payments. */
export function withLockedLedger<T>(
  context: Context,
  accountId: number,
  work: (trx: Db) => Promise<T>,
): Promise<T> {
  return context.db.transaction().execute(async (trx) => {
    await lockOpenBills(trx, accountId, todayOf(context));
    return work(trx);
  });
}

const loaderOf = perServer((context) =>
  batched(100, (db, requests: readonly LedgerRequest[]) => readBooksOf(db, requests, todayOf(context))),
);

/** As `readBooks`, in one statement with other requests that arrive at the same time. */
export function loadBooks(context: Context, request: LedgerRequest): Promise<Books> {
  return loaderOf(context)(context, request);
}
