import type { PasswordChange } from '../../../src/shared/contract/session';
import type {
  InvitationAcceptance,
  InvitationSetup,
  StaffProfile,
  StaffSession,
  StaffSignIn,
} from '../../../src/shared/contract/staff';
import type { Db } from '../../storage/database';
import {
  deleteStaffSession,
  deleteStaffSessions,
  insertStaffSession,
  lockMember,
  updateMember,
  type MemberRow,
} from '../../storage/staff/members.queries';
import { after, HOUR } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import { ROLE_SCOPES } from '../../utils/staff-roles';
import { SIGN_IN_TEXTS } from '../../utils/texts/sign-in.texts';
import { STAFF_TEXTS } from '../../utils/texts/staff.texts';
import { newToken, sha256 } from '../../utils/tokens';
import { afterCode, isRecoveryCode, newSetup, longCodeHash } from '../sign-in/one-time-codes';
import { hashSecret, matchesHash } from '../sign-in/password-hash';
import { requireStrongPassword } from '../sign-in/password-strength';
import { requireUnleakedPassword } from '../sign-in/pwned-passwords';
import { countCodeTry, forgiveTries, wrongCode } from '../sign-in/second-factor';
import { forgiveSignIns, spendSignIn } from '../sign-in/sign-in';
import type { Context } from '../plumbing/context';
import { toStaffMember } from './members';
import { refundCeilingOf } from './refund-ceilings';
import { SESSION_PREFIX, type Staff } from './staff';

/** A long shift. Use does not extend it. */
const SESSION_LIFE_MS = 12 * HOUR;

/** Usernames are in lower case, so no customer shares a count of tries with a member of staff. */
const subjectOf = (email: string): string => `STAFF ${email}`;

function profileOf(context: Context, member: MemberRow): StaffProfile {
  return {
    member: toStaffMember(member),
    scopes: [...ROLE_SCOPES[member.role]],
    refundCeiling: refundCeilingOf(context, member.role),
  };
}

export function readStaffProfile(context: Context, staff: Staff): StaffProfile {
  return profileOf(context, found(staff.member));
}

/** Spends the code and opens the session, for a member whose row the transaction holds. */
async function openSession(context: Context, trx: Db, row: MemberRow, code: string): Promise<StaffSession> {
  const now = context.now();
  const spent = row.secret && afterCode({ ...row, secret: row.secret }, code, now);
  if (!spent) {
    context.log.info({ event: 'wrong-second-factor', member: row.id }, 'security');
    throw wrongCode();
  }
  const { lastStep, recoveryHashes } = spent;
  const member = await updateMember(trx, row.id, { lastStep, recoveryHashes, signedInAt: now });
  const accessToken = newToken(SESSION_PREFIX);
  const expiresAt = after(now, SESSION_LIFE_MS);
  await insertStaffSession(trx, { tokenHash: sha256(accessToken), memberId: row.id, expiresAt });
  context.log.info({ event: 'signed-in', member: row.id }, 'security');
  return { ...profileOf(context, member), accessToken };
}

function wrongCredentials(): Refusal {
  return new Refusal('invalid', 'wrong-credentials', STAFF_TEXTS.wrongCredentials);
}

export async function signInStaff(
  context: Context,
  attempt: StaffSignIn,
  address: string,
): Promise<StaffSession> {
  const email = attempt.email.toLowerCase();
  const subject = subjectOf(email);
  await spendSignIn(context, { subjects: [subject] }, address);
  const known = await lockMember(context.db, 'email', email);
  if (!(await matchesHash(attempt.password, known?.passwordHash)) || !known?.passwordHash) {
    context.log.info({ event: 'wrong-password', member: known?.id }, 'security');
    throw wrongCredentials();
  }
  await forgiveSignIns(context, subject, address);
  await countCodeTry(context, subject, attempt.oneTimeCode);
  const session = await context.db.transaction().execute(async (trx) => {
    const member = await lockMember(trx, 'id', known.id);
    // They may have been removed, or invited again, while the password was checked.
    if (member?.passwordHash !== known.passwordHash) throw wrongCredentials();
    return openSession(context, trx, member, attempt.oneTimeCode);
  });
  await forgiveTries(context, subject);
  return session;
}

export function signOutStaff(context: Context, token: string): Promise<void> {
  return deleteStaffSession(context.db, sha256(token));
}

async function lockInvited(context: Context, db: Db, token: string): Promise<MemberRow> {
  const member = await lockMember(db, 'invitationHash', sha256(token));
  if (member?.invitationExpiresAt && member.invitationExpiresAt > context.now()) return member;
  throw new Refusal('not-found', 'invitation-ended', STAFF_TEXTS.invitationEnded);
}

/** Each call makes a new key, so a key that someone else has seen is of no use to them. */
export function beginInvitation(context: Context, token: string): Promise<InvitationSetup> {
  return context.db.transaction().execute(async (trx) => {
    const { id, email } = await lockInvited(context, trx, token);
    const setup = newSetup(`${context.operator.name} staff`, email);
    const recoveryHashes = setup.recoveryCodes.map(longCodeHash);
    const member = await updateMember(trx, id, { secret: setup.secret, recoveryHashes, lastStep: 0 });
    return { ...setup, member: toStaffMember(member) };
  });
}

async function hashNewPassword(context: Context, email: string, password: string): Promise<string> {
  await requireStrongPassword(context, password, { username: email, field: 'newPassword' });
  await requireUnleakedPassword(context, password, 'newPassword');
  return hashSecret(password);
}

export async function acceptInvitation(
  context: Context,
  { token, newPassword, oneTimeCode }: InvitationAcceptance,
): Promise<StaffSession> {
  const { email } = await lockInvited(context, context.db, token);
  // Only the authenticator app's own code shows that it has the key.
  if (isRecoveryCode(oneTimeCode)) throw wrongCode();
  const passwordHash = await hashNewPassword(context, email, newPassword);
  return context.db.transaction().execute(async (trx) => {
    const { id } = await lockInvited(context, trx, token);
    const member = await updateMember(trx, id, { passwordHash, invitationHash: null });
    return openSession(context, trx, member, oneTimeCode);
  });
}

/** Ends every session of theirs but the one with this token. */
export async function changeStaffPassword(
  context: Context,
  { staff, token, address }: { staff: Staff; token: string; address: string },
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { id, email, passwordHash: current } = found(staff.member);
  const wrongPassword = new Refusal('invalid', 'wrong-password', SIGN_IN_TEXTS.wrongPassword, {
    field: 'currentPassword',
  });
  await spendSignIn(context, { subjects: [subjectOf(email)] }, address);
  if (!(await matchesHash(currentPassword, current))) throw wrongPassword;
  await forgiveSignIns(context, subjectOf(email), address);
  const passwordHash = await hashNewPassword(context, email, newPassword);
  await context.db.transaction().execute(async (trx) => {
    if ((await lockMember(trx, 'id', id))?.passwordHash !== current) throw wrongPassword;
    await updateMember(trx, id, { passwordHash });
    await deleteStaffSessions(trx, id, sha256(token));
  });
}
