import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { afterPaint } from './after-paint';
import { TextPipe } from './pipes';

export interface Segment<T> {
  value: T;
  /** A text key. */
  label: string;
}

let groups = 0;

/**
 * One choice of a few, as radio buttons. It shows `value`, so the owner may turn a choice down.
 * The class `subtle` takes its box away, for a lesser choice under another.
 */
@Component({
  selector: 'app-segmented',
  imports: [TextPipe],
  template: `
    @for (option of options(); track option.value) {
      <label [class.chosen]="option.value === value()">
        <input
          type="radio"
          [name]="name"
          [checked]="option.value === value()"
          (click)="choose(option.value, $event)"
        />
        {{ option.label | t }}
      </label>
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      border-radius: 8px;
      background: var(--surface);
      box-shadow: inset 0 0 0 1px var(--hairline);
    }
    label {
      position: relative;
      display: grid;
      flex: 1 1 0;
      min-width: fit-content;
      place-items: center;
      min-height: 44px;
      padding: 4px 8px;
      border: 1px solid transparent;
      border-radius: 8px;
      color: var(--quiet);
      font-size: 0.875rem;
      font-weight: 600;
      text-align: center;
    }
    @container page (max-width: 26rem) {
      :host(:has(label:nth-child(4))) label {
        flex-basis: auto;
        padding-inline: 4px;
        font-size: 0.8125rem;
      }
    }
    label:active {
      background: var(--raised);
    }
    .chosen {
      border-color: var(--accent);
      background: color-mix(in srgb, var(--accent) 8%, var(--surface));
      box-shadow: inset 0 0 0 0.5px var(--accent);
      color: var(--text);
    }
    :host(.subtle),
    :host(.subtle) label {
      border: 0;
      background: none;
      box-shadow: none;
    }
    :host(.subtle) label:active {
      background: var(--raised);
    }
    :host(.subtle) .chosen {
      text-decoration: underline 2px var(--accent);
      text-underline-offset: 8px;
    }
    input[type='radio'] {
      position: absolute;
      inset: 0;
      width: 100%;
      height: 100%;
      border-radius: 8px;
      outline-offset: -3px;
      appearance: none;
      cursor: pointer;
    }
  `,
  host: { role: 'radiogroup', '[attr.aria-label]': 'label()' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Segmented<T> {
  readonly label = input.required<string>();
  readonly options = input.required<readonly Segment<T>[]>();
  readonly value = input.required<T>();
  readonly valueChange = output<T>();

  protected readonly name = `segments-${++groups}`;

  protected choose(value: T, { target }: Event): void {
    this.valueChange.emit(value);
    // The browser has moved the check already, and a binding that did not change will not move it back.
    const radios = (target as HTMLElement).closest('app-segmented')?.querySelectorAll('input');
    afterPaint(() =>
      radios?.forEach((radio, at) => (radio.checked = this.options()[at]?.value === this.value())),
    );
  }
}
