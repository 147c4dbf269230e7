import { NgTemplateOutlet } from '@angular/common';
import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  contentChild,
  Directive,
  type ElementRef,
  inject,
  input,
  signal,
  TemplateRef,
  viewChild,
} from '@angular/core';
import { dequal } from 'dequal/lite';
import { offsetOf, rowWindow } from '../../utils/row-window';
import { Page } from './page';

interface RowContext<T> {
  $implicit: T;
  index: number;
}

/** Marks a list's row, and names its items: `<a *appRow="let bill of bills()" class="row">`. */
@Directive({ selector: '[appRow]' })
export class Row<T> {
  readonly appRowOf = input.required<readonly T[]>();
  readonly template = inject<TemplateRef<RowContext<T>>>(TemplateRef);

  static ngTemplateContextGuard<T>(_row: Row<T>, _context: unknown): _context is RowContext<T> {
    return true;
  }
}

/**
 * The one list for anything that can grow. It must be inside `<app-page>`, which is what scrolls. Rows may
 * have any height, which the CDK's list does not allow: those drawn are measured, and the rest guessed.
 */
@Component({
  selector: 'app-virtual-list',
  imports: [NgTemplateOutlet],
  template: `
    @let items = row().appRowOf();
    @let drawn = window();
    @if (items.length > 0) {
      <div
        #list
        class="rows"
        role="list"
        [attr.aria-label]="label()"
        [style.padding-top.px]="drawn.above"
        [style.padding-bottom.px]="drawn.below"
      >
        @for (item of items.slice(drawn.start, drawn.end); track identify(item, window().start + $index)) {
          @let index = drawn.start + $index;
          <div role="listitem" [attr.aria-posinset]="index + 1" [attr.aria-setsize]="items.length">
            <ng-container *ngTemplateOutlet="row().template; context: { $implicit: item, index }" />
          </div>
        }
      </div>
    }
  `,
  styles: `
    :host {
      display: block;
      overflow-anchor: none;
    }
    [role='listitem'] {
      display: flow-root;
      contain: inline-size;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class VirtualList {
  readonly label = input.required<string>();
  /** Roughly, in pixels, until rows have been measured. Too low a guess draws rows that are out of sight. */
  readonly rowHeight = input(64);

  private readonly page = inject(Page);
  private readonly list = viewChild<ElementRef<HTMLElement>>('list');
  private readonly heights: (number | undefined)[] = [];
  private guess: number | undefined;
  private readonly heightOf = (index: number): number =>
    this.heights[index] ?? this.guess ?? this.rowHeight();
  /** Set anew with each measurement. */
  private readonly view = signal({ top: 0, height: innerHeight });

  protected readonly row = contentChild.required<Row<unknown>>(Row);
  protected readonly window = computed(
    () => rowWindow(this.row().appRowOf().length, this.heightOf, this.view()),
    { equal: dequal },
  );

  constructor() {
    afterRenderEffect((onCleanup) => {
      const [list, scroller] = [this.list()?.nativeElement, this.page.scroller().nativeElement];
      if (!list) return;
      const measure = (): void => this.measure(list, scroller);
      const resizes = new ResizeObserver(measure);
      resizes.observe(list);
      resizes.observe(scroller);
      scroller.addEventListener('scroll', measure, { passive: true });
      onCleanup(() => {
        resizes.disconnect();
        scroller.removeEventListener('scroll', measure);
      });
    });
  }

  /** Brings a row to the top of the screen. */
  scrollToIndex(index: number): void {
    const [list, scroller] = [this.list()?.nativeElement, this.page.scroller().nativeElement];
    if (!list) return;
    this.measure(list, scroller);
    scroller.scrollTop += offsetOf(index, this.heightOf) - this.view().top;
    this.measure(list, scroller);
  }

  /** An item with an `id` keeps its element, and so the focus, when the list is refreshed. */
  protected identify(item: unknown, index: number): unknown {
    return (item as { id?: unknown }).id ?? index;
  }

  private measure(list: HTMLElement, scroller: HTMLElement): void {
    // A screen in the back stack has no size, and must keep its rows for when it returns.
    if (scroller.clientHeight === 0) return;
    const visibleTop = scroller.getBoundingClientRect().top;
    let grownAbove = 0;
    for (const row of list.children) {
      const index = Number(row.getAttribute('aria-posinset')) - 1;
      const { height, top } = row.getBoundingClientRect();
      if (height === 0) continue;
      if (top < visibleTop && this.heights[index] === undefined) grownAbove += height - this.heightOf(index);
      this.heights[index] = height;
    }
    // Keeps what is being read in place when a row above it turns out taller than guessed.
    if (Math.abs(grownAbove) >= 1 && this.guess !== undefined) scroller.scrollTop += grownAbove;
    this.guess ??= median(this.heights.filter((height) => height !== undefined));
    this.view.set({ top: visibleTop - list.getBoundingClientRect().top, height: scroller.clientHeight });
  }
}

function median(values: number[]): number | undefined {
  return values.sort((a, b) => a - b)[values.length >> 1];
}
