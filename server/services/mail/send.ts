import { Semaphore, withTimeout } from 'async-mutex';
import type { OutgoingMail, SendResult } from '../../../src/shared/contract/mail';
import { deleteHandover, insertHandover } from '../../storage/mail/mail.queries';
import { HOUR, SECOND } from '../../utils/durations';
import { busy, Refusal } from '../../utils/refusal';
import { sha256 } from '../../utils/tokens';
import { perServer, type Context } from '../plumbing/context';
import { beginWrite, finishWrite } from '../plumbing/idempotency';
import { spend, type Throttle } from '../plumbing/throttle';
import { addresseesOf, composeMessage, type Addressees } from './compose';
import { ensureFolder } from './folders';
import { withMailbox, type Mailbox } from './mail-sessions';
import { setFlag } from './messages';
import { requireOwnDomain } from './sender';
import { sendUnconfirmed, submitMessage, UNCONFIRMED } from './submit';

const SENDS: Throttle = { name: 'mail-send', limit: 200, windowMs: HOUR };
const MAX_SMTP_CONNECTIONS = 20;

const smtpTurns = perServer(() => withTimeout(new Semaphore(MAX_SMTP_CONNECTIONS), 5 * SECOND, busy()));

/** What is kept for a retry. It names recipients by position, so that the database holds no address. */
interface Outcome {
  refusedAt: number[];
  copyFailed: boolean;
}

/** Notes the attempt first, so that not even a server that dies half-way lets a retry send again. */
async function submitOnce(
  context: Context,
  writeId: string,
  submit: () => Promise<string[]>,
): Promise<string[]> {
  if (!(await insertHandover(context.db, writeId, context.now()))) throw sendUnconfirmed();
  try {
    return await submit();
  } catch (error) {
    if (error instanceof Refusal && error.code !== UNCONFIRMED) await deleteHandover(context.db, writeId);
    throw error;
  }
}

/** The message has gone out, so nothing here may fail the send. False when Sent did not take the copy. */
async function fileCopy(context: Context, mailbox: Mailbox, message: Buffer): Promise<boolean> {
  const { settings, log } = context;
  if (!settings.MAILBOX_SAVE_SENT) return true;
  try {
    // Found in a step of its own, which may be repeated on a new connection. The APPEND may not.
    const sent = await withMailbox(context, mailbox, (client) => ensureFolder(client, settings, 'sent'));
    return Boolean(
      await withMailbox(context, mailbox, (client) => client.append(sent, message, ['\\Seen']), {}),
    );
  } catch (err) {
    log.warn({ err }, 'a sent message could not be filed');
    return false;
  }
}

async function deliver(
  context: Context,
  mailbox: Mailbox,
  mail: OutgoingMail,
  addressees: Addressees,
  writeId: string,
): Promise<Outcome> {
  await spend(context, SENDS, mailbox.address.toLowerCase());
  const message = await composeMessage(context, mailbox, mail, addressees);
  const refused = await smtpTurns(context).runExclusive(() =>
    submitOnce(context, writeId, () => submitMessage(context, mailbox, addressees.all, message)),
  );
  const copyFailed = !(await fileCopy(context, mailbox, message));
  if (mail.inReplyTo && !copyFailed) {
    await setFlag(context, mailbox, mail.inReplyTo, '\\Answered', true).catch(() => undefined);
  }
  return { refusedAt: refused.map((address) => addressees.all.indexOf(address)), copyFailed };
}

/** Sends at most once for each `writeId`. A retry gets the first attempt's answer. */
export async function sendMail(
  context: Context,
  mailbox: Mailbox,
  mail: OutgoingMail,
  writeId: string,
): Promise<SendResult> {
  await requireOwnDomain(context, mailbox);
  const addressees = addresseesOf(mail);
  const earlier = await beginWrite(
    context,
    writeId,
    sha256(JSON.stringify([mailbox.address.toLowerCase(), mail])),
  );
  let outcome = earlier?.body ? (JSON.parse(earlier.body) as Outcome) : undefined;
  if (!outcome) {
    outcome = await deliver(context, mailbox, mail, addressees, writeId).catch(async (error: unknown) => {
      await finishWrite(context, writeId, 500, null);
      throw error;
    });
    await finishWrite(context, writeId, 200, JSON.stringify(outcome)).catch((err: unknown) =>
      context.log.error({ err }, 'could not record a sent message'),
    );
  }
  const { refusedAt, copyFailed } = outcome;
  return { refused: addressees.all.filter((_, index) => refusedAt.includes(index)), copyFailed };
}
