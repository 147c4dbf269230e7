import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { BRAND } from '../../../shared/brand';
import { Clock } from '../../../shared/clock';
import { DayPipe, NumberPipe, TextPipe } from '../../../shared/ui/pipes';
import { Ring } from '../../../shared/ui/ring';
import { ServicesStore } from '../../../store/account/services.store';
import { dataFigure } from './data-figure';

const LINES_SHOWN = 2;

/** The overview's second answer: the data of the lines that have least left. */
@Component({
  selector: 'app-data-left',
  imports: [DayPipe, NumberPipe, Ring, RouterLink, TextPipe],
  template: `
    @if (lines().length > 0) {
      <h2 class="section-label">{{ 'services.data' | t }}</h2>
      <div class="rows">
        @for (line of lines(); track line.id) {
          <a class="row" [routerLink]="['/account/connections', line.id]">
            <app-ring
              aria-hidden="true"
              [label]="'services.data' | t"
              [tone]="line.tone"
              [value]="1 - (line.share ?? 0)"
            />
            <span class="row-main">
              <span class="row-title" [class.toned]="line.tone !== 'accent'" [attr.data-tone]="line.tone">{{
                line.text | t: { amount: line.megabytes | num }
              }}</span>
              <span class="row-sub"
                >{{ line.displayNumber }} ·
                {{ 'services.dataUntil' | t: { day: line.resetDate | day: 'short' } }}</span
              >
            </span>
          </a>
        }
      </div>
    }
  `,
  styles: 'app-ring { --size: 36px; --stroke: 9; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class DataLeft {
  private readonly connections = inject(ServicesStore).connections;
  private readonly now = inject(Clock).now;
  private readonly timeZone = inject(BRAND).timeZone;

  protected readonly lines = computed(() =>
    (this.connections.value() ?? [])
      .flatMap(({ id, displayNumber, usage }) => {
        const figure = dataFigure(usage, this.now(), this.timeZone);
        return usage && figure ? { ...figure, id, displayNumber, resetDate: usage.resetDate } : [];
      })
      .sort((one, other) => (other.share ?? -1) - (one.share ?? -1))
      .slice(0, LINES_SHOWN),
  );
}
