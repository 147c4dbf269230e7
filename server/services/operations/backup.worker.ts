import { openDatabase } from '../../storage/database';
import { createLogger } from '../plumbing/logger';
import { writeBackup } from './backup-file';

/** Reads a copy of the embedded database, whose one connection then stays free for customers. */
export default async function backUpCopy({ folder, file }: { folder: string; file: string }): Promise<void> {
  const { db } = await openDatabase({ folder, poolSize: 1 }, createLogger('silent'));
  await writeBackup(db, file).finally(() => db.destroy());
}
