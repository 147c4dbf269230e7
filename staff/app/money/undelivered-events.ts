import { JsonPipe } from '@angular/common';
import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import webhook from 'lucide-static/icons/webhook.svg';
import { COMMON } from '../../shared/texts/common.texts';
import { MONEY } from '../../shared/texts/money.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Empty } from '../../shared/ui/empty';
import { Loaded } from '../../shared/ui/loaded';
import { WhenPipe } from '../../shared/ui/pipes';
import { Column, Table } from '../../shared/ui/table';
import { MoneyStore } from '../../store/money.store';

@Component({
  selector: 'staff-undelivered-events',
  imports: [Column, Empty, IonButton, JsonPipe, Loaded, Table, WhenPipe],
  template: `
    <staff-loaded [query]="store.events">
      @let events = store.events.items();
      <staff-table [label]="t.events" [rows]="events">
        <span *column="t.when of events; let event" class="figure quiet">{{ event.timestamp | when }}</span>
        <details *column="t.event of events; let event">
          <summary>
            <code>{{ event.type }}</code>
          </summary>
          <code class="prose quiet">{{ event.data | json }}</code>
        </details>
        <span
          *column="t.lastError of events; let event"
          class="toned"
          [attr.data-tone]="event.lastError ? 'bad' : 'quiet'"
          >{{ event.lastError ?? t.notTried }}</span
        >
        <ion-button
          *column="common.actions of events; align: 'end'; let event"
          size="small"
          fill="clear"
          (click)="resend(event.id)"
          >{{ t.resend }}</ion-button
        >
        <staff-empty [icon]="webhook" [text]="t.noEvents" />
      </staff-table>
    </staff-loaded>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class UndeliveredEvents {
  private readonly dialogs = inject(Dialogs);

  protected readonly store = inject(MoneyStore);
  protected readonly t = MONEY;
  protected readonly common = COMMON;
  protected readonly webhook = webhook;

  protected async resend(id: string): Promise<void> {
    await this.dialogs.attempt(this.store.resendEvent(id).then(() => this.dialogs.toast(MONEY.resent)));
  }
}
