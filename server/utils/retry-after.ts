import { SECOND } from './durations';

/** How long a provider asks us to wait. After a 429 without a `Retry-After`, that is a minute. */
export function retryAfterMs(status: number, header: string | null | undefined): number | undefined {
  const asked = header ?? '';
  const waitMs = /^\d+$/.test(asked) ? Number(asked) * SECOND : Date.parse(asked) - Date.now();
  if (waitMs >= 0) return waitMs;
  return status === 429 ? 60 * SECOND : undefined;
}
