import { obstacleTo, type Permission, type Standing } from '../../../src/utils/permissions';
import { Refusal } from '../../utils/refusal';
import { ACCOUNT_TEXTS } from '../../utils/texts/account.texts';

/** The person behind a request, and the account that they act in. */
export interface Caller extends Standing {
  readonly personId: number;
  readonly accountId: number;
  /** For a member, the one line that they may see, or 0 if they have none. Others see every line. */
  readonly onlyConnectionId: number | undefined;
  readonly sessionId: number;
  readonly expiresAt: Date;
}

export function requirePermission(caller: Standing, permission: Permission): void {
  const obstacle = obstacleTo(permission, caller);
  if (obstacle === 'role') throw new Refusal('forbidden', 'role-forbids', ACCOUNT_TEXTS.roleForbids);
  if (obstacle === 'state' && caller.state !== 'active') {
    throw new Refusal('forbidden', `account-${caller.state}`, ACCOUNT_TEXTS[caller.state]);
  }
}

/** For a connection of the caller's account. */
export function seesConnection({ onlyConnectionId }: Caller, connectionId: number): boolean {
  return onlyConnectionId === undefined || onlyConnectionId === connectionId;
}
