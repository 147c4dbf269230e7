import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { BillDetail } from '../../../shared/contract/bills';
import { Translator } from '../../../shared/i18n/translator';
import { TextPipe } from '../../../shared/ui/pipes';
import { explainChanges } from '../../../utils/bill-explanation';
import { ConnectionName } from './connection-name';

/** Why a bill is more or less than the one before, in sentences whose amounts add up to the difference. */
@Component({
  selector: 'app-bill-changes',
  imports: [ConnectionName, TextPipe],
  template: `
    @if (explanation(); as explanation) {
      <h2 class="section-label">{{ (explanation.rows.length > 0 ? 'bills.why' : 'bills.compared') | t }}</h2>
      <p class="summary">{{ explanation.summary }}</p>
      @if (explanation.rows.length > 0) {
        <ul class="rows">
          @for (row of explanation.rows; track $index) {
            <li class="row">
              <span class="row-main">
                <span>{{ row.sentence }}</span>
                @if (row.connection) {
                  <app-connection-name class="row-sub" [number]="row.connection" />
                }
              </span>
              <span class="row-end figure toned" [attr.data-tone]="row.saves ? 'good' : 'waiting'">{{
                row.amount
              }}</span>
            </li>
          }
        </ul>
      }
    }
  `,
  styles: `
    .summary {
      padding: 0 var(--margin) 12px;
      font-size: 1.125rem;
      font-weight: 600;
    }
    .row-end {
      flex: none;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class BillChanges {
  readonly bill = input.required<BillDetail>();

  private readonly translator = inject(Translator);

  protected readonly explanation = computed(() =>
    explainChanges(this.bill(), this.translator.language(), this.translator.locale()),
  );
}
