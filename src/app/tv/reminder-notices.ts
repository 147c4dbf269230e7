import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import bellOff from 'lucide-static/icons/bell-off.svg';
import calendarClock from 'lucide-static/icons/calendar-clock.svg';
import { Banner } from '../../shared/ui/banner';
import { InstantPipe, TextPipe } from '../../shared/ui/pipes';
import { RemindersStore } from '../../store/tv/reminders.store';
import { fullTitle } from '../../utils/programme-identity';

/** What the schedule did to reminders, and why those that are set may not ring. */
@Component({
  selector: 'app-reminder-notices',
  imports: [Banner, InstantPipe, IonButton, TextPipe],
  template: `
    @if (reminders.changes().length > 0) {
      <app-banner tone="waiting" [icon]="icons.calendarClock">
        @for (change of reminders.changes(); track change.reminder.programmeId) {
          @let programme = change.reminder.programme;
          @let time = programme.start | instant: 'weekdayTime';
          <p>
            {{
              'tv.reminders.' + change.kind
                | t: { title: fullTitle(programme), time, channel: change.reminder.channelName }
            }}
          </p>
        }
        <ion-button fill="clear" size="small" (click)="reminders.dismissChanges()">
          {{ 'tv.dismiss' | t }}
        </ion-button>
      </app-banner>
    }
    @switch (limit()) {
      @case ('never') {
        <app-banner tone="bad" [icon]="icons.bellOff">{{ 'tv.reminders.limit.never' | t }}</app-banner>
      }
      @case ('late') {
        <app-banner tone="waiting">
          {{ 'tv.reminders.limit.late' | t }}
          <ion-button fill="clear" size="small" (click)="reminders.allowExactAlarms()">
            {{ 'tv.reminders.allow' | t }}
          </ion-button>
        </app-banner>
      }
      @case ('while-open') {
        <app-banner>{{ 'tv.reminders.limit.while-open' | t }}</app-banner>
      }
    }
  `,
  styles: `
    app-banner {
      margin: 4px var(--margin) 8px;
    }
    p + p {
      margin-top: 8px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ReminderNotices {
  /** Otherwise only the worst limit is shown: that reminders will not ring at all. */
  readonly everyLimit = input(false);

  protected readonly reminders = inject(RemindersStore);
  protected readonly fullTitle = fullTitle;
  protected readonly icons = { bellOff, calendarClock };
  protected readonly limit = computed(() => {
    const ringing = this.reminders.ringing();
    return this.reminders.pending().length > 0 && (this.everyLimit() || ringing === 'never')
      ? ringing
      : undefined;
  });
}
