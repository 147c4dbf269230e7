import { inject, Injectable } from '@angular/core';
import { DeviceLocation } from '../../services/device/location';
import { NotificationPermission } from '../../services/device/notification-permission';
import { WAKE_UPS } from '../cache/wake-ups';

/** The system permissions, as the welcome prompts and Settings ask for them. */
@Injectable({ providedIn: 'root' })
export class PermissionsStore {
  private readonly notificationPermission = inject(NotificationPermission);
  private readonly location = inject(DeviceLocation);

  readonly notifications = this.notificationPermission.state;

  constructor() {
    // The customer may be coming back from the system's settings.
    inject(WAKE_UPS).subscribe(() => void this.notificationPermission.check());
    void this.notificationPermission.check();
  }

  async askForNotifications(): Promise<void> {
    await this.notificationPermission.request();
  }

  async askForLocation(): Promise<void> {
    await this.location.request();
  }
}
