import { sql, type Insertable, type RawBuilder, type Selectable } from 'kysely';
import type { AgreedPart } from '../../../src/utils/instalments';
import type { Db } from '../database';
import type { Recheck } from '../notifications/writing.queries';
import type { Schema } from '../schema';

export interface AgreementRow extends Selectable<Schema['agreements']> {
  /** Earliest first. */
  parts: (Pick<AgreedPart, 'billId' | 'dueDate' | 'amount'> & { bill: string | null })[];
}

const PARTS = sql<AgreementRow['parts']>`(
  select json_agg(json_build_object('billId', bill_id, 'dueDate', p.due_date, 'amount', amount, 'bill', number)
    order by p.due_date, bill_id)
  from agreement_parts p left join bills on bills.id = bill_id where agreement_id = agreements.id)`.as(
  'parts',
);

/**
 * The agreement on a row of `bills`, as JSON. It stands until an export gives the bill a due date
 * that is neither the one it had nor an agreed one.
 */
export const agreementOfBill: RawBuilder<unknown> = sql`(
  select json_build_object('id', a.id, 'parts',
    json_agg(json_build_object('dueDate', p.due_date, 'amount', p.amount) order by p.due_date))
  from agreement_parts p join agreements a on a.id = p.agreement_id
  where p.bill_id = bills.id and a.account_id = bills.account_id and a.state = 'running'
  group by a.id having bool_or(bills.due_date in (p.billed_due_date, p.due_date)))`;

export async function insertAgreement(
  trx: Db,
  agreement: Insertable<Schema['agreements']>,
  parts: readonly AgreedPart[],
): Promise<void> {
  const { id } = await trx
    .insertInto('agreements')
    .values(agreement)
    .returning('id')
    .executeTakeFirstOrThrow();
  await trx
    .insertInto('agreementParts')
    .values(parts.map((part) => ({ ...part, agreementId: id })))
    .execute();
}

export async function updateAgreement(
  trx: Db,
  id: number,
  changes: Partial<Pick<AgreementRow, 'state' | 'endsAfter'>>,
): Promise<void> {
  await trx.updateTable('agreements').set(changes).where('id', '=', id).execute();
}

/** Newest first. */
export function selectAgreements(db: Db, accountId: number): Promise<AgreementRow[]> {
  return db
    .selectFrom('agreements')
    .selectAll()
    .select(PARTS)
    .where('accountId', '=', accountId)
    .orderBy('id', 'desc')
    .execute();
}

/** The next accounts whose running agreement has a date in the past. */
export async function selectAccountsToFollow(
  db: Db,
  today: string,
  afterId: number,
  limit: number,
): Promise<number[]> {
  const { rows } = await sql<{ accountId: number }>`
    select account_id from agreements a where state = 'running' and account_id > ${afterId}
      and exists (select from agreement_parts where agreement_id = a.id and due_date < ${today})
    order by account_id limit ${limit}`.execute(db);
  return rows.map(({ accountId }) => accountId);
}

export const agreementRuns: Recheck = sql`exists (
  select from agreements where id = (n.data->>'agreementId')::bigint and state = 'running')`;
