import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import receipt from 'lucide-static/icons/receipt-text.svg';
import { EmptyState } from '../../../shared/ui/empty-state';
import { LoadMore } from '../../../shared/ui/load-more';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { PaymentsStore } from '../../../store/account/payments.store';
import { PaymentRow } from './payment-row';

@Component({
  selector: 'app-payments-page',
  imports: [
    EmptyState,
    IonButton,
    IonRouterLink,
    LoadMore,
    Page,
    PaymentRow,
    ResourceView,
    RouterLink,
    Row,
    TextPipe,
    VirtualList,
  ],
  template: `
    <app-page back="/account" [heading]="'account.history' | t" [sources]="[history]">
      <app-resource [of]="history" [empty]="history.items().length === 0">
        <app-empty [icon]="icons.receipt" [heading]="'bills.noPayments' | t" [text]="'bills.historyHint' | t">
          <ion-button fill="outline" routerLink="/account/bills">{{ 'bills.seeBills' | t }}</ion-button>
        </app-empty>
        <app-virtual-list [label]="'account.history' | t">
          <app-payment-row *appRow="let payment of history.items()" [payment]="payment" />
        </app-virtual-list>
        <app-load-more [of]="history" />
        <p class="footnote">{{ 'bills.historyHint' | t }}</p>
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PaymentsPage {
  protected readonly icons = { receipt };
  protected readonly history = inject(PaymentsStore).history;
}
