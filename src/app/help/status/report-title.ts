import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { ReportSubject } from '../../../shared/contract/reports';
import { MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { LineNumberPipe } from '../../line-number.pipe';

/** What a report is about, in a line. */
@Component({
  selector: 'app-report-title',
  imports: [LineNumberPipe, MoneyPipe, TextPipe],
  template: `
    @let about = subject();
    @switch (about.kind) {
      @case ('fault') {
        {{ 'services.kind.' + about.connectionKind | t }} · {{ about.number | lineNumber }}
      }
      @case ('bill') {
        {{ about.description }} · {{ about.amount | money: about.currency }}
      }
      @case ('other') {
        {{ about.topic }}
      }
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ReportTitle {
  readonly subject = input.required<ReportSubject>();
}
