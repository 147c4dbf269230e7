import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { DayPipe, TextPipe } from '../../shared/ui/pipes';
import type { DayHours } from '../../utils/opening-hours';

const WEEK = 7;

@Component({
  selector: 'app-hours-table',
  imports: [DayPipe, TextPipe],
  template: `
    <table class="rows" [attr.aria-label]="'find.hours' | t">
      <tbody>
        @for (day of days(); track day.date) {
          <tr class="row" [attr.aria-current]="$first ? 'date' : null">
            <th scope="row" class="row-main">
              {{ day.date | day: ($index < week ? 'weekday' : 'weekdayDay') }}
              @if (day.until) {
                – {{ day.until | day: 'weekdayDay' }}
              }
              @if ($first) {
                <span class="lamp" data-tone="accent">{{ 'find.today' | t }}</span>
              }
              @if (day.special) {
                <span class="lamp" data-tone="waiting">{{ 'find.special' | t }}</span>
              }
            </th>
            <td class="row-end">
              @for (span of day.spans; track $index) {
                <span class="figure">{{ span.open }}–{{ span.close }}</span>
              } @empty {
                <span class="quiet">{{ 'find.closed' | t }}</span>
              }
            </td>
          </tr>
        }
      </tbody>
    </table>
  `,
  styles: `
    tbody {
      display: block;
    }
    .row {
      min-height: 44px;
    }
    th {
      flex-flow: row wrap;
      align-items: center;
      gap: 2px 8px;
      font-weight: 400;
      text-align: start;
    }
    [aria-current] th {
      font-weight: 600;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class HoursTable {
  readonly days = input.required<readonly DayHours[]>();

  protected readonly week = WEEK;
}
