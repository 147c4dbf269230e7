import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import gauge from 'lucide-static/icons/gauge.svg';
import wifiOff from 'lucide-static/icons/wifi-off.svg';
import { EmptyState } from '../../../shared/ui/empty-state';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { UsageGauge } from '../../../shared/ui/usage-gauge';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { ServicesStore } from '../../../store/account/services.store';
import { SessionStore } from '../../../store/shell/session.store';
import { UsageStore } from '../../../store/account/usage.store';
import { ConnectionRow } from '../../account/connections/connection-row';
import { SignInGate } from '../../sign-in-gate';

@Component({
  selector: 'app-usage-page',
  imports: [ConnectionRow, EmptyState, IonButton, Page, ResourceView, Row, TextPipe, UsageGauge, VirtualList],
  template: `
    <app-page back="/more" [heading]="'more.usage' | t" [sources]="sources()">
      @if (store.figures(); as figures) {
        <app-resource [of]="store.reply">
          <app-usage-gauge [usage]="figures" [label]="'usage.thisLine' | t" />
        </app-resource>
      }
      @if (lines().length > 0) {
        <h2 class="section-label">{{ 'usage.yourLines' | t }}</h2>
        <app-virtual-list [label]="'usage.yourLines' | t">
          <app-connection-row *appRow="let line of lines()" [connection]="line" />
        </app-virtual-list>
      }
      @if (!store.figures()) {
        @let known = store.isUnmeasured();
        <app-resource [skeleton]="lines().length > 0 ? 'rows' : 'console'" [of]="store.reply" [empty]="true">
          <app-empty
            [icon]="known ? icons.gauge : icons.wifiOff"
            [heading]="(known ? 'usage.notMeasured' : 'usage.guidance') | t"
            [text]="known ? undefined : ('usage.vpn' | t)"
          >
            <ion-button
              fill="outline"
              [attr.aria-busy]="store.reply.state().loading"
              (click)="store.reply.refresh()"
            >
              {{ 'usage.checkAgain' | t }}
            </ion-button>
            @if (!signedIn() && !known) {
              <ion-button fill="clear" (click)="gate.pass()">{{ 'usage.signIn' | t }}</ion-button>
            }
          </app-empty>
        </app-resource>
      }
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class UsagePage {
  private readonly connections = inject(ServicesStore).connections;

  protected readonly store = inject(UsageStore);
  protected readonly gate = inject(SignInGate);
  protected readonly signedIn = inject(SessionStore).signedIn;
  protected readonly icons = { gauge, wifiOff };
  protected readonly sources = computed(() => [
    this.store.reply,
    ...(this.signedIn() ? [this.connections] : []),
  ]);
  protected readonly lines = computed(
    () => this.connections.value()?.filter(({ kind }) => kind === 'mobile') ?? [],
  );
}
