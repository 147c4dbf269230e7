import { ChangeDetectionStrategy, Component, inject, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { action } from '../../../shared/action';
import { BRAND } from '../../../shared/brand';
import type { ConnectionDetail } from '../../../shared/contract/connections';
import { Confirm } from '../../../shared/ui/confirm';
import { Dialog } from '../../../shared/ui/dialog';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { OrderStatus } from '../../../shared/ui/order-status';
import { MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { ConnectionsStore } from '../../../store/account/connections.store';
import { SessionStore } from '../../../store/shell/session.store';

@Component({
  selector: 'app-cost-controls',
  imports: [Dialog, FailureBanner, IonButton, MoneyPipe, OrderStatus, TextPipe],
  template: `
    @let it = detail();
    <h2 class="section-label">{{ 'connection.controls' | t }}</h2>
    <app-order-status [order]="it.orders.cap" />
    <app-order-status [order]="it.orders.roaming" />
    <div class="rows">
      @if (features.spendingCap) {
        <button type="button" class="row" [disabled]="isFixed('cap')" (click)="choosing.set(true)">
          <span class="row-main">
            <span class="row-title">{{ 'connection.cap.title' | t }}</span>
            <span class="row-sub">{{ 'connection.cap.about' | t }}</span>
          </span>
          <span class="row-end toned" data-tone="accent">{{
            it.spendingCap ? (it.spendingCap | money: it.currency) : ('connection.cap.none' | t)
          }}</span>
        </button>
      }
      @if (features.roamingSwitch) {
        <button
          type="button"
          class="row"
          [disabled]="isFixed('roaming')"
          [attr.aria-busy]="roam.busy()"
          (click)="roam.run()"
        >
          <span class="row-main">
            <span class="row-title">{{ 'connection.roaming.title' | t }}</span>
            <span class="row-sub">{{ 'connection.roaming.about' | t }}</span>
          </span>
          <span class="row-end toned" data-tone="accent">{{
            (it.roaming ? 'connection.roaming.on' : 'connection.roaming.off') | t
          }}</span>
        </button>
      }
    </div>
    <app-failure class="pad" [of]="roam.failure()" />
    @if (choosing()) {
      <app-dialog [heading]="'connection.cap.title' | t" (dismissed)="choosing.set(false)">
        <p class="quiet">{{ 'connection.cap.effect' | t }}</p>
        <div class="actions">
          @for (amount of caps; track amount) {
            <ion-button fill="outline" (click)="cap.run(amount)">{{
              amount | money: it.currency
            }}</ion-button>
          }
          <ion-button fill="outline" (click)="cap.run(null)">{{ 'connection.cap.none' | t }}</ion-button>
        </div>
        <app-failure [of]="cap.failure()" />
        <ion-button fill="clear" (click)="choosing.set(false)">{{ 'shell.cancel' | t }}</ion-button>
      </app-dialog>
    }
  `,
  styles: '.actions > * { flex-basis: 6rem; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class CostControls {
  readonly detail = input.required<ConnectionDetail>();

  private readonly store = inject(ConnectionsStore);
  private readonly confirm = inject(Confirm);
  private readonly session = inject(SessionStore);

  protected readonly features = inject(BRAND).features;
  protected readonly caps = ['0', '10', '25', '50', '100'];
  protected readonly choosing = signal(false);
  protected readonly cap = action(async (amount: string | null) => {
    await this.store.order(this.detail().id, { action: 'set-cap', amount });
    this.choosing.set(false);
  });
  protected readonly roam = action(async () => {
    const { id, roaming } = this.detail();
    const change = roaming ? 'roaming-off' : 'roaming-on';
    const question = {
      title: `connection.order.${change}`,
      message: `connection.roaming.${change}`,
      confirm: 'connection.confirm',
    };
    if (await this.confirm.ask(question)) await this.store.order(id, { action: change });
  });

  protected isFixed(topic: 'cap' | 'roaming'): boolean {
    return !this.session.may('order') || this.detail().orders[topic]?.state === 'pending';
  }
}
