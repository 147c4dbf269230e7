import { AdminScope } from '../../../src/shared/contract/admin';
import { findLiveAdminToken } from '../../storage/staff/admin-tokens.queries';
import { findSessionMember, type MemberRow } from '../../storage/staff/members.queries';
import { Refusal } from '../../utils/refusal';
import { ROLE_SCOPES } from '../../utils/staff-roles';
import { STAFF_TEXTS } from '../../utils/texts/staff.texts';
import { sha256 } from '../../utils/tokens';
import type { Context } from '../plumbing/context';

/** The person or the system behind an admin request. */
export interface Staff {
  readonly name: string;
  readonly scopes: readonly AdminScope[];
  /** Absent for a token. */
  readonly member?: MemberRow;
}

export const SESSION_PREFIX = 'tcw';

/** The brackets keep it apart from every name that a token can be given. */
const FIRST_TOKEN: Staff = { name: '(environment)', scopes: AdminScope.options };

export async function identifyStaff(context: Context, token: string): Promise<Staff | undefined> {
  const first = context.settings.TELECARE_ADMIN_TOKEN;
  const tokenHash = sha256(token);
  // Comparing hashes gives away nothing through the time it takes.
  if (first && sha256(first) === tokenHash) return FIRST_TOKEN;
  if (!token.startsWith(SESSION_PREFIX)) return findLiveAdminToken(context.db, tokenHash, context.now());
  const member = await findSessionMember(context.db, tokenHash, context.now());
  return member && { name: member.name, scopes: ROLE_SCOPES[member.role], member };
}

export function requireScope(staff: Staff, ...anyOf: AdminScope[]): void {
  if (anyOf.some((scope) => staff.scopes.includes(scope))) return;
  const text = staff.member
    ? STAFF_TEXTS.roleForbids
    : `This needs a token with the scope ${anyOf.join(' or ')}.`;
  throw new Refusal('forbidden', 'missing-scope', text);
}
