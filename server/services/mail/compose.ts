import MailComposer from 'nodemailer/lib/mail-composer';
import type { OutgoingMail } from '../../../src/shared/contract/mail';
import {
  MAX_MAIL_ATTACHMENT_BYTES,
  MAX_MAIL_ATTACHMENTS,
  MAX_MAIL_RECIPIENTS,
} from '../../../src/shared/limits';
import { distinctAddresses, parseRecipients } from '../../../src/utils/mail-address';
import { Refusal } from '../../utils/refusal';
import { MAIL_TEXTS } from '../../utils/texts/mail.texts';
import type { Context } from '../plumbing/context';
import { oneLine } from './headers';
import type { Mailbox } from './mail-sessions';
import { readAttachments, readThread } from './messages';
import { safeFileName, safeMediaType, type MailFile } from './parse-message';

export interface Addressees {
  readonly to: string[];
  readonly cc: string[];
  readonly all: string[];
}

function addressesIn(field: 'to' | 'cc', typed: string | string[] = []): string[] {
  const lists = [typed].flat().map(parseRecipients);
  const [wrong] = lists.flatMap(({ invalid }) => invalid).map((entry) => oneLine(entry).slice(0, 80));
  if (wrong === undefined) return distinctAddresses(lists.flatMap(({ addresses }) => addresses));
  throw new Refusal('invalid', 'bad-address', MAIL_TEXTS.notAnAddress(wrong), { field });
}

export function addresseesOf(mail: OutgoingMail): Addressees {
  const [to, cc] = [addressesIn('to', mail.to), addressesIn('cc', mail.cc)];
  const all = distinctAddresses([...to, ...cc]);
  if (to.length > 0 && all.length <= MAX_MAIL_RECIPIENTS) return { to, cc, all };
  throw new Refusal('invalid', 'recipient-count', MAIL_TEXTS.recipientCount(MAX_MAIL_RECIPIENTS), {
    field: 'to',
  });
}

async function filesOf(context: Context, mailbox: Mailbox, mail: OutgoingMail): Promise<MailFile[]> {
  const { forward, attachments = [] } = mail;
  const files: MailFile[] = attachments.map(({ name, type, data }) => ({
    name: safeFileName(name),
    type: safeMediaType(type),
    content: Buffer.from(data, 'base64'),
  }));
  if (forward?.attachmentIds.length) {
    files.unshift(...(await readAttachments(context, mailbox, forward.id, forward.attachmentIds)));
  }
  const bytes = files.reduce((sum, { content }) => sum + content.length, 0);
  if (bytes <= MAX_MAIL_ATTACHMENT_BYTES && files.length <= MAX_MAIL_ATTACHMENTS) return files;
  const megabytes = MAX_MAIL_ATTACHMENT_BYTES / 1024 / 1024;
  throw new Refusal(
    'too-large',
    'attachments-too-large',
    MAIL_TEXTS.attachmentLimit(MAX_MAIL_ATTACHMENTS, megabytes),
    { field: 'attachments' },
  );
}

/** An answer is still worth sending when its original has been deleted. */
async function threadOf(context: Context, mailbox: Mailbox, id: string | undefined): Promise<string[]> {
  try {
    return id === undefined ? [] : await readThread(context, mailbox, id);
  } catch (error) {
    if (error instanceof Refusal && error.kind === 'not-found') return [];
    throw error;
  }
}

/** The message as it is sent and filed. Its sender is always the mailbox itself. */
export async function composeMessage(
  context: Context,
  mailbox: Mailbox,
  mail: OutgoingMail,
  { to, cc }: Addressees,
): Promise<Buffer> {
  const files = await filesOf(context, mailbox, mail);
  const references = await threadOf(context, mailbox, mail.inReplyTo);
  const bare = (address: string): { name: string; address: string } => ({ name: '', address });
  return new MailComposer({
    from: bare(mailbox.address),
    to: to.map(bare),
    cc: cc.map(bare),
    subject: oneLine(mail.subject),
    text: mail.body.replace(/\r\n?/g, '\n').replaceAll('\0', '') || '\n',
    date: context.now(),
    inReplyTo: references.at(-1),
    references,
    attachments: files.map(({ name, type, content }) => ({
      filename: name,
      content: Buffer.from(content),
      // As a multipart, a file's bytes would be read as parts of the message itself.
      contentType: type.startsWith('multipart/') ? safeMediaType() : type,
      contentDisposition: 'attachment',
    })),
    newline: 'windows',
    disableFileAccess: true,
    disableUrlAccess: true,
  })
    .compile()
    .build();
}
