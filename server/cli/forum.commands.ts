import { text } from 'node:stream/consumers';
import type { Command } from 'commander';
import type { List } from '../../src/shared/contract/common';
import type { Post } from '../../src/shared/contract/forum';
import type { ModeratedPost, OpenComplaint } from '../../src/shared/contract/forum-moderation';
import { excerpt } from '../../src/utils/highlight';
import { AdminClient } from './admin-client';
import { printJson, printList } from './output';

const TABLE_TEXT_LENGTH = 80;
const brief = (body: string): string => excerpt(body, () => false, TABLE_TEXT_LENGTH);

/** Commands that set or clear one state: usage, description, method, path and what to print. */
const SWITCHES = [
  ['hide <post>', 'hide a post and close its reports', 'PUT', 'posts/:id/hidden', 'The post is hidden.'],
  [
    'keep <post>',
    'keep or restore a post, and close its reports',
    'DELETE',
    'posts/:id/hidden',
    'The post is shown.',
  ],
  ['lock <discussion>', 'close a discussion', 'PUT', 'discussions/:id/lock', 'The discussion is closed.'],
  ['unlock <discussion>', 'reopen a discussion', 'DELETE', 'discussions/:id/lock', 'The discussion is open.'],
  ['unban <member>', 'lift a ban', 'DELETE', 'members/:id/ban', 'The ban is lifted.'],
] as const;

const pathTo = (template: string, id: string): string =>
  `/forum/${template.replace(':id', encodeURIComponent(id))}`;

function columnsOf(post: ModeratedPost): Record<'post' | 'discussion' | 'member' | 'author', string> {
  return {
    post: post.id,
    discussion: post.discussionId,
    member: post.authorId ?? '',
    author: post.authorName,
  };
}

function listCommands(forum: Command): void {
  forum
    .command('queue')
    .description('list open reports, oldest first')
    .option('--json', 'print JSON, with the full texts')
    .action(async ({ json }: { json?: boolean }) => {
      const complaints = await AdminClient.fromEnvironment().all<OpenComplaint>('/forum/reports');
      if (json) return printJson(complaints);
      const rows = complaints.map(({ post, reason, note, reportedBody }) => ({
        ...columnsOf(post),
        reason,
        note: brief(note),
        text: brief(post.deleted ? `(deleted) ${reportedBody}` : reportedBody),
      }));
      printList(rows, ['post', 'discussion', 'member', 'author', 'reason', 'note', 'text'], {});
    });
  forum
    .command('posts')
    .description('list the latest posts')
    .option('--discussion <id>', 'only in this discussion')
    .option('--hidden', 'only hidden ones')
    .option('--limit <number>', 'how many', '50')
    .option('--json', 'print JSON, with the full texts')
    .action(async (flags: { discussion?: string; hidden?: boolean; limit: string; json?: boolean }) => {
      const query = new URLSearchParams({ limit: flags.limit, hidden: String(flags.hidden ?? false) });
      if (flags.discussion) query.set('discussionId', flags.discussion);
      const { items } = await AdminClient.fromEnvironment().get<List<ModeratedPost>>(
        `/forum/posts?${query.toString()}`,
      );
      if (flags.json) return printJson(items);
      const rows = items.map((post) => ({ ...columnsOf(post), hidden: post.hidden, text: brief(post.body) }));
      printList(rows, ['post', 'discussion', 'member', 'author', 'hidden', 'text'], {});
    });
}

export function forumCommands(program: Command): void {
  const forum = program.command('forum').description('moderate the forum');
  listCommands(forum);
  for (const [usage, description, method, path, done] of SWITCHES) {
    forum
      .command(usage)
      .description(description)
      .action(async (id: string) => {
        await AdminClient.fromEnvironment().send(method, pathTo(path, id));
        console.log(done);
      });
  }
  forum
    .command('redact <post> <text>')
    .description("remove a detail from a post and its discussion's title, and close its reports")
    .action(async (id: string, detail: string) => {
      await AdminClient.fromEnvironment().post(pathTo('posts/:id/redactions', id), { text: detail });
      console.log('The detail is removed.');
    });
  forum
    .command('ban <member>')
    .description('bar a member from posting')
    .requiredOption('--reason <text>', 'shown to the member')
    .option('--days <number>', 'without it, the ban has no end', Number)
    .option('--hide-posts', 'also hide everything that they wrote')
    .action(async (id: string, ban: { reason: string; days?: number; hidePosts?: boolean }) => {
      await AdminClient.fromEnvironment().put(pathTo('members/:id/ban', id), ban);
      console.log('The member is banned.');
    });
  forum
    .command('reply <discussion> [text]')
    .description('reply with the staff badge; without a text, read it from standard input')
    .action(async (id: string, given: string | undefined) => {
      const admin = AdminClient.fromEnvironment();
      const body = given ?? (await text(process.stdin));
      const post = await admin.post<Post>(pathTo('discussions/:id/posts', id), { body });
      console.log(`Posted as post ${post.id}.`);
    });
}
