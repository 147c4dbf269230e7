import { sql, type RawBuilder } from 'kysely';
import type { Audience } from '../../../src/utils/notification-rules';
import { jsonb, type Db } from '../database';
import { mayHear } from './audience';
import type { DeliveryRoute } from './notifications.tables';

/**
 * A `select` with a row for each thing that happened, in these columns:
 * - `person_id` for the audience `person`, else `account_id`, and for `line` also `connection_id`, or for `participant` `person_id`;
 * - `key` (text) and `data` (jsonb);
 * - `at`, the instant at which it happened.
 */
export type Causes = RawBuilder<unknown>;

/** A condition on the notification `n`, with its `data`, `key`, `person_id`, `account_id` and `connection_id`. */
export type Recheck = RawBuilder<unknown>;

export interface Cause<Data> {
  to: { personId: number } | { accountId: number; connectionId?: number; personId?: number };
  /** Names this cause among all of its kind, such as a payment's id. Nobody is told of one key twice. */
  key: string | number;
  data: Data;
  /** When it happened, if we may hear of it late. What is history by then is not told. */
  at?: Date;
}

export interface Stored<Data> {
  id: number;
  accountId: number | null;
  data: Data;
}

export interface Telling {
  kind: string;
  audience: Audience;
  causes: Causes;
  /** Causes before this are history. */
  since: Date;
}

/** How a batch of one kind is to go out. */
export interface Dispatch {
  routes: readonly DeliveryRoute[];
  bulk: boolean;
  now: Date;
  pushAt: Date;
}

export function oneCause({ to, key, data, at }: Cause<object>): Causes {
  const ids: { personId?: number; accountId?: number; connectionId?: number } = to;
  return sql`
    select ${ids.personId ?? null}::bigint as person_id, ${ids.accountId ?? null}::bigint as account_id,
      ${ids.connectionId ?? null}::bigint as connection_id, ${String(key)}::text as key, ${jsonb(data)} as data,
      ${at ?? 'infinity'}::timestamptz as at`;
}

/** Each cause with each person who is to hear of it. */
function addressed({ kind, audience, causes, since }: Telling): RawBuilder<unknown> {
  const recipients =
    audience === 'person'
      ? sql`c.person_id, null::bigint as account_id, null::bigint as connection_id from (${causes}) c
          where c.person_id is not null`
      : sql`m.person_id, c.account_id, ${audience === 'line' ? sql`c.connection_id` : sql`null::bigint`} as connection_id
          from (${causes}) c join memberships m on m.account_id = c.account_id where ${mayHear(audience, 'c')}
          and ${audience === 'participant' ? sql`m.person_id = c.person_id` : sql`true`}`;
  return sql`
    select ${kind}::text as kind, c.key::text as key, ${audience}::text as audience, c.data, ${recipients}
      and c.at >= (select greatest(silent_before, ${since}::timestamptz) from notification_setup)`;
}

function insertion(telling: Telling, createdAt: Date, importId: number | null): RawBuilder<unknown> {
  return sql`
    insert into notifications (kind, key, audience, data, person_id, account_id, connection_id, created_at, import_id, held)
    select a.*, ${createdAt}::timestamptz, ${importId}::bigint, ${importId !== null}::boolean from (${addressed(telling)}) a
    on conflict do nothing`;
}

/** Runs a statement that returns notifications' `id`, `person_id` and `data`, and queues their pushes and e-mails. */
async function dispatch(
  trx: Db,
  statement: RawBuilder<unknown>,
  { routes, bulk, now, pushAt }: Dispatch,
): Promise<number> {
  const toDevices = (route: DeliveryRoute, table: string): RawBuilder<unknown> => sql`
    select w.id, ${route}::text, s.id, null::text, ${pushAt}::timestamptz from written w
    join sessions s on s.person_id = w.person_id and s.expires_at > ${now}
    join ${sql.id(table)} device on device.session_id = s.id where ${sql.lit(routes.includes(route))}`;
  const mails = sql.lit(routes.includes('email'));
  const { rows } = await sql<{ count: number }>`
    with written as (${statement}), queued as (
      insert into deliveries (notification_id, route, session_id, address, due_at, bulk)
      select *, ${bulk}::boolean from (
        ${toDevices('fcm', 'push_tokens')}
        union all ${toDevices('web-push', 'web_push_subscriptions')}
        union all select w.id, 'email', null, null, ${now} from written w
          join people p on p.id = w.person_id and p.email is not null where ${mails}
        union all select w.id, 'email', null, w.data->>'alsoMailTo', ${now} from written w
          where ${mails} and w.data->>'alsoMailTo' is not null
      ) targets
    )
    select count(*)::int as count from written`.execute(trx);
  return rows[0]?.count ?? 0;
}

/** Gives the number that were new. */
export function insertNotifications(trx: Db, telling: Telling, how: Dispatch): Promise<number> {
  return dispatch(trx, sql`${insertion(telling, how.now, null)} returning id, person_id, data`, how);
}

/** They stay out of the inbox, and nothing is queued, until they are released. */
export async function insertHeldNotifications(
  trx: Db,
  telling: Telling,
  importId: number,
  until: Date,
): Promise<void> {
  await insertion(telling, until, importId).execute(trx);
}

/** How many people would hear something that they have not heard before. */
export async function countPeopleToTell(db: Db, tellings: readonly Telling[]): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(distinct person_id)::int as count from (${sql.join(tellings.map(addressed), sql` union all `)}) a
    where not exists (select from notifications n where n.person_id = a.person_id and n.kind = a.kind and n.key = a.key)
  `.execute(db);
  return rows[0]?.count ?? 0;
}

export function lockHeldNotifications(
  trx: Db,
  now: Date,
  limit: number,
): Promise<{ id: number; kind: string }[]> {
  return trx
    .selectFrom('notifications')
    .select(['id', 'kind'])
    .where(sql<boolean>`held`)
    .where('createdAt', '<=', now)
    .orderBy('createdAt')
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .execute();
}

/** Those of the notifications, all of one kind, that still hold. */
export async function selectStillTrue(db: Db, ids: readonly number[], recheck: Recheck): Promise<number[]> {
  const holding = sql<{
    id: number;
  }>`select id from notifications n where id = any (${ids}::bigint[]) and (${recheck})`;
  return (await holding.execute(db)).rows.map(({ id }) => id);
}

export async function selectStored(db: Db, ids: readonly number[]): Promise<Stored<object>[]> {
  const stored = sql<
    Stored<object>
  >`select id, account_id, data from notifications where id = any (${ids}::bigint[])`;
  return (await stored.execute(db)).rows;
}

export async function updateStored(db: Db, changed: readonly Stored<object>[]): Promise<void> {
  if (changed.length === 0) return;
  await sql`
    update notifications n set data = c.data from jsonb_to_recordset(${jsonb(changed)}) as c (id bigint, data jsonb)
    where n.id = c.id`.execute(db);
}

/** Of `ids`, releases those in `kept` and deletes the rest. */
export async function releaseNotifications(
  trx: Db,
  ids: readonly number[],
  kept: readonly number[],
  how: Dispatch,
): Promise<void> {
  const release = sql`
    update notifications set held = false, created_at = ${how.now} where id = any (${kept}::bigint[])
    returning id, person_id, data`;
  await dispatch(trx, release, how);
  const released = new Set(kept);
  const dropped = ids.filter((id) => !released.has(id));
  if (dropped.length > 0) await trx.deleteFrom('notifications').where('id', 'in', dropped).execute();
}

export async function deleteNotificationsOfImport(trx: Db, importId: number): Promise<void> {
  await trx.deleteFrom('notifications').where('importId', '=', importId).execute();
}

/** What a backup had yet to send may have gone out since it was made. What was already in an inbox stays. */
export async function silenceThePast(trx: Db, now: Date): Promise<void> {
  await trx.deleteFrom('deliveries').execute();
  await sql`delete from notifications where held`.execute(trx);
  await trx.updateTable('notificationSetup').set({ silentBefore: now }).execute();
}

/** Looks at the oldest `limit` only, so that it never scans the table. Gives the number deleted. */
export async function deleteOldNotifications(db: Db, before: Date, limit: number): Promise<number> {
  const { numAffectedRows } = await sql`
    delete from notifications where created_at < ${before}
      and id = any (array(select id from notifications order by id limit ${limit}))`.execute(db);
  return Number(numAffectedRows ?? 0);
}
