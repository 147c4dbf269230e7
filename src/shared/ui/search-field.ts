import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  input,
  model,
  viewChild,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonSearchbar } from '@ionic/angular/ion-searchbar';
import x from 'lucide-static/icons/x.svg';
import { LIMITS } from '../limits';
import { Icon } from './icon';
import { TextPipe } from './pipes';

/** Ionic names its field "search text" and its clear button "reset" in every language, so both are named here. */
@Component({
  selector: 'app-search',
  imports: [Icon, IonButton, IonSearchbar, TextPipe],
  template: `
    <ion-searchbar
      mode="md"
      enterkeyhint="search"
      showClearButton="never"
      [attr.maxlength]="maxLength"
      [placeholder]="hint() ?? label()"
      [value]="value()"
      (ionInput)="value.set($event.detail.value ?? '')"
    />
    @if (value()) {
      <ion-button fill="clear" class="icon-btn" (click)="value.set(''); focus()">
        <app-icon [svg]="x" />
        <span class="sr-only">{{ 'shell.clear' | t }}</span>
      </ion-button>
    }
  `,
  styles: `
    :host {
      position: relative;
      display: flex;
      align-items: center;
      --icon-size: 20px;
    }
    ion-button {
      position: absolute;
      right: 0;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SearchField {
  readonly label = input.required<string>();
  /** The placeholder, where the label is too long to be one. */
  readonly hint = input<string>();
  readonly value = model('');

  private readonly bar = viewChild.required(IonSearchbar);
  protected readonly x = x;
  protected readonly maxLength = LIMITS.search.max;

  constructor() {
    afterRenderEffect(() => {
      const label = this.label();
      void this.field().then((field) => field?.setAttribute('aria-label', label));
    });
  }

  async focus(): Promise<void> {
    (await this.field())?.focus({ preventScroll: true });
  }

  /** Missing if the screen has closed before Ionic drew it. */
  private field(): Promise<HTMLInputElement | undefined> {
    return this.bar().getInputElement();
  }
}
