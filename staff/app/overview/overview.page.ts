import { ChangeDetectionStrategy, Component, computed, effect, inject, input } from '@angular/core';
import { Router } from '@angular/router';
import { formatDay } from '../../../src/utils/dates';
import { count } from '../../shared/figures';
import { locale } from '../../shared/language';
import { OVERVIEW, SEARCH_AREAS } from '../../shared/texts/overview.texts';
import { Chart } from '../../shared/ui/chart';
import { Loaded } from '../../shared/ui/loaded';
import { Screen } from '../../shared/ui/screen';
import { Column, Table } from '../../shared/ui/table';
import { Tabs } from '../../shared/ui/tabs';
import { OverviewStore } from '../../store/overview.store';
import { measuresOf } from './measures';

const PERIODS = ['7', '30', '90'];

@Component({
  selector: 'staff-overview',
  imports: [Chart, Column, Loaded, Screen, Table, Tabs],
  providers: [OverviewStore],
  templateUrl: './overview.page.html',
  styles: `
    .console {
      --column: 13rem;
    }
    .console dd {
      overflow-wrap: anywhere;
    }
    staff-loaded {
      --gap: 16px;
    }
    .charts {
      --column: 28rem;
      --chart-height: 9.5rem;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class OverviewPage {
  readonly days = input<string>();

  protected readonly router = inject(Router);
  protected readonly store = inject(OverviewStore);
  protected readonly t = OVERVIEW;
  protected readonly areas = SEARCH_AREAS;
  protected readonly count = count;
  protected readonly period = computed(() => PERIODS.find((days) => days === this.days()) ?? '30');
  protected readonly periods = computed(() =>
    PERIODS.map((value) => ({ value, label: OVERVIEW.lastDays(value) })),
  );
  protected readonly labels = computed(
    () => this.store.overview.value()?.days.map((day) => formatDay(day, locale(), 'short')) ?? [],
  );
  protected readonly measures = computed(() => {
    const overview = this.store.overview.value();
    return overview ? measuresOf(overview) : [];
  });

  constructor() {
    effect(() => this.store.days.set(Number(this.period())));
  }
}
