import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { SessionApi } from '../../services/api/session.api';
import { AppUpdates } from '../../services/device/app-updates';
import { Lifecycle } from '../../services/device/lifecycle';
import { Network } from '../../services/device/network';
import { matchSystemBars } from '../../services/device/system-bars';
import { BRAND } from '../../shared/brand';
import { isOlderVersion } from '../../utils/version';
import { SessionStore } from './session.store';
import { SignOuts } from './sign-outs';
import { SettingsStore } from '../more/settings.store';
import { WAKE_UPS } from '../cache/wake-ups';

/** The app as a whole: its start, its theme, and whether it is too old for the server. */
@Injectable({ providedIn: 'root' })
export class ShellStore {
  private readonly api = inject(SessionApi);
  private readonly session = inject(SessionStore);
  private readonly signOuts = inject(SignOuts);
  private readonly settings = inject(SettingsStore);
  private readonly network = inject(Network);
  private readonly version = inject(BRAND).version;
  private readonly darkQuery = matchMedia('(prefers-color-scheme: dark)');
  private readonly systemIsDark = signal(this.darkQuery.matches);
  private readonly tooOld = signal(false);

  /** True once the first screen has been drawn. What that screen can do without waits for this. */
  readonly started = signal(false);
  readonly lifecycle = inject(Lifecycle);
  readonly updates = inject(AppUpdates);
  /** The tab bar is graphite in both themes, and lies under Android's navigation bar. */
  readonly tabBarShows = signal(false);
  readonly mustUpdate = this.tooOld.asReadonly();
  readonly theme = computed(() => {
    const chosen = this.settings.theme();
    if (chosen !== 'system') return chosen;
    return this.systemIsDark() ? 'dark' : 'light';
  });

  constructor() {
    this.darkQuery.addEventListener('change', ({ matches }) => this.systemIsDark.set(matches));
    effect((onCleanup) => {
      if (this.started())
        onCleanup(matchSystemBars(this.theme(), this.tabBarShows() ? 'dark' : this.theme()));
    });
    inject(WAKE_UPS).subscribe(() => {
      this.checkIn();
      void this.updates.keepOffline();
    });
  }

  start(): void {
    this.started.set(true);
    void this.lifecycle.listenToPhone();
    void this.network.listenToPhone();
    this.checkIn();
  }

  private checkIn(): void {
    void this.session.renew();
    void this.signOuts.catchUp();
    void this.checkVersion();
  }

  private async checkVersion(): Promise<void> {
    const status = await this.api.appStatus().catch(() => undefined);
    if (status) this.tooOld.set(isOlderVersion(this.version, status.minimumVersion));
  }
}
