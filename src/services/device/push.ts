import { inject, Injectable } from '@angular/core';
import { BRAND } from '../../shared/brand';
import { platform } from '../../shared/platform';
import { whereChannelsExist } from './android-channels';

export interface PushListeners {
  token(token: string): void;
  received(data: unknown): void;
  tapped(data: unknown): void;
}

@Injectable({ providedIn: 'root' })
export class Push {
  /** Browsers have `WebPush` instead, and registering crashes a phone build that lacks Firebase's files. */
  readonly available = inject(BRAND).pushPlatforms.some((each) => each === platform());

  /** A tap that started the app is kept by the plugin until now. */
  async listen(listeners: PushListeners): Promise<void> {
    const { PushNotifications: push } = await import('@capacitor/push-notifications');
    await Promise.all([
      push.addListener('registration', ({ value }) => listeners.token(value)),
      push.addListener('pushNotificationReceived', ({ data }) => listeners.received(data)),
      push.addListener('pushNotificationActionPerformed', ({ notification }) =>
        listeners.tapped(notification.data),
      ),
    ]);
  }

  /** The token arrives through the listener, or never. `channels` are Android's, by id, with their names. */
  async register(channels: Record<string, string>): Promise<void> {
    const { PushNotifications: push } = await import('@capacitor/push-notifications');
    if (platform() === 'android') {
      for (const [id, name] of Object.entries(channels))
        await whereChannelsExist(() => push.createChannel({ id, name, importance: 3 }));
    }
    await push.register();
  }

  async clearDelivered(): Promise<void> {
    const { PushNotifications: push } = await import('@capacitor/push-notifications');
    await push.removeAllDeliveredNotifications();
  }
}
