import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { FormControl } from '@angular/forms';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import parcel from 'lucide-static/icons/package-check.svg';
import type { Order } from '../../../src/shared/contract/orders';
import { confirmationOf } from '../../../src/utils/orders';
import { duration } from '../../shared/figures';
import { COMMON } from '../../shared/texts/common.texts';
import { MONEY, orderLabel } from '../../shared/texts/money.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Empty } from '../../shared/ui/empty';
import { Field } from '../../shared/ui/field';
import { Loaded } from '../../shared/ui/loaded';
import { WhenPipe } from '../../shared/ui/pipes';
import { Column, Table } from '../../shared/ui/table';
import { MoneyStore } from '../../store/money.store';
import { ConfirmDayDialog } from './confirm-day-dialog';
import { FailOrderDialog } from './fail-order-dialog';

const WAITS_IN_MINUTES = [0, 15, 120, 24 * 60];

@Component({
  selector: 'staff-stuck-orders',
  imports: [Column, Empty, Field, IonButton, Loaded, RouterLink, Table, WhenPipe],
  template: `
    <div class="filters">
      <staff-field [control]="wait" [label]="t.waitingFor" [choices]="waits()" />
    </div>
    <staff-loaded [query]="store.orders">
      @let orders = store.orders.items();
      <staff-table [label]="t.orders" [rows]="orders">
        <span *column="t.placed of orders; let order" class="figure quiet">{{
          order.placedAt | when: 'dayTime'
        }}</span>
        <span *column="t.order of orders; let order">{{ orderLabel(order) }}</span>
        <a *column="t.customer of orders; let order" [routerLink]="['/customers', order.username]">{{
          order.username
        }}</a>
        <span *column="t.line of orders; let order" class="figure">{{ order.number }}</span>
        <span *column="t.reminders of orders; align: 'end'; let order" class="figure">{{
          order.reminders
        }}</span>
        <ng-container *column="common.actions of orders; align: 'end'; let order">
          <ion-button size="small" fill="clear" (click)="remind(order)">{{ t.resend }}</ion-button>
          <ion-button size="small" fill="clear" (click)="confirm(order)">{{ t.confirm }}</ion-button>
          <ion-button size="small" fill="clear" color="danger" (click)="fail(order)">{{ t.fail }}</ion-button>
        </ng-container>
        <staff-empty [icon]="parcel" [text]="t.noOrders" />
      </staff-table>
    </staff-loaded>
  `,
  host: { class: 'stack' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class StuckOrders {
  private readonly dialogs = inject(Dialogs);

  protected readonly store = inject(MoneyStore);
  protected readonly t = MONEY;
  protected readonly common = COMMON;
  protected readonly orderLabel = orderLabel;
  protected readonly parcel = parcel;
  protected readonly wait = new FormControl(this.store.stuckAfterMinutes(), { nonNullable: true });
  protected readonly waits = computed(() =>
    WAITS_IN_MINUTES.map((value) => ({ value, label: value === 0 ? MONEY.anyTime : duration(value) })),
  );

  constructor() {
    this.wait.valueChanges.subscribe((minutes) => this.store.stuckAfterMinutes.set(minutes));
  }

  protected async remind({ id }: Order): Promise<void> {
    await this.dialogs.attempt(this.store.remindOfOrder(id).then(() => this.dialogs.toast(MONEY.resent)));
  }

  protected async confirm(order: Order): Promise<void> {
    const { id, action, number } = order;
    if (action === 'move' || action === 'cancel') {
      await this.dialogs.open(ConfirmDayDialog, { order, store: this.store }, { label: MONEY.confirm });
      return;
    }
    await this.dialogs.confirm({
      heading: orderLabel(order),
      effects: [MONEY.confirmEffect(number), MONEY.networkUnchanged],
      confirmLabel: MONEY.confirm,
      needsReason: true,
      run: (reason) => this.store.settleOrder(id, { state: confirmationOf(action) }, reason),
    });
  }

  protected async fail(order: Order): Promise<void> {
    await this.dialogs.open(FailOrderDialog, { order, store: this.store }, { label: MONEY.fail });
  }
}
