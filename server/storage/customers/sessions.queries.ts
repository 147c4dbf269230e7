import type { Db } from '../database';

interface HouseholdSession {
  id: number;
  person: string;
  name: string | null;
  lastSeenAt: Date;
}

/** Where anyone of the household is signed in, the latest first. */
export function selectHouseholdSessions(
  db: Db,
  accountId: number,
  now: Date,
  limit: number,
): Promise<HouseholdSession[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('people', 'people.id', 'memberships.personId')
    .innerJoin('sessions', 'sessions.personId', 'people.id')
    .select(['sessions.id', 'people.name as person', 'sessions.deviceName as name', 'sessions.lastSeenAt'])
    .where('memberships.accountId', '=', accountId)
    .where('sessions.expiresAt', '>', now)
    .orderBy('sessions.lastSeenAt', 'desc')
    .limit(limit)
    .execute();
}
