import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { BillDetail } from '../../../src/shared/contract/bills';
import { explainChanges } from '../../../src/utils/bill-explanation';
import { language, locale } from '../../shared/language';
import { LEDGER } from '../../shared/texts/ledger.texts';
import { MoneyPipe, WhenPipe } from '../../shared/ui/pipes';

@Component({
  selector: 'staff-bill-view',
  imports: [MoneyPipe, WhenPipe],
  template: `
    @let it = bill();
    <div>
      <div class="cluster">
        <h3>{{ it.period | when: 'month' }}</h3>
        <a class="end" target="_blank" rel="noopener" [href]="it.pdfUrl">{{ t.pdf }}</a>
      </div>
      <p class="quiet small">
        <span class="figure">{{ it.number }}</span> · {{ t.dueOn(it.dueDate | when) }}
      </p>
    </div>
    <section class="why" [attr.aria-label]="t.explanation">
      <p class="label">{{ t.explanation }}</p>
      @if (explanation(); as explanation) {
        <p>
          <strong>{{ explanation.summary }}</strong>
        </p>
        @for (row of explanation.rows; track $index) {
          <p class="charge">
            <span
              >{{ row.sentence }} <span class="figure quiet small">{{ row.connection }}</span></span
            >
            <span class="figure toned" [attr.data-tone]="row.saves ? 'good' : 'waiting'">{{
              row.amount
            }}</span>
          </p>
        }
      } @else {
        <p>{{ t.firstBill }}</p>
      }
    </section>
    <details [open]="it.lines.length <= shownAtOnce">
      <summary class="label">{{ t.charges }} ({{ it.lines.length }})</summary>
      @for (line of it.lines; track $index) {
        <p class="charge">
          <span
            >{{ line.description }} <span class="figure quiet small">{{ line.connection }}</span></span
          >
          <span class="figure">{{ line.amount | money: it.currency }}</span>
        </p>
      }
    </details>
    <div class="sums">
      <p class="charge">
        {{ t.total }} <span class="figure">{{ it.amount | money: it.currency }}</span>
      </p>
      <p class="charge">
        <strong>{{ t.owed }}</strong> <span class="figure">{{ it.owed | money: it.currency }}</span>
      </p>
    </div>
  `,
  styles: `
    h3 {
      font-size: 1rem;
    }
    summary {
      padding-block: 4px;
      cursor: pointer;
    }
    .why {
      display: grid;
      gap: 4px;
      padding: 10px 12px;
      border-radius: 8px;
      background: var(--ground);
    }
    .charge {
      display: flex;
      justify-content: space-between;
      gap: 12px;
      padding-block: 1px;
    }
    .sums {
      padding-top: 8px;
      border-top: 1px solid var(--hairline);
    }
  `,
  host: { class: 'stack pad' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class BillView {
  readonly bill = input.required<BillDetail>();

  protected readonly t = LEDGER;
  protected readonly shownAtOnce = 8;
  protected readonly explanation = computed(() => explainChanges(this.bill(), language(), locale()));
}
