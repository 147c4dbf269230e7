import { randomUUID } from 'node:crypto';
import { FOREGROUND_PRESENTATION } from '../../../../scripts/native/push-presentation';
import type { Bridge } from '../bridge';
import type { NotificationCentre } from '../notification-centre';

/** The parts of an FCM v1 message that reach a phone. */
interface Message {
  notification?: { title?: string; body?: string };
  data?: Record<string, string>;
  apns?: { payload?: { aps?: { sound?: string } } };
}

export class PushNotificationsPlugin {
  readonly name = 'PushNotifications';
  token = `fcm-${randomUUID()}`;
  /** Registration ends in `registrationError`. */
  fails = false;
  /** Whether the build has Firebase configuration. Set it before the launch. */
  firebase = true;
  readonly methods;

  constructor(
    private readonly bridge: Bridge,
    private readonly centre: NotificationCentre,
    private readonly inForeground: () => boolean,
  ) {
    this.methods = {
      ...centre.channelMethods,
      checkPermissions: () => ({ receive: centre.permission.state }),
      requestPermissions: () => ({ receive: centre.permission.request() }),
      register: () => {
        if (!this.firebase) throw new Error('Registering without Firebase configuration crashes the app.');
        void this.announceToken();
      },
      unregister: () => {
        this.token = `fcm-${randomUUID()}`;
      },
      removeAllDeliveredNotifications: () => centre.remove(() => true),
    };
  }

  /** FCM replaces a token from time to time. */
  async renewToken() {
    this.token = `fcm-${randomUUID()}`;
    await this.announceToken();
  }

  /** In the foreground a message reaches the app's code. It waits in the tray otherwise, or if the build says so. */
  async deliver({ notification, data = {}, apns }: Message) {
    const id = randomUUID();
    const whole = { id, ...notification, data };
    const inForeground = this.bridge.running && this.inForeground();
    if (inForeground) {
      if (!notification && !this.android) return;
      await this.bridge.emit(this.name, 'pushNotificationReceived', whole, { retain: this.android });
    }
    const presented = FOREGROUND_PRESENTATION.some((option) => ['alert', 'banner', 'list'].includes(option));
    if (notification && (!inForeground || presented)) {
      const silent = !this.android && !apns?.payload?.aps?.sound;
      // A tap on Android hands over the data alone, without the notification's title and body.
      this.centre.show({
        kind: 'push',
        id,
        ...notification,
        silent,
        payload: this.android ? { id, data } : whole,
      });
    }
  }

  private get android() {
    return this.bridge.platform === 'android';
  }

  private announceToken() {
    const options = { retain: this.android };
    return this.fails
      ? this.bridge.emit(this.name, 'registrationError', { error: 'SERVICE_NOT_AVAILABLE' }, options)
      : this.bridge.emit(this.name, 'registration', { value: this.token }, options);
  }
}
