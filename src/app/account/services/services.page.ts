import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import searchX from 'lucide-static/icons/search-x.svg';
import type { Service } from '../../../shared/contract/services';
import { EmptyState } from '../../../shared/ui/empty-state';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { SearchField } from '../../../shared/ui/search-field';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { ServicesStore } from '../../../store/account/services.store';
import { matchesLine } from '../../../utils/line-search';
import { ServiceRow } from './service-row';

@Component({
  selector: 'app-services-page',
  imports: [EmptyState, Page, ResourceView, Row, SearchField, ServiceRow, TextPipe, VirtualList],
  template: `
    <app-page back="/account" [heading]="'services.title' | t" [sources]="store.sources">
      <app-search pageToolbar [label]="'services.search' | t" [(value)]="query" />
      <app-resource [of]="store.sources" [empty]="shown().length === 0">
        <app-empty [icon]="icons.searchX" [heading]="(query() ? 'services.noMatch' : 'services.none') | t" />
        <app-virtual-list [label]="'services.title' | t">
          <app-service-row
            *appRow="let service of shown()"
            [service]="service"
            [number]="store.connection(service.connectionId)?.displayNumber"
          />
        </app-virtual-list>
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ServicesPage {
  protected readonly store = inject(ServicesStore);
  protected readonly icons = { searchX };
  protected readonly query = signal('');
  protected readonly shown = computed(() => {
    const matches = matchesLine(this.query());
    return this.store.ranked().filter((service) => matches(this.numberOf(service), service.name));
  });

  private numberOf(service: Service): string {
    return this.store.connection(service.connectionId)?.number ?? '';
  }
}
