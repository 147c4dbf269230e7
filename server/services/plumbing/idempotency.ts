import { setTimeout as sleep } from 'node:timers/promises';
import {
  claimWrite,
  deleteWrite,
  findWrite,
  saveWriteReply,
  type WriteRow,
} from '../../storage/idempotent-writes.queries';
import { after, MINUTE, SECOND } from '../../utils/durations';
import { Refusal } from '../../utils/refusal';
import { REQUEST_TEXTS } from '../../utils/texts/request.texts';
import type { Context } from './context';

const ABANDONED_AFTER_MS = 2 * MINUTE;
const WAIT_STEP_MS = 100;
const WAIT_STEPS = (8 * SECOND) / WAIT_STEP_MS;

/**
 * Undefined when this request is the one to do the write. Otherwise the reply that the first request
 * got, waiting a little if that one still runs.
 */
export async function beginWrite(
  context: Context,
  id: string,
  fingerprint: string,
  personId: number | null = null,
): Promise<WriteRow | undefined> {
  for (let step = 0; step < WAIT_STEPS; step++) {
    const claimedAt = context.now();
    const claim = { id, personId, fingerprint, claimedAt };
    if (await claimWrite(context.db, claim, after(claimedAt, -ABANDONED_AFTER_MS))) return undefined;
    const earlier = await findWrite(context.db, id);
    if (earlier && earlier.fingerprint !== fingerprint) {
      throw new Refusal('invalid', 'idempotency-key-reused', REQUEST_TEXTS.keyReused);
    }
    if (earlier?.status) return earlier;
    await sleep(WAIT_STEP_MS);
  }
  throw new Refusal('conflict', 'in-progress', REQUEST_TEXTS.stillRunning, { retryAfterSeconds: 5 });
}

/** Only a success is remembered: after a failure, the same key may try again. */
export function finishWrite(
  context: Context,
  id: string,
  status: number,
  body: string | null,
): Promise<void> {
  return status < 300 ? saveWriteReply(context.db, id, status, body) : deleteWrite(context.db, id);
}
