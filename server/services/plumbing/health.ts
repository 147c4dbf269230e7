import { once } from 'node:events';
import { pingDatabase } from '../../storage/operations/health.queries';
import { SECOND } from '../../utils/durations';
import { Refusal } from '../../utils/refusal';
import type { Context } from './context';

/** A load balancer's check waits only a few seconds. */
const PATIENCE_MS = 4 * SECOND;

export async function checkDatabase({ db, engine }: Context): Promise<void> {
  const tooLate = once(AbortSignal.timeout(PATIENCE_MS), 'abort').then(() => {
    throw new Error(`No answer in ${PATIENCE_MS / SECOND} seconds`);
  });
  try {
    await Promise.race([pingDatabase(db), tooLate]);
  } catch (cause) {
    throw new Refusal('unavailable', 'database-down', 'The database does not answer.', { cause });
  }
  try {
    engine.checkRoom?.();
  } catch (cause) {
    throw new Refusal('unavailable', 'disk-full', 'The database cannot write.', { cause });
  }
}

export async function checkReady(context: Context): Promise<void> {
  if (context.isLoading()) throw new Refusal('unavailable', 'loading', 'The content is still being loaded.');
  await checkDatabase(context);
}
