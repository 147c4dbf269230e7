import { Injectable, signal } from '@angular/core';
import { Subject } from 'rxjs';
import { isPhone } from '../../shared/platform';

/** Hints only. Android reports "disconnected" behind a captive portal, so never hold a request back. */
@Injectable({ providedIn: 'root' })
export class Network {
  private readonly connected = signal(navigator.onLine);
  private connection: string | undefined;

  readonly online = this.connected.asReadonly();
  /** The device is online again, or moved between Wi-Fi and mobile data. */
  readonly reconnected = new Subject<void>();

  constructor() {
    if (isPhone()) return;
    addEventListener('online', () => this.report(true));
    addEventListener('offline', () => this.report(false));
  }

  /** Always false in a browser, which cannot tell. */
  async isOnWifi(): Promise<boolean> {
    if (!isPhone()) return false;
    const plugin = await import('@capacitor/network');
    return (await plugin.Network.getStatus()).connectionType === 'wifi';
  }

  async listenToPhone(): Promise<void> {
    if (!isPhone()) return;
    const plugin = await import('@capacitor/network');
    await plugin.Network.addListener('networkStatusChange', (status) =>
      this.report(status.connected, status.connectionType),
    );
    const status = await plugin.Network.getStatus();
    // The connection may have come back between the app's first requests and this listener.
    this.connection ??= status.connectionType;
    this.report(status.connected, status.connectionType);
  }

  // Android repeats its report whenever the signal's strength changes.
  private report(connected: boolean, connection?: string): void {
    const changed = connected !== this.connected() || connection !== this.connection;
    this.connected.set(connected);
    this.connection = connection;
    if (connected && changed) this.reconnected.next();
  }
}
