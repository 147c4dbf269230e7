import type { Problem } from './contract/common';

export interface Failure {
  /**
   * - `offline`, `timeout`, `portal`: our server was not heard. A portal answered in its place.
   * - `refused`: a 4xx. `server`: a 5xx.
   * - `signed-out`: nobody is signed in, or the customer who asked no longer is.
   * - `unexpected`: a fault in the app.
   */
  kind: 'offline' | 'timeout' | 'portal' | 'refused' | 'server' | 'signed-out' | 'unexpected';
  /** Always there when refused, and when our own server explained its 5xx. */
  problem?: Problem;
}

export class RequestError extends Error {
  constructor(
    readonly failure: Failure,
    options?: ErrorOptions,
  ) {
    super(`Request failed: ${failure.problem?.code ?? failure.kind}`, options);
  }
}

export function toFailure(error: unknown): Failure {
  if (error instanceof RequestError) return error.failure;
  console.error(error);
  return { kind: 'unexpected' };
}

/** The `code` with which the server turned a request down, if it did. */
export function problemCode(error: unknown): string | undefined {
  return error instanceof RequestError ? error.failure.problem?.code : undefined;
}

export function isConnectionFailure({ kind }: Failure): boolean {
  return kind === 'offline' || kind === 'timeout' || kind === 'portal';
}
