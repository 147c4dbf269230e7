import { computed, inject, Injectable, linkedSignal, signal } from '@angular/core';
import type { ModeratedPost, OpenComplaint } from '../../src/shared/contract/forum-moderation';
import { groupBy } from '../../src/utils/group-by';
import { ForumApi } from '../services/api/forum.api';
import { PagedQuery } from '../shared/query';

export type ForumList = 'reported' | 'latest' | 'hidden';

const REFRESH = { everyMs: 30_000 };

@Injectable()
export class ForumStore {
  private readonly api = inject(ForumApi);

  readonly list = signal<ForumList>('reported');
  readonly complaints = new PagedQuery((cursor) => this.api.complaints(cursor), REFRESH);
  readonly posts = new PagedQuery((cursor) =>
    this.list() === 'reported' ? undefined : this.api.posts({ hidden: this.list() === 'hidden', cursor }),
  );
  private readonly byPost = computed(() => groupBy(this.complaints.items(), ({ post }) => post.id));
  readonly queue = computed(() =>
    this.list() === 'reported'
      ? [...this.byPost().values()].flatMap((complaints) => complaints[0]?.post ?? [])
      : this.posts.items(),
  );

  /** It stays when a colleague's verdict takes it from the queue, so the screen never changes under a click. */
  readonly chosen = linkedSignal<{ list: ForumList; queue: ModeratedPost[] }, ModeratedPost | undefined>({
    source: () => ({ list: this.list(), queue: this.queue() }),
    computation: ({ list, queue }, before) => {
      const kept = before?.source.list === list ? before.value : undefined;
      return queue.find(({ id }) => id === kept?.id) ?? kept ?? queue[0];
    },
  });
  private readonly discussionId = computed(() => this.chosen()?.discussionId);
  readonly discussion = new PagedQuery((cursor) => {
    const discussionId = this.discussionId();
    return discussionId === undefined ? undefined : this.api.posts({ discussionId, cursor });
  });

  /** Oldest first. The chosen post is there even if it was deleted, or lies before the loaded page. */
  readonly thread = computed(() => {
    const [chosen, posts] = [this.chosen(), this.discussion.items()];
    const missing = chosen && !posts.some(({ id }) => id === chosen.id) ? [chosen] : [];
    return [...missing, ...posts].sort((one, other) => Number(one.id) - Number(other.id));
  });

  readonly readBan = this.api.banState;
  readonly redact = this.afterAll(this.api.redact);
  readonly reply = this.afterAll(this.api.reply);
  readonly ban = this.afterAll(this.api.ban);
  readonly liftBan = this.api.liftBan;

  /** False, with nothing done, if the post is no longer as this moderator saw it. */
  readonly judge = this.afterAll(async (post: ModeratedPost, hidden: boolean) => {
    const wasReported = this.complaintsOf(post).length > 0;
    const { value, version } = await this.api.verdict(post.id);
    const isAsSeen =
      value.hidden === post.hidden &&
      (value.body ?? post.body) === post.body &&
      (value.reported || !wasReported);
    if (isAsSeen) await this.api.judge(post.id, hidden, version);
    return isAsSeen;
  });

  complaintsOf({ id }: ModeratedPost): OpenComplaint[] {
    return this.byPost().get(id) ?? [];
  }

  /** Goes on to the head of the queue, once the chosen post has left it. */
  moveOn(): void {
    if (!this.queue().some(({ id }) => id === this.chosen()?.id)) this.chosen.set(this.queue()[0]);
  }

  private afterAll<Values extends unknown[], Result>(
    write: (...values: Values) => Promise<Result>,
  ): (...values: Values) => Promise<Result> {
    return this.discussion.after(this.posts.after(this.complaints.after(write)));
  }
}
