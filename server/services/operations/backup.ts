import { createWriteStream, type ReadStream } from 'node:fs';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { Db } from '../../storage/database';
import {
  latestMigration,
  listTables,
  readSequences,
  readTable,
  readUnfinishedJobs,
} from '../../storage/operations/snapshot.queries';
import { VERSION } from '../../utils/package';
import type { Context } from '../plumbing/context';
import { BACKUP_END, BACKUP_START, toLine } from './backup-format';

async function* snapshotLines(trx: Db): AsyncGenerator<string> {
  yield toLine(
    BACKUP_START,
    JSON.stringify({ format: 1, version: VERSION, migration: await latestMigration(trx) }),
  );
  for (const table of await listTables(trx)) {
    for await (const rows of readTable(trx, table)) yield toLine(table, rows);
  }
  yield toLine(
    BACKUP_END,
    JSON.stringify({ sequences: await readSequences(trx), jobs: await readUnfinishedJobs(trx) }),
  );
}

/** One moment of the whole database. It goes through a file, so that a slow download holds no transaction. */
export async function createBackup(context: Context): Promise<{ content: ReadStream; bytes: number }> {
  const folder = await mkdtemp(join(tmpdir(), 'telecare-backup-'));
  const file = join(folder, 'backup');
  try {
    await context.db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((trx) => pipeline(snapshotLines(trx), createGzip({ level: 3 }), createWriteStream(file)));
    const handle = await open(file);
    return { bytes: (await handle.stat()).size, content: handle.createReadStream() };
  } finally {
    // The open handle keeps the content until it has been sent.
    await rm(folder, { recursive: true, force: true });
  }
}
