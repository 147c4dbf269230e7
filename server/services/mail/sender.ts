import { LRUCache } from 'lru-cache';
import { DAY } from '../../utils/durations';
import { notConfigured } from '../../utils/refusal';
import { perServer, type Context } from '../plumbing/context';
import { imapPool } from './imap-pool';
import type { Mailbox } from './mail-sessions';
import { isWrongLogin } from './refusals';

/** RFC 2606 keeps `.invalid` from ever being a real domain. */
const NO_SUCH_DOMAIN = 'domain-check.invalid';

const ignoresDomain = perServer(() => new LRUCache<string, boolean>({ max: 100_000, ttl: 30 * DAY }));

async function opensUnderAnyDomain(context: Context, mailbox: Mailbox): Promise<boolean> {
  const pool = imapPool(context);
  const login = { ...mailbox, username: mailbox.username.replace(/@.*/, `@${NO_SUCH_DOMAIN}`) };
  try {
    return await pool.use(login, () => Promise.resolve(true), { fresh: true });
  } catch (error) {
    if (isWrongLogin(error)) return false;
    throw error;
  } finally {
    pool.release(login);
  }
}

/**
 * The login becomes the sender, and some mail servers let `ann` in as `ann@anywhere`. Without
 * MAILBOX_DOMAIN to name the real domains, a login proves its own only if it fails under a made-up one.
 */
export async function requireOwnDomain(context: Context, mailbox: Mailbox): Promise<void> {
  const { address } = mailbox;
  const domains = context.settings.MAILBOX_DOMAIN;
  // The setting may be newer than the mail session.
  if (domains?.includes(address.split('@')[1]?.toLowerCase() ?? '')) return;
  if (domains || !address.includes('@')) throw notConfigured('MAILBOX_DOMAIN');
  const known = ignoresDomain(context);
  if (!known.has(address)) known.set(address, await opensUnderAnyDomain(context, mailbox));
  if (known.get(address)) throw notConfigured('MAILBOX_DOMAIN');
}
