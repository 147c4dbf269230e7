import { ChangeDetectionStrategy, Component, computed, input, output } from '@angular/core';
import chevronDown from 'lucide-static/icons/chevron-down.svg';
import type { FaqItem } from '../../../shared/contract/faqs';
import { Icon } from '../../../shared/ui/icon';
import { TextPipe } from '../../../shared/ui/pipes';
import { excerpt } from '../../../utils/highlight';
import { plainText } from '../../../utils/rich-text';
import { searchForm } from '../../../utils/search';
import { Marked } from '../marked';
import { RichText } from '../rich-text';
import { FaqFooter } from './faq-footer';

const PREVIEW_LENGTH = 70;

@Component({
  selector: 'app-faq-row',
  imports: [FaqFooter, Icon, Marked, RichText, TextPipe],
  template: `
    @let faq = item();
    <button type="button" class="row" [attr.aria-expanded]="open()" (click)="toggled.emit()">
      <span class="row-main">
        <app-marked class="row-title" [text]="faq.question" [found]="found()" [attr.lang]="faq.language" />
        @if (found() && !open()) {
          <span class="row-sub"
            >{{ 'help.category.' + faq.category | t }} ·
            <app-marked [text]="preview()" [found]="found()" [attr.lang]="faq.language"
          /></span>
        }
      </span>
      <app-icon [svg]="icons.chevronDown" />
    </button>
    @if (open()) {
      <div class="row answer">
        <div class="row-main">
          <app-rich-text [text]="faq.answer" [found]="found()" [attr.lang]="faq.language" />
          <app-faq-footer [item]="faq" />
        </div>
      </div>
    }
  `,
  styles: `
    button.row {
      padding-block: 12px;
      --icon-size: 20px;
    }
    [aria-expanded='true'] {
      border-bottom-color: transparent;
    }
    [aria-expanded='true'] .row-title {
      font-weight: 700;
    }
    [aria-expanded='true'] app-icon {
      color: var(--accent);
      rotate: 180deg;
    }
    .answer {
      min-height: 0;
      padding-block: 0 16px;
    }
    .answer .row-main {
      align-items: stretch;
      gap: 8px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class FaqRow {
  readonly item = input.required<FaqItem>();
  /** The words that a search matched. With them, a closed row shows where. */
  readonly words = input<readonly string[]>();
  readonly open = input.required<boolean>();
  readonly toggled = output();

  protected readonly icons = { chevronDown };
  protected readonly found = computed(() => {
    const words = this.words();
    return words && ((word: string) => words.includes(searchForm(word)));
  });
  protected readonly preview = computed(() =>
    excerpt(plainText(this.item().answer), this.found() ?? (() => false), PREVIEW_LENGTH),
  );
}
