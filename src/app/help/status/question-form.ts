import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { FormGroup, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonTextarea } from '@ionic/angular/ion-textarea';
import type { Bill, BillLine } from '../../../shared/contract/bills';
import { LIMITS } from '../../../shared/limits';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { submission } from '../../../shared/forms';
import { DayPipe, MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { ReportEnd } from './report-end';
import { reportControls, reportForm } from './report-form';
import { LineNumberPipe } from '../../line-number.pipe';

@Component({
  selector: 'app-question-form',
  imports: [
    DayPipe,
    FailureBanner,
    Field,
    IonButton,
    IonTextarea,
    LineNumberPipe,
    MoneyPipe,
    ReactiveFormsModule,
    ReportEnd,
    TextPipe,
  ],
  template: `
    <section class="console">
      <h2 class="console-label">{{ 'status.billOf' | t: { month: bill().period | day: 'month' } }}</h2>
      <p class="console-figure">{{ line().amount | money: bill().currency }}</p>
      <p>{{ line().description }}</p>
      @if (line().connection; as number) {
        <p class="quiet small">{{ number | lineNumber }}</p>
      }
    </section>
    <form class="pad stack" [formGroup]="form" (ngSubmit)="send.run()">
      <app-field [label]="'status.report.yourQuestion' | t" [counter]="limit">
        <ion-textarea
          formControlName="description"
          [rows]="4"
          autocapitalize="sentences"
          [spellcheck]="true"
        />
      </app-field>
      <app-report-end [files]="form.controls.files">
        <app-failure [of]="send.failure()" />
        <ion-button type="submit" [attr.aria-busy]="send.busy()">
          {{ 'status.report.sendQuestion' | t }}
        </ion-button>
      </app-report-end>
    </form>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class QuestionForm {
  readonly bill = input.required<Bill>();
  readonly index = input.required<number>();
  readonly line = input.required<BillLine>();

  protected readonly limit = LIMITS.faultReport;
  protected readonly form = new FormGroup(reportControls());
  private readonly submit = reportForm(this.form, () => `bill-${this.bill().id}-${this.index()}`);
  protected readonly send = submission(this.form, ({ description }) => {
    const { id, number, period, currency } = this.bill();
    const seen = { description: this.line().description, amount: this.line().amount };
    const line = this.index();
    return this.submit(
      { kind: 'bill', billId: id, line, seen, description },
      { kind: 'bill', bill: number, period, line, currency, ...seen },
    );
  });
}
