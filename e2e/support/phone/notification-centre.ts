import { Rejection, unimplemented, type PhonePlatform } from './bridge';
import { Permission } from './permission';

export interface ShownNotification {
  kind: 'local' | 'push';
  id: number | string;
  title?: string;
  body?: string;
  /** A push on an iPhone is silent unless it names a sound. */
  silent?: boolean;
  /** What the plugin's "action performed" event carries when this is tapped. */
  payload: object;
}

/** What local and push notifications have in common: one permission, Android's channels, and the tray. */
export class NotificationCentre {
  readonly permission: Permission;
  readonly channels = new Map<string, object>([['default', { id: 'default', name: 'Default' }]]);
  shown: ShownNotification[] = [];
  /** False makes it Android 7, whose plugins refuse every call about a channel. */
  hasChannels = true;

  constructor(private readonly platform: PhonePlatform) {
    this.permission = new Permission(platform);
  }

  readonly channelMethods = {
    createChannel: (channel) => {
      this.requireChannels();
      if (!channel.id) throw new Rejection('Channel is missing an identifier.', 'OS-PLUG-LNOT-0015');
      if (!channel.name) throw new Rejection('Channel is missing a name.', 'OS-PLUG-LNOT-0016');
      this.channels.set(channel.id, channel);
    },
    deleteChannel: ({ id }) => {
      this.requireChannels();
      this.channels.delete(id);
    },
    listChannels: () => {
      this.requireChannels();
      return { channels: [...this.channels.values()] };
    },
  };

  show(notification: ShownNotification) {
    this.remove(({ id }) => id === notification.id);
    if (this.permission.granted) this.shown.push(notification);
  }

  remove(matches: (notification: ShownNotification) => boolean) {
    this.shown = this.shown.filter((notification) => !matches(notification));
  }

  private requireChannels() {
    if (this.platform === 'ios') unimplemented();
    if (!this.hasChannels) throw new Rejection('not available', 'UNAVAILABLE');
  }
}
