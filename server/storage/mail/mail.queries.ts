import type { Db } from '../database';
import type { MailTables } from './mail.tables';

export interface LiveMailSession {
  sealedLogin: string;
  personId: number;
}

/** False when the account session has ended in the meantime. Keeps its newest `kept` mail sessions. */
export function insertMailSession(db: Db, row: MailTables['mailSessions'], kept: number): Promise<boolean> {
  return db.transaction().execute(async (trx) => {
    const account = trx.selectFrom('sessions').select('id').where('id', '=', row.sessionId).forKeyShare();
    if (!(await account.executeTakeFirst())) return false;
    await trx.insertInto('mailSessions').values(row).execute();
    const surplus = trx
      .selectFrom('mailSessions')
      .select('tokenHash')
      .where('sessionId', '=', row.sessionId)
      .orderBy('expiresAt', 'desc')
      .offset(kept);
    await trx.deleteFrom('mailSessions').where('tokenHash', 'in', surplus).execute();
    return true;
  });
}

export function findLiveMailSession(
  db: Db,
  tokenHash: string,
  now: Date,
): Promise<LiveMailSession | undefined> {
  return db
    .selectFrom('mailSessions')
    .innerJoin('sessions', 'sessions.id', 'mailSessions.sessionId')
    .select(['sealedLogin', 'personId'])
    .where('mailSessions.tokenHash', '=', tokenHash)
    .where('mailSessions.expiresAt', '>', now)
    .where('sessions.expiresAt', '>', now)
    .executeTakeFirst();
}

export async function deleteMailSession(db: Db, tokenHash: string): Promise<void> {
  await db.deleteFrom('mailSessions').where('tokenHash', '=', tokenHash).execute();
}

/** False when this write was handed over before. */
export async function insertHandover(db: Db, writeId: string, beganAt: Date): Promise<boolean> {
  const row = await db
    .insertInto('mailHandovers')
    .values({ writeId, beganAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('writeId')
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteHandover(db: Db, writeId: string): Promise<void> {
  await db.deleteFrom('mailHandovers').where('writeId', '=', writeId).execute();
}

export async function deleteOutdatedMailRecords(db: Db, now: Date, handoversBefore: Date): Promise<void> {
  await db.deleteFrom('mailSessions').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('mailHandovers').where('beganAt', '<', handoversBefore).execute();
}
