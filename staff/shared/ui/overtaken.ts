import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { EDITING } from '../texts/editing.texts';
import { Notice } from './notice';

/** Shows what a colleague saved while this form was open, from `Editing.clashes`. */
@Component({
  selector: 'staff-overtaken',
  imports: [Notice],
  template: `
    <staff-notice tone="waiting">
      <div class="stack">
        <p>{{ t.merged }} {{ rows().length > 0 ? t.wouldReplace : t.saveAgain }}</p>
        @if (rows().length > 0) {
          <dl class="facts">
            @for (row of rows(); track $index) {
              <dt>{{ row.label }}</dt>
              <dd class="prose">{{ row.value || t.nothing }}</dd>
            }
          </dl>
        }
      </div>
    </staff-notice>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Overtaken {
  readonly clashes = input.required<object>();
  readonly labels = input.required<Readonly<Record<string, string>>>();

  protected readonly t = EDITING;
  protected readonly rows = computed(() =>
    Object.entries(this.clashes()).map(([name, value]) => ({
      label: this.labels()[name],
      value: String(value),
    })),
  );
}
