/** Stops a whole import or undo, with nothing changed. The message names the cause and the remedy. */
export class ImportRefused extends Error {
  constructor(
    message: string,
    readonly code: 'import_refused' | 'import_too_large' | 'import_conflict' = 'import_refused',
  ) {
    super(message);
  }
}

/**
 * Why a cell cannot be taken, as the rest of a sentence that begins with its value. It is returned
 * and not thrown, since a wrong column makes millions of them.
 */
export class Invalid {
  constructor(readonly reason: string) {}
}

/** A value with two readings, which another row of its column or a flag may settle. */
export class Ambiguous extends Invalid {}

/** Why a row cannot be taken. */
export class RowProblem<Field extends string = string> {
  constructor(
    readonly field: Field,
    readonly reason: string,
  ) {}
}

export function quote(value: string | number): string {
  const text = String(value);
  return JSON.stringify(text.length > 80 ? `${text.slice(0, 79)}…` : text);
}

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

export type Noun = readonly [one: string, many: string];

export function counted(count: number, [one, many]: Noun): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}
