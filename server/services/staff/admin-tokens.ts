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
import { after, DAY } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import { newToken, sha256 } from '../../utils/tokens';
import type { Context } from '../plumbing/context';

/** The staff system behind a request. */
export interface Staff {
  readonly name: string;
  readonly scopes: readonly AdminScope[];
}

const EXPIRY_NOTICE_MS = 30 * DAY;

/** The brackets keep it apart from every name that a token can be given. */
const FIRST_TOKEN: Staff = { name: '(environment)', scopes: AdminScope.options };

export async function identifyStaff(context: Context, token: string): Promise<Staff | undefined> {
  const first = context.settings.TELECARE_ADMIN_TOKEN;
  const tokenHash = sha256(token);
  // Comparing hashes gives away nothing through the time it takes.
  return first && sha256(first) === tokenHash
    ? FIRST_TOKEN
    : findLiveAdminToken(context.db, tokenHash, context.now());
}

export function requireScope(staff: Staff, ...anyOf: AdminScope[]): void {
  if (anyOf.some((scope) => staff.scopes.includes(scope))) return;
  throw new Refusal('forbidden', 'missing-scope', `This needs a token with the scope ${anyOf.join(' or ')}.`);
}

function toAdminToken({ name, scopes, createdAt, expiresAt, revokedAt }: AdminTokenRow): AdminToken {
  return {
    name,
    scopes,
    createdAt: createdAt.toISOString(),
    expiresAt: expiresAt?.toISOString(),
    revokedAt: revokedAt?.toISOString(),
  };
}

export async function issueAdminToken(
  context: Context,
  staff: Staff,
  { days, ...wanted }: NewAdminToken,
): Promise<IssuedAdminToken> {
  for (const scope of wanted.scopes) requireScope(staff, scope);
  const token = newToken('tca');
  const createdAt = context.now();
  const row = {
    ...wanted,
    tokenHash: sha256(token),
    createdAt,
    expiresAt: after(createdAt, days * DAY),
    revokedAt: null,
  };
  if (!(await insertAdminToken(context.db, row))) {
    throw new Refusal('conflict', 'name-taken', `A token named "${wanted.name}" exists.`, { field: 'name' });
  }
  return { ...toAdminToken(row), token };
}

export async function listAdminTokens(context: Context): Promise<AdminToken[]> {
  return (await selectAdminTokens(context.db)).map(toAdminToken);
}

/** Those that staff should replace and revoke now. */
export async function listExpiringAdminTokens(context: Context): Promise<AdminToken[]> {
  const soon = after(context.now(), EXPIRY_NOTICE_MS);
  return (await selectAdminTokens(context.db))
    .filter(({ expiresAt, revokedAt }) => !revokedAt && expiresAt && expiresAt <= soon)
    .map(toAdminToken);
}

export async function revokeAdminToken(context: Context, name: string): Promise<void> {
  found(await markAdminTokenRevoked(context.db, name, context.now()));
}
