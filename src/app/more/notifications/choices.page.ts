import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonToggle } from '@ionic/angular/ion-toggle';
import bellOff from 'lucide-static/icons/bell-off.svg';
import type { NotificationChannel, NotificationSubject } from '../../../shared/contract/notifications';
import { toFailure } from '../../../shared/failure';
import { Banner } from '../../../shared/ui/banner';
import { Icon } from '../../../shared/ui/icon';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Toasts } from '../../../shared/ui/toasts';
import { InboxStore } from '../../../store/more/inbox.store';
import { PushStore } from '../../../store/more/push.store';
import { PermissionsStore } from '../../../store/shell/permissions.store';
import { SUBJECT_ICONS } from './subject-icons';

@Component({
  selector: 'app-choices-page',
  imports: [Banner, Icon, IonButton, IonToggle, Page, ResourceView, TextPipe],
  template: `
    <app-page back="/more/notifications" [heading]="'notifications.choices' | t" [sources]="[store.choices]">
      <p class="footnote">{{ 'notifications.choicesHint' | t }}</p>
      @if (obstacle(); as access) {
        <app-banner tone="waiting" [icon]="icons.bellOff">
          {{ 'settings.access.' + access | t }}
          @if (access === 'prompt') {
            <ion-button fill="clear" size="small" (click)="permissions.askForNotifications()">{{
              'settings.allow' | t
            }}</ion-button>
          }
        </app-banner>
      }
      <app-resource [of]="store.choices">
        <div class="rows">
          @for (item of store.choices.value()?.items; track item.subject) {
            <div class="row" role="group" [attr.aria-labelledby]="'subject-' + item.subject">
              <app-icon [svg]="subjectIcons[item.subject]" />
              <div class="row-main">
                <span class="row-title" [id]="'subject-' + item.subject">{{
                  'notifications.subject.' + item.subject | t
                }}</span>
                <span class="row-sub">{{ 'notifications.about.' + item.subject | t }}</span>
                <div class="cluster">
                  @if (item.subject === 'security') {
                    <span class="lamp" data-tone="good">{{ 'notifications.alwaysOn' | t }}</span>
                  } @else {
                    @for (channel of channels; track channel) {
                      @if (item[channel] !== undefined) {
                        <ion-toggle
                          labelPlacement="end"
                          [checked]="item[channel]"
                          (ionChange)="choose(item.subject, channel, $event.detail.checked)"
                        >
                          {{ 'notifications.by.' + channel | t }}
                        </ion-toggle>
                      }
                    }
                  }
                </div>
              </div>
            </div>
          }
        </div>
      </app-resource>
    </app-page>
  `,
  styles: `
    app-banner {
      margin: 0 var(--margin) 12px;
    }
    .footnote {
      padding-bottom: 12px;
    }
    .row {
      align-items: flex-start;
      padding-block: 12px 4px;
    }
    .cluster {
      gap: 0 28px;
      min-height: 44px;
    }
    ion-toggle {
      display: flex;
      min-height: 44px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ChoicesPage {
  private readonly toasts = inject(Toasts);
  private readonly canPush = inject(PushStore).available;

  protected readonly store = inject(InboxStore);
  protected readonly permissions = inject(PermissionsStore);
  protected readonly icons = { bellOff };
  protected readonly subjectIcons = SUBJECT_ICONS;
  protected readonly channels: NotificationChannel[] = ['push', 'email'];
  /** What keeps pushes from reaching this device. */
  protected readonly obstacle = computed(() => {
    const access = this.canPush ? this.permissions.notifications() : 'unsupported';
    return access === 'granted' ? undefined : access;
  });

  protected choose(subject: NotificationSubject, channel: NotificationChannel, isOn: boolean): void {
    this.store.choose(subject, channel, isOn).catch((error: unknown) => this.toasts.show(toFailure(error)));
  }
}
