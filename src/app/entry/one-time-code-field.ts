import { afterNextRender, ChangeDetectionStrategy, Component, input, signal, viewChild } from '@angular/core';
import { ReactiveFormsModule, type FormControl } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { Field } from '../../shared/ui/field';
import { TextPipe } from '../../shared/ui/pipes';

/** Takes an authenticator app's code or a recovery code. The switch is for the phone's keypad. */
@Component({
  selector: 'app-one-time-code-field',
  imports: [Field, IonButton, IonInput, ReactiveFormsModule, TextPipe],
  template: `
    @let kind = recovery() ? 'recovery' : 'app';
    <app-field
      #code
      [label]="'entry.twoStep.' + kind + '.label' | t"
      [hint]="'entry.twoStep.' + kind + '.hint' | t"
    >
      <ion-input
        class="figure"
        autocomplete="one-time-code"
        autocapitalize="characters"
        enterkeyhint="go"
        [inputmode]="recovery() ? 'text' : 'numeric'"
        [formControl]="control()"
      />
    </app-field>
    <ion-button fill="clear" size="small" (click)="switchKind()">
      {{ 'entry.twoStep.' + kind + '.other' | t }}
    </ion-button>
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: column;
    }
    ion-button {
      align-self: flex-start;
      --padding-start: 0;
      --padding-end: 0;
      text-align: start;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class OneTimeCodeField {
  readonly control = input.required<FormControl<string>>();
  /** For a field that appears in answer to a submission. */
  readonly takesFocus = input(false);

  private readonly code = viewChild.required<Field>('code');

  protected readonly recovery = signal(false);

  constructor() {
    afterNextRender(() => {
      if (this.takesFocus()) void this.code().focus();
    });
  }

  protected switchKind(): void {
    this.recovery.update((recovery) => !recovery);
    this.control().reset();
    void this.code().focus();
  }
}
