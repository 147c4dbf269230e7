import type { AdminToken, IssuedAdminToken, NewAdminToken } from '../../../src/shared/contract/admin';
import {
  insertAdminToken,
  markAdminTokenRevoked,
  selectAdminTokens,
  type AdminTokenRow,
} from '../../storage/staff/admin-tokens.queries';
import { after, DAY } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import { newToken, sha256 } from '../../utils/tokens';
import type { Context } from '../plumbing/context';
import { requireScope, type Staff } from './staff';

const EXPIRY_NOTICE_MS = 30 * DAY;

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
