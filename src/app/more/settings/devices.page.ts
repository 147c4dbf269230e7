import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import type { SignedInDevice } from '../../../shared/contract/session';
import { toFailure } from '../../../shared/failure';
import { Translator } from '../../../shared/i18n/translator';
import { Confirm } from '../../../shared/ui/confirm';
import { Page } from '../../../shared/ui/page';
import { InstantPipe, RelativePipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Toasts } from '../../../shared/ui/toasts';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { SecurityStore } from '../../../store/security.store';

@Component({
  selector: 'app-devices-page',
  imports: [InstantPipe, Page, RelativePipe, ResourceView, Row, TextPipe, VirtualList],
  template: `
    <app-page back="/more/settings" [heading]="'settings.devices.title' | t" [sources]="[store.devices]">
      <app-resource [of]="store.devices">
        <p class="pad quiet">{{ 'settings.devices.text' | t }}</p>
        <app-virtual-list [label]="'settings.devices.title' | t">
          <div *appRow="let device of store.devices.value() ?? []" class="row">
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
                <button type="button" class="btn compact" (click)="signOut(device)">
                  {{ 'settings.signOut' | t }} <span class="sr-only">{{ nameOf(device) }}</span>
                </button>
              }
            </span>
          </div>
        </app-virtual-list>
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class DevicesPage {
  private readonly confirm = inject(Confirm);
  private readonly toasts = inject(Toasts);
  private readonly translator = inject(Translator);

  protected readonly store = inject(SecurityStore);

  protected nameOf(device: SignedInDevice): string {
    return device.deviceName ?? this.translator.t('settings.devices.unnamed');
  }

  protected async signOut(device: SignedInDevice): Promise<void> {
    const params = { name: this.nameOf(device) };
    const question = { title: 'settings.devices.question', message: 'settings.devices.effect', params };
    if (!(await this.confirm.ask({ ...question, confirm: 'settings.signOut', danger: true }))) return;
    try {
      await this.store.signOutDevice(device.id);
      this.toasts.show('settings.devices.done', params);
    } catch (error) {
      this.toasts.show(toFailure(error));
    }
  }
}
