import type { Db } from '../../storage/database';
import { findReport, lockReport } from '../../storage/reports/reports.queries';
import {
  deleteWithdrawalsBefore,
  deleteWritten,
  findWritten,
  insertWithdrawal,
  lockWrite,
} from '../../storage/reports/withdrawals.queries';
import { after, DAY, HOUR } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import { REPORT_TEXTS } from '../../utils/texts/report.texts';
import { emitEvent } from '../events/events';
import type { Context, Job } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';

const WITHDRAWING: Throttle = { name: 'report-withdrawal', limit: 120, windowMs: HOUR };

/** A slow upload can arrive after the customer has deleted it. */
export async function refuseIfWithdrawn(trx: Db, writeId: string): Promise<void> {
  if (await lockWrite(trx, writeId)) throw new Refusal('conflict', 'withdrawn', REPORT_TEXTS.withdrawn);
}

/** Takes back a report or message whether or not it has arrived, unless staff have already read it. */
export async function withdraw(context: Context, personId: number, writeId: string): Promise<void> {
  await spend(context, WITHDRAWING, personId);
  await context.db.transaction().execute(async (trx) => {
    if (await lockWrite(trx, writeId)) return;
    await insertWithdrawal(trx, writeId, context.now());
    const written = await findWritten(trx, writeId);
    if (!written) return;
    const { reportId, messageId } = written;
    const { staffReadUpTo } = found(await lockReport(trx, reportId));
    if (staffReadUpTo !== null && staffReadUpTo >= messageId) {
      throw new Refusal('conflict', 'already-read', REPORT_TEXTS.alreadyRead);
    }
    const { username } = found(await findReport(trx, reportId));
    await deleteWritten(trx, reportId, messageId);
    await emitEvent(context, trx, 'report.withdrawn', {
      reportId: String(reportId),
      messageId: String(messageId),
      username,
    });
  });
}

export const pruneWithdrawals: Job = {
  name: 'prune-withdrawals',
  cron: '29 4 * * *',
  run: (context) => deleteWithdrawalsBefore(context.db, after(context.now(), -DAY)),
};
