import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Agreement, Instalment } from '../contract/agreements';
import { DayPipe, MoneyPipe, TextPipe } from './pipes';

/** A schedule: one that is offered, or with `owed`, one that was agreed. It needs the texts `agreements`. */
@Component({
  selector: 'app-instalment-rows',
  imports: [DayPipe, MoneyPipe, TextPipe],
  template: `
    @for (each of instalments(); track each.dueDate) {
      <div class="row" role="listitem">
        <span class="row-main">
          <span class="row-title">{{ each.dueDate | day }}</span>
          @if ($count > 1) {
            <span class="row-sub">{{ 'agreements.nth' | t: { number: $index + 1, of: $count } }}</span>
          }
        </span>
        <span class="row-end">
          <span class="figure">{{ each.amount | money: currency() }}</span>
          @if (each.isLate) {
            <span class="lamp" data-tone="bad">{{ 'account.status.overdue' | t }}</span>
          } @else if (each.owed && +each.owed === 0) {
            <span class="lamp" data-tone="good">{{ 'account.status.paid' | t }}</span>
          } @else if (each.owed && each.owed !== each.amount) {
            <span class="row-sub">{{ 'account.left' | t: { amount: each.owed | money: currency() } }}</span>
          }
        </span>
      </div>
    }
  `,
  host: { class: 'rows', role: 'list' },
  styles: ':host { display: block; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class InstalmentRows {
  readonly instalments =
    input.required<readonly (Instalment & Partial<Agreement['instalments'][number]>)[]>();
  readonly currency = input.required<string>();
}
