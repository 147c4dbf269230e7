import { sql } from 'kysely';
import type { Language } from '../../../src/shared/contract/common';
import type { NotificationSubject } from '../../../src/shared/contract/notifications';
import type { WebPushSubscription } from '../../../src/shared/contract/push';
import type { Db } from '../database';
import { STILL_THEIRS } from './audience';
import type { DeliveryRoute } from './notifications.tables';

/** Deliveries wait only for others in their own lane. */
export interface Lane {
  readonly route: DeliveryRoute;
  readonly bulk: boolean;
}

/** A delivery with its notification and its recipient, as they stand now. */
export interface Delivery {
  id: number;
  attempts: number;
  notificationId: number;
  kind: string;
  data: object;
  createdAt: Date;
  isRead: boolean;
  personId: number;
  name: string;
  language: Language | null;
  mutedSubjects: NotificationSubject[];
  /** The e-mail address, FCM token or Web Push endpoint. */
  address: string;
  keys: WebPushSubscription['keys'] | null;
  sessionEndsAt: Date | null;
}

/** Takes the next due deliveries of a lane. Unless they are deleted or put off, they fall due again at `leasedUntil`. */
export async function claimDeliveries(
  db: Db,
  { route, bulk }: Lane,
  { now, leasedUntil, limit }: { now: Date; leasedUntil: Date; limit: number },
): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`
    update deliveries set due_at = ${leasedUntil} where id = any (array(
      select id from deliveries where route = ${route} and bulk = ${bulk} and due_at <= ${now}
      order by due_at limit ${limit} for update skip locked))
    returning id`.execute(db);
  return rows.map(({ id }) => id);
}

/** Leaves out those whose notification, session, address or right to hear of it has gone. */
export async function selectDeliveries(
  db: Db,
  route: DeliveryRoute,
  ids: readonly number[],
  now: Date,
): Promise<Delivery[]> {
  const ofLiveSession = sql`device join sessions s on s.id = device.session_id
    where s.id = d.session_id and s.person_id = n.person_id and s.expires_at > ${now}`;
  const target = {
    fcm: sql`select token, null, s.expires_at from push_tokens ${ofLiveSession}`,
    'web-push': sql`select endpoint, keys, s.expires_at from web_push_subscriptions ${ofLiveSession}`,
    email: sql`select coalesce(d.address, p.email), null, null`,
  }[route];
  const { rows } = await sql<Delivery>`
    select d.id, d.attempts, d.notification_id, n.kind, n.data, n.created_at, n.read_at is not null as is_read,
      n.person_id, p.name, p.language, target.*,
      array(select subject from notification_mutes
        where person_id = p.id and channel = ${route === 'email' ? 'email' : 'push'}) as muted_subjects
    from deliveries d join notifications n on n.id = d.notification_id join people p on p.id = n.person_id,
      lateral (${target} limit 1) target (address, keys, session_ends_at)
    where d.id = any (${ids}::bigint[]) and target.address is not null and ${STILL_THEIRS}
    order by d.id`.execute(db);
  return rows;
}

export async function deleteDeliveries(db: Db, ids: readonly number[]): Promise<void> {
  if (ids.length > 0) await sql`delete from deliveries where id = any (${ids}::bigint[])`.execute(db);
}

export interface Postponement {
  id: number;
  dueAt: Date;
  attempts: number;
}

export async function postponeDeliveries(db: Db, postponements: readonly Postponement[]): Promise<void> {
  if (postponements.length === 0) return;
  await sql`
    update deliveries d set due_at = p."dueAt", attempts = p.attempts
    from jsonb_to_recordset(${JSON.stringify(postponements)}::text::jsonb) p (id bigint, "dueAt" timestamptz, attempts int)
    where d.id = p.id`.execute(db);
}

export async function hasDueDeliveries(db: Db, { route, bulk }: Lane, now: Date): Promise<boolean> {
  const first = await db
    .selectFrom('deliveries')
    .select('dueAt')
    .where((where) => where.and({ route, bulk }))
    .orderBy('dueAt')
    .limit(1)
    .executeTakeFirst();
  return first !== undefined && first.dueAt <= now;
}
