import { text } from 'node:stream/consumers';
import { Option, type Command } from 'commander';
import type { StaffNews } from '../../src/shared/contract/news';
import { AdminClient } from './admin-client';
import { printJson, printList } from './output';

interface PublishFlags {
  topic: string;
  title: string;
  body: string;
  url?: string;
  at?: string;
  json?: boolean;
}

async function bodyFrom(flag: string | undefined): Promise<string | undefined> {
  return flag === '-' ? text(process.stdin) : flag;
}

export function newsCommands(program: Command): void {
  const news = program.command('news').description('publish, correct, list and withdraw news and offers');

  news
    .command('publish')
    .description('put an item in the archive and push it')
    // No default: an offer sent as news would reach customers who have not agreed to offers.
    .addOption(new Option('--topic <topic>').choices(['news', 'offers']).makeOptionMandatory())
    .requiredOption('--title <text>')
    .requiredOption('--body <text>', 'the text, or - to read it from standard input')
    .option('--url <address>', 'a page with more')
    .option('--at <instant>', 'publish later, such as 2027-03-01T09:00:00+01:00')
    .option('--json', 'print JSON')
    .action(async ({ at, json, body, ...fields }: PublishFlags) => {
      const admin = AdminClient.fromEnvironment();
      const wanted = { ...fields, body: await bodyFrom(body), publishAt: at };
      const item = await admin.post<StaffNews>('/news', wanted);
      if (json) printJson(item);
      else if (item.state === 'published') console.log(`Published item ${item.id}.`);
      else console.log(`Item ${item.id} will be published at ${item.publishAt}.`);
    });

  news
    .command('correct <id>')
    .description('change an item, without pushing it again')
    .option('--title <text>')
    .option('--body <text>', 'the text, or - to read it from standard input')
    .option('--url <address>', 'a page with more; "" removes it')
    .option('--at <instant>', 'a new time for an item that is still scheduled')
    .action(async (id: string, { at, title, body, url }: Partial<PublishFlags>) => {
      const change = { title, body: await bodyFrom(body), url: url === '' ? null : url, publishAt: at };
      await AdminClient.fromEnvironment().send('PATCH', `/news/${encodeURIComponent(id)}`, change);
      console.log(`Corrected item ${id}.`);
    });

  news
    .command('list')
    .option('--json', 'print JSON')
    .action(async (flags: { json?: boolean }) => {
      const items = await AdminClient.fromEnvironment().all<StaffNews>('/news');
      printList(items, ['id', 'topic', 'state', 'publishAt', 'title', 'pushedAt', 'pushError'], flags);
    });

  news
    .command('withdraw <id>')
    .description('take an item out of the archive, and cancel its push if that has not gone')
    .action(async (id: string) => {
      await AdminClient.fromEnvironment().delete(`/news/${encodeURIComponent(id)}`);
      console.log(`Withdrew item ${id}.`);
    });
}
