import { NgTemplateOutlet } from '@angular/common';
import {
  ChangeDetectionStrategy,
  Component,
  computed,
  contentChildren,
  Directive,
  inject,
  input,
  TemplateRef,
} from '@angular/core';
import { createAngularTable, getCoreRowModel, getSortedRowModel } from '@tanstack/angular-table';

/** `*column="heading; of: rows; sort: 'name'; align: 'end'; let row"`. `of` only gives `row` its type. */
@Directive({ selector: '[column]' })
export class Column<Row> {
  readonly column = input.required<string>();
  readonly columnOf = input.required<readonly Row[]>();
  /** Give it only to a list that is whole: a page of one is in the server's order. */
  readonly columnSort = input<keyof Row>();
  readonly columnAlign = input<'start' | 'end'>('start');
  readonly template = inject(TemplateRef);

  static ngTemplateContextGuard<Row>(
    _column: Column<Row>,
    _context: unknown,
  ): _context is { $implicit: Row } {
    return true;
  }
}

@Component({
  selector: 'staff-table',
  imports: [NgTemplateOutlet],
  template: `
    @if (rows().length === 0) {
      <ng-content />
    } @else {
      <div class="scroller" role="region" tabindex="0" [attr.aria-label]="label()">
        <table [attr.aria-label]="label()">
          <thead>
            <tr>
              @for (column of columns(); track column) {
                @let state = table.getColumn($index.toString());
                @let order = state?.getIsSorted();
                <th
                  scope="col"
                  [class]="column.columnAlign()"
                  [attr.aria-sort]="order ? orders[order] : null"
                >
                  @if (column.columnSort()) {
                    <button type="button" (click)="state?.toggleSorting()">{{ column.column() }}</button>
                  } @else {
                    {{ column.column() }}
                  }
                </th>
              }
            </tr>
          </thead>
          <tbody>
            @for (row of table.getRowModel().rows; track row.id) {
              <tr>
                @for (column of columns(); track column) {
                  <td [class]="column.columnAlign()">
                    <ng-container *ngTemplateOutlet="column.template; context: { $implicit: row.original }" />
                  </td>
                }
              </tr>
            }
          </tbody>
        </table>
      </div>
    }
  `,
  styleUrl: './table.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Table<Row extends object> {
  readonly label = input.required<string>();
  /** Not required: the table library reads it in a microtask, which may come before the first binding. */
  readonly rows = input<Row[]>([]);

  protected readonly orders = { asc: 'ascending', desc: 'descending' };
  protected readonly columns = contentChildren<Column<Row>>(Column);
  private readonly definitions = computed(() =>
    this.columns().map((column, index) => {
      const key = column.columnSort();
      return { id: String(index), accessorFn: (row: Row) => key && row[key] };
    }),
  );
  protected readonly table = createAngularTable<Row>(() => ({
    data: this.rows(),
    columns: this.definitions(),
    // By id, so that the focus stays in its row when the list is fetched again.
    getRowId: (row, index) => String('id' in row ? row.id : index),
    getCoreRowModel: getCoreRowModel(),
    getSortedRowModel: getSortedRowModel(),
  }));
}
