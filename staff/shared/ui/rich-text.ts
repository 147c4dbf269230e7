import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { parseRichText } from '../../../src/utils/rich-text';

/** A preview of steps, bullets and links, by the customer app's own rules. */
@Component({
  selector: 'staff-rich-text',
  imports: [NgTemplateOutlet],
  template: `
    <ng-template #words let-line>
      @for (part of line; track $index) {
        @if (part.href) {
          <a target="_blank" rel="noopener noreferrer" [href]="part.href" [textContent]="part.text"></a>
        } @else {
          <span [textContent]="part.text"></span>
        }
      }
    </ng-template>
    @for (block of blocks(); track $index) {
      <ol [class]="block.kind" [start]="block.start" [attr.role]="block.kind === 'paragraph' ? 'none' : null">
        @for (line of block.lines; track $index) {
          <li [attr.role]="block.kind === 'paragraph' ? 'none' : null">
            <ng-container *ngTemplateOutlet="words; context: { $implicit: line }" />
          </li>
        }
      </ol>
    }
  `,
  styles: `
    :host {
      display: grid;
      gap: 8px;
      overflow-wrap: anywhere;
    }
    .paragraph {
      list-style: none;
    }
    .steps,
    .bullets {
      padding-inline-start: 20px;
    }
    .bullets {
      list-style: disc;
    }
    ::marker {
      color: var(--accent);
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class RichText {
  readonly text = input.required<string>();

  protected readonly blocks = computed(() => parseRichText(this.text(), 'labelled'));
}
