import { text } from 'node:stream/consumers';
import type { Command } from 'commander';
import { AdminClient } from './admin-client';

export function customerCommands(program: Command): void {
  const customer = program.command('customer').description('look after one customer');

  customer
    .command('set-password <username>')
    .description("set a password, read from standard input, and end the customer's sessions")
    .action(async (username: string) => {
      const admin = AdminClient.fromEnvironment();
      if (process.stdin.isTTY) console.error('Type the password, then Enter and Ctrl-D.');
      const password = (await text(process.stdin)).replace(/\r?\n$/, '');
      await admin.put(`/customers/${encodeURIComponent(username)}/password`, { password });
      console.log('The password is set.');
    });
}
