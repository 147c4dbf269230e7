import type { Generated } from 'kysely';
import type { AccountState, Role } from '../../../src/shared/contract/accounts';
import type { ConnectionKind, Language } from '../../../src/shared/contract/common';

export interface AccountsTables {
  /** A customer as the billing system knows them. Their holder in `people` follows the name, e-mail and language. */
  accounts: {
    id: Generated<number>;
    /** Always in the form of `normaliseUsername`. */
    username: string;
    name: string;
    email: string | null;
    language: Language | null;
    state: Generated<AccountState>;
    address: string | null;
    postcode: string | null;
    city: string | null;
    /** Set only inside an import, which hands it on to the holder. */
    passwordHash: string | null;
    /** For each column that was corrected here, what the billing system last said. */
    exported: Record<string, unknown> | null;
    /** Closed only because an import that replaced all customers lacked it. */
    isDelisted: Generated<boolean>;
    erasedAt: Date | null;
  };
  erasures: { keyHash: string; expiresAt: Date | null };
  /** Those who sign in. */
  people: {
    id: Generated<number>;
    /** The account that this person holds, which has the same id. Null for someone who was only invited. */
    ownAccountId: number | null;
    username: string;
    name: string;
    email: string | null;
    language: Language | null;
    passwordHash: string | null;
    firstSignedInAt: Date | null;
    /** When staff last asked them to sign in for the first time. */
    invitedAt: Date | null;
  };
  memberships: {
    personId: number;
    accountId: number;
    role: Role;
    /** The one line that a member sees. */
    connectionId: number | null;
  };
  invitations: {
    id: Generated<number>;
    accountId: number;
    email: string;
    role: Exclude<Role, 'owner'>;
    connectionId: number | null;
    codeHash: string;
    expiresAt: Date;
    /** Who accepted it. */
    personId: number | null;
  };
  /** Has one row at most: staff's invitation of all who have never signed in. */
  welcomeRuns: {
    id: Generated<boolean>;
    perHour: number;
    startedAt: Date;
    endedAt: Date | null;
    lastPersonId: number;
    sent: number;
  };
  connections: {
    id: Generated<number>;
    accountId: number;
    number: string;
    kind: ConnectionKind;
    plan: string;
    /** With `city`, where the line is. Null means at the account's address. */
    postcode: string | null;
    city: string | null;
    monthlyPrice: number | null;
    contractEnd: string | null;
    discountEnd: string | null;
    /** These three are null until an import or an order has set them. */
    blocked: boolean | null;
    roaming: boolean | null;
    spendingCap: number | null;
    exported: Record<string, unknown> | null;
  };
}
