import { sql, type Kysely } from 'kysely';
import { SetupError } from '../utils/setup-error';
import { MIGRATIONS } from './migrations';
import { inLongTransaction } from './transactions';

/**
 * Applies all that is due in one transaction, so a killed upgrade leaves the old version whole. The table
 * is that of Kysely's migrator, whose own lock belongs to the session and leaks through PgBouncer.
 */
export function migrate<Tables>(db: Kysely<Tables>, upTo?: string): Promise<void> {
  return inLongTransaction(db, async (trx) => {
    await sql`select pg_advisory_xact_lock(hashtextextended('migrations', 0))`.execute(trx);
    await sql`
      create table if not exists kysely_migration (name varchar(255) primary key, timestamp varchar(255) not null)
    `.execute(trx);
    const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(trx);
    const applied = rows.map(({ name }) => name);
    const unknown = applied.find((name) => !(name in MIGRATIONS));
    if (unknown)
      throw new SetupError(`A newer telecare has upgraded this database (${unknown}). Use that one.`);
    if (upTo && applied.some((name) => name > upTo)) {
      throw new SetupError(
        'A later release has already started on this database. Restore into an empty one.',
      );
    }

    for (const [name, statements] of Object.entries(MIGRATIONS).sort(([one], [other]) =>
      one.localeCompare(other),
    )) {
      if (applied.includes(name) || (upTo && name > upTo)) continue;
      await sql.raw(statements).execute(trx);
      await sql`insert into kysely_migration values (${name}, ${new Date().toISOString()})`.execute(trx);
    }
  });
}
