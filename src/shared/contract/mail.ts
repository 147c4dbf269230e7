import { z } from 'zod';
import { LIMITS, MAX_MAIL_ATTACHMENTS, MAX_MAIL_RECIPIENTS } from '../limits';
import { Id, Instant, PageQuery, text } from './common';

export const MailSession = z.object({
  accessToken: z.string(),
  expiresAt: Instant,
  address: z.string().describe('The mailbox, which is also the sender of all that this token sends'),
});
export type MailSession = z.infer<typeof MailSession>;

export const MailFolder = z.enum(['inbox', 'sent']);
export type MailFolder = z.infer<typeof MailFolder>;

export const MailQuery = PageQuery.extend({
  folder: MailFolder.default('inbox'),
  search: text({ ...LIMITS.search, min: 0 })
    .optional()
    .describe('Words that must all occur in the sender, recipients, subject or text'),
});
export type MailQuery = z.infer<typeof MailQuery>;

export const MailSummary = z.object({
  id: Id,
  folder: MailFolder,
  from: z.string().describe('`Name <address>`, the address alone, or empty'),
  to: z.array(z.string()),
  subject: z.string(),
  date: Instant,
  seen: z.boolean(),
  hasAttachments: z.boolean(),
});
export type MailSummary = z.infer<typeof MailSummary>;

export const MailAttachment = z.object({
  id: Id,
  name: z.string(),
  type: z.string(),
  size: z.int(),
  inline: z.boolean().describe('Shown within `html`'),
});
export type MailAttachment = z.infer<typeof MailAttachment>;

export const MailMessage = MailSummary.extend({
  cc: z.array(z.string()),
  replyTo: z.array(z.string()),
  body: z.string().describe('Plain text, made from the HTML if the message has no other'),
  html: z.string().optional().describe('Sanitised. A remote image has `data-remote-src` in place of `src`'),
  hasRemoteImages: z.boolean(),
  attachments: z.array(MailAttachment),
  partial: z.boolean().describe('The message is too large or too broken to be shown whole'),
});
export type MailMessage = z.infer<typeof MailMessage>;

export const MailChange = z.object({ seen: z.boolean() });

const Recipients = z
  .union([z.array(z.string().max(1000)).max(10 * MAX_MAIL_RECIPIENTS), z.string().max(20_000)])
  .describe('Addresses, as a list or parted by commas');

export const OutgoingAttachment = z.object({
  name: text({ min: 1, max: 255 }),
  type: z.string().max(255).optional(),
  data: z.base64(),
});
export type OutgoingAttachment = z.infer<typeof OutgoingAttachment>;

export const OutgoingMail = z.object({
  to: Recipients,
  cc: Recipients.optional(),
  subject: text(LIMITS.mailSubject),
  // Not trimmed: the first line's indent is part of the text.
  body: z.string().max(LIMITS.mailBody.max),
  attachments: z.array(OutgoingAttachment).max(MAX_MAIL_ATTACHMENTS).optional(),
  inReplyTo: Id.optional().describe('The id of the message that this answers'),
  forward: z
    .object({ id: Id, attachmentIds: z.array(Id).max(MAX_MAIL_ATTACHMENTS) })
    .optional()
    .describe('Attachments to copy from a message in the mailbox'),
});
export type OutgoingMail = z.infer<typeof OutgoingMail>;

export const SendResult = z.object({
  refused: z.array(z.string()).describe('Recipients whom the mail server refused. The others were sent to'),
  copyFailed: z.boolean().describe('The message went out, but could not be filed in Sent'),
});
export type SendResult = z.infer<typeof SendResult>;
