import { ChangeDetectionStrategy, Component, input, model } from '@angular/core';
import { IonToggle } from '@ionic/angular/ion-toggle';

@Component({
  selector: 'app-toggle-row',
  imports: [IonToggle],
  template: `
    <ion-toggle
      justify="space-between"
      [checked]="checked()"
      (ionChange)="checked.set($event.detail.checked)"
    >
      <span class="row-main">
        <span class="row-title">{{ label() }}</span>
        @if (hint()) {
          <span class="row-sub">{{ hint() }}</span>
        }
      </span>
    </ion-toggle>
  `,
  styles: `
    :host {
      padding-block: 0;
    }
    ion-toggle {
      flex: 1;
      padding-block: 14px;
    }
    ion-toggle:has(.row-sub) {
      padding-block: 8px;
    }
  `,
  host: { class: 'row' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ToggleRow {
  readonly label = input.required<string>();
  readonly hint = input<string>();
  readonly checked = model.required<boolean>();
}
