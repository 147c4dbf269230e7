import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  CUSTOM_ELEMENTS_SCHEMA,
  input,
  output,
  signal,
  viewChild,
} from '@angular/core';
import { IonSegment } from '@ionic/angular/ion-segment';
import { defineCustomElement as defineSegmentButton } from '@ionic/core/components/ion-segment-button.js';
import { TextPipe } from './pipes';

defineSegmentButton();

export interface Segment<T> {
  value: T;
  /** A text key. */
  label: string;
}

/**
 * One choice of a few. It shows `value`, so the owner may turn a choice down. The class `subtle` takes
 * its box away, for a lesser choice under another.
 */
@Component({
  selector: 'app-segmented',
  imports: [IonSegment, TextPipe],
  schemas: [CUSTOM_ELEMENTS_SCHEMA],
  template: `
    <ion-segment
      mode="md"
      [swipeGesture]="false"
      [selectOnFocus]="true"
      [value]="value()"
      [attr.aria-label]="label()"
      (ionChange)="choose($event.detail.value)"
    >
      @for (option of options(); track option.value) {
        <ion-segment-button mode="md" [value]="option.value" [class.chosen]="option.value === value()">
          {{ option.label | t }}
        </ion-segment-button>
      }
    </ion-segment>
  `,
  styles: `
    ion-segment {
      display: flex;
      flex-wrap: wrap;
      border-radius: 8px;
      box-shadow: inset 0 0 0 1px var(--hairline);
      --background: var(--surface);
    }
    ion-segment-button {
      flex: 1 1 0;
      min-width: fit-content;
      min-height: 44px;
      font: inherit;
      font-size: 0.875rem;
      font-weight: 600;
      letter-spacing: 0;
      text-transform: none;
      white-space: normal;
      --border-radius: 8px;
      --color: var(--quiet);
      --color-checked: var(--text);
      --background-checked: color-mix(in srgb, var(--accent) 8%, var(--surface));
      --padding-start: 8px;
      --padding-end: 8px;
      --indicator-height: 0;
    }
    ion-segment-button::part(native) {
      min-width: 0;
      border-radius: 8px;
      outline-offset: -3px;
      pointer-events: auto;
    }
    .chosen {
      box-shadow: inset 0 0 0 1.5px var(--accent);
    }
    @container page (max-width: 26rem) {
      ion-segment:has(> :nth-child(4)) > * {
        flex-basis: auto;
        font-size: 0.8125rem;
        --padding-start: 4px;
        --padding-end: 4px;
      }
    }
    :host(.subtle) :is(ion-segment, .chosen) {
      box-shadow: none;
      --background: none;
      --background-checked: none;
    }
    :host(.subtle) .chosen {
      text-decoration: underline 2px var(--accent);
      text-underline-offset: 8px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Segmented<T extends string> {
  readonly label = input.required<string>();
  readonly options = input.required<readonly Segment<T>[]>();
  readonly value = input.required<T>();
  readonly valueChange = output<T>();

  private readonly segment = viewChild.required(IonSegment);
  private readonly choices = signal(0);

  constructor() {
    // Ionic has moved its mark already, and a binding that did not change will not move it back.
    afterRenderEffect(() => {
      if (this.choices() > 0) this.segment().value = this.value();
    });
  }

  protected choose(value: unknown): void {
    this.valueChange.emit(value as T);
    this.choices.update((count) => count + 1);
  }
}
