import { ChangeDetectionStrategy, Component, input, model } from '@angular/core';

@Component({
  selector: 'app-toggle-row',
  template: `
    <label class="row">
      <span class="row-main">
        <span class="row-title">{{ label() }}</span>
        @if (hint()) {
          <span class="row-sub">{{ hint() }}</span>
        }
      </span>
      <input #box type="checkbox" role="switch" [checked]="checked()" (change)="checked.set(box.checked)" />
    </label>
  `,
  styles: `
    :host {
      display: block;
    }
    input[type='checkbox'] {
      width: 48px;
      height: 28px;
      border: 1.5px solid var(--outline);
      border-radius: 14px;
      background: radial-gradient(circle, var(--knob, var(--quiet)) 8px, transparent 9px) 0 / 25px no-repeat;
      appearance: none;
      cursor: pointer;
      transition: background var(--fade);
    }
    input[type='checkbox']:checked {
      border-color: var(--accent);
      background-color: var(--accent);
      background-position: 100%;
      --knob: var(--on-accent);
    }
    @media (forced-colors: active) {
      input[type='checkbox'] {
        appearance: auto;
      }
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ToggleRow {
  readonly label = input.required<string>();
  readonly hint = input<string>();
  readonly checked = model.required<boolean>();
}
