import type { Context } from './context';

/**
 * A write that a read makes on the side, and that the next read would make again. A full disk must not
 * fail the read. Nor may an import hold it up, and the embedded database keeps the order of statements anyway.
 */
export async function inPassing({ engine, log }: Context, write: Promise<unknown>): Promise<void> {
  const written = write.catch((err: unknown) => log.warn({ err }, 'a write in passing failed'));
  if (engine.kind !== 'embedded') await written;
}
