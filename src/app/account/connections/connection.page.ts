import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import chartColumn from 'lucide-static/icons/chart-no-axes-column.svg';
import fileText from 'lucide-static/icons/file-text.svg';
import stethoscope from 'lucide-static/icons/stethoscope.svg';
import unplug from 'lucide-static/icons/unplug.svg';
import wrench from 'lucide-static/icons/wrench.svg';
import { BRAND } from '../../../shared/brand';
import { EmptyState } from '../../../shared/ui/empty-state';
import { Icon } from '../../../shared/ui/icon';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { UsageGauge } from '../../../shared/ui/usage-gauge';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { ConnectionsStore } from '../../../store/account/connections.store';
import { SessionStore } from '../../../store/shell/session.store';
import { ServicesStore } from '../../../store/account/services.store';
import { MyOutages } from '../../help/status/my-outages';
import { ServiceRow } from '../services/service-row';
import { CostControls } from './cost-controls';
import { DataPacks } from './data-packs';
import { SimBlock } from './sim-block';
import { ContractLink } from '../move-or-cancel/contract-link';

@Component({
  selector: 'app-connection-page',
  imports: [
    ContractLink,
    CostControls,
    DataPacks,
    SimBlock,
    EmptyState,
    Icon,
    IonButton,
    IonRouterLink,
    MyOutages,
    Page,
    ResourceView,
    RouterLink,
    Row,
    ServiceRow,
    TextPipe,
    UsageGauge,
    VirtualList,
  ],
  template: `
    @let line = store.connection(id());
    <app-page
      back="/account"
      [heading]="line?.displayNumber ?? ('services.connection' | t)"
      [sources]="sources()"
    >
      <app-resource skeleton="console" [of]="detail().value() ? sources() : store.sources" [empty]="!line">
        <app-empty [icon]="icons.unplug" [heading]="'services.connectionGone' | t">
          <ion-button fill="outline" routerLink="/account">{{ 'services.toAccount' | t }}</ion-button>
        </app-empty>
        @if (line) {
          @let kind = 'services.kind.' + line.kind | t;
          @if (line.usage) {
            <app-usage-gauge [usage]="line.usage" [label]="kind + ' · ' + line.plan" />
          } @else {
            <section class="console">
              <p class="console-label">{{ kind }}</p>
              <h2 class="console-title">{{ line.plan }}</h2>
              @if (line.kind === 'mobile') {
                <p class="quiet">{{ 'usage.notMeasured' | t }}</p>
              }
            </section>
          }
          <app-my-outages [connectionId]="line.id" />
          @let isMobile = line.kind === 'mobile';
          <div class="rows links">
            @if (session.may('read-bills')) {
              <a class="row" routerLink="plan">
                <app-icon [svg]="icons.fileText" />
                <span class="row-main row-title">{{ 'connection.plan.title' | t }}</span>
              </a>
            }
            @if (features.usageHistory && line.usage) {
              <a class="row" routerLink="usage">
                <app-icon [svg]="icons.chartColumn" />
                <span class="row-main row-title">{{ 'connection.history.title' | t }}</span>
              </a>
            }
          </div>
          <app-contract-link [connection]="line.id" />
          @if (detail().value(); as detail) {
            <app-data-packs [detail]="detail" [number]="line.displayNumber" />
            @if (isMobile && features.simBlock) {
              <app-sim-block [detail]="detail" [number]="line.displayNumber" />
            }
            @if (isMobile && (features.spendingCap || features.roamingSwitch)) {
              <app-cost-controls [detail]="detail" />
            }
          }
          <h2 class="section-label">{{ 'services.title' | t }}</h2>
          <app-virtual-list [label]="'services.title' | t">
            <app-service-row *appRow="let service of services()" [service]="service" />
          </app-virtual-list>
          @if (services().length === 0) {
            <p class="footnote">{{ 'services.none' | t }}</p>
          }
          <h2 class="section-label">{{ 'shell.tabs.help' | t }}</h2>
          <div class="rows">
            @if (features.guidedCheck) {
              <a class="row" routerLink="fix"
                ><app-icon [svg]="icons.stethoscope" /><span class="row-main row-title">{{
                  'services.fix' | t
                }}</span></a
              >
            }
            <a class="row" routerLink="/help/status/report" [queryParams]="{ connection: line.id }">
              <app-icon [svg]="icons.wrench" />
              <span class="row-main row-title">{{ 'services.reportFault' | t }}</span>
            </a>
          </div>
        }
      </app-resource>
    </app-page>
  `,
  styles: '.links { margin-top: 12px; } .links:empty { display: none; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ConnectionPage {
  readonly id = input.required<string>();

  private readonly connections = inject(ConnectionsStore);

  protected readonly store = inject(ServicesStore);
  protected readonly icons = { chartColumn, fileText, stethoscope, unplug, wrench };
  protected readonly session = inject(SessionStore);
  protected readonly features = inject(BRAND).features;
  protected readonly detail = computed(() => this.connections.detail(this.id()));
  protected readonly sources = computed(() => [...this.store.sources, this.detail()]);
  protected readonly services = computed(() =>
    this.store.ranked().filter(({ connectionId }) => connectionId === this.id()),
  );
}
