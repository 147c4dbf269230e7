import { inject, Injectable } from '@angular/core';
import type { Programme } from '../../shared/contract/tv';
import { Translator } from '../../shared/i18n/translator';
import type { BellState } from '../../shared/ui/bell';
import { Clock } from '../../shared/clock';
import { Toasts } from '../../shared/ui/toasts';
import { GuideStore } from '../../store/tv/guide.store';
import { RemindersStore } from '../../store/tv/reminders.store';
import { formatInstant } from '../../utils/dates';
import { MAX_REMINDERS, REMINDER_LEAD_MS } from '../../utils/reminders';

/** What every bell shows, does and says. */
@Injectable({ providedIn: 'root' })
export class ReminderSwitch {
  private readonly reminders = inject(RemindersStore);
  private readonly guide = inject(GuideStore);
  private readonly toasts = inject(Toasts);
  private readonly clock = inject(Clock);
  private readonly locale = inject(Translator).locale;

  stateOf({ id, start }: Programme): BellState {
    if (this.reminders.isSet(id)) return this.reminders.ringing() === 'never' ? 'muted' : 'on';
    return Date.parse(start) - REMINDER_LEAD_MS <= this.clock.now() ? 'late' : 'off';
  }

  async toggle(programme: Programme): Promise<void> {
    const channelName = this.guide.channel(programme.channelId)?.name ?? programme.channelId;
    const outcome = await this.reminders.toggle(programme, channelName);
    if (outcome !== 'set')
      return this.toasts.show(`tv.reminders.outcome.${outcome}`, { count: MAX_REMINDERS });

    const ringing = this.reminders.ringing();
    const time = formatInstant(Date.parse(programme.start) - REMINDER_LEAD_MS, this.locale(), 'weekdayTime');
    const allow = { label: 'tv.reminders.allow', run: () => void this.reminders.allowExactAlarms() };
    this.toasts.show(`tv.reminders.set.${ringing}`, { time }, ringing === 'late' ? allow : undefined);
  }
}
