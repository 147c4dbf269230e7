import { ChangeDetectionStrategy, Component, input, model } from '@angular/core';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonSegment } from '@ionic/angular/ion-segment';
import { IonSegmentButton } from '@ionic/angular/ion-segment-button';

export interface Choice<Value = string> {
  value: Value;
  label: string;
}

/** The parts of a screen, or the filters of a list. */
@Component({
  selector: 'staff-tabs',
  imports: [IonLabel, IonSegment, IonSegmentButton],
  template: `
    <ion-segment
      [scrollable]="true"
      [selectOnFocus]="true"
      [attr.aria-label]="label()"
      [value]="value()"
      (ionChange)="value.set($any($event.detail.value))"
    >
      @for (choice of choices(); track choice.value) {
        <ion-segment-button [value]="choice.value">
          <ion-label>{{ choice.label }}</ion-label>
        </ion-segment-button>
      }
    </ion-segment>
  `,
  styles: `
    :host {
      display: block;
      min-width: 0;
      box-shadow: inset 0 -1px var(--hairline);
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Tabs<Value extends string> {
  readonly label = input.required<string>();
  readonly choices = input.required<readonly Choice<Value>[]>();
  readonly value = model.required<Value>();
}
