import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { ServicesStore } from '../../../store/account/services.store';
import { ConnectionRow } from '../connections/connection-row';
import { LostPhone } from '../connections/lost-phone';
import { ServiceRow } from './service-row';
import { ContractLink } from '../move-or-cancel/contract-link';

const CONNECTIONS_SHOWN = 6;
const SERVICES_SHOWN = 6;

/** The overview's connections and services. Longer lists have screens of their own. */
@Component({
  selector: 'app-account-services',
  imports: [ConnectionRow, ContractLink, LostPhone, ResourceView, RouterLink, ServiceRow, TextPipe],
  template: `
    @let lines = store.connections.value();
    <h2 class="section-label">{{ 'services.connections' | t }}</h2>
    @if (!lines || !store.services.value()) {
      <app-resource [of]="store.sources" />
    } @else if (lines.length === 0) {
      <p class="footnote">{{ 'services.noConnections' | t }}</p>
    } @else {
      <div class="rows">
        @for (line of connections(); track line.id) {
          <app-connection-row [connection]="line" />
        }
        @if (lines.length > connections().length) {
          <a class="row" routerLink="/account/connections">
            <span class="row-main row-title">{{
              'services.allConnections' | t: { count: lines.length }
            }}</span>
          </a>
        }
      </div>
      <app-lost-phone />
      <h2 class="section-label">{{ 'services.title' | t }}</h2>
      @if (services().length === 0) {
        <p class="footnote">{{ 'services.none' | t }}</p>
      } @else {
        <div class="rows">
          @for (service of services(); track service.id) {
            <app-service-row
              [service]="service"
              [number]="store.connection(service.connectionId)?.displayNumber"
            />
          }
          @if (store.ranked().length > services().length) {
            <a class="row" routerLink="/account/services">
              <span class="row-main row-title">{{
                'services.all' | t: { count: store.ranked().length }
              }}</span>
            </a>
          }
        </div>
      }
    }
    <app-contract-link />
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class AccountServices {
  protected readonly store = inject(ServicesStore);
  protected readonly connections = computed(
    () => this.store.connections.value()?.slice(0, CONNECTIONS_SHOWN) ?? [],
  );
  protected readonly services = computed(() => this.store.ranked().slice(0, SERVICES_SHOWN));
}
