import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import type { FormControl } from '@angular/forms';
import { Page } from '../../../shared/ui/page';
import type { KeptFile } from '../../../store/help/report-attachments';
import { ReportsStore } from '../../../store/help/reports.store';
import { AnswerTime } from './answer-time';
import { FilePicker } from './file-picker';

/** The end that all three forms for a new report share. Their button is its content. */
@Component({
  selector: 'app-report-end',
  imports: [AnswerTime, FilePicker],
  template: `
    <app-file-picker [control]="files()" />
    <ng-content />
    <app-answer-time [by]="times.value()?.answerExpectedBy" />
  `,
  host: { class: 'stack' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ReportEnd {
  readonly files = input.required<FormControl<KeptFile[]>>();

  protected readonly times = inject(ReportsStore).supportTimes;

  constructor() {
    inject(Page).alsoLoad(this.times);
  }
}
