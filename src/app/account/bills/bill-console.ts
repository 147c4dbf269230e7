import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import circleCheck from 'lucide-static/icons/circle-check.svg';
import type { BillDetail } from '../../../shared/contract/bills';
import { Banner } from '../../../shared/ui/banner';
import { Clock } from '../../../shared/clock';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { DayPipe, InstantPipe, MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { Ring } from '../../../shared/ui/ring';
import type { Tone } from '../../../shared/ui/tone';
import { PaymentsStore } from '../../../store/account/payments.store';
import { openPaymentOf } from '../../../utils/amount-due';
import { DAY_MS } from '../../../utils/dates';
import { billLamp } from './bill-lamp';

/** What is owed on a bill, the way to pay it, and how paying is going. */
@Component({
  selector: 'app-bill-console',
  imports: [
    Banner,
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
  protected readonly receipt = computed(() => this.bill().payments.find(({ status }) => status === 'paid'));

  /** What the customer must know of the latest payment. `text` is a key. */
  protected readonly notice = computed((): { tone: Tone; text: string } | undefined => {
    const { status, overpaid, payments } = this.bill();
    const [latest] = payments;
    if (!latest) return undefined;
    if (latest.status === 'open') {
      if (status === 'paid') return { tone: 'waiting', text: 'bills.notice.paidMeanwhile' };
      const outdated = latest.amount !== this.bill().owed;
      return outdated ? { tone: 'waiting', text: 'bills.notice.outdated' } : undefined;
    }
    if (latest.underReview) return { tone: 'bad', text: 'bills.notice.underReview' };
    if (overpaid) return { tone: 'waiting', text: 'bills.notice.overpaid' };
    if (status !== 'paid' && (latest.refunded ?? latest.chargedBack)) {
      return { tone: 'waiting', text: 'bills.notice.returned' };
    }
    if (this.clock.now() - Date.parse(latest.createdAt) > DAY_MS || this.progress().failure) return undefined;
    if (latest.status === 'paid')
      return status === 'paid' ? { tone: 'good', text: 'bills.received' } : undefined;
    return status === 'paid' ? undefined : { tone: 'neutral', text: `bills.notice.${latest.status}` };
  });
}
