import { sql, type Selectable } from 'kysely';
import type { Db } from '../database';
import type { PaymentRow } from '../payments/payments.queries';
import type { Schema } from '../schema';

type Scan = Selectable<Schema['paymentScans']>;

export function readScan(db: Db): Promise<Scan> {
  return db.selectFrom('paymentScans').selectAll().executeTakeFirstOrThrow();
}

export async function saveScan(db: Db, scan: Scan): Promise<void> {
  await db.updateTable('paymentScans').set(scan).execute();
}

export async function hasAnyMandate(db: Db): Promise<boolean> {
  return (await db.selectFrom('mandates').select('id').limit(1).execute()).length > 0;
}

export async function insertStrays(db: Db, strays: Schema['strayPayments'][]): Promise<void> {
  if (strays.length === 0) return;
  await db
    .insertInto('strayPayments')
    .values(strays)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteStray(db: Db, providerId: string): Promise<void> {
  await db.deleteFrom('strayPayments').where('providerId', '=', providerId).execute();
}

export interface Stray {
  providerId: string;
  accountId: number;
  billId: number;
  number: string;
  period: string;
  currency: string;
}

/** Those whose bill is here, in an account that has had autopay. The others wait for that. */
export function selectStrays(db: Db, limit: number): Promise<Stray[]> {
  return db
    .selectFrom('strayPayments')
    .innerJoin('bills', 'number', 'billNumber')
    .innerJoin('autopays', 'autopays.accountId', 'bills.accountId')
    .select(['providerId', 'bills.accountId', 'bills.id as billId', 'number', 'period', 'currency'])
    .limit(limit)
    .execute();
}

export async function hasStray(db: Db, accountId: number): Promise<boolean> {
  const { rows } = await sql`
    select from stray_payments join bills on number = bill_number where account_id = ${accountId} limit 1`.execute(
    db,
  );
  return rows.length > 0;
}

/** Debits that were begun, and to which no answer from Mollie was recorded in time. */
export function selectLostDebits(db: Db, before: Date, limit: number): Promise<PaymentRow[]> {
  return db
    .selectFrom('collections')
    .innerJoin('payments', 'payments.attemptKey', 'collections.attemptKey')
    .selectAll('payments')
    .where(
      sql<boolean>`collections.state = 'on-its-way' and status = 'starting' and leased_until <= ${before}`,
    )
    .limit(limit)
    .execute();
}

/** Only for an attempt that Mollie never made. Its bills must have been freed. */
export async function deleteAttempt(trx: Db, id: number): Promise<void> {
  await trx.deleteFrom('payments').where('id', '=', id).execute();
}
