import { countEvent, deleteCounts, readCount } from '../../storage/throttles.queries';
import { after, SECOND } from '../../utils/durations';
import { Refusal } from '../../utils/refusal';
import { sha256 } from '../../utils/tokens';
import { REQUEST_TEXTS } from '../../utils/texts/request.texts';
import type { Context } from './context';

/** A rate that holds across server processes. */
export interface Throttle {
  readonly name: string;
  readonly limit: number;
  readonly windowMs: number;
}

// Hashed, so that the table holds no usernames or addresses.
const keyOf = ({ name }: Throttle, subject: string | number): string => sha256(`${name} ${subject}`);

/** Counts one use by the subject. Gives the seconds to wait when that is one too many, else 0. */
export async function countUse(
  context: Context,
  throttle: Throttle,
  subject: string | number,
): Promise<number> {
  const now = context.now();
  const { count, resetsAt } = await countEvent(
    context.db,
    keyOf(throttle, subject),
    now,
    after(now, throttle.windowMs),
  );
  return count > throttle.limit ? Math.ceil((resetsAt.getTime() - now.getTime()) / SECOND) : 0;
}

/** Counts one use by the subject, and refuses it when that is one too many. */
export async function spend(context: Context, throttle: Throttle, subject: string | number): Promise<void> {
  const retryAfterSeconds = await countUse(context, throttle, subject);
  if (retryAfterSeconds === 0) return;
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const hours = minutes > 120 ? Math.ceil(minutes / 60) : 0;
  throw new Refusal('too-many', 'too-many-attempts', REQUEST_TEXTS.tooManyAttempts(hours, minutes), {
    retryAfterSeconds,
  });
}

export async function isSpent(
  context: Context,
  throttle: Throttle,
  subject: string | number,
): Promise<boolean> {
  return (await readCount(context.db, keyOf(throttle, subject), context.now())) >= throttle.limit;
}

export function forgive(context: Context, ...counts: [Throttle, subject: string | number][]): Promise<void> {
  return deleteCounts(
    context.db,
    counts.map(([throttle, subject]) => keyOf(throttle, subject)),
  );
}
