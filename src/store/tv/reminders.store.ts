import { computed, inject, Injectable } from '@angular/core';
import { Subject } from 'rxjs';
import { TvApi } from '../../services/api/tv.api';
import { Alarms, type AlarmTarget } from '../../services/device/alarms';
import type { Programme } from '../../shared/contract/tv';
import { Clock } from '../../shared/clock';
import { REMINDERS, SCHEDULE_CHANGES } from '../../storage/keys/tv.keys';
import {
  followSchedule,
  isPending,
  nextNotificationId,
  planReminder,
  withoutEnded,
  type Reminder,
  type Schedule,
  type ScheduleChange,
} from '../../utils/reminders';
import { Persistence } from '../cache/persistence';
import { ReminderAlarms } from './reminder-alarms';

export type ReminderOutcome = 'set' | 'cancelled' | 'too-late' | 'too-many' | 'blocked';

@Injectable({ providedIn: 'root' })
export class RemindersStore {
  private readonly api = inject(TvApi);
  private readonly system = inject(Alarms);
  private readonly alarms = inject(ReminderAlarms);
  private readonly clock = inject(Clock);
  private readonly saved = inject(Persistence).value(REMINDERS, []);
  private readonly savedChanges = inject(Persistence).value(SCHEDULE_CHANGES, []);
  private readonly pendingIds = computed(() => new Set(this.pending().map(({ programmeId }) => programmeId)));
  private turn: Promise<unknown> = Promise.resolve();
  private following: Promise<void> | undefined;

  /** With those that have rung or were dropped, and whose programme is still to end. */
  readonly all = this.saved.value;
  /** Soonest first. */
  readonly pending = computed(() =>
    this.all()
      .filter((reminder) => isPending(reminder, this.clock.now()))
      .sort((a, b) => a.fireAt - b.fireAt),
  );
  readonly ringing = this.alarms.ringing;
  /** What the schedule did to reminders, until the customer dismisses it. */
  readonly changes = this.savedChanges.value;
  readonly changed = new Subject<ScheduleChange[]>();

  isSet(programmeId: string): boolean {
    return this.pendingIds().has(programmeId);
  }

  toggle(programme: Programme, channelName: string): Promise<ReminderOutcome> {
    return this.inTurn(async () => {
      const all = withoutEnded(await this.saved.load(), Date.now());
      const others = all.filter(({ programmeId }) => programmeId !== programme.id);
      const existing = all.find(({ programmeId }) => programmeId === programme.id);
      if (existing && isPending(existing, Date.now())) {
        await this.alarms.cancel([existing]);
        await this.saved.set(others);
        return 'cancelled';
      }

      const plan = planReminder(Date.parse(programme.start), Date.now(), others);
      if ('refused' in plan) return plan.refused;
      await this.alarms.askPermission(() => void this.restore());
      const localNotificationId = nextNotificationId(all);
      const reminder = {
        programmeId: programme.id,
        fireAt: plan.fireAt,
        localNotificationId,
        programme,
        channelName,
      };
      // Permission that has just come back covers the earlier reminders too.
      if (!(await this.alarms.set(this.ringing() === 'never' ? [...others, reminder] : [reminder])))
        return 'blocked';
      await this.saved.set([...others, reminder]);
      return 'set';
    });
  }

  /** For a start, a resume or a reconnection. Alarms come first, since they need no network. */
  async catchUp(): Promise<void> {
    await this.restore();
    await this.follow();
  }

  /** Moves or drops reminders as the server's schedule says. Offline, they stay as they are. */
  follow(): Promise<void> {
    return (this.following ??= this.askServer().finally(() => (this.following = undefined)));
  }

  async allowExactAlarms(): Promise<void> {
    await this.system.openExactSetting();
    await this.restore();
  }

  async dismissChanges(): Promise<void> {
    await this.savedChanges.clear();
  }

  onTap(open: (target: AlarmTarget) => void): Promise<void> {
    return this.system.onTap(open);
  }

  private restore(): Promise<void> {
    return this.inTurn(async () => {
      const before = await this.saved.load();
      const reminders = withoutEnded(before, Date.now());
      if (reminders.length < before.length) await this.saved.set(reminders);
      if (reminders.length > 0) await this.alarms.set(reminders);
      await this.alarms.cancelAllBut(reminders);
    });
  }

  private async fetchSchedule(reminders: readonly Reminder[]): Promise<Schedule> {
    const asked = reminders.map(({ programmeId }) => programmeId);
    const found = await this.api.programmes(asked);
    const known = new Set(reminders.map(({ programme }) => `${programme.id} ${programme.channelId}`));
    const changedChannel = found.some(({ id, channelId }) => !known.has(`${id} ${channelId}`));
    const channels = changedChannel ? await this.api.channels() : [];
    return { asked, found, channelNames: new Map(channels.map(({ id, name }) => [id, name])) };
  }

  private async askServer(): Promise<void> {
    const schedule = await this.fetchSchedule(await this.saved.load()).catch(() => undefined);
    if (!schedule || schedule.asked.length === 0) return;
    await this.inTurn(async () => {
      const { reminders, changes } = followSchedule(await this.saved.load(), schedule, Date.now());
      const touched = changes.map(({ reminder }) => reminder);
      const isTouched = ({ reminder }: ScheduleChange): boolean =>
        touched.some(({ programmeId }) => programmeId === reminder.programmeId);
      await this.alarms.cancel(touched);
      await this.saved.set(reminders);
      if (changes.length === 0) return;
      await this.alarms.set(reminders);
      await this.savedChanges.update((earlier) => [
        ...earlier.filter((change) => !isTouched(change)),
        ...changes,
      ]);
      this.changed.next(changes);
    });
  }

  /** One change at a time, so that a tap during a sync leaves neither a lost nor a double alarm. */
  private inTurn<T>(change: () => Promise<T>): Promise<T> {
    const result = this.turn.then(change);
    this.turn = result.catch(() => undefined);
    return result;
  }
}
