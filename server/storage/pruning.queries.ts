import type { Db } from './database';

export interface PruneLimits {
  now: Date;
  writesBefore: Date;
  eventsBefore: Date;
  auditBefore: Date;
}

export async function deleteOutdatedRecords(db: Db, limits: PruneLimits): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<', limits.now).execute();
  await db.deleteFrom('passwordResets').where('expiresAt', '<', limits.now).execute();
  await db.deleteFrom('throttles').where('resetsAt', '<', limits.now).execute();
  await db.deleteFrom('idempotentWrites').where('claimedAt', '<', limits.writesBefore).execute();
  await db.deleteFrom('events').where('createdAt', '<', limits.eventsBefore).execute();
  await db.deleteFrom('auditLog').where('at', '<', limits.auditBefore).execute();
}
