import { Injectable } from '@angular/core';
import { LocalNotifications } from '@capacitor/local-notifications';
import { isPhone, platform } from '../../shared/platform';
import { whereChannelsExist } from './android-channels';

const CHANNEL_ID = 'reminders';
const HIGH_IMPORTANCE = 4;

export interface Alarm {
  id: number;
  /** Epoch milliseconds. */
  at: number;
  title: string;
  body: string;
  target: AlarmTarget;
}

/** What a tap on the notification opens. */
export interface AlarmTarget {
  channelId: string;
  programmeId: string;
}

function targetOf({ extra }: { extra?: unknown }): AlarmTarget | undefined {
  const target = extra as Partial<AlarmTarget> | null | undefined;
  return target?.programmeId && target.channelId ? (target as AlarmTarget) : undefined;
}

/** The system's local notifications, as programme reminders use them. */
@Injectable({ providedIn: 'root' })
export class Alarms {
  private readonly isAndroid = platform() === 'android';

  /** A browser keeps an alarm only while the page is open. */
  readonly outliveApp = isPhone();

  /** Creates Android's channel, without which a notification is dropped. False when the customer turned it off. */
  async openChannel(name: string): Promise<boolean> {
    const listed = this.isAndroid && (await whereChannelsExist(() => LocalNotifications.listChannels()));
    if (!listed) return true;
    const existing = listed.channels.find(({ id }) => id === CHANNEL_ID);
    if (existing?.name !== name) {
      await LocalNotifications.createChannel({
        id: CHANNEL_ID,
        name,
        importance: HIGH_IMPORTANCE,
        vibration: true,
      });
    }
    return Number(existing?.importance) !== 0;
  }

  /** Without Android's "Alarms and reminders" permission, an alarm can be an hour late. */
  async areExact(): Promise<boolean> {
    return (
      !this.isAndroid || (await LocalNotifications.checkExactNotificationSetting()).exact_alarm === 'granted'
    );
  }

  async openExactSetting(): Promise<void> {
    await LocalNotifications.changeExactNotificationSetting();
  }

  /** Replaces alarms of the same ids. Asking for `exact` without the permission would open the system's settings. */
  async schedule(alarms: readonly Alarm[], exact: boolean): Promise<void> {
    if (alarms.length === 0) return;
    // The browser's version adds a second alarm where a phone replaces the first.
    if (!this.outliveApp) await this.cancel(alarms.map(({ id }) => id));
    await LocalNotifications.schedule({
      notifications: alarms.map(({ id, at, title, body, target }) => ({
        id,
        title,
        body,
        extra: target,
        schedule: { at: new Date(at), allowWhileIdle: true },
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        // iOS is silent unless a sound is named, and plays its default when the bundle has no such file.
        ...(platform() === 'ios' && { sound: 'default' }),
        foreground: true,
        isExactNotification: exact,
      })),
    });
  }

  async cancel(ids: readonly number[]): Promise<void> {
    if (ids.length > 0) await LocalNotifications.cancel({ notifications: ids.map((id) => ({ id })) });
  }

  /** Android's list also has alarms that rang or were lost, so it cannot tell which are still set. */
  async cancelAllBut(kept: readonly number[]): Promise<void> {
    const { notifications } = await LocalNotifications.getPending();
    await this.cancel(
      notifications.filter((each) => targetOf(each) && !kept.includes(each.id)).map(({ id }) => id),
    );
  }

  /** A tap that started the app is delivered as soon as this listens. */
  async onTap(open: (target: AlarmTarget) => void): Promise<void> {
    await LocalNotifications.addListener('localNotificationActionPerformed', ({ actionId, notification }) => {
      const target = targetOf(notification);
      if (target && actionId === 'tap') open(target);
    });
  }
}
