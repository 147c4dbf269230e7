// These pipes are impure because their result follows the language as well as their input.
import { inject, Pipe, type PipeTransform } from '@angular/core';
import { formatDay, formatInstant, formatRelative, type DateStyle } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { BRAND } from '../brand';
import { isConnectionFailure, type Failure } from '../failure';
import { Translator, type TextParams } from '../i18n/translator';
import { Clock } from '../clock';

@Pipe({ name: 't', pure: false })
export class TextPipe implements PipeTransform {
  private readonly translator = inject(Translator);

  transform(key: string, params?: TextParams): string {
    return this.translator.t(key, params);
  }
}

@Pipe({ name: 'money', pure: false })
export class MoneyPipe implements PipeTransform {
  private readonly locale = inject(Translator).locale;
  private readonly currency = inject(BRAND).currency;

  transform(decimal: string, currency = this.currency): string {
    return formatMoney(decimal, currency, this.locale());
  }
}

const WITH_YEAR: Partial<Record<DateStyle, DateStyle>> = { dayMonth: 'long', short: 'medium' };

/** A calendar day or a month, which reads the same in every time zone. Another year than this is named. */
@Pipe({ name: 'day', pure: false })
export class DayPipe implements PipeTransform {
  private readonly locale = inject(Translator).locale;

  transform(day: string, style?: DateStyle): string {
    const isThisYear = day.startsWith(String(new Date().getFullYear()));
    return formatDay(day, this.locale(), (style && !isThisYear && WITH_YEAR[style]) || style);
  }
}

/** An instant, in the device's time zone unless another is given. */
@Pipe({ name: 'instant', pure: false })
export class InstantPipe implements PipeTransform {
  private readonly locale = inject(Translator).locale;

  transform(instant: string | number, style?: DateStyle, timeZone?: string): string {
    return formatInstant(instant, this.locale(), style, timeZone);
  }
}

@Pipe({ name: 'relative', pure: false })
export class RelativePipe implements PipeTransform {
  private readonly locale = inject(Translator).locale;
  private readonly clock = inject(Clock);

  transform(instant: string | number): string {
    // The clock only prompts the redraw: its last tick may lie before a post that was just written.
    this.clock.now();
    return formatRelative(instant, Date.now(), this.locale());
  }
}

const numberFormats = new Map<string, Intl.NumberFormat>();

/** A number with exactly so many decimals. */
@Pipe({ name: 'num', pure: false })
export class NumberPipe implements PipeTransform {
  private readonly locale = inject(Translator).locale;

  transform(value: number, decimals = 0): string {
    const key = `${this.locale()} ${decimals}`;
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    const format = numberFormats.get(key) ?? new Intl.NumberFormat(this.locale(), digits);
    numberFormats.set(key, format);
    return format.format(value);
  }
}

/** The server's own explanation where there is one, else "No connection" or the like. */
@Pipe({ name: 'failure', pure: false })
export class FailurePipe implements PipeTransform {
  private readonly translator = inject(Translator);

  transform(failure: Failure): string {
    if (isConnectionFailure(failure)) return this.translator.t('shell.noConnection');
    if (failure.kind === 'signed-out') return this.translator.t('shell.signInNeeded');
    return failure.problem?.detail ?? this.translator.t('shell.failed');
  }
}
