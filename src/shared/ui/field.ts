import {
  ChangeDetectionStrategy,
  Component,
  computed,
  contentChild,
  ContentChild,
  DestroyRef,
  effect,
  ElementRef,
  inject,
  input,
  signal,
  type AfterContentInit,
} from '@angular/core';
import { NgControl } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import eyeOff from 'lucide-static/icons/eye-off.svg';
import eye from 'lucide-static/icons/eye.svg';
import { textLength } from '../../utils/text-length';
import { Translator, type TextParams } from '../i18n/translator';
import type { LengthLimit } from '../limits';
import { submitted } from '../forms';
import { focusField, isSelect, type IonField, type NativeField } from '../focus';
import { Icon } from './icon';
import { NumberPipe, TextPipe } from './pipes';

interface FieldErrors {
  server?: string;
  text?: { key: string; params?: TextParams };
}

let fields = 0;

/** Wraps one `ion-input`, `ion-textarea` or `ion-select` that has a form control, and gives it its label and error. */
@Component({
  selector: 'app-field',
  imports: [Icon, IonButton, NumberPipe, TextPipe],
  template: `
    <span class="label" [id]="id">{{ label() }}</span>
    <div class="box">
      <ng-content />
      @if (isPassword()) {
        <ion-button fill="clear" class="icon-btn" (click)="revealed.set(!revealed())">
          <app-icon [svg]="revealed() ? icons.eyeOff : icons.eye" />
          <span class="sr-only">{{ (revealed() ? 'shell.hidePassword' : 'shell.showPassword') | t }}</span>
        </ion-button>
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
    .label {
      font-size: 0.875rem;
      font-weight: 600;
    }
    .box {
      position: relative;
      display: flex;
      align-items: center;
    }
    ion-button {
      z-index: 3;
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
    :host(.invalid) {
      --field-border: var(--bad);
    }
    .error {
      color: var(--bad);
    }
  `,
  host: {
    '[class.invalid]': 'error()',
    '[class.password]': 'isPassword()',
    '(click)': 'focusFromLabel($event)',
  },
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
  private element!: IonField;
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

  /** Static, because Ionic hands these attributes to its native field once, before the first check. */
  @ContentChild(NgControl, { static: true, read: ElementRef })
  protected set wrapped({ nativeElement }: ElementRef<IonField>) {
    this.element = nativeElement;
    if (isSelect(nativeElement)) return;
    nativeElement.setAttribute('aria-labelledby', this.id);
    nativeElement.setAttribute('aria-describedby', `${this.id}-note`);
  }

  constructor() {
    effect(() => {
      const { element } = this;
      if (isSelect(element)) Object.assign(element, { label: this.label(), interface: 'popover' });
      else if (this.isPassword()) Object.assign(element, { type: this.revealed() ? 'text' : 'password' });
    });
  }

  /** Resolves to the native field, for placing the caret. */
  focus(options?: FocusOptions): Promise<NativeField | undefined> {
    return focusField(this.element, options);
  }

  protected focusFromLabel({ target }: Event): void {
    if ((target as Element).id === this.id) void this.focus();
  }

  ngAfterContentInit(): void {
    this.isPassword.set(this.element.getAttribute('type') === 'password');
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
