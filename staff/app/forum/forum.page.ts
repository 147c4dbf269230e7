import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  ElementRef,
  inject,
  input,
} from '@angular/core';
import { Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import shield from 'lucide-static/icons/shield-check.svg';
import type { ModeratedPost } from '../../../src/shared/contract/forum-moderation';
import { COMPLAINT_REASONS, FORUM } from '../../shared/texts/forum.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Empty } from '../../shared/ui/empty';
import { Loaded } from '../../shared/ui/loaded';
import { AgoPipe } from '../../shared/ui/pipes';
import { Screen } from '../../shared/ui/screen';
import { Tabs } from '../../shared/ui/tabs';
import { ForumStore, type ForumList } from '../../store/forum.store';
import { PostView } from './post-view';
import { ReplyDialog } from './reply-dialog';

const LISTS: ForumList[] = ['reported', 'latest', 'hidden'];

@Component({
  selector: 'staff-forum',
  imports: [AgoPipe, Empty, IonButton, Loaded, PostView, Screen, Tabs],
  providers: [ForumStore],
  template: `
    @let isQueue = store.list() === 'reported';
    <staff-screen [heading]="t.forum">
      <staff-tabs [label]="t.forum" [choices]="lists()" [value]="store.list()" (valueChange)="show($event)" />
      <staff-loaded [query]="isQueue ? store.complaints : store.posts">
        @if (store.chosen(); as chosen) {
          <div class="panes">
            <ul class="panel rows queue" [attr.aria-label]="t[store.list()]">
              @for (post of store.queue(); track post.id) {
                <li>
                  <button
                    type="button"
                    [attr.aria-current]="post.id === chosen.id"
                    (click)="store.chosen.set(post)"
                  >
                    <strong class="cut">{{ post.title }}</strong>
                    <span class="cut quiet small">{{ post.body }}</span>
                    <span class="cluster small">
                      {{ post.authorName }}
                      @for (reason of reasonsOf(post); track reason) {
                        <span class="lamp" data-tone="waiting">{{ reason }}</span>
                      }
                      <span class="end quiet">{{ post.createdAt | ago }}</span>
                    </span>
                  </button>
                </li>
              } @empty {
                <li class="quiet">{{ isQueue ? t.nothingReported : t.noPosts }}</li>
              }
            </ul>
            <section class="panel discussion" aria-labelledby="discussion">
              <header>
                <h2 id="discussion">{{ store.discussion.items()[0]?.title ?? chosen.title }}</h2>
                <ion-button size="small" (click)="reply(chosen)">{{ t.reply }}</ion-button>
              </header>
              <staff-loaded [query]="store.discussion">
                <div class="rows">
                  @for (post of store.thread(); track post.id) {
                    <staff-post-view [post]="post" [class.chosen]="post.id === chosen.id" />
                  }
                </div>
              </staff-loaded>
            </section>
          </div>
        } @else {
          <staff-empty [icon]="icon" [text]="isQueue ? t.nothingReported : t.noPosts">
            @if (isQueue) {
              <ion-button fill="outline" (click)="show('latest')">{{ t.readLatest }}</ion-button>
            }
          </staff-empty>
        }
      </staff-loaded>
    </staff-screen>
  `,
  styleUrl: './forum.page.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ForumPage {
  readonly tab = input<string>();

  private readonly router = inject(Router);
  private readonly dialogs = inject(Dialogs);

  protected readonly store = inject(ForumStore);
  protected readonly t = FORUM;
  protected readonly icon = shield;
  protected readonly lists = computed(() => LISTS.map((value) => ({ value, label: FORUM[value] })));

  constructor() {
    effect(() => this.store.list.set(LISTS.find((list) => list === this.tab()) ?? 'reported'));
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    const shownId = computed(() => this.store.discussion.value() && this.store.chosen()?.id);
    afterRenderEffect(() => {
      if (shownId()) host.querySelector('.chosen')?.scrollIntoView({ block: 'nearest' });
    });
  }

  protected show(tab: ForumList): void {
    void this.router.navigate([], { queryParams: { tab } });
  }

  protected reasonsOf(post: ModeratedPost): string[] {
    return [...new Set(this.store.complaintsOf(post).map(({ reason }) => COMPLAINT_REASONS[reason]))];
  }

  protected async reply(post: ModeratedPost): Promise<void> {
    await this.dialogs.open(ReplyDialog, { store: this.store, post }, { label: FORUM.reply });
  }
}
