import { dayOf } from '../../../src/utils/dates';
import { MINUTE } from '../../utils/durations';
import { perServer, type Context } from '../plumbing/context';

const calendarOf = perServer(() => ({ minute: 0, today: '' }));

/** The operator's day. Worked out once a minute, since that costs more than the rest of a balance. */
export function todayOf(context: Context): string {
  const calendar = calendarOf(context);
  const minute = Math.floor(context.now().getTime() / MINUTE);
  if (calendar.minute !== minute) {
    Object.assign(calendar, { minute, today: dayOf(minute * MINUTE, context.operator.timeZone) });
  }
  return calendar.today;
}
