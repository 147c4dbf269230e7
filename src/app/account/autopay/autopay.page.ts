import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  signal,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import creditCard from 'lucide-static/icons/credit-card.svg';
import gauge from 'lucide-static/icons/gauge.svg';
import landmark from 'lucide-static/icons/landmark.svg';
import { action } from '../../../shared/action';
import type { Autopay, CollectionState } from '../../../shared/contract/autopay';
import { Banner } from '../../../shared/ui/banner';
import { Confirm } from '../../../shared/ui/confirm';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Icon } from '../../../shared/ui/icon';
import { Page } from '../../../shared/ui/page';
import { DayPipe, InstantPipe, MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import type { Tone } from '../../../shared/ui/tone';
import { AutopayStore } from '../../../store/account/autopay.store';
import { BillsStore } from '../../../store/account/bills.store';
import { isWaiting } from '../../../utils/autopay/collections';
import { PaymentMethodPipe } from '../payments/payment-method.pipe';
import { CollectionConsole } from './collection-console';
import { LimitDialog } from './limit-dialog';
import { SetUpForm } from './set-up-form';

const TONES: Partial<Record<Autopay['state'] | CollectionState, Tone>> = {
  on: 'good',
  collected: 'good',
  pending: 'waiting',
  'on-its-way': 'waiting',
  failed: 'bad',
};

@Component({
  selector: 'app-autopay-page',
  imports: [
    Banner,
    CollectionConsole,
    DayPipe,
    FailureBanner,
    Icon,
    InstantPipe,
    IonButton,
    LimitDialog,
    MoneyPipe,
    Page,
    PaymentMethodPipe,
    ResourceView,
    RouterLink,
    SetUpForm,
    TextPipe,
  ],
  templateUrl: './autopay.page.html',
  styles: `
    app-collection-console {
      display: block;
    }
    app-collection-console + app-collection-console {
      margin-top: 16px;
    }
    .footnote {
      overflow-wrap: anywhere;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class AutopayPage {
  /** From the address: a bill to pay in the set-up's checkout. */
  readonly bill = input<string>();

  private readonly bills = inject(BillsStore);
  private readonly confirm = inject(Confirm);
  protected readonly store = inject(AutopayStore);

  protected readonly icons = { creditCard, gauge, landmark };
  protected readonly tones = TONES;
  private readonly billSource = computed(() => {
    const id = this.bill();
    return id ? this.bills.bill(id) : undefined;
  });
  protected readonly sources = computed(() => [this.store.autopay, this.billSource() ?? []].flat());
  protected readonly billToPay = computed(() => {
    const bill = this.billSource()?.value();
    return bill && Number(bill.owed) > 0 && !bill.checkout ? bill : undefined;
  });
  private readonly collections = computed(() => this.store.autopay.value()?.collections ?? []);
  protected readonly waiting = computed(() => this.collections().filter(isWaiting).reverse());
  protected readonly past = computed(() => this.collections().filter((each) => !isWaiting(each)));
  private readonly reference = computed(() => this.store.autopay.value()?.mandate?.reference);
  protected readonly changing = linkedSignal({ source: this.reference, computation: () => false });
  protected readonly limiting = signal(false);

  protected readonly resume = action(() => this.store.resume());
  protected readonly turnOff = action(async () => {
    const question = {
      title: 'autopay.turnOffTitle',
      message: 'autopay.turnOffHint',
      confirm: 'autopay.turnOff',
    };
    if (await this.confirm.ask({ ...question, danger: true })) await this.store.turnOff();
  });
}
