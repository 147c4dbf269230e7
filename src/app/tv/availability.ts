import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { DayPipe, TextPipe } from '../../shared/ui/pipes';
import { GuideStore } from '../../store/tv/guide.store';
import { daysBetween } from '../../utils/dates';

/** Within half a year, a date is clear without its year. */
const NEAR_DAYS = 180;

@Component({
  selector: 'app-availability',
  imports: [DayPipe, TextPipe],
  template: `
    @let isOut = from() <= today();
    <span class="lamp" [attr.data-tone]="isOut ? 'good' : 'waiting'">
      {{ (isOut ? 'tv.movies.since' : 'tv.movies.from') | t: { day: from() | day: style() } }}
    </span>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Availability {
  readonly from = input.required<string>();

  protected readonly today = inject(GuideStore).today;
  protected readonly style = computed(() =>
    Math.abs(daysBetween(this.today(), this.from())) < NEAR_DAYS ? 'short' : 'medium',
  );
}
