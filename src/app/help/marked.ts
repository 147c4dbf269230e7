import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { highlight, type WordTest } from '../../utils/highlight';

/** Text with the words that a search found marked. */
@Component({
  selector: 'app-marked',
  template: `
    @for (span of spans(); track $index) {
      @if (span.marked) {
        <mark [textContent]="span.text"></mark>
      } @else {
        <span [textContent]="span.text"></span>
      }
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Marked {
  readonly text = input.required<string>();
  readonly found = input<WordTest>();

  protected readonly spans = computed(() => {
    const found = this.found();
    return found ? highlight(this.text(), found) : [{ text: this.text(), marked: false }];
  });
}
