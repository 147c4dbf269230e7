import type { Language } from '../../../src/shared/contract/common';
import type { Session, SessionRequest } from '../../../src/shared/contract/session';
import { selectAccountsOf } from '../../storage/accounts/memberships.queries';
import type { Db } from '../../storage/database';
import { adoptLanguage, markSignedIn, type PersonRow } from '../../storage/people/people.queries';
import { noteInstallation } from '../../storage/sign-in/installations.queries';
import {
  deleteReplacedSession,
  insertSession,
  keepNewestSessions,
  findOpenedBy,
  updateSession,
} from '../../storage/sign-in/sessions.queries';
import { after, DAY, HOUR } from '../../utils/durations';
import { newToken, sha256 } from '../../utils/tokens';
import { toMembership } from '../accounts/memberships';
import type { Context } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';
import { matchesHash } from './password-hash';

export const IDLE_LIFE_MS = 30 * DAY;
/** How long a request whose reply was lost may be repeated. */
export const REPEAT_WINDOW_MS = HOUR;
const REPEATS: Throttle = { name: 'session-repeat', limit: 10, windowMs: REPEAT_WINDOW_MS };
const MAX_SESSIONS_PER_PERSON = 50;
/** A shorter key could be guessed by someone who has the password but not the second step. */
const MIN_KEY_LENGTH = 16;

/** What any way into a session comes with. */
export interface Attempt extends SessionRequest {
  readonly idempotencyKey?: string | undefined;
  /** The app's. It becomes that of a person who has none. */
  readonly language?: Language;
}

function hashOf({ idempotencyKey = '' }: Attempt): string | undefined {
  return idempotencyKey.length >= MIN_KEY_LENGTH ? sha256(idempotencyKey) : undefined;
}

async function toSession(db: Db, personId: number, accessToken: string, expiresAt: Date): Promise<Session> {
  const accounts = (await selectAccountsOf(db, personId)).map(toMembership);
  return { userId: String(personId), accessToken, expiresAt: expiresAt.toISOString(), accounts };
}

export async function openSession(
  context: Context,
  db: Db,
  personId: number,
  attempt: Attempt = {},
): Promise<Session> {
  const accessToken = newToken('tcs');
  const now = context.now();
  const expiresAt = after(now, IDLE_LIFE_MS);
  await insertSession(db, {
    personId,
    tokenHash: sha256(accessToken),
    attemptHash: hashOf(attempt),
    deviceName: attempt.deviceName,
    createdAt: now,
    lastSeenAt: now,
    expiresAt,
  });
  await keepNewestSessions(db, personId, MAX_SESSIONS_PER_PERSON);
  if (attempt.language) await adoptLanguage(db, personId, attempt.language);
  return toSession(db, personId, accessToken, expiresAt);
}

/** Ends the installation's earlier session. True when it is not the person's first, and they have not used it before. */
export async function isNewInstallation(
  context: Context,
  trx: Db,
  personId: number,
  { installation, replaces }: Attempt,
): Promise<boolean> {
  const now = context.now();
  const hadSession = !!replaces && (await deleteReplacedSession(trx, personId, replaces));
  const wasKnown = !!installation && (await noteInstallation(trx, personId, sha256(installation), now));
  const isFirst = await markSignedIn(trx, personId, now);
  return !hadSession && !wasKnown && !isFirst;
}

async function openedBy(context: Context, personId: number, attempt: Attempt): Promise<number | undefined> {
  const attemptHash = hashOf(attempt);
  const since = after(context.now(), -REPEAT_WINDOW_MS);
  return attemptHash ? findOpenedBy(context.db, personId, attemptHash, since) : undefined;
}

/**
 * Gives the session that this attempt has already opened, with a new token. Its codes are spent, so a
 * repeat after a lost reply could not open another. Check the person's password first.
 */
export async function reopenSession(
  context: Context,
  personId: number,
  attempt: Attempt,
): Promise<Session | undefined> {
  const id = await openedBy(context, personId, attempt);
  if (!id) return undefined;
  const accessToken = newToken('tcs');
  const session = await updateSession(context.db, id, { tokenHash: sha256(accessToken) });
  return session && toSession(context.db, personId, accessToken, session.expiresAt);
}

/** For an attempt that set the password: after a lost reply, the password that it names is the person's. */
export async function repeatWithNewPassword(
  context: Context,
  { id, passwordHash }: PersonRow,
  attempt: Attempt & { newPassword: string },
): Promise<Session | undefined> {
  if (!(await openedBy(context, id, attempt))) return undefined;
  await spend(context, REPEATS, id);
  return (await matchesHash(attempt.newPassword, passwordHash))
    ? reopenSession(context, id, attempt)
    : undefined;
}
