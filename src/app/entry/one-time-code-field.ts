import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  input,
  signal,
  viewChild,
  type ElementRef,
} from '@angular/core';
import { ReactiveFormsModule, type FormControl } from '@angular/forms';
import { Field } from '../../shared/ui/field';
import { TextPipe } from '../../shared/ui/pipes';

/** Takes an authenticator app's code or a recovery code. The switch is for the phone's keypad. */
@Component({
  selector: 'app-one-time-code-field',
  imports: [Field, ReactiveFormsModule, TextPipe],
  template: `
    @let kind = recovery() ? 'recovery' : 'app';
    <app-field
      [label]="'entry.twoStep.' + kind + '.label' | t"
      [hint]="'entry.twoStep.' + kind + '.hint' | t"
    >
      <input
        #code
        class="figure"
        autocomplete="one-time-code"
        autocapitalize="characters"
        spellcheck="false"
        enterkeyhint="go"
        [attr.inputmode]="recovery() ? 'text' : 'numeric'"
        [formControl]="control()"
      />
    </app-field>
    <button type="button" class="btn link compact" (click)="switchKind()">
      {{ 'entry.twoStep.' + kind + '.other' | t }}
    </button>
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: column;
    }
    button.btn.link {
      align-self: flex-start;
      padding-inline: 0;
      text-align: start;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class OneTimeCodeField {
  readonly control = input.required<FormControl<string>>();
  /** For a field that appears in answer to a submission. */
  readonly takesFocus = input(false);

  private readonly code = viewChild.required<ElementRef<HTMLElement>>('code');

  protected readonly recovery = signal(false);

  constructor() {
    afterNextRender(() => {
      if (this.takesFocus()) this.code().nativeElement.focus();
    });
  }

  protected switchKind(): void {
    this.recovery.update((recovery) => !recovery);
    this.control().reset();
    this.code().nativeElement.focus();
  }
}
