import type {
  Conversation,
  Message,
  Report,
  StaffConversation,
  StaffReport,
} from '../../../src/shared/contract/reports';
import type { Db } from '../../storage/database';
import { findPerson } from '../../storage/people/people.queries';
import { selectAttachments } from '../../storage/reports/attachments.queries';
import { readCustomersPosition, selectMessages, selectNotes } from '../../storage/reports/messages.queries';
import {
  findReport,
  type ListedReport,
  type Reader,
  type ReportRow,
} from '../../storage/reports/reports.queries';
import { found } from '../../utils/refusal';
import { toAttachment } from './attachments';

export const isFinished = ({ state }: Pick<ReportRow, 'state'>): boolean =>
  state === 'resolved' || state === 'closed';

export function toReport(row: ListedReport): Report {
  const { subject, description, state, replies, unread } = row;
  return {
    id: String(row.id),
    subject,
    description,
    state,
    replies,
    unread,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    answerExpectedBy: row.answerExpectedBy?.toISOString(),
  };
}

export function toStaffReport(row: ListedReport): StaffReport {
  const { username, name, writtenBy } = row;
  return {
    ...toReport(row),
    username,
    name,
    writtenBy,
    assignee: row.assignee ?? undefined,
    waitingSince: row.waitingSince?.toISOString(),
    firstAnsweredAt: row.firstAnsweredAt?.toISOString(),
    helped: row.helped ?? undefined,
    noticeId: row.noticeId ?? undefined,
  };
}

/** A customer learns no name of staff's, and needs none on their own messages. */
async function messagesOf(db: Db, report: ReportRow, reader?: Reader): Promise<Message[]> {
  const { id, personId, description: body, createdAt } = report;
  const personName = (await findPerson(db, personId))?.name ?? null;
  const rows = [
    { id: 0, personId, personName, staffName: null, body, createdAt },
    ...(await selectMessages(db, id)),
  ];
  const attachments = await selectAttachments(db, id);
  return rows.map((row) => ({
    id: String(row.id),
    from: row.personId === null ? 'staff' : 'customer',
    author:
      (reader
        ? row.personId === reader.personId
          ? null
          : row.personName
        : (row.personName ?? row.staffName)) ?? undefined,
    body: row.body,
    attachments: attachments.filter(({ messageId }) => (messageId ?? 0) === row.id).map(toAttachment),
    at: row.createdAt.toISOString(),
  }));
}

export async function readConversation(db: Db, id: number, reader: Reader): Promise<Conversation> {
  const report = found(await findReport(db, id, reader));
  return {
    ...toReport(report),
    messages: await messagesOf(db, report, reader),
    staffReadUpTo: report.staffReadUpTo?.toString(),
    asksForRating: isFinished(report) && report.ratedAt === null && report.personId === reader.personId,
  };
}

export async function readStaffConversation(db: Db, id: number): Promise<StaffConversation> {
  const report = found(await findReport(db, id));
  const notes = await selectNotes(db, id);
  return {
    ...toStaffReport(report),
    messages: await messagesOf(db, report),
    notes: notes.map((note) => ({
      id: String(note.id),
      author: note.staffName,
      body: note.body,
      at: note.createdAt.toISOString(),
    })),
    customerReadUpTo: (await readCustomersPosition(db, id))?.toString(),
  };
}
