import type { ReadStream } from 'node:fs';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Context } from '../plumbing/context';
import { threadsOf } from '../plumbing/threads';
import { writeBackup } from './backup-file';

// The thread holds a whole database, so it ends with its work.
const threadOf = threadsOf('backup', 1, { idleTimeout: 0 });

/** One moment of the whole database. It goes through a file, so that a slow download holds no transaction. */
export async function createBackup(context: Context): Promise<{ content: ReadStream; bytes: number }> {
  const scratch = await mkdtemp(join(tmpdir(), 'telecare-backup-'));
  const file = join(scratch, 'backup');
  try {
    await (context.engine.withCopy?.((folder) => threadOf(context).run({ folder, file })) ??
      writeBackup(context.db, file));
    const handle = await open(file);
    return { bytes: (await handle.stat()).size, content: handle.createReadStream() };
  } finally {
    // The open handle keeps the content until it has been sent.
    await rm(scratch, { recursive: true, force: true });
  }
}
