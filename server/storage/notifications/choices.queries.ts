import { sql, type Selectable } from 'kysely';
import { jsonb, type Db } from '../database';
import type { Schema } from '../schema';
import type { VapidKeys } from './notifications.tables';

type Mute = Schema['notificationMutes'];

export function selectMutes(db: Db, personId: number): Promise<Mute[]> {
  return db.selectFrom('notificationMutes').selectAll().where('personId', '=', personId).execute();
}

/** Does nothing for a person who has gone, as one may have since an e-mail was sent. */
export async function insertMute(db: Db, { personId, subject, channel }: Mute): Promise<void> {
  await sql`
    insert into notification_mutes (person_id, subject, channel)
    select id, ${subject}, ${channel} from people where id = ${personId} on conflict do nothing`.execute(db);
}

export async function deleteMute(db: Db, mute: Mute): Promise<void> {
  await db
    .deleteFrom('notificationMutes')
    .where((where) => where.and(mute))
    .execute();
}

export function readSetup(db: Db): Promise<Selectable<Schema['notificationSetup']>> {
  return db.selectFrom('notificationSetup').selectAll().executeTakeFirstOrThrow();
}

/** The first pair stays for good, since every browser's subscription is tied to it. */
export async function offerVapidKeys(db: Db, keys: VapidKeys): Promise<void> {
  await db
    .updateTable('notificationSetup')
    .set({ vapidKeys: jsonb(keys) })
    .where('vapidKeys', 'is', null)
    .execute();
}
