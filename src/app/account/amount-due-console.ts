import { ChangeDetectionStrategy, Component, computed, inject, Injector, input, signal } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { BRAND } from '../../shared/brand';
import type { Balance } from '../../shared/contract/balance';
import { Clock } from '../../shared/clock';
import { ConsoleAmount } from '../../shared/ui/console-amount';
import { FailureBanner } from '../../shared/ui/failure-banner';
import { DayPipe, MoneyPipe, TextPipe } from '../../shared/ui/pipes';
import { Ring } from '../../shared/ui/ring';
import type { PaymentsStore } from '../../store/account/payments.store';
import { payableOf } from '../../utils/checkouts';
import { dayOf, daysBetween } from '../../utils/dates';

/** The ring is full while at least this many days are left. */
const RING_DAYS = 14;

@Component({
  selector: 'app-amount-due',
  imports: [
    ConsoleAmount,
    DayPipe,
    FailureBanner,
    IonButton,
    IonRouterLink,
    MoneyPipe,
    Ring,
    RouterLink,
    TextPipe,
  ],
  templateUrl: './amount-due-console.html',
  styles: `
    .stack {
      flex: 1 1 11rem;
      --gap: 8px;
    }
    app-ring {
      border-radius: 50%;
      background: var(--console);
      font-size: 0.75rem;
      line-height: 1.1;
      --size: 4.5rem;
    }
    app-ring .figure {
      font-size: 1.375rem;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class AmountDueConsole {
  readonly balance = input.required<Balance>();
  readonly hasBills = input.required<boolean>();

  private readonly clock = inject(Clock);
  private readonly injector = inject(Injector);
  private readonly router = inject(Router);
  private readonly timeZone = inject(BRAND).timeZone;
  /** Loaded at the first tap, since it is no part of the first screen. */
  private readonly payments = signal<PaymentsStore | undefined>(undefined);

  protected readonly ringDays = RING_DAYS;
  protected readonly payable = computed(() => payableOf(this.balance()));
  protected readonly progress = computed(() => this.payments()?.progressOfAll());
  /** Until the oldest open bill is due. */
  protected readonly days = computed(() => {
    const [first] = this.balance().bills;
    return first ? daysBetween(dayOf(this.clock.now(), this.timeZone), first.dueDate) : 0;
  });

  protected isSome(amount: string): boolean {
    return Number(amount) > 0;
  }

  protected async payAll(instalment?: string): Promise<void> {
    const shown = this.balance();
    await (await this.loadPayments()).payAll(shown, instalment);
  }

  protected async pay(bill: Balance['bills'][number]): Promise<void> {
    if (await this.showBill(bill.id)) await (await this.loadPayments()).pay(bill);
  }

  protected async continue({ billIds: [billId], paymentId }: Balance['checkouts'][number]): Promise<void> {
    if (billId && (await this.showBill(billId)))
      await (await this.loadPayments()).continue(billId, paymentId);
  }

  /** The bill's screen shows how paying goes, and explains a checkout that no longer fits. */
  private showBill(id: string): Promise<boolean> {
    return this.router.navigate(['/account/bills', id]);
  }

  private async loadPayments(): Promise<PaymentsStore> {
    const payments = this.injector.get((await import('../../store/account/payments.store')).PaymentsStore);
    this.payments.set(payments);
    return payments;
  }
}
