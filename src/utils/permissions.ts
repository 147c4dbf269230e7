import type { AccountState, Role } from '../shared/contract/accounts';

interface Rule {
  readonly roles: readonly Role[];
  /** Any state, unless some are listed. */
  readonly states?: readonly AccountState[];
}

const RULES = {
  'read-bills': { roles: ['owner', 'manager'] },
  pay: { roles: ['owner', 'manager'] },
  order: { roles: ['owner', 'manager'], states: ['active'] },
  'manage-account': { roles: ['owner'] },
  'ask-owner': { roles: ['member'], states: ['active'] },
  leave: { roles: ['manager', 'member'] },
  invite: { roles: ['owner'], states: ['active', 'suspended'] },
} satisfies Record<string, Rule>;

export type Permission = keyof typeof RULES;

/** Where a person stands in one account. */
export interface Standing {
  readonly role: Role;
  readonly state: AccountState;
}

export function isPermission(name: string): name is Permission {
  return Object.hasOwn(RULES, name);
}

/** What forbids it, if anything does. The server refuses by this rule, and the app hides by it. */
export function obstacleTo(permission: Permission, { role, state }: Standing): 'role' | 'state' | undefined {
  const { roles, states }: Rule = RULES[permission];
  if (!roles.includes(role)) return 'role';
  return states && !states.includes(state) ? 'state' : undefined;
}

export function may(permission: Permission, standing: Standing): boolean {
  return obstacleTo(permission, standing) === undefined;
}
