import { sql } from 'kysely';
import { Refusal } from '../utils/refusal';
import type { Context } from './context';

export async function checkDatabase(context: Context): Promise<void> {
  try {
    await sql`select 1`.execute(context.db);
  } catch (cause) {
    throw new Refusal('unavailable', 'database-down', 'The database does not answer.', { cause });
  }
}
