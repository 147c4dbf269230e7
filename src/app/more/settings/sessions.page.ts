import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { ListedSession } from '../../../shared/contract/session';
import { Translator } from '../../../shared/i18n/translator';
import { Page } from '../../../shared/ui/page';
import { InstantPipe, RelativePipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { SecurityStore } from '../../../store/more/security.store';
import { EndSessionDialog } from './end-session-dialog';

@Component({
  selector: 'app-sessions-page',
  imports: [
    EndSessionDialog,
    InstantPipe,
    IonButton,
    Page,
    RelativePipe,
    ResourceView,
    Row,
    TextPipe,
    VirtualList,
  ],
  template: `
    <app-page back="/more/settings" [heading]="'settings.sessions.title' | t" [sources]="[store.sessions]">
      <app-resource [of]="store.sessions">
        <p class="pad quiet">{{ 'settings.sessions.text' | t }}</p>
        <app-virtual-list [label]="'settings.sessions.title' | t">
          <div *appRow="let session of store.sessions.value() ?? []" class="row">
            <span class="row-main">
              <span class="row-title">{{ nameOf(session) }}</span>
              <span class="row-sub">{{
                'settings.sessions.since' | t: { day: session.createdAt | instant: 'medium' }
              }}</span>
              @if (!session.current) {
                <span class="row-sub">{{
                  'settings.sessions.seen' | t: { time: session.lastSeenAt | relative }
                }}</span>
              }
            </span>
            <span class="row-end">
              @if (session.current) {
                <span class="lamp" data-tone="good">{{ 'settings.sessions.current' | t }}</span>
              } @else {
                <ion-button fill="outline" size="small" (click)="leaving.set(session)">
                  {{ 'settings.signOut' | t }} <span class="sr-only">{{ nameOf(session) }}</span>
                </ion-button>
              }
            </span>
          </div>
        </app-virtual-list>
      </app-resource>
      @if (leaving(); as session) {
        <app-end-session-dialog
          [sessionId]="session.id"
          [name]="nameOf(session)"
          (closed)="leaving.set(undefined)"
        />
      }
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SessionsPage {
  private readonly translator = inject(Translator);

  protected readonly store = inject(SecurityStore);
  protected readonly leaving = signal<ListedSession | undefined>(undefined);

  protected nameOf(session: ListedSession): string {
    return session.deviceName ?? this.translator.t('settings.sessions.unnamed');
  }
}
