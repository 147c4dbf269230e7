import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import checkCheck from 'lucide-static/icons/check-check.svg';
import newspaper from 'lucide-static/icons/newspaper.svg';
import share from 'lucide-static/icons/share-2.svg';
import { EmptyState } from '../../../shared/ui/empty-state';
import { Icon } from '../../../shared/ui/icon';
import { LoadMore } from '../../../shared/ui/load-more';
import { Page } from '../../../shared/ui/page';
import { RelativePipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Toasts } from '../../../shared/ui/toasts';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { NewsStore } from '../../../store/more/news.store';

@Component({
  selector: 'app-news-page',
  imports: [
    EmptyState,
    Icon,
    IonButton,
    LoadMore,
    Page,
    RelativePipe,
    ResourceView,
    RouterLink,
    Row,
    TextPipe,
    VirtualList,
  ],
  template: `
    <app-page back="/more" [heading]="'more.news' | t" [sources]="sources">
      <ion-button pageActions fill="clear" class="icon-btn" (click)="markAllRead()">
        <app-icon [svg]="icons.checkCheck" />
        <span class="sr-only">{{ 'news.markAllRead' | t }}</span>
      </ion-button>
      <app-resource [of]="store.archive" [empty]="store.inbox().length === 0">
        <app-empty [icon]="icons.newspaper" [heading]="'news.none' | t" [text]="'news.noneHint' | t" />
      </app-resource>
      <app-virtual-list [rowHeight]="120" [label]="'more.news' | t">
        <div
          *appRow="let item of store.inbox()"
          class="row message"
          [class.unread]="!store.read().has(item.id)"
        >
          <a class="row-main" [routerLink]="['/more/news', item.id]">
            @if (!store.read().has(item.id)) {
              <span class="sr-only">{{ 'news.unread' | t }}</span>
            }
            <span class="row-sub">
              @if (item.topic) {
                {{ 'news.kind.' + item.topic | t }} ·
              }
              {{ item.receivedAt | relative }}
            </span>
            <span class="row-title">{{ item.title }}</span>
            <span class="row-sub excerpt" aria-hidden="true" data-truncates>{{
              item.body.slice(0, 240)
            }}</span>
          </a>
          <button
            type="button"
            class="icon-btn"
            [attr.aria-label]="'news.shareItem' | t: { title: item.title }"
            (click)="store.share(item)"
          >
            <app-icon [svg]="icons.share" />
          </button>
        </div>
      </app-virtual-list>
      <app-load-more [of]="store.archive" />
    </app-page>
  `,
  styles: `
    .row {
      padding-block: 12px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class NewsPage {
  private readonly toasts = inject(Toasts);

  protected readonly store = inject(NewsStore);
  protected readonly icons = { checkCheck, newspaper, share };
  protected readonly sources = [this.store.archive];

  protected async markAllRead(): Promise<void> {
    await this.store.markAllRead();
    this.toasts.announce('news.allRead');
  }
}
