import type { DataUsage } from '../shared/contract/usage';
import { summariseUsage } from './data-usage';
import { daysBetween } from './dates';

/** The share of the allowance at which a customer is warned. */
export const HIGH_USAGE = 0.8;
/** Below this share, one busy weekend decides the pace. */
export const LEAST_USAGE_FOR_PACE = 0.4;
/** Running out only just before the reset is not worth a warning of its own. */
const LEAST_DAYS_WITHOUT = 3;

/** The day on which the data will run out, if the customer should hear of it before the usual warning. */
export function earlyWarningOf(usage: DataUsage, now: number, timeZone: string): string | undefined {
  const { share = 0, forecast } = summariseUsage(usage, now, timeZone);
  if (share < LEAST_USAGE_FOR_PACE || share >= HIGH_USAGE || !forecast || forecast.lasts) return undefined;
  return daysBetween(forecast.runsOutOn, usage.resetDate) >= LEAST_DAYS_WITHOUT
    ? forecast.runsOutOn
    : undefined;
}
