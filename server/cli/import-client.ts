import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import type { ImportOptions } from '../services/imports/options';
import { PROGRESS_TYPE, type ImportEvent, type ImportProgress } from '../../src/utils/import-progress';
import type { ImportRecord, ImportResult } from '../../src/shared/contract/imports';
import { SetupError } from '../utils/setup-error';
import { AdminRefusal, type AdminClient } from './admin-client';

type OnProgress = (progress: ImportProgress) => void;

/** A refused import. Its message ends with the first rejected rows. */
export class ImportFailure extends SetupError {
  constructor(
    readonly detail: string,
    readonly result: ImportResult,
  ) {
    super(
      [detail, ...result.rejected.slice(0, 5).map(({ row, reason }) => `Row ${row}: ${reason}`)].join('\n'),
    );
  }
}

const NOTHING: ImportResult = {
  id: null,
  added: 0,
  changed: 0,
  unchanged: 0,
  removed: 0,
  rejected: [],
  rejectedCount: 0,
  warnings: [],
  notices: [],
  notes: [],
};

async function follow<Result>(
  admin: AdminClient,
  path: string,
  init: RequestInit,
  onProgress?: OnProgress,
): Promise<Result> {
  const headers = {
    accept: `${PROGRESS_TYPE}, application/json`,
    ...(init.body && { 'content-type': 'application/octet-stream' }),
  };
  const response = await admin.fetch(path, { ...init, method: 'POST', headers });
  if (!response.body || !response.headers.get('content-type')?.includes(PROGRESS_TYPE))
    return (await response.json()) as Result;

  // The loop leaves at the outcome, and a connection that breaks after that must not end the process.
  const input = Readable.fromWeb(response.body).on('error', () => undefined);
  let cause: unknown;
  try {
    for await (const line of createInterface({ input })) {
      const event = JSON.parse(line) as ImportEvent<Result>;
      if ('result' in event) return event.result;
      if ('problem' in event) throw new AdminRefusal({ title: 'Refused', status: 422, ...event.problem });
      onProgress?.(event.progress);
    }
  } catch (error) {
    if (error instanceof AdminRefusal) throw error;
    cause = error;
  }
  throw new SetupError(
    'The connection to the server broke off. All of the change was made or none: telecare import list tells which.',
    { cause },
  );
}

/** Sends a file through the import pipeline. Throws `ImportFailure` when it is refused. */
export async function importFile(
  admin: AdminClient,
  kind: string,
  file: string | Uint8Array | AsyncIterable<Uint8Array>,
  options: Partial<ImportOptions> = {},
  onProgress?: OnProgress,
): Promise<ImportResult> {
  const query = new URLSearchParams();
  for (const [name, values] of Object.entries<string | string[] | boolean | undefined>(options)) {
    for (const value of [values ?? []].flat()) query.append(name, String(value));
  }
  try {
    return await follow(
      admin,
      `/imports/${encodeURIComponent(kind)}?${query.toString()}`,
      { body: file, duplex: 'half' },
      onProgress,
    );
  } catch (error) {
    if (!(error instanceof AdminRefusal)) throw error;
    const {
      title: _title,
      status: _status,
      code: _code,
      detail: _detail,
      errors: _errors,
      ...result
    } = error.problem;
    throw new ImportFailure(error.message, { ...NOTHING, ...result });
  }
}

/** Imports objects whose members are a kind's columns. */
export function importRecords(
  admin: AdminClient,
  kind: string,
  records: readonly object[],
  options?: Partial<ImportOptions>,
): Promise<ImportResult> {
  return importFile(admin, kind, JSON.stringify(records), options);
}

export function undoImport(admin: AdminClient, id: string | null): Promise<ImportRecord> {
  return follow(admin, `/imports/${encodeURIComponent(String(id))}/undo`, {});
}
