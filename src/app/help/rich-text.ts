import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { WordTest } from '../../utils/highlight';
import { parseRichText, type LinkStyle } from '../../utils/rich-text';
import { Marked } from './marked';

/** Paragraphs, steps and links, built as elements: the text never passes through HTML. */
@Component({
  selector: 'app-rich-text',
  imports: [Marked, NgTemplateOutlet],
  template: `
    <ng-template #line let-parts>
      @for (part of parts; track $index) {
        @if (part.href) {
          <a target="_blank" rel="noopener noreferrer nofollow" [href]="part.href"
            ><app-marked [text]="part.text" [found]="found()"
          /></a>
        } @else {
          <app-marked [text]="part.text" [found]="found()" />
        }
      }
    </ng-template>
    @for (block of blocks(); track $index) {
      @switch (block.kind) {
        @case ('steps') {
          <ol [start]="block.start">
            @for (parts of block.lines; track $index) {
              <li><ng-container *ngTemplateOutlet="line; context: { $implicit: parts }" /></li>
            }
          </ol>
        }
        @case ('bullets') {
          <ul>
            @for (parts of block.lines; track $index) {
              <li><ng-container *ngTemplateOutlet="line; context: { $implicit: parts }" /></li>
            }
          </ul>
        }
        @default {
          <p>
            @for (parts of block.lines; track $index) {
              @if (!$first) {
                <br />
              }
              <ng-container *ngTemplateOutlet="line; context: { $implicit: parts }" />
            }
          </p>
        }
      }
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      gap: 8px;
      line-height: 1.55;
    }
    ol,
    ul {
      padding-inline-start: 1.9em;
    }
    li + li {
      margin-top: 4px;
    }
    li::marker {
      color: var(--accent);
      font-family: var(--mono);
      font-size: 0.875em;
      font-weight: 500;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class RichText {
  readonly text = input.required<string>();
  readonly links = input<LinkStyle>('labelled');
  readonly found = input<WordTest>();

  protected readonly blocks = computed(() => parseRichText(this.text(), this.links()));
}
