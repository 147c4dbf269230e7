import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { Logger } from 'pino';
import { openDatabase, type DatabaseLocation, type Db } from '../../storage/database';
import { MIGRATIONS } from '../../storage/migrations';
import { silenceThePast } from '../../storage/notifications/writing.queries';
import {
  ensureLinkKey,
  isUnused,
  listTables,
  loadRows,
  prepareForLoading,
  setSequences,
} from '../../storage/operations/snapshot.queries';
import { updateWelcomeRun } from '../../storage/people/welcome.queries';
import { inLongTransaction } from '../../storage/transactions';
import { SetupError } from '../../utils/setup-error';
import type { JobQueue } from '../plumbing/context';
import { openJobRunner } from '../plumbing/job-runner';
import { JOBS } from '../jobs';
import { BACKUP_END, BACKUP_START, BackupEnd, BackupStart, fromLine } from './backup-format';

type Lines = AsyncGenerator<{ label: string; json: string }, undefined>;

async function* readLines(file: string): Lines {
  try {
    // A failure in either stream surfaces in the loop.
    const input = pipeline(createReadStream(file), createGunzip(), () => undefined);
    for await (const line of createInterface({ input })) yield fromLine(line);
  } catch (cause) {
    throw new SetupError(`Cannot read the backup ${file}: ${(cause as Error).message}.`, { cause });
  }
}

async function load(trx: Db, lines: Lines, queue: JobQueue): Promise<void> {
  if (!(await isUnused(trx))) throw new SetupError('The database is in use. Restore into an empty one.');
  const tables = await listTables(trx);
  const finishLoading = await prepareForLoading(trx, tables);
  let end: string | undefined;
  // Read past the last line, because gzip's checksum comes after it.
  for await (const { label, json } of lines) {
    if (label === BACKUP_END) end = json;
    else await loadRows(trx, label, json);
  }
  if (!end) throw new SetupError('The backup is cut short.');
  const { sequences, jobs } = BackupEnd.parse(JSON.parse(end));
  await setSequences(trx, sequences);
  await ensureLinkKey(trx);
  await finishLoading();
  // An older backup has no notifications, and the migration that adds them does the same.
  if (tables.includes('notifications')) await silenceThePast(trx, new Date());
  // It would write again to everyone whom it has reached since the backup.
  if (tables.includes('welcome_runs')) await updateWelcomeRun(trx, { endedAt: new Date() });
  for (const { name, data, startAfter } of jobs) {
    const job = JOBS.find((each) => each.name === name && !each.cron);
    if (job) await queue.enqueue(trx, job, data ?? {}, startAfter);
  }
}

/** All or nothing, into either database. The tables get the backup's version; the next start migrates them. */
export async function restoreBackup(file: string, where: DatabaseLocation, log: Logger): Promise<void> {
  const lines = readLines(file);
  const { value: first } = await lines.next();
  if (first?.label !== BACKUP_START) throw new SetupError(`${file} is not a telecare backup.`);
  const start = BackupStart.safeParse(JSON.parse(first.json)).data;
  if (!start || !(start.migration in MIGRATIONS)) {
    throw new SetupError(`${file} was made by a newer telecare. Upgrade, then restore it.`);
  }
  const { db, engine } = await openDatabase({ ...where, upTo: start.migration }, log);
  try {
    const queue = await openJobRunner(engine, JOBS, log);
    await inLongTransaction(db, (trx) => load(trx, lines, queue)).finally(() => queue.stop());
    // Otherwise the first query to read each table would rewrite its pages, while everyone waits.
    await engine.tidy?.();
  } finally {
    await db.destroy();
  }
}
