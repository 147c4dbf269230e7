import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { action } from '../../../shared/action';
import type { ConnectionDetail } from '../../../shared/contract/connections';
import { Dialog } from '../../../shared/ui/dialog';
import { OrderSheet } from '../../../shared/ui/order-sheet';
import { OrderStatus } from '../../../shared/ui/order-status';
import { MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { ConnectionsStore } from '../../../store/account/connections.store';
import { SessionStore } from '../../../store/shell/session.store';
import { AskOwner } from '../ask-owner';

@Component({
  selector: 'app-data-packs',
  imports: [AskOwner, Dialog, MoneyPipe, OrderSheet, OrderStatus, TextPipe],
  template: `
    @let it = detail();
    @if (it.packs.length > 0) {
      <h2 class="section-label">{{ 'connection.packs.title' | t }}</h2>
      <app-order-status [order]="it.orders.pack" />
      <div class="rows">
        @for (pack of it.packs; track pack.code) {
          <button
            type="button"
            class="row"
            [disabled]="it.orders.pack?.state === 'pending'"
            (click)="code.set(pack.code); tried.set(false)"
          >
            <span class="row-main">
              <span class="row-title">{{ pack.name }}</span>
              <span class="row-sub">{{ pack.description }}</span>
            </span>
            <span class="row-end figure toned" data-tone="accent">{{ pack.price | money: it.currency }}</span>
          </button>
        }
      </div>
    }
    @if (chosen(); as pack) {
      @if (session.may('order')) {
        <app-order-sheet
          [heading]="'connection.packs.question' | t: { name: pack.name }"
          [charges]="[
            {
              label: 'connection.packs.once',
              note: ('connection.packs.onNextBill' | t),
              amount: (pack.price | money: it.currency),
            },
          ]"
          [busy]="buy.busy()"
          [failure]="tried() ? buy.failure() : undefined"
          (confirmed)="buy.run(pack)"
          (cancelled)="code.set(undefined)"
        >
          <p class="quiet">{{ 'services.confirm.line' | t: { number: number() } }}</p>
        </app-order-sheet>
      } @else {
        <app-dialog [heading]="pack.name" (dismissed)="code.set(undefined)"
          ><app-ask-owner [serviceId]="pack.serviceId"
        /></app-dialog>
      }
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class DataPacks {
  readonly detail = input.required<ConnectionDetail>();
  readonly number = input.required<string>();

  private readonly store = inject(ConnectionsStore);

  protected readonly session = inject(SessionStore);
  protected readonly code = signal<string | undefined>(undefined);
  /** Keeps the failure of an earlier sheet out of a new one. */
  protected readonly tried = signal(false);
  protected readonly chosen = computed(() => this.detail().packs.find(({ code }) => code === this.code()));
  protected readonly buy = action(async ({ code, price }: ConnectionDetail['packs'][number]) => {
    this.tried.set(true);
    await this.store.order(this.detail().id, { action: 'buy-pack', code, price });
    this.code.set(undefined);
  });
}
