import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import searchX from 'lucide-static/icons/search-x.svg';
import { EmptyState } from '../../../shared/ui/empty-state';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { SearchField } from '../../../shared/ui/search-field';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { ServicesStore } from '../../../store/account/services.store';
import { matchesLine } from '../../../utils/line-search';
import { ConnectionRow } from './connection-row';

@Component({
  selector: 'app-connections-page',
  imports: [ConnectionRow, EmptyState, Page, ResourceView, Row, SearchField, TextPipe, VirtualList],
  template: `
    <app-page back="/account" [heading]="'services.connections' | t" [sources]="[connections]">
      <app-search pageToolbar [label]="'services.searchConnections' | t" [(value)]="query" />
      <app-resource [of]="connections" [empty]="shown().length === 0">
        <app-empty
          [icon]="icons.searchX"
          [heading]="(query() ? 'services.noMatch' : 'services.noConnections') | t"
        />
        <app-virtual-list [label]="'services.connections' | t">
          <app-connection-row *appRow="let line of shown()" [connection]="line" />
        </app-virtual-list>
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ConnectionsPage {
  protected readonly connections = inject(ServicesStore).connections;
  protected readonly icons = { searchX };
  protected readonly query = signal('');
  protected readonly shown = computed(() => {
    const matches = matchesLine(this.query());
    return this.connections.value()?.filter(({ number, plan }) => matches(number, plan)) ?? [];
  });
}
