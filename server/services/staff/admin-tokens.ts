import {
  AdminScope,
  type AdminToken,
  type IssuedAdminToken,
  type NewAdminToken,
} from '../../../src/shared/contract/admin';
import {
  findLiveAdminToken,
  insertAdminToken,
  markAdminTokenRevoked,
  selectAdminTokens,
  type AdminTokenRow,
} from '../../storage/staff/admin-tokens.queries';
import { found, Refusal } from '../../utils/refusal';
import { newToken, sha256 } from '../../utils/tokens';
import type { Context } from '../context';

/** The staff system behind a request. */
export interface Staff {
  readonly name: string;
  readonly scopes: readonly AdminScope[];
}

/** The brackets keep it apart from every name that a token can be given. */
const FIRST_TOKEN: Staff = { name: '(environment)', scopes: AdminScope.options };

export async function identifyStaff(context: Context, token: string): Promise<Staff | undefined> {
  const first = context.settings.TELECARE_ADMIN_TOKEN;
  const tokenHash = sha256(token);
  // Comparing hashes gives away nothing through the time it takes.
  return first && sha256(first) === tokenHash ? FIRST_TOKEN : findLiveAdminToken(context.db, tokenHash);
}

export function requireScope(staff: Staff, ...anyOf: AdminScope[]): void {
  if (anyOf.some((scope) => staff.scopes.includes(scope))) return;
  throw new Refusal('forbidden', 'missing-scope', `This needs a token with the scope ${anyOf.join(' or ')}.`);
}

function toAdminToken({ name, scopes, createdAt, revokedAt }: AdminTokenRow): AdminToken {
  return { name, scopes, createdAt: createdAt.toISOString(), revokedAt: revokedAt?.toISOString() };
}

export async function issueAdminToken(
  context: Context,
  staff: Staff,
  wanted: NewAdminToken,
): Promise<IssuedAdminToken> {
  for (const scope of wanted.scopes) requireScope(staff, scope);
  const token = newToken('tca');
  const row = { ...wanted, tokenHash: sha256(token), createdAt: context.now(), revokedAt: null };
  if (!(await insertAdminToken(context.db, row))) {
    throw new Refusal('conflict', 'name-taken', `A token named "${wanted.name}" exists.`, { field: 'name' });
  }
  return { ...toAdminToken(row), token };
}

export async function listAdminTokens(context: Context): Promise<AdminToken[]> {
  return (await selectAdminTokens(context.db)).map(toAdminToken);
}

export async function revokeAdminToken(context: Context, name: string): Promise<void> {
  found(await markAdminTokenRevoked(context.db, name, context.now()));
}
