import { Semaphore } from 'async-mutex';
import { touchContent } from '../../storage/content-versions.queries';
import type { Db } from '../../storage/database';
import { writtenKeys } from '../../storage/imports/publish';
import { Staging } from '../../storage/imports/staging';
import { perServer, type Context } from '../plumbing/context';
import { recheckPublicContent } from '../plumbing/public-content';
import { mainTarget, type Change, type ImportKind } from './kind';
import { IMPORT_LIMITS } from './limits';

/** Imports that wait for each other's locks must not use up the connections that customers need. */
const turnsOf = perServer(() => new Semaphore(IMPORT_LIMITS.atOnce));

/** Runs an import, an undo or a removal, with scratch tables that are gone afterwards. */
export function withStaging<T>(context: Context, work: (staging: Staging) => Promise<T>): Promise<T> {
  return turnsOf(context).runExclusive(async () => {
    const staging = new Staging(context);
    try {
      return await work(staging);
    } finally {
      recheckPublicContent(context);
      // The outcome stands either way, and a job drops what is left.
      await staging.drop().catch((err: unknown) => context.log.warn({ err }, 'could not drop staged tables'));
    }
  });
}

/** Tells the kind and its public lists that an import's records were written, or written back. */
export async function announceChange(
  context: Context,
  trx: Db,
  kind: ImportKind,
  change: Change,
): Promise<void> {
  await kind.afterChange?.(trx, writtenKeys(mainTarget(kind), change.importId), context, change);
  for (const name of kind.content ?? []) await touchContent(trx, name);
}
