import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { action } from '../../../shared/action';
import { Banner } from '../../../shared/ui/banner';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Page } from '../../../shared/ui/page';
import { InstantPipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Toasts } from '../../../shared/ui/toasts';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { ForumProfileStore } from '../../../store/help/forum-profile.store';
import { NicknameForm } from './nickname-form';

@Component({
  selector: 'app-forum-profile-page',
  imports: [
    Banner,
    FailureBanner,
    InstantPipe,
    IonButton,
    NicknameForm,
    Page,
    ResourceView,
    Row,
    TextPipe,
    VirtualList,
  ],
  template: `
    <app-page back="/help/forum" [heading]="'forum.profile' | t" [sources]="sources">
      <app-resource [of]="sources">
        @if (store.profile.value(); as profile) {
          <div class="pad stack">
            @if (profile.ban; as ban) {
              <app-banner tone="bad"
                ><strong>{{
                  ban.until
                    ? ('forum.bannedUntil' | t: { time: ban.until | instant: 'dateTime' })
                    : ('forum.banned' | t)
                }}</strong>
                <div>{{ ban.reason }}</div></app-banner
              >
            }
            <app-nickname-form
              [submitLabel]="(profile.nickname ? 'forum.save' : 'forum.join') | t"
              (saved)="toasts.show('forum.saved')"
            />
          </div>
        }
        <h2 class="section-label">{{ 'forum.blockedMembers' | t }}</h2>
        @let blocked = store.blocked.value()?.items ?? [];
        @if (blocked.length === 0) {
          <p class="footnote">{{ 'forum.noneBlocked' | t }}</p>
        }
        <app-virtual-list [label]="'forum.blockedMembers' | t">
          <div *appRow="let member of blocked" class="row">
            <span class="row-main row-title">{{ member.nickname }}</span>
            <ion-button fill="clear" size="small" (click)="unblock.run(member.id)">
              {{ 'forum.unblock' | t }}<span class="sr-only">{{ member.nickname }}</span>
            </ion-button>
          </div>
        </app-virtual-list>
        <app-failure class="pad" [of]="unblock.failure()" />
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ForumProfilePage {
  protected readonly store = inject(ForumProfileStore);
  protected readonly toasts = inject(Toasts);
  protected readonly sources = [this.store.profile, this.store.blocked];
  protected readonly unblock = action((memberId: string) => this.store.unblock(memberId));
}
