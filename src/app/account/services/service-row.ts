import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Service } from '../../../shared/contract/services';
import { MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { ServiceLamp } from './service-lamp';

@Component({
  selector: 'app-service-row',
  imports: [MoneyPipe, RouterLink, ServiceLamp, TextPipe],
  template: `
    @let item = service();
    <a class="row" [routerLink]="['/account/services', item.id]">
      <span class="row-main">
        <span class="row-title">{{ item.name }}</span>
        @if (number()) {
          <span class="row-sub">{{ number() }}</span>
        }
      </span>
      <span class="row-end">
        <span>
          <span class="figure">{{ item.monthlyPrice | money: item.currency }}</span>
          <span class="row-sub">{{ 'services.perMonthShort' | t }}</span>
        </span>
        <app-service-lamp [class.sr-only]="item.state === 'available'" [state]="item.state" />
      </span>
    </a>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ServiceRow {
  readonly service = input.required<Service>();
  /** The connection's number, where the list mixes connections. */
  readonly number = input<string>();
}
