import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { formatMoney } from '../../utils/money';
import { Translator } from '../i18n/translator';

/** A console's large amount. It shrinks to fit, and never breaks. */
@Component({
  selector: 'app-console-amount',
  template: '{{ text() }}',
  host: { class: 'console-figure', role: 'paragraph', '[style.--length]': 'text().length' },
  // A monospaced character is 0.6 em wide.
  styles:
    ':host { display: block; font-size: min(2.5rem, 15cqi, 166cqi / var(--length)); white-space: nowrap; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ConsoleAmount {
  readonly amount = input.required<string>();
  readonly currency = input.required<string>();

  private readonly locale = inject(Translator).locale;
  protected readonly text = computed(() => formatMoney(this.amount(), this.currency(), this.locale()));
}
