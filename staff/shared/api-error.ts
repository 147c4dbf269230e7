import type { Problem } from '../../src/shared/contract/common';
import { COMMON } from './texts/common.texts';

/** A request that did not succeed. It has no problem when our server was not heard. */
export class ApiError extends Error {
  constructor(
    readonly problem?: Problem,
    options?: ErrorOptions,
  ) {
    super(problem?.code ?? 'no-answer', options);
  }
}

export function problemOf(error: unknown): Problem | undefined {
  return error instanceof ApiError ? error.problem : undefined;
}

/** What to tell the person. A fault in the app itself also goes to the console. */
export function explain(error: unknown): string {
  if (error instanceof ApiError) return error.problem?.detail ?? COMMON.noConnection;
  console.error(error);
  return COMMON.failed;
}
