import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database';
import { STILL_THEIRS } from './audience';

export interface InboxRow {
  id: number;
  kind: string;
  accountId: number | null;
  data: object;
  createdAt: Date;
  readAt: Date | null;
}

/** A person has few items, so the index that keeps them unique also finds them. */
const inboxOf = (personId: number): RawBuilder<unknown> =>
  sql`notifications n where n.person_id = ${personId} and not n.held and ${STILL_THEIRS}`;
const COLUMNS = sql`id, kind, account_id, data, created_at, read_at`;

/** Newest first. */
export async function selectInbox(
  db: Db,
  personId: number,
  { before, limit }: { before?: [Date, number] | undefined; limit: number },
): Promise<InboxRow[]> {
  const older = before ? sql`(created_at, id) < (${before[0]}, ${before[1]})` : sql`true`;
  const { rows } = await sql<InboxRow>`
    select ${COLUMNS} from ${inboxOf(personId)} and ${older} order by created_at desc, id desc limit ${limit}
  `.execute(db);
  return rows;
}

export async function findInboxItem(db: Db, personId: number, id: number): Promise<InboxRow | undefined> {
  return (await sql<InboxRow>`select ${COLUMNS} from ${inboxOf(personId)} and id = ${id}`.execute(db))
    .rows[0];
}

export async function countUnread(db: Db, personId: number): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*)::int as count from ${inboxOf(personId)} and read_at is null`.execute(db);
  return rows[0]?.count ?? 0;
}

export async function markRead(
  db: Db,
  personId: number,
  { ids, upTo }: { ids: readonly number[]; upTo: number | undefined },
  now: Date,
): Promise<void> {
  await sql`
    update notifications set read_at = ${now} where person_id = ${personId} and not held and read_at is null
      and (id = any (${ids}::bigint[]) or (created_at, id) <= (
        select created_at, id from notifications where id = ${upTo ?? null} and person_id = ${personId}))`.execute(
    db,
  );
}
