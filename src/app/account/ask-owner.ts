import { ChangeDetectionStrategy, Component, inject, input, linkedSignal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { action } from '../../shared/action';
import { Banner } from '../../shared/ui/banner';
import { FailureBanner } from '../../shared/ui/failure-banner';
import { TextPipe } from '../../shared/ui/pipes';
import { HouseholdStore } from '../../store/more/household.store';
import { SessionStore } from '../../store/shell/session.store';

/** Stands in for the button that orders, for someone who may not. It needs the texts `household`. */
@Component({
  selector: 'app-ask-owner',
  imports: [Banner, FailureBanner, IonButton, TextPipe],
  template: `
    @if (!session.may('ask-owner')) {
      <app-banner tone="waiting">{{ 'household.note.' + session.account()?.state | t }}</app-banner>
    } @else if (asked()) {
      <app-banner tone="good" role="status">{{ 'household.wish.sent' | t }}</app-banner>
    } @else {
      <app-failure [of]="ask.failure()" />
      <ion-button [attr.aria-busy]="ask.busy()" (click)="ask.run()">{{
        'household.wish.action' | t
      }}</ion-button>
    }
  `,
  host: { class: 'stack' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class AskOwner {
  readonly serviceId = input.required<string>();

  private readonly store = inject(HouseholdStore);

  protected readonly session = inject(SessionStore);
  protected readonly asked = linkedSignal({ source: this.serviceId, computation: () => false });
  protected readonly ask = action(async () => {
    await this.store.wishFor(this.serviceId());
    this.asked.set(true);
  });
}
