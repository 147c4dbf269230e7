import { ChangeDetectionStrategy, Component, input, signal } from '@angular/core';
import type { FaqItem } from '../../../shared/contract/faqs';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { FaqRow } from './faq-row';

@Component({
  selector: 'app-faq-list',
  imports: [FaqRow, Row, VirtualList],
  template: `
    <app-virtual-list [rowHeight]="70" [label]="label()">
      <app-faq-row
        *appRow="let entry of entries()"
        [item]="entry.item"
        [words]="entry.words"
        [open]="opened().has(entry.item.id)"
        (toggled)="toggle(entry.item.id)"
      />
    </app-virtual-list>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class FaqList {
  readonly label = input.required<string>();
  readonly entries = input.required<readonly { item: FaqItem; words?: readonly string[] }[]>();

  /** Kept here, since a row that scrolls away is reused for another question. */
  protected readonly opened = signal<ReadonlySet<string>>(new Set());

  protected toggle(id: string): void {
    const opened = new Set(this.opened());
    if (!opened.delete(id)) opened.add(id);
    this.opened.set(opened);
  }
}
