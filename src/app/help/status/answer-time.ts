import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Clock } from '../../../shared/clock';
import { InstantPipe, TextPipe } from '../../../shared/ui/pipes';

/** When an answer can be expected. It says nothing where the operator names no hours. */
@Component({
  selector: 'app-answer-time',
  imports: [InstantPipe, TextPipe],
  template: `
    @if (by(); as time) {
      {{ (isLate() ? 'status.answerLate' : 'status.answerBy') | t: { time: time | instant: 'weekdayTime' } }}
    }
  `,
  styles: ':host:empty { display: none; }',
  host: { class: 'quiet small' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class AnswerTime {
  readonly by = input.required<string | undefined>();

  private readonly now = inject(Clock).now;

  protected readonly isLate = computed(() => Date.parse(this.by() ?? '') < this.now());
}
