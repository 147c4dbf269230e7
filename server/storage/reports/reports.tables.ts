import type { Generated } from 'kysely';
import type { Attachment, ReportState, ReportSubject } from '../../../src/shared/contract/reports';

export interface ReportsTables {
  reports: {
    id: Generated<number>;
    writeId: string;
    accountId: number;
    /** Who began it. */
    personId: number;
    subject: ReportSubject;
    description: string;
    state: Generated<ReportState>;
    createdAt: Date;
    updatedAt: Date;
    assignee: string | null;
    /** Null while the next move is not staff's. */
    waitingSince: Date | null;
    answerExpectedBy: Date | null;
    firstAnsweredAt: Date | null;
    staffReadUpTo: number | null;
    /** The customer's message that last reopened it. */
    reopenedBy: number | null;
    /** Also set when the customer would rather not say, so that they are asked once. */
    ratedAt: Date | null;
    helped: boolean | null;
    noticeId: string | null;
    bunchId: number | null;
    /** Where a fault is, in the form in which places are compared. */
    postcode: string | null;
    town: string | null;
  };
  reportMessages: {
    id: Generated<number>;
    reportId: number;
    writeId: string | null;
    /** Null in staff's messages. */
    personId: number | null;
    staffName: string | null;
    body: string;
    createdAt: Date;
  };
  /** Apart from the messages, so that no query for a customer can return one. */
  reportNotes: {
    id: Generated<number>;
    reportId: number;
    writeId: string;
    staffName: string;
    body: string;
    createdAt: Date;
  };
  /** A row for each person who has taken part. */
  reportReads: { reportId: number; personId: number; messageId: number };
  attachments: Omit<Attachment, 'id'> & {
    id: Generated<number>;
    reportId: number;
    /** Null for those of the report itself. */
    messageId: number | null;
  };
  attachmentParts: { attachmentId: number; position: number; bytes: Uint8Array };
  /** What a customer deleted while it was on its way. */
  withdrawnWrites: { writeId: string; withdrawnAt: Date };
  reportBunches: { id: Generated<number>; area: string };
}
