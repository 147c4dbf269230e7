import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import { SingleBar } from 'cli-progress';
import { Option, type Command } from 'commander';
import type { List } from '../../src/shared/contract/common';
import type { ImportOptions } from '../services/imports/options';
import type { ImportPreset, ImportRecord, ImportResult, RowNote } from '../../src/shared/contract/imports';
import { layOver } from '../utils/import-reading';
import { SetupError } from '../utils/setup-error';
import { counted, formatCount } from '../utils/wording';
import { AdminClient } from './admin-client';
import { ImportFailure, importFile, undoImport } from './import-client';
import { printable, printJson, printList } from './output';

const ROWS_SHOWN = 20;

type Flags = Partial<ImportOptions> & { json?: boolean; savePreset?: string };

function collect(value: string, earlier: string[] = []): string[] {
  return [...earlier, value];
}

async function openFile(
  kind: string,
  path: string,
): Promise<{ chunks: AsyncIterable<Uint8Array>; size: number }> {
  if (path === '-') return { chunks: process.stdin, size: 0 };
  const file = await open(path).catch((cause: unknown) => {
    throw new SetupError(`Cannot read the file: ${(cause as Error).message}`, { cause });
  });
  const stats = await file.stat();
  if (!stats.isDirectory()) return { chunks: file.createReadStream(), size: stats.size };
  await file.close();
  if (kind !== 'invoices') throw new SetupError(`${path} is a folder. Name a file.`);
  const { zipFolder } = await import('./zip-folder');
  return { chunks: await zipFolder(path), size: 0 };
}

async function send(kind: string, path: string, options: Partial<ImportOptions>): Promise<ImportResult> {
  const admin = AdminClient.fromEnvironment();
  const { chunks, size } = await openFile(kind, path);
  // The bar draws on standard error, and only on a terminal.
  const bar = new SingleBar({
    format: '{step} {bar} {percentage}%, {duration_formatted}',
    clearOnComplete: true,
  });
  async function* counting(): AsyncGenerator<Uint8Array> {
    let sent = 0;
    for await (const chunk of chunks) {
      if (size > 0) bar.update((sent += chunk.length) / size);
      yield chunk;
    }
  }
  bar.start(1, 0, { step: 'sending' });
  try {
    return await importFile(
      admin,
      kind,
      counting(),
      { ...options, fileName: basename(path) },
      ({ step, read }) => bar.update(read, { step }),
    );
  } finally {
    bar.stop();
  }
}

function printRows(label: string, notes: readonly RowNote[], total: number): void {
  for (const { row, reason } of notes.slice(0, ROWS_SHOWN))
    console.error(printable(`${label} ${row}: ${reason}`));
  if (total > ROWS_SHOWN)
    console.error(`… and ${formatCount(total - ROWS_SHOWN)} more. --json lists up to 1,000.`);
}

function printResult(result: ImportResult, refusal: string | undefined): void {
  for (const note of result.notes) console.error(printable(note));
  printRows('Warning, row', result.warnings, result.warnings.length);
  printRows('Row', result.rejected, result.rejectedCount);
  for (const notice of result.notices) console.log(`${notice}.`);
  if (refusal !== undefined) return;
  if (result.peopleToTell !== undefined)
    console.log(
      `${counted(result.peopleToTell, ['person', 'people'])} will be told, 15 minutes after the import.`,
    );
  const counts = (['added', 'changed', 'unchanged', 'removed'] as const).map(
    (name) => `${formatCount(result[name])} ${name}`,
  );
  const summary = `${counts.join(', ')}, ${formatCount(result.rejectedCount)} rejected`;
  console.log(
    result.id === null ? `Dry run: ${summary}. Nothing was changed.` : `Import ${result.id}: ${summary}.`,
  );
}

const presetPath = (kind: string, name: string): string =>
  `/import-presets/${encodeURIComponent(kind)}/${encodeURIComponent(name)}`;

async function saveAsPreset(kind: string, name: string, options: Partial<ImportOptions>): Promise<void> {
  const admin = AdminClient.fromEnvironment();
  const saved =
    options.preset === undefined ? {} : await admin.get<ImportPreset>(presetPath(kind, options.preset));
  await admin.send('PUT', presetPath(kind, name), layOver(saved, options));
  console.error(printable(`Saved as --preset ${name}.`));
}

async function importCommand(
  kind: string,
  path: string,
  { json, savePreset, ...options }: Flags,
): Promise<void> {
  const { result, detail } = await send(kind, path, options).then(
    (applied) => ({ result: applied, detail: undefined }),
    (error: unknown) => {
      if (error instanceof ImportFailure) return error;
      throw error;
    },
  );
  if (json) printJson({ ...result, refused: detail });
  else printResult(result, detail);
  if (detail !== undefined)
    throw new SetupError(`${detail.split('\n').map(printable).join('\n')}\nNothing was changed.`);
  if (savePreset !== undefined) await saveAsPreset(kind, savePreset, options);
}

export function importsCommands(program: Command): void {
  const command = program
    .command('import')
    .description('add and update records from a file')
    .argument(
      '<kind>',
      'customers, connections, bills, invoices, payments, services, subscriptions, usage, shops, hotspots, listings, channels, movies, faqs or contests',
    )
    .argument(
      '<file>',
      'CSV, TSV, XLSX, GeoJSON or XMLTV, plain or gzipped; for invoices XML, PDF, ZIP or a folder; - for standard input',
    )
    .option('--dry-run', 'say what customers would notice, and change nothing')
    .option('--json', 'print the result as JSON')
    .option('--map <field=column>', 'read a field from this column; may be repeated', collect)
    .option('--set <field=value>', 'a value for the rows that lack one; may be repeated', collect)
    .option('--ignore <column>', 'do not read this column, which changes nothing; may be repeated', collect)
    .option(
      '--means <word=meaning>',
      'what a status, a type or a line of a bill means; may be repeated',
      collect,
    )
    .option('--preset <name>', 'start from saved flags')
    .option('--save-preset <name>', 'save how the file was read, if it is accepted')
    .option('--time-zone <zone>', 'for times and opening hours that name none')
    .option('--skip-invalid', 'import the valid rows, and list the others')
    .option('--replace', 'remove the records that the file lacks')
    .option('--force', 'let --replace remove over 30%')
    .option('--silent', 'tell no customer of what the file brings')
    .addOption(new Option('--date-order <order>', 'how to read 01/02/2027').choices(['dmy', 'mdy']))
    .addOption(new Option('--decimal-mark <mark>', 'how to read 1,234').choices(['.', ',']))
    .option('--encoding <name>', 'for text that is not UTF-8, such as windows-1252')
    .option('--sheet <name>', 'the sheet of a workbook')
    .action(importCommand);

  command
    .command('list')
    .description('show the latest imports; takes --json')
    .option('--all', 'show the whole history')
    .action(async ({ all }: { all?: boolean }) => {
      const admin = AdminClient.fromEnvironment();
      const items = all
        ? await admin.all<ImportRecord>('/imports?limit=200')
        : (await admin.get<List<ImportRecord>>('/imports')).items;
      if (command.opts<Flags>().json) return printJson(items);
      printList(
        items.map((item) => ({
          ...item,
          file: item.fileName ?? '',
          rejected: item.rejectedCount,
          undoneAt: item.undoneAt ?? '',
        })),
        [
          'id',
          'createdAt',
          'kind',
          'file',
          'actor',
          'added',
          'changed',
          'unchanged',
          'removed',
          'rejected',
          'undoneAt',
        ],
        {},
      );
    });

  command
    .command('presets')
    .description('show the saved presets; takes --json')
    .action(async () => {
      const { items } = await AdminClient.fromEnvironment().get<List<ImportPreset>>('/import-presets');
      printList(items, ['kind', 'name', 'updatedAt', 'updatedBy'], command.opts<Flags>());
    });

  command
    .command('undo <id>')
    .description('restore what an import changed; takes --json')
    .action(async (id: string) => {
      const { json, ...others } = command.opts<Flags>();
      // Above all --dry-run, which would otherwise be ignored.
      if (Object.keys(others).length > 0)
        throw new SetupError('telecare import undo takes no option but --json.');
      const undone = await undoImport(AdminClient.fromEnvironment(), id);
      if (json) printJson(undone);
      else console.log(`Import ${undone.id} of ${undone.kind} is undone.`);
    });
}
