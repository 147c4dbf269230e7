import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { action } from '../../../shared/action';
import type { Collection } from '../../../shared/contract/autopay';
import { Confirm } from '../../../shared/ui/confirm';
import { ConsoleAmount } from '../../../shared/ui/console-amount';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { DayPipe, MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { AutopayStore } from '../../../store/account/autopay.store';

/** A collection that is still to be made, and what the customer can do about it. */
@Component({
  selector: 'app-collection-console',
  imports: [ConsoleAmount, DayPipe, FailureBanner, IonButton, IonRouterLink, MoneyPipe, RouterLink, TextPipe],
  template: `
    @let it = collection();
    @let words = { month: it.period | day: 'month', day: it.collectOn | day: 'dayMonth' };
    <section class="console">
      <h2 class="console-label">{{ (it.holdReason ? 'autopay.state.held' : 'autopay.next') | t }}</h2>
      <app-console-amount [amount]="it.amount" [currency]="it.currency" />
      @if (it.holdReason; as reason) {
        <p class="toned" data-tone="waiting">{{ 'autopay.held.' + reason | t: words }}</p>
      } @else {
        <p class="quiet">{{ (it.isRetry ? 'autopay.retryOn' : 'autopay.on') | t: words }}</p>
      }
      <app-failure [of]="approve.failure() ?? skip.failure()" />
      @if (it.holdReason) {
        <ion-button [attr.aria-busy]="approve.busy()" (click)="approve.run()">
          {{ 'autopay.approve' | t: { amount: it.amount | money: it.currency } }}
        </ion-button>
      }
      <div class="actions">
        <ion-button fill="outline" [routerLink]="['/account/bills', it.billId]">{{
          'autopay.viewBill' | t
        }}</ion-button>
        <ion-button fill="outline" [attr.aria-busy]="skip.busy()" (click)="skip.run()">{{
          'autopay.skip' | t
        }}</ion-button>
      </div>
    </section>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class CollectionConsole {
  readonly collection = input.required<Collection>();

  private readonly store = inject(AutopayStore);
  private readonly confirm = inject(Confirm);

  protected readonly approve = action(() => this.store.answer(this.collection().id, 'approval'));
  protected readonly skip = action(async () => {
    const { id } = this.collection();
    const question = { title: 'autopay.skipTitle', message: 'autopay.skipHint', confirm: 'autopay.skip' };
    if (await this.confirm.ask(question)) await this.store.answer(id, 'skip');
  });
}
