import { Rejection, unimplemented, type Bridge } from '../bridge';
import type { NotificationCentre } from '../notification-centre';

const IOS_PENDING_LIMIT = 64;
const INEXACT = 'Unable to schedule an exact alarm due to lack of permissions.';

interface Scheduled {
  id: number;
  title: string;
  body: string;
  channelId?: string;
  extra?: unknown;
  schedule?: { at?: Date | string; allowWhileIdle?: boolean };
  isExactNotification?: boolean;
  isExactMandatory?: boolean;
}

interface Alarm {
  id: number;
  at: Date;
  exact: boolean;
  notification: Scheduled;
}

export class LocalNotificationsPlugin {
  readonly name = 'LocalNotifications';
  /** Android's "Alarms and reminders" switch, off by default, and what the customer does on its screen. */
  readonly exactAlarms = { allowed: false, answer: true, timesAsked: 0 };
  /** The alarms that the system holds, soonest first. */
  pending: Alarm[] = [];
  /** Android's plugin keeps a list of its own. Fired notifications and lost alarms stay in it. */
  private readonly saved = new Map<number, Alarm>();
  readonly methods;

  constructor(
    private readonly bridge: Bridge,
    private readonly centre: NotificationCentre,
    private readonly now: () => number,
  ) {
    this.methods = {
      ...centre.channelMethods,
      checkPermissions: () => ({ display: centre.permission.state }),
      requestPermissions: () => ({
        display: centre.permission.request() === 'granted' ? 'granted' : 'denied',
      }),
      areEnabled: () => ({ value: centre.permission.granted }),
      checkExactNotificationSetting: () => this.exactSetting(),
      changeExactNotificationSetting: () => {
        if (this.android) this.askForExactAlarms();
        return this.exactSetting();
      },
      schedule: ({ notifications }) => this.schedule(notifications),
      cancel: ({ notifications }) => {
        if (!notifications?.length) this.refuseList();
        this.cancel(notifications.map(({ id }) => id));
      },
      cancelAll: () => this.cancel([...this.saved.keys()]),
      getPending: () => this.list(this.android ? [...this.saved.values()] : this.pending),
    };
  }

  /** Revoking exact alarms, or a forced stop, deletes the alarms without telling the app. */
  loseAlarms() {
    this.pending = [];
  }

  async fireDue() {
    const due = this.pending.filter(({ at }) => at.getTime() <= this.now());
    this.pending = this.pending.filter((alarm) => !due.includes(alarm));
    for (const { id, notification } of due) {
      const { title, body, channelId = 'default' } = notification;
      const payload = JSON.parse(JSON.stringify(notification));
      // Android drops a notification whose channel was never created.
      if (!this.android || !this.centre.hasChannels || this.centre.channels.has(channelId)) {
        this.centre.show({ kind: 'local', id, title, body, payload });
      }
      await this.bridge.emit(this.name, 'localNotificationReceived', payload);
    }
  }

  private get android() {
    return this.bridge.platform === 'android';
  }

  private async schedule(notifications?: Scheduled[]) {
    if (!notifications) this.refuseList();
    if (this.centre.permission.request() !== 'granted' && this.android) {
      throw new Rejection('Notifications are not enabled on this device.', 'OS-PLUG-LNOT-0005');
    }
    for (const notification of notifications) this.validate(notification);

    const wantExact = this.android ? notifications.filter((it) => it.isExactNotification !== false) : [];
    if (wantExact.length > 0 && !this.exactAlarms.allowed) this.askForExactAlarms();
    const inexact = wantExact.length > 0 && !this.exactAlarms.allowed;
    if (inexact && wantExact.some((it) => it.isExactMandatory))
      throw new Rejection(INEXACT, 'OS-PLUG-LNOT-0018');

    for (const notification of notifications) {
      const { id, schedule } = notification;
      // iOS reads only a Date; anything else fires at once.
      const at = this.android || schedule?.at instanceof Date ? schedule?.at : undefined;
      const exact = !this.android || (!inexact && wantExact.includes(notification));
      const alarm = { id, at: new Date(at ?? this.now()), exact, notification };
      this.cancel([id]);
      this.saved.set(id, alarm);
      this.pending.push(alarm);
    }
    this.pending.sort((a, b) => a.at.getTime() - b.at.getTime());
    if (!this.android) this.pending = this.pending.slice(0, IOS_PENDING_LIMIT);
    await this.fireDue();

    const warning = {
      code: 'OS-PLUG-LNOT-0017',
      message: `${INEXACT} Scheduled as an inexact alarm instead.`,
    };
    return { notifications: notifications.map(({ id }) => ({ id })), ...(inexact && { warning }) };
  }

  private validate({ id, title, body }: Scheduled) {
    if (!Number.isInteger(id))
      throw new Rejection('Notification is missing an identifier.', 'OS-PLUG-LNOT-0002');
    if (this.android && id !== (id | 0)) {
      throw new Rejection('The identifier must be a 32-bit integer.', 'OS-PLUG-LNOT-0009');
    }
    if (!this.android && (title === undefined || body === undefined)) {
      throw new Rejection('Unable to build the notification content.', 'OS-PLUG-LNOT-0003');
    }
  }

  private cancel(ids: number[]) {
    this.pending = this.pending.filter(({ id }) => !ids.includes(id));
    for (const id of ids) this.saved.delete(id);
  }

  private list(alarms: Alarm[]) {
    const notifications = alarms.map(({ id, at, notification: { title, body, extra } }) => ({
      id,
      title,
      body,
      extra,
      schedule: { at: at.toISOString() },
    }));
    return { notifications };
  }

  private askForExactAlarms() {
    this.exactAlarms.timesAsked++;
    this.exactAlarms.allowed = this.exactAlarms.answer;
  }

  private exactSetting() {
    return this.android ? { exact_alarm: this.exactAlarms.allowed ? 'granted' : 'denied' } : unimplemented();
  }

  private refuseList(): never {
    throw new Rejection(
      'Must provide a notifications array as the notifications option.',
      'OS-PLUG-LNOT-0001',
    );
  }
}
