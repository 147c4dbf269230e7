import { addDays, startOfDay } from '../../../src/utils/dates';
import { reminderCauses, selectAccountsToRemind } from '../../storage/bills/bill-news.queries';
import { inLongTransaction } from '../../storage/transactions';
import { readBooksOf } from '../ledger/ledger';
import { todayOf } from '../ledger/today';
import type { NotificationKind } from '../notifications/kind';
import { notifyAll } from '../notifications/notify';
import type { Context, Job } from '../plumbing/context';
import { billDue, billOverdue, remindersOf, type Reminder } from './bills.notifications';

const DAYS_AHEAD = 3;
/** A server that was down makes up for this many days. */
const DAYS_TO_CATCH_UP = 2;
const ACCOUNTS_AT_ONCE = 2000;

/** Tells of the bills due on one day. One that arrived on `day` or later has just been announced, or is history. */
async function remind(
  context: Context,
  kind: NotificationKind<Reminder>,
  dueDate: string,
  day: string,
): Promise<void> {
  const at = new Date(startOfDay(day, context.operator.timeZone));
  for (let afterId: number | undefined = 0; afterId !== undefined;) {
    const from: number = afterId;
    afterId = await inLongTransaction(context.db, async (trx) => {
      const ids = await selectAccountsToRemind(trx, { kind: kind.name, dueDate, at }, from, ACCOUNTS_AT_ONCE);
      if (ids.length === 0) return undefined;
      const books = await readBooksOf(
        trx,
        ids.map((accountId) => ({ accountId })),
        todayOf(context),
      );
      const reminders = books.flatMap((each) =>
        remindersOf(each, dueDate).map((data) => ({ accountId: each.accountId, data })),
      );
      await notifyAll(context, trx, kind, reminderCauses(reminders, at));
      return ids[ACCOUNTS_AT_ONCE - 1];
    });
  }
}

async function remindOfBills(context: Context): Promise<void> {
  for (let late = 0; late <= DAYS_TO_CATCH_UP; late++) {
    const day = addDays(todayOf(context), -late);
    await remind(context, billDue, addDays(day, DAYS_AHEAD), day);
    await remind(context, billOverdue, addDays(day, -1), day);
  }
}

export const billsJobs: Job[] = [{ name: 'remind-of-bills', cron: '7 */3 * * *', run: remindOfBills }];
