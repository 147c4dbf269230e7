import type { ImapFlow } from 'imapflow';
import type { MailSession } from '../../../src/shared/contract/mail';
import type { Credentials } from '../../../src/shared/contract/session';
import { isLocalPart, isMailAddress } from '../../../src/utils/mail-address';
import { deleteMailSession, findLiveMailSession, insertMailSession } from '../../storage/mail/mail.queries';
import { after, DAY, HOUR, MINUTE } from '../../utils/durations';
import { newToken, sha256 } from '../../utils/tokens';
import type { Caller } from '../accounts/caller';
import type { Context } from '../plumbing/context';
import { forgive, spend, type Throttle } from '../plumbing/throttle';
import type { MailLogin } from './imap-client';
import { imapPool, type UseOptions } from './imap-pool';
import { isWrongLogin, mailSessionEnded, wrongLogin } from './refusals';
import { sealLogin, unsealLogin } from './sealed-login';

const LIFE_MS = 14 * DAY;
const MAX_PER_ACCOUNT_SESSION = 10;

// The mail server sees all guesses come from this server, so it is here that they must be stopped.
const PER_CUSTOMER_AND_MAILBOX: Throttle = { name: 'mail-sign-in', limit: 5, windowMs: 15 * MINUTE };
const PER_CUSTOMER: Throttle = { name: 'mail-sign-in-customer', limit: 60, windowMs: HOUR };
const PER_MAILBOX: Throttle = { name: 'mail-sign-in-mailbox', limit: 50, windowMs: HOUR };

/** The mailbox behind a request. */
export interface Mailbox extends MailLogin {
  readonly tokenHash: string;
  readonly address: string;
  /** The account session that opened it. */
  readonly personId: number;
}

function addressOf({ settings }: Context, username: string): string {
  const domain = settings.MAILBOX_DOMAIN?.[0];
  return username.includes('@') || !domain ? username : `${username}@${domain}`;
}

/**
 * The username becomes the sender. A mail server that ignores a login's domain would let `ann` in as
 * `ann@anywhere`, and SASL parts its fields with control characters, so neither reaches it.
 */
function couldBeLogin({ settings }: Context, { username, password }: Credentials): boolean {
  if (/\p{Cc}/u.test(password)) return false;
  const domain = username.split('@')[1]?.toLowerCase();
  if (domain === undefined) return isLocalPart(username);
  return isMailAddress(username) && (settings.MAILBOX_DOMAIN?.includes(domain) ?? true);
}

async function proveLogin(context: Context, caller: Caller, login: MailLogin): Promise<void> {
  const pool = imapPool(context);
  const mailbox = addressOf(context, login.username).toLowerCase();
  const attempt = `${caller.personId} ${mailbox}`;
  await spend(context, PER_CUSTOMER_AND_MAILBOX, attempt);
  await spend(context, PER_CUSTOMER, caller.personId);
  await spend(context, PER_MAILBOX, mailbox);
  if (!couldBeLogin(context, login)) throw wrongLogin();
  try {
    await pool.use(login, () => Promise.resolve(), { fresh: true });
  } catch (error) {
    // Trying again during an outage is not guessing.
    if (!isWrongLogin(error)) await forgive(context, [PER_CUSTOMER_AND_MAILBOX, attempt]);
    throw error;
  }
  await forgive(context, [PER_CUSTOMER_AND_MAILBOX, attempt], [PER_MAILBOX, mailbox]);
}

export async function openMailSession(
  context: Context,
  caller: Caller,
  credentials: Credentials,
  clientAddress: string,
): Promise<MailSession> {
  await proveLogin(context, caller, { ...credentials, clientAddress });
  const accessToken = newToken('tcm');
  const row = {
    tokenHash: sha256(accessToken),
    sessionId: caller.sessionId,
    sealedLogin: sealLogin(accessToken, credentials),
    expiresAt: after(context.now(), LIFE_MS),
  };
  if (!(await insertMailSession(context.db, row, MAX_PER_ACCOUNT_SESSION))) throw mailSessionEnded();
  const address = addressOf(context, credentials.username);
  return { accessToken, expiresAt: row.expiresAt.toISOString(), address };
}

export async function identifyMailbox(
  context: Context,
  token: string,
  clientAddress: string,
): Promise<Mailbox> {
  const tokenHash = sha256(token);
  const session = await findLiveMailSession(context.db, tokenHash, context.now());
  if (!session) throw mailSessionEnded();
  const { sealedLogin, personId } = session;
  const login = unsealLogin(token, sealedLogin);
  return { ...login, clientAddress, tokenHash, personId, address: addressOf(context, login.username) };
}

export async function endMailSession(context: Context, mailbox: Mailbox): Promise<void> {
  await deleteMailSession(context.db, mailbox.tokenHash);
  imapPool(context).release(mailbox);
}

/** Runs a task on the mailbox's connection. A password that no longer works ends the mail session. */
export async function withMailbox<T>(
  context: Context,
  mailbox: Mailbox,
  task: (client: ImapFlow) => Promise<T>,
  options: UseOptions = { repeatable: true },
): Promise<T> {
  try {
    return await imapPool(context).use(mailbox, task, options);
  } catch (error) {
    if (!isWrongLogin(error)) throw error;
    await endMailSession(context, mailbox);
    throw mailSessionEnded();
  }
}
