import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { MoreTime } from '../../../src/shared/contract/agreements';
import { ARRANGEMENTS, AUTOPAY_WORDS } from '../../shared/texts/arrangements.texts';
import { ACTIONS } from '../../shared/texts/customer-actions.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Loaded } from '../../shared/ui/loaded';
import { MoneyPipe, WhenPipe } from '../../shared/ui/pipes';
import { CustomerStore } from '../../store/customer.store';
import { GrantDialog } from './grant-dialog';

const COLLECTIONS_SHOWN = 4;
const TONES: Partial<Record<string, string>> = {
  on: 'good',
  collected: 'good',
  held: 'waiting',
  failed: 'bad',
};

@Component({
  selector: 'staff-arrangements-panel',
  imports: [IonButton, Loaded, MoneyPipe, WhenPipe],
  template: `
    @let moreTime = store.moreTime.value();
    <header>
      <h2>{{ t.title }}</h2>
      @if (moreTime?.earliestDate && moreTime) {
        <ion-button size="small" fill="outline" (click)="grant(moreTime)">{{ t.grant }}</ion-button>
      }
    </header>
    <staff-loaded [query]="store.moreTime">
      <ul class="rows">
        @if (store.autopay.value(); as autopay) {
          <li>
            <div class="cluster">
              <strong>{{ t.autopay }}</strong>
              @if (autopay.mandate?.lastDigits; as digits) {
                <span class="figure">···· {{ digits }}</span>
              }
              @if (autopay.limit; as limit) {
                <span class="quiet">{{ t.limit(limit | money: autopay.currency) }}</span>
              }
              @if (autopay.failure; as failure) {
                <span class="quiet">{{ words[failure] }}</span>
              }
              <span class="end lamp" [attr.data-tone]="tones[autopay.state]">{{ words[autopay.state] }}</span>
            </div>
            @if (autopay.mandate; as mandate) {
              <div class="quiet small">
                {{ t.mandate(mandate.reference, mandate.acceptedAt | when: 'short') }}
              </div>
            }
          </li>
          @for (each of collections(); track each.id) {
            <li class="cluster">
              {{ each.collectOn | when: 'short' }}
              <span class="figure">{{ each.amount | money: each.currency }}</span>
              @if (each.holdReason ?? each.failure; as reason) {
                <span class="quiet">{{ words[reason] }}</span>
              }
              <span class="end lamp" [attr.data-tone]="tones[each.state]">{{ words[each.state] }}</span>
            </li>
          }
        }
        @if (moreTime?.agreement?.state === 'running' && moreTime?.agreement; as agreement) {
          @for (each of agreement.instalments; track each.dueDate) {
            <li class="cluster">
              {{ each.dueDate | when: 'short' }}
              <span class="figure">{{ each.amount | money: agreement.currency }}</span>
              <span class="quiet">{{ agreement.grantedBy }}</span>
              <span
                class="end lamp"
                [attr.data-tone]="each.isLate ? 'bad' : +each.owed === 0 ? 'good' : undefined"
                >{{ each.isLate ? t.late : +each.owed === 0 ? t.paid : t.agreed }}</span
              >
            </li>
          }
        } @else {
          <li class="quiet">{{ t.noAgreement }}</li>
        }
      </ul>
    </staff-loaded>
  `,
  host: { class: 'panel' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ArrangementsPanel {
  private readonly dialogs = inject(Dialogs);

  protected readonly store = inject(CustomerStore);
  protected readonly t = ARRANGEMENTS;
  protected readonly words = AUTOPAY_WORDS;
  protected readonly tones = TONES;
  protected readonly collections = computed(() =>
    this.store.autopay.value()?.collections.slice(0, COLLECTIONS_SHOWN),
  );

  protected async grant(offer: MoreTime): Promise<void> {
    const inputs = { store: this.store, username: this.store.username(), offer };
    if (await this.dialogs.open(GrantDialog, inputs, { label: ARRANGEMENTS.grant }))
      await this.dialogs.toast(ACTIONS.done);
  }
}
