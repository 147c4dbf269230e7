import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Programme } from '../../shared/contract/tv';
import { Clock } from '../../shared/clock';
import { Row, VirtualList } from '../../shared/ui/virtual-list';
import { withDayHeadings } from '../../utils/tv-guide';
import { DayNamePipe } from './day-name';
import { ProgrammeRow } from './programme-row';

/** Programmes of any channels, in order and under their days. */
@Component({
  selector: 'app-programme-list',
  imports: [DayNamePipe, ProgrammeRow, Row, VirtualList],
  template: `
    <app-virtual-list [rowHeight]="96" [label]="label()">
      <div *appRow="let item of items()">
        @if (item.day) {
          <h2 class="section-label">{{ item.day | dayName }}</h2>
        }
        <app-programme-row [programme]="item.programme" [namesChannel]="true" />
      </div>
    </app-virtual-list>
  `,
  styles: `
    /* The first heading takes the place of the list's top rule. */
    :host {
      display: flow-root;
      overflow: clip;
    }
    app-virtual-list {
      margin-top: -9px;
    }
    .section-label {
      border-bottom: 1px solid var(--hairline);
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ProgrammeList {
  readonly programmes = input.required<readonly Programme[]>();
  readonly label = input.required<string>();

  private readonly clock = inject(Clock);

  protected readonly items = computed(() => withDayHeadings(this.programmes(), this.clock.now()));
}
