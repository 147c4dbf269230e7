import type {
  Colleague,
  NewStaffMember,
  StaffInvitation,
  StaffMember,
  StaffMemberChange,
  StaffRole,
} from '../../../src/shared/contract/staff';
import type { Db } from '../../storage/database';
import {
  deleteStaffSessions,
  insertMember,
  lockMember,
  selectMembers,
  updateMember,
  type MemberRow,
} from '../../storage/staff/members.queries';
import { after, DAY } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import { ROLE_SCOPES } from '../../utils/staff-roles';
import { STAFF_TEXTS } from '../../utils/texts/staff.texts';
import { newToken, sha256 } from '../../utils/tokens';
import type { Context } from '../plumbing/context';
import { requireScope, type Staff } from './staff';

const INVITATION_LIFE_MS = 3 * DAY;
const NO_CREDENTIALS = { passwordHash: null, secret: null, recoveryHashes: [], invitationHash: null };

export function toStaffMember(row: MemberRow): StaffMember {
  return {
    id: String(row.id),
    name: row.name,
    email: row.email,
    role: row.role,
    state: row.removedAt ? 'removed' : row.passwordHash ? 'active' : 'invited',
    createdAt: row.createdAt.toISOString(),
    signedInAt: row.signedInAt?.toISOString(),
  };
}

export async function listMembers(context: Context): Promise<StaffMember[]> {
  return (await selectMembers(context.db)).map(toStaffMember);
}

export async function readMember(context: Context, id: number): Promise<StaffMember> {
  return toStaffMember(found(await lockMember(context.db, 'id', id)));
}

/** Those who can be given a conversation. */
export async function listColleagues(context: Context): Promise<Colleague[]> {
  const members = await listMembers(context);
  return members.filter(({ state, role }) => state === 'active' && ROLE_SCOPES[role].includes('support'));
}

/** Otherwise a token could become more than it is, by inviting itself. */
function requireRightsOf(staff: Staff, role: StaffRole): void {
  for (const scope of ROLE_SCOPES[role]) requireScope(staff, scope);
}

/** Nobody changes their own standing, so the last admin cannot lock everyone out. */
function changeMember<T>(
  context: Context,
  staff: Staff,
  id: number,
  change: (trx: Db) => Promise<T>,
): Promise<T> {
  if (staff.member?.id === id) throw new Refusal('conflict', 'not-yourself', STAFF_TEXTS.notYourself);
  return context.db.transaction().execute(async (trx) => {
    requireRightsOf(staff, found(await lockMember(trx, 'id', id)).role);
    return change(trx);
  });
}

async function issueInvitation(context: Context, trx: Db, id: number): Promise<StaffInvitation> {
  const token = newToken('tci');
  const invitationExpiresAt = after(context.now(), INVITATION_LIFE_MS);
  const invitation = { invitationHash: sha256(token), invitationExpiresAt };
  return {
    member: toStaffMember(await updateMember(trx, id, { ...NO_CREDENTIALS, ...invitation })),
    // After the #, the token reaches no log of a server or a proxy.
    url: `${context.publicUrl()}/staff/join#${token}`,
    expiresAt: invitationExpiresAt.toISOString(),
  };
}

export function inviteMember(
  context: Context,
  staff: Staff,
  wanted: NewStaffMember,
): Promise<StaffInvitation> {
  requireRightsOf(staff, wanted.role);
  return context.db.transaction().execute(async (trx) => {
    const member = await insertMember(trx, { ...wanted, createdAt: context.now() });
    if (!member) throw new Refusal('conflict', 'member-exists', STAFF_TEXTS.memberExists);
    return issueInvitation(context, trx, member.id);
  });
}

/** For a lost invitation, password or phone. The old password, second step and sessions end now. */
export function inviteAgain(context: Context, staff: Staff, id: number): Promise<StaffInvitation> {
  return changeMember(context, staff, id, async (trx) => {
    await deleteStaffSessions(trx, id);
    return issueInvitation(context, trx, id);
  });
}

export function changeRole(
  context: Context,
  staff: Staff,
  id: number,
  { role }: StaffMemberChange,
): Promise<StaffMember> {
  requireRightsOf(staff, role);
  return changeMember(context, staff, id, async (trx) =>
    toStaffMember(await updateMember(trx, id, { role })),
  );
}

export function removeMember(context: Context, staff: Staff, id: number): Promise<void> {
  return changeMember(context, staff, id, async (trx) => {
    await updateMember(trx, id, { ...NO_CREDENTIALS, removedAt: context.now() });
    await deleteStaffSessions(trx, id);
  });
}
