import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { SetupError } from '../utils/setup-error';

const USES = ['serve', 'demo', 'rehearse'] as const;
export type FolderUse = (typeof USES)[number];

/** Marks a data folder as one command's, so made-up and real data never meet. Gives the database's folder. */
export async function claimDataFolder(folder: string, use: FolderUse): Promise<string> {
  const other = USES.find((each) => each !== use && existsSync(join(folder, `used-by-${each}`)));
  if (other) {
    throw new SetupError(
      `${folder} holds the data of "telecare ${other}". Choose another folder with --data.`,
    );
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(join(folder, `used-by-${use}`), '');
  return resolve(folder, 'database');
}
