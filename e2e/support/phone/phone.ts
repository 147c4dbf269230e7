import { expect, type Page } from '@playwright/test';
import { Device } from '../device';
import type { Network, NetworkMode } from '../network';
import type { LaunchOptions, Preset } from '../preset';
import { serveAppFiles } from './app-files';
import { Bridge, type PhonePlatform } from './bridge';
import type { PhoneBuild } from './build';
import { handLinksToSystem } from './links';
import { NotificationCentre, type ShownNotification } from './notification-centre';
import { AppPlugin } from './plugins/app';
import { BiometricsPlugin } from './plugins/biometrics';
import { BrowserPlugin } from './plugins/browser';
import { FilesystemPlugin } from './plugins/filesystem';
import { GeolocationPlugin } from './plugins/geolocation';
import { LocalNotificationsPlugin } from './plugins/local-notifications';
import { NetworkPlugin, type ConnectionType } from './plugins/network';
import { PreferencesPlugin } from './plugins/preferences';
import { PushNotificationsPlugin } from './plugins/push-notifications';
import { SecureStoragePlugin } from './plugins/secure-storage';
import { SharePlugin } from './plugins/share';
import { SystemBarsPlugin } from './plugins/system-bars';

/** The app behind Capacitor's own bridge script, with a fake operating system on the other side. */
export class Phone extends Device {
  readonly app: AppPlugin;
  readonly browser: BrowserPlugin;
  readonly location: GeolocationPlugin;
  readonly notifications: NotificationCentre;
  readonly localNotifications: LocalNotificationsPlugin;
  readonly push: PushNotificationsPlugin;
  readonly share: SharePlugin;
  readonly biometrics = new BiometricsPlugin();
  readonly filesystem = new FilesystemPlugin();
  readonly preferences = new PreferencesPlugin();
  readonly secureStorage = new SecureStoragePlugin();
  readonly systemBars = new SystemBarsPlugin();
  /** The `tel:`, `mailto:`, `geo:` and web links that the app handed to other apps. */
  readonly openedLinks: string[] = [];

  private readonly bridge: Bridge;
  private readonly connection: NetworkPlugin;

  constructor(
    platform: PhonePlatform,
    page: Page,
    network: Network,
    private readonly build: PhoneBuild,
  ) {
    super(platform, page, network, build.apiUrl);
    const now = () => this.now();
    const system = {
      info: build.info,
      context: page.context(),
      background: () => this.background(),
      foreground: () => this.foreground(),
      openLink: (url: string) => this.openLink(url),
    };
    this.bridge = new Bridge(page, platform);
    this.app = new AppPlugin(this.bridge, system);
    this.browser = new BrowserPlugin(this.bridge, system);
    this.connection = new NetworkPlugin(this.bridge, network);
    this.location = new GeolocationPlugin(platform, now);
    this.notifications = new NotificationCentre(platform);
    this.localNotifications = new LocalNotificationsPlugin(this.bridge, this.notifications, now);
    this.push = new PushNotificationsPlugin(this.bridge, this.notifications, () => this.app.active);
    this.share = new SharePlugin(platform);
  }

  override async switchOn() {
    await super.switchOn();
    await serveAppFiles(this.cdp, (file) => this.build.read(file, this.push.firebase));
    await handLinksToSystem(this.page, 'webview', (url) => void this.openLink(url));
    await this.bridge.install([
      this.app,
      this.biometrics,
      this.browser,
      this.connection,
      this.filesystem,
      this.localNotifications,
      this.location,
      this.preferences,
      this.push,
      this.secureStorage,
      this.share,
      this.systemBars,
    ]);
    return this;
  }

  /** The arguments of every call of a plugin's method so far: `calls('Share.share')`. */
  calls(name: string) {
    return this.bridge.calls(name);
  }

  override async kill() {
    this.bridge.kill();
    this.app.coldStart();
    this.browser.url = undefined;
    await super.kill();
  }

  /** No customer restarts within milliseconds of a tap. `kill()` does not wait. */
  override async restart(path?: string) {
    await this.bridge.idle();
    await super.restart(path);
  }

  override async background() {
    await super.background();
    await this.app.setActive(false);
  }

  override async foreground() {
    if (!this.bridge.running) return this.start('/');
    await super.foreground();
    await this.app.setActive(true);
  }

  override async setNetwork(mode: NetworkMode, type: ConnectionType = this.connection.type) {
    this.connection.type = type;
    await super.setNetwork(mode);
    await this.connection.announce();
  }

  override async advanceClock(milliseconds: number) {
    await super.advanceClock(milliseconds);
    await this.localNotifications.fireDue();
  }

  /** Opens a link as the system would. One with the app's own scheme resumes the app, or starts it. */
  async openLink(url: string) {
    if (!url.startsWith(`${this.build.urlScheme}:`)) return void this.openedLinks.push(url);
    await this.app.openUrl(url);
    // Android's task drops the Custom Tab. On iOS the browser stays until the app closes it.
    if (this.platform === 'android') await this.browser.dismiss();
    await this.foreground();
  }

  /** Taps a notification in the tray, by default the newest. That resumes the app, or starts it. */
  async tapNotification(notification: ShownNotification | undefined = this.notifications.shown.at(-1)) {
    if (!notification) throw new Error('The tray holds no notification.');
    this.notifications.remove((shown) => shown === notification);
    const { kind, payload } = notification;
    const plugin = kind === 'push' ? this.push : this.localNotifications;
    const action = { actionId: 'tap', notification: payload };
    await this.bridge.emit(plugin.name, `${kind}NotificationActionPerformed`, action, { retain: true });
    await this.foreground();
  }

  /** Lets the page reach under the system bars, as Capacitor does from Android 15, until the app restarts. */
  async extendUnderBars() {
    await this.page.evaluate(() => {
      for (const side of ['top', 'bottom'])
        document.documentElement.style.setProperty(`--safe-area-inset-${side}`, '24px');
    });
  }

  async pressBack() {
    const { currentIndex } = await this.cdp.send('Page.getNavigationHistory');
    await this.app.pressBack(currentIndex > 0);
  }

  /** The app listens to the phone from just after its first frame, sooner than anyone could press a button. */
  protected override async start(path: string) {
    await super.start(path);
    // The fake phone's own tests run a page that is not the app.
    if ((await this.page.locator('app-root').count()) === 0) return;
    const listens = () =>
      this.bridge.hasListeners('App', 'backButton') &&
      this.bridge.hasListeners('Network', 'networkStatusChange');
    await expect.poll(listens, { message: 'the app listens to the phone', intervals: [10] }).toBe(true);
  }

  protected override async store({ preferences, secrets }: Preset, { firstRun }: LaunchOptions) {
    for (const [key, value] of preferences) this.preferences.values.set(key, value);
    for (const [key, value] of secrets) this.secureStorage.values.set(`capacitor-storage_${key}`, value);
    if (firstRun) this.location.permission.state = this.notifications.permission.state = 'prompt';
  }
}
