import { ChangeDetectionStrategy, Component, input, model } from '@angular/core';
import search from 'lucide-static/icons/search.svg';
import x from 'lucide-static/icons/x.svg';
import { LIMITS } from '../limits';
import { Icon } from './icon';
import { TextPipe } from './pipes';

@Component({
  selector: 'app-search',
  imports: [Icon, TextPipe],
  template: `
    <app-icon class="lens" [svg]="icons.search" />
    <input
      #field
      class="input"
      type="search"
      enterkeyhint="search"
      autocomplete="off"
      autocapitalize="none"
      [maxLength]="maxLength"
      [attr.aria-label]="label()"
      [placeholder]="hint() ?? label()"
      [value]="value()"
      (input)="value.set(field.value)"
    />
    @if (value()) {
      <button
        type="button"
        class="icon-btn"
        [attr.aria-label]="'shell.clear' | t"
        (click)="value.set(''); field.focus()"
      >
        <app-icon [svg]="icons.x" />
      </button>
    }
  `,
  styles: `
    :host {
      position: relative;
      display: flex;
      align-items: center;
      --icon-size: 20px;
    }
    .lens {
      position: absolute;
      left: 12px;
      color: var(--quiet);
      pointer-events: none;
    }
    input {
      min-height: 44px;
      padding: 8px 44px 8px 40px;
      border-color: var(--hairline);
      appearance: none;
      text-overflow: ellipsis;
    }
    input:placeholder-shown {
      padding-inline-end: 8px;
    }
    input::-webkit-search-cancel-button {
      display: none;
    }
    button {
      position: absolute;
      right: 0;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SearchField {
  readonly label = input.required<string>();
  /** The placeholder, where the label is too long to be one. */
  readonly hint = input<string>();
  readonly value = model('');

  protected readonly icons = { search, x };
  protected readonly maxLength = LIMITS.search.max;
}
