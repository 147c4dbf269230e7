import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Option, type Command } from 'commander';
import { stringify } from 'csv-stringify/sync';
import type { ExportedPayment, Finding } from '../../src/shared/contract/bills';
import type { List } from '../../src/shared/contract/common';
import { MAX_PAGE_SIZE } from '../../src/shared/limits';
import { addDays, dayOf } from '../../src/utils/dates';
import { SECOND } from '../utils/durations';
import { AdminClient, AdminRefusal } from './admin-client';
import { fileOutput, printList } from './output';

const TEXTS = [
  'id',
  'providerPaymentId',
  'billNumber',
  'period',
  'username',
  'description',
  'status',
  'method',
  'createdAt',
  'paidAt',
  'currency',
] as const;
const AMOUNTS = ['amount', 'refunded', 'chargedBack', 'net', 'billBalance'] as const;
const DEFAULT_DAYS = 30;
const RETRIES = 3;

interface RangeFlags {
  from?: string;
  to?: string;
  json?: boolean;
}

function withRange(command: Command): Command {
  return command
    .option('--from <day>', `the first day, as YYYY-MM-DD (default: ${DEFAULT_DAYS} days before the last)`)
    .option('--to <day>', 'the last day, included (default: up to now)')
    .option('--json', 'print JSON');
}

function rangeOf(flags: RangeFlags): { from: string; to: string } {
  const today = dayOf(Date.now());
  const last = flags.to && !Number.isNaN(Date.parse(flags.to)) ? flags.to : today;
  // It may already be tomorrow for the operator.
  return { from: flags.from ?? addDays(last, -DEFAULT_DAYS), to: flags.to ?? addDays(today, 1) };
}

/** A spreadsheet would run a text that starts like a formula. Amounts are left alone, so -5.00 stays a number. */
function toCsvRow(payment: ExportedPayment): string {
  const texts = stringify([TEXTS.map((name) => payment[name])], { escape_formulas: true, eof: false });
  return `${[texts, ...AMOUNTS.map((name) => payment[name])].join(',')}\n`;
}

async function write(text: string): Promise<void> {
  const output = fileOutput();
  if (!output.write(text)) await once(output, 'drain');
}

/** Prints page by page, so that memory does not grow with the range. */
async function exportPayments(flags: RangeFlags & { all?: boolean; format: string }): Promise<void> {
  const admin = AdminClient.fromEnvironment();
  const json = flags.json ?? flags.format === 'json';
  const query = new URLSearchParams({
    ...rangeOf(flags),
    all: String(flags.all ?? false),
    limit: String(MAX_PAGE_SIZE),
  });
  let count = 0;
  const toJsonRow = (payment: ExportedPayment): string =>
    `${count++ ? ',' : ''}\n  ${JSON.stringify(payment)}`;
  // The opening waits for the first page, so that a refused request prints nothing.
  let opening = json ? '[' : `${[...TEXTS, ...AMOUNTS].join(',')}\n`;
  for await (const page of admin.pages<ExportedPayment>(`/payments?${query.toString()}`)) {
    await write(opening + page.map(json ? toJsonRow : toCsvRow).join(''));
    opening = '';
  }
  if (json) await write('\n]\n');
}

async function reconcileStep(admin: AdminClient, body: object): Promise<List<Finding>> {
  for (let retry = 0; ; retry++) {
    try {
      return await admin.post('/reconciliation', body);
    } catch (error) {
      const passing = error instanceof AdminRefusal && error.problem.code === 'provider-unreachable';
      if (!passing || retry === RETRIES) throw error;
      await sleep(2 ** retry * SECOND);
    }
  }
}

async function reconcile(flags: RangeFlags & { fix?: boolean }): Promise<void> {
  const admin = AdminClient.fromEnvironment();
  const request = { ...rangeOf(flags), fix: flags.fix };
  const findings: Finding[] = [];
  let cursor: string | undefined;
  do {
    const step = await reconcileStep(admin, { ...request, cursor });
    findings.push(...step.items);
    cursor = step.next;
  } while (cursor);
  if (findings.length === 0 && !flags.json)
    console.log("Our records and Mollie's agree, and no bill is overpaid.");
  else printList(findings, ['kind', 'bill', 'providerPaymentId', 'fixed', 'detail'], flags);
  if (findings.some(({ fixed }) => !fixed)) process.exitCode = 1;
}

export function paymentsCommands(program: Command): void {
  withRange(program.command('export').description('print records for other systems').command('payments'))
    .description('print the payments that were paid in a range of days')
    .addOption(new Option('--format <format>').choices(['csv', 'json']).default('csv'))
    .option('--all', 'unpaid ones too, all by the day they began')
    .action(exportPayments);
  withRange(program.command('reconcile'))
    .description("list where our payments and Mollie's differ, and overpaid bills; exit 1 if any remain")
    .option('--fix', "bring our records in line with Mollie's")
    .action(reconcile);
}
