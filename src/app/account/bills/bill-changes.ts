import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { BillChange, BillDetail } from '../../../shared/contract/bills';
import { Translator } from '../../../shared/i18n/translator';
import { DayPipe, MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { sumAmounts, unsigned } from '../../../utils/amount-sums';
import { formatMoney } from '../../../utils/money';
import { ConnectionName } from './connection-name';

const MOST_SHOWN = 15;

/** The key of the sentence that explains a change. */
function sentenceOf({ cause, kind, before, after, amount }: BillChange): string {
  const direction = amount.startsWith('-') ? 'down' : 'up';
  if (kind === 'one-off') {
    const what = Number(before) < 0 || Number(after) < 0 ? 'credit' : 'one-off';
    return `bills.change.${cause === 'new-charge' ? 'new' : 'ended'}-${what}`;
  }
  if (cause === 'usage') {
    if (Number(after) === 0) return 'bills.change.ended-usage';
    return Number(before) === 0 ? 'bills.change.new-usage' : `bills.change.usage-${direction}`;
  }
  if (cause !== 'price-change') return `bills.change.${cause}`;
  return `bills.change.${kind === 'discount' ? 'discount' : 'price'}-${direction}`;
}

/** Why a bill is more or less than the one before, in sentences whose amounts add up to the difference. */
@Component({
  selector: 'app-bill-changes',
  imports: [ConnectionName, DayPipe, MoneyPipe, TextPipe],
  template: `
    @let it = bill();
    @if (it.previous; as previous) {
      <h2 class="section-label">{{ (it.changes.length > 0 ? 'bills.why' : 'bills.compared') | t }}</h2>
      <p class="summary">
        {{
          summary()
            | t
              : { amount: unsigned(difference()) | money: it.currency, month: previous.period | day: 'month' }
        }}
      </p>
      @if (it.changes.length > 0) {
        <ul class="rows">
          @for (row of rows(); track $index) {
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

  protected readonly unsigned = unsigned;
  protected readonly difference = computed(() => sumAmounts(this.bill().changes, this.bill().currency));
  protected readonly summary = computed(() => {
    const difference = Number(this.difference());
    return difference > 0 ? 'bills.more' : difference < 0 ? 'bills.less' : 'bills.same';
  });

  protected readonly rows = computed(() => {
    const { changes, currency } = this.bill();
    const money = (amount: string): string =>
      formatMoney(unsigned(amount), currency, this.translator.locale());
    const rows = changes.slice(0, MOST_SHOWN).map((change) => ({
      amount: change.amount,
      connection: change.connection,
      sentence: this.translator.t(sentenceOf(change), {
        name: change.description,
        before: money(change.before),
        after: money(change.after),
      }),
    }));
    const rest = changes.slice(MOST_SHOWN);
    if (rest.length > 0) {
      const sentence = this.translator.t('bills.change.rest', { count: rest.length });
      rows.push({ amount: sumAmounts(rest, currency), connection: undefined, sentence });
    }
    return rows.map((row) => {
      const saves = row.amount.startsWith('-');
      return { ...row, saves, amount: (saves ? '−' : '+') + money(row.amount) };
    });
  });
}
