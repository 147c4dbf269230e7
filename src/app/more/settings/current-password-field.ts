import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { ReactiveFormsModule, type FormControl } from '@angular/forms';
import { IonInput } from '@ionic/angular/ion-input';
import { Field } from '../../../shared/ui/field';
import { TextPipe } from '../../../shared/ui/pipes';
import { SessionStore } from '../../../store/shell/session.store';

@Component({
  selector: 'app-current-password-field',
  imports: [Field, IonInput, ReactiveFormsModule, TextPipe],
  template: `
    <!-- Tells a password manager whose password this is. -->
    <input hidden autocomplete="username" [value]="session.customer()?.username ?? ''" />
    <app-field [label]="label() | t">
      <ion-input type="password" autocomplete="current-password" [formControl]="control()" />
    </app-field>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class CurrentPasswordField {
  readonly control = input.required<FormControl<string>>();
  /** A text key. */
  readonly label = input('settings.password.current');

  protected readonly session = inject(SessionStore);
}
