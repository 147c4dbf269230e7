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
      min-height: 55px;
      flex: 1;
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
