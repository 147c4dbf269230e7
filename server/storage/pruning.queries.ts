import type { Db } from './database';
import { inLongTransaction } from './transactions';

export interface PruneLimits {
  now: Date;
  writesBefore: Date;
  eventsBefore: Date;
  auditBefore: Date;
}

export async function deleteOutdatedRecords(db: Db, limits: PruneLimits): Promise<void> {
  // A transaction for each table, so that none keeps its locks while another is searched.
  const remove = (rows: (trx: Db) => { execute(): Promise<unknown> }): Promise<unknown> =>
    inLongTransaction(db, (trx) => rows(trx).execute());
  await remove((trx) => trx.deleteFrom('sessions').where('expiresAt', '<', limits.now));
  await remove((trx) => trx.deleteFrom('passwordResets').where('expiresAt', '<', limits.now));
  await remove((trx) => trx.deleteFrom('emailChanges').where('expiresAt', '<', limits.now));
  await remove((trx) => trx.deleteFrom('staffSessions').where('expiresAt', '<', limits.now));
  await remove((trx) => trx.deleteFrom('erasures').where('expiresAt', '<', limits.now));
  await remove((trx) => trx.deleteFrom('invitations').where('expiresAt', '<', limits.now));
  await remove((trx) => trx.deleteFrom('presences').where('expiresAt', '<', limits.now));
  await remove((trx) => trx.deleteFrom('verifications').where('createdAt', '<', limits.auditBefore));
  await remove((trx) => trx.deleteFrom('throttles').where('resetsAt', '<', limits.now));
  await remove((trx) => trx.deleteFrom('idempotentWrites').where('claimedAt', '<', limits.writesBefore));
  // An event that was never delivered may be the only word that the operator gets of a payment.
  await remove((trx) =>
    trx
      .deleteFrom('events')
      .where('createdAt', '<', limits.eventsBefore)
      .where('deliveredAt', '<', limits.eventsBefore),
  );
  await remove((trx) => trx.deleteFrom('auditLog').where('at', '<', limits.auditBefore));
}
