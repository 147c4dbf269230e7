import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database';
import { memberIdOf } from '../forum/reader';

// What a customer leaves outside their own rows: in import history, events, replies, jobs and the audit log.

export interface Identity {
  /** Undefined when an import has removed the customer, and only its history remembers them. */
  readonly id: number | undefined;
  /** Every id that the username has had, the present one too. */
  readonly ids: readonly number[];
  readonly username: string;
  /** In lower case. */
  readonly email: string | undefined;
  readonly numbers: readonly string[];
  readonly pseudonym: string;
}

/** The ids under which imports have removed this username, while they can be undone. */
export async function selectRemovedIds(db: Db, username: string): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`
    select (before->>'id')::bigint as id from import_changes
    where table_name = 'accounts' and action = 'removed' and key->>'username' = ${username} order by 1 desc
  `.execute(db);
  return rows.map(({ id }) => id);
}

/** The customer's lines, and those that an import took away and that nobody has had since. */
export async function selectNumbers(db: Db, ids: readonly number[]): Promise<string[]> {
  const { rows } = await sql<{ number: string }>`
    select number from connections where account_id = any (${ids}::bigint[])
    union
    select before->>'number' from import_changes c
    where table_name = 'connections' and action <> 'changed' and (before->>'account_id')::bigint = any (${ids}::bigint[])
      and not exists (select from connections where number = c.before->>'number')
  `.execute(db);
  return rows.map(({ number }) => number);
}

/** Tables whose rows hang on a customer's rows: the table, its column, and the table that this points at. */
const LINKS = [
  ['subscriptions', 'connection_id', 'connections'],
  ['mail_sessions', 'session_id', 'sessions'],
  ['discussions', 'author_id', 'forum_members'],
  ['posts', 'author_id', 'forum_members'],
  ['forum_blocks', 'member_id', 'forum_members'],
  ['report_messages', 'report_id', 'reports'],
  ['report_notes', 'report_id', 'reports'],
  ['report_reads', 'report_id', 'reports'],
  ['attachments', 'report_id', 'reports'],
  ['attachment_parts', 'attachment_id', 'attachments'],
  ['web_push_subscriptions', 'session_id', 'sessions'],
  ['push_tokens', 'session_id', 'sessions'],
  ['forum_complaints', 'post_id', 'posts'],
  ['forum_complaints', 'author_id', 'forum_members'],
] as const;

interface Row {
  tableName: string;
  id: number | null;
}

async function deleteHistory(trx: Db, condition: RawBuilder<unknown>): Promise<Row[]> {
  const deleted = sql<Row>`
    delete from import_changes where ${condition} returning table_name, (before->>'id')::bigint as id`;
  return (await deleted.execute(trx)).rows;
}

/**
 * Otherwise undoing an import would bring the customer back, or fail on a row whose parent is gone.
 * Gives the ids of the discussions that they started.
 */
async function eraseFromHistory(trx: Db, { id, ids, username, numbers }: Identity): Promise<number[]> {
  const { rows: present } = await sql<Row>`
    select 'connections' as table_name, id from connections where account_id = ${id ?? null}
    union all select 'forum_members', id from forum_members where person_id = ${id ?? null}
    union all select 'posts', id from posts where author_id = ${memberIdOf(id)}
    union all select 'discussions', id from discussions where author_id = ${memberIdOf(id)}
  `.execute(trx);
  const own = await deleteHistory(
    trx,
    sql`(table_name = 'accounts' and key->>'username' = ${username})
      or (table_name in ('connections', 'usage') and key->>'number' = any (${numbers}::text[]))
      or (table_name = 'people' and before->>'username' = ${username})
      or (before->>'person_id')::bigint = any (${ids}::bigint[])
      or ((before->>'account_id')::bigint = any (${ids}::bigint[])
        and not (table_name = 'bills' and (before->>'account_id')::bigint = ${id ?? 0}))`,
  );
  const found = [present, own];
  const idsIn = (rows: Row[], table: string): number[] =>
    rows.flatMap((row) => (row.tableName === table && row.id ? [row.id] : []));
  for (let parents = found.flat(); ; found.push(parents)) {
    const conditions = LINKS.flatMap(([table, column, parent]) => {
      const parentIds = idsIn(parents, parent);
      const link = sql`(coalesce(key, before)->>${column}::text)::bigint = any (${parentIds}::bigint[])`;
      return parentIds.length > 0 ? [sql`(table_name = ${table} and ${link})`] : [];
    });
    if (conditions.length === 0) return idsIn(found.flat(), 'discussions');
    parents = await deleteHistory(trx, sql.join(conditions, sql` or `));
  }
}

/** An event about money or a draw may still have to reach the operator, so it stays, under the pseudonym. */
async function eraseFromEvents(
  trx: Db,
  { username, pseudonym }: Identity,
  discussions: number[],
): Promise<void> {
  await sql`
    delete from events where (type = 'record.corrected' and data->>'username' = ${username})
      or (starts_with(type, 'report.') and ${username} in (data->>'username', data->>'writtenBy'))
      or (type = 'discussion.started' and (data->>'discussionId')::bigint = any (${discussions}::bigint[]))
  `.execute(trx);
  const member = (name: string): RawBuilder<string> => sql`'"username": ' || to_jsonb(${name}::text)::text`;
  await sql`
    update events set data = replace(data::text, ${member(username)}, ${member(pseudonym)})::jsonb
    where data->>'username' = ${username} or data->'winners' @> ${JSON.stringify([{ username }])}::text::jsonb
  `.execute(trx);
}

/** Call it before the customer's own rows go, since it finds some copies through them. */
export async function eraseCopies(trx: Db, identity: Identity): Promise<void> {
  const { id, ids, username, email } = identity;
  const discussions = await eraseFromHistory(trx, identity);
  await eraseFromEvents(trx, identity, discussions);
  // Others' replies stay, so the title that the customer wrote above them is blanked.
  await sql`update discussions set title = '…' where id = any (${discussions}::bigint[])`.execute(trx);
  // A reason may tell of the customer. That of this erasure, whose entry has no outcome yet, stays.
  await sql`
    update audit_log set reason = null where account_id = any (${ids}::bigint[]) and status is not null
  `.execute(trx);
  // Replies to staff name the customer, and a reply to another member may quote a post.
  await sql`
    delete from idempotent_writes where person_id = any (${ids}::bigint[])
      or strpos(body, ${`"username":${JSON.stringify(username)}`}) > 0
      or strpos(body, (select format('"authorId":"%s"', id) from forum_members where person_id = ${id ?? null})) > 0
  `.execute(trx);
  await sql`delete from notifications where data->'about' = to_jsonb(${id ?? 0}::bigint)`.execute(trx);
  await sql`delete from deliveries where lower(address) = ${email ?? null}`.execute(trx);
  await sql`delete from pgboss.job where data->>'username' = ${username}`.execute(trx);
}

/** The paths in the audit log whose letters and digits contain one of these. */
export async function selectAuditedPaths(db: Db, fragments: readonly string[]): Promise<string[]> {
  const { rows } = await sql<{ path: string }>`
    select distinct path from audit_log
    where path ~ '/(customers|connections|usage|subscriptions)/'
      and regexp_replace(lower(path), '%..|[^a-z0-9]', '', 'g') like any (${fragments.map((text) => `%${text}%`)}::text[])
  `.execute(db);
  return rows.map(({ path }) => path);
}

export async function replaceAuditedPaths(db: Db, replacements: Record<string, string>): Promise<void> {
  await sql`
    update audit_log set path = replacement.value
    from jsonb_each_text(${JSON.stringify(replacements)}::text::jsonb) replacement where path = replacement.key
  `.execute(db);
}
