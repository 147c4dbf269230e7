import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import bell from 'lucide-static/icons/bell.svg';
import checkCheck from 'lucide-static/icons/check-check.svg';
import slidersHorizontal from 'lucide-static/icons/sliders-horizontal.svg';
import { EmptyState } from '../../../shared/ui/empty-state';
import { Icon } from '../../../shared/ui/icon';
import { LoadMore } from '../../../shared/ui/load-more';
import { Page } from '../../../shared/ui/page';
import { RelativePipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Toasts } from '../../../shared/ui/toasts';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { InboxStore } from '../../../store/more/inbox.store';
import { SessionStore } from '../../../store/shell/session.store';
import { SUBJECT_ICONS } from './subject-icons';

@Component({
  selector: 'app-inbox-page',
  imports: [
    EmptyState,
    Icon,
    IonButton,
    IonRouterLink,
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
    <app-page back="/more" [heading]="'more.notifications' | t" [sources]="[store.list]">
      <ion-button pageActions fill="clear" class="icon-btn" (click)="markAllRead()">
        <app-icon [svg]="icons.checkCheck" />
        <span class="sr-only">{{ 'notifications.markAllRead' | t }}</span>
      </ion-button>
      <app-resource [of]="store.list" [empty]="store.shown().items.length === 0">
        <app-empty
          [icon]="icons.bell"
          [heading]="'notifications.none' | t"
          [text]="'notifications.noneHint' | t"
        >
          <ion-button fill="outline" routerLink="/more/notifications/choices">{{
            'notifications.choose' | t
          }}</ion-button>
        </app-empty>
        <div class="rows">
          <a class="row" routerLink="/more/notifications/choices">
            <app-icon [svg]="icons.slidersHorizontal" />
            <span class="row-main row-title">{{ 'notifications.choose' | t }}</span>
          </a>
        </div>
        <h2 class="section-label">
          {{
            store.shown().unread > 0
              ? ('shell.unread' | t: { count: store.shown().unread })
              : ('notifications.allRead' | t)
          }}
        </h2>
        <app-virtual-list [rowHeight]="110" [label]="'more.notifications' | t">
          <a
            *appRow="let item of store.shown().items"
            class="row message"
            [class.unread]="!item.read"
            [routerLink]="['/more/notifications', item.id]"
          >
            <span class="row-main">
              @if (!item.read) {
                <span class="sr-only">{{ 'notifications.unread' | t }}</span>
              }
              <span class="row-sub about">
                <app-icon [svg]="subjectIcons[item.subject]" />
                {{ 'notifications.subject.' + item.subject | t }} · {{ item.createdAt | relative }}
                @if (accountName(item.accountId); as name) {
                  · {{ name }}
                }
              </span>
              <span class="row-title">{{ item.title }}</span>
              <span class="row-sub">{{ item.body }}</span>
            </span>
          </a>
        </app-virtual-list>
        <app-load-more [of]="store.list" />
      </app-resource>
    </app-page>
  `,
  styles: `
    .message {
      padding-block: 12px;
    }
    .about {
      display: flex;
      align-items: center;
      gap: 6px;
      --icon-size: 16px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class InboxPage {
  private readonly toasts = inject(Toasts);
  private readonly accounts = inject(SessionStore).accounts;

  protected readonly store = inject(InboxStore);
  protected readonly icons = { bell, checkCheck, slidersHorizontal };
  protected readonly subjectIcons = SUBJECT_ICONS;

  /** Only for a person who is in several. */
  protected accountName(accountId: string | undefined): string | undefined {
    return this.accounts().length > 1 ? this.accounts().find(({ id }) => id === accountId)?.name : undefined;
  }

  protected async markAllRead(): Promise<void> {
    await this.store.markAllRead();
    this.toasts.announce('notifications.allRead');
  }
}
