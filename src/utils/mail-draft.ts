import type { MailAttachment, MailMessage } from '../shared/contract/mail';
import { LIMITS, MAX_MAIL_ATTACHMENT_BYTES, MAX_MAIL_ATTACHMENTS } from '../shared/limits';
import { distinctAddresses, splitNameAndAddress } from './mail-address';

export interface DraftText {
  to: string;
  cc: string;
  subject: string;
  body: string;
}

export interface DraftFile extends Pick<MailAttachment, 'id' | 'name' | 'type' | 'size'> {
  /** Decrypts the copy on the device. A file without one is an attachment of the forwarded message. */
  secret?: string;
}

export interface DraftContent extends DraftText {
  files: DraftFile[];
  inReplyTo?: string;
  forwardOf?: string;
}

export interface Draft extends DraftContent {
  id: string;
  /** The address of the mailbox in which it was written. */
  mailbox: string;
  /** Goes with every attempt to send it, so that it goes out once. */
  sendKey: string;
}

export const BLANK_DRAFT: DraftContent = { to: '', cc: '', subject: '', body: '', files: [] };

/** Leaves room to write in a message that quotes a very long one. */
const MAX_QUOTED_LENGTH = LIMITS.mailBody.max / 2;

function cut(text: string, length: number): string {
  return text.length > length ? `${text.slice(0, length - 1).replace(/\p{Surrogate}/gu, '')}…` : text;
}

function prefixed(prefix: string, present: RegExp, subject: string): string {
  return cut(present.test(subject) ? subject : `${prefix} ${subject}`.trim(), LIMITS.mailSubject.max);
}

export function replyRecipients(message: MailMessage, me: string): { to: string[]; others: string[] } {
  const sender = [splitNameAndAddress(message.from).address].filter(Boolean);
  const authors = message.replyTo.length > 0 ? message.replyTo : sender;
  // Answering one's own message continues it to the same people.
  const to = message.folder === 'sent' ? message.to : authors;
  const covered = distinctAddresses([me, ...to]);
  return { to, others: distinctAddresses([...covered, ...message.to, ...message.cc]).slice(covered.length) };
}

export function replyTo(message: MailMessage, me: string, toAll: boolean, attribution: string): DraftContent {
  const { to, others } = replyRecipients(message, me);
  const quoted = message.body
    .split('\n')
    .map((line) => (line.startsWith('>') ? `>${line}` : `> ${line}`.trimEnd()));
  return {
    to: to.join(', '),
    cc: toAll ? others.join(', ') : '',
    subject: prefixed('Re:', /^(re|aw):/i, message.subject),
    body: message.body ? `\n\n${attribution}\n${cut(quoted.join('\n'), MAX_QUOTED_LENGTH)}` : '',
    files: [],
    inReplyTo: message.id,
  };
}

export function forwardOf(message: MailMessage, heading: string): DraftContent {
  return {
    ...BLANK_DRAFT,
    subject: prefixed('Fwd:', /^(fwd?|wg):/i, message.subject),
    body: `\n\n${heading}\n\n${cut(message.body, MAX_QUOTED_LENGTH)}`,
    files: message.attachments.map(({ id, name, type, size }) => ({ id, name, type, size })),
    forwardOf: message.id,
  };
}

export function isBlank({ to, cc, subject, body, files }: DraftContent): boolean {
  return files.length === 0 && (to + cc + subject + body).trim() === '';
}

function totalSize(files: readonly { size: number }[]): number {
  return files.reduce((sum, { size }) => sum + size, 0);
}

export function fitInOneMessage(files: readonly { size: number }[]): boolean {
  return files.length <= MAX_MAIL_ATTACHMENTS && totalSize(files) <= MAX_MAIL_ATTACHMENT_BYTES;
}
