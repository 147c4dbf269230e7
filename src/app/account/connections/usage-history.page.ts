import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import chartColumn from 'lucide-static/icons/chart-no-axes-column.svg';
import { Translator } from '../../../shared/i18n/translator';
import { BarChart, type Bar } from '../../../shared/ui/bar-chart';
import { EmptyState } from '../../../shared/ui/empty-state';
import { Page } from '../../../shared/ui/page';
import { ResourceView } from '../../../shared/ui/resource-view';
import { DayPipe, NumberPipe, TextPipe } from '../../../shared/ui/pipes';
import { ConnectionsStore } from '../../../store/account/connections.store';
import { formatDay } from '../../../utils/dates';

@Component({
  selector: 'app-usage-history-page',
  imports: [BarChart, DayPipe, EmptyState, NumberPipe, Page, ResourceView, TextPipe],
  template: `
    <app-page
      [back]="'/account/connections/' + id()"
      [heading]="'connection.history.title' | t"
      [sources]="[source()]"
    >
      <app-resource skeleton="console" [of]="source()" [empty]="periods().length === 0">
        <app-empty [icon]="icons.chartColumn" [heading]="'usage.notMeasured' | t" />
        @if (days().length > 0) {
          <section class="console">
            <h2 class="console-label">{{ 'connection.history.byDay' | t }}</h2>
            <app-bar-chart
              tabindex="0"
              role="group"
              [attr.aria-label]="'connection.history.byDay' | t"
              [bars]="days()"
              [label]="'connection.history.byDay' | t"
            />
            <p class="quiet small">{{ 'connection.history.gaps' | t }}</p>
          </section>
        }
        <h2 class="section-label">{{ 'connection.history.periods' | t }}</h2>
        <ul class="rows">
          @for (period of periods(); track period.resetDate) {
            <li class="row">
              <span class="row-main">{{
                'connection.history.until' | t: { day: period.resetDate | day: 'dayMonth' }
              }}</span>
              <span class="row-end figure">{{ period.usedMb | num }} MB</span>
            </li>
          }
        </ul>
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class UsageHistoryPage {
  readonly id = input.required<string>();

  private readonly store = inject(ConnectionsStore);
  private readonly locale = inject(Translator).locale;

  protected readonly icons = { chartColumn };
  protected readonly source = computed(() => this.store.detail(this.id()));
  protected readonly periods = computed(() => [...(this.source().value()?.periods ?? [])].reverse());
  protected readonly days = computed((): Bar[] =>
    (this.source().value()?.days ?? []).map(({ day, usedMb }) => {
      const figure = Math.round(usedMb).toLocaleString(this.locale());
      return {
        value: usedMb,
        figure,
        tick: formatDay(day, this.locale(), 'short'),
        text: `${formatDay(day, this.locale())}: ${figure} MB`,
      };
    }),
  );
}
