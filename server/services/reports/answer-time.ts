import type { SupportTimes } from '../../../src/shared/contract/reports';
import { dayOf, instantAt } from '../../../src/utils/dates';
import { afterOpenMinutes, shopClock } from '../../../src/utils/opening-hours';
import { MINUTE } from '../../utils/durations';
import { scheduleOf, type Schedule } from '../places/shop-hours';
import { perServer, type Context } from '../plumbing/context';

/** A time to the minute would promise more than anyone knows. */
const STEP_MS = 15 * MINUTE;

const remembered = perServer((): { day?: string; schedule?: Schedule | undefined } => ({}));

/** By when staff will have answered what is written now. Null when the operator names no hours. */
export function answerExpectedBy(context: Context): Date | null {
  const { support, country, timeZone } = context.operator;
  if (support.hours === undefined) return null;
  const now = context.now();
  const known = remembered(context);
  const day = dayOf(now.getTime(), timeZone);
  if (known.day !== day)
    Object.assign(known, { day, schedule: scheduleOf(support.hours, { country, region: null }, now) });
  const from = Math.ceil(now.getTime() / STEP_MS) * STEP_MS;
  const minutes = Math.round(support.answerWithinHours * 60);
  const end = known.schedule && afterOpenMinutes(known.schedule, shopClock(from, timeZone), minutes);
  return end ? new Date(instantAt(end.date, end.time, timeZone)) : null;
}

export function readSupportTimes(context: Context): SupportTimes {
  return { answerExpectedBy: answerExpectedBy(context)?.toISOString() };
}
