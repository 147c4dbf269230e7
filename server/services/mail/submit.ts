import { Readable } from 'node:stream';
import { domainToASCII } from 'node:url';
import { MINUTE } from '../../utils/durations';
import { notConfigured, Refusal } from '../../utils/refusal';
import { MAIL_TEXTS } from '../../utils/texts/mail.texts';
import type { Context } from '../plumbing/context';
import { smtpTransport } from '../plumbing/smtp';
import { withMailbox, type Mailbox } from './mail-sessions';
import { mailUnavailable } from './refusals';

/** Under the two minutes after which a write counts as abandoned. */
const DEADLINE_MS = 1.5 * MINUTE;

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

export const UNCONFIRMED = 'send-unconfirmed';

export function sendUnconfirmed(): Refusal {
  return new Refusal('conflict', UNCONFIRMED, MAIL_TEXTS.unconfirmed);
}

function refusalOf(error: SmtpError, recipients: readonly string[]): Refusal {
  const { code, command, response = '', responseCode = 0 } = error;
  if (command === 'RCPT TO' && responseCode >= 500) {
    const names = recipients.join(', ');
    return new Refusal('invalid', 'recipients-refused', MAIL_TEXTS.recipientsRefused(names), {
      field: 'to',
      extra: { refused: recipients },
    });
  }
  // Without a reply code, EMESSAGE means a message over the size that the server announced.
  const isFinal =
    responseCode >= 500 ? code === 'EMESSAGE' || code === 'EENVELOPE' : code === 'EMESSAGE' && !response;
  if (!isFinal) return mailUnavailable(error);
  const reason = response.slice(0, 200) || '552';
  return new Refusal('invalid', 'message-refused', MAIL_TEXTS.messageRefused(reason));
}

/** nodemailer reports an address with its domain in lower case, and perhaps in Punycode. */
function comparable(address: string): string {
  return address.replace(/[^@]*$/, domainToASCII).toLowerCase();
}

/** Hands a message to the SMTP server, signed in as the mailbox. Gives the recipients that it refused. */
export async function submitMessage(
  context: Context,
  mailbox: Mailbox,
  recipients: string[],
  message: Buffer,
): Promise<string[]> {
  const { settings } = context;
  if (!settings.MAILBOX_SMTP_URL) throw notConfigured('MAILBOX_SMTP_URL');
  const transport = smtpTransport(settings.MAILBOX_SMTP_URL, {
    user: mailbox.username,
    pass: mailbox.password,
  });
  const raw = Readable.from([message], { objectMode: false });
  const envelope = { from: mailbox.address, to: recipients, size: message.length };
  try {
    const { rejected = [] } = await transport.sendMail({
      raw,
      envelope,
      signal: AbortSignal.timeout(DEADLINE_MS),
    });
    const refused = new Set(rejected.map(comparable));
    return recipients.filter((address) => refused.has(comparable(address)));
  } catch (thrown) {
    const error = thrown as SmtpError;
    // Once the whole message has left and no answer came, nobody can know whether the server took it.
    if (raw.readableEnded && !error.responseCode && error.code !== 'EMESSAGE') throw sendUnconfirmed();
    // IMAP decides whether the password has changed, and then ends the mail session.
    if (error.code === 'EAUTH') await withMailbox(context, mailbox, () => Promise.resolve(), { fresh: true });
    throw refusalOf(error, recipients);
  } finally {
    transport.close();
  }
}
