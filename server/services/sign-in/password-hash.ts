import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { busy } from '../../utils/refusal';

/** OWASP's minimum for Argon2id, which is the library's default algorithm. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
/** Past this a hash would wait for seconds, and hold up file reads and compression behind it. */
const MAX_WAITING = 200;

let waiting = 0;
let decoy: Promise<string> | undefined;

async function bounded<T>(work: () => Promise<T>): Promise<T> {
  if (waiting >= MAX_WAITING) throw busy();
  waiting++;
  return work().finally(() => waiting--);
}

export function hashSecret(secret: string): Promise<string> {
  return bounded(() => hash(secret, COST));
}

/** Takes as long without a hash as with one, so the time does not tell whether an account exists. */
export async function matchesHash(secret: string, secretHash: string | null | undefined): Promise<boolean> {
  const against = secretHash ?? (await (decoy ??= hash(randomUUID(), COST)));
  return bounded(() => verify(against, secret));
}

/** Whether a hash, such as an imported one, asks less memory or less work of a guesser than ours. */
export function isWeakHash(secretHash: string): boolean {
  const cost = (name: string): number => Number(new RegExp(`[$,]${name}=(\\d+)`).exec(secretHash)?.[1]);
  return cost('m') < COST.memoryCost || cost('m') * cost('t') < COST.memoryCost * COST.timeCost;
}
