import { isDeepStrictEqual } from 'node:util';
import type { Change } from '../../../src/utils/bill-changes';
import { leftToPay } from '../../../src/utils/ledger/parts';
import { isHigherThanUsual } from '../../../src/utils/usual-bill';
import { billStands, selectCharges, type Charges } from '../../storage/bills/bill-news.queries';
import { findBill } from '../../storage/bills/bills.queries';
import type { Db } from '../../storage/database';
import type { Stored } from '../../storage/notifications/writing.queries';
import { BILL_TEXTS } from '../../utils/texts/bill.texts';
import { readBooksOf, type Books } from '../ledger/ledger';
import { todayOf } from '../ledger/today';
import type { NotificationKind } from '../notifications/kind';
import type { Context } from '../plumbing/context';
import { explainBill } from './comparison';

interface ReadyBill {
  billId: number;
  period: string;
  /** These three are filled in when the import's hold ends. */
  charge?: number;
  currency?: string;
  reason?: Change | undefined;
}

/** The largest rise since the bill before, if this one is higher than usual. */
async function mainReasonOf(db: Db, { id, charge, earlier, currency }: Charges): Promise<Change | undefined> {
  const bill = isHigherThanUsual(charge, earlier, currency) && (await findBill(db, id));
  return bill
    ? (await explainBill(db, bill)).changes.find(({ amount, carried }) => amount > 0 && !carried)
    : undefined;
}

export const billReady: NotificationKind<ReadyBill> = {
  name: 'bill-ready',
  subject: 'bills',
  audience: 'billing',
  title: () => BILL_TEXTS.readyTitle,
  body({ period, charge = 0, currency = '', reason }, formats) {
    const [month, amount] = [formats.month(period), formats.money(charge, currency)];
    if (!reason) return BILL_TEXTS.ready(month, amount);
    const words = BILL_TEXTS[reason.after === 0 ? 'reasonEnded' : 'reasonAdded'];
    return BILL_TEXTS.readyAndHigher(
      month,
      amount,
      words(reason.description, formats.money(reason.amount, currency)),
    );
  },
  path: ({ billId }) => `/account/bills/${billId}`,
  stillTrue: () => billStands,
  async restate(_context, db, notifications) {
    const found = await selectCharges(
      db,
      notifications.map(({ data }) => data.billId),
    );
    const charges = new Map(found.map((each) => [each.id, each]));
    const restated: Stored<ReadyBill>[] = [];
    for (const stored of notifications) {
      const bill = charges.get(stored.data.billId);
      if (!bill || bill.charge <= 0) continue;
      const { charge, currency } = bill;
      const isSame = stored.data.charge === charge && stored.data.currency === currency;
      restated.push(
        isSame
          ? stored
          : { ...stored, data: { ...stored.data, charge, currency, reason: await mainReasonOf(db, bill) } },
      );
    }
    return restated;
  },
};

/** All of an account's bills of one due date and currency, so that several make one reminder. */
export interface Reminder {
  dueDate: string;
  currency: string;
  owed: number;
  billIds: number[];
}

/** What is being confirmed, or waits for its collection, is not chased. */
export function remindersOf({ balances }: Books, dueDate: string): Reminder[] {
  return balances.flatMap(({ currency, bills }) => {
    const open = bills.flatMap(({ bill, parts }) => {
      const part = parts.find((each) => each.dueDate === dueDate);
      const owed = part && !bill.checkout?.isPending ? leftToPay(bill, part) : 0;
      return owed > 0 ? { bill, owed } : [];
    });
    const owed = open.reduce((sum, each) => sum + each.owed, 0);
    return owed > 0 ? { dueDate, currency, owed, billIds: open.map(({ bill }) => bill.id) } : [];
  });
}

async function restateReminders(
  context: Context,
  db: Db,
  notifications: Stored<Reminder>[],
): Promise<Stored<Reminder>[]> {
  const books = await readBooksOf(
    db,
    notifications.map(({ accountId }) => ({ accountId: accountId ?? 0 })),
    todayOf(context),
  );
  return notifications.flatMap((stored, index) => {
    const own = books[index] ? remindersOf(books[index], stored.data.dueDate) : [];
    const data = own.find(({ currency }) => currency === stored.data.currency);
    return !data ? [] : isDeepStrictEqual(data, stored.data) ? stored : { ...stored, data };
  });
}

const reminder = {
  subject: 'bills',
  audience: 'billing',
  path: ({ billIds }: Reminder): string =>
    billIds.length === 1 ? `/account/bills/${billIds[0]}` : '/account',
  restate: restateReminders,
} as const;

export const billDue: NotificationKind<Reminder> = {
  ...reminder,
  name: 'bill-due',
  title: () => BILL_TEXTS.dueTitle,
  body: ({ owed, currency, dueDate }, formats) =>
    BILL_TEXTS.due(formats.money(owed, currency), formats.day(dueDate)),
};

export const billOverdue: NotificationKind<Reminder> = {
  ...reminder,
  name: 'bill-overdue',
  title: () => BILL_TEXTS.overdueTitle,
  body: ({ owed, currency, dueDate }, formats) =>
    BILL_TEXTS.overdue(formats.money(owed, currency), formats.day(dueDate)),
};

export const billsNotifications: NotificationKind[] = [billReady, billDue, billOverdue];
