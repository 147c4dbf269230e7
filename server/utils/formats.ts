import type { Language } from '../../src/shared/contract/common';
import type { Operator } from '../../src/shared/contract/operator';
import { formatDay, formatInstant } from '../../src/utils/dates';
import { localeFor } from '../../src/utils/locale';
import { formatMoney, toDecimal } from '../../src/utils/money';

/** Values as one reader's language writes them. */
export interface Formats {
  readonly locale: string;
  money(minor: number, currency: string): string;
  /** "2026-11-20" gives "20 November 2026". */
  day(day: string): string;
  /** "2026-11" gives "November 2026". */
  month(month: string): string;
  /** "Fri 20 Nov, 09:30", in the operator's time zone. */
  instant(instant: string): string;
  /** "20 November 2026 at 09:30 CET", for what is kept as proof. */
  timestamp(instant: string): string;
}

export function formatsFor(language: Language, { country, timeZone }: Operator): Formats {
  const locale = localeFor(language, country);
  return {
    locale,
    money: (minor, currency) => formatMoney(toDecimal(minor, currency), currency, locale),
    day: (day) => formatDay(day, locale),
    month: (month) => formatDay(month, locale, 'month'),
    instant: (instant) => formatInstant(instant, locale, 'weekdayTime', timeZone),
    timestamp: (instant) => formatInstant(instant, locale, 'timestamp', timeZone),
  };
}
