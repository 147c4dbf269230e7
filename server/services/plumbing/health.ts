import { pingDatabase } from '../../storage/operations/health.queries';
import { Refusal } from '../../utils/refusal';
import type { Context } from './context';

export async function checkDatabase(context: Context): Promise<void> {
  try {
    await pingDatabase(context.db);
  } catch (cause) {
    throw new Refusal('unavailable', 'database-down', 'The database does not answer.', { cause });
  }
}
