import { inject, Pipe, type PipeTransform } from '@angular/core';
import { Translator } from '../../shared/i18n/translator';
import { GuideStore } from '../../store/tv/guide.store';
import { daysBetween, formatDay, type DateStyle } from '../../utils/dates';

const NEAR_DAYS = ['tv.today', 'tv.tomorrow'];

/** "Today", "Tomorrow", or the date. It is impure because it follows the language and the clock. */
@Pipe({ name: 'dayName', pure: false })
export class DayNamePipe implements PipeTransform {
  private readonly translator = inject(Translator);
  private readonly today = inject(GuideStore).today;

  transform(day: string, style: DateStyle = 'weekdayDay'): string {
    const near = NEAR_DAYS[daysBetween(this.today(), day)];
    return near ? this.translator.t(near) : formatDay(day, this.translator.locale(), style);
  }
}
