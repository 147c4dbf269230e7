import type { Profile, Session, SessionRequest, SignedInDevice } from '../../../src/shared/contract/session';
import { findCustomer } from '../../storage/accounts/customers.queries';
import {
  deleteAllSessions,
  deleteSession,
  deleteSessionsExcept,
  extendSession,
  findSessions,
  insertSession,
  keepNewestSessions,
  listLiveSessions,
} from '../../storage/accounts/sessions.queries';
import type { Db } from '../../storage/database';
import { after, DAY, HOUR } from '../../utils/durations';
import { found, notFound } from '../../utils/refusal';
import { newToken, sha256 } from '../../utils/tokens';
import { batched } from '../plumbing/batching';
import type { Context } from '../plumbing/context';
import { confirmPassword, requireCustomer } from './customers';
import { logSecurityEvent } from './security-log';

const IDLE_LIFE_MS = 30 * DAY;
const TOTAL_LIFE_MS = 365 * DAY;
/** Renewing on every request would turn every read into a write. */
const RENEW_AFTER_MS = HOUR;
const MAX_SESSIONS_PER_CUSTOMER = 50;

/** The customer behind a request. */
export interface Caller {
  readonly customerId: number;
  readonly sessionId: number;
  readonly expiresAt: Date;
}

export async function openSession(
  context: Context,
  db: Db,
  customerId: number,
  { deviceName, replaces }: SessionRequest = {},
): Promise<Session> {
  const accessToken = newToken('tcs');
  const now = context.now();
  const expiresAt = after(now, IDLE_LIFE_MS);
  const tokenHash = sha256(accessToken);
  await insertSession(db, { tokenHash, customerId, deviceName, createdAt: now, lastSeenAt: now, expiresAt });
  await keepNewestSessions(db, customerId, MAX_SESSIONS_PER_CUSTOMER, replaces);
  return { userId: String(customerId), accessToken, expiresAt: expiresAt.toISOString() };
}

// Never cached, so a sign-out holds everywhere at once.
const findSession = batched(500, async (db, hashes: readonly string[]) => {
  const rows = new Map((await findSessions(db, hashes)).map((row) => [row.tokenHash, row]));
  return hashes.map((hash) => rows.get(hash));
});

/** Finds a token's live session, and renews it. */
export async function identifyCustomer(context: Context, token: string): Promise<Caller | undefined> {
  const session = await findSession(context, sha256(token));
  const now = context.now();
  if (!session || session.expiresAt <= now) return undefined;
  let { expiresAt } = session;
  if (after(session.lastSeenAt, RENEW_AFTER_MS) <= now) {
    expiresAt = new Date(Math.min(now.getTime() + IDLE_LIFE_MS, session.createdAt.getTime() + TOTAL_LIFE_MS));
    await extendSession(context.db, session.id, now, expiresAt);
  }
  return { customerId: session.customerId, sessionId: session.id, expiresAt };
}

export async function readProfile(context: Context, caller: Caller): Promise<Profile> {
  const { id, username, name } = found(await findCustomer(context.db, caller.customerId));
  return { userId: String(id), username, name, expiresAt: caller.expiresAt.toISOString() };
}

export async function listDevices(context: Context, caller: Caller): Promise<SignedInDevice[]> {
  const sessions = await listLiveSessions(context.db, caller.customerId, context.now());
  return sessions.map((session) => ({
    id: String(session.id),
    deviceName: session.deviceName ?? undefined,
    createdAt: session.createdAt.toISOString(),
    lastSeenAt: session.lastSeenAt.toISOString(),
    current: session.id === caller.sessionId,
  }));
}

export async function endSession(context: Context, caller: Caller, sessionId: number): Promise<void> {
  if (!(await deleteSession(context.db, caller.customerId, sessionId))) throw notFound();
}

/** Needs the password, so that whoever holds one session cannot throw the owner out of the others. */
export async function signOutDevice(
  context: Context,
  caller: Caller,
  sessionId: number,
  password: string,
): Promise<void> {
  await confirmPassword(context, caller.customerId, password);
  await endSession(context, caller, sessionId);
}

export async function endSessionsAsStaff(context: Context, username: string): Promise<void> {
  const { id } = await requireCustomer(context, username);
  await deleteSessionsExcept(context.db, id);
  logSecurityEvent(context, 'signed-out-by-staff', id);
}

export async function endEveryonesSessions(context: Context): Promise<{ ended: number }> {
  const ended = await deleteAllSessions(context.db);
  logSecurityEvent(context, 'everyone-signed-out');
  return { ended };
}
