import type { Command } from 'commander';
import type { List } from '../../src/shared/contract/common';
import type { Order, OrderResult } from '../../src/shared/contract/orders';
import { confirmationOf } from '../../src/utils/orders';
import { AdminClient } from './admin-client';
import { printList } from './output';

const COLUMNS = ['id', 'placedAt', 'action', 'state', 'number', 'code', 'reminders', 'reason'] as const;
const pathOf = (id: string): string => `/orders/${encodeURIComponent(id)}`;

async function settle(id: string, result: OrderResult): Promise<void> {
  const order = await AdminClient.fromEnvironment().post<Order>(`${pathOf(id)}/result`, result);
  console.log(`Order ${order.id} is settled as ${order.state}.`);
}

export function ordersCommands(program: Command): void {
  const orders = program.command('orders').description("see and settle customers' orders for services");
  orders
    .command('list')
    .description('list the latest orders')
    .option('--state <state>', 'pending, active, ended, done or failed')
    .option('--limit <number>', 'how many', '50')
    .option('--json', 'print JSON')
    .action(async ({ json, ...filter }: { state?: string; limit: string; json?: boolean }) => {
      const query = new URLSearchParams(filter).toString();
      const { items } = await AdminClient.fromEnvironment().get<List<Order>>(`/orders?${query}`);
      printList(items, COLUMNS, { json });
    });
  orders
    .command('stuck')
    .description('list orders that still have no result')
    .option('--minutes <number>', 'how long ago they were placed, at least', '15')
    .option('--json', 'print JSON')
    .action(async (flags: { minutes: string; json?: boolean }) => {
      const path = `/orders?state=pending&limit=200&olderThanMinutes=${encodeURIComponent(flags.minutes)}`;
      printList(await AdminClient.fromEnvironment().all<Order>(path), COLUMNS, flags);
    });
  orders
    .command('confirm <id>')
    .description('record that an order was carried out')
    .option('--on <day>', 'the day on which a move or cancellation takes effect')
    .option('--note <text>', "a line test's finding; the customer reads it")
    .action(async (id: string, { on, note }: { on?: string; note?: string }) => {
      const { action } = await AdminClient.fromEnvironment().get<Order>(pathOf(id));
      await settle(id, { state: confirmationOf(action), effectiveOn: on, reason: note });
    });
  orders
    .command('fail <id> <reason>')
    .description('fail an order; the customer reads the reason')
    .action((id: string, reason: string) => settle(id, { state: 'failed', reason }));
  orders
    .command('resend <id>')
    .description('send a pending order to provisioning again')
    .action(async (id: string) => {
      await AdminClient.fromEnvironment().post(`${pathOf(id)}/reminder`);
      console.log(`Order ${id} will be sent again.`);
    });
}
