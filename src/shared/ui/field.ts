import {
  ChangeDetectionStrategy,
  Component,
  computed,
  contentChild,
  DestroyRef,
  effect,
  ElementRef,
  inject,
  input,
  signal,
  type AfterContentInit,
} from '@angular/core';
import { NgControl } from '@angular/forms';
import eyeOff from 'lucide-static/icons/eye-off.svg';
import eye from 'lucide-static/icons/eye.svg';
import { textLength } from '../../utils/text-length';
import { Translator, type TextParams } from '../i18n/translator';
import type { LengthLimit } from '../limits';
import { submitted } from '../forms';
import { Icon } from './icon';
import { NumberPipe, TextPipe } from './pipes';

interface FieldErrors {
  server?: string;
  text?: { key: string; params?: TextParams };
}

let fields = 0;

/** Wraps one `input`, `textarea` or `select` that has a form control, and gives it its label and error. */
@Component({
  selector: 'app-field',
  imports: [Icon, NumberPipe, TextPipe],
  template: `
    <label [for]="id">{{ label() }}</label>
    <div class="box">
      <ng-content />
      @if (isPassword()) {
        <button type="button" class="icon-btn" (click)="revealed.set(!revealed())">
          <app-icon [svg]="revealed() ? icons.eyeOff : icons.eye" />
          <span class="sr-only">{{ (revealed() ? 'shell.hidePassword' : 'shell.showPassword') | t }}</span>
        </button>
      }
    </div>
    <div class="notes">
      <span aria-live="polite" [id]="id + '-note'" [class.error]="error()">{{ error() ?? hint() }}</span>
      @if (counter(); as limit) {
        <span class="figure" [class.error]="length() > limit.max"
          >{{ length() | num }}/{{ limit.max | num }}</span
        >
      }
    </div>
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      gap: 4px;
    }
    label {
      font-size: 0.875rem;
      font-weight: 600;
    }
    .box {
      position: relative;
      display: flex;
      align-items: center;
    }
    button {
      position: absolute;
      right: 2px;
      --icon-size: 20px;
    }
    .notes {
      display: flex;
      justify-content: space-between;
      gap: 12px;
      color: var(--quiet);
      font-size: 0.875rem;
    }
    .error {
      color: var(--bad);
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Field implements AfterContentInit {
  readonly label = input.required<string>();
  readonly hint = input<string>();
  /** Shows how much of this limit is used. */
  readonly counter = input<LengthLimit>();

  private readonly translator = inject(Translator);
  private readonly destroyRef = inject(DestroyRef);
  private readonly control = contentChild.required(NgControl);
  private readonly element = contentChild.required<NgControl, ElementRef<HTMLElement>>(NgControl, {
    read: ElementRef,
  });
  private readonly errors = signal<FieldErrors | null>(null);

  protected readonly id = `field-${++fields}`;
  protected readonly icons = { eye, eyeOff };
  protected readonly length = signal(0);
  protected readonly isPassword = signal(false);
  protected readonly revealed = signal(false);
  protected readonly error = computed(() => {
    const errors = this.errors();
    if (!errors) return undefined;
    return errors.server ?? this.translator.t(errors.text?.key ?? 'shell.required', errors.text?.params);
  });

  constructor() {
    effect(() => {
      const element = this.element().nativeElement;
      element.setAttribute('aria-invalid', String(this.errors() !== null));
      if (this.isPassword()) element.setAttribute('type', this.revealed() ? 'text' : 'password');
    });
  }

  ngAfterContentInit(): void {
    const element = this.element().nativeElement;
    element.id = this.id;
    element.setAttribute('aria-describedby', `${this.id}-note`);
    this.isPassword.set(element.getAttribute('type') === 'password');
    if (this.isPassword()) element.style.paddingInlineEnd = '48px';

    const { control } = this.control();
    const follow = (): void => {
      // Only a submission shows a new error. One that appeared on leaving the field would move the
      // button from under the finger that is pressing it.
      const show = control?.touched && submitted.has(control.root);
      this.errors.set(show ? control.errors : null);
      this.length.set(typeof control?.value === 'string' ? textLength(control.value) : 0);
    };
    const following = control?.events.subscribe(follow);
    this.destroyRef.onDestroy(() => following?.unsubscribe());
    follow();
  }
}
