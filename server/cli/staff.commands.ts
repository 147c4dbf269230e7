import type { Command } from 'commander';
import type {
  AdminToken,
  AuditEntry,
  IssuedAdminToken,
  OperatorEvent,
} from '../../src/shared/contract/admin';
import type { List } from '../../src/shared/contract/common';
import type { StaffInvitation, StaffMember } from '../../src/shared/contract/staff';
import { SetupError } from '../utils/setup-error';
import { AdminClient } from './admin-client';
import { printList } from './output';

function printInvitation({ member, url, expiresAt }: StaffInvitation): void {
  console.error(`Give this address only to ${member.name}. It works once, until ${expiresAt}.`);
  console.log(url);
}

async function pathOfMember(admin: AdminClient, email: string): Promise<string> {
  const members = await admin.all<StaffMember>('/staff');
  const member = members.find((each) => each.email === email.toLowerCase() && each.state !== 'removed');
  if (!member) throw new SetupError(`No member of staff has the address ${email}.`);
  return `/staff/${member.id}`;
}

function memberCommands(program: Command): void {
  const staff = program.command('staff').description('invite and remove the people who use the staff app');
  staff
    .command('invite <email>')
    .description('print the address at which a colleague sets a password and a second step')
    .requiredOption('--name <name>', 'shown to colleagues and in the audit log')
    .option('--role <role>', 'agent, billing, editor, moderator or admin', 'agent')
    .action(async (email: string, { name, role }: { name: string; role: string }) => {
      printInvitation(await AdminClient.fromEnvironment().post('/staff', { email, name, role }));
    });
  staff
    .command('reinvite <email>')
    .description('end their password, second step and sessions, and print a new invitation')
    .action(async (email: string) => {
      const admin = AdminClient.fromEnvironment();
      printInvitation(await admin.post(`${await pathOfMember(admin, email)}/invitation`));
    });
  staff
    .command('list')
    .option('--json', 'print JSON')
    .action(async (flags: { json?: boolean }) => {
      const members = await AdminClient.fromEnvironment().all<StaffMember>('/staff');
      printList(members, ['name', 'email', 'role', 'state', 'signedInAt'], flags);
    });
  staff.command('role <email> <role>').action(async (email: string, role: string) => {
    const admin = AdminClient.fromEnvironment();
    const member = await admin.send<StaffMember>('PATCH', await pathOfMember(admin, email), { role });
    console.log(`${member.name} now has the role ${member.role}.`);
  });
  staff.command('remove <email>').action(async (email: string) => {
    const admin = AdminClient.fromEnvironment();
    await admin.delete(await pathOfMember(admin, email));
    console.log(`Removed ${email}. Their sessions have ended.`);
  });
}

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
  memberCommands(program);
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
    .option('--customer <username>', 'only what concerned this customer')
    .option('--json', 'print JSON')
    .action(async (flags: { limit: string; customer?: string; json?: boolean }) => {
      const filter = flags.customer === undefined ? '' : `&username=${encodeURIComponent(flags.customer)}`;
      const path = `/audit-log?limit=${encodeURIComponent(flags.limit)}${filter}`;
      const { items } = await AdminClient.fromEnvironment().get<List<AuditEntry>>(path);
      printList(items, ['at', 'tokenName', 'method', 'path', 'status', 'reason'], flags);
    });
}
