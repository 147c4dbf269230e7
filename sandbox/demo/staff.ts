import { AdminClient } from '../../server/cli/admin-client';
import type {
  InvitationSetup,
  NewStaffMember,
  StaffInvitation,
  StaffMember,
  StaffSession,
} from '../../src/shared/contract/staff';
import type { Authenticator } from '../stand-ins/authenticator';
import { DEMO_PASSWORD } from './people';
import type { Seed } from './seed';

export const DEMO_STAFF: NewStaffMember[] = [
  { email: 'admin@example.test', name: 'Ada Lindqvist', role: 'admin' },
  { email: 'agent@example.test', name: 'Tomás Reyes', role: 'agent' },
  { email: 'billing@example.test', name: 'Birgit Okafor', role: 'billing' },
  { email: 'editor@example.test', name: 'Emre Vogel', role: 'editor' },
  { email: 'moderator@example.test', name: 'Mina Haddad', role: 'moderator' },
];

/** Does what a colleague does with an invitation, and gives the admin API as them. */
export async function acceptInvitation(
  admin: AdminClient,
  authenticator: Authenticator,
  { url, member }: StaffInvitation,
  newPassword = DEMO_PASSWORD,
): Promise<AdminClient> {
  const token = new URL(url).hash.slice(1);
  authenticator.add(member.email, (await admin.post<InvitationSetup>('/sign-in/setup', { token })).uri);
  const accept = (steps: number): Promise<StaffSession> =>
    admin.post('/sign-in/acceptance', {
      token,
      newPassword,
      oneTimeCode: authenticator.codeOf(member.email, steps),
    });
  // The code before leaves the present one for a sign-in. It is too old if the step has just ended.
  const { accessToken } = await accept(-1).catch(() => accept(-1));
  return new AdminClient(admin.url, accessToken);
}

/** The stand-in forgets its keys when the demo stops, so each start invites everyone again. */
export const seedStaff: Seed = async ({ admin, authenticator, staff }) => {
  const members = await admin.all<StaffMember>('/staff');
  for (const wanted of DEMO_STAFF) {
    const known = members.find(({ email, state }) => email === wanted.email && state !== 'removed');
    const invitation = known
      ? await admin.post<StaffInvitation>(`/staff/${known.id}/invitation`)
      : await admin.post<StaffInvitation>('/staff', wanted);
    staff[wanted.role] = await acceptInvitation(admin, authenticator, invitation);
  }
};
