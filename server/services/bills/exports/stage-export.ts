import {
  findScattered,
  gatherScattered,
  stageRawRows,
  stageStatedBills,
  type StatedRow,
} from '../../../storage/bills/stated-bills.queries';
import { NOTED } from '../../../storage/imports/staging';
import { assembleBill, MAX_LINES } from '../../../utils/exports/assemble-bill';
import type { BillRow, ExportFacts } from '../../../utils/exports/bill-row';
import { BillProblem } from '../../../utils/exports/stated-bill';
import type { ImportRun } from '../../imports/run';
import { scriptWatch } from '../script-watch';
import { CarryWatch } from './carry-watch';
import { ExportReader, type ExportRow } from './export-reader';
import { RepeatWatch } from './repeat-watch';
import { SumWatch } from './sum-watch';

function toStated(rows: readonly ExportRow[], facts: ExportFacts): StatedRow {
  const [{ row, bill: number }] = rows as [ExportRow];
  if (rows.some(({ isRejected }) => isRejected)) return { row, problem: NOTED, bill: { number } };
  const bill = assembleBill(rows as readonly [ExportRow], facts);
  return bill instanceof BillProblem
    ? { row: bill.row, problem: bill.reason, bill: { number } }
    : { row, problem: null, bill };
}

interface Assembler {
  finish: (rows: readonly ExportRow[]) => StatedRow;
  /** Refuses the file if the amounts of the bills so far give away a total or a carried balance. */
  check: () => Promise<void>;
}

function assemblerFor(run: ImportRun, reader: ExportReader): Assembler {
  const isExplained = (row: BillRow): boolean => reader.isExplained(row);
  const [sums, carries] = [new SumWatch(isExplained), new CarryWatch(isExplained)];
  const repeats = new RepeatWatch(reader);
  return {
    finish(rows) {
      const stated = toStated(rows, reader.facts);
      sums.see(rows);
      repeats.see(rows);
      carries.see(rows, stated.bill);
      return stated;
    },
    async check() {
      sums.refuseSums();
      repeats.refuseRepeats();
      await carries.refuseCarried(run);
    },
  };
}

/** Reads the file again, and lets the database bring each bill's rows together. */
async function gather(run: ImportRun, reader: ExportReader): Promise<void> {
  const raw = await stageRawRows(run.staging);
  for await (const rows of reader.rows({ isRepeat: true })) {
    await raw.write(rows.map((row) => [row.bill, row.row, JSON.stringify(Object.values(row))]));
  }
  await raw.close();
  const { finish, check } = assemblerFor(run, reader);
  await gatherScattered(run.context.db, run.staging, MAX_LINES + 1, (contents) =>
    finish(contents.map((content) => reader.revive(JSON.parse(content) as unknown[]))),
  );
  await check();
}

/** Stages what a billing export says of each bill. Nearly all exports keep a bill's rows together, so that is tried first. */
export async function stageExport(run: ImportRun): Promise<void> {
  const reader = await ExportReader.open(run);
  const writer = await stageStatedBills(run.staging);
  const watchScripts = scriptWatch(run);
  const { finish, check } = assemblerFor(run, reader);
  let current: ExportRow[] = [];
  for await (const rows of reader.rows({ isRepeat: false })) {
    const finished: StatedRow[] = [];
    for (const row of rows) {
      if (current[0] && current[0].bill !== row.bill) {
        finished.push(finish(current));
        current = [];
      }
      if (current.length <= MAX_LINES) current.push(row);
      if (row.description) watchScripts(row.row, row.description);
    }
    await writer.write(finished);
  }
  if (current.length > 0) await writer.write([finish(current)]);
  await writer.close();
  await check();
  if ((await findScattered(run.context.db, run.staging)) > 0) await gather(run, reader);
}
