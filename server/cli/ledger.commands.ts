import type { Command } from 'commander';
import type { BalanceChange, BillReview } from '../../src/shared/contract/balance';
import { AdminClient } from './admin-client';
import { printList } from './output';

interface Flags {
  json?: boolean;
}

export function ledgerCommands(program: Command): void {
  const bills = program.command('bills').description('look into what customers are asked for');
  bills
    .command('review')
    .description('list the bills whose amount due is in doubt, or that are overpaid')
    .option('--json', 'print JSON')
    .action(async (flags: Flags) => {
      const reviews = await AdminClient.fromEnvironment().all<BillReview>('/bill-reviews');
      printList(
        reviews,
        ['billId', 'bill', 'username', 'reason', 'currency', 'amount', 'owed', 'detail'],
        flags,
      );
    });
  bills
    .command('dismiss')
    .description('take a bill off that list, until its finding changes')
    .argument('<billId>')
    .action(async (billId: string) => {
      await AdminClient.fromEnvironment().delete(`/bill-reviews/${encodeURIComponent(billId)}`);
    });
  bills
    .command('changed')
    .description('list the customers whom 1.0.0 would ask for another amount')
    .option('--json', 'print JSON')
    .action(async (flags: Flags) => {
      const changes = await AdminClient.fromEnvironment().all<BalanceChange>('/balance-changes');
      printList(changes, ['username', 'currency', 'before', 'due', 'credit'], flags);
    });
}
