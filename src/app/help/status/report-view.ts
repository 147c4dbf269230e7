import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { ReportSubject } from '../../../shared/contract/reports';
import { DayPipe, InstantPipe, TextPipe } from '../../../shared/ui/pipes';
import { ReportTitle } from './report-title';
import { REPORT_TONES, type ShownState } from './report-tones';

/** A report, sent or not. Its content follows the customer's text. */
@Component({
  selector: 'app-report',
  imports: [DayPipe, InstantPipe, ReportTitle, RouterLink, TextPipe],
  template: `
    @let about = subject();
    <article class="row">
      <div class="row-main">
        <div class="cluster spread">
          <h3 class="row-title">
            @if (reference(); as id) {
              <a class="row-main" [routerLink]="['/help/status/reports', id]"
                ><app-report-title [subject]="about"
              /></a>
            } @else {
              <app-report-title [subject]="about" />
            }
          </h3>
          <span class="lamp" [attr.data-tone]="tones[state()]">{{ 'status.state.' + state() | t }}</span>
        </div>
        <p class="row-sub">
          @if (reference()) {
            {{ 'status.reports.reference' | t: { id: reference() } }} ·
          }
          {{ at() | instant: 'dayTime' }}
          @if (about.kind === 'bill') {
            · {{ 'status.billOf' | t: { month: about.period | day: 'month' } }}
          } @else if (about.kind === 'fault' && about.area) {
            · {{ about.area }}
          }
        </p>
        <p class="prose" [class.excerpt]="reference()" data-truncates>{{ description() }}</p>
        <ng-content />
      </div>
    </article>
  `,
  styles: `
    .row-main {
      gap: 6px;
      padding-block: 4px;
    }
    h3 {
      font-size: 1rem;
      font-weight: 600;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ReportView {
  readonly subject = input.required<ReportSubject>();
  readonly description = input.required<string>();
  readonly state = input.required<ShownState>();
  readonly at = input.required<string | number>();
  /** Its id once it is sent, which the customer can quote on the phone. */
  readonly reference = input<string>();

  protected readonly tones = REPORT_TONES;
}
