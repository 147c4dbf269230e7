import { sql } from 'kysely';
import { sumOf } from '../../../src/utils/charges';
import type { StatedBill } from '../../utils/exports/stated-bill';
import type { Db } from '../database';
import { columnList, countOf, inBulk } from '../imports/sql';
import type { StagedWriter, Staging } from '../imports/staging';

/** The staged table of what a file says of each bill, before that is laid over what is stored. */
export const STATED = 'stated';
const SCATTERED = 'scattered';
const GATHERED = 'gathered';
const RAW = 'raw';
const BILLS_IN_A_PAGE = 200;

const SAID = {
  ...{
    number: 'text',
    username: 'text',
    email: 'text',
    period: 'text',
    issue_date: 'date',
    due_date: 'date',
  },
  ...{
    currency: 'text',
    lines: 'jsonb',
    total: 'bigint',
    carried: 'bigint',
    is_summary: 'boolean',
    state: 'text',
  },
  ...{ payment: 'text', collected: 'boolean', paid: 'bigint', balance: 'bigint', paid_elsewhere: 'bigint' },
  ...{ prepaid: 'bigint', corrects: 'text', may_be_balance: 'boolean' },
};
const COLUMNS = { row: 'integer', problem: 'text', file: 'text', original: 'text', ...SAID };

export interface StatedRow {
  row: number;
  problem: string | null;
  /** Where the rows are files. */
  file?: string;
  bill: StatedBill;
}

export interface StatedWriter {
  write(rows: readonly StatedRow[]): Promise<void>;
  close(): Promise<void>;
}

function toValues({ row, problem, file, bill }: StatedRow): unknown[] {
  const { lines } = bill;
  const carried = lines?.filter((line) => line.carried) ?? [];
  return [
    ...[
      row,
      problem,
      file,
      bill.original,
      bill.number,
      bill.username,
      bill.email,
      bill.period,
      bill.issueDate,
    ],
    ...[
      bill.dueDate,
      bill.currency,
      lines,
      lines && sumOf(lines),
      carried.length > 0 ? sumOf(carried) : null,
    ],
    ...[
      bill.isSummary,
      bill.state,
      bill.payment,
      bill.collected,
      bill.paid,
      bill.balance,
      bill.paidElsewhere,
    ],
    ...[bill.prepaid, bill.corrects, bill.totalMayBeBalance],
  ];
}

function writing(writer: StagedWriter): StatedWriter {
  return { write: (rows) => writer.write(rows.map(toValues)), close: () => writer.close() };
}

export async function stageStatedBills(staging: Staging): Promise<StatedWriter> {
  return writing(await staging.create(STATED, COLUMNS, 500));
}

/** Stages the numbers that are there more than once, and counts them. */
export async function findScattered(db: Db, staging: Staging): Promise<number> {
  await staging.derive(
    SCATTERED,
    sql`select number from ${staging.table(STATED)} group by number having count(*) > 1`,
  );
  return countOf(db, staging.table(SCATTERED));
}

/** Takes each row of the file as its bill's number, its own, and whatever is needed to assemble the bill. */
export function stageRawRows(staging: Staging): Promise<StagedWriter> {
  return staging.create(RAW, { number: 'text', row: 'integer', content: 'text' });
}

/** Replaces the parts of each scattered bill with what `assemble` makes of its first `maxRows` raw rows. */
export async function gatherScattered(
  db: Db,
  staging: Staging,
  maxRows: number,
  assemble: (contents: string[]) => StatedRow,
): Promise<void> {
  const [scattered, gathered] = [staging.table(SCATTERED), staging.table(GATHERED)];
  await staging.derive(
    GATHERED,
    sql`
      select row_number() over () as position, array_agg(content order by "row") as contents
      from (select *, row_number() over (partition by number order by "row") from ${staging.table(RAW)} join ${scattered} using (number)) r
      where row_number <= ${sql.lit(maxRows)} group by number`,
  );
  await inBulk(db, async (trx) => {
    await sql`create index on ${gathered} (position)`.execute(trx);
    await sql`delete from ${staging.table(STATED)} s using ${scattered} k where k.number = s.number`.execute(
      trx,
    );
  });
  const writer = writing(staging.appendTo(STATED, Object.keys(COLUMNS)));
  for (let done = 0; ; done += BILLS_IN_A_PAGE) {
    const { rows } = await sql<{ contents: string[] }>`
      select contents from ${gathered} where position > ${done} and position <= ${done + BILLS_IN_A_PAGE}`.execute(
      db,
    );
    if (rows.length === 0) return writer.close();
    await writer.write(rows.map(({ contents }) => assemble(contents)));
  }
}

/** Files that repeat a bill count once, the one with its PDF first. Where they disagree, none is believed. Gives the repeats dropped. */
export async function settleRepeatedBills(db: Db, staging: Staging): Promise<number> {
  if ((await findScattered(db, staging)) === 0) return 0;
  const stated = staging.table(STATED);
  const repeats = sql`(
    select number, min(file) as one, max(file) as other, (array_agg(r.row order by original is null, r.row))[1] as best,
      count(distinct row(${columnList(Object.keys(SAID), 'r')})::text) > 1 as disagree
    from ${stated} r join ${staging.table(SCATTERED)} using (number) group by number) k`;
  return inBulk(db, async (trx) => {
    await sql`
      update ${stated} s set problem = format('"%s" and "%s" are both invoice "%s", and differ. Keep one of them.', k.one, k.other, k.number)
      from ${repeats} where k.number = s.number and k.disagree`.execute(trx);
    const { numAffectedRows } = await sql`
      delete from ${stated} s using ${repeats} where k.number = s.number and not k.disagree and s.row <> k.best`.execute(
      trx,
    );
    return Number(numAffectedRows ?? 0);
  });
}
