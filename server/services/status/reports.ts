import { z } from 'zod';
import type { List } from '../../../src/shared/contract/common';
import type { NewReport, ReportQuery, ReportUpdate, StaffReport } from '../../../src/shared/contract/status';
import {
  findReport,
  findReportFromWrite,
  insertReport,
  lockReport,
  selectReports,
  updateReport,
  type ReportRow,
} from '../../storage/status/reports.queries';
import { HOUR } from '../../utils/durations';
import { readCursor, toPage } from '../../utils/paging';
import { found, Refusal } from '../../utils/refusal';
import { REPORT_TEXTS } from '../../utils/texts/report.texts';
import type { Caller } from '../accounts/caller';
import type { Context } from '../plumbing/context';
import { emitEvent } from '../events/events';
import { spend, type Throttle } from '../plumbing/throttle';
import { notify } from '../notifications/notify';
import { reportAnswered } from './reports.notifications';
import { subjectOf } from './report-subject';

const REPORTING: Throttle = { name: 'report', limit: 60, windowMs: HOUR };
const MAX_REPLIES = 100;

function toReport(row: ReportRow): StaffReport {
  const { username, subject, description, state, replies } = row;
  const times = { createdAt: row.createdAt.toISOString(), updatedAt: row.updatedAt.toISOString() };
  return { id: String(row.id), username, subject, description, state, replies, ...times };
}

export async function fileReport(
  context: Context,
  caller: Caller,
  writeId: string,
  report: NewReport,
): Promise<StaffReport> {
  if (report.author !== undefined && report.author !== String(caller.personId)) {
    throw new Refusal('forbidden', 'other-account', REPORT_TEXTS.otherAccount);
  }
  // First, because a retry must succeed even when its connection or bill line has gone since.
  const earlier = await findReportFromWrite(context.db, writeId);
  if (earlier) return toReport(earlier);

  const subject = await subjectOf(context, caller, report);
  await spend(context, REPORTING, caller.personId);
  return context.db.transaction().execute(async (trx) => {
    const { description } = report;
    const isNew = await insertReport(trx, {
      writeId,
      accountId: caller.accountId,
      personId: caller.personId,
      subject,
      description,
      createdAt: context.now(),
    });
    const filed = toReport(found(await findReportFromWrite(trx, writeId)));
    if (isNew) await emitEvent(context, trx, 'report.created', filed);
    return filed;
  });
}

/** One customer's reports or, for staff, everyone's. */
export async function listReports(
  context: Context,
  { cursor, limit, state }: ReportQuery,
  caller?: Caller,
): Promise<List<StaffReport>> {
  const beforeId = readCursor(cursor, z.int());
  const rows = await selectReports(context.db, {
    accountId: caller?.accountId,
    personId: caller?.role === 'member' ? caller.personId : undefined,
    state,
    beforeId,
    limit: limit + 1,
  });
  return toPage(rows, limit, (row) => row.id, toReport);
}

export async function getReport(context: Context, id: number): Promise<StaffReport> {
  return toReport(found(await findReport(context.db, id)));
}

/** A reply that equals the latest one is taken for a retry. A first reply alone marks the report as taken up. */
export function answerReport(context: Context, id: number, update: ReportUpdate): Promise<StaffReport> {
  return context.db.transaction().execute(async (trx) => {
    const report = found(await lockReport(trx, id));
    const updatedAt = context.now();
    const replies = [...report.replies];
    if (update.reply !== undefined && update.reply !== replies.at(-1)?.body) {
      replies.push({ body: update.reply, at: updatedAt.toISOString() });
    }
    if (replies.length > MAX_REPLIES) {
      throw new Refusal('conflict', 'too-many-replies', `A report takes at most ${MAX_REPLIES} replies.`);
    }
    const state = update.state ?? (report.state === 'received' ? 'in-progress' : report.state);
    const updated = { ...report, state, replies, updatedAt };
    await updateReport(trx, updated);
    if (replies.length > report.replies.length) {
      const cause = {
        to: { personId: report.personId },
        key: `${id} ${replies.length}`,
        data: { reportId: id },
      };
      await notify(context, trx, reportAnswered, cause);
    }
    return toReport(updated);
  });
}
