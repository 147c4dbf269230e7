import { selectNotes } from '../../storage/imports/imports.queries';
import { NOTED } from '../../storage/imports/staging';
import { deriveRecords, ROWS, settleRepeats } from '../../storage/imports/table-rows';
import { recordFields, stagedColumn, storedColumn, type TableShape } from '../../storage/imports/table-shape';
import type { StoredFields } from './fields';
import { IMPORT_LIMITS } from './limits';
import { ImportRefused, quote, type RowProblem } from './problems';
import type { ImportRun } from './run';
import { TableReader } from './table-reader';
import { watchUnusedColumns, type Vigilance } from './unused-columns';

const NAMES_A_TOTAL = /total|\bsum\b|summe|gesamt/i;

interface Spec extends TableShape {
  readonly fields: StoredFields;
  vigilance?(has: (field: string) => boolean): Vigilance;
  refine?(row: Record<string, unknown>, run: ImportRun): RowProblem | undefined;
}

/** What a bad row means for the rest of its record. */
function groupConsequence(spec: Spec, row: number, problem: string, values: Record<string, unknown>): string {
  const key = spec.key.map((name) => values[name]);
  if (!key.includes(null)) return ` The whole ${spec.noun[0]} ${quote(key.join(', '))} is left out.`;
  // A totals row has nothing but figures and its label. Any other could be a line that some record would
  // now lack, as where a spreadsheet gives the key on a record's first row only.
  const hasOwner = recordFields(spec).some((name) => spec.fields[name]?.references && values[name] !== null);
  const texts = (spec.group?.perRow ?? [])
    .map((name) => values[name])
    .filter((value) => typeof value === 'string');
  if (!hasOwner && texts.every((text) => NAMES_A_TOTAL.test(text))) return '';
  throw new ImportRefused(
    `Row ${row} cannot be skipped, since nothing tells which ${spec.noun[0]} would lack it. ${problem}`,
  );
}

async function loadRows(run: ImportRun, spec: Spec): Promise<void> {
  const reader = await TableReader.open(run.source, spec.fields, run);
  run.notes.push(...reader.notes());
  const fields = Object.entries(spec.fields);
  for (const [name, field] of fields) {
    const stored = storedColumn(name, field);
    if (stored && !reader.has(name)) run.absent.add(stored);
  }

  const watch =
    spec.vigilance &&
    watchUnusedColumns(
      reader.unused,
      spec.vigilance((name) => reader.has(name)),
    );
  const types = Object.fromEntries(fields.map(([name, { type }]) => [stagedColumn(name), type.sql]));
  const writer = await run.staging.create(ROWS, { row: 'integer', problem: 'text', ...types });
  for await (const batch of reader.batches()) {
    await writer.write(
      batch.map(({ row, cells, values, problem }) => {
        watch?.(row, cells);
        const refusal = problem === null ? spec.refine?.(values, run) : undefined;
        const reason = refusal ? reader.describe(refusal.field, cells, refusal.reason) : problem;
        if (reason)
          run.rejected.add(row, reason + (spec.group ? groupConsequence(spec, row, reason, values) : ''));
        const staged: unknown[] = [row, reason ? NOTED : null];
        for (const [name] of fields) staged.push(values[name]);
        return staged;
      }),
    );
  }
  await writer.close();
}

/** Turns the staged rows into the target's staged records. */
async function stageRecords(
  { context, staging, notes, warnings }: ImportRun,
  shape: TableShape,
): Promise<void> {
  const repeats = shape.group ? 0 : await settleRepeats(context.db, staging, shape);
  if (repeats > 0) notes.push(`Repeated rows, counted once: ${repeats}.`);
  await deriveRecords(staging, shape);
  if (shape.skips ?? Object.values(shape.fields).some(({ references }) => references?.erasedAs))
    warnings.addFirst(
      await selectNotes(context.db, staging.table(shape.table), 'skipped', IMPORT_LIMITS.listedRows),
    );
}

export async function stageTable(run: ImportRun, spec: Spec): Promise<void> {
  await loadRows(run, spec);
  await stageRecords(run, spec);
}
