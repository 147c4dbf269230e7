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
    /** Whoever gave it still pays for this account. */
    isBacked: boolean;
  };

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
    .select(
      sql<boolean>`exists (
        select from memberships m where m.account_id = mandates.account_id and m.person_id = mandates.person_id and role <> 'member'
      )`.as('isBacked'),
    )
    .where(
      sql<boolean>`mandates.account_id = any (${accountIds}::bigint[]) and is_wanted and state = 'valid'`,
    )
    .$castTo<ValidMandate>()
    .execute();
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
