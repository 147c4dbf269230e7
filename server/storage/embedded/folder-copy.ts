import { constants } from 'node:fs';
import { copyFile, mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MEGABYTE } from '../../../src/shared/limits';
import { SECOND } from '../../utils/durations';
import type { Disk } from './disk';
import type { Session } from './session';

/** Some file systems keep times so coarsely that a second change within this span leaves a file's time as it was. */
const SETTLED_MS = 2 * SECOND;
/** So little is copied in a moment, and the database can stand still for it. */
const FEW_BYTES = 64 * MEGABYTE;
const MAX_PASSES = 5;

function unlessGone(error: unknown): undefined {
  if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
}

/** Copies what has changed since the last pass. `copied` has each file's time, or NaN where that proves nothing. */
async function copyChanges(disk: Disk, target: string, copied: Map<string, number>): Promise<number> {
  const gone = new Set(copied.keys());
  let bytes = 0;
  const entries = await readdir(disk.folder, { recursive: true, withFileTypes: true });
  const files = await Promise.all(
    entries.map(async (entry) => {
      const source = join(entry.parentPath, entry.name);
      return { source, seenAt: Date.now(), stats: await stat(source).catch(unlessGone) };
    }),
  );
  for (const { source, seenAt, stats } of files) {
    const path = join(target, relative(disk.folder, source));
    if (!stats) continue;
    gone.delete(path);
    if (copied.get(path) === stats.mtimeMs) continue;
    if (stats.isDirectory()) await mkdir(path, { recursive: true });
    else {
      disk.checkRoom(stats.size);
      await copyFile(source, path, constants.COPYFILE_FICLONE).catch(unlessGone);
      bytes += stats.size;
    }
    copied.set(path, seenAt - stats.mtimeMs > SETTLED_MS ? stats.mtimeMs : NaN);
  }
  for (const path of gone) {
    await rm(path, { recursive: true, force: true });
    copied.delete(path);
  }
  return bytes;
}

/** Leaves in `target` what a crash would leave. The database works on during all passes but the last. */
export async function copyFolder(session: Session, disk: Disk, target: string): Promise<void> {
  const copied = new Map<string, number>();
  await mkdir(target, { recursive: true, mode: 0o700 });
  for (let pass = 1; (await copyChanges(disk, target, copied)) > FEW_BYTES && pass < MAX_PASSES; pass++) {
    if (pass > 1) await sleep(SETTLED_MS);
  }
  await session.exclusively(() => copyChanges(disk, target, copied));
}
