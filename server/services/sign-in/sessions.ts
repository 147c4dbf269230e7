import type { Profile, ListedSession } from '../../../src/shared/contract/session';
import { groupBy } from '../../../src/utils/group-by';
import { findPerson } from '../../storage/people/people.queries';
import {
  deleteAllSessions,
  deleteSession,
  deleteSessionByHash,
  deleteSessionsExcept,
  updateSession,
  findSessions,
  listLiveSessions,
} from '../../storage/sign-in/sessions.queries';
import { selectAccountsOf } from '../../storage/accounts/memberships.queries';
import { after, DAY, HOUR } from '../../utils/durations';
import { found, notFound, Refusal } from '../../utils/refusal';
import { ACCOUNT_TEXTS } from '../../utils/texts/account.texts';
import { sha256 } from '../../utils/tokens';
import type { Caller } from '../accounts/caller';
import { batched } from '../plumbing/batching';
import type { Context } from '../plumbing/context';
import { inPassing } from '../plumbing/in-passing';
import { confirmPassword, requirePerson, signInNameOf } from '../people/people';
import { toMembership } from '../accounts/memberships';
import { IDLE_LIFE_MS } from './open-session';
import { logSecurityEvent } from './security-log';

const TOTAL_LIFE_MS = 365 * DAY;
/** Renewing on every request would turn every read into a write. */
const RENEW_AFTER_MS = HOUR;

// Never cached, so a sign-out, a removal from a household or a suspension holds everywhere at once.
const readSession = batched(500, async (db, hashes: readonly string[]) => {
  const rows = groupBy(await findSessions(db, hashes), (row) => row.tokenHash);
  return hashes.map((hash) => rows.get(hash) ?? []);
});

/** Finds a token's live session, and renews it. Without `wantedAccount`, a person acts in their own, or their oldest. */
export async function identifyCaller(
  context: Context,
  token: string,
  wantedAccount?: string,
): Promise<Caller | undefined> {
  const rows = await readSession(context, sha256(token));
  const [session] = rows;
  const now = context.now();
  if (!session || session.expiresAt <= now) return undefined;
  const { id: sessionId, personId } = session;
  const membership = wantedAccount
    ? rows.find(({ accountId }) => String(accountId) === wantedAccount)
    : (rows.find(({ accountId }) => accountId === personId) ?? session);
  const { accountId, role, state, connectionId } = membership ?? {};
  if (!accountId || !role || !state) {
    throw new Refusal(
      session.accountId ? 'forbidden' : 'unauthenticated',
      'not-a-member',
      ACCOUNT_TEXTS.notAMember,
    );
  }
  let { expiresAt } = session;
  if (after(session.lastSeenAt, RENEW_AFTER_MS) <= now) {
    expiresAt = new Date(Math.min(now.getTime() + IDLE_LIFE_MS, session.createdAt.getTime() + TOTAL_LIFE_MS));
    await inPassing(context, updateSession(context.db, sessionId, { lastSeenAt: now, expiresAt }));
  }
  const onlyConnectionId = role === 'member' ? (connectionId ?? 0) : undefined;
  return { personId, accountId, role, state, onlyConnectionId, sessionId, expiresAt };
}

export async function readProfile(context: Context, caller: Caller): Promise<Profile> {
  const person = found(await findPerson(context.db, caller.personId));
  return {
    userId: String(person.id),
    username: signInNameOf(person),
    name: person.name,
    expiresAt: caller.expiresAt.toISOString(),
    accounts: (await selectAccountsOf(context.db, person.id)).map(toMembership),
  };
}

export async function listSessions(context: Context, caller: Caller): Promise<ListedSession[]> {
  const sessions = await listLiveSessions(context.db, caller.personId, context.now());
  return sessions.map((session) => ({
    id: String(session.id),
    deviceName: session.deviceName ?? undefined,
    createdAt: session.createdAt.toISOString(),
    lastSeenAt: session.lastSeenAt.toISOString(),
    current: session.id === caller.sessionId,
  }));
}

export async function endSession(context: Context, caller: Caller, sessionId: number): Promise<void> {
  if (!(await deleteSession(context.db, caller.personId, sessionId))) throw notFound();
}

/** The hash opens nothing, and all that it can do is this. */
export async function endSessionByHash(context: Context, tokenHash: string): Promise<void> {
  await deleteSessionByHash(context.db, tokenHash);
}

/** Needs the password, so that whoever holds one session cannot throw the owner out of the others. */
export async function endOtherSession(
  context: Context,
  caller: Caller,
  sessionId: number,
  password: string,
): Promise<void> {
  await confirmPassword(context, caller.personId, password);
  await endSession(context, caller, sessionId);
}

export async function endSessionsAsStaff(context: Context, username: string): Promise<void> {
  const { id } = await requirePerson(context, username);
  await deleteSessionsExcept(context.db, id);
  logSecurityEvent(context, 'signed-out-by-staff', id);
}

export async function endEveryonesSessions(context: Context): Promise<{ ended: number }> {
  const ended = await deleteAllSessions(context.db);
  logSecurityEvent(context, 'everyone-signed-out');
  return { ended };
}
