import { Injectable, signal } from '@angular/core';

export type NotificationAccess = 'granted' | 'prompt' | 'denied' | 'unsupported';

/** Reminders and push share one system permission. */
@Injectable({ providedIn: 'root' })
export class NotificationPermission {
  private readonly known = signal<NotificationAccess | undefined>(undefined);

  /** The answer of the last `check` or `request`. It can change in the system's settings at any time. */
  readonly state = this.known.asReadonly();

  check(): Promise<NotificationAccess> {
    return this.ask('checkPermissions');
  }

  /** Shows the system's prompt, if it still asks. */
  request(): Promise<NotificationAccess> {
    return this.ask('requestPermissions');
  }

  private async ask(method: 'checkPermissions' | 'requestPermissions'): Promise<NotificationAccess> {
    let access: NotificationAccess;
    try {
      const { LocalNotifications } = await import('@capacitor/local-notifications');
      const { display } = await LocalNotifications[method]();
      access = display === 'prompt-with-rationale' ? 'prompt' : display;
    } catch {
      // The plugin throws in a browser that has no notifications.
      access = 'unsupported';
    }
    this.known.set(access);
    return access;
  }
}
