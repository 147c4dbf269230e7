import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';

export interface Bar {
  value: number;
  /** Under the bar: a letter or two. */
  tick: string;
  /** The bar in words, for screen readers and as a tooltip. */
  text: string;
}

/** Thin luminous bars on dim tracks, the last one lit. To a screen reader it is a list. Size it with `--height`. */
@Component({
  selector: 'app-bar-chart',
  template: `
    <ol [attr.aria-label]="label()">
      @for (bar of bars(); track $index) {
        <li [title]="bar.text">
          <span class="track"><span class="bar" [style.height.%]="share(bar.value)"></span></span>
          <span class="tick figure" aria-hidden="true">{{ bar.tick }}</span>
          <span class="sr-only">{{ bar.text }}</span>
        </li>
      }
    </ol>
  `,
  styles: `
    :host {
      display: block;
    }
    ol {
      display: flex;
      margin: 0;
      padding: 0;
      list-style: none;
    }
    li {
      position: relative;
      display: grid;
      flex: 1;
      justify-items: center;
      gap: 6px;
      min-width: 0;
    }
    .track {
      display: flex;
      align-items: flex-end;
      width: 8px;
      height: var(--height, 96px);
      border-radius: 4px;
      background: var(--raised);
    }
    .bar {
      flex: 1;
      border-radius: inherit;
      background: var(--outline);
    }
    .tick {
      color: var(--quiet);
      font-size: min(0.75rem, 5vw);
      line-height: 1;
    }
    li:last-child .bar {
      background: var(--accent);
    }
    li:last-child .tick {
      color: var(--text);
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class BarChart {
  readonly bars = input.required<readonly Bar[]>();
  readonly label = input.required<string>();

  private readonly highest = computed(() => Math.max(...this.bars().map(({ value }) => value)));

  protected share(value: number): number {
    return value > 0 ? (value / this.highest()) * 100 : 0;
  }
}
