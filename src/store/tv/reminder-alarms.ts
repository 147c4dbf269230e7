import { inject, Injectable, signal } from '@angular/core';
import { Alarms, type Alarm } from '../../services/device/alarms';
import { NotificationPermission } from '../../services/device/notification-permission';
import { Translator } from '../../shared/i18n/translator';
import { formatInstant, MINUTE_MS } from '../../utils/dates';
import { fullTitle } from '../../utils/programme-identity';
import { isPending, REMINDER_LEAD_MS, type Reminder } from '../../utils/reminders';

/**
 * - `late`: Android has not allowed exact alarms. `never`: notifications are off.
 * - `while-open`: a browser, where the page itself rings if it may not notify.
 */
export type Ringing = 'on-time' | 'late' | 'never' | 'while-open';

/** Keeps the system's alarms in line with the reminders, and knows whether they will ring. */
@Injectable({ providedIn: 'root' })
export class ReminderAlarms {
  private readonly alarms = inject(Alarms);
  private readonly permission = inject(NotificationPermission);
  private readonly translator = inject(Translator);
  private readonly known = signal<Ringing>(this.alarms.outliveApp ? 'on-time' : 'while-open');

  readonly ringing = this.known.asReadonly();

  /** Shows the system's prompt, if it still asks. A browser's can stay open for ever, so nothing waits for it. */
  async askPermission(onLateAnswer: () => void): Promise<void> {
    if ((await this.permission.check()) !== 'prompt') return;
    if (this.alarms.outliveApp) await this.permission.request();
    else void this.permission.request().then(onLateAnswer);
  }

  /** Sets these reminders' alarms again, whether or not the system still has them. False when they will not ring. */
  async set(reminders: readonly Reminder[]): Promise<boolean> {
    const isSet = await this.schedule(reminders).catch(() => undefined);
    if (this.alarms.outliveApp) this.known.set(isSet ?? 'never');
    return this.known() !== 'never';
  }

  cancel(reminders: readonly Reminder[]): Promise<void> {
    return this.alarms.cancel(reminders.map(({ localNotificationId }) => localNotificationId));
  }

  /** For alarms that an app killed at the wrong moment left behind. */
  cancelAllBut(reminders: readonly Reminder[]): Promise<void> {
    return this.alarms.cancelAllBut(reminders.map(({ localNotificationId }) => localNotificationId));
  }

  private async schedule(reminders: readonly Reminder[]): Promise<Ringing> {
    await this.translator.load('tv');
    if ((await this.permission.check()) !== 'granted') return 'never';
    if (!(await this.alarms.openChannel(this.translator.t('tv.reminders.channel')))) return 'never';
    const exact = await this.alarms.areExact();
    // An alarm in the past would ring at once.
    const pending = reminders.filter((reminder) => isPending(reminder, Date.now()));
    await this.alarms.schedule(
      pending.map((reminder) => this.toAlarm(reminder, exact)),
      exact,
    );
    return exact ? 'on-time' : 'late';
  }

  /** "In 15 minutes" stays true when the phone changes time zone, but not when the alarm or the news of a move is late. */
  private toAlarm({ localNotificationId, fireAt, programme, channelName }: Reminder, exact: boolean): Alarm {
    const time = formatInstant(programme.start, this.translator.locale(), 'time');
    const params = { channel: channelName, time, minutes: REMINDER_LEAD_MS / MINUTE_MS };
    const isOnTime = exact && fireAt === Date.parse(programme.start) - REMINDER_LEAD_MS;
    return {
      id: localNotificationId,
      at: fireAt,
      title: fullTitle(programme),
      body: this.translator.t(isOnTime ? 'tv.reminders.startsSoon' : 'tv.reminders.startsAt', params),
      target: { channelId: programme.channelId, programmeId: programme.id },
    };
  }
}
