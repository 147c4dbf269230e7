import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { FormGroup, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import scale from 'lucide-static/icons/scale.svg';
import { Submission } from '../../shared/submission';
import { FINDINGS, MONEY } from '../../shared/texts/money.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Empty } from '../../shared/ui/empty';
import { Field } from '../../shared/ui/field';
import { Notice } from '../../shared/ui/notice';
import { WhenPipe } from '../../shared/ui/pipes';
import { Column, Table } from '../../shared/ui/table';
import { MoneyStore, type DayRange } from '../../store/money.store';
import { dayRangeControls } from './day-range';

@Component({
  selector: 'staff-reconciliation',
  imports: [Column, Empty, Field, IonButton, Notice, ReactiveFormsModule, Table, WhenPipe],
  template: `
    <form class="filters" [formGroup]="form" (ngSubmit)="compare.run()">
      <staff-field type="date" [control]="form.controls.from" [label]="t.from" />
      <staff-field type="date" [control]="form.controls.to" [label]="t.to" />
      <ion-button type="submit" [class.busy]="compare.busy()">{{ t.compare }}</ion-button>
    </form>
    @if (compare.busy()) {
      <progress [attr.aria-label]="t.comparing"></progress>
    } @else if (compare.failure(); as failure) {
      <staff-notice>{{ failure }}</staff-notice>
    } @else if (store.reconciliation(); as done) {
      @let rows = done.findings;
      <section class="panel">
        <header>
          <h2>{{ done.from | when }} – {{ done.to | when }}</h2>
          <span class="cluster">
            @if (rows.length > 0) {
              <ion-button size="small" fill="clear" (click)="store.exportFindings(done)">{{
                t.downloadCsv
              }}</ion-button>
            }
            @if (isFixable()) {
              <ion-button size="small" (click)="fix(done)">{{ t.fix }}</ion-button>
            }
          </span>
        </header>
        <staff-table [label]="t.reconciliation" [rows]="rows">
          <span
            *column="t.finding of rows; sort: 'kind'; let row"
            class="lamp"
            [attr.data-tone]="row.fixed ? 'good' : 'waiting'"
            >{{ row.fixed ? t.fixed : findings[row.kind] }}</span
          >
          <span *column="t.bill of rows; sort: 'bill'; let row" class="figure">{{ row.bill }}</span>
          <span *column="t.payment of rows; let row" class="figure quiet">{{ row.providerPaymentId }}</span>
          <span *column="t.details of rows; let row" class="small" lang="en">{{ row.detail }}</span>
          <staff-empty role="status" [icon]="scale" [text]="t.agree" />
        </staff-table>
      </section>
    } @else {
      <staff-empty [icon]="scale" [text]="t.notCompared" />
    }
  `,
  host: { class: 'stack' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Reconciliation {
  private readonly dialogs = inject(Dialogs);

  protected readonly store = inject(MoneyStore);
  protected readonly t = MONEY;
  protected readonly findings = FINDINGS;
  protected readonly scale = scale;
  protected readonly form = new FormGroup(dayRangeControls());
  protected readonly compare = new Submission(() => this.store.reconcile(this.form.getRawValue()), this.form);
  /** What only a person can settle says nothing about being fixed. */
  protected readonly isFixable = computed(() =>
    this.store.reconciliation()?.findings.some(({ fixed }) => fixed === false),
  );

  protected async fix({ from, to }: DayRange): Promise<void> {
    const when = new WhenPipe();
    await this.dialogs.confirm({
      heading: MONEY.fix,
      effects: [MONEY.fixEffect(when.transform(from), when.transform(to)), MONEY.fixConsequence],
      confirmLabel: MONEY.fix,
      needsReason: true,
      run: (reason) => this.store.reconcile({ from, to }, reason),
    });
  }
}
