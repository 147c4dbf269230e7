import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import phone from 'lucide-static/icons/phone.svg';
import router from 'lucide-static/icons/router.svg';
import smartphone from 'lucide-static/icons/smartphone.svg';
import tv from 'lucide-static/icons/tv.svg';
import type { Connection } from '../../../shared/contract/services';
import { Icon } from '../../../shared/ui/icon';
import { NumberPipe, TextPipe } from '../../../shared/ui/pipes';
import { BRAND } from '../../../shared/brand';
import { Clock } from '../../../shared/clock';
import { dataFigure } from './data-figure';

@Component({
  selector: 'app-connection-row',
  imports: [Icon, NumberPipe, RouterLink, TextPipe],
  template: `
    @let line = connection();
    <a class="row" [routerLink]="['/account/connections', line.id]">
      <app-icon [svg]="icons[line.kind]" />
      <span class="row-main">
        <span class="figure">{{ line.displayNumber }}</span>
        <span class="row-sub">{{ 'services.kind.' + line.kind | t }} · {{ line.plan }}</span>
        @if (data(); as data) {
          <span class="data row-sub">
            @if (data.share !== undefined) {
              <span class="progress" [attr.data-tone]="data.tone" [style.--value]="data.share"></span>
            }
            {{ data.text | t: { amount: data.megabytes | num } }}
          </span>
        }
      </span>
    </a>
  `,
  styles: `
    .figure {
      white-space: normal;
    }
    .data {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 4px 12px;
      color: var(--text);
    }
    .progress {
      flex: 1 1 4rem;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ConnectionRow {
  readonly connection = input.required<Connection>();

  private readonly clock = inject(Clock);
  private readonly timeZone = inject(BRAND).timeZone;

  protected readonly icons = { mobile: smartphone, fixed: phone, internet: router, tv };
  protected readonly data = computed(() =>
    dataFigure(this.connection().usage, this.clock.now(), this.timeZone),
  );
}
