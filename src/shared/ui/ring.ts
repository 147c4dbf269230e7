import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Tone } from './tone';

/** A proportion. Size it with `--size`; its content stands in the middle. */
@Component({
  selector: 'app-ring',
  template: `
    <svg
      viewBox="0 0 100 100"
      role="progressbar"
      [class.turning]="percent() === undefined"
      [attr.aria-label]="label()"
      [attr.aria-valuenow]="percent()"
    >
      <circle cx="50" cy="50" r="46" />
      @if (percent() !== 0) {
        <circle
          class="arc"
          cx="50"
          cy="50"
          r="46"
          pathLength="100"
          [style.stroke-dashoffset]="100 - (percent() ?? 25)"
        />
      }
    </svg>
    <ng-content />
  `,
  styles: `
    :host {
      position: relative;
      display: inline-grid;
      flex: none;
      place-content: center;
      place-items: center;
      width: var(--size, 4rem);
      max-width: 100%;
      aspect-ratio: 1;
      border-radius: 50%;
      text-align: center;
    }
    svg {
      position: absolute;
      inset: 0;
      rotate: -90deg;
      fill: none;
      stroke: var(--hairline);
      stroke-width: var(--stroke, 5);
    }
    .arc {
      stroke: var(--tone);
      stroke-linecap: round;
      stroke-dasharray: 100;
      transition: stroke-dashoffset var(--fade);
    }
    .turning {
      rotate: 0deg;
      animation: spin 1.2s linear infinite;
    }
  `,
  host: { '[attr.data-tone]': 'tone()' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Ring {
  /** From 0 to 1. Without it the ring turns, for a wait of unknown length. */
  readonly value = input<number>();
  readonly label = input.required<string>();
  readonly tone = input<Tone>('accent');

  protected readonly percent = computed(() => {
    const value = this.value();
    return value === undefined ? undefined : Math.round(Math.min(1, Math.max(0, value)) * 100);
  });
}
