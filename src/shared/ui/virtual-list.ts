import {
  CdkVirtualForOf,
  CdkVirtualScrollableElement,
  CdkVirtualScrollViewport,
  VIRTUAL_SCROLL_STRATEGY,
  VIRTUAL_SCROLLABLE,
} from '@angular/cdk/scrolling';
import { NgTemplateOutlet } from '@angular/common';
import {
  ChangeDetectionStrategy,
  Component,
  contentChild,
  DestroyRef,
  Directive,
  ElementRef,
  inject,
  Injector,
  input,
  TemplateRef,
  viewChild,
} from '@angular/core';
import { MeasuredRows } from './measured-rows';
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

/** The page scrolls, not the list, so whatever stands above the list scrolls away with it. */
function pageScrollable(): CdkVirtualScrollableElement {
  const scrollable = Injector.create({
    parent: inject(Injector),
    providers: [{ provide: ElementRef, useValue: inject(Page).scroller() }, CdkVirtualScrollableElement],
  }).get(CdkVirtualScrollableElement);
  scrollable.ngOnInit();
  inject(DestroyRef).onDestroy(() => scrollable.ngOnDestroy());
  return scrollable;
}

/** The one list for anything that can grow. Rows may have any height. It must be inside `<app-page>`. */
@Component({
  selector: 'app-virtual-list',
  imports: [CdkVirtualScrollViewport, CdkVirtualForOf, NgTemplateOutlet],
  template: `
    @let items = row().appRowOf();
    @if (items.length > 0) {
      <cdk-virtual-scroll-viewport class="rows" role="list" [attr.aria-label]="label()">
        <div
          *cdkVirtualFor="let item of items; let index = index; trackBy: identify"
          role="listitem"
          [attr.aria-posinset]="index + 1"
          [attr.aria-setsize]="items.length"
        >
          <ng-container *ngTemplateOutlet="row().template; context: { $implicit: item, index }" />
        </div>
      </cdk-virtual-scroll-viewport>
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
  viewProviders: [
    { provide: VIRTUAL_SCROLLABLE, useFactory: pageScrollable },
    {
      provide: VIRTUAL_SCROLL_STRATEGY,
      useFactory: () =>
        new MeasuredRows(inject(Page).scroller().nativeElement, inject(VirtualList).rowHeight()),
    },
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class VirtualList {
  readonly label = input.required<string>();
  /** Roughly, in pixels, until rows have been measured. Too low a guess draws rows that are out of sight. */
  readonly rowHeight = input(64);

  private readonly viewport = viewChild(CdkVirtualScrollViewport);
  protected readonly row = contentChild.required<Row<unknown>>(Row);

  /** An item with an `id` keeps its element, and so the focus, when the list is refreshed. */
  protected readonly identify = (index: number, item: unknown): unknown =>
    (item as { id?: unknown }).id ?? index;

  /** Brings a row to the top of the screen. */
  scrollToIndex(index: number): void {
    this.viewport()?.scrollToIndex(index);
  }
}
