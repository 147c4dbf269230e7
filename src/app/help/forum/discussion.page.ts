import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  Injector,
  input,
  linkedSignal,
  signal,
  viewChild,
  ElementRef,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import eyeOff from 'lucide-static/icons/eye-off.svg';
import reply from 'lucide-static/icons/reply.svg';
import type { NewDiscussion, Post } from '../../../shared/contract/forum';
import { EmptyState } from '../../../shared/ui/empty-state';
import { Icon } from '../../../shared/ui/icon';
import { LoadMore } from '../../../shared/ui/load-more';
import { focusButton } from '../../../shared/focus';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Toasts } from '../../../shared/ui/toasts';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { ForumDraftsStore, type Posting } from '../../../store/help/forum-drafts.store';
import { ForumStore } from '../../../store/help/forum.store';
import { SessionStore } from '../../../store/shell/session.store';
import { SignInGate } from '../../sign-in-gate';
import { PostForm } from './post-form';
import { PostOptions } from './post-options';
import { PostView } from './post-view';

const REPLIES_IN_SIGHT = 2;

@Component({
  selector: 'app-discussion-page',
  imports: [
    EmptyState,
    Icon,
    IonButton,
    LoadMore,
    Page,
    PostForm,
    PostOptions,
    PostView,
    ResourceView,
    Row,
    TextPipe,
    VirtualList,
  ],
  templateUrl: './discussion.page.html',
  styles: `
    .console-title {
      font-size: min(1.25rem, 10cqi);
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class DiscussionPage {
  readonly id = input.required<string>();
  /** The post that a search led to. */
  readonly post = input<string>();
  /** The reply that a notification led to. */
  readonly reply = input<string>();

  private readonly store = inject(ForumStore);
  private readonly drafts = inject(ForumDraftsStore);
  private readonly signedIn = inject(SessionStore).signedIn;
  private readonly gate = inject(SignInGate);
  private readonly toasts = inject(Toasts);
  private readonly injector = inject(Injector);
  private readonly page = viewChild.required(Page);
  private readonly list = viewChild(VirtualList);
  private readonly form = viewChild(PostForm);
  private readonly replyButton = viewChild<unknown, ElementRef<HTMLElement>>('replyButton', {
    read: ElementRef,
  });

  protected readonly icons = { eyeOff, reply };
  protected readonly chosen = signal<Post | undefined>(undefined);
  protected readonly pinnedId = linkedSignal(() => this.post() ?? this.reply());
  protected readonly summary = computed(() => this.store.discussion(this.id()));
  protected readonly posts = computed(() => this.store.posts(this.id()));
  private readonly pinned = computed(() => {
    const id = this.pinnedId();
    return id === undefined ? undefined : this.store.post(id);
  });
  protected readonly sources = computed(() => [this.summary(), this.posts(), this.pinned() ?? []].flat());
  /** Hidden or deleted since it was loaded. */
  protected readonly gone = computed(() => this.summary().state().failure?.problem?.status === 404);
  protected readonly opening = computed(() =>
    this.posts()
      .items()
      .find((post) => post.opening),
  );
  protected readonly replies = computed(() =>
    this.posts()
      .items()
      .filter((post) => !post.opening),
  );

  /** Posts that matter and lie further down are repeated under the question. */
  protected readonly pins = computed(() => {
    const solution = this.summary().value()?.solution;
    const pinned = this.pinned()?.value();
    const inSight = this.replies()
      .slice(0, REPLIES_IN_SIGHT)
      .map(({ id }) => id);
    return [
      solution && { post: solution, label: 'forum.solution' },
      pinned?.id === solution?.id ? undefined : pinned && { post: pinned, label: this.labelOf(pinned) },
    ].flatMap((pin) => (pin && !pin.post.opening && !inSight.includes(pin.post.id) ? [pin] : []));
  });

  protected readonly draftName = computed(() => `reply-${this.id()}`);
  protected readonly writing = computed(() => this.signedIn() && this.store.wantsToReplyTo() === this.id());
  protected readonly send = async ({ body }: NewDiscussion, posting: Posting): Promise<void> => {
    const post = await this.store.reply(this.id(), body, posting);
    this.toasts.announce('forum.sent');
    if (this.replies().some(({ id }) => id === post.id)) {
      this.afterRender(() => this.list()?.scrollToIndex(this.replies().length - 1));
    } else {
      this.pinnedId.set(post.id);
      this.page().scrollToTop();
    }
  };

  constructor() {
    // A draft opens the form by itself, even while the discussion cannot be loaded.
    effect(() => {
      if (this.drafts.draft(this.draftName()).value()) this.store.wantsToReplyTo.set(this.id());
    });
  }

  protected startReply(): void {
    this.store.wantsToReplyTo.set(this.id());
    if (this.gate.pass()) this.afterRender(() => this.form()?.focus());
  }

  protected stopReply(): void {
    this.store.wantsToReplyTo.set(undefined);
    this.afterRender(() => focusButton(this.replyButton()?.nativeElement));
  }

  private labelOf({ id }: Post): string {
    if (id === this.post()) return 'forum.found';
    return id === this.reply() ? 'forum.newReply' : 'forum.yourReply';
  }

  private afterRender(run: () => void): void {
    afterNextRender(run, { injector: this.injector });
  }
}
