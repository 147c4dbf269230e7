import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import circleCheck from 'lucide-static/icons/circle-check.svg';
import type { BillDetail } from '../../../shared/contract/bills';
import { Banner } from '../../../shared/ui/banner';
import { Clock } from '../../../shared/clock';
import { ConsoleAmount } from '../../../shared/ui/console-amount';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { DayPipe, InstantPipe, MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { Ring } from '../../../shared/ui/ring';
import { PaymentsStore } from '../../../store/account/payments.store';
import { openPaymentOf } from '../../../utils/checkouts';
import { billLamp } from './bill-lamp';
import { billNotice } from './bill-notice';

/** What is owed on a bill, the way to pay it, and how paying is going. */
@Component({
  selector: 'app-bill-console',
  imports: [
    Banner,
    ConsoleAmount,
    DayPipe,
    FailureBanner,
    InstantPipe,
    IonButton,
    IonRouterLink,
    MoneyPipe,
    Ring,
    RouterLink,
    TextPipe,
  ],
  templateUrl: './bill-console.html',
  styles: `
    .waiting {
      flex-wrap: nowrap;
      --gap: 12px;
      --size: 28px;
      --stroke: 8;
    }
    ion-button + ion-button {
      margin-top: 0;
    }
    app-banner,
    app-failure {
      margin-top: 4px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class BillConsole {
  readonly bill = input.required<BillDetail>();

  private readonly clock = inject(Clock);
  protected readonly payments = inject(PaymentsStore);

  protected readonly icons = { circleCheck };
  protected readonly lamp = computed(() => billLamp(this.bill()));
  protected readonly open = computed(() => openPaymentOf(this.bill()));
  protected readonly progress = computed(() => this.payments.progressOf(this.bill().id));
  protected readonly isOwed = computed(() => Number(this.bill().owed) > 0);
  protected readonly receipts = computed(() =>
    this.bill().payments.filter(({ status }) => status === 'paid'),
  );
  protected readonly notice = computed(() => {
    const notice = billNotice(this.bill(), this.clock.now());
    // A new attempt's failure replaces the word on the last one.
    return notice?.isPassing && this.progress().failure ? undefined : notice;
  });
}
