import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { isOrderLate } from '../../utils/orders';
import { Clock } from '../clock';
import type { ChangeOrder } from '../contract/connections';
import { Banner } from './banner';
import { InstantPipe, TextPipe } from './pipes';

const TONES = { pending: 'waiting', done: 'good', failed: 'bad' } as const;

/** How an order is going: pending, late, done or failed. It needs the texts `connection`. */
@Component({
  selector: 'app-order-status',
  imports: [Banner, InstantPipe, TextPipe],
  template: `
    @if (order(); as order) {
      <app-banner [tone]="tones[order.state]">
        <strong>{{ 'connection.order.' + order.action | t: { name: order.name } }}</strong>
        <div>
          @if (isLate()) {
            {{ 'connection.state.late' | t: { day: order.placedAt | instant: 'dayTime' } }}
          } @else {
            {{ 'connection.state.' + order.state | t }} {{ order.reason }}
          }
        </div>
      </app-banner>
    }
  `,
  styles: 'app-banner { margin: 8px var(--margin); }',
  host: { 'aria-live': 'polite' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class OrderStatus {
  readonly order = input.required<ChangeOrder | undefined>();

  private readonly now = inject(Clock).now;
  protected readonly tones = TONES;
  protected readonly isLate = computed(() => {
    const order = this.order();
    return order?.state === 'pending' && isOrderLate(order.placedAt, this.now());
  });
}
