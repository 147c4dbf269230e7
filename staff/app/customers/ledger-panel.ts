import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { CustomerSummary } from '../../../src/shared/contract/customers';
import type { Payment, Refund } from '../../../src/shared/contract/payments';
import { COMMON } from '../../shared/texts/common.texts';
import { BILL_STATES, LEDGER, PAYMENT_STATES, STATEMENT_KINDS } from '../../shared/texts/ledger.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Loaded } from '../../shared/ui/loaded';
import { money, MoneyPipe, WhenPipe } from '../../shared/ui/pipes';
import { Column, Table } from '../../shared/ui/table';
import { Tabs } from '../../shared/ui/tabs';
import { CustomerStore } from '../../store/customer.store';
import { BillView } from './bill-view';
import { RefundDialog } from './refund-dialog';

@Component({
  selector: 'staff-ledger-panel',
  imports: [BillView, Column, IonButton, Loaded, MoneyPipe, Table, Tabs, WhenPipe],
  templateUrl: './ledger-panel.html',
  styles: `
    .bills {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
    }
    @container desk (min-width: 44rem) {
      .bills {
        grid-template-columns: auto minmax(0, 1fr);
      }
      .bills > :first-child {
        border-right: 1px solid var(--hairline);
      }
    }
    .month {
      min-height: 24px;
      padding: 0;
      border: 0;
      background: none;
      color: var(--accent);
      white-space: nowrap;
    }
    .month[aria-pressed='true'] {
      color: var(--text);
      font-weight: 700;
    }
  `,
  host: { class: 'panel' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class LedgerPanel {
  readonly summary = input.required<CustomerSummary>();

  private readonly dialogs = inject(Dialogs);

  protected readonly store = inject(CustomerStore);
  protected readonly t = LEDGER;
  protected readonly common = COMMON;
  protected readonly billStates = BILL_STATES;
  protected readonly paymentStates = PAYMENT_STATES;
  protected readonly kinds = STATEMENT_KINDS;
  protected readonly billTones = { unpaid: 'waiting', processing: 'accent', overdue: 'bad' };
  protected readonly paymentTones = {
    open: 'waiting',
    paid: 'good',
    failed: 'bad',
    canceled: 'quiet',
    expired: 'quiet',
  };

  protected async refund({ id }: Payment): Promise<void> {
    const payment = await this.dialogs.attempt(this.store.readPayment(id));
    if (!payment) return;
    const inputs = { store: this.store, summary: this.summary(), payment };
    const refund = await this.dialogs.open<RefundDialog, Refund>(RefundDialog, inputs, {
      label: LEDGER.refundHeading,
    });
    if (refund) await this.dialogs.toast(LEDGER.refundMade(money(refund.amount, refund.currency)));
  }
}
