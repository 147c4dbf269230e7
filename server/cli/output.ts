import { Console } from 'node:console';
import { Writable } from 'node:stream';
import { StringDecoder } from 'node:string_decoder';
import { forTerminal } from '../utils/terminal-text';

type Cell = string | number | boolean | readonly string[] | undefined;

function guarded(output: NodeJS.WriteStream): Writable {
  const decoder = new StringDecoder();
  return new Writable({
    write(chunk: Buffer, _encoding, done) {
      output.write(forTerminal(decoder.write(chunk)));
      done();
    },
  });
}

/** After this, no command can hand customers' text to a terminal as control sequences, whatever it prints. */
export function guardConsole(): void {
  globalThis.console = new Console(guarded(process.stdout), guarded(process.stderr));
}

/** Standard output for a file's content, which is unchanged unless a terminal would show it. */
export function fileOutput(): Writable {
  return process.stdout.isTTY ? guarded(process.stdout) : process.stdout;
}

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}

/** Keeps a text on its line, so that it cannot pass for other lines of the output. */
export function printable(text: string): string {
  return text.replace(/[\p{Cc}\p{Bidi_Control}]+/gu, ' ');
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
