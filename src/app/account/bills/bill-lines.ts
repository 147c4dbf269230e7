import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import circleHelp from 'lucide-static/icons/circle-question-mark.svg';
import type { BillDetail } from '../../../shared/contract/bills';
import { Icon } from '../../../shared/ui/icon';
import { MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { sumAmounts } from '../../../utils/amount-sums';
import { byConnection } from '../../../utils/charges';
import { LineAnswer } from '../../help/status/line-answer';
import { ConnectionName } from './connection-name';

/** Up to this many, every row is drawn, so that find-in-page and a screen reader reach them all. */
const PLAIN_ROWS = 40;

/** What stands between a bill's total and what is still to pay. */
const DEDUCTIONS = ['onEarlierBills', 'paidElsewhere', 'paidInApp', 'covered', 'collecting'] as const;

type Entry =
  | { index: number; description: string; amount: string }
  | { connection: string | undefined; amount: string; share: number };

/** A bill's lines under their connections, each of which shows its share, and the sums below them. */
@Component({
  selector: 'app-bill-lines',
  imports: [
    ConnectionName,
    Icon,
    LineAnswer,
    MoneyPipe,
    NgTemplateOutlet,
    RouterLink,
    Row,
    TextPipe,
    VirtualList,
  ],
  templateUrl: './bill-lines.html',
  styles: `
    .group,
    .sum {
      padding-inline-end: calc(var(--margin) + 34px);
    }
    .group {
      flex-wrap: wrap;
      gap: 8px 12px;
      padding-block: 12px;
      background: color-mix(in srgb, var(--raised) 40%, var(--surface));
    }
    .progress {
      order: 2;
      width: 100%;
    }
    .line {
      min-height: 48px;
      padding-block: 2px;
    }
    .line .row-main {
      padding-block: 6px;
    }
    .line .icon-btn {
      margin-inline-start: -12px;
      --icon-size: 20px;
    }
    .row-end {
      flex: none;
    }
    .strong {
      font-weight: 700;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class BillLines {
  readonly bill = input.required<BillDetail>();

  protected readonly icons = { circleHelp };
  protected readonly plainRows = PLAIN_ROWS;

  protected readonly entries = computed((): Entry[] => {
    const { lines, currency } = this.bill();
    // Field by field, because the build turns a spread into a helper that is slow for a thousand lines.
    const groups = byConnection(
      lines.map(({ connection, description, amount }, index) => ({ connection, description, amount, index })),
    ).map((group) => ({
      ...group,
      amount: sumAmounts(group.items, currency),
    }));
    if (groups.length === 1 && groups[0] && !groups[0].connection) return groups[0].items;
    const charged = groups.reduce((sum, { amount }) => sum + Math.max(0, Number(amount)), 0);
    return groups.flatMap(({ connection, amount, items }) => [
      { connection, amount, share: Number(amount) > 0 ? Number(amount) / charged : 0 },
      ...items,
    ]);
  });

  protected readonly sums = computed(() => {
    const bill = this.bill();
    const { amount, owed } = bill;
    const paid = (bill.void ? [] : DEDUCTIONS).flatMap((name) =>
      Number(bill[name] ?? 0) > 0
        ? { text: `bills.${name}`, amount: `-${bill[name] ?? ''}`, strong: false }
        : [],
    );
    const left = paid.length > 0 ? [{ text: 'bills.owed', amount: owed, strong: true }] : [];
    return [{ text: 'bills.total', amount, strong: true }, ...paid, ...left];
  });
}
