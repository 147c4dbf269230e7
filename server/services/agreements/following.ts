import { addDays } from '../../../src/utils/dates';
import { sumBy } from '../../../src/utils/ledger/ledger';
import {
  selectAccountsToFollow,
  selectAgreements,
  updateAgreement,
  type AgreementRow,
} from '../../storage/agreements/agreements.queries';
import type { Db } from '../../storage/database';
import { replan } from '../autopay/planning';
import { emitEvent } from '../events/events';
import { readBooks, withLockedLedger } from '../ledger/ledger';
import { todayOf } from '../ledger/today';
import { notify } from '../notifications/notify';
import type { Context, Job } from '../plumbing/context';
import { agreementEnded, instalmentMissed } from './agreements.notifications';
import { instalmentsOf, stateOf, toEvent } from './views';

/** Counted from the day on which the customer is told, since a debit may come back weeks after its date. */
const GRACE_DAYS = 7;
const ACCOUNTS_AT_ONCE = 500;

export async function endAgreement(
  context: Context,
  trx: Db,
  row: AgreementRow,
  state: 'kept' | 'missed' | 'replaced',
): Promise<void> {
  await updateAgreement(trx, row.id, { state });
  await emitEvent(context, trx, 'agreement.ended', { ...(await toEvent(trx, row)), state });
}

/** A moved date that passes needs nothing here: its bills are overdue from then on, like any other. */
async function follow(context: Context, trx: Db, accountId: number): Promise<void> {
  const [row] = await selectAgreements(trx, accountId);
  if (row?.state !== 'running') return;
  const today = todayOf(context);
  const books = await readBooks(context, trx, accountId);
  if (stateOf(row, books) === 'kept') return endAgreement(context, trx, row, 'kept');
  if (row.kind !== 'instalments') return;

  const instalments = instalmentsOf(row, books, today);
  const missed = instalments.find(({ late }) => late > 0);
  const to = { accountId };
  const about = { agreementId: row.id, currency: row.currency };
  if (!missed) {
    if (row.endsAfter) await updateAgreement(trx, row.id, { endsAfter: null });
  } else if (!row.endsAfter) {
    const endsAfter = addDays(today, GRACE_DAYS);
    await updateAgreement(trx, row.id, { endsAfter });
    const data = { ...about, amount: missed.late, dueDate: missed.dueDate, endsAfter };
    await notify(context, trx, instalmentMissed, { to, key: `${row.writeId} ${endsAfter}`, data });
  } else if (row.endsAfter < today) {
    await endAgreement(context, trx, row, 'missed');
    const data = { ...about, amount: sumBy(instalments, ({ owed }) => owed) };
    await notify(context, trx, agreementEnded, { to, key: row.writeId, data });
    await replan(context, trx, accountId);
  }
}

async function followAgreements(context: Context): Promise<void> {
  for (let afterId: number | undefined = 0; afterId !== undefined;) {
    const ids: number[] = await selectAccountsToFollow(
      context.db,
      todayOf(context),
      afterId,
      ACCOUNTS_AT_ONCE,
    );
    for (const id of ids) await withLockedLedger(context, id, (trx) => follow(context, trx, id));
    afterId = ids[ACCOUNTS_AT_ONCE - 1];
  }
}

export const agreementsJobs: Job[] = [
  { name: 'follow-agreements', cron: '37 */6 * * *', run: followAgreements },
];
