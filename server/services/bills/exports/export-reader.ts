import { BILL_WIDE, type BillRow, type ExportFacts } from '../../../utils/exports/bill-row';
import { currencyInHeader, namesMinorUnits } from '../../../utils/exports/column-wording';
import {
  essenceOf,
  LINE_ROLES,
  namesTotal,
  wordingOf,
  type LineRole,
  type Wording,
} from '../../../utils/exports/line-wording';
import { lineNamesIn } from '../../../utils/texts/bill.texts';
import { formatCount } from '../../../utils/wording';
import { byField } from '../../imports/columns';
import { meaningsOf } from '../../imports/options';
import { ImportRefused, quote } from '../../imports/problems';
import type { ImportRun } from '../../imports/run';
import { TableReader, type ReadRow } from '../../imports/table-reader';
import { watchUnusedColumns } from '../../imports/unused-columns';
import { BILL_FIELDS } from './bill-fields';
import { billVigilance } from './vigilance';

type Name = keyof typeof BILL_FIELDS;
type Read = ReadRow<typeof BILL_FIELDS>;

export interface ExportRow extends BillRow {
  isRejected: boolean;
}

const LINE_AMOUNTS = ['amount', 'net', 'gross', 'debit', 'credit'] as const;
const UPDATES = [
  'paid',
  'paidOn',
  'balance',
  'paidElsewhere',
  'paymentsReceived',
  'status',
  'paymentStatus',
  'void',
  'collection',
  'directDebit',
  'dueDate',
] as const;
const LABELS_A_TOTAL =
  /^(?:(?:grand |sub-?)?totals?|sum|(?:zwischen|gesamt|end)?summe|gesamt\p{L}*)(?::|$| +\p{L})/iu;
const REMEMBERED_TEXTS = 20_000;

function isRole(word: string | null): word is LineRole {
  return (LINE_ROLES as readonly (string | null)[]).includes(word);
}

/** A header may say that its figures are not what they would be read as. */
function refuseOtherUnits(table: TableReader<typeof BILL_FIELDS>, { operator }: ImportRun): void {
  for (const name of [...LINE_AMOUNTS, 'total', 'paid', 'balance'] as const) {
    const header = table.headerOf(name);
    if (namesMinorUnits(header)) {
      throw new ImportRefused(
        `Column ${quote(header)} is in cents, and would be read as a hundred times as much. Export amounts such as 49.99.`,
      );
    }
    const currency = currencyInHeader(header) ?? operator.currency;
    if (currency !== operator.currency && !table.has('currency')) {
      throw new ImportRefused(
        `Column ${quote(header)} is not in ${operator.currency}. Pass --set currency=${currency}.`,
      );
    }
  }
}

/** Gives the rows of a billing export that belong to a bill, each with what its words say it is. */
export class ExportReader {
  readonly facts: ExportFacts;
  private readonly meanings: [essence: string, role: LineRole][];
  /** By sign, since most of a file's lines have one of a few texts. */
  private readonly wordings = [new Map<string, Wording>(), new Map<string, Wording>()] as const;
  private readonly hasLineAmounts: boolean;
  private members: string[] = [];

  static async open(run: ImportRun): Promise<ExportReader> {
    const table = await TableReader.open(run.source, BILL_FIELDS, run);
    const hasAmounts = table.has('total') || LINE_AMOUNTS.some((name) => table.has(name));
    if (!hasAmounts && run.options.replace) {
      throw new ImportRefused(
        'This file only updates bills, and --replace would remove all the others. Leave it out.',
      );
    }
    if (!hasAmounts && !UPDATES.some((name) => table.has(name))) {
      throw new ImportRefused(
        `No column holds an amount, a balance or a status. The file has: ${table.header}. Name one with --map amount=COLUMN.`,
      );
    }
    refuseOtherUnits(table, run);
    run.notes.push(...table.notes());
    return new ExportReader(run, table);
  }

  private constructor(
    private readonly run: ImportRun,
    private readonly table: TableReader<typeof BILL_FIELDS>,
  ) {
    const present = new Set<string>(Object.keys(BILL_FIELDS).filter((name) => table.has(name as Name)));
    this.hasLineAmounts = LINE_AMOUNTS.some((name) => present.has(name));
    this.facts = {
      has: (name) => present.has(name),
      columnOf: (name) => quote(table.headerOf(name as Name)),
      billWide: BILL_WIDE.filter((name) => present.has(name)),
      names: lineNamesIn(run.operator.languages[0]),
      totalMayBeBalance:
        /due/i.test(table.headerOf('total')) &&
        !this.hasLineAmounts &&
        !present.has('balance') &&
        !byField(run.options.map, BILL_FIELDS, '--map').has('total'),
    };
    this.meanings = [...meaningsOf(run.options, essenceOf)].flatMap(([essence, role]) =>
      essence && isRole(role) ? [[essence, role]] : [],
    );
  }

  /** In batches. Only a first reading tells staff what it finds. */
  async *rows({ isRepeat }: { isRepeat: boolean }): AsyncGenerator<ExportRow[]> {
    const watch = watchUnusedColumns(
      this.table.unused,
      billVigilance((name) => this.table.has(name)),
    );
    let opening: ExportRow | undefined;
    let leftOut = 0;
    for await (const batch of this.table.batches()) {
      const rows: ExportRow[] = [];
      for (const read of batch) {
        const wording = this.wordingOf(read.values);
        if (wording === 'ignore' || this.isTotalsRow(read)) {
          leftOut++;
          continue;
        }
        if (!isRepeat) watch(read.row, read.cells);
        const row = this.toRow(read, wording, opening, isRepeat);
        if (!row) continue;
        if (row.bill !== opening?.bill) opening = row;
        rows.push(row);
      }
      if (rows[0]) this.members = Object.keys(rows[0]);
      yield rows;
    }
    if (leftOut > 0 && !isRepeat)
      this.run.notes.push(
        `Rows left out, since they only sum up or explain others: ${formatCount(leftOut)}.`,
      );
  }

  /** The header of a column of prices that no field reads. */
  get unreadPrices(): string | undefined {
    return this.table.unused.find(({ name }) => /price|preis/i.test(name))?.name;
  }

  /** Whether the file or staff say outright what the row is. */
  isExplained({ role, type, description }: BillRow): boolean {
    return role !== null || isRole(type) || this.saidOf([essenceOf(description ?? '')]) !== undefined;
  }

  /** The row whose values these are. */
  revive(values: readonly unknown[]): ExportRow {
    return Object.fromEntries(
      this.members.map((name, index) => [name, values[index]]),
    ) as unknown as ExportRow;
  }

  private toRow(
    { row, cells, values, problem }: Read,
    wording: Wording,
    opening: ExportRow | undefined,
    isRepeat: boolean,
  ): ExportRow | undefined {
    // Some systems fill in a bill's own columns on its first row only. Its total then proves the rest.
    const continues =
      values.bill === null &&
      opening &&
      opening.total !== null &&
      this.facts.billWide.every((name) => values[name] === null);
    const bill = continues ? opening.bill : values.bill;
    const lacksAmount =
      this.hasLineAmounts &&
      values.total === null &&
      !continues &&
      LINE_AMOUNTS.every((name) => values[name] === null);
    const reason =
      problem ??
      (bill === null ? this.table.describeEmpty('bill', cells) : null) ??
      (lacksAmount
        ? this.table.describeEmpty(LINE_AMOUNTS.find((name) => this.facts.has(name)) ?? 'amount', cells)
        : null);
    if (reason && !isRepeat)
      this.run.rejected.add(
        row,
        bill === null ? reason : `${reason} The whole bill ${quote(bill)} is left out.`,
      );
    if (bill !== null) return Object.assign(values, { bill, row, wording, isRejected: reason !== null });
    if (values.description === null && values.category === null && (values.username === null || lacksAmount))
      return undefined;
    throw new ImportRefused(
      `Row ${row} cannot be skipped, since nothing tells which bill would lack it. ${reason ?? ''}`,
    );
  }

  /** A sum over a customer, a page or the file, which stands under no bill's number. */
  private isTotalsRow({ values: { bill, description }, cells }: Read): boolean {
    if (bill !== null) return LABELS_A_TOTAL.test(bill);
    if (description !== null) return namesTotal(essenceOf(description));
    return cells.some((cell) => typeof cell === 'string' && LABELS_A_TOTAL.test(cell.trim()));
  }

  private wordingOf(values: Read['values']): Wording {
    const { role, type, description, category } = values;
    if (role !== null) return role;
    const amount = values.amount ?? values.gross ?? values.net ?? values.total ?? values.debit ?? 0;
    const isNegative = amount < 0 || values.debitCredit === 'credit' || !!values.credit;
    if (isRole(type) && type !== 'charge') return type;
    const known = this.wordings[isNegative ? 1 : 0];
    const key = category === null ? (description ?? '') : `${description ?? ''}\n${category}`;
    let wording = known.get(key);
    if (wording === undefined) {
      if (known.size >= REMEMBERED_TEXTS) known.clear();
      known.set(
        key,
        (wording = this.judge(
          [description, category].map((text) => essenceOf(text ?? '')),
          isNegative,
        )),
      );
    }
    return wording;
  }

  /** What staff have said holds for any text that begins with their words. */
  private saidOf(essences: string[]): LineRole | undefined {
    return this.meanings.findLast(([words]) =>
      essences.some((essence) => `${essence} `.startsWith(`${words} `)),
    )?.[1];
  }

  private judge(essences: string[], isNegative: boolean): Wording {
    const said = this.saidOf(essences);
    if (said) return said;
    const wordings = essences
      .map((essence) => wordingOf(essence, isNegative))
      .filter((wording) => wording !== 'charge');
    return wordings.find((wording) => wording !== 'unclear') ?? wordings[0] ?? 'charge';
  }
}
