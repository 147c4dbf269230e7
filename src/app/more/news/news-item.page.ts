import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  untracked,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import externalLink from 'lucide-static/icons/external-link.svg';
import newspaper from 'lucide-static/icons/newspaper.svg';
import share from 'lucide-static/icons/share-2.svg';
import { EmptyState } from '../../../shared/ui/empty-state';
import { Icon } from '../../../shared/ui/icon';
import { Page } from '../../../shared/ui/page';
import { InstantPipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { NewsStore } from '../../../store/more/news.store';
import { RichText } from '../../help/rich-text';

@Component({
  selector: 'app-news-item-page',
  imports: [EmptyState, Icon, InstantPipe, IonButton, Page, ResourceView, RichText, TextPipe],
  template: `
    <app-page
      back="/more/news"
      [heading]="'news.kind.' + (item()?.topic ?? 'news') | t"
      [sources]="sources()"
    >
      @if (withdrawn()) {
        <app-empty [icon]="icons.newspaper" [heading]="'news.withdrawn' | t" />
      } @else if (item(); as item) {
        @if (store.archive.state().snapshot) {
          <app-resource [of]="store.archive" />
        }
        <article>
          <header class="console">
            <p class="console-label">{{ item.receivedAt | instant: 'long' }}</p>
            <h2 class="console-title">{{ item.title }}</h2>
          </header>
          <div class="pad stack">
            <app-rich-text [text]="item.body" />
            <div class="actions">
              @if (item.url) {
                <ion-button target="_blank" rel="noopener" [href]="item.url">
                  <app-icon [svg]="icons.externalLink" />{{ 'news.readMore' | t }}
                </ion-button>
              }
              <ion-button fill="outline" (click)="store.share(item)">
                <app-icon [svg]="icons.share" />{{ 'news.share' | t }}
              </ion-button>
            </div>
          </div>
        </article>
      } @else {
        <app-resource skeleton="console" [of]="single()" />
      }
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class NewsItemPage {
  readonly id = input.required<string>();

  protected readonly store = inject(NewsStore);
  protected readonly icons = { externalLink, newspaper, share };
  protected readonly single = computed(() => this.store.single(this.id()));
  protected readonly sources = computed(() => [this.single(), this.store.archive]);
  protected readonly withdrawn = computed(() => this.single().state().failure?.problem?.status === 404);
  protected readonly item = computed(
    () => this.single().value() ?? this.store.inbox().find(({ id }) => id === this.id()),
  );

  constructor() {
    effect(() => {
      const id = this.id();
      untracked(() => void this.store.markRead([id]));
    });
  }
}
