import type { Db } from '../../storage/database';
import { findPerson } from '../../storage/people/people.queries';
import type { StoredFile } from '../../storage/reports/attachments.queries';
import { insertMessage, measureConversation } from '../../storage/reports/messages.queries';
import { findReport } from '../../storage/reports/reports.queries';
import { found, Refusal } from '../../utils/refusal';
import { REPORT_TEXTS } from '../../utils/texts/report.texts';
import { emitEvent } from '../events/events';
import type { Context } from '../plumbing/context';
import { attach } from './attachments';

/** Staff have room beyond a customer's, so that the last word can always be theirs. */
const MAX_MESSAGES = { customer: 300, staff: 400 };

export interface Draft {
  by: { personId: number } | { staffName: string | null };
  writeId: string | null;
  body: string;
  files: readonly StoredFile[];
}

/** Adds to a report that the transaction has locked, and tells the operator's systems. Gives the message's id. */
export async function addMessage(
  context: Context,
  trx: Db,
  reportId: number,
  { by, writeId, body, files }: Draft,
  createdAt = context.now(),
): Promise<number> {
  const from = 'personId' in by ? 'customer' : 'staff';
  if ((await measureConversation(trx, reportId)).count >= MAX_MESSAGES[from]) {
    throw new Refusal('conflict', 'too-many-replies', REPORT_TEXTS.tooManyMessages);
  }
  const messageId = await insertMessage(trx, { reportId, ...by, writeId, body, createdAt });
  const attachments = await attach(trx, { reportId, messageId }, files);
  const person = 'personId' in by ? await findPerson(trx, by.personId) : undefined;
  const author = ('staffName' in by ? by.staffName : person?.name) ?? undefined;
  await emitEvent(context, trx, 'report.message', {
    reportId: String(reportId),
    username: found(await findReport(trx, reportId)).username,
    writtenBy: person?.username,
    message: { id: String(messageId), from, author, body, attachments, at: createdAt.toISOString() },
  });
  return messageId;
}
