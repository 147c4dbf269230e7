import type { Command } from 'commander';
import type { ReportSubject, StaffConversation, StaffReport } from '../../src/shared/contract/reports';
import { AdminClient } from './admin-client';
import { printable, printJson, printList } from './output';

const reportPath = (id: string): string => `/reports/${encodeURIComponent(id)}`;

function describeSubject(subject: ReportSubject): string {
  if (subject.kind === 'other') return subject.topic;
  return subject.kind === 'fault'
    ? [subject.number, subject.area].filter(Boolean).join(', ')
    : `bill ${subject.bill}: ${subject.description} ${subject.amount}`;
}

function printConversation({
  id,
  state,
  subject,
  username,
  assignee,
  messages,
  notes,
}: StaffConversation): void {
  const entries = [
    ...messages.map(({ at, from, body, attachments }) => {
      const files = attachments.map((file) => ` [attachment ${file.id}: ${file.name}]`).join('');
      return `${at} ${from === 'staff' ? 'staff' : username}: ${body}${files}`;
    }),
    ...notes.map(({ at, author, body }) => `${at} internal note by ${author}: ${body}`),
  ].sort((a, b) => a.slice(0, 24).localeCompare(b.slice(0, 24)));
  const heading = `Report ${id}, ${state}${assignee ? `, with ${assignee}` : ''}: ${describeSubject(subject)}`;
  console.log([heading, ...entries].map(printable).join('\n'));
}

export function reportsCommands(program: Command): void {
  const reports = program
    .command('reports')
    .description("answer customers' fault reports, bill questions and messages");
  reports
    .command('list')
    .description('list the reports in one state, or those that wait for an answer')
    .option('--state <state>', 'received, in-progress, resolved or closed', 'received')
    .option('--waiting', 'in any open state, the longest wait first')
    .option('--json', 'print JSON')
    .action(async (flags: { state: string; waiting?: boolean; json?: boolean }) => {
      const filter = flags.waiting ? 'queue=waiting' : `state=${encodeURIComponent(flags.state)}`;
      const items = await AdminClient.fromEnvironment().all<StaffReport>(`/reports?limit=200&${filter}`);
      if (flags.json) return printJson(items);
      const rows = items.map((report) => ({ ...report, about: describeSubject(report.subject) }));
      printList(rows, ['id', 'createdAt', 'username', 'about', 'assignee'], flags);
    });
  reports
    .command('show <id>')
    .description('print a conversation and its notes')
    .action(async (id: string) => printConversation(await AdminClient.fromEnvironment().get(reportPath(id))));
  reports
    .command('answer <id> [reply]')
    .description('reply to a report, change its state or assignee, or all of these')
    .option('--state <state>', 'received, in-progress, resolved or closed')
    .option('--assign <name>', 'who deals with it; "" for nobody')
    .action(
      async (
        id: string,
        reply: string | undefined,
        { state, assign }: { state?: string; assign?: string },
      ) => {
        const update = { state, reply, assignee: assign === '' ? null : assign };
        const report = await AdminClient.fromEnvironment().post<StaffReport>(
          `${reportPath(id)}/updates`,
          update,
        );
        console.log(`Report ${report.id} is ${report.state}.`);
      },
    );
  reports
    .command('note <id> <text>')
    .description('add a note that the customer never sees')
    .action(async (id: string, body: string) => {
      await AdminClient.fromEnvironment().post(`${reportPath(id)}/notes`, { body });
      console.log(`Added a note to report ${id}.`);
    });
}
