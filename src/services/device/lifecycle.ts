import { inject, Injectable } from '@angular/core';
import { ReplaySubject, Subject } from 'rxjs';
import { BRAND } from '../../shared/brand';
import { isPhone } from '../../shared/platform';
import { pathOfLink } from '../../utils/app-path';

@Injectable({ providedIn: 'root' })
export class Lifecycle {
  private readonly scheme = inject(BRAND).urlScheme;

  /** The app came back to the foreground. */
  readonly resumed = new Subject<void>();
  /** The app went to the background. Phones only. */
  readonly paused = new Subject<void>();
  /** A deep link's path. A late subscriber gets the latest, so also the one that started the app. */
  readonly linkOpened = new ReplaySubject<string>(1);

  constructor() {
    if (isPhone()) return;
    document.addEventListener('visibilitychange', () => {
      if (!document.hidden) this.resumed.next();
    });
  }

  /** What Android does when Back is pressed on an app's first screen. */
  async minimise(): Promise<void> {
    await (await import('@capacitor/app')).App.minimizeApp();
  }

  /** The phone keeps a link for the first listener, so this need not delay the first screen. */
  async listenToPhone(): Promise<void> {
    if (!isPhone()) return;
    const { App } = await import('@capacitor/app');
    let latest: string | undefined;
    const open = (url: string): void => {
      latest = url;
      const path = pathOfLink(url, this.scheme);
      if (path) this.linkOpened.next(path);
    };
    await Promise.all([
      App.addListener('pause', () => this.paused.next()),
      App.addListener('resume', () => this.resumed.next()),
      // Android hands its back button to the page, and so to Ionic, only while this has a listener.
      App.addListener('backButton', () => undefined),
      App.addListener('appUrlOpen', ({ url }) => open(url)),
    ]);
    // A link that starts the app usually arrives both ways.
    const launch = await App.getLaunchUrl();
    if (launch?.url && launch.url !== latest) open(launch.url);
  }
}
