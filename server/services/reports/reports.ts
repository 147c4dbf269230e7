import { z } from 'zod';
import type { List } from '../../../src/shared/contract/common';
import type {
  Conversation,
  MyReportsQuery,
  NewAttachment,
  NewMessage,
  NewReport,
  Report,
} from '../../../src/shared/contract/reports';
import { readAttachment, type StoredFile } from '../../storage/reports/attachments.queries';
import {
  hasMessageFromWrite,
  markAnswersRead,
  saveReadPosition,
} from '../../storage/reports/messages.queries';
import {
  findReport,
  findReportFromWrite,
  insertReport,
  lockReport,
  selectReportsOf,
  updateReport,
  type Reader,
} from '../../storage/reports/reports.queries';
import { DAY, HOUR } from '../../utils/durations';
import { readCursor, toPage } from '../../utils/paging';
import { found, Refusal } from '../../utils/refusal';
import { REPORT_TEXTS } from '../../utils/texts/report.texts';
import type { Caller } from '../accounts/caller';
import { emitEvent } from '../events/events';
import type { Context } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';
import { answerExpectedBy } from './answer-time';
import { attach, cleanAttachments } from './attachments';
import { noticeBunching } from './bunches';
import { addMessage } from './messages';
import { subjectOf } from './report-subject';
import { isFinished, readConversation, toReport, toStaffReport } from './views';
import { refuseIfWithdrawn } from './withdrawals';

const REPORTING: Throttle = { name: 'report', limit: 60, windowMs: HOUR };
const WRITING: Throttle = { name: 'report-message', limit: 120, windowMs: HOUR };
const ATTACHING: Throttle = { name: 'report-files', limit: 20, windowMs: DAY };

export const readerOf = ({ accountId, personId, role }: Caller): Reader => ({
  accountId,
  personId,
  isMember: role === 'member',
});

/** What waited on a device must not go out under whoever has signed in since. */
function requireAuthor({ personId }: Caller, author: string | undefined): void {
  if (author !== undefined && author !== String(personId)) {
    throw new Refusal('forbidden', 'other-account', REPORT_TEXTS.otherAccount);
  }
}

async function takeFiles(
  context: Context,
  { personId }: Caller,
  given: NewAttachment[] = [],
): Promise<StoredFile[]> {
  if (given.length > 0) await spend(context, ATTACHING, personId);
  return cleanAttachments(context, given);
}

export async function fileReport(
  context: Context,
  caller: Caller,
  writeId: string,
  report: NewReport,
): Promise<Conversation> {
  const { accountId, personId } = caller;
  const reader = readerOf(caller);
  requireAuthor(caller, report.author);
  // First, because a retry must succeed even when its connection or bill line has gone since.
  const earlier = await findReportFromWrite(context.db, writeId, reader);
  if (earlier) return readConversation(context.db, earlier.id, reader);

  const { subject, site } = await subjectOf(context, caller, report);
  await spend(context, REPORTING, personId);
  const files = await takeFiles(context, caller, report.attachments);
  return context.db.transaction().execute(async (trx) => {
    await refuseIfWithdrawn(trx, writeId);
    const now = context.now();
    const id = await insertReport(trx, {
      ...{ writeId, accountId, personId, subject, description: report.description },
      ...{ createdAt: now, updatedAt: now, waitingSince: now, answerExpectedBy: answerExpectedBy(context) },
      ...{ postcode: site?.postcode, town: site?.town },
    });
    const filed = found(await findReportFromWrite(trx, writeId));
    if (id !== undefined) {
      const attachments = await attach(trx, { reportId: id, messageId: null }, files);
      await emitEvent(context, trx, 'report.created', { ...toStaffReport(filed), attachments });
      if (site) await noticeBunching(context, trx, id, site);
    }
    return readConversation(trx, filed.id, reader);
  });
}

export async function listMyReports(
  context: Context,
  caller: Caller,
  { cursor, limit, all }: MyReportsQuery,
): Promise<List<Report>> {
  const beforeId = readCursor(cursor, z.int());
  const rows = await selectReportsOf(context.db, readerOf(caller), { all, beforeId, limit: limit + 1 });
  return toPage(rows, limit, (row) => row.id, toReport);
}

export function readMyConversation(context: Context, caller: Caller, id: number): Promise<Conversation> {
  return readConversation(context.db, id, readerOf(caller));
}

/** A reply reopens a resolved report, and parts it from the outage that was thought to explain it. */
export async function writeMessage(
  context: Context,
  caller: Caller,
  { id, writeId }: { id: number; writeId: string },
  { body, attachments, author }: NewMessage,
): Promise<Conversation> {
  const { personId } = caller;
  requireAuthor(caller, author);
  found(await findReport(context.db, id, readerOf(caller)));
  if (await hasMessageFromWrite(context.db, writeId)) return readMyConversation(context, caller, id);
  await spend(context, WRITING, personId);
  const files = await takeFiles(context, caller, attachments);
  await context.db.transaction().execute(async (trx) => {
    await refuseIfWithdrawn(trx, writeId);
    const report = found(await lockReport(trx, id));
    if (await hasMessageFromWrite(trx, writeId)) return;
    if (report.state === 'closed') throw new Refusal('conflict', 'report-closed', REPORT_TEXTS.closed);
    const messageId = await addMessage(context, trx, id, { by: { personId }, writeId, body, files });
    // The position stays where it is, since a message may have waited offline while an answer came.
    await saveReadPosition(trx, id, personId, 0);
    await updateReport(trx, id, {
      updatedAt: context.now(),
      ...(report.state === 'resolved' && { state: 'received', noticeId: null, reopenedBy: messageId }),
      ...(!report.waitingSince && {
        waitingSince: context.now(),
        answerExpectedBy: answerExpectedBy(context),
      }),
    });
  });
  return readMyConversation(context, caller, id);
}

export async function markConversationRead(
  context: Context,
  caller: Caller,
  id: number,
  upTo: number,
): Promise<void> {
  found(await findReport(context.db, id, readerOf(caller)));
  await saveReadPosition(context.db, id, caller.personId, upTo);
  await markAnswersRead(context.db, id, caller.personId, upTo, context.now());
}

/** The first answer stands, so a repeat changes nothing. */
export async function rateReport(
  context: Context,
  caller: Caller,
  id: number,
  helped: boolean | null,
): Promise<void> {
  const { username } = found(await findReport(context.db, id, readerOf(caller)));
  await context.db.transaction().execute(async (trx) => {
    const report = found(await lockReport(trx, id));
    if (report.ratedAt) return;
    if (!isFinished(report)) throw new Refusal('conflict', 'not-finished', REPORT_TEXTS.notFinished);
    await updateReport(trx, id, { ratedAt: context.now(), helped });
    if (helped !== null)
      await emitEvent(context, trx, 'report.rated', { reportId: String(id), username, helped });
  });
}

/** Without a caller, for staff. */
export async function openAttachment(
  context: Context,
  reportId: number,
  id: number,
  caller?: Caller,
): Promise<StoredFile> {
  found(await findReport(context.db, reportId, caller && readerOf(caller)));
  return found(await readAttachment(context.db, reportId, id));
}
