import { HOUR_MS } from './dates';

/** Provisioning usually answers within minutes. */
const LATE_AFTER_MS = 2 * HOUR_MS;

export function isOrderLate(placedAt: string, now: number): boolean {
  return now - Date.parse(placedAt) > LATE_AFTER_MS;
}
