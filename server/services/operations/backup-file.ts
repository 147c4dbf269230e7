import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { Db } from '../../storage/database';
import {
  latestMigration,
  listTables,
  readSequences,
  readTable,
  readUnfinishedJobs,
  UNSAVED_TABLE,
} from '../../storage/operations/snapshot.queries';
import { inLongTransaction } from '../../storage/transactions';
import { VERSION } from '../../utils/package';
import { BACKUP_END, BACKUP_START, toLine } from './backup-format';

async function* snapshotLines(trx: Db): AsyncGenerator<string> {
  yield toLine(
    BACKUP_START,
    JSON.stringify({ format: 1, version: VERSION, migration: await latestMigration(trx) }),
  );
  for (const table of await listTables(trx)) {
    if (table === UNSAVED_TABLE) continue;
    for await (const rows of readTable(trx, table)) yield toLine(table, rows);
  }
  yield toLine(
    BACKUP_END,
    JSON.stringify({ sequences: await readSequences(trx), jobs: await readUnfinishedJobs(trx) }),
  );
}

export function writeBackup(db: Db, file: string): Promise<void> {
  return inLongTransaction(
    db,
    (trx) => pipeline(snapshotLines(trx), createGzip({ level: 3 }), createWriteStream(file)),
    'repeatable read',
  );
}
