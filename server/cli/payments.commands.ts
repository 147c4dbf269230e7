import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Option, type Command } from 'commander';
import type { List } from '../../src/shared/contract/common';
import type { ExportedPayment, Finding, Refund } from '../../src/shared/contract/payments';
import { MAX_PAGE_SIZE } from '../../src/shared/limits';
import { addDays, dayOf } from '../../src/utils/dates';
import { PAYMENT_CSV_HEADER, paymentCsvLine } from '../../src/utils/payment-csv';
import { SECOND } from '../utils/durations';
import { AdminClient, AdminRefusal } from './admin-client';
import { fileOutput, printJson, printList } from './output';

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
  let opening = json ? '[' : PAYMENT_CSV_HEADER;
  for await (const page of admin.pages<ExportedPayment>(`/payments?${query.toString()}`)) {
    await write(opening + page.map(json ? toJsonRow : paymentCsvLine).join(''));
    opening = '';
  }
  if (json) await write('\n]\n');
}

async function whileMollieFails<T>(request: () => Promise<T>): Promise<T> {
  for (let retry = 0; ; retry++) {
    try {
      return await request();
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
  const found = new Map<string, Finding>();
  let cursor: string | undefined;
  do {
    const step = await whileMollieFails(() =>
      admin.post<List<Finding>>('/reconciliation', { ...request, cursor }),
    );
    // A payment can turn up in several of Mollie's lists.
    for (const finding of step.items) found.set(JSON.stringify(finding), finding);
    cursor = step.next;
  } while (cursor);
  const findings = [...found.values()];
  if (findings.length === 0 && !flags.json)
    console.log("Our records and Mollie's agree, and no bill needs a look.");
  else printList(findings, ['kind', 'bill', 'providerPaymentId', 'fixed', 'detail'], flags);
  if (findings.some(({ fixed }) => !fixed)) process.exitCode = 1;
}

async function refund(
  payment: string,
  amount: string,
  flags: { reason: string; key?: string; json?: boolean },
): Promise<void> {
  const admin = AdminClient.fromEnvironment();
  const response = await whileMollieFails(() =>
    admin.fetch(`/payments/${encodeURIComponent(payment)}/refunds`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'idempotency-key': (flags.key ??= randomUUID()) },
      body: JSON.stringify({ amount, reason: flags.reason }),
    }),
  );
  const made = (await response.json()) as Refund;
  if (flags.json) printJson(made);
  else
    console.log(
      `Refund ${made.providerRefundId} of ${made.currency} ${made.amount} is ${made.status} at Mollie.`,
    );
}

export function paymentsCommands(program: Command): void {
  program
    .command('refund')
    .description('pay back all or part of a payment; the bill stays paid')
    .argument('<payment>', "the payment's id, or Mollie's (tr_…)")
    .argument('<amount>', 'such as 5.00')
    .requiredOption('--reason <text>', 'kept for staff')
    .option('--key <key>', 'a refund with the same key is made only once, however often it is asked for')
    .option('--json', 'print JSON')
    .action(refund);
  withRange(program.command('export').description('print records for other systems').command('payments'))
    .description('print the payments, refunds and chargebacks of a range of days')
    .addOption(new Option('--format <format>').choices(['csv', 'json']).default('csv'))
    .option('--all', 'unpaid ones too, all by the day they began')
    .action(exportPayments);
  withRange(program.command('reconcile'))
    .description("list where our payments and Mollie's differ, and the bills to review; exit 1 if any remain")
    .option('--fix', "bring our records in line with Mollie's")
    .action(reconcile);
}
