import { unimplemented, type Bridge } from '../bridge';

export class AppPlugin {
  readonly name = 'App';
  /** False while the app is in the background. */
  active = true;
  private launchUrl?: string;

  constructor(
    private readonly bridge: Bridge,
    private readonly system: { info: object; background(): Promise<void> },
  ) {}

  readonly methods = {
    getInfo: () => this.system.info,
    getState: () => ({ isActive: this.active }),
    getLaunchUrl: () => (this.launchUrl === undefined ? undefined : { url: this.launchUrl }),
    minimizeApp: () => (this.bridge.platform === 'ios' ? unimplemented() : this.system.background()),
    exitApp: () => {
      if (this.bridge.platform === 'ios') unimplemented();
      this.active = false;
      this.bridge.kill();
    },
  };

  coldStart() {
    this.active = true;
    this.launchUrl = undefined;
  }

  /** A link that starts the app arrives twice: as the launch URL, and as a retained event. */
  async openUrl(url: string) {
    // Android keeps the link that started the app; iOS reports the latest one.
    if (!this.bridge.running || this.bridge.platform === 'ios') this.launchUrl = url;
    await this.bridge.emit('App', 'appUrlOpen', { url }, { retain: true });
  }

  async setActive(isActive: boolean) {
    if (this.active === isActive) return;
    this.active = isActive;
    const event = isActive ? 'resume' : 'pause';
    await this.bridge.emit('App', 'appStateChange', { isActive });
    await this.bridge.emit('App', event);
    await this.bridge.inPage((event) => globalThis.Capacitor.triggerEvent(event, 'document'), event);
  }

  async pressBack(canGoBack: boolean) {
    if (this.bridge.platform === 'ios') throw new Error('An iPhone has no back button.');
    if (!this.bridge.hasListeners('App', 'backButton')) {
      if (canGoBack) await this.bridge.inPage(() => history.back());
      return;
    }
    await this.bridge.emit('App', 'backButton', { canGoBack });
    await this.bridge.inPage(() => globalThis.Capacitor.triggerEvent('backbutton', 'document'));
  }
}
