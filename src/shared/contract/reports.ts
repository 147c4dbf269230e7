import { z } from 'zod';
import { LIMITS, MAX_MESSAGE_FILES } from '../limits';
import { ConnectionKind, Currency, Decimal, Id, Instant, listOf, PageQuery, text } from './common';

export const NewAttachment = z.object({
  name: text({ min: 1, max: 255 }),
  data: z.base64().describe('A JPEG, PNG, WebP or PDF'),
});
export type NewAttachment = z.infer<typeof NewAttachment>;

const Attachments = z.array(NewAttachment).max(MAX_MESSAGE_FILES).optional();
const Author = Id.optional().describe("The writer's userId. It is refused under any other account");

const ReportBasics = z.object({
  description: text(LIMITS.faultReport),
  author: Author,
  attachments: Attachments,
});

export const NewReport = z.discriminatedUnion('kind', [
  ReportBasics.extend({
    kind: z.literal('fault'),
    connectionId: Id,
    area: text({ ...LIMITS.area, min: 0 }).optional(),
    tried: z
      .array(text({ min: 1, max: 700 }))
      .max(20)
      .optional()
      .describe('What the guided check found and tried'),
  }),
  ReportBasics.extend({
    kind: z.literal('bill'),
    billId: Id,
    line: z.int().min(0).max(1e6).describe("The line's index in the bill"),
    seen: z
      .object({ description: z.string().max(5000), amount: Decimal })
      .optional()
      .describe('The line as the customer saw it, which finds it again if the bill has been reissued'),
  }),
  ReportBasics.extend({ kind: z.literal('other'), topic: text(LIMITS.reportTopic) }),
]);
export type NewReport = z.infer<typeof NewReport>;

/** What a report is about, as it stood when the report was made. */
export const ReportSubject = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('fault'),
    number: z.string(),
    connectionKind: ConnectionKind,
    area: z.string().optional(),
    tried: z.array(z.string()).optional(),
  }),
  z.object({
    kind: z.literal('bill'),
    bill: z.string(),
    period: z.string(),
    line: z.int(),
    description: z.string(),
    amount: Decimal,
    currency: Currency,
  }),
  z.object({ kind: z.literal('other'), topic: z.string() }),
]);
export type ReportSubject = z.infer<typeof ReportSubject>;

export const ReportState = z.enum(['received', 'in-progress', 'resolved', 'closed']);
export type ReportState = z.infer<typeof ReportState>;

export const Attachment = z.object({
  id: Id,
  name: z.string(),
  type: z.enum(['image/jpeg', 'image/png', 'application/pdf']),
  size: z.int(),
});
export type Attachment = z.infer<typeof Attachment>;

export const AttachmentParams = z.object({ id: Id, attachmentId: Id });

export const Message = z.object({
  id: z.string().describe('Rises through a conversation. The report itself is message 0'),
  from: z.enum(['customer', 'staff']),
  author: z.string().optional().describe('For customers: the name of another person of their account'),
  body: z.string(),
  attachments: z.array(Attachment),
  at: Instant,
});
export type Message = z.infer<typeof Message>;

const ReportCore = z.object({
  id: Id,
  subject: ReportSubject,
  description: z.string(),
  state: ReportState,
  replies: z.array(z.object({ body: z.string(), at: Instant })).describe("Staff's messages"),
  createdAt: Instant,
  updatedAt: Instant,
  answerExpectedBy: Instant.optional().describe(
    "While it waits for staff, and the operator's hours are known",
  ),
});

export const Report = ReportCore.extend({
  unread: z.int().describe("Staff's messages that I have not read"),
});
export type Report = z.infer<typeof Report>;

export const MyReportsQuery = PageQuery.extend({
  all: z
    .stringbool()
    .default(false)
    .describe('Also those of the kind `other`, which the 1.0.0 app cannot show'),
});
export type MyReportsQuery = z.infer<typeof MyReportsQuery>;

export const MyReports = listOf(Report);

export const Conversation = Report.extend({
  messages: z.array(Message),
  staffReadUpTo: z.string().optional().describe('The last message that staff have seen'),
  asksForRating: z.boolean(),
});
export type Conversation = z.infer<typeof Conversation>;

export const NewMessage = z
  .object({ body: text({ ...LIMITS.message, min: 0 }).default(''), attachments: Attachments, author: Author })
  .refine(({ body, attachments }) => body !== '' || attachments?.length, {
    path: ['body'],
    error: 'Write a message.',
  });
export type NewMessage = z.infer<typeof NewMessage>;

export const Withdrawal = z.object({
  key: z.string().min(1).max(255).describe('The Idempotency-Key under which it was sent'),
  reportId: Id.optional().describe('For a message'),
});
export type Withdrawal = z.infer<typeof Withdrawal>;

const MessageId = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);

export const ReadPosition = z.object({ upTo: MessageId.describe("A message's id") });

export const Rating = z.object({
  helped: z.boolean().nullable().describe('Null when the customer would rather not say'),
});

export const SupportTimes = z.object({
  answerExpectedBy: Instant.optional().describe('For a message that is sent now'),
});
export type SupportTimes = z.infer<typeof SupportTimes>;

export const StaffReport = ReportCore.extend({
  username: z.string().describe("The account's"),
  name: z.string().describe("The account's"),
  writtenBy: z.string().describe('The username of the person who began it'),
  assignee: z.string().optional(),
  waitingSince: Instant.optional().describe('Since when the customer has been waiting for an answer'),
  firstAnsweredAt: Instant.optional(),
  helped: z.boolean().optional(),
  noticeId: Id.optional(),
  unread: z.int().describe("The customer's messages that staff have not read"),
});
export type StaffReport = z.infer<typeof StaffReport>;

const Note = z.object({ id: Id, author: z.string(), body: z.string(), at: Instant });

export const NewNote = z.object({ body: text(LIMITS.message) });

export const StaffConversation = StaffReport.extend({
  messages: z.array(Message).describe('With the name of each author'),
  notes: z.array(Note).describe('Internal. No customer route returns them'),
  customerReadUpTo: z.string().optional(),
});
export type StaffConversation = z.infer<typeof StaffConversation>;

const StaffName = text({ min: 1, max: 200 });

export const ReportQuery = PageQuery.extend({
  state: ReportState.optional(),
  queue: z
    .enum(['mine', 'unassigned', 'waiting'])
    .optional()
    .describe('Open reports only, and the one that has waited longest first'),
  assignee: StaffName.optional(),
  username: text(LIMITS.username).optional(),
  noticeId: Id.optional(),
});
export type ReportQuery = z.infer<typeof ReportQuery>;

export const ReportUpdate = z
  .object({
    state: ReportState.optional(),
    reply: text(LIMITS.message).optional(),
    attachments: Attachments,
    assignee: StaffName.nullish(),
    assignedTo: StaffName.nullish().describe(
      'Who was seen to have it, or null. A new assignee is refused if that has changed',
    ),
    noticeId: Id.nullish().describe('Resolving that notice answers this report'),
    lastSeen: MessageId.optional().describe('The update is refused if there is a later message than this'),
  })
  .refine(
    ({ state, reply, assignee, noticeId }) =>
      [state, reply, assignee, noticeId].some((value) => value !== undefined),
    'Give a state, a reply, an assignee or a notice.',
  )
  .refine(({ reply, attachments }) => reply !== undefined || !attachments?.length, {
    path: ['reply'],
    error: 'Attachments need a reply.',
  });
export type ReportUpdate = z.infer<typeof ReportUpdate>;

export const ReportLinks = z.object({ reportIds: z.array(Id).min(1).max(5000) });

/** Fault reports from one area, close in time, that no notice explains. */
export const ReportBunch = z.object({
  id: Id,
  area: z.string(),
  services: z.array(ConnectionKind),
  postcodes: z.array(z.string()),
  reportIds: z.array(Id).describe('Those that are open and linked to no notice'),
  firstAt: Instant,
  lastAt: Instant,
});
export type ReportBunch = z.infer<typeof ReportBunch>;
