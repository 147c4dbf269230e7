import { sql, type Kysely } from 'kysely';
import { LONG_WORK } from './engine';

/**
 * A transaction for work that may take more than seconds, such as an import. On PostgreSQL it has no
 * time limit. On the embedded database, others may read between its statements, so keep each one short.
 */
export function inLongTransaction<Tables, T>(
  db: Kysely<Tables>,
  work: (trx: Kysely<Tables>) => Promise<T>,
  isolation: 'read committed' | 'repeatable read' = 'read committed',
): Promise<T> {
  return db
    .transaction()
    .setIsolationLevel(isolation)
    .execute(async (trx) => {
      await sql.raw(LONG_WORK).execute(trx);
      return work(trx);
    });
}
