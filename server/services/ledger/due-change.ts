import { isPayable } from '../../../src/utils/ledger/balance';
import { toDecimal } from '../../../src/utils/money';
import type { Db } from '../../storage/database';
import type { Sql } from '../../storage/imports/sql';
import { accountsIn } from '../../storage/ledger/ledger.queries';
import { counted } from '../../utils/wording';
import type { Context } from '../plumbing/context';
import { readBooksOf } from './ledger';
import { todayOf } from './today';

const ACCOUNTS_AT_ONCE = 2000;

export interface DueMeasure {
  /** By currency. */
  due: Map<string, number>;
  /** The open checkouts whose amount is what is owed. */
  payable: Set<number>;
}

/** What the accounts in a relation's column `account_id` owe together. A dry run takes it before and after. */
export async function measureDue(context: Context, trx: Db, accounts: Sql): Promise<DueMeasure> {
  const measure: DueMeasure = { due: new Map(), payable: new Set() };
  for await (const ids of accountsIn(trx, accounts, ACCOUNTS_AT_ONCE)) {
    const requests = ids.map((accountId) => ({ accountId }));
    for (const { balances, bills } of await readBooksOf(trx, requests, todayOf(context))) {
      for (const { currency, due } of balances)
        measure.due.set(currency, (measure.due.get(currency) ?? 0) + due);
      for (const { checkout } of bills) {
        if (checkout && isPayable(balances, checkout.paymentId)) measure.payable.add(checkout.paymentId);
      }
    }
  }
  return measure;
}

export function dueNotices(before: DueMeasure, after: DueMeasure): string[] {
  const changes = [...new Set([...before.due.keys(), ...after.due.keys()])].sort().flatMap((currency) => {
    const [was = 0, is = 0] = [before.due.get(currency), after.due.get(currency)];
    const money = (minor: number): string => `${currency} ${toDecimal(minor, currency)}`;
    if (was === is) return [];
    return `The total due ${is > was ? 'rises' : 'falls'} by ${money(Math.abs(is - was))}: these customers owe ${money(is)} in place of ${money(was)}.`;
  });
  const touched = [...before.payable].filter((id) => !after.payable.has(id)).length;
  return [
    ...(changes.length > 0 ? changes : ['The total due does not change.']),
    ...(touched > 0
      ? [
          `${counted(touched, ['open checkout is', 'open checkouts are'])} then for an amount that is no longer owed.`,
        ]
      : []),
  ];
}
