import { randomUUID } from 'node:crypto';
import type { Demo } from '../../sandbox/demo-server';
import { acceptInvitation } from '../../sandbox/demo/staff';
import type { StaffInvitation, StaffRole } from '../../src/shared/contract/staff';

/** A new member of staff, signed in. `api` is the admin API as them. */
export async function addStaff({ admin, sandbox }: Pick<Demo, 'admin' | 'sandbox'>, role: StaffRole) {
  const tag = randomUUID().slice(0, 6);
  const wanted = { name: `Test ${role} ${tag}`, email: `${role}.${tag}@example.test`, role };
  const password = 'lantern orchard pebble';
  const invitation = await admin.post<StaffInvitation>('/staff', wanted);
  const api = await acceptInvitation(admin, sandbox.authenticator, invitation, password);
  const code = (steps = 0) => sandbox.authenticator.codeOf(wanted.email, steps);
  return { ...invitation.member, password, api, token: api.token, code };
}
