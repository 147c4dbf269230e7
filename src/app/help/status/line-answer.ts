import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { BillDetail } from '../../../shared/contract/bills';
import { TextPipe } from '../../../shared/ui/pipes';
import { ReportsStore } from '../../../store/help/reports.store';

/** Under a bill's line: what became of the customer's latest question about it. */
@Component({
  selector: 'app-line-answer',
  imports: [RouterLink, TextPipe],
  template: `
    @if (report(); as it) {
      <a [routerLink]="['/help/status/reports', it.id]">
        <span class="lamp" [attr.data-tone]="it.unread > 0 ? 'accent' : 'neutral'">
          {{
            (it.unread > 0
              ? 'status.line.answerWaiting'
              : it.replies.length > 0
                ? 'status.line.answered'
                : 'status.line.asked'
            ) | t
          }}
        </span>
      </a>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    a {
      display: flex;
      align-items: center;
      width: fit-content;
      min-height: 44px;
      margin-block: -8px;
      text-decoration: none;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class LineAnswer {
  readonly bill = input.required<BillDetail>();
  readonly index = input.required<number>();

  private readonly sent = inject(ReportsStore).sent;

  /** A reissued bill may have another line in that place. */
  protected readonly report = computed(() =>
    this.sent
      .items()
      .find(
        ({ subject }) =>
          subject.kind === 'bill' &&
          subject.bill === this.bill().number &&
          subject.line === this.index() &&
          subject.description === this.bill().lines[subject.line]?.description,
      ),
  );
}
