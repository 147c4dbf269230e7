import type { Db } from '../../storage/database';
import type { Sql } from '../../storage/imports/sql';
import {
  hasImportedPayments,
  noteStated,
  postFigures,
  postImportedPayments,
  referencesOfBills,
} from '../../storage/ledger/postings.queries';
import type { Context } from '../plumbing/context';
import { todayOf } from './today';

export interface Imported {
  importId: number;
  isUndo: boolean;
  /** A relation with the `number` of each bill that was added, changed or removed. */
  bills?: Sql | undefined;
  /** A relation with the `reference` of each imported payment that was. */
  payments?: Sql | undefined;
  /** A relation with the `number` of each bill for which the file gave a paid figure, changed or not. */
  stated?: Sql | undefined;
}

/** Brings the ledger in line with what an import or an undo has just written, in its transaction. */
export async function postImport(
  context: Context,
  trx: Db,
  { bills, payments, stated }: Imported,
): Promise<void> {
  const now = context.now();
  if (bills) await postFigures(trx, bills, now);
  if (bills && (await hasImportedPayments(trx)))
    await postImportedPayments(trx, referencesOfBills(bills), now);
  if (payments) await postImportedPayments(trx, payments, now);
  if (stated) await noteStated(trx, stated, now, todayOf(context));
}
