import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import type { DataUsage } from '../../../src/shared/contract/usage';
import { summariseUsage, usageTone } from '../../../src/utils/data-usage';
import { BRAND } from '../../shared/brand';
import { locale } from '../../shared/language';
import { CUSTOMER, LINE_KINDS } from '../../shared/texts/customer.texts';
import { Loaded } from '../../shared/ui/loaded';
import { MoneyPipe, WhenPipe } from '../../shared/ui/pipes';
import { CustomerStore } from '../../store/customer.store';

function gaugeOf(usage: DataUsage): { text: string; share: number | undefined; tone: string } {
  const summary = summariseUsage(usage, Date.now(), BRAND.timeZone);
  const mb = (amount: number): string => `${Math.round(amount).toLocaleString(locale())} MB`;
  const { usedMb, allowanceMb } = summary;
  const text =
    allowanceMb === undefined
      ? CUSTOMER.usedUnlimited(mb(usedMb))
      : CUSTOMER.usedOf(mb(usedMb), mb(allowanceMb));
  return { text, share: summary.share, tone: usageTone(summary) };
}

@Component({
  selector: 'staff-lines-panel',
  imports: [Loaded, MoneyPipe, WhenPipe],
  template: `
    <h2>{{ t.lines }}</h2>
    <staff-loaded [query]="store.lines">
      <ul class="rows">
        @for (line of lines(); track line.id) {
          <li class="line">
            <div>
              <strong class="figure">{{ line.displayNumber }}</strong>
              <div class="quiet small">{{ kinds[line.kind] }} · {{ line.plan }}</div>
            </div>
            <div>
              @if (line.gauge; as gauge) {
                <span class="figure">{{ gauge.text }}</span>
                @if (gauge.share !== undefined) {
                  <span class="progress" [attr.data-tone]="gauge.tone" [style.--share]="gauge.share"></span>
                }
                <div class="quiet small">{{ t.resets(line.usage!.resetDate | when: 'short') }}</div>
              }
            </div>
            <div>
              @for (service of line.services; track service.id) {
                <div class="cluster">
                  {{ service.name }}
                  @if (service.state === 'pending') {
                    <span class="lamp" data-tone="waiting">{{ t.pending }}</span>
                  } @else if (service.state === 'failed') {
                    <span class="lamp" data-tone="bad">{{ t.failed }}</span>
                  }
                  <span class="end figure quiet">{{ service.monthlyPrice | money: service.currency }}</span>
                </div>
              }
            </div>
          </li>
        } @empty {
          <li class="quiet">{{ t.noLines }}</li>
        }
      </ul>
    </staff-loaded>
  `,
  styles: `
    .line {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(min(100%, 12rem), 1fr));
      gap: 4px 24px;
    }
    .progress {
      display: block;
      height: 3px;
      margin: 2px 0;
      background: linear-gradient(90deg, var(--tone) calc(var(--share) * 100%), var(--hairline) 0);
    }
  `,
  host: { class: 'panel' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class LinesPanel {
  protected readonly store = inject(CustomerStore);
  protected readonly t = CUSTOMER;
  protected readonly kinds = LINE_KINDS;
  protected readonly lines = computed(() =>
    this.store.lines.items().map((line) => ({ ...line, gauge: line.usage && gaugeOf(line.usage) })),
  );
}
