import { z } from 'zod';
import { Instant, type List } from '../../../src/shared/contract/common';
import type {
  ReportQuery,
  ReportState,
  ReportUpdate,
  StaffConversation,
  StaffReport,
} from '../../../src/shared/contract/reports';
import type { Db } from '../../storage/database';
import {
  hasMessageFromWrite,
  insertNote,
  measureConversation,
  saveStaffReadPosition,
  selectParticipants,
} from '../../storage/reports/messages.queries';
import {
  findReport,
  lockReport,
  selectNewestReports,
  selectQueue,
  updateReport,
  type ReportRow,
} from '../../storage/reports/reports.queries';
import { readCursor, toPage } from '../../utils/paging';
import { found, Refusal } from '../../utils/refusal';
import { normaliseUsername } from '../../utils/username';
import { notify } from '../notifications/notify';
import type { Context } from '../plumbing/context';
import type { Staff } from '../staff/staff';
import { requireOpenNotice } from '../status/open-notice';
import { cleanAttachments } from './attachments';
import { addMessage, type Draft } from './messages';
import { reportAnswered, reportResolved } from './reports.notifications';
import { isFinished, readStaffConversation, toStaffReport } from './views';

const EXCERPT_LENGTH = 300;
const QueuePosition = z.tuple([Instant.nullable(), z.int()]);

export async function listReports(
  context: Context,
  staff: Pick<Staff, 'name'>,
  query: ReportQuery,
): Promise<List<StaffReport>> {
  const { cursor, limit, queue, state, noticeId } = query;
  const assignee = queue === 'mine' ? staff.name : queue === 'unassigned' ? null : query.assignee;
  const filter = { state, assignee, noticeId, username: query.username && normaliseUsername(query.username) };
  if (!queue) {
    const page = { beforeId: readCursor(cursor, z.int()), limit: limit + 1 };
    return toPage(await selectNewestReports(context.db, filter, page), limit, (row) => row.id, toStaffReport);
  }
  const page = {
    onlyWaiting: queue === 'waiting',
    after: readCursor(cursor, QueuePosition),
    limit: limit + 1,
  };
  return toPage(
    await selectQueue(context.db, filter, page),
    limit,
    (row) => [row.waitingSince, row.id],
    toStaffReport,
  );
}

export function readReport(context: Context, id: number): Promise<StaffConversation> {
  return readStaffConversation(context.db, id);
}

function excerptOf(body: string): string {
  const characters = Array.from(body);
  return characters.length > EXCERPT_LENGTH
    ? `${characters.slice(0, EXCERPT_LENGTH).join('').trimEnd()}…`
    : body;
}

/** Replies to a locked report, moves it on, or both, and tells those who wrote in it. A first reply marks it as taken up. */
export async function answer(
  context: Context,
  trx: Db,
  report: ReportRow,
  { reply, state: given }: { reply?: Draft | undefined; state?: ReportState | undefined },
): Promise<void> {
  const { id: reportId, accountId } = report;
  const now = context.now();
  const state = given ?? (reply && report.state === 'received' ? 'in-progress' : report.state);
  const messageId = reply
    ? await addMessage(context, trx, reportId, reply, now)
    : (await measureConversation(trx, reportId)).lastId;
  const isDealtWith = reply !== undefined || isFinished({ state });
  await updateReport(trx, reportId, {
    state,
    updatedAt: now,
    ...(isDealtWith && { waitingSince: null, answerExpectedBy: null, staffReadUpTo: messageId }),
    ...(reply && { firstAnsweredAt: report.firstAnsweredAt ?? now }),
  });
  for (const personId of await selectParticipants(trx, reportId)) {
    const cause = { to: { personId, accountId }, key: `${reportId} ${messageId}` };
    if (reply) {
      await notify(context, trx, reportAnswered, {
        ...cause,
        data: { reportId, messageId, excerpt: excerptOf(reply.body) },
      });
    } else if (isFinished({ state }) && !isFinished(report)) {
      await notify(context, trx, reportResolved, { ...cause, data: { reportId, messageId } });
    }
  }
}

/** A retry is told by its Idempotency-Key, so the same words can be said twice. */
export async function updateAsStaff(
  context: Context,
  staff: Pick<Staff, 'name'>,
  { id, writeId }: { id: number; writeId: string },
  { state, reply: body, attachments, assignee, assignedTo, noticeId, lastSeen }: ReportUpdate,
): Promise<StaffConversation> {
  const files = await cleanAttachments(context, attachments);
  await context.db.transaction().execute(async (trx) => {
    if (noticeId) await requireOpenNotice(context, trx, noticeId);
    const report = found(await lockReport(trx, id));
    if (await hasMessageFromWrite(trx, writeId)) return;
    if (lastSeen !== undefined && (await measureConversation(trx, id)).lastId > lastSeen) {
      throw new Refusal('conflict', 'new-message', 'A new message has come in. Read it, then try again.');
    }
    const isOvertaken =
      assignedTo !== undefined && report.assignee !== assignedTo && report.assignee !== assignee;
    if (assignee !== undefined && isOvertaken) {
      throw new Refusal(
        'conflict',
        'assignee-changed',
        'A colleague has just changed who answers this. Look again, then try again.',
      );
    }
    if (assignee !== undefined || noticeId !== undefined) await updateReport(trx, id, { assignee, noticeId });
    const reply = body === undefined ? undefined : { by: { staffName: staff.name }, writeId, body, files };
    if (reply ?? state) await answer(context, trx, report, { reply, state });
  });
  return readReport(context, id);
}

export async function addNote(
  context: Context,
  staff: Pick<Staff, 'name'>,
  { id, writeId }: { id: number; writeId: string },
  body: string,
): Promise<StaffConversation> {
  found(await findReport(context.db, id));
  await insertNote(context.db, {
    reportId: id,
    writeId,
    staffName: staff.name,
    body,
    createdAt: context.now(),
  });
  return readReport(context, id);
}

export async function markReadByStaff(context: Context, id: number, upTo: number): Promise<void> {
  found(await findReport(context.db, id));
  await saveStaffReadPosition(context.db, id, upTo);
}
