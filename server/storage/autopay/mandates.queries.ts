import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Db } from '../database';
import type { Causes } from '../notifications/writing.queries';
import type { Schema } from '../schema';

export type MandateRow = Selectable<Schema['mandates']>;
export type MandateChanges = Updateable<Schema['mandates']>;
export type AutopayRow = Selectable<Schema['autopays']>;
export type ValidMandate = MandateRow &
  Pick<AutopayRow, 'amountLimit'> & {
    providerId: string;
    reference: string;
    /** Whoever gave it still pays for this account, and the account is not closed. */
    isBacked: boolean;
  };

const IS_BACKED = sql<boolean>`exists (
  select from memberships m join accounts a on a.id = m.account_id
  where m.account_id = mandates.account_id and m.person_id = mandates.person_id and m.role <> 'member' and a.state <> 'closed')`;

export function findAutopay(db: Db, accountId: number): Promise<AutopayRow | undefined> {
  return db.selectFrom('autopays').selectAll().where('accountId', '=', accountId).executeTakeFirst();
}

export async function saveAutopay(
  db: Db,
  accountId: number,
  changes: Partial<Omit<AutopayRow, 'accountId'>>,
): Promise<void> {
  await db
    .insertInto('autopays')
    .values({ accountId, ...changes })
    .onConflict((conflict) => conflict.column('accountId').doUpdateSet(changes))
    .execute();
}

/** At most two: the valid one, and one being set up. */
export function selectWantedMandates(db: Db, accountId: number): Promise<MandateRow[]> {
  return db
    .selectFrom('mandates')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('isWanted', '=', true)
    .where('state', '!=', 'ended')
    .execute();
}

export function selectValidMandates(db: Db, accountIds: readonly number[]): Promise<ValidMandate[]> {
  return db
    .selectFrom('mandates')
    .innerJoin('autopays', 'autopays.accountId', 'mandates.accountId')
    .selectAll('mandates')
    .select('amountLimit')
    .select(IS_BACKED.as('isBacked'))
    .where(
      sql<boolean>`mandates.account_id = any (${accountIds}::bigint[]) and is_wanted and state = 'valid'`,
    )
    .$castTo<ValidMandate>()
    .execute();
}

/** Leaves out accounts that a file merely lacked: the next one may bring them back, and a revocation is final. */
export function selectUnbackedMandates(
  db: Db,
  limit: number,
): Promise<Pick<MandateRow, 'id' | 'accountId'>[]> {
  return db
    .selectFrom('mandates')
    .select(['id', 'accountId'])
    .where(
      sql<boolean>`is_wanted and state = 'valid' and not ${IS_BACKED}
        and not exists (select from accounts a where a.id = mandates.account_id and a.is_delisted)`,
    )
    .limit(limit)
    .execute();
}

/** Makes an erasure, which does not lock the ledger, either come first or see what this transaction begins. */
export async function lockAgainstErasure(trx: Db, accountId: number): Promise<void> {
  await trx.selectFrom('accounts').select('id').where('id', '=', accountId).forKeyShare().execute();
}

export function insertMandate(trx: Db, mandate: Insertable<Schema['mandates']>): Promise<MandateRow> {
  return trx.insertInto('mandates').values(mandate).returningAll().executeTakeFirstOrThrow();
}

export function readMandate(db: Db, id: number): Promise<MandateRow> {
  return db.selectFrom('mandates').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function findMandateOfPayment(db: Db, providerPaymentId: string): Promise<MandateRow | undefined> {
  return db
    .selectFrom('mandates')
    .selectAll()
    .where('providerPaymentId', '=', providerPaymentId)
    .executeTakeFirst();
}

export async function updateMandate(db: Db, id: number, changes: MandateChanges): Promise<void> {
  await db.updateTable('mandates').set(changes).where('id', '=', id).execute();
}

/** Queues the account's mandates for revoking: all, or only the valid one. */
export function withdrawMandates(
  trx: Db,
  accountId: number,
  which: 'all' | 'valid',
  now: Date,
): Promise<MandateRow[]> {
  return trx
    .updateTable('mandates')
    .set({ isWanted: false, nextCheckAt: now })
    .where('accountId', '=', accountId)
    .where('isWanted', '=', true)
    .where('state', which === 'all' ? '!=' : '=', which === 'all' ? 'ended' : 'valid')
    .returningAll()
    .execute();
}

export function selectMandatesToCheck(db: Db, now: Date, limit: number): Promise<MandateRow[]> {
  return db
    .selectFrom('mandates')
    .selectAll()
    .where('nextCheckAt', '<=', now)
    .orderBy('nextCheckAt')
    .limit(limit)
    .execute();
}

export function expiringCards(today: string, until: string): Causes {
  return sql`
    select account_id, attempt_key::text as key, 'infinity'::timestamptz as at,
      jsonb_build_object('lastDigits', last_digits, 'expiresOn', expires_on) as data
    from mandates where is_wanted and state = 'valid' and expires_on between ${today} and ${until}`;
}

/** A bill's checkout that is still open may serve a new set-up, after an earlier one was withdrawn. */
export async function releaseFirstPayment(trx: Db, providerPaymentId: string): Promise<void> {
  await trx
    .updateTable('mandates')
    .set({ state: 'ended', providerPaymentId: null, checkoutUrl: null, nextCheckAt: null })
    .where('providerPaymentId', '=', providerPaymentId)
    .execute();
}
