import type { CdkVirtualScrollViewport, VirtualScrollStrategy } from '@angular/cdk/scrolling';
import { NEVER } from 'rxjs';

const BUFFER_PX = 240;

/**
 * The CDK's own strategy needs rows of one known height, which large text and long posts do not have.
 * This one measures the rows that it has drawn, and takes the others to be like the first of them.
 */
export class MeasuredRows implements VirtualScrollStrategy {
  readonly scrolledIndexChange = NEVER;

  private viewport: CdkVirtualScrollViewport | undefined;
  private heights: (number | undefined)[] = [];
  private guess: number | undefined;
  private readonly resizes = new ResizeObserver(() => this.layOut());

  constructor(
    private readonly scroller: HTMLElement,
    private readonly firstGuess: number,
  ) {}

  attach(viewport: CdkVirtualScrollViewport): void {
    this.viewport = viewport;
    this.resizes.observe(viewport._contentWrapper.nativeElement);
    this.resizes.observe(this.scroller);
    this.layOut();
  }

  detach(): void {
    this.resizes.disconnect();
    this.viewport = undefined;
  }

  onContentScrolled(): void {
    this.layOut();
  }

  onDataLengthChanged(): void {
    // The rows on screen are still the old ones, so there is nothing to measure yet.
    this.layOut(false);
  }

  onContentRendered(): void {
    // The resize observer reports new rows once they have a size.
  }

  onRenderedOffsetChanged(): void {
    // Only `layOut` moves the content.
  }

  scrollToIndex(index: number): void {
    this.scroller.scrollTop += this.offsetOf(index) - this.scrolledPast();
    this.layOut();
  }

  private layOut(measure = true): void {
    const { viewport, scroller } = this;
    // A screen in the back stack may have no size, and must keep its rows for when it returns.
    if (!viewport || scroller.clientHeight === 0) return;
    if (measure) this.measure(viewport._contentWrapper.nativeElement);

    const count = viewport.getDataLength();
    const total = this.offsetOf(count);
    const top = Math.min(this.scrolledPast(), total - scroller.clientHeight);
    let start = 0;
    let offset = 0;
    while (start < count - 1 && offset + this.heightOf(start) < top - BUFFER_PX)
      offset += this.heightOf(start++);
    // A list below the fold still draws a screenful, so that the keyboard can reach into it.
    const bottom = scroller.clientHeight + Math.max(top, 0) + BUFFER_PX;
    let end = start;
    for (let reached = offset; end < count && reached < bottom;) reached += this.heightOf(end++);

    viewport.setTotalContentSize(total);
    viewport.setRenderedRange({ start, end });
    viewport.setRenderedContentOffset(offset);
  }

  private measure(content: HTMLElement): void {
    const visibleTop = this.scroller.getBoundingClientRect().top;
    let grownAbove = 0;
    for (const row of content.children) {
      const index = Number(row.getAttribute('aria-posinset')) - 1;
      const { height, top } = row.getBoundingClientRect();
      if (height === 0) continue;
      if (top < visibleTop && this.heights[index] === undefined) grownAbove += height - this.heightOf(index);
      this.heights[index] = height;
    }
    // Keeps what is being read in place when a row above it turns out taller than guessed.
    if (Math.abs(grownAbove) >= 1 && this.guess !== undefined) this.scroller.scrollTop += grownAbove;
    if (this.guess === undefined) {
      const known = this.heights.filter((height) => height !== undefined).sort((a, b) => a - b);
      this.guess = known[known.length >> 1];
    }
  }

  private scrolledPast(): number {
    const list = this.viewport?.elementRef.nativeElement ?? this.scroller;
    return this.scroller.getBoundingClientRect().top - list.getBoundingClientRect().top;
  }

  private heightOf(index: number): number {
    return this.heights[index] ?? this.guess ?? this.firstGuess;
  }

  private offsetOf(index: number): number {
    let offset = 0;
    for (let row = 0; row < index; row++) offset += this.heightOf(row);
    return offset;
  }
}
