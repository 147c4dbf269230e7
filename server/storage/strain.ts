import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../utils/durations';
import type { Engine } from './engine';

// Whether the processor or the database is short, the queue for a connection grows. Nothing is
// remembered, so the server is itself again the moment that the queue is.

/** More waiting statements than this, and what can wait does. It is above a batch of jobs. */
export const STRAINED = 40;
/** More than this, and only paying and signing in go on. */
export const OVERLOADED = 250;

const LOOK_EVERY_MS = 100;
/** Background work is slowed, but never stopped for good. */
const LONGEST_WAIT_MS = 20 * SECOND;

export async function untilCalm(engine: Engine): Promise<void> {
  for (let waited = 0; engine.waiting() > STRAINED && waited < LONGEST_WAIT_MS; waited += LOOK_EVERY_MS) {
    await sleep(LOOK_EVERY_MS);
  }
}
