import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import receipt from 'lucide-static/icons/receipt-text.svg';
import type { BillReview } from '../../../src/shared/contract/balance';
import { COMMON } from '../../shared/texts/common.texts';
import { FINDINGS, MONEY } from '../../shared/texts/money.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Empty } from '../../shared/ui/empty';
import { Loaded } from '../../shared/ui/loaded';
import { money, MoneyPipe } from '../../shared/ui/pipes';
import { Column, Table } from '../../shared/ui/table';
import { MoneyStore } from '../../store/money.store';

@Component({
  selector: 'staff-bill-reviews',
  imports: [Column, Empty, IonButton, Loaded, MoneyPipe, RouterLink, Table],
  template: `
    <staff-loaded [query]="store.reviews">
      @let reviews = store.reviews.items();
      <staff-table [label]="t.reviews" [rows]="reviews">
        <span *column="t.bill of reviews; let review" class="figure">{{ review.bill }}</span>
        <a *column="t.customer of reviews; let review" [routerLink]="['/customers', review.username]">{{
          review.username
        }}</a>
        <span *column="t.finding of reviews; let review" class="lamp" data-tone="waiting">{{
          findings[review.reason]
        }}</span>
        <span *column="t.details of reviews; let review" class="small" lang="en">{{ review.detail }}</span>
        <span *column="t.amount of reviews; align: 'end'; let review" class="figure">{{
          review.amount | money: review.currency
        }}</span>
        <span *column="t.owed of reviews; align: 'end'; let review" class="figure">{{
          review.owed | money: review.currency
        }}</span>
        <ion-button
          *column="common.actions of reviews; align: 'end'; let review"
          size="small"
          fill="clear"
          (click)="dismiss(review)"
          >{{ t.dismiss }}</ion-button
        >
        <staff-empty [icon]="receipt" [text]="t.noReviews" />
      </staff-table>
    </staff-loaded>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class BillReviews {
  private readonly dialogs = inject(Dialogs);

  protected readonly store = inject(MoneyStore);
  protected readonly t = MONEY;
  protected readonly common = COMMON;
  protected readonly findings = FINDINGS;
  protected readonly receipt = receipt;

  protected async dismiss({ billId, bill, owed, currency }: BillReview): Promise<void> {
    await this.dialogs.confirm({
      heading: MONEY.dismissHeading(bill),
      effects: [MONEY.dismissEffect, MONEY.stillAsked(money(owed, currency))],
      confirmLabel: MONEY.dismiss,
      needsReason: true,
      run: (reason) => this.store.dismissReview(billId, reason),
    });
  }
}
