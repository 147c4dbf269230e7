import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { ListedSession } from '../../../shared/contract/session';
import { Translator } from '../../../shared/i18n/translator';
import { Page } from '../../../shared/ui/page';
import { InstantPipe, RelativePipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { SecurityStore } from '../../../store/more/security.store';
import { DeviceSignOut } from './device-sign-out';

@Component({
  selector: 'app-devices-page',
  imports: [
    DeviceSignOut,
    InstantPipe,
    IonButton,
    Page,
    RelativePipe,
    ResourceView,
    Row,
    TextPipe,
    VirtualList,
  ],
  template: `
    <app-page back="/more/settings" [heading]="'settings.devices.title' | t" [sources]="[store.sessions]">
      <app-resource [of]="store.sessions">
        <p class="pad quiet">{{ 'settings.devices.text' | t }}</p>
        <app-virtual-list [label]="'settings.devices.title' | t">
          <div *appRow="let device of store.sessions.value() ?? []" class="row">
            <span class="row-main">
              <span class="row-title">{{ nameOf(device) }}</span>
              <span class="row-sub">{{
                'settings.devices.since' | t: { day: device.createdAt | instant: 'medium' }
              }}</span>
              @if (!device.current) {
                <span class="row-sub">{{
                  'settings.devices.seen' | t: { time: device.lastSeenAt | relative }
                }}</span>
              }
            </span>
            <span class="row-end">
              @if (device.current) {
                <span class="lamp" data-tone="good">{{ 'settings.devices.current' | t }}</span>
              } @else {
                <ion-button fill="outline" size="small" (click)="leaving.set(device)">
                  {{ 'settings.signOut' | t }} <span class="sr-only">{{ nameOf(device) }}</span>
                </ion-button>
              }
            </span>
          </div>
        </app-virtual-list>
      </app-resource>
      @if (leaving(); as device) {
        <app-device-sign-out
          [deviceId]="device.id"
          [name]="nameOf(device)"
          (closed)="leaving.set(undefined)"
        />
      }
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class DevicesPage {
  private readonly translator = inject(Translator);

  protected readonly store = inject(SecurityStore);
  protected readonly leaving = signal<ListedSession | undefined>(undefined);

  protected nameOf(device: ListedSession): string {
    return device.deviceName ?? this.translator.t('settings.devices.unnamed');
  }
}
