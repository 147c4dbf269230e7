import type { DataUsage } from '../shared/contract/usage';
import { addDays, addMonths, DAY_MS, dayOf, daysBetween, daysInMonth, startOfDay } from './dates';

/** One evening's streaming says little about a month. */
const SHORTEST_PACE_MS = 2 * DAY_MS;

export interface UsageSummary {
  usedMb: number;
  /** Undefined on an unlimited plan, as are `leftMb` and `share`. */
  allowanceMb?: number;
  leftMb?: number;
  /** How full the bar is, from 0 to 1. */
  share?: number;
  overMb: number;
  daysToReset: number;
  /** The figures belong to a period that has ended. */
  outdated: boolean;
  /** Undefined when there is nothing left to last, or too little of the period has passed to tell. */
  forecast?: { lasts: true } | { lasts: false; runsOutOn: string };
}

/** A network's correction can make a counter negative. */
export function clampMb(megabytes: number): number {
  return Math.max(0, megabytes);
}

/** A month before the reset; the last day of that month where it is shorter. */
function periodStart(resetDate: string): string {
  const month = addMonths(resetDate, -1);
  return addDays(`${month}-01`, Math.min(Number(resetDate.slice(8)), daysInMonth(month)) - 1);
}

function forecast(
  usage: DataUsage,
  usedShare: number,
  today: string,
  zone: string,
): UsageSummary['forecast'] {
  const start = startOfDay(periodStart(usage.resetDate), zone);
  const elapsed = Date.parse(usage.measuredAt) - start;
  if (elapsed < SHORTEST_PACE_MS) return undefined;
  const runsOut = start + elapsed / usedShare;
  if (runsOut >= startOfDay(usage.resetDate, zone)) return { lasts: true };
  const day = dayOf(runsOut, zone);
  return { lasts: false, runsOutOn: day < today ? today : day };
}

/** Days are the operator's, since the allowance resets at its midnight. */
export function summariseUsage(usage: DataUsage, now: number, timeZone: string): UsageSummary {
  const today = dayOf(now, timeZone);
  const usedMb = clampMb(usage.usedMb);
  const days = daysBetween(today, usage.resetDate);
  const measuredBeforeReset = Date.parse(usage.measuredAt) < startOfDay(usage.resetDate, timeZone);
  const outdated = days < 0 || (days === 0 && measuredBeforeReset);
  const basics = { usedMb, daysToReset: Math.max(0, days), outdated };
  if (usage.allowanceMb === undefined) return { ...basics, overMb: 0 };

  const allowanceMb = clampMb(usage.allowanceMb);
  const leftMb = clampMb(allowanceMb - usedMb);
  const share = usedMb === 0 ? 0 : Math.min(1, usedMb / Math.max(allowanceMb, usedMb));
  return {
    ...basics,
    allowanceMb,
    leftMb,
    share,
    overMb: clampMb(usedMb - allowanceMb),
    ...(leftMb > 0 && days > 0 && { forecast: forecast(usage, share, today, timeZone) }),
  };
}

const NEARLY_USED = 0.9;

/** The colour of a line's bar. */
export function usageTone({
  leftMb,
  share = 0,
}: {
  leftMb?: number;
  share?: number;
}): 'accent' | 'waiting' | 'bad' {
  if (leftMb === 0) return 'bad';
  return share >= NEARLY_USED ? 'waiting' : 'accent';
}
