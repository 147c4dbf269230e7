import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { FormControl, NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import { count } from '../../shared/figures';
import { Submission } from '../../shared/submission';
import { MONEY } from '../../shared/texts/money.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Field } from '../../shared/ui/field';
import { Notice } from '../../shared/ui/notice';
import { MoneyStore } from '../../store/money.store';
import { dayRangeControls } from './day-range';

@Component({
  selector: 'staff-exports',
  imports: [Field, IonButton, IonCheckbox, Notice, ReactiveFormsModule],
  template: `
    <section class="panel">
      <h2>{{ t.payments }}</h2>
      <div class="pad stack">
        <form class="filters" [formGroup]="form" (ngSubmit)="payments.run()">
          <staff-field type="date" [control]="form.controls.from" [label]="t.from" />
          <staff-field type="date" [control]="form.controls.to" [label]="t.to" />
          <staff-field [control]="form.controls.format" [label]="t.format" [choices]="formats" />
          <ion-checkbox labelPlacement="end" formControlName="all">{{ t.unpaidToo }}</ion-checkbox>
          <ion-button type="submit" [class.busy]="payments.busy()">{{ t.download }}</ion-button>
        </form>
        <p class="quiet small">{{ t.exportAdvice }} <code>telecare export payments</code>.</p>
      </div>
    </section>
    <section class="panel">
      <h2>{{ t.reviews }}</h2>
      <div class="pad">
        <ion-button fill="outline" [class.busy]="reviews.busy()" (click)="reviews.run()">{{
          t.downloadCsv
        }}</ion-button>
      </div>
    </section>
    @for (work of [payments, reviews]; track work) {
      @if (work.busy()) {
        <progress [attr.aria-label]="t.exporting"></progress>
      } @else if (work.failure(); as failure) {
        <staff-notice>{{ failure }}</staff-notice>
      }
    }
  `,
  styles: `
    .filters > staff-field {
      flex-basis: 11rem;
    }
  `,
  host: { class: 'stack' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Exports {
  private readonly dialogs = inject(Dialogs);
  private readonly store = inject(MoneyStore);

  protected readonly t = MONEY;
  protected readonly formats = [
    { value: 'csv', label: 'CSV' },
    { value: 'json', label: 'JSON' },
  ];
  protected readonly form = inject(NonNullableFormBuilder).group({
    ...dayRangeControls(),
    all: false,
    format: new FormControl<'csv' | 'json'>('csv', { nonNullable: true }),
  });
  protected readonly reviews = new Submission(async () => this.report(await this.store.exportReviews()));
  protected readonly payments = new Submission(async () => {
    const { format, ...query } = this.form.getRawValue();
    return this.report(await this.store.exportPayments(query, format));
  }, this.form);

  private async report(rows: number | undefined): Promise<void> {
    if (rows !== undefined) await this.dialogs.toast(MONEY.exported(count(rows)));
  }
}
