import { ChangeDetectionStrategy, Component, computed, inject, Injector, input } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { BRAND } from '../../shared/brand';
import type { Bill } from '../../shared/contract/bills';
import { Clock } from '../../shared/clock';
import { DayPipe, MoneyPipe, TextPipe } from '../../shared/ui/pipes';
import { Ring } from '../../shared/ui/ring';
import { amountDue } from '../../utils/amount-due';
import { dayOf, daysBetween } from '../../utils/dates';

/** The ring is full while at least this many days are left. */
const RING_DAYS = 14;

@Component({
  selector: 'app-amount-due',
  imports: [DayPipe, IonButton, IonRouterLink, MoneyPipe, Ring, RouterLink, TextPipe],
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
  readonly bills = input.required<readonly Bill[]>();

  private readonly clock = inject(Clock);
  private readonly injector = inject(Injector);
  private readonly router = inject(Router);
  protected readonly brand = inject(BRAND);

  protected readonly ringDays = RING_DAYS;
  protected readonly due = computed(() => amountDue(this.bills()));

  protected daysLeft({ dueDate }: Bill): number {
    return daysBetween(dayOf(this.clock.now(), this.brand.timeZone), dueDate);
  }

  /** The bill's screen shows how paying goes, and is where the checkout returns. */
  protected async pay(bill: Bill): Promise<void> {
    if (!(await this.router.navigate(['/account/bills', bill.id]))) return;
    const { PaymentsStore } = await import('../../store/account/payments.store');
    await this.injector.get(PaymentsStore).pay(bill);
  }
}
