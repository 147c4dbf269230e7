import { ChangeDetectionStrategy, Component, inject, input, signal } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import shieldBan from 'lucide-static/icons/shield-ban.svg';
import { action } from '../../../shared/action';
import type { ConnectionDetail } from '../../../shared/contract/connections';
import { submission } from '../../../shared/forms';
import { anyPassword } from '../../../shared/password-rules';
import { Banner } from '../../../shared/ui/banner';
import { Confirm } from '../../../shared/ui/confirm';
import { Dialog } from '../../../shared/ui/dialog';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Icon } from '../../../shared/ui/icon';
import { OrderStatus } from '../../../shared/ui/order-status';
import { TextPipe } from '../../../shared/ui/pipes';
import { ConnectionsStore } from '../../../store/account/connections.store';
import { CurrentPasswordField } from '../../more/settings/current-password-field';
import { blockQuestion } from './block-question';

@Component({
  selector: 'app-sim-block',
  imports: [
    Banner,
    CurrentPasswordField,
    Dialog,
    FailureBanner,
    Icon,
    IonButton,
    OrderStatus,
    ReactiveFormsModule,
    TextPipe,
  ],
  template: `
    @let order = detail().orders.sim;
    <h2 class="section-label">{{ 'connection.sim.title' | t }}</h2>
    @if (detail().blocked && order?.state !== 'pending') {
      <app-banner tone="bad">{{ 'connection.sim.blocked' | t }}</app-banner>
    }
    <app-order-status [order]="order?.state === 'done' && detail().blocked ? undefined : order" />
    @if (order?.state !== 'pending') {
      <div class="rows">
        <button
          type="button"
          class="row"
          [class.danger]="!detail().blocked"
          [attr.aria-busy]="block.busy()"
          (click)="detail().blocked ? unblocking.set(true) : block.run()"
        >
          <app-icon [svg]="icons.shieldBan" />
          <span class="row-main row-title">{{
            (detail().blocked ? 'connection.sim.unblock' : 'connection.sim.block') | t
          }}</span>
        </button>
      </div>
      <app-failure class="pad" [of]="block.failure()" />
    }
    @if (unblocking()) {
      <app-dialog [heading]="'connection.sim.unblock' | t" (dismissed)="unblocking.set(false)">
        <form class="stack" [formGroup]="form" (ngSubmit)="unblock.run()">
          <app-current-password-field [control]="form.controls.password" />
          <app-failure [of]="unblock.failure()" />
          <div class="actions">
            <ion-button fill="outline" (click)="unblocking.set(false)">{{ 'shell.cancel' | t }}</ion-button>
            <ion-button type="submit" [attr.aria-busy]="unblock.busy()">{{
              'connection.sim.confirmUnblock' | t
            }}</ion-button>
          </div>
        </form>
      </app-dialog>
    }
  `,
  styles: 'app-banner { margin: 0 var(--margin) 8px; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SimBlock {
  readonly detail = input.required<ConnectionDetail>();
  readonly number = input.required<string>();

  private readonly store = inject(ConnectionsStore);
  private readonly confirm = inject(Confirm);

  protected readonly icons = { shieldBan };
  protected readonly unblocking = signal(false);
  protected readonly form = inject(NonNullableFormBuilder).group({ password: ['', anyPassword] });
  protected readonly block = action(async () => {
    if (await this.confirm.ask(blockQuestion(this.number()))) await this.store.block(this.detail().id);
  });
  protected readonly unblock = submission(this.form, async ({ password }) => {
    await this.store.unblock(this.detail().id, password);
    this.form.reset();
    this.unblocking.set(false);
  });
}
