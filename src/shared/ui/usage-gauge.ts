import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { summariseUsage, usageTone } from '../../utils/data-usage';
import { BRAND } from '../brand';
import type { DataUsage } from '../contract/usage';
import { Clock } from '../clock';
import { DayPipe, InstantPipe, NumberPipe, TextPipe } from './pipes';
import { Ring } from './ring';

/** A line's data usage: the console with its bar, and the dates under it. It needs the `usage` texts. */
@Component({
  selector: 'app-usage-gauge',
  imports: [DayPipe, InstantPipe, NumberPipe, Ring, TextPipe],
  templateUrl: './usage-gauge.html',
  styles: `
    .top {
      margin-bottom: 8px;
    }
    .console-figure {
      font-size: min(2.5rem, 12cqi);
    }
    .console-figure small {
      font-size: 0.45em;
      word-spacing: 0;
    }
    app-ring {
      font-size: 0.75rem;
      line-height: 1.15;
      --size: 4.5rem;
    }
    app-ring .figure {
      font-size: 1.25rem;
    }
    .progress {
      height: 6px;
      border-radius: 3px;
    }
    .rows {
      margin-top: 16px;
    }
    @container page (max-width: 16rem) {
      app-ring {
        display: none;
      }
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class UsageGauge {
  readonly usage = input.required<DataUsage>();
  readonly label = input.required<string>();

  private readonly clock = inject(Clock);
  private readonly timeZone = inject(BRAND).timeZone;

  protected readonly summary = computed(() => summariseUsage(this.usage(), this.clock.now(), this.timeZone));
  protected readonly percent = computed(() => Math.floor((this.summary().share ?? 0) * 100));
  protected readonly tone = computed(() => usageTone(this.summary()));
}
