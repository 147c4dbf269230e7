import { isDeepStrictEqual } from 'node:util';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { Id, type List, type PageQuery } from '../../../src/shared/contract/common';
import type { Db } from '../../storage/database';
import { planRemoval } from '../../storage/imports/compare';
import { holdsWords, selectRecords, type StoredRecord } from '../../storage/imports/imports.queries';
import { withTargetsLocked } from '../../storage/imports/publish';
import { stagedColumn } from '../../storage/imports/table-shape';
import { readCursor, toPage } from '../../utils/paging';
import { found, notFound, Refusal } from '../../utils/refusal';
import { emitEvent } from '../events/events';
import { perServer, type Context } from '../plumbing/context';
import { withStaging } from './change';
import { mainTarget, type ImportKind, type RecordAccess } from './kind';
import type { ImportResult } from '../../../src/shared/contract/imports';
import { ImportRefused } from './problems';
import { record, runImport } from './run-import';

/** A record under the fields of its kind's files, with the `key` that names it in a URL. */
export type ShownRecord = StoredRecord & { key: string };

const KEY_SEPARATOR = ',';
const MAX_ATTEMPTS = 20;

function accessOf({ name, records }: ImportKind): RecordAccess {
  if (records) return records;
  throw new Refusal('not-found', 'no-single-records', `The kind ${name} comes only as whole files.`);
}

/** Only the last part of a key may hold the separator. */
function splitKey({ key: fields }: RecordAccess, key: string): string[] {
  const parts = key.split(KEY_SEPARATOR);
  return [...parts.slice(0, fields.length - 1), parts.slice(fields.length - 1).join(KEY_SEPARATOR)];
}

function show({ operator }: Context, access: RecordAccess, stored: StoredRecord): ShownRecord {
  const shown = access.show(stored, operator);
  return { key: access.key.map((name) => String(shown[name])).join(KEY_SEPARATOR), ...shown };
}

export async function listRecords(
  context: Context,
  kind: ImportKind,
  { cursor, limit, q }: PageQuery & { q?: string | undefined },
): Promise<List<ShownRecord>> {
  // Customers' tables are too large to read through, and hold secrets that a search would give away.
  if (q !== undefined && kind.scope !== 'content')
    throw new Refusal('invalid', 'not-searchable', 'Only content can be searched.', { field: 'q' });
  const where = q === undefined ? undefined : holdsWords(q.split(/\s+/));
  const access = accessOf(kind);
  const target = mainTarget(kind);
  const after = readCursor(cursor, z.array(Id).length(target.key.length));
  const rows = await selectRecords(context.db, target, {
    select: access.select,
    where,
    after,
    limit: limit + 1,
  });
  return toPage(
    rows,
    limit,
    ({ position }) => position,
    (row) => show(context, access, row.record),
  );
}

/** In a transaction, it locks the record too. */
export async function readRecord(
  context: Context,
  kind: ImportKind,
  key: string,
  trx?: Db,
): Promise<ShownRecord> {
  const access = accessOf(kind);
  const where = access.find(splitKey(access, key), context.operator);
  const query = { select: access.select, where, limit: 1, lock: trx !== undefined };
  const [row] = await selectRecords(trx ?? context.db, mainTarget(kind), query);
  return show(context, access, found(row).record);
}

/** Adds or updates one record as a file of its own, so that it is checked, recorded and undone like any other. */
export async function writeRecord(
  context: Context,
  kind: ImportKind,
  actor: string,
  fields: StoredRecord,
  isCorrection = false,
): Promise<ImportResult> {
  accessOf(kind);
  // A file goes on without a value that cannot be read. Whoever sends one record meant all of it.
  const match: ImportKind['match'] = async (trx, run) => {
    await kind.match?.(trx, run);
    const { firstReason } = run.warnings;
    if (firstReason) throw new ImportRefused(firstReason.replace(/, so [^."]*(?=\.[^"]*$)/, ''));
  };
  const file = Buffer.from(JSON.stringify([{ ...fields, key: undefined }]));
  try {
    return await runImport(context, { ...kind, match }, [file], { actor, isCorrection });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // The advice on flags and skipping is for files.
    const reason = (error.details.extra as ImportResult).rejected[0]?.reason ?? error.message;
    const plain = reason.replace(/, or pass --.*| Name one with --map.*/, '').replace(/\.?$/, '.');
    const field = /^Column "(\w+)"/.exec(plain)?.[1];
    throw new Refusal(error.kind, error.code, plain, { field });
  }
}

/** Refuses if the record that `fields` name exists. It looks under the import's lock, so only one of two can win. */
export function addRecord(
  context: Context,
  kind: ImportKind,
  actor: string,
  fields: StoredRecord,
): Promise<ImportResult> {
  const access = accessOf(kind);
  const key = access.key.map((name) => {
    const part = fields[name];
    if (typeof part === 'string' && part !== '') return part;
    throw new Refusal('invalid', 'key-needed', 'With onlyNew, give the fields that name the record.', {
      field: name,
    });
  });
  const match: ImportKind['match'] = async (trx, run) => {
    const query = { select: access.select, where: access.find(key, context.operator), limit: 1 };
    if ((await selectRecords(trx, mainTarget(kind), query)).length > 0)
      throw new ImportRefused('This exists already. Nothing was saved.', 'conflict');
    await kind.match?.(trx, run);
  };
  return writeRecord(context, { ...kind, match }, actor, fields);
}

/** The operator's system has the last word on these fields, so it must hear of the change. */
async function tellOfCorrection(
  context: Context,
  trx: Db,
  kind: ImportKind,
  before: ShownRecord,
  after: ShownRecord,
): Promise<void> {
  const correctable = kind.targets.flatMap((target) => target.correctable ?? []);
  const changes = Object.entries(after).filter(
    ([name, value]) => correctable.includes(stagedColumn(name)) && value !== before[name],
  );
  if (changes.length === 0) return;
  await emitEvent(context, trx, 'record.corrected', {
    kind: kind.name,
    username: typeof after['username'] === 'string' ? after['username'] : undefined,
    key: after.key,
    changes: Object.fromEntries(changes),
  });
}

class Overtaken extends Error {}

/** The whole record is checked and written, so it must still be as it was read when the change is published. */
async function tryChange(
  context: Context,
  kind: ImportKind,
  actor: string,
  fields: StoredRecord,
  key: string,
): Promise<ImportResult> {
  const current = await readRecord(context, kind, key);
  for (const [field, value] of Object.entries(fields)) {
    if (!(field in current)) {
      throw new Refusal(
        'invalid',
        'unknown-field',
        `Use one of: ${Object.keys(current).slice(1).join(', ')}.`,
        { field },
      );
    }
    if (value !== null && typeof value === 'object' && !Array.isArray(current[field])) {
      throw new Refusal('invalid', 'not-a-value', 'Give text, a number or null.', { field });
    }
    if (accessOf(kind).key.includes(field) && value !== current[field]) {
      throw new Refusal(
        'invalid',
        'key-is-fixed',
        'This names the record. Add a new one, and delete this one.',
        { field },
      );
    }
  }
  const match: ImportKind['match'] = async (trx, run) => {
    if (!isDeepStrictEqual(await readRecord(context, kind, key, trx), current)) throw new Overtaken();
    await kind.match?.(trx, run);
  };
  const unsaid = Object.fromEntries((accessOf(kind).statements ?? []).map((name) => [name, undefined]));
  const afterChange: ImportKind['afterChange'] = async (trx, ...rest) => {
    await kind.afterChange?.(trx, ...rest);
    await tellOfCorrection(context, trx, kind, current, await readRecord(context, kind, key, trx));
  };
  return writeRecord(
    context,
    { ...kind, match, afterChange },
    actor,
    { ...current, ...unsaid, ...fields },
    true,
  );
}

/** Changes in one process queue up, which spares them overtaking each other. */
const queuesOf = perServer(() => new Map<string, Mutex>());

export function changeRecord(
  context: Context,
  kind: ImportKind,
  actor: string,
  fields: StoredRecord,
  key: string,
): Promise<ImportResult> {
  const queues = queuesOf(context);
  const queue = queues.get(kind.name) ?? new Mutex();
  queues.set(kind.name, queue);
  return queue.runExclusive(async () => {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      try {
        return await tryChange(context, kind, actor, fields, key);
      } catch (error) {
        if (!(error instanceof Overtaken)) throw error;
      }
    }
    throw new Refusal('conflict', 'record-busy', 'Others keep changing this record. Try again.');
  });
}

export function deleteRecord(context: Context, kind: ImportKind, actor: string, key: string): Promise<void> {
  const access = accessOf(kind);
  const target = mainTarget(kind);
  const condition = access.find(splitKey(access, key), context.operator);
  return withStaging(context, (staging) =>
    withTargetsLocked(context.db, kind.targets, async (trx) => {
      const { removed, kept } = await planRemoval(trx, staging, target, condition, true);
      if (kept[0]) throw new Refusal('conflict', 'record-in-use', `${kept[0]}.`);
      if (removed === 0) throw notFound();
      const plan = { target, added: 0, changed: 0, unchanged: 0, removed, retired: 0, notices: [] };
      await record(trx, { context, staging }, kind, [plan], { actor, fileName: null, rejectedCount: 0 });
    }),
  );
}
