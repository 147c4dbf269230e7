// Impure, because the result follows the language as well as the input.
import { Pipe, type PipeTransform } from '@angular/core';
import { formatDay, formatInstant, formatRelative, type DateStyle } from '../../../src/utils/dates';
import { formatMoney } from '../../../src/utils/money';
import { BRAND } from '../brand';
import { locale } from '../language';

export function money(decimal: string, currency = BRAND.currency): string {
  return formatMoney(decimal, currency, locale());
}

@Pipe({ name: 'money', pure: false })
export class MoneyPipe implements PipeTransform {
  transform(decimal: string, currency?: string): string {
    return money(decimal, currency);
  }
}

/** A calendar day, a month or an instant. Instants are in the operator's time zone, wherever the desk is. */
@Pipe({ name: 'when', pure: false })
export class WhenPipe implements PipeTransform {
  transform(when: string, style?: DateStyle): string {
    return when.includes('T')
      ? formatInstant(when, locale(), style ?? 'dateTime', BRAND.timeZone)
      : formatDay(when, locale(), style ?? 'medium');
  }
}

@Pipe({ name: 'ago', pure: false })
export class AgoPipe implements PipeTransform {
  transform(instant: string): string {
    return formatRelative(instant, Date.now(), locale());
  }
}
