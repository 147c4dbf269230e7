import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { ReactiveFormsModule, type FormControl } from '@angular/forms';
import { IonInput } from '@ionic/angular/ion-input';
import { IonSelect } from '@ionic/angular/ion-select';
import { IonSelectOption } from '@ionic/angular/ion-select-option';
import { IonTextarea } from '@ionic/angular/ion-textarea';
import { switchMap } from 'rxjs';
import { COMMON } from '../texts/common.texts';
import type { Choice } from './tabs';

let fields = 0;

/** A labelled control with its hint and its error: a list with `choices`, a text area with `rows`, else one line. */
@Component({
  selector: 'staff-field',
  imports: [IonInput, IonSelect, IonSelectOption, IonTextarea, ReactiveFormsModule],
  template: `
    <span class="name" [id]="id">{{ label() }}</span>
    @if (choices(); as choices) {
      <ion-select interface="popover" [multiple]="multiple()" [label]="label()" [formControl]="control()">
        @for (choice of choices; track choice.value) {
          <ion-select-option [value]="choice.value">{{ choice.label }}</ion-select-option>
        }
      </ion-select>
      @let isWrong = isTouched() && error();
      <p class="note" aria-live="polite" [class.wrong]="isWrong">{{ isWrong ? error() : hint() }}</p>
    } @else if (rows(); as rows) {
      <ion-textarea
        [autoGrow]="true"
        [spellcheck]="true"
        [rows]="rows"
        [attr.aria-labelledby]="id"
        [helperText]="hint()"
        [errorText]="error()"
        [formControl]="control()"
      />
    } @else {
      <ion-input
        [type]="type()"
        [inputmode]="inputmode()"
        [autocomplete]="autocomplete()"
        [attr.aria-labelledby]="id"
        [helperText]="hint()"
        [errorText]="error()"
        [formControl]="control()"
      />
    }
  `,
  styles: `
    .note:not(:empty) {
      padding-top: 5px;
      color: var(--quiet);
      font-size: 0.75rem;
    }
    .note.wrong {
      color: var(--bad);
    }
    .name {
      display: block;
      margin-bottom: 4px;
      font-size: 0.8125rem;
      font-weight: 600;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Field {
  readonly control = input.required<FormControl>();
  readonly label = input.required<string>();
  readonly hint = input<string>();
  readonly choices = input<readonly Choice<unknown>[]>();
  readonly multiple = input(false);
  readonly rows = input<number>();
  readonly type = input<IonInput['type']>('text');
  readonly inputmode = input<IonInput['inputmode']>();
  readonly autocomplete = input<IonInput['autocomplete']>('off');

  protected readonly id = `field-${++fields}`;
  private readonly lastEvent = toSignal(toObservable(this.control).pipe(switchMap(({ events }) => events)));

  protected readonly isTouched = computed(() => this.lastEvent() && this.control().touched);
  protected readonly error = computed(() => {
    this.lastEvent();
    const { errors } = this.control();
    if (!errors) return undefined;
    return (
      (errors['message'] as string | undefined) ?? (errors['required'] ? COMMON.required : COMMON.invalid)
    );
  });
}
