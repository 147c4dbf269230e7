import { computed, inject, Injectable, signal } from '@angular/core';
import { ForumApi, type ForumFilter } from '../../services/api/forum.api';
import type {
  Discussion,
  DiscussionDetail,
  ForumCategory,
  NewDiscussion,
  Post,
  PostEdit,
  SearchHit,
} from '../../shared/contract/forum';
import { Cache, keyed } from '../cache/cache';
import { PagedList } from '../cache/paged-list';
import { SessionStore } from '../shell/session.store';
import type { Posting } from './forum-drafts.store';

@Injectable({ providedIn: 'root' })
export class ForumStore {
  private readonly api = inject(ForumApi);
  private readonly cache = inject(Cache);
  private readonly signedIn = inject(SessionStore).signedIn;

  readonly category = signal<ForumCategory | undefined>(undefined);
  /** These two are wishes that outlast a guest's way through Sign in. */
  readonly wantsMine = signal(false);
  readonly wantsToReplyTo = signal<string | undefined>(undefined);

  readonly mine = computed(() => this.wantsMine() && this.signedIn());
  readonly discussions = computed(() => {
    const filter = this.filter();
    return new PagedList<Discussion>(this.cache, 'memory', (cursor) => this.api.discussions(filter, cursor));
  });
  readonly discussion = this.cache.family('memory', this.api.discussion);
  readonly posts = keyed(
    (id) => new PagedList<Post>(this.cache, 'memory', (cursor) => this.api.posts(id, cursor)),
  );
  readonly post = this.cache.family('memory', this.api.post);
  readonly similar = this.cache.family('memory', this.api.similar);
  readonly complain = this.api.complain;

  /** Follows the filter when called in a `computed`. */
  search(query: string): PagedList<SearchHit> {
    const filter = this.filter();
    return new PagedList(this.cache, 'memory', (cursor) => this.api.search(query, filter, cursor));
  }

  async start(question: NewDiscussion, posting: Posting): Promise<string> {
    const { posted: discussion, reworded } = await posting(this.api.start);
    await this.discussion(discussion.id).set(discussion);
    const [opening] = reworded ? (await this.api.posts(discussion.id)).items : [];
    const isCurrent =
      discussion.category === question.category &&
      discussion.title === question.title.trim() &&
      opening?.body === question.body.trim();
    if (opening?.opening && !isCurrent) await this.edit(opening, question);
    void this.discussions().reload();
    return discussion.id;
  }

  async reply(id: string, body: string, posting: Posting): Promise<Post> {
    const { posted, reworded } = await posting((wording, key) => this.api.reply(id, wording.body, key));
    const post = reworded && posted.body !== body.trim() ? await this.api.edit(posted.id, { body }) : posted;
    const posts = this.posts(id);
    await this.post(post.id).set(post);
    if (!posts.more().available)
      await posts.update((items) => [...items.filter((each) => each.id !== post.id), post]);
    void this.reloadSummary(id);
    return post;
  }

  async edit({ id, discussionId }: Post, edit: PostEdit): Promise<void> {
    const edited = await this.api.edit(id, edit);
    await this.post(id).set(edited);
    await this.posts(discussionId).update((items) => items.map((post) => (post.id === id ? edited : post)));
    void this.reloadSummary(discussionId);
  }

  /** True when the whole discussion is gone with it. */
  async remove({ id, discussionId }: Post): Promise<boolean> {
    await this.api.remove(id);
    const posts = this.posts(discussionId);
    await posts.update((items) => items.filter((post) => post.id !== id));
    const gone = posts.items().length === 0 && !posts.more().available;
    if (gone) await this.discussions().update((items) => items.filter((item) => item.id !== discussionId));
    else void this.reloadSummary(discussionId);
    return gone;
  }

  async solve(id: string, postId: string | null): Promise<void> {
    const discussion = await this.api.solve(id, postId);
    await this.discussion(id).set(discussion);
    await this.showInList(discussion);
  }

  async block(memberId: string, discussionId: string): Promise<void> {
    await this.api.block(memberId);
    await this.posts(discussionId).update((items) => items.filter((post) => post.authorId !== memberId));
    void this.discussion(discussionId).reload();
    void this.discussions().reload();
  }

  private filter(): ForumFilter {
    return { category: this.category(), mine: this.mine() };
  }

  private async reloadSummary(id: string): Promise<void> {
    await this.discussion(id).reload();
    const discussion = this.discussion(id).value();
    if (discussion) await this.showInList(discussion);
  }

  /** In place, so that a customer who scrolled far comes back to the same rows. */
  private showInList(discussion: DiscussionDetail): Promise<void> {
    return this.discussions().update((items) =>
      items.map((item) => (item.id === discussion.id ? discussion : item)),
    );
  }
}
