import { randomInt } from 'node:crypto';
import type {
  NewVerification,
  Verification,
  VerificationAnswer,
  VerificationPrompt,
} from '../../../src/shared/contract/verifications';
import { VERIFICATION_NUMBER } from '../../../src/shared/limits';
import type { AccountRow } from '../../storage/accounts/accounts.queries';
import {
  findLatestVerification,
  insertVerification,
  lockVerification,
  updateVerification,
  type VerificationRow,
} from '../../storage/customers/verifications.queries';
import { findPerson } from '../../storage/people/people.queries';
import { after, HOUR, MINUTE } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import type { Text } from '../../utils/texts/text';
import { VERIFICATION_TEXTS } from '../../utils/texts/verification.texts';
import { requireAccount } from '../accounts/corrections';
import { notify } from '../notifications/notify';
import type { Context } from '../plumbing/context';
import { sendLetter } from '../plumbing/relay';
import { spend, type Throttle } from '../plumbing/throttle';
import { hashSecret, matchesHash } from '../sign-in/password-hash';
import type { Staff } from '../staff/staff';
import { callerCheck } from './verifications.notifications';

const WAIT_MINUTES = 10;
/** About one call. */
const COUNTS_FOR_MS = 30 * MINUTE;
const MAX_ATTEMPTS = 3;
const CHECKS: Throttle = { name: 'caller-check', limit: 6, windowMs: HOUR };

const digits = (count: number): string => String(randomInt(10 ** (count - 1), 10 ** count));

function stateOf(row: VerificationRow, now: Date): Verification['state'] {
  const isOpen = row.state === 'waiting' || row.state === 'confirmed';
  return isOpen && row.expiresAt <= now ? 'expired' : row.state;
}

function toVerification(row: VerificationRow, now: Date): Verification {
  const state = stateOf(row, now);
  const number = row.method === 'app' && state === 'waiting' ? row.secret : undefined;
  return { id: String(row.id), method: row.method, state, number, expiresAt: row.expiresAt.toISOString() };
}

function latestOf(
  context: Context,
  { name, member }: Staff,
  accountId: number,
): Promise<VerificationRow | undefined> {
  return findLatestVerification(context.db, { accountId, staffName: name, memberId: member?.id ?? null });
}

/** Mails a code, and gives its hash. */
async function mailCode(context: Context, account: AccountRow): Promise<string> {
  if (!account.email) throw new Refusal('conflict', 'no-email-address', VERIFICATION_TEXTS.noAddress);
  const { name, languages } = context.operator;
  const language = account.language ?? languages[0];
  const code = digits(6);
  await sendLetter(context, {
    to: account.email,
    subject: VERIFICATION_TEXTS.codeSubject(name)[language],
    text: VERIFICATION_TEXTS.codeMail(name, code, WAIT_MINUTES)[language],
  });
  return hashSecret(code);
}

/**
 * The app asks for a number that only the agent can tell. A plain "yes" could come from a holder who
 * taps without reading, while somebody else is on the line.
 */
export async function beginVerification(
  context: Context,
  staff: Staff,
  username: string,
  { method }: NewVerification,
): Promise<Verification> {
  const account = await requireAccount(context, username);
  await spend(context, CHECKS, account.id);
  const secret = method === 'app' ? digits(VERIFICATION_NUMBER.max) : await mailCode(context, account);
  const now = context.now();
  return context.db.transaction().execute(async (trx) => {
    const row = await insertVerification(trx, {
      accountId: account.id,
      staffName: staff.name,
      memberId: staff.member?.id,
      method,
      secret,
      state: 'waiting',
      createdAt: now,
      expiresAt: after(now, WAIT_MINUTES * MINUTE),
    });
    const cause = { to: { accountId: account.id }, key: String(row.id), data: {} };
    if (method === 'app') await notify(context, trx, callerCheck, cause);
    return toVerification(row, now);
  });
}

/** This member's latest check of this customer, if there is one. */
export async function readVerification(
  context: Context,
  staff: Staff,
  accountId: number,
): Promise<Verification | undefined> {
  const row = await latestOf(context, staff, accountId);
  return row && toVerification(row, context.now());
}

/** Those who may replace every customer by an import gain nothing from this check, so it spares them. */
export async function requireVerifiedCaller(context: Context, staff: Staff, username: string): Promise<void> {
  if (staff.scopes.includes('customers')) return;
  const { id } = await requireAccount(context, username);
  if ((await readVerification(context, staff, id))?.state === 'confirmed') return;
  throw new Refusal('conflict', 'verification-needed', VERIFICATION_TEXTS.needed);
}

type Outcome = 'confirmed' | 'declined' | 'wrong';

/** Saves an answer under the row's lock, so that guesses sent side by side cannot outrun the count. */
async function settle(
  context: Context,
  { accountId, id }: VerificationRow,
  outcome: Outcome,
  wrong: { field: string; text: Text },
): Promise<Verification> {
  const now = context.now();
  const settled = await context.db.transaction().execute(async (trx) => {
    const row = found(await lockVerification(trx, accountId, id));
    // The same answer again, after a lost reply.
    if (stateOf(row, now) === outcome) return row;
    if (stateOf(row, now) !== 'waiting')
      throw new Refusal('conflict', 'verification-ended', VERIFICATION_TEXTS.ended);
    if (outcome !== 'wrong')
      return updateVerification(trx, id, { state: outcome, expiresAt: after(now, COUNTS_FOR_MS) });
    const attempts = row.attempts + 1;
    return updateVerification(trx, id, { attempts, state: attempts < MAX_ATTEMPTS ? 'waiting' : 'failed' });
  });
  if (outcome === 'wrong') throw new Refusal('invalid', 'wrong-code', wrong.text, { field: wrong.field });
  return toVerification(settled, now);
}

export async function confirmMailedCode(
  context: Context,
  staff: Staff,
  username: string,
  code: string,
): Promise<Verification> {
  const latest = await latestOf(context, staff, (await requireAccount(context, username)).id);
  // The agent knows the number of a prompt, so only the customer's app may confirm that.
  const row = found(latest?.method === 'email' ? latest : undefined);
  const isRight = await matchesHash(code.replace(/\s/g, ''), row.secret);
  return settle(context, row, isRight ? 'confirmed' : 'wrong', {
    field: 'code',
    text: VERIFICATION_TEXTS.wrongCode,
  });
}

/** A prompt goes to the account's holder, whichever account they have open. */
async function promptOf(context: Context, personId: number): Promise<VerificationRow | undefined> {
  const accountId = (await findPerson(context.db, personId))?.ownAccountId;
  const row = accountId ? await findLatestVerification(context.db, { accountId }) : undefined;
  return row?.method === 'app' ? row : undefined;
}

export async function listPrompts(context: Context, personId: number): Promise<VerificationPrompt[]> {
  const row = await promptOf(context, personId);
  if (!row || stateOf(row, context.now()) !== 'waiting') return [];
  return [
    { id: String(row.id), createdAt: row.createdAt.toISOString(), expiresAt: row.expiresAt.toISOString() },
  ];
}

export async function answerPrompt(
  context: Context,
  personId: number,
  id: number,
  { number }: VerificationAnswer,
): Promise<void> {
  const latest = await promptOf(context, personId);
  const row = found(latest?.id === id ? latest : undefined);
  const outcome = number === null ? 'declined' : number.trim() === row.secret ? 'confirmed' : 'wrong';
  await settle(context, row, outcome, { field: 'number', text: VERIFICATION_TEXTS.wrongNumber });
}
