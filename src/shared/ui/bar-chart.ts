import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';

export interface Bar {
  /** A negative one hangs below the line. */
  value: number;
  /** Above the bar: a few digits. */
  figure: string;
  /** Under the bar: a few letters. */
  tick: string;
  /** The bar in words, for screen readers and as a tooltip. */
  text: string;
  link?: string[] | undefined;
}

/**
 * Thin luminous bars on dim tracks, the last one lit. To a screen reader it is a list. Where the bars
 * do not fit at a thumb's width, it scrolls, and starts at its end. Size it with `--height`.
 */
@Component({
  selector: 'app-bar-chart',
  imports: [NgTemplateOutlet, RouterLink],
  template: `
    <ol data-truncates [attr.aria-label]="label()">
      @for (bar of bars(); track $index) {
        <ng-template #column>
          <span class="figure" aria-hidden="true">{{ bar.figure }}</span>
          <span class="track">
            <span class="bar" [class.below]="bar.value < 0" [style.inset-block]="insetOf(bar.value)"></span>
          </span>
          <span class="tick" aria-hidden="true">{{ bar.tick }}</span>
          <span class="sr-only">{{ bar.text }}</span>
        </ng-template>
        <li [title]="bar.text">
          @if (bar.link) {
            <a class="column" [routerLink]="bar.link"><ng-container *ngTemplateOutlet="column" /></a>
          } @else {
            <span class="column"><ng-container *ngTemplateOutlet="column" /></span>
          }
        </li>
      }
    </ol>
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: row-reverse;
      overflow-x: auto;
      scrollbar-width: thin;
      scrollbar-color: var(--raised) transparent;
    }
    ol {
      display: flex;
      flex: 1 0 auto;
      margin: 0;
      padding: 0;
      list-style: none;
    }
    li {
      flex: 1 0 auto;
      min-width: 2.75rem;
    }
    .column {
      position: relative;
      display: grid;
      justify-items: center;
      gap: 6px;
      padding: 8px 2px;
      border-radius: 8px;
      outline-offset: -2px;
      color: var(--quiet);
      font-size: 0.75rem;
      line-height: 1;
      text-decoration: none;
    }
    a:hover,
    a:active {
      background: color-mix(in srgb, var(--raised) 60%, transparent);
    }
    .figure {
      min-height: 1em;
    }
    .track {
      position: relative;
      width: 8px;
      height: var(--height, 96px);
      border-radius: 4px;
      background: var(--raised);
    }
    .bar {
      position: absolute;
      inset-inline: 0;
      border-radius: inherit;
      background: var(--outline);
    }
    li:last-child .column {
      color: var(--text);
    }
    li:last-child .bar {
      background: var(--accent);
    }
    li .column .bar.below {
      background: var(--good);
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class BarChart {
  readonly bars = input.required<readonly Bar[]>();
  readonly label = input.required<string>();

  private readonly range = computed(() => {
    const values = [0, ...this.bars().map(({ value }) => value)];
    return { top: Math.max(...values), bottom: Math.min(...values) };
  });

  /** The track that stays free above and below the bar. */
  protected insetOf(value: number): string {
    const { top, bottom } = this.range();
    if (top === bottom) return '100% 0';
    const percent = (part: number): number => (part / (top - bottom)) * 100;
    return `${percent(top - Math.max(value, 0))}% ${percent(Math.min(value, 0) - bottom)}%`;
  }
}
