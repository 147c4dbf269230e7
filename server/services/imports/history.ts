import { z } from 'zod';
import type { List, PageQuery } from '../../../src/shared/contract/common';
import { deleteChanges, findImport, markUndone, selectImports } from '../../storage/imports/imports.queries';
import type { ImportRow } from '../../storage/imports/imports.tables';
import { withTargetsLocked, writtenKeys } from '../../storage/imports/publish';
import { revert } from '../../storage/imports/undo';
import { deleteNotificationsOfImport } from '../../storage/notifications/writing.queries';
import { readCursor, toPage } from '../../utils/paging';
import { found, Refusal } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import type { Staff } from '../staff/staff';
import { announceChange, withStaging } from './change';
import { mainTarget, type ImportKind } from './kind';
import { kindFor, KINDS, kindsFor } from './kinds';
import { IMPORT_LIMITS } from './limits';
import type { ImportRecord } from '../../../src/shared/contract/imports';

function toImportRecord({ id, createdAt, undoneAt, hashed: _hashed, ...row }: ImportRow): ImportRecord {
  return {
    id: String(id),
    ...row,
    createdAt: createdAt.toISOString(),
    undoneAt: undoneAt?.toISOString() ?? null,
  };
}

export async function listImports(
  context: Context,
  staff: Staff,
  { cursor, limit }: PageQuery,
): Promise<List<ImportRecord>> {
  const kinds = kindsFor(staff).map(({ name }) => name);
  const rows = await selectImports(context.db, kinds, readCursor(cursor, z.int()), limit + 1);
  return toPage(rows, limit, ({ id }) => id, toImportRecord);
}

export async function kindOfImport(context: Context, staff: Staff, id: number): Promise<ImportKind> {
  const entry = await findImport(context.db, id);
  if (entry) return kindFor(staff, entry.kind);
  throw new Refusal(
    'not-found',
    'not-found',
    `There is no import ${id}. The history keeps ${IMPORT_LIMITS.historyDays} days.`,
  );
}

function whyNotUndoable({ id, undoneAt }: ImportRow, { name, undoDepth }: ImportKind): string {
  if (undoneAt) return `Import ${id} is undone already.`;
  return `Import ${id} cannot be undone: only the latest ${undoDepth ?? 0} imports of ${name} can be. Import a corrected file.`;
}

/** Restores the records of an import to what they were before it: all of them or none. */
export function undoImport(context: Context, kind: ImportKind, id: number): Promise<ImportRecord> {
  const imported = new Set([kind, ...KINDS].flatMap(({ targets }) => targets.map(({ table }) => table)));
  return withStaging(context, (staging) =>
    withTargetsLocked(context.db, kind.targets, async (trx) => {
      const entry = found(await findImport(trx, id));
      if (!entry.undoable) throw new Refusal('conflict', 'undo-refused', whyNotUndoable(entry, kind));
      await revert(
        { trx, staging, id, importedAt: entry.createdAt, hashed: entry.hashed, imported },
        kind.targets,
      );
      await kind.afterUndo?.(trx, writtenKeys(mainTarget(kind), id));
      await announceChange(context, trx, kind, { importId: id, isUndo: true });
      if (kind.tells) await deleteNotificationsOfImport(trx, id);
      await deleteChanges(trx, id);
      return toImportRecord(await markUndone(trx, id, context.now()));
    }),
  );
}
