import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Programme } from '../../shared/contract/tv';
import { Clock } from '../../shared/clock';
import { InstantPipe, TextPipe } from '../../shared/ui/pipes';
import { MINUTE_MS } from '../../utils/dates';
import { progressOf } from '../../utils/tv-guide';

/** A programme's times, and either its length or, while it is on, how far it has run. */
@Component({
  selector: 'app-airing',
  imports: [InstantPipe, TextPipe],
  template: `
    @let shown = airing();
    <p class="cluster spread">
      <span>
        <span class="figure">{{ programme().start | instant: 'time' }}</span> –
        <span class="figure">{{ programme().end | instant: 'time' }}</span>
      </span>
      <span class="quiet small">
        {{ (shown.progress === undefined ? 'tv.minutes' : 'tv.minutesLeft') | t: { count: shown.minutes } }}
      </span>
    </p>
    @if (shown.progress !== undefined) {
      <span class="progress" data-tone="accent" [style.--value]="shown.progress"></span>
    }
  `,
  styles: ':host { display: grid; gap: 8px; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Airing {
  readonly programme = input.required<Programme>();

  private readonly clock = inject(Clock);

  protected readonly airing = computed(() => {
    const { start, end } = this.programme();
    const progress = progressOf(this.programme(), this.clock.now());
    const from = progress === undefined ? Date.parse(start) : this.clock.now();
    return { progress, minutes: Math.ceil((Date.parse(end) - from) / MINUTE_MS) };
  });
}
