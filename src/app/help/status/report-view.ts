import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { ReportState, ReportSubject } from '../../../shared/contract/reports';
import { DayPipe, InstantPipe, MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import type { Tone } from '../../../shared/ui/tone';
import { LineNumberPipe } from '../../line-number.pipe';

type ShownState = ReportState | 'waiting' | 'sending' | 'refused';

const TONES: Record<ShownState, Tone> = {
  waiting: 'waiting',
  sending: 'waiting',
  refused: 'bad',
  received: 'accent',
  'in-progress': 'waiting',
  resolved: 'good',
  closed: 'neutral',
};

/** A report, sent or not. Its content follows the customer's text. */
@Component({
  selector: 'app-report',
  imports: [DayPipe, InstantPipe, LineNumberPipe, MoneyPipe, TextPipe],
  template: `
    @let about = subject();
    <article class="row">
      <div class="row-main">
        <div class="cluster spread">
          <h3 class="row-title">
            @if (about.kind === 'fault') {
              {{ 'services.kind.' + about.connectionKind | t }} · {{ about.number | lineNumber }}
            } @else if (about.kind === 'bill') {
              {{ about.description }} · {{ about.amount | money: about.currency }}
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
        <p class="prose">{{ description() }}</p>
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
  /** What the customer can quote on the phone. */
  readonly reference = input<string>();

  protected readonly tones = TONES;
}
