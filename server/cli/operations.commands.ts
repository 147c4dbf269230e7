import { rename, rm, stat, writeFile } from 'node:fs/promises';
import type { Command } from 'commander';
import type { Check } from '../../src/shared/contract/admin';
import { SetupError } from '../utils/setup-error';
import { AdminClient } from './admin-client';
import { printList } from './output';

async function backUp(file: string): Promise<void> {
  const { body } = await AdminClient.fromEnvironment().fetch('/backups', { method: 'POST' });
  // An earlier backup of the same name is replaced only by a whole new one.
  const partial = `${file}.partial`;
  try {
    await writeFile(partial, body ?? '', { mode: 0o600, flush: true });
    await rename(partial, file);
  } catch (cause) {
    await rm(partial, { force: true });
    throw new SetupError(`Could not save ${file}: ${(cause as Error).message}`, { cause });
  }
  console.log(`Saved ${(await stat(file)).size} bytes to ${file}.`);
}

async function restore(file: string, flags: { data: string }): Promise<void> {
  const { restoreBackup } = await import('../services/operations/restore');
  const { createLogger } = await import('../services/plumbing/logger');
  const { readSettings } = await import('../services/plumbing/settings');
  const { claimDataFolder } = await import('../storage/data-folder');
  const { DATABASE_URL: url, DATABASE_POOL_SIZE: poolSize } = readSettings(process.env);
  const folder = url ? undefined : await claimDataFolder(flags.data, 'serve');
  await restoreBackup(file, { url, poolSize, folder }, createLogger('error'));
  console.log(`Restored into ${url ? 'PostgreSQL' : flags.data}.`);
}

async function doctor(flags: { operator?: string; json?: boolean }): Promise<void> {
  const { findOperatorFile, loadOperator } = await import('../services/plumbing/operator-file');
  const { readSettings } = await import('../services/plumbing/settings');
  readSettings(process.env);
  await loadOperator(findOperatorFile(flags.operator));
  const checks = await AdminClient.fromEnvironment().all<Check>('/checks');
  printList(checks, ['result', 'name', 'detail'], flags);
  if (checks.some(({ result }) => result === 'failed')) process.exitCode = 1;
}

export function operationsCommands(program: Command): void {
  program.command('backup <file>').description("save all of the running server's data").action(backUp);

  program
    .command('restore <file>')
    .description('load a backup into an empty database: DATABASE_URL if it is set, else the data folder')
    .option('--data <folder>', "the embedded database's folder", 'data')
    .action(restore);

  program
    .command('doctor')
    .description('check the settings here, and have the running server try each configured service')
    .option('--operator <file>', 'the operator file (default: ./operator.json)')
    .option('--json', 'print JSON')
    .action(doctor);
}
