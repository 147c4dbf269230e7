import { Refusal, type RefusalKind } from '../../utils/refusal';

/** Stops a whole import, with nothing changed. The message names the cause and the remedy. */
export class ImportRefused extends Refusal {
  constructor(
    message: string,
    override readonly kind: Extract<RefusalKind, 'invalid' | 'too-large' | 'conflict'> = 'invalid',
  ) {
    super(kind, 'import-refused', message);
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
