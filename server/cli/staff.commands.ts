import type { Command } from 'commander';
import type {
  AdminToken,
  AuditEntry,
  IssuedAdminToken,
  OperatorEvent,
} from '../../src/shared/contract/admin';
import type { List } from '../../src/shared/contract/common';
import { AdminClient } from './admin-client';
import { printList } from './output';

function tokenCommands(program: Command): void {
  const token = program.command('token').description('make, list and revoke admin tokens');
  token
    .command('create <name> <scopes...>')
    .description('print a new token; it is shown only this once')
    .option('--days <number>', 'how long it works, up to 730 (default: 365)', Number)
    .action(async (name: string, scopes: string[], { days }: { days?: number }) => {
      console.log(
        (await AdminClient.fromEnvironment().post<IssuedAdminToken>('/tokens', { name, scopes, days })).token,
      );
    });
  token
    .command('list')
    .option('--json', 'print JSON')
    .action(async (flags: { json?: boolean }) => {
      const tokens = await AdminClient.fromEnvironment().all<AdminToken>('/tokens');
      printList(tokens, ['name', 'scopes', 'createdAt', 'expiresAt', 'revokedAt'], flags);
    });
  token.command('revoke <name>').action(async (name: string) => {
    await AdminClient.fromEnvironment().delete(`/tokens/${encodeURIComponent(name)}`);
    console.log(`Revoked ${name}.`);
  });
}

function eventCommands(program: Command): void {
  const events = program.command('events').description("see and resend the events of the operator's webhook");
  events
    .command('undelivered')
    .option('--json', 'print JSON')
    .action(async (flags: { json?: boolean }) => {
      const items = await AdminClient.fromEnvironment().all<OperatorEvent>('/events?undelivered=true');
      printList(items, ['id', 'type', 'timestamp', 'lastError'], flags);
    });
  events.command('resend <id>').action(async (id: string) => {
    await AdminClient.fromEnvironment().post(`/events/${encodeURIComponent(id)}/delivery`);
    console.log(`Event ${id} will be sent again.`);
  });
}

export function staffCommands(program: Command): void {
  tokenCommands(program);
  eventCommands(program);
  program
    .command('replace-pdf-key')
    .description("replace the key that signs links to bills' PDFs, which ends every such link")
    .action(async () => {
      await AdminClient.fromEnvironment().post('/pdf-link-key');
      console.log('The key is replaced.');
    });
  program
    .command('audit')
    .description('list the latest staff writes, and reads of personal data')
    .option('--limit <number>', 'how many', '50')
    .option('--json', 'print JSON')
    .action(async (flags: { limit: string; json?: boolean }) => {
      const path = `/audit-log?limit=${encodeURIComponent(flags.limit)}`;
      const { items } = await AdminClient.fromEnvironment().get<List<AuditEntry>>(path);
      printList(items, ['at', 'tokenName', 'method', 'path', 'status'], flags);
    });
}
