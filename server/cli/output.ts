type Cell = string | number | boolean | readonly string[] | undefined;

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}

/** Customers' text must not reach a terminal as control sequences. */
export function printable(text: string): string {
  return text.replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ');
}

/** Prints the items as JSON, or the named columns as an aligned table. */
export function printList<Column extends string>(
  items: readonly Partial<Record<Column, Cell>>[],
  columns: readonly Column[],
  { json }: { json?: boolean },
): void {
  if (json) return printJson(items);
  if (items.length === 0) return console.log('None.');
  const rows = [
    columns,
    ...items.map((item) => columns.map((column) => printable(String(item[column] ?? '')))),
  ];
  const widths = columns.map((_, index) =>
    rows.reduce((width, row) => Math.max(width, row[index]?.length ?? 0), 0),
  );
  for (const row of rows) {
    console.log(
      row
        .map((cell, index) => cell.padEnd(widths[index] ?? 0))
        .join('  ')
        .trimEnd(),
    );
  }
}
