import { sql, type RawBuilder } from 'kysely';
import { alignHolder } from '../accounts/holders.queries';
import { cancelWaitingCollections } from '../autopay/collections.queries';
import { withdrawMandates } from '../autopay/mandates.queries';
import type { Db } from '../database';

/** Secrets and bookkeeping, which say nothing about the person. */
const LEFT_OUT = [
  'password_hash',
  'token_hash',
  'attempt_hash',
  'installation_hash',
  'code_hash',
  'secret',
  'recovery_hashes',
  'last_step',
  'write_id',
  'attempt_key',
  'request',
  'checkout_url',
  'words',
];

const numbersOf = (id: number): RawBuilder<unknown> =>
  sql`(select number from connections where account_id = ${id})`;

/** Every table that holds something about a customer, and which of its rows do. */
export function personalRows(id: number): Record<string, RawBuilder<unknown>> {
  const held = sql`account_id = ${id}`;
  const own = sql`person_id = ${id}`;
  const inOwnReport = sql`report_id in (select id from reports where ${own} or ${held})`;
  const authored = sql`author_id in (select id from forum_members where ${own})`;
  return {
    accounts: sql`id = ${id}`,
    people: sql`id = ${id}`,
    memberships: sql`${own} or ${held}`,
    invitations: sql`${own} or ${held} or lower(email) = (select lower(email) from people where id = ${id})`,
    connections: held,
    subscriptions: sql`connection_id in (select id from connections where ${held})`,
    usage_periods: held,
    usage: sql`number in ${numbersOf(id)}`,
    mobile_sessions: sql`number in ${numbersOf(id)}`,
    sessions: own,
    known_installations: own,
    email_changes: own,
    second_factors: own,
    bills: held,
    payments: held,
    payment_bills: sql`payment_id in (select id from payments where ${held})`,
    reversals: sql`payment_id in (select id from payments where ${held})`,
    imported_payments: held,
    autopays: held,
    mandates: held,
    collections: held,
    agreements: held,
    agreement_parts: sql`agreement_id in (select id from agreements where ${held})`,
    ledger_entries: sql`bill_id in (select id from bills where ${held}) or (bill_id is null and ${held})`,
    orders: held,
    verifications: held,
    notifications: sql`${own} or ${held}`,
    notification_mutes: own,
    reports: sql`${own} or ${held}`,
    report_messages: sql`${own} or ${inOwnReport}`,
    report_notes: inOwnReport,
    visits: inOwnReport,
    report_reads: own,
    attachments: inOwnReport,
    notice_followers: own,
    forum_members: own,
    discussions: authored,
    posts: authored,
    forum_blocks: own,
    forum_complaints: own,
    contest_entries: own,
  };
}

export async function selectPersonalData(
  db: Db,
  id: number,
): Promise<Record<string, Record<string, unknown>[]>> {
  const data: Record<string, Record<string, unknown>[]> = {};
  for (const [table, condition] of Object.entries(personalRows(id))) {
    const { rows } = await sql<{ row: Record<string, unknown> }>`
      select to_jsonb(t) - ${LEFT_OUT}::text[] as row from ${sql.id(table)} t where ${condition}
    `.execute(db);
    data[table] = rows.map(({ row }) => row);
  }
  return data;
}

export async function hasBusinessUnderWay(trx: Db, id: number): Promise<boolean> {
  // The lock makes a payment or order that starts now wait, since its foreign key needs the row.
  await trx.selectFrom('accounts').select('id').where('id', '=', id).forUpdate().execute();
  const { rows } = await sql<{ underWay: boolean }>`
    select exists (select from payments where account_id = ${id} and status in ('starting', 'open'))
      or exists (select from orders where account_id = ${id} and state = 'pending') as under_way
  `.execute(trx);
  return rows[0]?.underWay === true;
}

/** These are kept by number, so they outlive a connection. */
export async function eraseLineData(trx: Db, numbers: readonly string[]): Promise<void> {
  for (const table of ['usage', 'mobile_sessions'])
    await sql`delete from ${sql.id(table)} where number = any (${numbers}::text[])`.execute(trx);
}

/** What goes of an account. Whatever hangs on the person goes with them, by its foreign key. */
const ERASED = [
  'autopays',
  'notifications',
  'invitations',
  'verifications',
  'usage_periods',
  'connections',
  'reports',
  'memberships',
  'people',
];

/** Leaves bills, payments and orders, under a closed account that names nobody. */
export async function erasePersonalData(
  trx: Db,
  id: number,
  pseudonym: string,
  erasedAt: Date,
): Promise<void> {
  const rows = personalRows(id);
  for (const table of ERASED) await sql`delete from ${sql.id(table)} where ${rows[table]}`.execute(trx);
  await withdrawMandates(trx, id, 'all', erasedAt);
  await cancelWaitingCollections(trx, id);
  await trx
    .updateTable('mandates')
    .set({ lastDigits: null, expiresOn: null })
    .where('accountId', '=', id)
    .execute();
  await trx.updateTable('orders').set({ newAddress: null }).where('accountId', '=', id).execute();
  const blank = { email: null, language: null, address: null, postcode: null, city: null, exported: null };
  await trx
    .updateTable('accounts')
    .set({ ...blank, username: pseudonym, name: pseudonym, state: 'closed', isDelisted: false, erasedAt })
    .where('id', '=', id)
    .execute();
  await alignHolder(trx, pseudonym);
}
